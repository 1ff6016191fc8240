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
import {
  createLargeScene,
  createScene,
  DEVICE_ID,
  listDeviceFiles,
  listLocalFiles,
  saveDesign,
  sendContent,
  startWithListing,
  storeImageElement,
} from '../../../../test/support/designs';
import { startRuntime, type RuntimeHarness } from '../../../../test/support/startRuntime';

const RED = '#FF0000';
const GREEN = '#00FF00';
const BLUE = '#0000FF';

const getDisplay = (app: RuntimeHarness) => app.relay.getDisplay(DEVICE_ID);
const getDisplayedBytes = (app: RuntimeHarness) => getDisplay(app).getDisplayedFile()!.bytes;
const countUploads = (app: RuntimeHarness) =>
  new Set(app.relay.getPayloads('uploadFile').map(payload => payload.uploadId)).size;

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
    const design = await saveDesign(app, createScene(BLUE, [upper, lower]));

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
    const scene = createScene(BLUE, [await storeImageElement(app.dependencies, png)]);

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

    await sendContent(app, (await saveDesign(app, createScene(BLUE, [element]))).id);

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

    await sendContent(app, (await saveDesign(app, createScene('#000000', elements))).id);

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
    const design = await saveDesign(app, createScene('#000000', elements));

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

    await sendContent(app, (await saveDesign(app, createScene(RED))).id);

    expect(getDisplay(app).getDisplayedFile()?.name).toMatch(/^deep-work-[0-9a-f]{8}\.png$/);
  });
});

describe('a successful send', () => {
  test('keeps the LED colour and makes design the active mode', async () => {
    const app = await startWithListing();
    getDisplay(app).setSolid({ h: 120, s: 100, v: 100 });
    await app.settle();

    await sendContent(app, (await saveDesign(app, createScene(RED))).id);

    expect(getDisplay(app).getLedColor()).toBe(GREEN);
    expect(getDisplay(app).getState().activeMode).toBe('design');
  });

  test('keeps the LED pattern', async () => {
    const app = await startWithListing();
    const steps = [{ colors: Array(7).fill(RED), durationMs: 100, transition: 'step' as const }];
    getDisplay(app).setPattern('desktop-pattern', steps);
    await app.settle();

    await sendContent(app, (await saveDesign(app, createScene(RED))).id);

    expect(getDisplay(app).getPatternSteps()).toEqual(steps);
  });

  test('never exposes the LEDs as off', async () => {
    const app = await startWithListing();
    const { controls, devices } = app.runtime;
    const values: unknown[] = [];
    const recordValue = () => values.push(controls.getDeviceState(DEVICE_ID)?.ledState.v);
    [controls, devices].forEach(({ store }) => store.subscribe(recordValue));

    await sendContent(app, (await saveDesign(app, createScene(RED))).id);

    expect(new Set(values)).toEqual(new Set([100]));
  });

  test('stores lastAppliedAt', async () => {
    const app = await startWithListing();
    await sendContent(app, (await saveDesign(app, createScene(RED))).id);

    await app.relaunch();

    const expectedTime = new Date(app.dependencies.clock.getTime()).toISOString();
    const designs = await app.runtime.designs.library.loadDesigns(DEVICE_ID);
    expect(designs).toMatchObject([{ lastAppliedAt: expectedTime }]);
  });

  test('reports one percentage that never decreases across rendering and upload', async () => {
    const app = await startWithListing();
    const gif = await storeImageElement(app.dependencies, createAnimatedGif([RED, GREEN]), {
      z: 1,
    });
    const { elements } = await createLargeScene(app.dependencies);
    const design = await saveDesign(app, createScene(RED, [...elements, gif]));
    const percentsByStage: Record<string, number[]> = {};
    app.runtime.designs.sender.store.subscribe(({ sends }) => {
      const send = sends[DEVICE_ID];
      if (send?.status === 'sending') {
        (percentsByStage[send.stage] ??= []).push(send.percent);
      }
    });

    await sendContent(app, design.id);

    const percents = Object.values(percentsByStage).flat();
    expect(Object.keys(percentsByStage)).toEqual(['rendering', 'uploading', 'showing']);
    expect(percents).toEqual([...percents].sort((left, right) => left - right));
    expect([percents[0], percents.at(-1)]).toEqual([0, 100]);
  });
});

