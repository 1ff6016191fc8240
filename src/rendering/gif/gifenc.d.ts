/** The parts of gifenc that the app and its benchmark use. The package has no types. */
declare module 'gifenc' {
  export type Palette = number[][];

  export interface FrameOptions {
    palette?: Palette;
    /** With `auto: false`, writes the logical screen, the global palette and the loop count. */
    first?: boolean;
    /** Milliseconds. */
    delay?: number;
    dispose?: number;
    transparent?: boolean;
    transparentIndex?: number;
    colorDepth?: number;
  }

  export interface Encoder {
    writeHeader(): void;
    writeFrame(indices: Uint8Array, width: number, height: number, options: FrameOptions): void;
    finish(): void;
    reset(): void;
    bytes(): Uint8Array;
    bytesView(): Uint8Array;
  }

  export function GIFEncoder(options?: { auto?: boolean; initialCapacity?: number }): Encoder;
  export function quantize(rgba: Uint8Array, maxColors: number): Palette;
  export function applyPalette(rgba: Uint8Array, palette: Palette): Uint8Array;
}
