import { colord } from 'colord';

import { SCREEN_HEIGHT, SCREEN_WIDTH } from '../../contracts/deviceState';
import type { DesignElement, ImageElement, Scene, TextElement } from '../designs/design';
import { getDistance, type Point } from './geometry';
import { CANVAS_CENTER } from './placement';
import { PRESET_COLORS } from './presetColors';

/** `width` and `height` are the pixel size of the file. */
export type ImageFile = Pick<ImageElement, 'kind' | 'fileName' | 'width' | 'height'>;

const DEFAULT_FONT_SIZE = 36;
/** A smaller file is enlarged to this, so that it is visible within the scale limits. */
const MIN_IMAGE_LENGTH = 64;
/** An image that joins other elements starts within this square, so that it does not hide them. */
const ADDED_IMAGE_LENGTH = 120;
const FREE_POSITION_OFFSETS = [0, 64, -64, 104, -104];
const MIN_CENTER_DISTANCE = 24;

/** The first position on the vertical centre line that no element occupies. */
function findFreePosition(elements: DesignElement[]): Point {
  const positions = FREE_POSITION_OFFSETS.map(offset => ({
    x: CANVAS_CENTER.x,
    y: CANVAS_CENTER.y + offset,
  }));
  const freePosition = positions.find(position =>
    elements.every(element => getDistance(element, position) >= MIN_CENTER_DISTANCE),
  );
  return freePosition ?? CANVAS_CENTER;
}

export function createBlankScene(): Scene {
  return { background: { type: 'color', color: PRESET_COLORS.navy }, elements: [] };
}

export function createTextElement(
  { background, elements }: Scene,
  id: string,
  text: string,
): TextElement {
  const isBackgroundLight = background.type === 'color' && colord(background.color).isLight();
  return {
    id,
    kind: 'text',
    text,
    fontSize: DEFAULT_FONT_SIZE,
    fontWeight: 'heavy',
    color: isBackgroundLight ? PRESET_COLORS.black : PRESET_COLORS.white,
    ...findFreePosition(elements),
    scale: 1,
    rotation: 0,
    z: elements.length,
  };
}

/** At scale 1 the element fits the canvas. */
export function createImageElement({ elements }: Scene, id: string, file: ImageFile): ImageElement {
  const fitRatio = Math.min(SCREEN_WIDTH / file.width, SCREEN_HEIGHT / file.height);
  const enlargementRatio = Math.max(MIN_IMAGE_LENGTH / Math.max(file.width, file.height), 1);
  const ratio = Math.min(fitRatio, enlargementRatio);
  const width = Math.max(Math.round(file.width * ratio), 1);
  const height = Math.max(Math.round(file.height * ratio), 1);
  return {
    id,
    kind: file.kind,
    fileName: file.fileName,
    width,
    height,
    ...findFreePosition(elements),
    scale: elements.length === 0 ? 1 : Math.min(ADDED_IMAGE_LENGTH / Math.max(width, height), 1),
    rotation: 0,
    z: elements.length,
  };
}
