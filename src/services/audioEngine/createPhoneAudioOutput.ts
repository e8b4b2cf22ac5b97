import type {Image} from 'react-native';
import type * as AudioApi from 'react-native-audio-api';
import {getBundledSoundAsset} from '../../assets/bundledSounds';
import {getArtwork} from '../../assets/getArtwork';
import type {Spec as AudioRouteModule} from '../../native/NativeAudioRouteAndroid';
import type {
  AudioOutput,
  MediaControls,
  OutputEvent,
  SessionMode,
} from './AudioOutput';
import {SAMPLE_RATE, type AudioStream} from './webAudio';

export interface PhoneAudioDependencies {
  audioApi: Pick<
    typeof AudioApi,
    | 'AudioContext'
    | 'AudioManager'
    | 'PlaybackNotificationManager'
    | 'decodeAudioData'
  >;
  /** Null on iOS. */
  audioRoute: AudioRouteModule | null;
  resolveAssetSource: typeof Image.resolveAssetSource;
  /** Returns a file:// URI. An Android release build reads a bare path as a resource name. */
  getFileUri(localPath: string): string;
}

// iOS enables these by default. A loop has no position or neighbours.
const UNUSED_CONTROLS = [
  'nextTrack',
  'previousTrack',
  'skipForward',
  'skipBackward',
  'seekTo',
] as const;

export function createPhoneAudioOutput({
  audioApi,
  audioRoute,
  resolveAssetSource,
  getFileUri,
}: PhoneAudioDependencies): AudioOutput {
  const {
    AudioContext,
    AudioManager,
    PlaybackNotificationManager: notification,
  } = audioApi;
  const isAndroid = audioRoute !== null;
  let suspendedContext: AudioApi.AudioContext | null = null;
  let sessionMode: SessionMode = 'inactive';
  let areControlsShown = false;

  async function openStream(): Promise<AudioStream> {
    const context =
      suspendedContext ?? new AudioContext({sampleRate: SAMPLE_RATE});
    suspendedContext = null;
    try {
      await context.resume();
    } catch (error) {
      await context.close();
      throw error;
    }
    return {
      context,
      setEndedHandler(node, handler) {
        (node as AudioApi.AudioScheduledSourceNode).onEnded = handler;
      },
      async close() {
        // resume() cannot rebuild a stream that has died, so only a healthy iOS context is reused.
        if (isAndroid || context.state !== 'running') {
          await context.close();
        } else {
          await context.suspend();
          suspendedContext = context;
        }
      },
    };
  }

  async function setSessionMode(mode: SessionMode) {
    sessionMode = mode;
    const isActive = mode !== 'inactive';
    if (isActive) {
      AudioManager.setAudioSessionOptions({
        iosCategory: 'playback',
        iosMode: 'default',
        iosOptions: mode === 'mixing' ? ['mixWithOthers'] : [],
        // Otherwise the sleep timer's end would resume the podcast that we interrupted.
        iosNotifyOthersOnDeactivation: false,
      });
    }
    // On Android this requests or abandons the audio focus, which pauses other apps.
    // iOS always observes, so that an interrupted alarm learns when it may ring again.
    AudioManager.observeAudioInterruptions(!isAndroid || mode === 'exclusive');
    audioRoute?.setObserving(isActive);
    await AudioManager.setAudioSessionActivity(isActive);
  }

  async function setMediaControls(controls: MediaControls | null) {
    if (!controls) {
      areControlsShown = false;
      await notification.hide();
      return;
    }
    // A resource name on Android. iOS reads a path, not a file:// URI.
    const artworkUri =
      resolveAssetSource(getArtwork(controls.artworkId).tile)?.uri ?? '';
    await notification.show({
      title: controls.title,
      artist: 'White Noise Focus',
      artwork: {uri: decodeURI(artworkUri.replace(/^file:\/\//, ''))},
      state: controls.isPlaying ? 'playing' : 'paused',
      speed: controls.isPlaying ? 1 : 0,
    });
    // hide() resets the controls.
    if (!areControlsShown) {
      await notification.enableControl('play', true);
      await notification.enableControl('pause', true);
      // Android's paused notification holds the foreground service, so it needs a way to close.
      if (isAndroid) {
        await notification.enableControl('stop', true);
      } else {
        // In turn, because the library runs these calls on a concurrent queue.
        for (const control of UNUSED_CONTROLS) {
          await notification.enableControl(control, false);
        }
      }
      areControlsShown = true;
    }
  }

  function subscribe(listener: (event: OutputEvent) => void) {
    AudioManager.addSystemEventListener(
      'interruption',
      ({type, shouldResume}) =>
        listener(
          type === 'began'
            ? {type: 'interruptionBegan'}
            : {type: 'interruptionEnded', mayResume: shouldResume},
        ),
    );
    AudioManager.addSystemEventListener('routeChange', ({reason}) => {
      if (reason === 'OldDeviceUnavailable') {
        listener({type: 'headphonesDisconnected'});
      }
    });
    audioRoute?.onBecomingNoisy(() =>
      listener({type: 'headphonesDisconnected'}),
    );

    // A mixing session holds no audio focus, whose loss would report the call.
    audioRoute?.onCallChange(isInCall => {
      if (sessionMode === 'mixing') {
        listener(
          isInCall
            ? {type: 'interruptionBegan'}
            : {type: 'interruptionEnded', mayResume: true},
        );
      }
    });
    notification.addEventListener('playbackNotificationPlay', () =>
      listener({type: 'remoteCommand', command: 'play'}),
    );
    notification.addEventListener('playbackNotificationPause', () =>
      listener({type: 'remoteCommand', command: 'pause'}),
    );
    notification.addEventListener('playbackNotificationStop', () =>
      listener({type: 'remoteCommand', command: 'stop'}),
    );
    notification.addEventListener('playbackNotificationDismissed', () =>
      listener({type: 'remoteCommand', command: 'stop'}),
    );
  }

  return {
    decodeSource: ({soundId, localPath}) =>
      audioApi.decodeAudioData(
        localPath === null
          ? getBundledSoundAsset(soundId)
          : getFileUri(localPath),
        SAMPLE_RATE,
      ),
    openStream,
    setSessionMode,
    setMediaControls,
    subscribe,
  };
}
