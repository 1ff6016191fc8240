import fc from 'fast-check';

import type { Design, Scene } from '../../src/domain/designs/design';
import { listSceneFileNames } from '../../src/domain/designs/sceneFiles';
import { createI18n } from '../../src/i18n/createI18n';
import { getDesignThumbnail } from '../../src/services/designs/thumbnails';
import { createAppRuntime } from '../../src/stores/appRuntime';
import { LAUNCH_COLLECTION_DELAY_MS } from '../../src/stores/designs/designFeature';
import { createFakeClock } from '../fakes/fakeClock';
import { createFakeDependencies } from '../fakes/fakeDependencies';
import { createFakeFileStore } from '../fakes/fakeFileStore';
import { createFakeKeyValueStore } from '../fakes/fakeKeyValueStore';
import {
  createColorScene,
  listLocalFiles,
  saveDesign,
  sendContent,
  startWithListing,
  storeDesign,
  storeImageElement,
} from '../support/designs';
import { DEVICE_ID } from '../support/display';
import { createAnimatedGif } from '../support/images/createImages';
import { startRuntime, type RuntimeHarness } from '../support/startRuntime';

const GIFS = ['#FF0000', '#00FF00', '#0000FF'].map(color => createAnimatedGif([color, '#FFFFFF']));
const ACTION_TYPES = ['save', 'draft', 'duplicate', 'delete', 'send', 'thumbnail'] as const;

interface Action {
  type: (typeof ACTION_TYPES)[number];
  designId: string;
  gif: Buffer;
}

/** What is on disk at one instant. */
interface DiskSnapshot {
  entries: [string, string][];
  files: [string, Buffer][];
}

const actionArbitrary: fc.Arbitrary<Action> = fc.record({
  type: fc.constantFrom(...ACTION_TYPES),
  designId: fc.constantFrom('first', 'second'),
  gif: fc.constantFrom(...GIFS),
});

/** Imports `gif` as an editor session does, and stores the resulting scene. */
async function editScene(
  app: RuntimeHarness,
  gif: Buffer,
  store: (scene: Scene) => Promise<unknown>,
): Promise<void> {
  const lease = app.runtime.designs.createFileLease();
  const image = await lease.importImage(
    app.dependencies.fileStore.addTemporaryFile(gif),
    'background',
  );
  if (image.status === 'rejected') {
    throw new Error(`The import was rejected: ${image.reason}.`);
  }
  await store({
    background: { type: 'image', kind: 'gif', fileName: image.fileName },
    elements: [],
  });
  lease.release();
}

function runAction(
  app: RuntimeHarness,
  { type, designId, gif }: Action,
): Promise<unknown> | undefined {
  const { deleteDesign, drafts, library, thumbnails } = app.runtime.designs;
  const design = library.findDesign(designId);
  switch (type) {
    case 'save':
      return editScene(app, gif, scene => saveDesign(app, scene, { designId }));
    case 'draft':
      return editScene(app, gif, scene =>
        drafts.writeDraft(DEVICE_ID, { designId, name: '', scene }),
      );
    case 'duplicate':
      return library.duplicateDesign(designId);
    case 'delete':
      return deleteDesign(designId);
    case 'send':
      return sendContent(app, designId);
    case 'thumbnail':
      return (
        design &&
        thumbnails.prepareThumbnail(getDesignThumbnail(design), new AbortController().signal)
      );
  }
}

/** Runs `actions` and returns the disk as it was after every single write. */
async function recordSnapshots(actions: Action[]): Promise<DiskSnapshot[]> {
  const app = await startWithListing();
  const { fileStore, keyValueStore } = app.dependencies;
  const snapshots: DiskSnapshot[] = [];
  const recordSnapshot = () =>
    snapshots.push({ entries: [...keyValueStore.entries], files: [...fileStore.files] });
  fileStore.onWrite = recordSnapshot;
  keyValueStore.onWrite = recordSnapshot;
  for (const action of actions) {
    await runAction(app, action);
  }
  await app.settle();
  return snapshots;
}

