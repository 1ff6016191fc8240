import moment from 'moment';
import { useCallback } from 'react';

import { useDependencies } from './useDependencies';

/** Formats a time of day in the phone's time zone and its 12- or 24-hour setting. */
export function useFormatTime(): (time: number) => string {
  const { localeProvider } = useDependencies();
  return useCallback(
    time => moment(time).format(localeProvider.uses24HourClock() ? 'HH:mm' : 'h:mm a'),
    [localeProvider],
  );
}