describe('an unchanged design', () => {
  test('is neither rendered nor uploaded again, even after a relaunch', async () => {
    const app = await startWithListing();
    const design = await saveDesign(app, createScene(RED));
    await sendContent(app, design.id);
    await app.relaunch();
    await saveDesign(app, createScene(RED), { designId: design.id, name: 'Renamed' });
    const renderScene = jest.spyOn(app.runtime.designs.renderer, 'renderScene');

    expect(await sendContent(app, design.id)).toMatchObject({ status: 'shown' });
    expect(renderScene).not.toHaveBeenCalled();
    expect(countUploads(app)).toBe(1);
  });

  test('is uploaded after showFile answers fileNotFound', async () => {
    const app = await startRuntime();
    const design = await saveDesign(app, createScene(RED));
    await sendContent(app, design.id);
    getDisplay(app).deleteFile(listDeviceFiles(app, 'deep-work')[0]!);

    expect(await sendContent(app, design.id)).toMatchObject({ status: 'shown' });
    expect([countUploads(app), app.getSentCommands('showFile').length]).toEqual([2, 3]);
  });

  test('is rendered again when its cached output is truncated', async () => {
    const app = await startWithListing();
    const design = await saveDesign(app, createScene(RED));
    await sendContent(app, design.id);
    const { files } = app.dependencies.fileStore;
    const [fileName] = listLocalFiles(app, 'cache-');
    files.set(fileName!, Buffer.alloc(10));

    await sendContent(app, design.id);

    expect(files.get(fileName!)).toEqual(getDisplayedBytes(app));
  });
});

describe('a new revision', () => {
  async function sendRevision(app: RuntimeHarness, designId: string, color: string): Promise<void> {
    await saveDesign(app, createScene(color), { designId });
    await sendContent(app, designId);
  }

  test('replaces the previous one on the device and in the cache', async () => {
    const app = await startWithListing();
    await sendRevision(app, 'design', RED);

    await sendRevision(app, 'design', GREEN);

    expect(listDeviceFiles(app, 'deep-work')).toEqual([getDisplay(app).getDisplayedFile()?.name]);
    expect(app.getSentCommands('deleteFile')).toHaveLength(1);
    expect(listLocalFiles(app, 'cache-')).toHaveLength(1);
  });

  test('keeps a previous file that another design uses', async () => {
    const app = await startWithListing();
    await sendRevision(app, 'design', RED);
    await sendRevision(app, 'duplicate', RED);

    await sendRevision(app, 'design', GREEN);

    expect(listDeviceFiles(app, 'deep-work')).toHaveLength(2);
  });

  test('keeps a previous file that another phone uploaded', async () => {
    const otherPhone = await startWithListing();
    await sendRevision(otherPhone, 'design', RED);
    const app = await startWithListing();
    getDisplay(app).addFile(getDisplay(otherPhone).getDisplayedFile()!);
    await app.settle();
    await sendRevision(app, 'design', RED);

    await sendRevision(app, 'design', GREEN);

    expect(app.getSentCommands('deleteFile')).toEqual([]);
  });

  test('deletes a file whose earlier deletion was refused', async () => {
    const app = await startWithListing();
    await sendRevision(app, 'design', RED);
    app.relay.setFaults({ refuse: ['deleteFile'] });
    await sendRevision(app, 'design', GREEN);
    app.relay.clearFaults();

    await sendRevision(app, 'design', BLUE);

    expect(listDeviceFiles(app, 'deep-work')).toHaveLength(1);
  });
});
