import { createPng } from '../../../test/support/images/createImages';
import {
  createImageElement,
  createScene,
  createTextElement,
} from '../../../test/support/images/createScenes';
import { findColorBounds, getPixelColor } from '../../../test/support/images/decodeImages';
import { setUpRenderer } from '../../../test/support/images/setUpRenderer';

const RED = '#FF0000';
const BLUE = '#0000FF';

const { render, renderPng } = setUpRenderer({
  'red.png': createPng({ width: 40, height: 40, color: RED }),
  'blue.png': createPng({ width: 40, height: 40, color: BLUE }),
  'halves.png': createPng({ width: 40, height: 40, getColor: x => (x < 20 ? RED : BLUE) }),
  'hole.png': createPng({ width: 40, height: 40, getColor: x => (x < 20 ? null : BLUE) }),
  'translucent.png': createPng({ width: 40, height: 40, color: '#FFFFFF80' }),
  'wide.png': createPng({
    width: 90,
    height: 28,
    getColor: x => (x < 30 || x >= 60 ? RED : BLUE),
  }),
  'stripes.png': createPng({
    width: 240,
    height: 240,
    getColor: x => (x % 2 ? '#FFFFFF' : '#000000'),
  }),
});

describe('a scene without a GIF', () => {
  it('fills a 240x280 PNG with the exact background colour', async () => {
    const bitmap = await renderPng(createScene([], '#4B3FCF'));

    expect(bitmap).toMatchObject({ width: 240, height: 280 });
    expect(findColorBounds(bitmap, '#4B3FCF')).toEqual({
      left: 0,
      top: 0,
      right: 239,
      bottom: 279,
    });
  });

  it('reports the size of the written file', async () => {
    const { kind, sizeBytes, bytes } = await render(createScene([createTextElement()]));

    expect({ kind, sizeBytes }).toEqual({ kind: 'image', sizeBytes: bytes.length });
  });

  it('centres an element on its position', async () => {
    const bitmap = await renderPng(createScene([createImageElement('red.png', { x: 60, y: 200 })]));

    expect(findColorBounds(bitmap, RED)).toEqual({ left: 40, top: 180, right: 79, bottom: 219 });
  });

  it('scales an element about its centre', async () => {
    const element = createImageElement('red.png', { width: 20, scale: 2 });

    const bounds = findColorBounds(await renderPng(createScene([element])), RED);

    expect(bounds).toEqual({ left: 100, top: 100, right: 139, bottom: 179 });
  });

  it('rotates an element clockwise', async () => {
    const element = createImageElement('halves.png', { rotation: 90 });

    const bounds = findColorBounds(await renderPng(createScene([element])), RED);

    expect(bounds).toEqual({ left: 100, top: 120, right: 139, bottom: 139 });
  });

  it('draws elements in order of z, not of the array', async () => {
    const elements = [
      createImageElement('red.png', { z: 10 }),
      createImageElement('blue.png', { z: 2 }),
    ];

    expect(getPixelColor(await renderPng(createScene(elements)), 120, 140)).toBe(RED);
  });

  it('shows the lower layer through transparent pixels', async () => {
    const elements = [createImageElement('red.png'), createImageElement('hole.png', { z: 1 })];

    const bitmap = await renderPng(createScene(elements));

    expect([getPixelColor(bitmap, 110, 140), getPixelColor(bitmap, 130, 140)]).toEqual([RED, BLUE]);
  });

  it('blends translucent pixels with the background', async () => {
    const bitmap = await renderPng(createScene([createImageElement('translucent.png')], '#000000'));

    expect(getPixelColor(bitmap, 120, 140)).toBe('#808080');
  });

  it('covers the canvas with the centre of a background image', async () => {
    const bitmap = await renderPng(createScene([], 'wide.png'));

    expect(findColorBounds(bitmap, BLUE)).toEqual({ left: 0, top: 0, right: 239, bottom: 279 });
  });

  it('shows black behind a transparent background image', async () => {
    expect(getPixelColor(await renderPng(createScene([], 'hole.png')), 10, 140)).toBe('#000000');
  });

  it('keeps an upright image sharp at a fractional position', async () => {
    const element = createImageElement('stripes.png', { x: 120.4, width: 240, height: 240 });

    const bitmap = await renderPng(createScene([element]));

    expect([100, 101].map(x => getPixelColor(bitmap, x, 140))).toEqual(['#000000', '#FFFFFF']);
  });

  it('averages the detail of a reduced image', async () => {
    const element = createImageElement('stripes.png', { width: 48, height: 48 });

    const bitmap = await renderPng(createScene([element]));

    expect(getPixelColor(bitmap, 120, 140)).toMatch(/^#(7F7F7F|808080)$/);
  });
});
