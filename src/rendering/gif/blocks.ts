/** The bytes that identify the blocks of a GIF file. */
export const EXTENSION_INTRODUCER = 0x21;
export const GRAPHIC_CONTROL_LABEL = 0xf9;
export const IMAGE_SEPARATOR = 0x2c;
export const TRAILER = 0x3b;

/** The start of the block that makes a GIF repeat. The loop count follows it. */
export const LOOP_EXTENSION = '\x21\xff\x0bNETSCAPE2.0\x03\x01';
