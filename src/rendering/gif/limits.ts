/** These limits apply to imported and to exported GIFs. */
export const MAX_GIF_SIZE_BYTES = 2 * 1024 * 1024;
export const MAX_GIF_FRAME_COUNT = 100;
export const MAX_GIF_SIDE_LENGTH = 2048;

/** A GIF stores each delay as a 16-bit count of this unit. */
export const DELAY_UNIT_MS = 10;
export const MAX_DELAY_MS = 0xffff * DELAY_UNIT_MS;

/** Players replace a delay below `MIN_DELAY_MS` with `DEFAULT_DELAY_MS`. */
export const MIN_DELAY_MS = 20;
export const DEFAULT_DELAY_MS = 100;
