import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { QuickStatus } from '../../domain/designs/quickStatus';
import { TEMPLATE_IDS, TEMPLATES } from '../../domain/designs/templates';
import { useAppRuntime } from '../useAppRuntime';
import { useStoredList } from './useStoredList';

/** The built-in statuses at once, followed by the pinned designs when they have been loaded. */
export function useQuickStatuses(deviceId: string): QuickStatus[] {
  const { t } = useTranslation('apply');
  const { lists } = useAppRuntime().designs;
  const pins = useStoredList(lists.pinnedStatuses, deviceId, items => items);
  const designs = useStoredList(lists.designs, deviceId, items => items);

  return useMemo(() => {
    const builtIn = TEMPLATE_IDS.map(
      (id): QuickStatus => ({
        type: 'builtIn',
        id,
        label: t(`templates.${id}.label`),
        color: TEMPLATES[id].ledColor,
      }),
    );
    const pinned = (pins ?? []).flatMap(({ designId, color }): QuickStatus[] => {
      const design = designs?.find(({ id }) => id === designId);
      return design ? [{ type: 'pinned', id: designId, label: design.name, color, design }] : [];
    });
    return [...builtIn, ...pinned];
  }, [designs, pins, t]);
}
