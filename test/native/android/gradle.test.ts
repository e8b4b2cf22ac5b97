import {listProjectFiles, readProjectFile} from '../support/projectFiles';
import {APP_PACKAGE, listCaptures} from './androidProject';

const appBuildScript = readProjectFile('android/app/build.gradle');

test.each(['namespace', 'applicationId'])('%s is the identifier', property => {
  expect(appBuildScript).toContain(`${property} = "${APP_PACKAGE}"`);
});

test('versionName is the version in package.json', () => {
  const {version} = JSON.parse(readProjectFile('package.json'));
  expect(appBuildScript).toContain(`versionName = "${version}"`);
});

test('the minimum SDK has java.time and notification channels', () => {
  expect(readProjectFile('android/build.gradle')).toContain(
    'minSdkVersion = 26',
  );
});

test('only the debug build is signed with the debug key', () => {
  expect(
    listCaptures(appBuildScript, /(\w+) \{[^{}]*signingConfigs\.debug/g),
  ).toEqual(['debug']);
});

test('a change of SOUND_HOST rebuilds the bundle', () => {
  expect(appBuildScript).toMatch(/inputs\.property\(.*"SOUND_HOST"/);
});

test.each(['disableAudioapiFFmpeg', 'disableAudioapiStaticExternalLibs'])(
  '%s is set, and is a property that audio-api reads',
  property => {
    expect(readProjectFile('android/gradle.properties')).toContain(
      `${property}=true`,
    );
    expect(
      readProjectFile(
        'node_modules/react-native-audio-api/android/build.gradle',
      ),
    ).toContain(`getProperty("${property}")`);
  },
);

// patch-package only warns about a version mismatch if the patch still applies.
test.each(listProjectFiles('patches', /\.patch$/))(
  '%s is for the pinned version',
  patchPath => {
    const [, name = '', version] =
      /^patches\/(.+)\+([\d.]+)\.patch$/.exec(patchPath) ?? [];
    const {dependencies} = JSON.parse(readProjectFile('package.json'));
    expect(dependencies[name.replace('+', '/')]).toBe(version);
  },
);
