import {
  readFormatFields,
  readFormatLiterals,
  type FormatField,
} from '../support/formats';
import {
  getDeclaration,
  listEnumCases,
  readStoredProperties,
} from './swiftSources';

const INPUT_FORMATS = [
  'AlarmKitPlan',
  'AlarmKitRequest',
  'AlarmTimeline',
  'AppPickerRequest',
  'BlockActivity',
  'BlockPlan',
  'BlockText',
  'BlockWindow',
  'WidgetOccurrence',
];
const OUTPUT_FORMATS = [
  'AlarmKitResponse',
  'AlarmKitStatus',
  'AppPickerResult',
  'BlockStatus',
];

const ANDROID_ONLY_FIELDS = [
  'BlockText.dismissCountdownLabel',
  'BlockText.notificationChannelName',
  'BlockText.notificationTitle',
  'BlockText.notificationBody',
];
const ANDROID_ONLY_ACCESS_STATUSES = ['needsUsageAccess', 'needsOverlay'];

const ENUM_FIELDS = [
  {format: 'BlockPlan', fieldName: 'intensity', enumName: 'BlockIntensity'},
  {format: 'AlarmKitResponse', fieldName: 'action', enumName: 'AlarmKitAction'},
];

function getSwiftType({name, type, isOptional}: FormatField): string {
  const scalarTypes: Record<string, string> = {
    '1': 'FormatVersion',
    boolean: 'Bool',
    string: 'String',
    // An Int would refuse a fractional number of seconds.
    number: name.endsWith('Sec') ? 'TimeInterval' : 'Int',
  };
  const elementType = type.replace('[]', '');
  const swiftType =
    ENUM_FIELDS.find(({fieldName}) => fieldName === name)?.enumName ??
    scalarTypes[elementType] ??
    elementType;
  const requiredType = type.endsWith('[]') ? `[${swiftType}]` : swiftType;
  return isOptional ? `${requiredType}?` : requiredType;
}

test.each([...INPUT_FORMATS, ...OUTPUT_FORMATS])(
  '%s has the same fields and types in Swift and TypeScript',
  format => {
    const expectedProperties = readFormatFields(format)
      .filter(({name}) => !ANDROID_ONLY_FIELDS.includes(`${format}.${name}`))
      .map(field => [field.name, getSwiftType(field)]);
    expect(readStoredProperties(format)).toEqual(
      Object.fromEntries(expectedProperties),
    );
  },
);

test.each(INPUT_FORMATS)('%s is decodable', format => {
  expect(getDeclaration(format).text()).toMatch(/^struct \w+: (Dec|C)odable/);
});

test.each(OUTPUT_FORMATS)('%s is encodable', format => {
  expect(getDeclaration(format).text()).toMatch(/^struct \w+: (Enc|C)odable/);
});

test.each(
  OUTPUT_FORMATS.filter(format =>
    readFormatFields(format).some(field => field.isOptional),
  ),
)('%s encodes each field explicitly, so that nil becomes null', format => {
  const source = getDeclaration(format).text();
  for (const {name} of readFormatFields(format)) {
    expect(source).toContain(`container.encode(${name}, forKey: .${name})`);
  }
});

test.each(ENUM_FIELDS)(
  '$enumName has the values of $format',
  ({format, fieldName, enumName}) => {
    const field = readFormatFields(format).find(({name}) => name === fieldName);
    expect(listEnumCases(enumName)).toEqual(field?.literals);
  },
);

test('AlarmKitAuthorization has the same values in both languages', () => {
  expect(listEnumCases('AlarmKitAuthorization')).toEqual(
    readFormatLiterals('AlarmKitAuthorization'),
  );
});

test('NativeAccessStatus has each value that applies to iOS', () => {
  expect(listEnumCases('NativeAccessStatus')).toEqual(
    readFormatLiterals('NativeAccessStatus').filter(
      status => !ANDROID_ONLY_ACCESS_STATUSES.includes(status),
    ),
  );
});
