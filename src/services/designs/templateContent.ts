import type { i18n as I18n } from 'i18next';

import type { Scene } from '../../domain/designs/design';
import { createTemplateScene, type TemplateId } from '../../domain/designs/templates';
import type { AppDependencies } from '../../platform/appDependencies';
import { storeSourceFile } from '../images/sourceFiles';
import { getSceneRevision } from './revision';

/** Something to display. The scene is loaded only when no output for `revision` is cached. */
export interface Content {
  name: string;
  revision: string;
  loadScene(): Promise<Scene>;
}

export function getTemplateContent(
  { assetReader, fileStore }: Pick<AppDependencies, 'assetReader' | 'fileStore'>,
  i18n: I18n,
  templateId: TemplateId,
  untilText: string | null = null,
): Content {
  const texts = { headline: i18n.t(`apply:templates.${templateId}.headline`), untilText };
  return {
    name: i18n.t(`apply:templates.${templateId}.name`),
    // The ID stands in for the icon, so that repeating a status touches no source file.
    revision: getSceneRevision(createTemplateScene(templateId, texts, templateId)),
    async loadScene() {
      const icon = await assetReader.readStatusIcon(templateId);
      return createTemplateScene(templateId, texts, await storeSourceFile(fileStore, icon, 'png'));
    },
  };
}
