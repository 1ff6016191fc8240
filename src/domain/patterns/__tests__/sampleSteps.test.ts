import { sampleSteps } from '../sampleSteps';
import { fadeFrames, holdFrames } from '../stepBuilders';

describe('sampleSteps', () => {
  it('holds a step for its whole duration', () => {
    expect(sampleSteps(holdFrames(100, ['W', '.']), 99)[0]).toBe('#FFFFFF');
  });

  it('loops after the last step', () => {
    expect(sampleSteps(holdFrames(100, ['W', '.']), 300)[0]).toBe('#000000');
  });

  it('blends a fade step into the next step', () => {
    expect(sampleSteps(fadeFrames(100, ['W', '.']), 25)[0]).toBe('#BFBFBF');
  });

  it('blends the last step into the first', () => {
    expect(sampleSteps(fadeFrames(100, ['W', '.']), 125)[0]).toBe('#404040');
  });
});
