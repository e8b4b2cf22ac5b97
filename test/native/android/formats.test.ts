import {
  type FormatField,
  readFormatFields,
  readFormatLiterals,
} from '../support/formats';
import {parseSource} from '../support/syntax';
import {listCaptures, readAllKotlin, readKotlinFile} from './androidProject';

const kotlinFunctions = parseSource('kotlin', readAllKotlin())
  .findAll({rule: {kind: 'function_declaration'}})
  .map(node => node.text());

function getFunctionSource(functionName: string): string {
  const source = kotlinFunctions.find(text =>
    new RegExp(`^(\\w+ )?fun ${functionName}\\(`).test(text),
  );
  if (!source) {
    throw new Error(`No Kotlin function is named ${functionName}.`);
  }
  return source;
}

function getExpectedGetter({name, type, isOptional}: FormatField): string {
  const suffix = isOptional ? 'OrNull' : '';
  if (type.endsWith('[]')) {
    return `getJSONArray("${name}")`;
  }
  if (type === 'number') {
    // Epoch seconds overflow an Int in 2038.
    const isTimestamp = /^(start|end)Sec$|AtSec$/.test(name);
    return `get${isTimestamp ? 'Long' : 'Int'}${suffix}("${name}")`;
  }
  const isObject = /^[A-Z]/.test(type);
  return `get${isObject ? 'JSONObject' : 'String'}${suffix}("${name}")`;
}

describe('formats that Kotlin reads', () => {
  // parseVersionedObject reads `version`. The other ignored fields are for iOS.
  test.each<[string, string, string[]]>([
    ['AlarmClockPlan', 'parseAlarmPlan', ['version']],
    ['AlarmClockEntry', 'parseAlarmEntry', []],
    ['AlarmClockText', 'parseAlarmText', []],
    ['BlockPlan', 'parseBlockPlan', ['version', 'activities']],
    ['BlockWindow', 'parseBlockWindow', []],
    ['BlockText', 'parseBlockText', ['dismissWaitSubtitle']],
    [
      'AlarmTimeline',
      'storeAlarmTimeline',
      ['version', 'occurrences', 'isTruncated', 'expiredText'],
    ],
  ])('%s agrees with %s', (formatName, functionName, ignoredFields) => {
    const expectedGetters = readFormatFields(formatName)
      .filter(field => !ignoredFields.includes(field.name))
      .map(getExpectedGetter);
    const source = getFunctionSource(functionName);
    expect(listCaptures(source, /\.(get\w+\("\w+"\))/g).sort()).toEqual(
      expectedGetters.sort(),
    );
  });

  test.each(['AlarmClockPlan', 'BlockPlan', 'AlarmTimeline'])(
    '%s has the version that Kotlin accepts',
    formatName => {
      const version = readFormatFields(formatName).find(
        field => field.name === 'version',
      );
      expect(readKotlinFile('platform/Json.kt')).toContain(
        `FORMAT_VERSION = ${version?.type}\n`,
      );
    },
  );

  test('the dismissible intensity is a declared value', () => {
    const intensity = readFormatFields('BlockPlan').find(
      field => field.name === 'intensity',
    );
    const source = getFunctionSource('parseBlockPlan');
    const [value] = listCaptures(source, /"intensity"\) == "(\w+)"/g);
    expect(intensity?.literals).toContain(value);
  });
});

describe('formats that Kotlin writes', () => {
  test.each([
    ['AlarmClockStatus', 'encodeAlarmStatus'],
    ['AlarmClockPermissions', 'getPermissions'],
    ['BlockStatus', 'getBlockStatus'],
    ['LaunchableApp', 'encodeLaunchableApps'],
  ])('%s agrees with %s', (formatName, functionName) => {
    const expectedSetters = readFormatFields(formatName).map(
      ({name, isOptional}) => `put${isOptional ? 'Nullable' : ''}("${name}"`,
    );
    const source = getFunctionSource(functionName);
    expect(listCaptures(source, /\.(put\w*\("\w+")/g).sort()).toEqual(
      expectedSetters.sort(),
    );
  });

  test('each access status is a NativeAccessStatus', () => {
    const source = readKotlinFile('blocking/BlockAccess.kt');
    const values = listCaptures(source, /[A-Z_]+\("(\w+)"\)/g);
    expect(values).toHaveLength(3);
    expect(readFormatLiterals('NativeAccessStatus')).toEqual(
      expect.arrayContaining(values),
    );
  });
});

test('stored alarm statuses are read with the keys that they are written with', () => {
  const listKeys = (source: string) =>
    listCaptures(source, /\("(\w+)"/g).sort();
  expect(listKeys(getFunctionSource('parseStoredStatuses'))).toEqual(
    listKeys(
      getFunctionSource('encodeAlarmStatus') +
        getFunctionSource('encodeStoredStatuses'),
    ),
  );
});
