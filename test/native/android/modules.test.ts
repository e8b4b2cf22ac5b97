import {runCodegen} from '../support/codegen';
import {readProjectFile} from '../support/projectFiles';
import {APP_PACKAGE, listCaptures, readKotlinFile} from './androidProject';

const MODULES = [
  ['NativeAlarmClockAndroid', 'alarms', 'AlarmClockModule'],
  ['NativeAppBlocker', 'blocking', 'AppBlockerModule'],
  ['NativeAudioRouteAndroid', 'playback', 'AudioRouteModule'],
  ['NativeLockScreenWidget', 'widget', 'LockScreenWidgetModule'],
];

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

describe.each(MODULES)('%s', (moduleName, directory, className) => {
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
