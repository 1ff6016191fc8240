import { TEST_DEVICE_IDS } from '../../../../dev/mock-relay/testDevices';
import {
  createColorScene,
  listLocalFiles,
  saveDesign,
  storeDesign,
} from '../../../../test/support/designs';
import { DEVICE_ID } from '../../../../test/support/display';
import { createTextElement } from '../../../../test/support/images/createScenes';
import { decodePng, getPixelColor } from '../../../../test/support/images/decodeImages';
import { startRuntime, type RuntimeHarness } from '../../../../test/support/startRuntime';
import type { Design } from '../../../domain/designs/design';
import { getDesignThumbnail } from '../../../services/designs/thumbnails';

const SCENE = createColorScene('#FF0000', [createTextElement()]);

async function readAfterRelaunch(app: RuntimeHarness, deviceId: string = DEVICE_ID) {
  await app.relaunch();
  return app.runtime.designs.library.loadDesigns(deviceId);
}

describe('designs', () => {
  test('are not read at launch', async () => {
    const readKeys: string[] = [];
    await startRuntime({
      async prepare({ dependencies }) {
        await storeDesign(dependencies, 'Deep work', SCENE);
        const { getMany } = dependencies.keyValueStore;
        dependencies.keyValueStore.getMany = keys => {
          readKeys.push(...keys);
          return getMany(keys);
        };
      },
    });

    expect(readKeys.filter(key => key.includes('/design/'))).toEqual([]);
  });

  test('survive a relaunch', async () => {
    const app = await startRuntime();
    const design = await saveDesign(app, SCENE);

    expect(await readAfterRelaunch(app)).toEqual([design]);
  });

  test('get a default name when theirs is blank', async () => {
    expect(await saveDesign(await startRuntime(), SCENE, { name: ' \n' })).toMatchObject({
      name: 'Untitled design',
    });
  });

  test('keep the saved version when a write fails', async () => {
    const app = await startRuntime();
    const design = await saveDesign(app, SCENE);
    app.dependencies.keyValueStore.failsWrites = true;

    const draft = { designId: design.id, name: 'Changed', scene: SCENE };
    expect(await app.runtime.designs.library.saveDesign(DEVICE_ID, draft)).toBeNull();
    expect(app.runtime.designs.library.findDesign(design.id)).toEqual(design);
  });

  test('are not overwritten with a value that could not be read back', async () => {
    const app = await startRuntime();
    const design = await saveDesign(app, SCENE);
    const scene = createColorScene('#FF0000', [createTextElement({ x: NaN })]);

    await app.runtime.designs.library.saveDesign(DEVICE_ID, {
      designId: design.id,
      name: '',
      scene,
    });

    expect(await readAfterRelaunch(app)).toEqual([design]);
  });

  test('keep both of two simultaneous changes', async () => {
    const app = await startRuntime();
    const { id } = await saveDesign(app, SCENE);
    const { library } = app.runtime.designs;

    await Promise.all([library.renameDesign(id, 'Focus'), library.markApplied(id)]);

    expect(await readAfterRelaunch(app)).toMatchObject([
      { name: 'Focus', lastAppliedAt: expect.any(String) },
    ]);
  });

  test('are duplicated under numbered names', async () => {
    const app = await startRuntime();
    const { id } = await saveDesign(app, SCENE);
    const { duplicateDesign } = app.runtime.designs.library;

    expect([await duplicateDesign(id), await duplicateDesign(id)]).toMatchObject([
      { name: 'Deep work copy', ...SCENE },
      { name: 'Deep work copy 2', ...SCENE },
    ]);
  });

  test('are copied to another device under the same name', async () => {
    const deviceId = TEST_DEVICE_IDS.nearlyFull;
    const app = await startRuntime({ pairedDeviceIds: [DEVICE_ID, deviceId] });
    const { id } = await saveDesign(app, SCENE);

    await app.runtime.designs.library.copyDesign(id, deviceId);

    expect(await readAfterRelaunch(app, deviceId)).toMatchObject([
      { deviceId, name: 'Deep work', ...SCENE },
    ]);
  });

  test('load on the next attempt after storage could not be read', async () => {
    const app = await startRuntime();
    const design = await storeDesign(app.dependencies, 'Deep work', SCENE);
    jest.spyOn(app.dependencies.keyValueStore, 'getAllKeys').mockRejectedValueOnce(new Error());
    const { loadDesigns } = app.runtime.designs.library;

    expect([await loadDesigns(DEVICE_ID), await loadDesigns(DEVICE_ID)]).toEqual([null, [design]]);
  });
});

describe('the draft', () => {
  const draft = { designId: null, name: 'Unsaved', scene: SCENE };

  test('survives a kill', async () => {
    const app = await startRuntime();
    await app.runtime.designs.drafts.writeDraft(DEVICE_ID, draft);

    await app.relaunch();

    expect(await app.runtime.designs.drafts.readDraft(DEVICE_ID)).toEqual(draft);
  });

  test('stays cleared when its write was still pending', async () => {
    const { drafts } = (await startRuntime()).runtime.designs;

    void drafts.writeDraft(DEVICE_ID, draft);
    void drafts.clearDraft(DEVICE_ID);

    expect(await drafts.readDraft(DEVICE_ID)).toBeNull();
  });

  test('is deleted with its design', async () => {
    const app = await startRuntime();
    const { id } = await saveDesign(app, SCENE);
    await app.runtime.designs.drafts.writeDraft(DEVICE_ID, { ...draft, designId: id });

    await app.runtime.designs.deleteDesign(id);

    expect(await app.runtime.designs.drafts.readDraft(DEVICE_ID)).toBeNull();
  });
});

describe('thumbnails', () => {
  function prepareThumbnail(
    app: RuntimeHarness,
    design: Design,
    signal = new AbortController().signal,
  ) {
    return app.runtime.designs.thumbnails.prepareThumbnail(getDesignThumbnail(design), signal);
  }

  test('are rendered once and kept across launches', async () => {
    const app = await startRuntime();
    const design = await saveDesign(app, SCENE);
    await prepareThumbnail(app, design);
    await app.relaunch();
    const renderThumbnail = jest.spyOn(app.runtime.designs.renderer, 'renderThumbnail');

    expect(await prepareThumbnail(app, design)).toBe(true);
    expect(renderThumbnail).not.toHaveBeenCalled();
  });

  test('are replaced after a save', async () => {
    const app = await startRuntime();
    const design = await saveDesign(app, SCENE);
    await prepareThumbnail(app, design);

    await prepareThumbnail(
      app,
      await saveDesign(app, createColorScene('#0000FF'), { designId: design.id }),
    );
    await app.settle();

    const colors = listLocalFiles(app).map(name =>
      getPixelColor(decodePng(app.dependencies.fileStore.files.get(name)!), 0, 0),
    );
    expect(colors).toEqual(['#0000FF']);
  });

  test('are skipped when they are aborted in the queue', async () => {
    const app = await startRuntime();
    const controller = new AbortController();
    const result = prepareThumbnail(app, await saveDesign(app, SCENE), controller.signal);

    controller.abort();

    expect(await result).toBe(false);
  });
});
