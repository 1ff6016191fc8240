import { v4 as createUuid } from 'uuid';

import type { Design } from '../../domain/designs/design';
import { upsertDesign } from '../../domain/designs/designList';
import { createCopyName, normalizeDesignName } from '../../domain/designs/designName';
import type { DesignDraft } from '../../domain/designs/draft';
import type { FileCollector } from '../../services/designs/fileCollector';
import type { AppCore } from '../core/appCore';
import type { DesignLists } from './designLists';

/** The promises resolve to false or null when storage fails. */
export interface DesignLibrary {
  loadDesigns(deviceId: string): Promise<readonly Design[] | null>;
  /** Searches the devices whose designs have been loaded. */
  findDesign(designId: string): Design | undefined;
  saveDesign(deviceId: string, draft: DesignDraft): Promise<Design | null>;
  /** Keeps `updatedAt`, so the design stays at its position in the library. */
  renameDesign(designId: string, name: string): Promise<boolean>;
  duplicateDesign(designId: string): Promise<Design | null>;
  copyDesign(designId: string, targetDeviceId: string): Promise<Design | null>;
  markApplied(designId: string): Promise<boolean>;
  /** Removes the record only. Screens call `deleteDesign` of the feature. */
  removeDesign(designId: string): Promise<boolean>;
}

export function createDesignLibrary(
  { dependencies: { clock }, i18n }: AppCore,
  { designs, drafts }: DesignLists,
  collector: FileCollector,
): DesignLibrary {
  function findDesign(designId: string): Design | undefined {
    return designs.getAllItems().find(design => design.id === designId);
  }

  function normalizeName(name: string): string {
    return normalizeDesignName(name) || i18n.t('apply:names.untitled');
  }

  function formatCopySuffix(copyNumber: number): string {
    return copyNumber === 1
      ? i18n.t('apply:names.copy')
      : i18n.t('apply:names.numberedCopy', { number: copyNumber });
  }

  async function storeDesign(
    deviceId: string,
    { designId, scene }: Omit<DesignDraft, 'name'>,
    chooseName: (usedNames: string[]) => string,
  ): Promise<Design | null> {
    const id = designId ?? createUuid();
    const isStored = await collector.protectFiles(() =>
      designs.updateItems(deviceId, items => {
        const name = chooseName(items.map(design => design.name));
        return upsertDesign(items, { id, deviceId, name, scene }, clock.getTime());
      }),
    );
    collector.requestCollection();
    return isStored ? findDesign(id) ?? null : null;
  }

  async function replaceDesign(
    designId: string,
    getReplacements: (design: Design) => Design[],
  ): Promise<boolean> {
    const deviceId = findDesign(designId)?.deviceId;
    return (
      deviceId !== undefined &&
      designs.updateItems(deviceId, items =>
        items.flatMap(design => (design.id === designId ? getReplacements(design) : [design])),
      )
    );
  }

  function changeDesign(designId: string, changes: Partial<Design>): Promise<boolean> {
    return replaceDesign(designId, design => [{ ...design, ...changes }]);
  }

  async function renameDesign(designId: string, name: string): Promise<boolean> {
    const deviceId = findDesign(designId)?.deviceId;
    if (deviceId === undefined || !(await changeDesign(designId, { name }))) {
      return false;
    }
    // Saving a draft of this design would otherwise bring the old name back.
    return drafts.updateItems(deviceId, items =>
      items.map(draft => (draft.designId === designId ? { ...draft, name } : draft)),
    );
  }

  async function copyDesign(designId: string, targetDeviceId?: string): Promise<Design | null> {
    const original = findDesign(designId);
    if (original === undefined) {
      return null;
    }
    const { deviceId, name } = original;
    return storeDesign(targetDeviceId ?? deviceId, { designId: null, scene: original }, usedNames =>
      usedNames.includes(name) ? createCopyName(name, usedNames, formatCopySuffix) : name,
    );
  }

  return {
    loadDesigns: async deviceId =>
      (await designs.loadItems(deviceId)) ? designs.getItems(deviceId) : null,
    findDesign,
    saveDesign: (deviceId, draft) => storeDesign(deviceId, draft, () => normalizeName(draft.name)),
    renameDesign: (designId, name) => renameDesign(designId, normalizeName(name)),
    duplicateDesign: designId => copyDesign(designId),
    copyDesign,
    markApplied: designId =>
      changeDesign(designId, { lastAppliedAt: new Date(clock.getTime()).toISOString() }),
    removeDesign: designId => replaceDesign(designId, () => []),
  };
}
