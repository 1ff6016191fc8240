import { colord } from 'colord';

import { SCREEN_HEIGHT, SCREEN_WIDTH } from '../../contracts/deviceState';
import type { Scene, TextElement } from './design';

export const UNTIL_FONT_SIZE = 21;

const BOTTOM_Y = SCREEN_HEIGHT - 26;
const LIGHT_COLOR = '#FFFFFF';
const DARK_COLOR = '#000000';
const OUTLINE_OFFSETS = [-1, 1].flatMap(x => [-1, 1].map(y => ({ x, y })));

export function createUntilElement(
  text: string,
  fields: Pick<TextElement, 'y' | 'z' | 'color'>,
): TextElement {
  return {
    id: 'until',
    kind: 'text',
    x: SCREEN_WIDTH / 2,
    scale: 1,
    rotation: 0,
    text,
    fontSize: UNTIL_FONT_SIZE,
    fontWeight: 'regular',
    ...fields,
  };
}

/** Adds `text` along the bottom of a user's design, outlined because anything may lie under it. */
export function addUntilLine({ background, elements }: Scene, text: string): Scene {
  const isLight = background.type === 'color' && colord(background.color).brightness() > 0.6;
  const z = Math.max(0, ...elements.map(element => element.z)) + 2;
  const line = createUntilElement(text, {
    y: BOTTOM_Y,
    z,
    color: isLight ? DARK_COLOR : LIGHT_COLOR,
  });
  const outlineColor = background.type === 'image' ? DARK_COLOR : background.color;
  const outline = OUTLINE_OFFSETS.map((offset, index) => ({
    ...line,
    id: `until-outline-${index}`,
    x: line.x + offset.x,
    y: line.y + offset.y,
    z: z - 1,
    color: outlineColor,
  }));
  return { background, elements: [...elements, ...outline, line] };
}
