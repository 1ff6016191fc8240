import type {
  DesignElement,
  ImageElement,
  Scene,
  TextElement,
} from '../../../src/domain/designs/design';

const CENTERED = { id: 'element', x: 120, y: 140, scale: 1, rotation: 0, z: 0 };

export function createTextElement(overrides: Partial<TextElement> = {}): TextElement {
  const appearance = { text: 'BUSY', fontSize: 40, fontWeight: 'heavy', color: '#FFFFFF' } as const;
  return { ...CENTERED, kind: 'text', ...appearance, ...overrides };
}

/** The extension of `fileName` sets the kind. */
export function createImageElement(
  fileName: string,
  overrides: Partial<ImageElement> = {},
): ImageElement {
  const kind = fileName.endsWith('.gif') ? 'gif' : 'image';
  return { ...CENTERED, kind, fileName, width: 40, height: 40, ...overrides };
}

/** `background` is a hex colour or a file name. */
export function createScene(elements: DesignElement[], background: string = '#102030'): Scene {
  return {
    background: background.startsWith('#')
      ? { type: 'color', color: background }
      : { type: 'image', kind: createImageElement(background).kind, fileName: background },
    elements,
  };
}
