import { sum, sumBy } from 'es-toolkit/math';
import fc from 'fast-check';

import { createTimeline } from '../timeline';

function listDelays(sources: number[][], maxFrameCount = 100) {
  return createTimeline(sources, maxFrameCount).frames.map(frame => frame.delayMs);
}

const delaysMs = fc.array(
  fc.integer({ min: 2, max: 300 }).map(units => units * 10),
  { minLength: 2, maxLength: 100, size: 'max' },
);
const timelineInputs = fc.tuple(
  fc.array(delaysMs, { minLength: 1, maxLength: 4 }),
  fc.integer({ min: 1, max: 100 }),
);

describe('createTimeline', () => {
  it('keeps the delays of a single source', () => {
    const property = fc.property(delaysMs, source => {
      expect(listDelays([source])).toEqual(source);
    });

    fc.assert(property);
  });

  it('lasts as long as the longest source', () => {
    const property = fc.property(timelineInputs, ([sources, maxFrameCount]) => {
      const { frames } = createTimeline(sources, maxFrameCount);

      expect(sumBy(frames, frame => frame.delayMs)).toBe(Math.max(...sources.map(sum)));
    });

    fc.assert(property);
  });

  it('never exceeds the frame count', () => {
    fc.assert(fc.property(timelineInputs, input => listDelays(...input).length <= input[1]));
  });

  it('has only delays that players honour', () => {
    const isHonored = (delayMs: number) => delayMs >= 20 && delayMs % 10 === 0;

    fc.assert(fc.property(timelineInputs, input => listDelays(...input).every(isHonored)));
  });

  it('reports a reduced frame rate when two sources need more frames than the limit', () => {
    const sources = [Array(100).fill(70), Array(100).fill(50)];

    expect(createTimeline(sources, 100).isFrameRateReduced).toBe(true);
  });

  it('keeps a long pause when it reduces the frame rate', () => {
    expect(listDelays([[20, 20, 20, 20, 20, 1000]], 5)).toEqual([220, 880]);
  });

  it('ignores the delay of a source with one frame', () => {
    expect(listDelays([[5000], [100, 100]])).toEqual([100, 100]);
  });
});
