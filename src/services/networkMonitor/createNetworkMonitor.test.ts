import type {NetInfoState} from '@react-native-community/netinfo';
import {createNetworkMonitor} from './createNetworkMonitor';

function listReportedTypes(state: object) {
  const networkTypes: string[] = [];
  createNetworkMonitor({
    configure() {},
    addEventListener(listener) {
      listener(state as NetInfoState);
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

test('reports nothing while the connection is unknown', () => {
  expect(
    listReportedTypes({type: 'unknown', isConnected: null, details: null}),
  ).toEqual([]);
});

test('turns off the reachability request before subscribing', () => {
  const netInfo = {configure: jest.fn(), addEventListener: jest.fn()};

  createNetworkMonitor(netInfo);

  expect(netInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(
    false,
  );
  expect(netInfo.addEventListener).not.toHaveBeenCalled();
});
