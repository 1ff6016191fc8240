import { addEventListener, configure, type NetInfoState } from '@react-native-community/netinfo';

import { createNativeNetworkMonitor } from '../networkMonitor';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(() => jest.fn()),
}));

function emitState(isConnected: boolean | null): void {
  const [handleState] = jest.mocked(addEventListener).mock.lastCall ?? [];
  handleState?.({ isConnected, isInternetReachable: false } as NetInfoState);
}

function subscribeListener() {
  const listener = jest.fn();
  return { listener, unsubscribe: createNativeNetworkMonitor().subscribe(listener) };
}

it('disables the reachability probe before any subscription', () => {
  createNativeNetworkMonitor();
  expect(jest.mocked(configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});

it.each([
  [true, true],
  [null, true],
  [false, false],
])('maps isConnected %s to %s', (isConnected, expected) => {
  const { listener } = subscribeListener();
  emitState(isConnected);
  expect(listener.mock.calls).toEqual([[expected]]);
});

it('reports changes only', () => {
  const { listener } = subscribeListener();
  [null, true, true, false].forEach(emitState);
  expect(listener.mock.calls).toEqual([[true], [false]]);
});

it('drops a first state that arrives after unsubscription', () => {
  const { listener, unsubscribe } = subscribeListener();
  unsubscribe();
  emitState(true);
  expect(listener).not.toHaveBeenCalled();
});
