import { FORMAT_PRESETS } from '../match/formats';
import type { LeagueRules, MatchConfig, MatchFormat, MatchTimings } from '../match/types';
import { parseInteger, type IntegerRange } from '../text/numbers';

export const MINUTE_FIELDS = {
  halfMinutes: { label: 'Half length', min: 1, max: 30 },
  breakMinutes: { label: 'Break length', min: 0, max: 15 },
  overtimeMinutes: { label: 'Overtime length', min: 1, max: 10 },
} satisfies Record<string, IntegerRange & { label: string }>;

export type MinuteField = keyof typeof MINUTE_FIELDS;

/** The format and rule fields of New Match. The minute fields hold text as typed, and apply to AMATEUR only. */
export interface MatchOptions extends LeagueRules, Record<MinuteField, string> {
  format: MatchFormat;
  overtimeEnabled: boolean;
}

export const DEFAULT_MATCH_OPTIONS: MatchOptions = {
  format: 'MEN_INTL',
  halfMinutes: '10',
  breakMinutes: '3',
  overtimeEnabled: false,
  overtimeMinutes: '3',
  superTackleEnabled: false,
  doOrDieEnabled: false,
};

export function getInvalidMinuteFields(options: MatchOptions): MinuteField[] {
  if (options.format !== 'AMATEUR') return [];
  const fields: MinuteField[] = ['halfMinutes', 'breakMinutes'];
  if (options.overtimeEnabled) fields.push('overtimeMinutes');
  return fields.filter((field) => parseInteger(options[field], MINUTE_FIELDS[field]) === null);
}

function parseSeconds(options: MatchOptions, field: MinuteField): number {
  const { min, max } = MINUTE_FIELDS[field];
  const minutes = parseInteger(options[field], { min, max });
  if (minutes === null) {
    throw new Error(`${field} is "${options[field]}"; expected an integer from ${min} to ${max}`);
  }
  return minutes * 60;
}

export function getMatchTimings(options: MatchOptions): MatchTimings {
  if (options.format !== 'AMATEUR') return FORMAT_PRESETS[options.format];
  const { overtimeEnabled } = options;
  return {
    halfSec: parseSeconds(options, 'halfMinutes'),
    breakSec: parseSeconds(options, 'breakMinutes'),
    overtimeEnabled,
    overtimeSec: overtimeEnabled ? parseSeconds(options, 'overtimeMinutes') : 0,
    overtimePeriodCount: overtimeEnabled ? 1 : 0,
  };
}

/** Returns the options that reproduce the format and rules of `config`. */
export function getMatchOptions(config: MatchConfig): MatchOptions {
  const { format, superTackleEnabled, doOrDieEnabled, overtimeEnabled } = config;
  const options = { ...DEFAULT_MATCH_OPTIONS, format, superTackleEnabled, doOrDieEnabled };
  if (format !== 'AMATEUR') return options;
  return {
    ...options,
    halfMinutes: String(config.halfSec / 60),
    breakMinutes: String(config.breakSec / 60),
    overtimeEnabled,
    overtimeMinutes: overtimeEnabled ? String(config.overtimeSec / 60) : options.overtimeMinutes,
  };
}
