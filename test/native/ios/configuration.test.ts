import path from 'node:path';
import {XMLParser} from 'fast-xml-parser';
import {displayName, name as moduleName} from '../../../app.json';
import {colors} from '../../../src/theme/colors';
import {listProjectFiles, readProjectFile} from '../support/projectFiles';
import {getDeclaration} from './swiftSources';
import {
  APP_TARGET,
  BLOCK_EXTENSIONS,
  getBuildSettings,
  listPhaseFiles,
  readEntitlements,
  readInfoPlist,
  readPlist,
  TARGETS,
  WIDGET_EXTENSION,
} from './xcodeProject';

const URL_SCHEME = 'whitenoisefocus';
const infoPlist = readInfoPlist(APP_TARGET);
const resources = listPhaseFiles(APP_TARGET, 'Resources');

function readPrivacyManifests(targetName: string) {
  return listPhaseFiles(targetName, 'Resources')
    .filter(filePath => filePath.endsWith('/PrivacyInfo.xcprivacy'))
    .map(readPlist);
}

describe('the app', () => {
  test('has its own name and identifier', () => {
    expect(infoPlist.CFBundleDisplayName).toBe(displayName);
    expect(getBuildSettings(APP_TARGET).PRODUCT_BUNDLE_IDENTIFIER).toBe(
      'app.whitenoisefocus',
    );
  });

  test('mounts the component that app.json names', () => {
    expect(getDeclaration('ReactNativeHost').text()).toContain(
      `withModuleName: "${moduleName}"`,
    );
  });

  test('starts JavaScript at launch, without waiting for a scene', () => {
    expect(getDeclaration('AppDelegate').text()).toContain('startJavaScript()');
  });

  test('names its scene delegate', () => {
    expect(infoPlist.UIApplicationSceneManifest).toHaveProperty(
      'UISceneConfigurations.UIWindowSceneSessionRoleApplication.0.UISceneDelegateClassName',
      '$(PRODUCT_MODULE_NAME).SceneDelegate',
    );
  });

  test('registers its URL scheme', () => {
    expect(infoPlist.CFBundleURLTypes).toMatchObject([
      {CFBundleURLSchemes: [URL_SCHEME]},
    ]);
  });

  test('is dark and portrait only', () => {
    expect(infoPlist).toMatchObject({
      UIUserInterfaceStyle: 'Dark',
      UISupportedInterfaceOrientations: ['UIInterfaceOrientationPortrait'],
    });
  });

  test('runs in the background only for audio', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(['audio']);
  });

  test('allows only HTTPS unless the Debug script phase relaxes it', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });

  test('excludes its stored state from backups', () => {
    expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
  });

  test.each([
    'NSAlarmKitUsageDescription',
    'NSMicrophoneUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ])('has a sentence for %s', key => {
    expect(infoPlist[key]).toMatch(/^[A-Z].+\.$/);
  });

  test('may send time-sensitive notifications', () => {
    expect(readEntitlements(APP_TARGET)).toMatchObject({
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
  });

  test('gives a reason for reading the free disk space', () => {
    expect(
      readPrivacyManifests(APP_TARGET)[0]?.NSPrivacyAccessedAPITypes,
    ).toContainEqual({
      NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryDiskSpace',
      NSPrivacyAccessedAPITypeReasons: ['E174.1'],
    });
  });
});

