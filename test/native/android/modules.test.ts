import path from 'node:path';
import {runCodegen} from '../support/codegen';
import {listProjectFiles, readProjectFile} from '../support/projectFiles';
import {
  APP_PACKAGE,
  listCaptures,
  MAIN_DIRECTORY,
  readKotlinFile,
} from './androidProject';

const KOTLIN_MODULES = [
  ['NativeAlarmClockAndroid', 'alarms', 'AlarmClockModule'],
  ['NativeAppBlocker', 'blocking', 'AppBlockerModule'],
  ['NativeAudioRouteAndroid', 'playback', 'AudioRouteModule'],
  ['NativeLockScreenWidget', 'widget', 'LockScreenWidgetModule'],
];

const CPP_MODULE_NAMES = ['NativeTimeZoneCache'];
const JNI_DIRECTORY = `${MAIN_DIRECTORY}/jni`;

const KOTLIN_TYPES: Record<string, string> = {
  boolean: 'Boolean',
  double: 'Double',
};

const generatedSpecs = runCodegen('android', /Spec\.java$/);

/** Converts `stopAlarm(String alarmId)` to `stopAlarm(alarmId: String)`. */
function convertToKotlinSignature(javaSignature: string): string {
  return javaSignature.replace(
    /(\w+) (\w+)(?=[,)])/g,
    (_, type: string, name: string) => `${name}: ${KOTLIN_TYPES[type] ?? type}`,
  );
}

describe.each(KOTLIN_MODULES)('%s', (moduleName, directory, className) => {
  const specName = `${moduleName}Spec`;
  const spec = generatedSpecs.get(`${specName}.java`) ?? '';
  const source = readKotlinFile(`${directory}/${className}.kt`);

  test('extends its generated spec', () => {
    expect(source).toContain(`import ${APP_PACKAGE}.specs.${specName}\n`);
    expect(source).toMatch(new RegExp(`class ${className}.* : ${specName}\\(`));
  });

  test('implements each generated method with its signature', () => {
    const signatures = listCaptures(spec, /abstract void (.+);/g);
    expect(signatures).not.toEqual([]);
    expect(listCaptures(source, /override fun (\w+\(.*?\))/g)).toEqual(
      expect.arrayContaining(signatures.map(convertToKotlinSignature)),
    );
  });

  test('emits exactly the generated events', () => {
    expect(new Set(listCaptures(source, /(emitOn\w+)\(/g))).toEqual(
      new Set(listCaptures(spec, /void (emitOn\w+)\(/g)),
    );
  });

  test('is registered in the package', () => {
    expect(readKotlinFile('AppModulesPackage.kt')).toContain(
      `${specName}.NAME to ::${className},`,
    );
  });
});

describe.each(CPP_MODULE_NAMES)('%s', moduleName => {
  test('is compiled by CMake', () => {
    const sourcePaths = listCaptures(
      readProjectFile(`${JNI_DIRECTORY}/CMakeLists.txt`),
      /PRIVATE (\S+\.cpp)/g,
    ).map(sourcePath => path.posix.join(JNI_DIRECTORY, sourcePath));
    expect(sourcePaths).toContain(`cpp/${moduleName}.cpp`);
  });

  test('is registered in OnLoad.cpp', () => {
    expect(readProjectFile(`${JNI_DIRECTORY}/OnLoad.cpp`)).toContain(
      `return std::make_shared<${moduleName}>(jsInvoker);`,
    );
  });
});

test('every spec that is not iOS-only has an implementation', () => {
  const specNames = listProjectFiles('src/native', /\/Native\w+\.ts$/)
    .map(specPath => path.posix.basename(specPath, '.ts'))
    .filter(name => !name.endsWith('IOS'));
  expect(new Set(specNames)).toEqual(
    new Set([...KOTLIN_MODULES.map(([name]) => name), ...CPP_MODULE_NAMES]),
  );
});

test('OnLoad.cpp has every code line of React Native’s default', () => {
  const listCodeLines = (filePath: string) =>
    listCaptures(readProjectFile(filePath), /^ *([#\w&].*)$/gm);
  expect(listCodeLines(`${JNI_DIRECTORY}/OnLoad.cpp`)).toEqual(
    expect.arrayContaining(
      listCodeLines(
        'node_modules/react-native/ReactAndroid/cmake-utils/default-app-setup/OnLoad.cpp',
      ),
    ),
  );
});

test('Gradle builds the app’s CMake project', () => {
  expect(readProjectFile('android/app/build.gradle')).toContain(
    'path "src/main/jni/CMakeLists.txt"',
  );
});

test('Gradle generates the specs in the package that Kotlin imports', () => {
  const {codegenConfig} = JSON.parse(readProjectFile('package.json'));
  expect(codegenConfig.android.javaPackageName).toBe(`${APP_PACKAGE}.specs`);
});

test('the application adds the package', () => {
  expect(readKotlinFile('MainApplication.kt')).toContain(
    'add(AppModulesPackage())',
  );
});

test('the activity renders the component named in app.json', () => {
  const {name} = JSON.parse(readProjectFile('app.json'));
  expect(readKotlinFile('MainActivity.kt')).toContain(
    `getMainComponentName(): String = "${name}"`,
  );
});
