import moment from 'moment';

export const DURATIONS_MIN = [15, 30, 60] as const;

/** A duration in minutes, the time of day that the user picked, or no "until" line. */
export type UntilOption = (typeof DURATIONS_MIN)[number] | 'chosen' | 'none';

export interface UntilChoice {
  option: UntilOption;
  /** Milliseconds since the Unix epoch. Only its time of day counts. */
  chosenTime: number;
}

export function getDefaultChoice(currentTime: number): UntilChoice {
  return { option: 30, chosenTime: moment(currentTime).add(2, 'hours').startOf('hour').valueOf() };
}

export function addMinutes(time: number, durationMin: number): number {
  return moment(time).add(durationMin, 'minutes').valueOf();
}

/** A chosen time of day that has passed means tomorrow. */
export function getUntilTime(
  { option, chosenTime }: UntilChoice,
  currentTime: number,
): number | undefined {
  if (option === 'none') {
    return undefined;
  }
  if (option !== 'chosen') {
    return addMinutes(currentTime, option);
  }
  const chosen = moment(chosenTime);
  const timeOfDay = { hour: chosen.hour(), minute: chosen.minute(), second: 0, millisecond: 0 };
  const today = moment(currentTime).set(timeOfDay);
  // A calendar day, not 24 hours, so that a daylight saving change keeps the time of day.
  const next = today.isAfter(currentTime)
    ? today
    : moment(currentTime).add(1, 'day').set(timeOfDay);
  return next.valueOf();
}
