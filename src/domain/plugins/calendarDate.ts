import moment from 'moment';

const ISO_DATE_FORMAT = 'YYYY-MM-DD';

/** Returns the `YYYY-MM-DD` date of `time` in the phone's time zone. */
export function formatCalendarDate(time: number): string {
  return moment(time).format(ISO_DATE_FORMAT);
}

/** Returns noon of `date` in the phone's time zone. Daylight saving skips midnight in some zones. */
export function getLocalNoon(date: string): number {
  return moment(`${date}T12:00`).valueOf();
}

/** Counts date changes, not 24-hour periods. The count is negative when `date` is in the future. */
export function countDaysSince(date: string, time: number): number {
  return moment.utc(formatCalendarDate(time)).diff(moment.utc(date), 'days');
}

export function formatDate(time: number): string {
  return moment(time).format('D MMM YYYY');
}
