import {runCodegen} from '../support/codegen';
import {listProjectFiles, readProjectFile} from '../support/projectFiles';
import {findTexts, getDeclaration} from './swiftSources';

const MODULES = [
  {moduleName: 'NativeAlarmKitIOS', service: 'AlarmKitService'},
  {moduleName: 'NativeAppBlocker', service: 'AppBlockerService'},
  {moduleName: 'NativeLockScreenWidget', service: 'LockScreenWidgetService'},
];

const CPP_MODULE_NAME = 'NativeTimeZoneCache';

const SWIFT_TYPES: Record<string, string> = {
  'NSString *': 'String',
  RCTPromiseResolveBlock: '@escaping RCTPromiseResolveBlock',
  RCTPromiseRejectBlock: '@escaping RCTPromiseRejectBlock',
  'void (^)(void)': '@escaping () -> Void',
};

const generatedFiles = runCodegen('ios', /(AppSpecs\.h|ModuleProviders\.mm)$/);
const specHeader = generatedFiles.get('AppSpecs.h') ?? '';
const providerSource = generatedFiles.get('RCTModuleProviders.mm') ?? '';

function getFirstCapture(source: string, pattern: RegExp): string {
  const text = pattern.exec(source)?.[1];
  if (text === undefined) {
    throw new Error(`The source does not match ${pattern}.`);
  }
  return text;
}

function captureAll(source: string, pattern: RegExp): string[] {
  return [...source.matchAll(pattern)].map(([, text = '']) => text);
}

function readAdapter(moduleName: string) {
  const className = getFirstCapture(
    providerSource,
    new RegExp(`@"${moduleName}": @"(\\w+)"`),
  );
  const adapter = listProjectFiles('ios', new RegExp(`/${className}\\.mm$`))
    .map(readProjectFile)
    .join('');
  return {className, adapter};
}

/** The void methods between `heading` and its `@end`, each on one line. */
function listMethods(source: string, heading: string): string[] {
  const section = getFirstCapture(
    source,
    new RegExp(`${heading}\\b([^]*?)@end`),
  );
  return captureAll(section, /^[-+] \(void\)([^;{]+)/gm).map(method =>
    method.replace(/\s+/g, ' ').trim(),
  );
}

function describeObjectiveCMethod(method: string) {
  return {
    selector: captureAll(method, /(\w+:)/g).join(''),
    parameterTypes: captureAll(method, /:\((.+?)\)\w/g).map(
      type => SWIFT_TYPES[type],
    ),
  };
}

function describeSwiftMethod(method: string) {
  const parameters = getFirstCapture(
    method,
    /public static func \w+\(([^{]*)\) \{/,
  );
  return {
    selector: getFirstCapture(method, /^@objc\(([\w:]+)\)/),
    parameterTypes: parameters
      .split(',')
      .map(parameter => getFirstCapture(parameter, /: (.+)/)),
  };
}

test('the checks cover each module that codegen generates for iOS', () => {
  expect(captureAll(specHeader, /@protocol (\w+)Spec /g)).toEqual([
    ...MODULES.map(({moduleName}) => moduleName),
    CPP_MODULE_NAME,
  ]);
});

test('the registered provider returns the C++ module', () => {
  const {className, adapter} = readAdapter(CPP_MODULE_NAME);
  expect(adapter).toContain(`${className} : NSObject <RCTModuleProvider>`);
  expect(getFirstCapture(adapter, /make_shared<facebook::react::(\w+)>/)).toBe(
    CPP_MODULE_NAME,
  );
});

describe.each(MODULES)('$moduleName', ({moduleName, service}) => {
  const {className, adapter} = readAdapter(moduleName);
  const specMethods = listMethods(specHeader, `@protocol ${moduleName}Spec`);

  test('is registered under its name', () => {
    expect(getFirstCapture(adapter, /moduleName\s+\{\s+return @"(\w+)";/)).toBe(
      moduleName,
    );
  });

  test('adopts its generated protocol', () => {
    expect(
      getFirstCapture(
        adapter,
        new RegExp(`@interface ${className} : \\w+ <(\\w+)>`),
      ),
    ).toBe(`${moduleName}Spec`);
  });

  test('returns its generated JSI class', () => {
    expect(
      getFirstCapture(adapter, /make_shared<facebook::react::(\w+)>/),
    ).toBe(`${moduleName}SpecJSI`);
  });

  test('implements each generated method', () => {
    expect(listMethods(adapter, `@implementation ${className}`)).toEqual(
      specMethods,
    );
  });

  test.each(specMethods)('forwards %s to Swift', method => {
    const message = method.replace(/\(.+?\)/g, '');
    expect(adapter.replace(/\s+/g, ' ')).toContain(
      `${method} { [${service} ${message}]; }`,
    );
  });

  test('emits each generated event', () => {
    const emitters = listMethods(
      specHeader,
      `@interface ${moduleName}SpecBase`,
    );
    expect(captureAll(adapter, /\[weakSelf (emit\w+)\]/g)).toEqual(
      emitters.filter(method => method.startsWith('emit')),
    );
  });

  test('links to the Swift class by its Objective-C name', () => {
    expect(getDeclaration(service).text()).toContain(
      `@objc(${service})\npublic final class ${service}: NSObject`,
    );
  });

  // The compiler cannot compare these two: a mismatch would fail at run time.
  test('declares the selectors and parameter types of the Swift class', () => {
    const swiftMethods = findTexts(
      getDeclaration(service),
      'function_declaration',
    );
    expect(swiftMethods.map(describeSwiftMethod)).toEqual(
      listMethods(adapter, `@interface ${service}`).map(
        describeObjectiveCMethod,
      ),
    );
  });
});
