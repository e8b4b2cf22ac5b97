// @ts-check
import * as Notifee from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import DateTimePicker from '@react-native-community/datetimepicker';
import NetInfo from '@react-native-community/netinfo';
import {AppRegistry, AppState, Image, Linking, Platform} from 'react-native';
import * as AudioApi from 'react-native-audio-api';
import RNFS from 'react-native-fs';
import LinearGradient from 'react-native-linear-gradient';
import * as Localize from 'react-native-localize';
import {initialWindowMetrics} from 'react-native-safe-area-context';
import App from './App';
import {name as appName} from './app.json';
import {createTimePicker} from './src/components/UI/SystemTimePicker/createTimePicker';
import NativeAlarmClockAndroid from './src/native/NativeAlarmClockAndroid';
import NativeAlarmKitIOS from './src/native/NativeAlarmKitIOS';
import NativeAppBlocker from './src/native/NativeAppBlocker';
import NativeAudioRouteAndroid from './src/native/NativeAudioRouteAndroid';
import NativeLockScreenWidget from './src/native/NativeLockScreenWidget';
import NativeTimeZoneCache from './src/native/NativeTimeZoneCache';
import {launchStore} from './src/redux/launchStore';
import {createAlarmScheduler} from './src/services/alarmScheduler/createAlarmScheduler';
import {createAppBlocker} from './src/services/appBlocker/createAppBlocker';
import {createPhoneAudioOutput} from './src/services/audioEngine/createPhoneAudioOutput';
import {GraphAudioEngine} from './src/services/audioEngine/GraphAudioEngine';
import {createFileStorage} from './src/services/fileStorage/createFileStorage';
import {createLockScreenWidget} from './src/services/lockScreenWidget/createLockScreenWidget';
import {createNetworkMonitor} from './src/services/networkMonitor/createNetworkMonitor';
import {createNotifeeCenter} from './src/services/notificationScheduler/createNotifeeCenter';
import {createNotificationScheduler} from './src/services/notificationScheduler/createNotificationScheduler';
import {createSoundDownloader} from './src/services/soundDownloader/createSoundDownloader';
import {createSystemMonitor} from './src/services/systemMonitor/createSystemMonitor';

const platform = Platform.OS === 'ios' ? 'ios' : 'android';
const storagePath =
  platform === 'ios' ? RNFS.LibraryDirectoryPath : RNFS.DocumentDirectoryPath;
const fileStorage = createFileStorage(RNFS, `${storagePath}/DownloadedSounds`);
const audioEngine = new GraphAudioEngine(
  createPhoneAudioOutput({
    audioApi: AudioApi,
    audioRoute: NativeAudioRouteAndroid ?? null,
    resolveAssetSource: Image.resolveAssetSource,
    getFileUri: localPath => fileStorage.getFileUri(localPath),
  }),
);
const notificationScheduler = createNotificationScheduler(
  createNotifeeCenter(Notifee, Platform, Linking),
);

// Outside React: playback and notification actions also run with no view mounted.
const store = launchStore({
  audioEngine,
  fileStorage,
  notificationScheduler,
  alarmScheduler: createAlarmScheduler({
    alarmClock: NativeAlarmClockAndroid,
    alarmKit: NativeAlarmKitIOS,
    fileSystem: RNFS,
    audioEngine,
    notificationScheduler,
  }),
  appBlocker: createAppBlocker(NativeAppBlocker, platform),
  // Only the default instance is excluded from iCloud backups.
  keyValueStorage: AsyncStorage,
  lockScreenWidget: createLockScreenWidget(NativeLockScreenWidget),
  networkMonitor: createNetworkMonitor(NetInfo),
  soundDownloader: createSoundDownloader(process.env.SOUND_HOST),
  systemMonitor: createSystemMonitor(AppState, Localize, NativeTimeZoneCache),
});

/** @param {import('./src/components/platformComponents').GradientProps} props */
function PhoneGradient(props) {
  return <LinearGradient {...props} />;
}

const platformComponents = {
  Gradient: PhoneGradient,
  TimePicker: createTimePicker(DateTimePicker),
};

/** @param {{initialUrl?: string}} props */
function PhoneApp({initialUrl}) {
  return (
    <App
      store={store}
      platformComponents={platformComponents}
      initialMetrics={initialWindowMetrics}
      initialUrl={initialUrl}
    />
  );
}

AppRegistry.registerComponent(appName, () => PhoneApp);
