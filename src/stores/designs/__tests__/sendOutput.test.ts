import {
  createLargeScene,
  createColorScene,
  listLocalFiles,
  saveDesign,
  sendContent,
  startWithListing,
  storeImageElement,
} from '../../../../test/support/designs';
import { getDisplay, getDisplayedBytes } from '../../../../test/support/display';
import {
  createAnimatedGif,
  createGif,
  createPng,
} from '../../../../test/support/images/createImages';
import {
  decodeGif,
  decodePng,
  findColorBounds,
  getPixelColor,
} from '../../../../test/support/images/decodeImages';

const RED = '#FF0000';
const GREEN = '#00FF00';
const BLUE = '#0000FF';

describe('the file that the display receives', () => {
  test('is a 240×280 PNG with the elements at their position, rotation and layer', async () => {
    const app = await startWithListing();
    const storeSolid = (color: string, fields: object) =>
      storeImageElement(app.dependencies, createPng({ width: 8, height: 8, color }), fields);
    const upper = await storeSolid(RED, {
      x: 60,
      y: 100,
      width: 80,
      height: 20,
      rotation: 90,
      z: 1,
    });
    const lower = await storeSolid(GREEN, { x: 60, y: 100, z: 0 });
    const design = await saveDesign(app, createColorScene(BLUE, [upper, lower]));

    await sendContent(app, design.id);

    const bitmap = decodePng(getDisplayedBytes(app));
    expect(bitmap).toMatchObject({ width: 240, height: 280 });
    expect(findColorBounds(bitmap, RED)).toMatchObject({ left: 50, top: 60 });
    expect(getPixelColor(bitmap, 60, 100)).toBe(RED);
    expect(getPixelColor(bitmap, 44, 100)).toBe(GREEN);
  });

  test('shows the background through a transparent image', async () => {
    const app = await startWithListing();
    const png = createPng({ width: 40, height: 40, getColor: x => (x < 20 ? RED : null) });
    const scene = createColorScene(BLUE, [await storeImageElement(app.dependencies, png)]);

    await sendContent(app, (await saveDesign(app, scene)).id);

    const bitmap = decodePng(getDisplayedBytes(app));
    expect([110, 130].map(x => getPixelColor(bitmap, x, 140))).toEqual([RED, BLUE]);
  });

  test.each([
    { disposal: 1, expectedColor: GREEN },
    { disposal: 2, expectedColor: BLUE },
    { disposal: 3, expectedColor: RED },
  ])('honours GIF disposal mode $disposal', async ({ disposal, expectedColor }) => {
    const app = await startWithListing();
    const frames = [
      { color: RED, disposal: 1 },
      { color: GREEN, width: 20, height: 40, disposal },
      { color: '#FFFFFF', x: 30, width: 10, height: 40, disposal: 1 },
    ];
    const element = await storeImageElement(
      app.dependencies,
      createGif({ width: 40, height: 40, frames }),
    );

    await sendContent(app, (await saveDesign(app, createColorScene(BLUE, [element]))).id);

    expect(getPixelColor(decodeGif(getDisplayedBytes(app)).frames[2]!, 110, 140)).toBe(
      expectedColor,
    );
  });

  test('loops for as long as the longest of several GIFs', async () => {
    const app = await startWithListing();
    const elements = [
      await storeImageElement(app.dependencies, createAnimatedGif([RED, GREEN]), { x: 40 }),
      await storeImageElement(
        app.dependencies,
        createAnimatedGif([RED, GREEN, BLUE], { delayMs: 200 }),
      ),
    ];

    await sendContent(app, (await saveDesign(app, createColorScene('#000000', elements))).id);

    expect(decodeGif(getDisplayedBytes(app))).toMatchObject({
      durationMs: 600,
      loopsForever: true,
    });
  });

  test('reports a reduced frame rate, also when the output is cached', async () => {
    const app = await startWithListing();
    const colors = Array.from({ length: 70 }, (_, index) => (index % 2 === 0 ? RED : GREEN));
    const elements = [
      await storeImageElement(app.dependencies, createAnimatedGif(colors, { delayMs: 70 }), {
        x: 40,
      }),
      await storeImageElement(app.dependencies, createAnimatedGif(colors, { delayMs: 50 })),
    ];
    const design = await saveDesign(app, createColorScene('#000000', elements));

    const results = [await sendContent(app, design.id), await sendContent(app, design.id)];

    const expected = { status: 'shown', reductions: { frameRate: true } };
    expect(results).toMatchObject([expected, expected]);
  });

  test('arrives byte for byte when it spans several chunks', async () => {
    const app = await startWithListing();

    await sendContent(app, (await saveDesign(app, await createLargeScene(app.dependencies))).id);

    const output = app.dependencies.fileStore.files.get(listLocalFiles(app, 'cache-')[0]!)!;
    expect(app.getSentCommands('uploadFile').length).toBeGreaterThan(4);
    expect(getDisplayedBytes(app).equals(output)).toBe(true);
  });

  test('is named after the design and its content', async () => {
    const app = await startWithListing();

    await sendContent(app, (await saveDesign(app, createColorScene(RED))).id);

    expect(getDisplay(app).getDisplayedFile()?.name).toMatch(/^deep-work-[0-9a-f]{8}\.png$/);
  });
});
