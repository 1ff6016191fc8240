import moment from 'moment';
import { DAY_MS } from '../duration';

const J2000_TIME = Date.UTC(2000, 0, 1, 12);
const JULIAN_CENTURY_MS = 36_525 * DAY_MS;

/** Each quarter of the cycle starts with its principal phase. */
const QUARTERS = [
  { principalPhase: 'newMoon', intermediatePhase: 'waxingCrescent' },
  { principalPhase: 'firstQuarter', intermediatePhase: 'waxingGibbous' },
  { principalPhase: 'fullMoon', intermediatePhase: 'waningGibbous' },
  { principalPhase: 'lastQuarter', intermediatePhase: 'waningCrescent' },
] as const;

type Quarter = (typeof QUARTERS)[number];

export interface LunarPhase {
  name: Quarter[keyof Quarter];
  /** The lit fraction of the disc, from 0 to 1. */
  illumination: number;
  isWaxing: boolean;
}

function getSine(degrees: number): number {
  return Math.sin((degrees * Math.PI) / 180);
}

/**
 * The Moon's angle east of the Sun in degrees: 0 at new moon and 180 at full moon. This is the mean
 * elongation with its six largest periodic terms, which puts each phase within an hour.
 */
export function getElongation(time: number): number {
  const centuries = (time - J2000_TIME) / JULIAN_CENTURY_MS;
  const meanElongation = 297.8501921 + 445_267.1114034 * centuries;
  const sunAnomaly = 357.5291092 + 35_999.0502909 * centuries;
  const moonAnomaly = 134.9633964 + 477_198.8675055 * centuries;
  const elongation =
    meanElongation +
    6.289 * getSine(moonAnomaly) -
    2.1 * getSine(sunAnomaly) +
    1.274 * getSine(2 * meanElongation - moonAnomaly) +
    0.658 * getSine(2 * meanElongation) +
    0.214 * getSine(2 * moonAnomaly) +
    0.11 * getSine(meanElongation);
  return ((elongation % 360) + 360) % 360;
}

function getQuarter(time: number): Quarter {
  return QUARTERS[Math.floor(getElongation(time) / 90)] ?? QUARTERS[0];
}

/** As in a printed calendar, a principal phase names the whole local day on which it occurs. */
export function getLunarPhase(time: number): LunarPhase {
  const startQuarter = getQuarter(moment(time).startOf('day').valueOf());
  const endQuarter = getQuarter(moment(time).endOf('day').valueOf());
  const elongation = getElongation(time);
  return {
    name: startQuarter === endQuarter ? endQuarter.intermediatePhase : endQuarter.principalPhase,
    illumination: getSine(elongation / 2) ** 2,
    isWaxing: elongation < 180,
  };
}
