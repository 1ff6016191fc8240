import { act, render, screen } from '@testing-library/react-native';
import { colord } from 'colord';
import { Profiler } from 'react';
import { AccessibilityInfo } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { holdFrames } from '../../../domain/patterns/stepBuilders';
import { LedStrip } from '../LedStrip';

const BLINK = holdFrames(500, ['W', '.']);

function getFirstLedColor(): string {
  const [led] = screen.getAllByTestId('led', { includeHiddenElements: true });
  return colord(String(getAnimatedStyle(led!).backgroundColor)).toHex();
}

/** Returns the distinct colours of the first LED over two seconds. */
async function recordColors(): Promise<string[]> {
  const colors = new Set<string>();
  await act(async () => {});
  for (let sampleIndex = 0; sampleIndex < 40; sampleIndex += 1) {
    act(() => jest.advanceTimersByTime(50));
    colors.add(getFirstLedColor());
  }
  return [...colors];
}

beforeAll(async () => {
  // Reanimated initialises itself in the first real frame.
  await new Promise(resolve => requestAnimationFrame(resolve));
  jest.useFakeTimers();
});
afterAll(() => jest.useRealTimers());

describe('LedStrip', () => {
  it('plays a pattern without a React commit', async () => {
    const onRender = jest.fn();
    render(
      <Profiler id="strip" onRender={onRender}>
        <LedStrip leds={BLINK} />
      </Profiler>,
    );
    onRender.mockClear();

    expect((await recordColors()).sort()).toEqual(['#000000', '#ffffff']);
    expect(onRender).not.toHaveBeenCalled();
  });

  it('holds the first step with Reduce Motion', async () => {
    jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValueOnce(true);
    render(<LedStrip leds={BLINK} />);

    expect(await recordColors()).toEqual(['#ffffff']);
  });

  it('fades to a new solid colour', async () => {
    render(<LedStrip leds="#FF0000" />);
    await recordColors();

    screen.rerender(<LedStrip leds="#00FF00" />);
    const colors = await recordColors();

    expect(colors.length).toBeGreaterThan(2);
    expect(colors.pop()).toBe('#00ff00');
  });
});
