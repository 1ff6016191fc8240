import { z } from 'zod';

import { hexColorSchema, SCREEN_HEIGHT, SCREEN_WIDTH } from '../../contracts/deviceState';

export const MAX_DESIGN_NAME_LENGTH = 40;
export const MAX_ELEMENT_COUNT = 20;
export const MAX_TEXT_LENGTH = 200;
export const MIN_FONT_SIZE = 8;
export const MAX_FONT_SIZE = 72;

/** An element is scaled and rotated about its centre, which is then moved to (`x`, `y`). */
const placementSchema = z.object({
  id: z.string(),
  /** The centre of the element in canvas pixels. */
  x: z.number(),
  y: z.number(),
  scale: z.number().positive(),
  /** Degrees, clockwise. */
  rotation: z.number(),
  /** Elements are drawn in ascending order of `z`. */
  z: z.int(),
});

const textElementSchema = placementSchema.extend({
  kind: z.literal('text'),
  text: z.string(),
  fontSize: z.int().min(MIN_FONT_SIZE).max(MAX_FONT_SIZE),
  fontWeight: z.enum(['regular', 'heavy']),
  color: hexColorSchema,
});

const imageElementSchema = placementSchema.extend({
  kind: z.enum(['image', 'gif']),
  /** A name in the `FileStore`. */
  fileName: z.string(),
  /** The size in canvas pixels at scale 1, which may differ from the file's pixel size. */
  width: z.number().positive(),
  height: z.number().positive(),
});

export const designElementSchema = z.discriminatedUnion('kind', [
  textElementSchema,
  imageElementSchema,
]);

/** An image background covers the canvas, centred, over black. */
export const backgroundSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('color'), color: hexColorSchema }),
  z.object({ type: z.literal('image'), kind: z.enum(['image', 'gif']), fileName: z.string() }),
]);

/** Everything that determines a design's pixels. */
export const sceneSchema = z.object({
  background: backgroundSchema,
  elements: z.array(designElementSchema).max(MAX_ELEMENT_COUNT),
});

export const designSchema = sceneSchema.extend({
  id: z.string(),
  deviceId: z.string(),
  name: z.string(),
  width: z.literal(SCREEN_WIDTH),
  height: z.literal(SCREEN_HEIGHT),
  updatedAt: z.iso.datetime(),
  lastAppliedAt: z.iso.datetime().nullable(),
});

export type TextElement = z.infer<typeof textElementSchema>;
export type ImageElement = z.infer<typeof imageElementSchema>;
export type DesignElement = z.infer<typeof designElementSchema>;
export type Background = z.infer<typeof backgroundSchema>;
export type Scene = z.infer<typeof sceneSchema>;
export type Design = z.infer<typeof designSchema>;
