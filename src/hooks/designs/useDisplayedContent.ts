import { useMemo } from 'react';

import { getSceneRevision } from '../../services/designs/revision';
import { useAppRuntime } from '../useAppRuntime';
import { useDeviceState } from '../useDeviceState';
import { useStoredList } from './useStoredList';

export interface DisplayedContent {
  /** A design ID or a `TemplateId`. */
  contentId: string;
  name: string;
  untilText: string | null;
  /** The design has been edited since it was sent. */
  isOutdated: boolean;
}

/** Null when the screen shows a timer, a plugin, nothing, or a file that this phone did not send. */
export function useDisplayedContent(deviceId: string): DisplayedContent | null {
  const { lists } = useAppRuntime().designs;
  const fileName = useDeviceState(deviceId, ({ screenContent, timerState }) =>
    screenContent.type === 'file' && timerState === null ? screenContent.name : null,
  );
  const file = useStoredList(lists.sentFiles, deviceId, files =>
    files?.find(({ deviceFileName }) => deviceFileName === fileName),
  );
  const design = useStoredList(lists.designs, deviceId, designs =>
    designs?.find(({ id }) => id === file?.contentId),
  );

  return useMemo(() => {
    if (file === undefined) {
      return null;
    }
    const { contentId, untilText, revision } = file;
    const isOutdated =
      design !== undefined && untilText === null && getSceneRevision(design) !== revision;
    return { contentId, name: design?.name ?? file.name, untilText, isOutdated };
  }, [design, file]);
}
