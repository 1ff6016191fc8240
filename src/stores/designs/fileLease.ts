import type { Scene } from '../../domain/designs/design';
import type { DesignDraft } from '../../domain/designs/draft';
import { listSceneFileNames } from '../../domain/designs/sceneFiles';
import type { TemplateId } from '../../domain/designs/templates';
import type { FileCollector } from '../../services/designs/fileCollector';
import { getTemplateContent } from '../../services/designs/templateContent';
import { importImage } from '../../services/images/importImage';
import type { ImageUsage, ImportResult } from '../../services/images/importResult';
import type { AppCore } from '../core/appCore';

/** Keeps every file that an editor session has used, so that any undo step can be restored. */
export interface FileLease {
  retainScene(scene: Scene): void;
  importImage(uri: string, usage: ImageUsage): Promise<ImportResult>;
  /** Resolves to null when the template's icon cannot be stored. */
  createTemplateDraft(templateId: TemplateId): Promise<DesignDraft | null>;
  release(): void;
}

export function createFileLease(
  { dependencies, i18n }: AppCore,
  collector: FileCollector,
  leases: Set<ReadonlySet<string>>,
): FileLease {
  const fileNames = new Set<string>();
  leases.add(fileNames);

  function retainScene(scene: Scene): void {
    listSceneFileNames(scene).forEach(fileName => fileNames.add(fileName));
  }

  return {
    retainScene,
    importImage: (uri, usage) =>
      collector.protectFiles(async () => {
        const result = await importImage(dependencies, uri, usage);
        if (result.status === 'imported') {
          fileNames.add(result.fileName);
        }
        return result;
      }),
    createTemplateDraft: templateId =>
      collector
        .protectFiles(async () => {
          const { name, loadScene } = getTemplateContent(dependencies, i18n, templateId);
          const scene = await loadScene();
          retainScene(scene);
          return { designId: null, name, scene };
        })
        .catch(() => null),
    release() {
      leases.delete(fileNames);
      collector.requestCollection();
    },
  };
}
