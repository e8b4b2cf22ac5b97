import {ALARM_TONE_SOURCE} from '../../domain/playback/soundSource';
import {
  createPhoneAudioOutput,
  type PhoneAudioDependencies,
} from './createPhoneAudioOutput';

const CONTROLS = {title: 'Rain', artworkId: 'rain', isPlaying: true};

function createOutput(platform: 'ios' | 'android') {
  const handlers = new Map<string, (payload?: unknown) => void>();
  const addHandler = (name: string, handler: () => void) =>
    handlers.set(name, handler);
  const audioApi = {
    AudioContext: jest.fn(() => ({
      state: 'running',
      resume: jest.fn(),
      suspend: jest.fn(),
      close: jest.fn(),
    })),
    AudioManager: {
      setAudioSessionOptions: jest.fn(),
      setAudioSessionActivity: jest.fn(),
      observeAudioInterruptions: jest.fn(),
      addSystemEventListener: addHandler,
    },
    PlaybackNotificationManager: {
      show: jest.fn(),
      hide: jest.fn(),
      enableControl: jest.fn(),
      addEventListener: addHandler,
    },
    decodeAudioData: jest.fn(),
  };
  const audioRoute = {
    setObserving: jest.fn(),
    onCallChange: (handler: () => void) => addHandler('callChange', handler),
    onBecomingNoisy: (handler: () => void) =>
      addHandler('becomingNoisy', handler),
  };
  const output = createPhoneAudioOutput({
    audioApi,
    audioRoute: platform === 'android' ? audioRoute : null,
    resolveAssetSource: () => ({uri: 'file:///White%20Noise.app/rain.webp'}),
    getFileUri: (localPath: string) => `file:///sounds/${localPath}`,
  } as unknown as PhoneAudioDependencies);
  return {output, handlers, audioRoute, ...audioApi};
}

test('a download is decoded from its file URI at the rate of the context', async () => {
  const {output, decodeAudioData} = createOutput('android');

  await output.decodeSource({...ALARM_TONE_SOURCE, localPath: 'cafe.mp3'});

  expect(decodeAudioData).toHaveBeenCalledWith(
    'file:///sounds/cafe.mp3',
    48000,
  );
});

test.each([
  ['ios', 1],
  ['android', 2],
] as const)(
  'on %s, two streams in a row use %d context(s)',
  async (platform, expectedCount) => {
    const {output, AudioContext} = createOutput(platform);

    await (await output.openStream()).close();
    await output.openStream();

    expect(AudioContext).toHaveBeenCalledTimes(expectedCount);
  },
);

test('iOS does not reuse a context whose stream has stopped', async () => {
  const {output, AudioContext} = createOutput('ios');
  const stream = await output.openStream();
  Object.assign(stream.context, {state: 'suspended'});

  await stream.close();
  await output.openStream();

  expect(AudioContext).toHaveBeenCalledTimes(2);
});

test('a mixing session on iOS observes calls', async () => {
  const {output, AudioManager} = createOutput('ios');

  await output.setSessionMode('mixing');

  expect(AudioManager.setAudioSessionOptions).toHaveBeenCalledWith(
    expect.objectContaining({
      iosCategory: 'playback',
      iosOptions: ['mixWithOthers'],
    }),
  );
  expect(AudioManager.observeAudioInterruptions).toHaveBeenCalledWith(true);
});

test.each([
  ['exclusive', true, true],
  ['mixing', false, true],
  ['inactive', false, false],
] as const)(
  'an %s session on Android: audio focus %s, route events %s',
  async (mode, hasFocus, isObserving) => {
    const {output, AudioManager, audioRoute} = createOutput('android');

    await output.setSessionMode(mode);

    expect(AudioManager.observeAudioInterruptions).toHaveBeenCalledWith(
      hasFocus,
    );
    expect(audioRoute.setObserving).toHaveBeenCalledWith(isObserving);
  },
);

test('the end of a session on iOS does not resume other apps', async () => {
  const {output, AudioManager} = createOutput('ios');

  await output.setSessionMode('exclusive');

  expect(AudioManager.setAudioSessionOptions).toHaveBeenCalledWith(
    expect.objectContaining({iosNotifyOthersOnDeactivation: false}),
  );
});

test('the lock-screen artwork is a plain path', async () => {
  const {output, PlaybackNotificationManager} = createOutput('ios');

  await output.setMediaControls(CONTROLS);

  expect(PlaybackNotificationManager.show).toHaveBeenCalledWith(
    expect.objectContaining({artwork: {uri: '/White Noise.app/rain.webp'}}),
  );
});

test('Play is enabled again after the controls were hidden', async () => {
  const {output, PlaybackNotificationManager} = createOutput('android');
  await output.setMediaControls(CONTROLS);
  await output.setMediaControls(null);
  PlaybackNotificationManager.enableControl.mockClear();

  await output.setMediaControls(CONTROLS);

  expect(PlaybackNotificationManager.enableControl).toHaveBeenCalledWith(
    'play',
    true,
  );
});

test.each([
  ['interruption', {type: 'began'}, {type: 'interruptionBegan'}],
  [
    'interruption',
    {type: 'ended', shouldResume: true},
    {type: 'interruptionEnded', mayResume: true},
  ],
  [
    'routeChange',
    {reason: 'OldDeviceUnavailable'},
    {type: 'headphonesDisconnected'},
  ],
  ['becomingNoisy', {}, {type: 'headphonesDisconnected'}],
  ['playbackNotificationPause', {}, {type: 'remoteCommand', command: 'pause'}],
  [
    'playbackNotificationDismissed',
    {},
    {type: 'remoteCommand', command: 'stop'},
  ],
])(
  'the native event %s %j is reported as %j',
  (name, payload, expectedEvent) => {
    const {output, handlers} = createOutput('android');
    const listener = jest.fn();
    output.subscribe(listener);

    handlers.get(name)?.(payload);

    expect(listener.mock.calls).toEqual([[expectedEvent]]);
  },
);

test.each([
  ['mixing', [[{type: 'interruptionBegan'}]]],
  ['exclusive', []],
] as const)(
  'a call on Android is reported from the audio mode only if needed: %s',
  async (mode, expectedCalls) => {
    const {output, handlers} = createOutput('android');
    const listener = jest.fn();
    output.subscribe(listener);
    await output.setSessionMode(mode);

    handlers.get('callChange')?.(true);

    expect(listener.mock.calls).toEqual(expectedCalls);
  },
);
