import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { QuickStatus } from '../../domain/designs/quickStatus';
import { TEMPLATE_IDS, TEMPLATES } from '../../domain/designs/templates';
import { useAppRuntime } from '../useAppRuntime';
import { useStoredList } from './useStoredList';

/** Keeps the renderer's start-up out of the screen's first frames. */
const WARM_UP_DELAY_MS = 500;

/** The built-in statuses at once, followed by the pinned designs when they have been loaded. */
export function useQuickStatuses(deviceId: string): QuickStatus[] {
  const { t } = useTranslation('apply');
  const runtime = useAppRuntime();
  const { lists, warmUpRenderer } = runtime.designs;
  const pins = useStoredList(lists.pinnedStatuses, deviceId, items => items);
  const designs = useStoredList(lists.designs, deviceId, items => items);

  useEffect(
    () => runtime.foregroundClock.startTimer(warmUpRenderer, WARM_UP_DELAY_MS),
    [runtime, warmUpRenderer],
  );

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
