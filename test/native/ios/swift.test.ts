import {listSyntaxErrors} from '../support/syntax';
import {
  findTexts,
  getDeclaration,
  swiftFiles,
  type SwiftFile,
} from './swiftSources';
import {BLOCK_EXTENSIONS, listPhaseFiles, TARGETS} from './xcodeProject';

const DECISION_FILES = [
  'ios/AlarmWidget/AlarmEntry.swift',
  'ios/Shared/Blocking/BlockPlan.swift',
  'ios/Shared/Blocking/GentleState.swift',
  'ios/WhiteNoiseFocus/Alarms/AlarmKitRules.swift',
];

const FRAMEWORK_SYMBOLS = {
  AlarmKit: /^Alarm(Manager|Attributes|Presentation|Metadata)$/,
  AppIntents: /^(LiveActivityIntent|IntentResult)$/,
  AVFAudio: /^AVAudioSession$/,
  DeviceActivity: /^DeviceActivity(Center|Monitor|Name|Schedule)$/,
  FamilyControls: /^(FamilyActivity\w+|AuthorizationCenter)$/,
  ManagedSettings: /^(ManagedSettingsStore|ApplicationToken|ShieldAction)$/,
  ManagedSettingsUI: /^ShieldConfiguration$/,
  React: /^RCT/,
  SwiftUI: /^(Color|View|UIHostingController)$/,
  UIKit: /^UI(Application|Color|Image|Window|Responder)$/,
  WidgetKit: /^(WidgetCenter|TimelineProvider|widgetFamily)$/,
};

function listTargetFiles(targetName: string): SwiftFile[] {
  const sources = listPhaseFiles(targetName, 'Sources');
  return swiftFiles.filter(file => sources.includes(file.path));
}

function listDeclaredNames(files: SwiftFile[]): string[] {
  return files.flatMap(file => [...file.declarations.keys()]);
}

function listPaths(predicate: (file: SwiftFile) => boolean): string[] {
  return swiftFiles.filter(predicate).map(file => file.path);
}

describe.each(swiftFiles)('$path', ({source, imports, identifiers}) => {
  test('parses', () => {
    expect(listSyntaxErrors('swift', source)).toEqual([]);
  });

  test('imports each framework that it uses', () => {
    const frameworks = Object.entries(FRAMEWORK_SYMBOLS)
      .filter(([, symbol]) => [...identifiers].some(name => symbol.test(name)))
      .map(([framework]) => framework);
    expect(imports).toEqual(expect.arrayContaining(frameworks));
  });
});

test('no top-level name is declared twice', () => {
  const names = listDeclaredNames(swiftFiles);
  expect(names).toEqual([...new Set(names)]);
});

test.each(TARGETS)('%s compiles each declaration that it uses', targetName => {
  const files = listTargetFiles(targetName);
  const availableNames = listDeclaredNames(files);
  const missingNames = listDeclaredNames(swiftFiles).filter(
    name =>
      !availableNames.includes(name) &&
      files.some(file => file.identifiers.has(name)),
  );
  expect(missingNames).toEqual([]);
});

test.each(DECISION_FILES)('%s imports only Foundation', filePath => {
  const file = swiftFiles.find(({path}) => path === filePath);
  expect(file?.imports).toEqual(['Foundation']);
});

test.each(BLOCK_EXTENSIONS)('%s loads neither React nor SwiftUI', name => {
  const imports = listTargetFiles(name).flatMap(file => file.imports);
  expect(imports.filter(module => /^(React|SwiftUI)/.test(module))).toEqual([]);
});

test('only reconcileShields changes the system settings', () => {
  expect(
    listPaths(file => file.identifiers.has('ManagedSettingsStore')),
  ).toEqual(['ios/Shared/Blocking/ReconcileShields.swift']);
});

test('only clearing the plan stops all activities', () => {
  const functions = findTexts(
    getDeclaration('BlockScheduler'),
    'function_declaration',
  );
  expect(functions.filter(text => text.includes('stopMonitoring()'))).toEqual([
    expect.stringMatching(/^func clearPlan/),
  ]);
});

test.each(['AppDelegate', 'SceneDelegate', 'AlarmKitScheduler'])(
  '%s gives JavaScript time to finish in the background',
  name => {
    expect(findTexts(getDeclaration(name), 'call_expression')).toContain(
      'SuspensionDelay.begin()',
    );
  },
);

test('nothing is stored in UserDefaults, which iCloud backs up', () => {
  expect(listPaths(file => file.identifiers.has('UserDefaults'))).toEqual([]);
});

test('each declaration that uses AlarmKit or its intents requires iOS 26', () => {
  const unguardedNames = swiftFiles
    .filter(({imports}) => /AlarmKit|AppIntents/.test(imports.join()))
    .flatMap(file => [...file.declarations])
    .filter(([, node]) => !node.text().startsWith('@available(iOS 26.0, *)'))
    .map(([name]) => name);
  expect(unguardedNames).toEqual([]);
});

test('automatic time is required for a Locked plan, and only then', () => {
  expect(findTexts(getDeclaration('reconcileShields'), 'assignment')).toContain(
    'store.dateAndTime.requireAutomaticDateAndTime = plan.intensity == .locked ? true : nil',
  );
});
