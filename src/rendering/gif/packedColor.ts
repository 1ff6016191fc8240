/** A colour as the little-endian word of its RGB bytes: 0xBBGGRR. */
export type PackedColor = number;

/** Removes the alpha byte from a pixel. */
export const RGB_MASK = 0xffffff;

export function packColor(red: number, green: number, blue: number): PackedColor {
  return red | (green << 8) | (blue << 16);
}

export function unpackColor(color: PackedColor): [red: number, green: number, blue: number] {
  return [color & 0xff, (color >> 8) & 0xff, (color >> 16) & 0xff];
}
