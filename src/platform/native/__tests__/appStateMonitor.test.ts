import { AppState, type AppStateStatus } from 'react-native';

import { nativeAppStateMonitor } from '../appStateMonitor';

function emitState(state: AppStateStatus): void {
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1](state);
}

it.each([
  ['active', true],
  ['inactive', true],
  ['unknown', true],
  ['background', false],
] as const)('maps the state %s to isForeground %s', (state, expected) => {
  AppState.currentState = state;
  expect(nativeAppStateMonitor.isForeground()).toBe(expected);
});

it('reports one change each way when iOS passes through inactive', () => {
  AppState.currentState = 'active';
  const listener = jest.fn();
  nativeAppStateMonitor.subscribe(listener);
  (['inactive', 'background', 'inactive', 'active'] as const).forEach(emitState);
  expect(listener.mock.calls).toEqual([[false], [true]]);
});
