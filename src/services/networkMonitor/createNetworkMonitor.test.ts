import type {NetInfoState} from '@react-native-community/netinfo';
import {createNetworkMonitor} from './createNetworkMonitor';

const UNKNOWN_STATE = {type: 'unknown', isConnected: false, details: null};

function listReportedTypes(...states: object[]) {
  const networkTypes: string[] = [];
  createNetworkMonitor({
    configure() {},
    addEventListener(listener) {
      states.forEach(state => listener(state as NetInfoState));
      return () => {};
    },
  }).subscribe(networkType => networkTypes.push(networkType));
  return networkTypes;
}

test.each([
  ['wifi', false, 'wifi'],
  ['ethernet', false, 'wifi'],
  ['cellular', false, 'cellular'],
  ['wifi', true, 'cellular'],
  ['vpn', true, 'cellular'],
])(
  '%s with metered=%s counts as %s',
  (type, isConnectionExpensive, expected) => {
    expect(
      listReportedTypes({
        type,
        isConnected: true,
        // Always false on iOS while the reachability check is off.
        isInternetReachable: false,
        details: {isConnectionExpensive},
      }),
    ).toEqual([expected]);
  },
);

test('no connection counts as offline', () => {
  expect(
    listReportedTypes({type: 'none', isConnected: false, details: null}),
  ).toEqual(['offline']);
});

test('reports nothing before the system has answered', () => {
  expect(listReportedTypes(UNKNOWN_STATE)).toEqual([]);
});

test('a connection that later becomes unknown counts as offline', () => {
  expect(
    listReportedTypes(
      {type: 'wifi', isConnected: true, details: {}},
      UNKNOWN_STATE,
    ),
  ).toEqual(['wifi', 'offline']);
});

test('turns off the reachability request before subscribing', () => {
  const netInfo = {configure: jest.fn(), addEventListener: jest.fn()};

  createNetworkMonitor(netInfo);

  expect(netInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(
    false,
  );
  expect(netInfo.addEventListener).not.toHaveBeenCalled();
});
