import {jsonrepair} from 'jsonrepair';
import * as v from 'valibot';
import {migrateFields, STORED_VERSION, type StoredFields} from './migrations';

export type SliceSchema = {entries: Record<string, v.GenericSchema>};

export class NewerVersionError extends Error {}

interface ParsedSlice {
  fields: StoredFields;
  /** Something that was stored is not in `fields`. */
  isDamaged: boolean;
}

const versionSchema = v.object({version: v.number()});
const envelopeSchema = v.object({
  version: v.number(),
  fields: v.record(v.string(), v.unknown()),
});

/** Closing truncated JSON recovers every record before the cut. Null if nothing is readable. */
function parseDamagedJson(json: string): unknown {
  try {
    return JSON.parse(jsonrepair(json));
  } catch {
    return null;
  }
}

function parseJson(json: string): {value: unknown; isDamaged: boolean} {
  try {
    return {value: JSON.parse(json), isDamaged: false};
  } catch {
    return {value: parseDamagedJson(json), isDamaged: true};
  }
}

function isArraySchema(
  schema: v.GenericSchema,
): schema is v.ArraySchema<v.GenericSchema, undefined> {
  return schema.type === 'array';
}

/** Drops an invalid field, or an invalid element of an array field, and keeps the rest. */
function validateFields(
  storedFields: StoredFields,
  schema: SliceSchema,
): ParsedSlice {
  const parsed: ParsedSlice = {fields: {}, isDamaged: false};
  for (const [name, fieldSchema] of Object.entries(schema.entries)) {
    const value = storedFields[name];
    if (isArraySchema(fieldSchema) && Array.isArray(value)) {
      const validElements = value.filter(element =>
        v.is(fieldSchema.item, element),
      );
      parsed.fields[name] = validElements;
      parsed.isDamaged ||= validElements.length < value.length;
    } else if (v.is(fieldSchema, value)) {
      parsed.fields[name] = value;
    } else {
      parsed.isDamaged ||= value !== undefined;
    }
  }
  return parsed;
}

export function parseStoredSlice(
  sliceName: string,
  json: string,
  schema: SliceSchema,
): ParsedSlice {
  const {value, isDamaged} = parseJson(json);
  if (v.is(versionSchema, value) && value.version > STORED_VERSION) {
    throw new NewerVersionError(
      `"${sliceName}" has version ${value.version}, expected at most ${STORED_VERSION}`,
    );
  }
  if (!v.is(envelopeSchema, value)) {
    return {fields: {}, isDamaged: true};
  }
  const parsed = validateFields(
    migrateFields(sliceName, value.fields, value.version),
    schema,
  );
  return {fields: parsed.fields, isDamaged: isDamaged || parsed.isDamaged};
}
