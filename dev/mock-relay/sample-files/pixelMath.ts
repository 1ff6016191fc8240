export type Rgb = readonly [red: number, green: number, blue: number];

/** `ratio` is clamped: 0 or less returns `from`, and 1 or more returns `to`. */
export function mixColors(from: Rgb, to: Rgb, ratio: number): Rgb {
  if (ratio <= 0 || ratio >= 1) {
    return ratio <= 0 ? from : to;
  }
  return [
    from[0] + (to[0] - from[0]) * ratio,
    from[1] + (to[1] - from[1]) * ratio,
    from[2] + (to[2] - from[2]) * ratio,
  ];
}

/** Access to a global is slow in Jest's sandbox, so the per-pixel loops use these bindings. */
export const { abs, max, min, round, sin, sqrt, PI } = Math;

export function getLength(x: number, y: number): number {
  return sqrt(x * x + y * y);
}
