import {existsSync} from 'node:fs';
import path from 'node:path';
import {version} from '../../../package.json';
import {
  listProjectFiles,
  PROJECT_ROOT,
  readProjectFile,
} from '../support/projectFiles';
import {
  APP_TARGET,
  EXTENSIONS,
  getBuildSettings,
  getObject,
  getObjects,
  getTarget,
  listPhaseFiles,
  listPhases,
  listReferencedFiles,
  listTargets,
  objects,
  projectSource,
  TARGETS,
} from './xcodeProject';

const OBJECT_ID = /\b[0-9A-F]{24}\b/g;
const SOURCE_FILE = /\.(swift|mm)$/;
const PLUGINS_DIRECTORY_SPEC = 13;

function listUnknownIds(source: string): string[] {
  return (source.match(OBJECT_ID) ?? []).filter(id => !(id in objects));
}

describe('references', () => {
  test('each object id in the project resolves', () => {
    expect(listUnknownIds(projectSource)).toEqual([]);
  });

  test('each object id in the scheme resolves', () => {
    const schemes = listProjectFiles('ios', /xcshareddata.*\.xcscheme$/);
    expect(schemes.map(readProjectFile).map(listUnknownIds)).toEqual([[]]);
  });

  test('each referenced file exists', () => {
    const missingFiles = listReferencedFiles().filter(
      filePath => !existsSync(path.join(PROJECT_ROOT, filePath)),
    );
    expect(missingFiles).toEqual([]);
  });

  test('the project has the app and its four extensions', () => {
    expect(listTargets().map(({name}) => name)).toEqual(TARGETS);
  });

  test('each shared source file belongs to a target', () => {
    expect(TARGETS.flatMap(name => listPhaseFiles(name, 'Sources'))).toEqual(
      expect.arrayContaining(listProjectFiles('ios/Shared', SOURCE_FILE)),
    );
  });

  test('the app compiles each C++ source file', () => {
    expect(listPhaseFiles(APP_TARGET, 'Sources')).toEqual(
      expect.arrayContaining(listProjectFiles('cpp', /\.cpp$/)),
    );
  });

  // Xcode's header map has only the headers that the project references.
  test('the project references each C++ header', () => {
    expect(listReferencedFiles()).toEqual(
      expect.arrayContaining(listProjectFiles('cpp', /\.h$/)),
    );
  });
});

describe.each(TARGETS)('%s', targetName => {
  test('compiles its own directory, and otherwise only shared files', () => {
    const ownSources = listPhaseFiles(targetName, 'Sources').filter(
      filePath => !/^(ios\/Shared|cpp)\//.test(filePath),
    );
    expect(ownSources.sort()).toEqual(
      listProjectFiles(`ios/${targetName}`, SOURCE_FILE).sort(),
    );
  });

  test('does not copy its Info.plist or entitlements as a resource', () => {
    expect(listPhaseFiles(targetName, 'Resources').join()).not.toMatch(
      /Info\.plist|\.entitlements/,
    );
  });

  test.each(['Debug', 'Release'])('%s targets iPhone on iOS 17', name => {
    const settings = getBuildSettings(targetName, name);
    expect(Number(settings.IPHONEOS_DEPLOYMENT_TARGET)).toBe(17);
    expect(settings.TARGETED_DEVICE_FAMILY).toBe(1);
  });

  test('has the version of package.json and the build number of the app', () => {
    expect(getBuildSettings(targetName)).toMatchObject({
      MARKETING_VERSION: version,
      CURRENT_PROJECT_VERSION:
        getBuildSettings(APP_TARGET).CURRENT_PROJECT_VERSION,
    });
  });

  test('has the same identity in Debug and Release', () => {
    const release = getBuildSettings(targetName, 'Release');
    expect(getBuildSettings(targetName, 'Debug')).toMatchObject({
      CODE_SIGN_ENTITLEMENTS: release.CODE_SIGN_ENTITLEMENTS,
      INFOPLIST_FILE: release.INFOPLIST_FILE,
      PRODUCT_BUNDLE_IDENTIFIER: release.PRODUCT_BUNDLE_IDENTIFIER,
    });
  });
});

describe.each(EXTENSIONS)('the extension %s', targetName => {
  test('is built before the app', () => {
    const dependencies = getObjects(getTarget(APP_TARGET).dependencies);
    expect(dependencies.map(({target}) => getObject(target).name)).toContain(
      targetName,
    );
  });

  test('is embedded in the app', () => {
    const product = getObject(getTarget(targetName).productReference);
    expect(listPhaseFiles(APP_TARGET, 'CopyFiles')).toContain(
      `ios/${product.path}`,
    );
  });

  test('is archived only as a part of the app', () => {
    expect(getBuildSettings(targetName).SKIP_INSTALL).toBe('YES');
  });

  test("has the app's identifier plus one component", () => {
    expect(getBuildSettings(targetName).PRODUCT_BUNDLE_IDENTIFIER).toMatch(
      /^app\.whitenoisefocus\.[a-z-]+$/,
    );
  });

  test('links no pods', () => {
    expect(listPhaseFiles(targetName, 'Frameworks')).toEqual([]);
  });
});

test('no two targets have the same identifier', () => {
  const identifiers = TARGETS.map(
    name => getBuildSettings(name).PRODUCT_BUNDLE_IDENTIFIER,
  );
  expect(new Set(identifiers).size).toBe(TARGETS.length);
});

// After a script phase, Xcode reports a dependency cycle.
test('the app embeds its extensions directly after its resources', () => {
  const phases = listPhases(APP_TARGET);
  const index = phases.findIndex(({isa}) => isa === 'PBXResourcesBuildPhase');
  expect(phases[index + 1]).toMatchObject({
    isa: 'PBXCopyFilesBuildPhase',
    dstSubfolderSpec: PLUGINS_DIRECTORY_SPEC,
  });
});

test.each(['Debug', 'Release'])('%s weak-links AlarmKit', name => {
  expect(String(getBuildSettings(APP_TARGET, name).OTHER_LDFLAGS)).toContain(
    '-weak_framework,AlarmKit',
  );
});

describe('Podfile', () => {
  const podfile = readProjectFile('ios/Podfile');

  test('has the deployment target of the project', () => {
    expect(podfile).toContain("platform :ios, '17.0'");
  });

  test('sets each switch that keeps audio-api from downloading binaries', () => {
    const podspec = readProjectFile(
      'node_modules/react-native-audio-api/RNAudioAPI.podspec',
    );
    expect(
      new Set(podfile.match(/DISABLE_AUDIOAPI_\w+(?='\] = '1')/g)),
    ).toEqual(new Set(podspec.match(/DISABLE_AUDIOAPI_\w+/g)));
  });
});
