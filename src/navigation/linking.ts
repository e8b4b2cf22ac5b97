import type {LinkingOptions} from '@react-navigation/native';
import {Linking} from 'react-native';
import routes from '../constants/routes';
import type {StackParamList, TabParamList} from './types';

const URL_PREFIX = 'whitenoisefocus://';

const TABS_BY_PATH = new Map<string, keyof TabParamList>([
  ['alarms', routes.ALARMS],
  ['focus', routes.FOCUS],
]);

/** A link only selects a tab. Any unknown path selects Play. */
function getLinkedTab(path: string): keyof TabParamList {
  return TABS_BY_PATH.get(path.replace(/^\/|\/$/g, '')) ?? routes.PLAY;
}

/** `initialUrl` is the link that opened the iOS scene, which `Linking` does not report. */
export function createLinking(
  initialUrl?: string,
): LinkingOptions<StackParamList> {
  return {
    prefixes: [URL_PREFIX],
    getInitialURL: () => initialUrl ?? Linking.getInitialURL(),
    getStateFromPath: path => ({
      routes: [
        {name: routes.TABS, state: {routes: [{name: getLinkedTab(path)}]}},
      ],
    }),
    getActionFromState: ({routes: [tabs]}) => ({
      type: 'NAVIGATE',
      payload: {
        name: routes.TABS,
        params: {screen: tabs?.state?.routes[0]?.name},
        pop: true,
      },
    }),
    // Screens have no addresses of their own.
    getPathFromState: () => '/',
  };
}