describe('resources', () => {
  const fontFiles = listProjectFiles('src/assets/fonts', /\.ttf$/);
  const launchScreenPath = `ios/${APP_TARGET}/${infoPlist.UILaunchStoryboardName}.storyboard`;
  const launchView = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
  }).parse(readProjectFile(launchScreenPath)).document.scenes.scene.objects
    .viewController.view;

  test('the fonts, the launch screen and the alarm sound are bundled', () => {
    expect(resources).toEqual(
      expect.arrayContaining([
        ...fontFiles,
        launchScreenPath,
        `ios/${APP_TARGET}/morning-bells.wav`,
      ]),
    );
  });

  test('each font is registered', () => {
    expect(infoPlist.UIAppFonts).toEqual(
      fontFiles.map(filePath => path.basename(filePath)),
    );
  });

  test('the asset catalog has the icon and the launch image', () => {
    const catalog = `ios/${APP_TARGET}/Images.xcassets`;
    const iconName =
      getBuildSettings(APP_TARGET).ASSETCATALOG_COMPILER_APPICON_NAME;
    expect(listProjectFiles(catalog, /\.png$/).map(path.dirname)).toEqual(
      expect.arrayContaining([
        `${catalog}/${iconName}.appiconset`,
        `${catalog}/${launchView.subviews.imageView.image}.imageset`,
      ]),
    );
  });

  test("the launch screen has the theme's background color", () => {
    const rgb = ['red', 'green', 'blue']
      .map(channel => Math.round(launchView.color[channel] * 255))
      .map(value => value.toString(16).padStart(2, '0').toUpperCase());
    expect(`#${rgb.join('')}`).toBe(colors.background);
  });

  test.each([
    'background',
    'accent',
    'text',
    'primary',
    'textOnPrimary',
  ] as const)("AppColor.%s has the theme's value", role => {
    expect(getDeclaration('AppColor').text()).toContain(
      `let ${role} = UIColor(rgb: ${colors[role].replace('#', '0x')})`,
    );
  });
});

describe.each(TARGETS)('%s', targetName => {
  test('is entitled to the App Group that the code opens', () => {
    const [, appGroup] =
      /appGroupIdentifier = "(group\..+)"/.exec(
        readProjectFile('ios/Shared/SharedFile.swift'),
      ) ?? [];
    expect(readEntitlements(targetName)).toMatchObject({
      'com.apple.security.application-groups': [appGroup],
    });
  });

  test('declares that it collects no data', () => {
    expect(readPrivacyManifests(targetName)).toMatchObject([
      {NSPrivacyCollectedDataTypes: [], NSPrivacyTracking: false},
    ]);
  });
});

test('exactly the targets that use Screen Time have Family Controls', () => {
  const entitledTargets = TARGETS.filter(
    name => readEntitlements(name)['com.apple.developer.family-controls'],
  );
  expect(entitledTargets).toEqual([APP_TARGET, ...BLOCK_EXTENSIONS]);
});

describe.each([
  {
    targetName: 'BlockMonitor',
    extensionPoint: 'com.apple.deviceactivity.monitor-extension',
    superclass: 'DeviceActivityMonitor',
  },
  {
    targetName: 'BlockShieldAppearance',
    extensionPoint: 'com.apple.ManagedSettingsUI.shield-configuration-service',
    superclass: 'ShieldConfigurationDataSource',
  },
  {
    targetName: 'BlockShieldButtons',
    extensionPoint: 'com.apple.ManagedSettings.shield-action-service',
    superclass: 'ShieldActionDelegate',
  },
])('$targetName', ({targetName, extensionPoint, superclass}) => {
  test(`serves its extension point with its subclass of ${superclass}`, () => {
    const source = listPhaseFiles(targetName, 'Sources').map(readProjectFile);
    const [, className] =
      new RegExp(`class (\\w+): ${superclass} `).exec(source.join()) ?? [];
    expect(readInfoPlist(targetName).NSExtension).toEqual({
      NSExtensionPointIdentifier: extensionPoint,
      NSExtensionPrincipalClass: `$(PRODUCT_MODULE_NAME).${className}`,
    });
  });
});

describe('the widget', () => {
  const source = getDeclaration('NextAlarmWidget').text();

  test('is a WidgetKit extension with a @main type', () => {
    expect(readInfoPlist(WIDGET_EXTENSION).NSExtension).toEqual({
      NSExtensionPointIdentifier: 'com.apple.widgetkit-extension',
    });
    expect(source).toMatch(/^@main/);
  });

  test('opens the Alarms tab', () => {
    expect(source).toContain(
      `.widgetURL(URL(string: "${URL_SCHEME}://alarms"))`,
    );
  });

  test('supports the three Lock Screen families', () => {
    expect(source.match(/accessory\w+/g)?.sort()).toEqual([
      'accessoryCircular',
      'accessoryInline',
      'accessoryRectangular',
    ]);
  });
});
