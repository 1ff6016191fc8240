import { trigger } from 'react-native-haptic-feedback';

import { nativeHaptics } from '../haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

it('triggers selection feedback without overriding the system setting', () => {
  nativeHaptics.triggerSelection();
  expect(jest.mocked(trigger).mock.calls).toEqual([['selection']]);
});