/** Launches offline on a copy of the disk, and waits for the collection that follows a launch. */
async function restartFrom({ entries, files }: DiskSnapshot) {
  const clock = createFakeClock();
  const fileStore = createFakeFileStore(files);
  const dependencies = {
    ...createFakeDependencies({ relayUrl: '', clock }),
    fileStore,
    keyValueStore: createFakeKeyValueStore(entries),
  };
  const runtime = createAppRuntime(dependencies, createI18n());
  await runtime.load();
  clock.advance(LAUNCH_COLLECTION_DELAY_MS);
  await new Promise(setImmediate);
  runtime.dispose();
  return { runtime, files: fileStore.files };
}

test('a kill after any write leaves every design whole and no orphaned file', async () => {
  const firstAction: Action = { type: 'save', designId: 'first', gif: GIFS[0]! };
  await fc.assert(
    fc.asyncProperty(fc.array(actionArbitrary, { minLength: 4, maxLength: 10 }), async actions => {
      for (const snapshot of await recordSnapshots([firstAction, ...actions])) {
        const { runtime, files } = await restartFrom(snapshot);
        const { designs, drafts, outputs } = runtime.designs.lists;
        const savedDesigns = designs.getAllItems();
        const scenes = [...savedDesigns, ...drafts.getAllItems().map(draft => draft.scene)];
        const sourceNames = scenes.flatMap(listSceneFileNames);
        const referencedNames = [
          ...sourceNames,
          ...outputs.getAllItems().map(output => output.fileName),
          ...savedDesigns.map(design => getDesignThumbnail(design).fileName),
        ];

        expect(savedDesigns).toHaveLength(
          snapshot.entries.filter(([key]) => key.includes('/design/')).length,
        );
        expect(sourceNames.filter(name => !GIFS.some(gif => files.get(name)?.equals(gif)))).toEqual(
          [],
        );
        expect([...files.keys()].filter(name => !referencedNames.includes(name))).toEqual([]);
      }
    }),
    { numRuns: 12 },
  );
});

describe.each([
  ['corrupt', '{"schemaVersion":1,"data":{"na'],
  ['newer', '{"schemaVersion":2,"data":{}}'],
])('a %s record', (_description, text) => {
  /** `key` holds `text`, and an image that no readable record references is on disk. */
  async function startWithUnreadableRecord(
    key: string,
  ): Promise<RuntimeHarness & { design: Design }> {
    let design: Design | undefined;
    const app = await startRuntime({
      async prepare({ dependencies }) {
        design = await storeDesign(dependencies, 'Readable', createColorScene('#FF0000'));
        await storeImageElement(dependencies, GIFS[0]!);
        dependencies.keyValueStore.entries.set(`${DEVICE_ID}/${key}`, text);
      },
    });
    await app.advanceTime(LAUNCH_COLLECTION_DELAY_MS);
    return Object.assign(app, { design: design! });
  }

  test.each(['design/unreadable', 'draft', 'device'])(
    'at %s is kept with its images',
    async key => {
      const app = await startWithUnreadableRecord(key);

      expect(app.dependencies.keyValueStore.entries.get(`${DEVICE_ID}/${key}`)).toBe(text);
      expect(listLocalFiles(app, 'source-')).toHaveLength(1);
    },
  );

  test.each(['design/unreadable', 'outputs', 'sentFiles'])(
    'at %s does not stop another design from being sent',
    async key => {
      const app = await startWithUnreadableRecord(key);

      expect(await sendContent(app, app.design.id)).toMatchObject({ status: 'shown' });
    },
  );

  test('at draft keeps its images after a new draft has been written and cleared', async () => {
    const app = await startWithUnreadableRecord('draft');
    const draft = { designId: null, name: '', scene: createColorScene('#FF0000') };
    await app.runtime.designs.drafts.writeDraft(DEVICE_ID, draft);
    await app.runtime.designs.drafts.clearDraft(DEVICE_ID);

    await app.relaunch();
    await app.advanceTime(LAUNCH_COLLECTION_DELAY_MS);

    expect([...app.dependencies.keyValueStore.entries.values()]).toContain(text);
    expect(listLocalFiles(app, 'source-')).toHaveLength(1);
  });
});
