import { TEST_DEVICE_IDS } from '../../../../dev/mock-relay/testDevices';
import {
  createColorScene,
  listLocalFiles,
  saveDesign,
  sendContent,
  storeImageElement,
} from '../../../../test/support/designs';
import { DEVICE_ID } from '../../../../test/support/display';
import { createAnimatedGif } from '../../../../test/support/images/createImages';
import { startRuntime, type RuntimeHarness } from '../../../../test/support/startRuntime';
import type { Design } from '../../../domain/designs/design';
import { LAUNCH_COLLECTION_DELAY_MS } from '../designFeature';

const GIF = createAnimatedGif(['#FF0000', '#00FF00']);
const OTHER_DEVICE_ID = TEST_DEVICE_IDS.nearlyFull;

async function saveImageDesign(app: RuntimeHarness): Promise<Design> {
  return saveDesign(
    app,
    createColorScene('#000000', [await storeImageElement(app.dependencies, GIF)]),
  );
}

async function listFilesAfterCollection(app: RuntimeHarness): Promise<string[]> {
  await app.advanceTime(LAUNCH_COLLECTION_DELAY_MS);
  return listLocalFiles(app);
}

test('deleting a design deletes its image and its output', async () => {
  const app = await startRuntime();
  const design = await saveImageDesign(app);
  await sendContent(app, design.id);

  await app.runtime.designs.deleteDesign(design.id);
  await app.settle();

  expect(listLocalFiles(app)).toEqual([]);
});

test('deleting a design leaves its duplicate intact', async () => {
  const app = await startRuntime();
  const design = await saveImageDesign(app);
  const duplicate = await app.runtime.designs.library.duplicateDesign(design.id);

  await app.runtime.designs.deleteDesign(design.id);
  await app.settle();

  expect(await sendContent(app, duplicate!.id)).toMatchObject({ status: 'shown' });
});

test('removing a device keeps the images of a design that was copied to another', async () => {
  const app = await startRuntime({ pairedDeviceIds: [DEVICE_ID, OTHER_DEVICE_ID] });
  const design = await saveImageDesign(app);
  await app.runtime.designs.library.copyDesign(design.id, OTHER_DEVICE_ID);
  await app.relaunch();

  await app.runtime.devices.removeDevice(DEVICE_ID);

  expect(await listFilesAfterCollection(app)).toHaveLength(1);
});

test('a draft keeps its image across a relaunch', async () => {
  const app = await startRuntime();
  const scene = createColorScene('#000000', [await storeImageElement(app.dependencies, GIF)]);
  await app.runtime.designs.drafts.writeDraft(DEVICE_ID, { designId: null, name: '', scene });

  await app.relaunch();

  expect(await listFilesAfterCollection(app)).toHaveLength(1);
});

test('an image that only an undo step uses stays until the lease is released', async () => {
  const app = await startRuntime();
  const design = await saveImageDesign(app);
  const lease = app.runtime.designs.createFileLease();
  lease.retainScene(design);
  await saveDesign(app, createColorScene('#000000'), { designId: design.id });
  expect(await listFilesAfterCollection(app)).toHaveLength(1);

  lease.release();
  await app.settle();

  expect(listLocalFiles(app)).toEqual([]);
});

test('a collection during an import keeps the imported file', async () => {
  const app = await startRuntime();
  const { fileStore } = app.dependencies;
  const { renameFile } = fileStore;
  fileStore.renameFile = async (sourceName, targetName) => {
    await app.advanceTime(LAUNCH_COLLECTION_DELAY_MS);
    await renameFile(sourceName, targetName);
  };

  const lease = app.runtime.designs.createFileLease();
  const result = await lease.importImage(fileStore.addTemporaryFile(GIF), 'element');
  await app.settle();

  expect(result).toMatchObject({ status: 'imported', fileName: listLocalFiles(app)[0] });
});

test('no source file is deleted while the designs cannot be read', async () => {
  const app = await startRuntime();
  await saveImageDesign(app);
  await app.relaunch();

  jest.spyOn(app.dependencies.keyValueStore, 'getAllKeys').mockRejectedValue(new Error());

  expect(await listFilesAfterCollection(app)).toHaveLength(1);
});
