import { createFakeAssetReader } from '../../../test/fakes/fakeAssetReader';
import { createFakeClock } from '../../../test/fakes/fakeClock';
import { createFakeFileStore } from '../../../test/fakes/fakeFileStore';
import { createScene, createTextElement } from '../../../test/support/images/createScenes';
import {
  type Bitmap,
  decodePngUri,
  findColorBounds,
  getPixelColor,
} from '../../../test/support/images/decodeImages';
import { setUpRenderer } from '../../../test/support/images/setUpRenderer';
import type { TextElement } from '../../domain/designs/design';
import type { AssetReader } from '../../platform/assetReader';
import { createRenderer } from '../renderer';

const WHITE = '#FFFFFF';

function createRendererWith(assetReader: AssetReader) {
  return createRenderer({
    assetReader,
    fileStore: createFakeFileStore(),
    clock: createFakeClock(),
  });
}

const { renderPng } = setUpRenderer();
const renderer = createRendererWith(createFakeAssetReader({ hasFallbackFonts: true }));

async function rasterizeBitmap(overrides: Partial<TextElement>, pixelRatio = 1): Promise<Bitmap> {
  return decodePngUri((await renderer.rasterizeText(createTextElement(overrides), pixelRatio)).uri);
}

function listBorderColors(bitmap: Bitmap) {
  const { width, height } = bitmap;
  return new Set(
    [
      ...Array.from({ length: width }, (_, x) =>
        [0, height - 1].map(y => getPixelColor(bitmap, x, y)),
      ),
      ...Array.from({ length: height }, (_, y) =>
        [0, width - 1].map(x => getPixelColor(bitmap, x, y)),
      ),
    ].flat(),
  );
}

describe('rasterizeText', () => {
  it('multiplies the pixels, but not the reported size, by the pixel ratio', async () => {
    const { width, height } = await rasterizeBitmap({});

    const raster = await renderer.rasterizeText(createTextElement(), 3);

    expect(raster).toMatchObject({ width, height });
    expect(decodePngUri(raster.uri)).toMatchObject({ width: 3 * width, height: 3 * height });
  });

  it('limits the pixels of greatly enlarged text', async () => {
    expect((await rasterizeBitmap({}, 100)).width).toBe(2048);
  });

  it('wraps long text at the canvas width', async () => {
    const line = await rasterizeBitmap({ text: 'PLEASE' });

    const wrapped = await rasterizeBitmap({ text: 'PLEASE PLEASE' });

    expect(wrapped).toEqual(await rasterizeBitmap({ text: 'PLEASE\nPLEASE' }));
    expect(wrapped.width).toBe(line.width);
  });

  it.each(['ÅÉÎ gjy', 'W'.repeat(12), 'مشغول جداً', '☕🎧'])('does not clip %s', async text => {
    expect(listBorderColors(await rasterizeBitmap({ text, fontSize: 72 }))).toEqual(
      new Set([null]),
    );
  });

  it.each([
    ['Cyrillic', 'Ж', 'Щ'],
    ['Chinese', '忙', '碌'],
    ['Arabic', 'م', 'ش'],
    ['Hebrew', 'ע', 'ס'],
    ['emoji', '☕', '🎧'],
  ])('draws %s with real glyphs, not one replacement box', async (_, first, second) => {
    expect(await rasterizeBitmap({ text: first })).not.toEqual(
      await rasterizeBitmap({ text: second }),
    );
  });

  it('puts the final punctuation of right-to-left text on the left', async () => {
    const bitmap = await rasterizeBitmap({ text: 'ם.' });

    // The letter is tall, and the full stop is not.
    const { left, top } = findColorBounds(bitmap, WHITE)!;
    const topRow = Array.from({ length: bitmap.width }, (_, x) =>
      getPixelColor(bitmap, x, top + 1),
    );
    expect(topRow.indexOf(WHITE) - left).toBeGreaterThan(5);
  });

  it('gives empty text a transparent image', async () => {
    expect((await rasterizeBitmap({ text: '' })).data.every(value => value === 0)).toBe(true);
  });
});

describe('exported text', () => {
  it('has the pixels of the raster that the editor shows', async () => {
    const text = { text: 'IN A\nMEETING', x: 110, y: 90 };
    const raster = await rasterizeBitmap(text);
    const { left, top, right, bottom } = findColorBounds(raster, WHITE)!;
    const x = Math.round(text.x - raster.width / 2);
    const y = Math.round(text.y - raster.height / 2);

    const bounds = findColorBounds(await renderPng(createScene([createTextElement(text)])), WHITE);

    expect(bounds).toEqual({ left: x + left, top: y + top, right: x + right, bottom: y + bottom });
  });

  it('has edges one pixel wide when it is enlarged', async () => {
    const text = createTextElement({ text: 'I', fontSize: 10, scale: 12 });

    const bitmap = await renderPng(createScene([text], '#000000'));

    const row = Array.from({ length: 240 }, (_, x) => getPixelColor(bitmap, x, 140));
    expect(row).toContain(WHITE);
    expect(row.filter(color => color !== WHITE && color !== '#000000').length).toBeLessThanOrEqual(
      2,
    );
  });
});

describe('fonts', () => {
  it('are read once, on first use', async () => {
    const assetReader = createFakeAssetReader();
    const readFonts = jest.spyOn(assetReader, 'readFonts');
    const { rasterizeText } = createRendererWith(assetReader);
    expect(readFonts).not.toHaveBeenCalled();

    await Promise.all([1, 2].map(pixelRatio => rasterizeText(createTextElement(), pixelRatio)));

    expect(readFonts).toHaveBeenCalledTimes(1);
  });

  it('are read again after a failure', async () => {
    const assetReader = createFakeAssetReader();
    jest.spyOn(assetReader, 'readFonts').mockRejectedValueOnce(new Error('Read failed.'));
    const { rasterizeText } = createRendererWith(assetReader);
    await expect(rasterizeText(createTextElement(), 1)).rejects.toThrow('Read failed.');

    await expect(rasterizeText(createTextElement(), 1)).resolves.toHaveProperty('uri');
  });
});
