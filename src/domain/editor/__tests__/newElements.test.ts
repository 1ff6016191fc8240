import type { Scene } from '../../designs/design';
import { createBlankScene, createImageElement, createTextElement } from '../newElements';
import { createText } from './fixtures';

const SCENE_WITH_TEXT: Scene = { ...createBlankScene(), elements: [createText('a')] };

it.each([
  [2048, 1024, 240, 120],
  [240, 280, 240, 280],
  [1, 1, 64, 64],
  [2048, 1, 240, 1],
])('shows a %i×%i file at %i×%i', (fileWidth, fileHeight, width, height) => {
  const file = { kind: 'gif', fileName: 'a.gif', width: fileWidth, height: fileHeight } as const;
  expect(createImageElement(createBlankScene(), 'b', file)).toMatchObject({
    width,
    height,
    scale: 1,
  });
});

it('shrinks an image that would hide the other elements', () => {
  const file = { kind: 'image', fileName: 'a.png', width: 240, height: 240 } as const;
  expect(createImageElement(SCENE_WITH_TEXT, 'b', file).scale).toBe(0.5);
});

it('puts new text below the text at the centre', () => {
  expect(createTextElement(SCENE_WITH_TEXT, 'b', 'Hello').y).toBeGreaterThan(170);
});

it('makes new text black on a light background', () => {
  const scene: Scene = { background: { type: 'color', color: '#FFD84A' }, elements: [] };
  expect(createTextElement(scene, 'a', 'Hello').color).toBe('#000000');
});
