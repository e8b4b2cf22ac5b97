export type StoredFields = Record<string, unknown>;

type Migration = (sliceName: string, fields: StoredFields) => StoredFields;

/** Element 0 converts version 1 to version 2, and so on. */
const MIGRATIONS: Migration[] = [];

export const STORED_VERSION = MIGRATIONS.length + 1;

export function migrateFields(
  sliceName: string,
  fields: StoredFields,
  version: number,
): StoredFields {
  return MIGRATIONS.slice(version - 1).reduce(
    (migrated, migrate) => migrate(sliceName, migrated),
    fields,
  );
}
