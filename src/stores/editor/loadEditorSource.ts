import type { DesignDraft } from '../../domain/designs/draft';
import type { TemplateId } from '../../domain/designs/templates';
import { createDocument, type EditorDocument } from '../../domain/editor/editorDocument';
import { createBlankScene } from '../../domain/editor/newElements';
import type { AppRuntime } from '../appRuntime';
import type { FileLease } from '../designs/fileLease';
import type { EditorState } from './editorState';

export interface EditorRequest {
  deviceId: string;
  designId?: string;
  templateId?: TemplateId;
  resumesDraft?: boolean;
}

export interface EditorSource extends Pick<EditorState, 'designId' | 'baseline'> {
  document: EditorDocument;
}

/** What to do with the draft of another design. Null cancels opening the editor. */
export type DraftDecision = 'resume' | 'save' | 'discard' | null;

export type LoadResult =
  | { status: 'loaded'; source: EditorSource; isDraft: boolean }
  | { status: 'cancelled' }
  | { status: 'failed' | 'missing' };

function openDraft({ designs }: AppRuntime, lease: FileLease, draft: DesignDraft): LoadResult {
  // A draft whose design no longer exists becomes a new design.
  const design = draft.designId === null ? undefined : designs.library.findDesign(draft.designId);
  lease.retainScene(draft.scene);
  if (design) {
    lease.retainScene(design);
  }
  const source = {
    designId: design?.id ?? null,
    baseline: design ? createDocument(design) : null,
    document: createDocument({ name: draft.name, ...draft.scene }),
  };
  return { status: 'loaded', source, isDraft: true };
}

function openUnchanged(designId: string | null, content: EditorDocument): LoadResult {
  const document = createDocument(content);
  return { status: 'loaded', source: { designId, baseline: document, document }, isDraft: false };
}

async function openRequest(
  { designs, i18n }: AppRuntime,
  lease: FileLease,
  { designId, templateId }: EditorRequest,
): Promise<LoadResult> {
  if (designId !== undefined) {
    const design = designs.library.findDesign(designId);
    if (!design) {
      return { status: 'missing' };
    }
    lease.retainScene(design);
    return openUnchanged(designId, design);
  }
  const content =
    templateId === undefined
      ? { name: i18n.t('apply:names.untitled'), scene: createBlankScene() }
      : await lease.createTemplateDraft(templateId);
  return content
    ? openUnchanged(null, { name: content.name, ...content.scene })
    : { status: 'failed' };
}

/**
 * Finds the content to edit and retains its files in `lease`. A device has one draft, so another
 * design opens only after the user has decided what happens to it.
 */
export async function loadEditorSource(
  runtime: AppRuntime,
  lease: FileLease,
  request: EditorRequest,
  askAboutDraft: (draft: DesignDraft) => Promise<DraftDecision>,
): Promise<LoadResult> {
  const { library, drafts } = runtime.designs;
  const { deviceId, designId, resumesDraft } = request;
  if ((await library.loadDesigns(deviceId)) === null) {
    return { status: 'failed' };
  }
  const draft = await drafts.readDraft(deviceId);
  if (draft === null) {
    return openRequest(runtime, lease, request);
  }

  const isDraftRequested = resumesDraft || draft.designId === designId;
  const decision = isDraftRequested ? 'resume' : await askAboutDraft(draft);
  if (decision === null) {
    return { status: 'cancelled' };
  }
  if (decision === 'resume') {
    return openDraft(runtime, lease, draft);
  }
  if (decision === 'save' && (await library.saveDesign(deviceId, draft)) === null) {
    return { status: 'failed' };
  }
  await drafts.clearDraft(deviceId);
  return openRequest(runtime, lease, request);
}
