import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { renderComponent } from '../../../../test/support/renderComponent';
import { ScrollingText } from '../content/ScrollingText';

const START_OFFSET = 16;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function measureOffsetAfterOneSecond(isReduceMotionOn: boolean): Promise<number> {
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(isReduceMotionOn);
  renderComponent(<ScrollingText text="Hello" pixelsPerSecond={100} />);
  await act(async () => {});
  const row = screen.getByTestId('scrolling-text');
  fireEvent(row, 'layout', { nativeEvent: { layout: { width: 400 } } });
  act(() => jest.advanceTimersByTime(1000));
  const [{ translateX }] = getAnimatedStyle(row).transform as [{ translateX: number }];
  return translateX;
}

it('scrolls left at the given speed', async () => {
  expect(await measureOffsetAfterOneSecond(false)).toBeCloseTo(START_OFFSET - 100, -1);
});

it('stays at the start of the text under Reduce Motion', async () => {
  expect(await measureOffsetAfterOneSecond(true)).toBe(START_OFFSET);
});
