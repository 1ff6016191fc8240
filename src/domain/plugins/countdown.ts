import moment from 'moment';

const DEFAULT_DAY_COUNT = 7;
const UNITS = ['days', 'hours', 'minutes', 'seconds'] as const;

export interface RemainingTime {
  /** The largest unit of which at least one remains. */
  unit: (typeof UNITS)[number];
  value: number;
  /** `HH:mm:ss`, without the whole days. */
  clockText: string;
}

/** Returns null once `target` is reached. Rounds up, so that the last second shows as 1. */
export function getRemainingTime(target: string, time: number): RemainingTime | null {
  const duration = moment.duration(Math.ceil((Date.parse(target) - time) / 1000), 'seconds');
  const unit = UNITS.find(candidate => duration.as(candidate) >= 1);
  if (unit === undefined) {
    return null;
  }
  return {
    unit,
    value: Math.floor(duration.as(unit)),
    clockText: moment.utc(duration.asMilliseconds()).format('HH:mm:ss'),
  };
}

/** Local noon a week ahead, which stays the same all day. */
export function getDefaultTarget(time: number): string {
  return moment(time).add(DEFAULT_DAY_COUNT, 'days').hour(12).startOf('hour').toISOString();
}
