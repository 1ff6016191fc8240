import { DEVICE_ID, getDisplay, getDisplayedBytes } from '../../../../test/support/display';
import { createAnimatedGif } from '../../../../test/support/images/createImages';
import {
  createLargeScene,
  createColorScene,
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

const countUploads = (app: RuntimeHarness) =>
  new Set(app.relay.getPayloads('uploadFile').map(payload => payload.uploadId)).size;

describe('a successful send', () => {
  test('keeps the LED colour and makes design the active mode', async () => {
    const app = await startWithListing();
    getDisplay(app).setSolid({ h: 120, s: 100, v: 100 });
    await app.settle();

    await sendContent(app, (await saveDesign(app, createColorScene(RED))).id);

    expect(getDisplay(app).getLedColor()).toBe(GREEN);
    expect(getDisplay(app).getState().activeMode).toBe('design');
  });

  test('keeps the LED pattern', async () => {
    const app = await startWithListing();
    const steps = [{ colors: Array(7).fill(RED), durationMs: 100, transition: 'step' as const }];
    getDisplay(app).setPattern('desktop-pattern', steps);
    await app.settle();

    await sendContent(app, (await saveDesign(app, createColorScene(RED))).id);

    expect(getDisplay(app).getPatternSteps()).toEqual(steps);
  });

  test('never exposes the LEDs as off', async () => {
    const app = await startWithListing();
    const { controls, devices } = app.runtime;
    const values: unknown[] = [];
    const recordValue = () => values.push(controls.getDeviceState(DEVICE_ID)?.ledState.v);
    [controls, devices].forEach(({ store }) => store.subscribe(recordValue));

    await sendContent(app, (await saveDesign(app, createColorScene(RED))).id);

    expect(new Set(values)).toEqual(new Set([100]));
  });

  test('stores lastAppliedAt', async () => {
    const app = await startWithListing();
    await sendContent(app, (await saveDesign(app, createColorScene(RED))).id);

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
    const design = await saveDesign(app, createColorScene(RED, [...elements, gif]));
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
    const design = await saveDesign(app, createColorScene(RED));
    await sendContent(app, design.id);
    await app.relaunch();
    await saveDesign(app, createColorScene(RED), { designId: design.id, name: 'Renamed' });
    const renderScene = jest.spyOn(app.runtime.designs.renderer, 'renderScene');

    expect(await sendContent(app, design.id)).toMatchObject({ status: 'shown' });
    expect(renderScene).not.toHaveBeenCalled();
    expect(countUploads(app)).toBe(1);
  });

  test('is uploaded after showFile answers fileNotFound', async () => {
    const app = await startRuntime();
    const design = await saveDesign(app, createColorScene(RED));
    await sendContent(app, design.id);
    getDisplay(app).deleteFile(listDeviceFiles(app, 'deep-work')[0]!);

    expect(await sendContent(app, design.id)).toMatchObject({ status: 'shown' });
    expect([countUploads(app), app.getSentCommands('showFile').length]).toEqual([2, 3]);
  });

  test('is rendered again when its cached output is truncated', async () => {
    const app = await startWithListing();
    const design = await saveDesign(app, createColorScene(RED));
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
    await saveDesign(app, createColorScene(color), { designId });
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
