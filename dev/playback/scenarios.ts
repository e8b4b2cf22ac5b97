import {clickPanelButton, tapControl} from '../automation/pageActions';
import type {Scenario} from '../automation/Scenario';
import {
  createMixPlayback,
  createSoundPlayback,
  LONGEST_MIX,
} from '../storedState';

const NIGHT = '2027-01-11T22:48:00+01:00';
const RAIN = {playback: createSoundPlayback('rain')};

export const SCENARIOS: Scenario[] = [
  {name: 'play-first-launch'},
  {name: 'play-paused', storedState: {playback: createSoundPlayback('forest')}},
  {
    name: 'play-playing',
    time: NIGHT,
    storedState: {
      ...RAIN,
      sleepTimer: {timer: {endsAt: '2027-01-11T22:16:20.000Z', fadeSec: 300}},
    },
    act: page => tapControl(page, 'Play'),
  },
  {
    name: 'play-downloading',
    storedState: {playback: createSoundPlayback('campfire')},
    previewSettings: {serverMode: 'slow'},
    act: page => tapControl(page, 'Play'),
  },
  {
    name: 'play-longest-title',
    storedState: {
      mixes: {mixes: [LONGEST_MIX]},
      playback: createMixPlayback(LONGEST_MIX),
    },
  },
  {
    name: 'play-offline-refused',
    storedState: {playback: createSoundPlayback('wind')},
    async act(page) {
      await clickPanelButton(page, 'Offline');
      await tapControl(page, 'Play');
    },
  },
  {
    name: 'sleep-timer',
    time: NIGHT,
    storedState: RAIN,
    act: page => tapControl(page, 'Sleep timer'),
  },
  {
    name: 'sleep-timer-custom-refused',
    time: NIGHT,
    storedState: {
      ...RAIN,
      sleepTimer: {timer: {endsAt: '2027-01-11T22:16:20.000Z', fadeSec: 300}},
    },
    async act(page) {
      await tapControl(page, /^Sleep timer/);
      await tapControl(page, 'Custom', 'radio');
      await page.getByLabel('Minutes, 5 to 480').fill('999');
      await tapControl(page, 'Restart');
    },
  },
];
