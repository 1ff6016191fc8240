import type { SendRequest } from '../../domain/designs/sendState';
import { isTemplateId } from '../../domain/designs/templates';
import { addUntilLine } from '../../domain/designs/untilLine';
import { getSceneRevision } from '../../services/designs/revision';
import { getTemplateContent, type Content } from '../../services/designs/templateContent';
import type { AppCore } from '../core/appCore';
import type { DesignLibrary } from './designLibrary';

/** Returns null when `contentId` names a design that has been deleted. */
export function resolveContent(
  { dependencies, i18n }: AppCore,
  library: DesignLibrary,
  { contentId, untilText }: SendRequest,
): Content | null {
  if (isTemplateId(contentId)) {
    return getTemplateContent(dependencies, i18n, contentId, untilText);
  }
  const design = library.findDesign(contentId);
  if (design === undefined) {
    return null;
  }
  const scene = untilText === undefined ? design : addUntilLine(design, untilText);
  return { name: design.name, revision: getSceneRevision(scene), loadScene: async () => scene };
}
