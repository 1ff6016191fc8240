import { TEST_DEVICE_IDS } from '../../../../dev/mock-relay/testDevices';
import { createPng } from '../../../../test/support/images/createImages';
import { startRuntime, type RuntimeHarness } from '../../../../test/support/startRuntime';
import { createEditorSession, type EditorSession } from '../editorSession';
import { selectHasUnsavedChanges } from '../editorState';
import { loadEditorSource, type DraftDecision, type EditorRequest } from '../loadEditorSource';

const deviceId = TEST_DEVICE_IDS.normal;
const sessions: EditorSession[] = [];

afterEach(() => sessions.splice(0).forEach(session => session.dispose()));

function loadSource(
  { runtime }: RuntimeHarness,
  request: Partial<EditorRequest>,
  decision: DraftDecision = null,
) {
  const lease = runtime.designs.createFileLease();
  return {
    lease,
    result: loadEditorSource(runtime, lease, { deviceId, ...request }, async () => decision),
  };
}

async function openSession(
  app: RuntimeHarness,
  request: Partial<EditorRequest> = {},
  decision?: DraftDecision,
): Promise<EditorSession> {
  const { lease, result } = loadSource(app, request, decision);
  const loaded = await result;
  if (loaded.status !== 'loaded') {
    throw new Error(`Expected the status "loaded", received "${loaded.status}".`);
  }
  const session = createEditorSession(app.runtime, {
    deviceId,
    source: loaded.source,
    lease,
    pixelRatio: 1,
  });
  sessions.push(session);
  return session;
}

function renameDesign(session: EditorSession, name: string): void {
  session.dispatch({ type: 'rename', name });
}

function getName(session: EditorSession): string {
  return session.store.getState().history.document.name;
}

async function getDesignNames({ runtime }: RuntimeHarness): Promise<string[] | undefined> {
  return (await runtime.designs.library.loadDesigns(deviceId))?.map(design => design.name);
}

async function getDraftName({ runtime }: RuntimeHarness): Promise<string | undefined> {
  return (await runtime.designs.drafts.readDraft(deviceId))?.name;
}

describe('saving', () => {
  it('stores a new design once when Save is pressed twice', async () => {
    const app = await startRuntime();
    const session = await openSession(app);
    await Promise.all([session.saveDesign(), session.saveDesign()]);

    expect(await getDesignNames(app)).toHaveLength(1);
  });

  it('leaves an edit made during the write unsaved', async () => {
    const app = await startRuntime();
    const session = await openSession(app);
    app.dependencies.keyValueStore.onWrite = () => renameDesign(session, 'Late');
    await session.saveDesign();

    expect(selectHasUnsavedChanges(session.store.getState())).toBe(true);
  });

  it('removes the draft', async () => {
    const app = await startRuntime();
    const session = await openSession(app);
    renameDesign(session, 'Lunch');
    await session.saveDesign();

    expect(await getDraftName(app)).toBeUndefined();
  });

  it('keeps an image that only an undo step uses', async () => {
    const app = await startRuntime();
    const { imagePicker, fileStore } = app.dependencies;
    const session = await openSession(app);
    imagePicker.queueImage(createPng({ width: 8, height: 8, color: '#FF0000' }));
    await session.pickImage('element');
    const [fileName] = fileStore.files.keys();
    session.dispatch({ type: 'undo' });
    await session.saveDesign();
    await app.advanceTime(5_000);

    expect([...fileStore.files.keys()]).toContain(fileName);
  });
});

describe('the draft', () => {
  it('is flushed when the app goes to the background', async () => {
    const app = await startRuntime();
    const session = await openSession(app);
    renameDesign(session, 'First');
    renameDesign(session, 'Second');
    app.dependencies.appStateMonitor.setForeground(false);

    expect(await getDraftName(app)).toBe('Second');
  });

  it('is removed when every change has been undone', async () => {
    const app = await startRuntime();
    const session = await openSession(app);
    renameDesign(session, 'First');
    session.dispatch({ type: 'undo' });
    app.dependencies.appStateMonitor.setForeground(false);

    expect(await getDraftName(app)).toBeUndefined();
  });
});

describe('after a relaunch with a draft of a saved design', () => {
  async function relaunchWithDraft(): Promise<{ app: RuntimeHarness; designId: string }> {
    const app = await startRuntime();
    const session = await openSession(app);
    renameDesign(session, 'Saved');
    const designId = (await session.saveDesign())!;
    renameDesign(session, 'Edited');
    await app.setForeground(false);
    await app.relaunch();
    return { app, designId };
  }

  it('opening that design restores the draft without asking', async () => {
    const { app, designId } = await relaunchWithDraft();

    expect(getName(await openSession(app, { designId }))).toBe('Edited');
  });

  it('Undo returns from the draft to the saved design', async () => {
    const { app } = await relaunchWithDraft();
    const session = await openSession(app, { resumesDraft: true });
    session.dispatch({ type: 'undo' });

    expect(getName(session)).toBe('Saved');
  });

  it.each([
    ['save', 'Edited'],
    ['discard', 'Saved'],
  ] as const)(
    'choosing %s before another design leaves the library with "%s"',
    async (decision, name) => {
      const { app } = await relaunchWithDraft();
      await openSession(app, { templateId: 'busy' }, decision);

      expect([await getDesignNames(app), await getDraftName(app)]).toEqual([[name], undefined]);
    },
  );

  it('keeps the draft when it cannot be saved', async () => {
    const { app } = await relaunchWithDraft();
    const { keyValueStore } = app.dependencies;
    jest.spyOn(keyValueStore, 'setMany').mockRejectedValue(new Error('The disk is full.'));
    await loadSource(app, {}, 'save').result;

    expect(await getDraftName(app)).toBe('Edited');
  });
});

it('reports a design that does not exist', async () => {
  const app = await startRuntime();

  expect(await loadSource(app, { designId: 'deleted' }).result).toEqual({ status: 'missing' });
});
