import { act } from '@testing-library/react-native';
import { AccessibilityInfo, Dimensions } from 'react-native';

/** Call it before rendering. Jest's React Native preset starts at a font scale of 2. */
export function setFontScale(fontScale: number): void {
  const metrics = { width: 390, height: 844, scale: 3, fontScale };
  Dimensions.set({ window: metrics, screen: metrics });
}

/** Changes the setting as the system does, also while the app is running. */
export async function setReduceMotion(isOn: boolean): Promise<void> {
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(isOn);
  const subscriptions: [eventName: string, listener: (isOn: boolean) => void][] = (
    AccessibilityInfo.addEventListener as jest.Mock
  ).mock.calls;
  await act(async () =>
    subscriptions
      .filter(([eventName]) => eventName === 'reduceMotionChanged')
      .forEach(([, listener]) => listener(isOn)),
  );
}

/** Everything that the screen reader was asked to speak since the mocks were last cleared. */
export function getAnnouncements(): string[] {
  const { calls } = jest.mocked(AccessibilityInfo.announceForAccessibility).mock;
  return calls.map(([message]) => message);
}
