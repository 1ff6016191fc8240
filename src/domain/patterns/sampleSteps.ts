import type { PatternStep } from '../../contracts/deviceState';

function mixColors(from: string, to: string, fraction: number): string {
  'worklet';
  const channels = [1, 3, 5].map(offset => {
    const start = parseInt(from.slice(offset, offset + 2), 16);
    const end = parseInt(to.slice(offset, offset + 2), 16);
    return Math.round(start + (end - start) * fraction)
      .toString(16)
      .padStart(2, '0');
  });
  return `#${channels.join('').toUpperCase()}`;
}

/**
 * Returns the LED colours at `timeMs` of the looping `steps`. A `fade` step starts with its own
 * colours and blends linearly into those of the next step. Previews call this on the UI thread.
 */
export function sampleSteps(steps: readonly PatternStep[], timeMs: number): string[] {
  'worklet';
  let remainingMs = timeMs % steps.reduce((sum, step) => sum + step.durationMs, 0);
  for (const [index, { colors, durationMs, transition }] of steps.entries()) {
    if (remainingMs < durationMs) {
      const nextColors = steps[(index + 1) % steps.length]?.colors ?? colors;
      const fraction = remainingMs / durationMs;
      return transition === 'step'
        ? colors
        : colors.map((color, ledIndex) =>
            mixColors(color, nextColors[ledIndex] ?? color, fraction),
          );
    }
    remainingMs -= durationMs;
  }
  return [];
}
