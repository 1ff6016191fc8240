/** Maps brightness to an opacity at which a dim but lit LED still differs from an unlit one. */
export function getLedOpacity(brightness: number): number {
  return brightness === 0 ? 0 : 0.35 + (0.65 * brightness) / 100;
}
