import {openTab, tapControl} from '../automation/pageActions';
import type {Scenario} from '../automation/Scenario';

export const SCENARIOS: Scenario[] = [
  {name: 'play-first-launch'},
  {name: 'play-playing', act: page => tapControl(page, 'Rain')},
  {
    name: 'library-list',
    async act(page) {
      await tapControl(page, 'Rain');
      await openTab(page, 'Library');
    },
  },
  {
    name: 'mixer-x',
    async act(page) {
      await tapControl(page, 'Rain');
      await tapControl(page, 'Open Mixer');
    },
  },
  {
    name: 'sleep-timer',
    async act(page) {
      await tapControl(page, 'Rain');
      await tapControl(page, 'Sleep timer');
    },
  },
];
