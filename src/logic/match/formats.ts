import type { MatchFormat, MatchTimings } from './types';

const INTERNATIONAL_TIMINGS = {
  breakSec: 300,
  overtimeEnabled: true,
  overtimeSec: 300,
  overtimePeriodCount: 2,
};

export const FORMAT_PRESETS: Record<Exclude<MatchFormat, 'AMATEUR'>, MatchTimings> = {
  MEN_INTL: { halfSec: 1200, ...INTERNATIONAL_TIMINGS },
  WOMEN_INTL: { halfSec: 900, ...INTERNATIONAL_TIMINGS },
};

export const FORMAT_NAMES: Record<MatchFormat, string> = {
  MEN_INTL: 'Men International',
  WOMEN_INTL: 'Women International',
  AMATEUR: 'Amateur',
};
