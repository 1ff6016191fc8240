import { createHash } from 'node:crypto';

import { PNG } from 'pngjs';

import type { Design, ImageElement, Scene } from '../../src/domain/designs/design';
import { upsertDesign } from '../../src/domain/designs/designList';
import type { SendRequest, SendResult, SendStage } from '../../src/domain/designs/sendState';
import { designRecordType } from '../../src/services/designs/recordTypes';
import { storeSourceFile } from '../../src/services/images/sourceFiles';
import { createRecordStore } from '../../src/services/storage/recordStore';
import type { FakeDependencies } from '../fakes/fakeDependencies';
import { DEVICE_ID, getDisplay } from './display';
import type { Harness } from './harness';
import { createImageElement } from './images/createScenes';
import { startRuntime, type RuntimeHarness } from './startRuntime';

export function createColorScene(color: string, elements: Scene['elements'] = []): Scene {
  return { background: { type: 'color', color }, elements };
}

/** Stores `bytes` as a source file and returns an element that shows it. */
export async function storeImageElement(
  { fileStore }: FakeDependencies,
  bytes: Buffer,
  fields: Partial<ImageElement> = {},
): Promise<ImageElement> {
  const isGif = bytes.toString('latin1', 0, 3) === 'GIF';
  const fileName = await storeSourceFile(
    fileStore,
    bytes.toString('base64'),
    isGif ? 'gif' : 'png',
  );
  return createImageElement(fileName, { id: fileName, ...fields });
}

/** A full-screen image that does not compress: about 200 KB, or seven chunks. */
export function createNoisePng(seed: number = 1): Buffer {
  const png = new PNG({ width: 240, height: 280 });
  const noise = createHash('shake128', { outputLength: png.data.length })
    .update(`${seed}`)
    .digest();
  png.data.set(noise.map((value, index) => (index % 4 === 3 ? 0xff : value)));
  return PNG.sync.write(png, { filterType: 0 });
}

export async function createLargeScene(
  dependencies: FakeDependencies,
  seed?: number,
): Promise<Scene> {
  const size = { width: 240, height: 280 };
  return createColorScene('#000000', [
    await storeImageElement(dependencies, createNoisePng(seed), size),
  ]);
}

/** Stores a design as an earlier launch would have. */
export async function storeDesign(
  { clock, keyValueStore }: FakeDependencies,
  name: string,
  scene: Scene,
  deviceId: string = DEVICE_ID,
): Promise<Design> {
  const id = name.toLowerCase().replace(/\W+/g, '-');
  const design = upsertDesign([], { id, deviceId, name, scene }, clock.getTime())[0]!;
  const address = { deviceId, recordId: id };
  await createRecordStore(keyValueStore).writeRecord(designRecordType, address, design);
  return design;
}

/** Starts the runtime and lists each device's files, as Home does. */
export async function startWithListing(
  pairedDeviceIds: string[] = [DEVICE_ID],
): Promise<RuntimeHarness> {
  const app = await startRuntime({ pairedDeviceIds });
  await Promise.all(pairedDeviceIds.map(app.runtime.deviceFiles.refreshFiles));
  return app;
}

export async function saveDesign(
  app: RuntimeHarness,
  scene: Scene,
  { designId = null, name = 'Deep work' }: { designId?: string | null; name?: string } = {},
): Promise<Design> {
  const design = await app.runtime.designs.library.saveDesign(DEVICE_ID, { designId, name, scene });
  if (design === null) {
    throw new Error(`Design "${name}" could not be saved.`);
  }
  return design;
}

/** Sends, then waits for the commands that follow the result. */
export async function sendContent(
  app: RuntimeHarness,
  contentId: string,
  fields: Partial<SendRequest> = {},
): Promise<SendResult> {
  const result = await app.runtime.designs.sender.sendContent(DEVICE_ID, { contentId, ...fields });
  await app.settle();
  return result;
}

/** Starts a send and returns once it has reached `stage`, without waiting for its result. */
export async function startSend(
  app: RuntimeHarness,
  stage: SendStage,
  request: SendRequest,
  deviceId: string = DEVICE_ID,
): Promise<{ result: Promise<SendResult> }> {
  const { sender } = app.runtime.designs;
  const hasReachedStage = new Promise<void>(resolve =>
    sender.store.subscribe(({ sends }) => {
      const send = sends[deviceId];
      if (send?.status === 'sending' && send.stage === stage) {
        resolve();
      }
    }),
  );
  const result = sender.sendContent(deviceId, request);
  await hasReachedStage;
  await app.settle();
  return { result };
}

export function listLocalFiles({ dependencies }: Harness, prefix: string = ''): string[] {
  return [...dependencies.fileStore.files.keys()].filter(name => name.startsWith(prefix));
}

/** The content of the file behind the `uri` of an <Image>. */
export function readLocalFile(
  { dependencies: { fileStore } }: Harness,
  uri: string,
): Buffer | undefined {
  return fileStore.files.get(uri.replace(`${fileStore.directoryUri}/`, ''));
}

export function listDeviceFiles(app: Harness, prefix: string): string[] {
  const names = getDisplay(app)
    .getFiles()
    .map(file => file.name);
  return names.filter(name => name.startsWith(prefix));
}

export async function setFreeStorage(app: Harness, freeBytes: number): Promise<void> {
  const display = getDisplay(app);
  display.setStorageTotal(display.getState().storageUsed + freeBytes);
  await app.settle();
}
