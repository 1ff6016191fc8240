import type { ImageElement, TextElement } from '../../designs/design';
import type { ElementBox } from '../elementBox';

const PLACEMENT = { x: 120, y: 140, scale: 1, rotation: 0 };

export function createText(id: string, overrides: Partial<TextElement> = {}): TextElement {
  const appearance = { text: id, fontSize: 36, fontWeight: 'heavy', color: '#FFFFFF' } as const;
  return { id, kind: 'text', z: 0, ...PLACEMENT, ...appearance, ...overrides };
}

export function createImage(id: string, overrides: Partial<ImageElement> = {}): ImageElement {
  const file = { fileName: `${id}.png`, width: 240, height: 180 };
  return { id, kind: 'image', z: 0, ...PLACEMENT, ...file, ...overrides };
}

export function createBox(id: string, overrides: Partial<ElementBox> = {}): ElementBox {
  return { id, ...PLACEMENT, width: 100, height: 60, coveredLength: 0, ...overrides };
}
