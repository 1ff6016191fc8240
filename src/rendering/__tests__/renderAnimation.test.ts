import { createAnimatedGif, createGif } from '../../../test/support/images/createImages';
import {
  createImageElement,
  createScene,
  createTextElement,
} from '../../../test/support/images/createScenes';
import {
  type DecodedGif,
  decodePng,
  decodePngUri,
  findColorBounds,
  getPixelColor,
} from '../../../test/support/images/decodeImages';
import { setUpRenderer } from '../../../test/support/images/setUpRenderer';

const RED = '#FF0000';
const GREEN = '#00FF00';
const BLUE = '#0000FF';
const BACKGROUND = '#102030';

function listColors({ frames }: DecodedGif, x = 120, y = 140) {
  return frames.map(frame => getPixelColor(frame, x, y));
}

function listDelays({ frames }: DecodedGif) {
  return frames.map(frame => frame.delayMs);
}

function renderSingleGif(gif: Buffer) {
  const scene = createScene([createImageElement('a.gif')], BACKGROUND);
  return setUpRenderer({ 'a.gif': gif }).renderGif(scene);
}

/** The first GIF is centred at x = 60 and the second at x = 180. */
function renderTwoGifs(first: Buffer, second: Buffer) {
  const elements = [
    createImageElement('a.gif', { x: 60 }),
    createImageElement('b.gif', { x: 180 }),
  ];
  return setUpRenderer({ 'a.gif': first, 'b.gif': second }).renderGif(createScene(elements));
}

describe('timing', () => {
  it('keeps the delay of each frame', async () => {
    const frames = [
      { color: RED, delayMs: 20 },
      { color: GREEN, delayMs: 3000 },
      { color: BLUE, delayMs: 70 },
    ];

    const gif = await renderSingleGif(createGif({ width: 40, height: 40, frames }));

    expect(listDelays(gif)).toEqual([20, 3000, 70]);
  });

  it.each([0, 10])('plays a delay of %d ms as 100 ms', async delayMs => {
    const gif = await renderSingleGif(createAnimatedGif([RED, BLUE], { delayMs }));

    expect(listDelays(gif)).toEqual([100, 100]);
  });

  it('repeats a shorter GIF for the length of the longest', async () => {
    const gif = await renderTwoGifs(
      createAnimatedGif([RED, GREEN], { delayMs: 100 }),
      createAnimatedGif([RED, BLUE], { delayMs: 250 }),
    );

    expect(listDelays(gif)).toEqual([100, 100, 50, 50, 100, 100]);
    expect(listColors(gif, 60)).toEqual([RED, GREEN, RED, RED, GREEN, RED]);
    expect(listColors(gif, 180)).toEqual([RED, RED, RED, BLUE, BLUE, BLUE]);
  });

  it('repeats a play-once GIF, including its last frame', async () => {
    const frames = [{ color: RED }, { color: GREEN }];

    const gif = await renderTwoGifs(
      createGif({ width: 40, height: 40, frames, playOnce: true }),
      createAnimatedGif([RED, BLUE], { delayMs: 200 }),
    );

    expect(listColors(gif, 60)).toEqual([RED, GREEN, RED, GREEN]);
  });

  it('loops forever', async () => {
    expect((await renderSingleGif(createAnimatedGif([RED, BLUE]))).loopsForever).toBe(true);
  });

  it('merges identical frames and adds their delays', async () => {
    const gif = await renderSingleGif(createAnimatedGif([RED, RED, BLUE, BLUE, BLUE]));

    expect(listDelays(gif)).toEqual([200, 300]);
  });
});

describe('disposal', () => {
  it.each([
    { name: 'unspecified', disposal: 0, expectedColor: GREEN },
    { name: 'keep', disposal: 1, expectedColor: GREEN },
    { name: 'restore to background', disposal: 2, expectedColor: BACKGROUND },
    { name: 'restore to previous', disposal: 3, expectedColor: RED },
  ])('applies the mode "$name"', async ({ disposal, expectedColor }) => {
    const frames = [
      { color: RED, disposal: 1 },
      { color: GREEN, width: 20, disposal },
      { color: BLUE, x: 20, width: 20 },
    ];

    const gif = await renderSingleGif(createGif({ width: 40, height: 40, frames }));

    expect(listColors(gif, 110)).toEqual([RED, GREEN, expectedColor]);
  });

  it('leaves no trail behind a transparent sticker', async () => {
    const frames = [0, 10, 20].map(left => ({
      getColor: (x: number) => (x >= left && x < left + 10 ? RED : null),
    }));

    const gif = await renderSingleGif(createGif({ width: 40, height: 40, frames }));

    expect(gif.frames.map(frame => findColorBounds(frame, RED))).toEqual(
      [100, 110, 120].map(left => ({ left, top: 120, right: left + 9, bottom: 159 })),
    );
  });
});

describe('pixels', () => {
  const { renderer, render, renderGif, renderPng } = setUpRenderer({
    'a.gif': createAnimatedGif([RED, BLUE]),
  });

  it('covers the canvas with an animated background', async () => {
    const gif = await renderGif(createScene([], 'a.gif'));

    expect([listColors(gif, 0, 0), listColors(gif, 239, 279)]).toEqual([
      [RED, BLUE],
      [RED, BLUE],
    ]);
  });

  it('shows one file in several elements', async () => {
    const elements = [60, 180].map(x => createImageElement('a.gif', { x }));

    const gif = await renderGif(createScene(elements));

    expect(listColors(gif, 180)).toEqual([RED, BLUE]);
  });

  it('draws small text over a GIF with the same pixels as in a PNG', async () => {
    const text = createTextElement({ text: 'until 3:30', fontSize: 8, fontWeight: 'regular' });

    const gif = await renderGif(createScene([text], 'a.gif'));
    const png = await renderPng(createScene([text], BLUE));

    expect(png.data).toEqual(Buffer.from(gif.frames[1]!.data));
  });

  it('uses the first frame as the thumbnail', async () => {
    const base64 = await renderer.renderThumbnail(createScene([], 'a.gif'));

    expect(getPixelColor(decodePng(Buffer.from(base64, 'base64')), 120, 140)).toBe(RED);
  });

  it('keeps transparency in the first frame of a stored GIF', async () => {
    const frames = [{ getColor: (x: number) => (x < 1 ? null : RED) }, { color: BLUE }];
    const files = { 'sticker.gif': createGif({ width: 2, height: 1, frames }) };

    const bitmap = decodePngUri(
      await setUpRenderer(files).renderer.renderFirstFrame('sticker.gif'),
    );

    expect([0, 1].map(x => getPixelColor(bitmap, x, 0))).toEqual([null, RED]);
  });

  it('produces the same bytes each time', async () => {
    const scene = createScene([createImageElement('a.gif', { rotation: 30 }), createTextElement()]);

    expect((await render(scene)).bytes).toEqual((await render(scene)).bytes);
  });
});
