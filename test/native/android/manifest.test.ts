import {readProjectFile} from '../support/projectFiles';
import {
  APP_PACKAGE,
  findElements,
  KOTLIN_PATHS,
  listCaptures,
  listDescendants,
  readKotlinFile,
  readXmlFile,
  type XmlElement,
} from './androidProject';

const COMPONENT_DECLARATION =
  /^class (\w+) :\s+(?:Application|ReactActivity|Service|BroadcastReceiver|AppWidgetProvider)\(\)/gm;

const manifest = readXmlFile('AndroidManifest.xml');

function getName(element: XmlElement): string {
  return element.attributes['android:name'] ?? '';
}

function getComponent(name: string): XmlElement {
  const component = listDescendants(manifest).find(
    element => getName(element) === name,
  );
  if (!component) {
    throw new Error(`The manifest does not declare ${name}.`);
  }
  return component;
}

function listActions(componentName: string): string[] {
  return findElements(getComponent(componentName), 'action').map(action =>
    getName(action).replace(/.*\./, ''),
  );
}

const requestedPermissions = findElements(manifest, 'uses-permission')
  .filter(element => element.attributes['tools:node'] !== 'remove')
  .map(element => getName(element).replace('android.permission.', ''));

describe('components', () => {
  test('the manifest declares exactly the component classes', () => {
    const classNames = KOTLIN_PATHS.map(readProjectFile).flatMap(source => {
      const [packageName = ''] = listCaptures(source, /^package (\S+)/gm);
      return listCaptures(source, COMPONENT_DECLARATION).map(
        name => `${packageName.replace(APP_PACKAGE, '')}.${name}`,
      );
    });
    const declaredNames = listDescendants(manifest)
      .map(getName)
      .filter(name => name.startsWith('.'));
    expect(declaredNames.sort()).toEqual(classNames.sort());
  });

  test('only the activity is exported', () => {
    const exportedNames = ['activity', 'service', 'receiver', 'provider']
      .flatMap(tag => findElements(manifest, tag))
      .filter(element => element.attributes['android:exported'] !== 'false')
      .map(getName);
    expect(exportedNames).toEqual(['.MainActivity']);
  });

  test.each([
    [
      'com.swmansion.audioapi.system.CentralizedForegroundService',
      'mediaPlayback',
      'MEDIA_PLAYBACK',
    ],
    ['.alarms.AlarmService', 'systemExempted', 'SYSTEM_EXEMPTED'],
    ['.blocking.BlockService', 'specialUse', 'SPECIAL_USE'],
  ])('%s has the type %s and its permission', (name, type, permission) => {
    const {attributes} = getComponent(name);
    expect(attributes['android:foregroundServiceType']).toBe(type);
    expect(requestedPermissions).toContain(`FOREGROUND_SERVICE_${permission}`);
  });

  test('the activity handles the scheme of each link that Kotlin opens', () => {
    const source = readKotlinFile('platform/Intents.kt');
    const schemes = findElements(getComponent('.MainActivity'), 'data').map(
      data => data.attributes['android:scheme'],
    );
    expect(new Set(listCaptures(source, /"(\w+):\/\//g))).toEqual(
      new Set(schemes),
    );
  });

  test('the activity is not shown over the lock screen permanently', () => {
    expect(getComponent('.MainActivity').attributes).not.toHaveProperty([
      'android:showWhenLocked',
    ]);
  });
});

describe('alarms and blocking', () => {
  test.each(['.alarms.AlarmReceiver', '.alarms.AlarmService'])(
    '%s runs before the first unlock',
    name => {
      const {attributes} = getComponent(name);
      expect(attributes['android:directBootAware']).toBe('true');
    },
  );

  test.each([
    'LOCKED_BOOT_COMPLETED',
    'BOOT_COMPLETED',
    'TIME_SET',
    'TIMEZONE_CHANGED',
    'MY_PACKAGE_REPLACED',
    'SCHEDULE_EXACT_ALARM_PERMISSION_STATE_CHANGED',
  ])('alarms are rescheduled on %s', action => {
    expect(listActions('.alarms.AlarmReceiver')).toContain(action);
  });

  test.each(['BOOT_COMPLETED', 'MY_PACKAGE_REPLACED'])(
    'a block resumes on %s',
    action => {
      expect(listActions('.blocking.BlockReceiver')).toContain(action);
    },
  );

  test('the widget receives updates', () => {
    expect(listActions('.widget.NextAlarmWidgetProvider')).toEqual([
      'APPWIDGET_UPDATE',
    ]);
  });
});

describe('privacy', () => {
  const application = getComponent('.MainApplication').attributes;

  test('the app requests exactly the permissions that its features use', () => {
    expect([...requestedPermissions].sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'FOREGROUND_SERVICE_SPECIAL_USE',
      'FOREGROUND_SERVICE_SYSTEM_EXEMPTED',
      'INTERNET',
      'PACKAGE_USAGE_STATS',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'SYSTEM_ALERT_WINDOW',
      'USE_EXACT_ALARM',
      'USE_FULL_SCREEN_INTENT',
      'WAKE_LOCK',
    ]);
  });

  test.each(['react-native-fs', '@react-native-community/netinfo'])(
    'each permission of %s is requested or removed explicitly',
    library => {
      const libraryManifest = readProjectFile(
        `node_modules/${library}/android/src/main/AndroidManifest.xml`,
      );
      expect(findElements(manifest, 'uses-permission').map(getName)).toEqual(
        expect.arrayContaining(
          listCaptures(libraryManifest, /"(android\.permission\.\w+)"/g),
        ),
      );
    },
  );

  test('backups are off', () => {
    expect(application).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  test.each(['cloud-backup', 'device-transfer'])(
    '%s excludes both credential-protected and device-protected storage',
    tag => {
      const rules = readXmlFile('res/xml/data_extraction_rules.xml');
      const domains = findElements(rules, tag)
        .flatMap(section => findElements(section, 'exclude'))
        .map(rule => rule.attributes.domain);
      expect(domains).toEqual(
        expect.arrayContaining([
          'file',
          'database',
          'sharedpref',
          'device_sharedpref',
        ]),
      );
    },
  );

  test('cleartext traffic follows the build type', () => {
    expect(application['android:usesCleartextTraffic']).toMatch(
      /^\$\{usesCleartextTraffic\}$/,
    );
  });
});
