import { mapTeams, type PerTeam } from '../match/team';
import type { Match } from '../match/types';
import { formatPercentage } from '../text/format';

import { getRaidSuccessRate } from './raidFigures';
import { calculateTeamStatistics, type TeamStatistics } from './teamStatistics';

const COUNT_ROWS: { key: keyof TeamStatistics; label: string; note?: string; hiddenWhenZero?: boolean }[] = [
  { key: 'raidPoints', label: 'Raid points' },
  { key: 'tacklePoints', label: 'Tackle points' },
  { key: 'bonusPoints', label: 'Bonus points' },
  { key: 'lonaCount', label: 'Lonas' },
  { key: 'extraPoints', label: 'Extras', note: 'self-outs, technical, corrections', hiddenWhenZero: true },
  { key: 'outCount', label: 'Total outs', note: 'opponents put out' },
  { key: 'timeoutCount', label: 'Timeouts used' },
  { key: 'superRaidCount', label: 'Super raids', hiddenWhenZero: true },
  { key: 'superTackleCount', label: 'Super tackles', hiddenWhenZero: true },
];

export interface ComparisonRow {
  label: string;
  note?: string;
  values: PerTeam<number>;
  texts: PerTeam<string>;
}

/** Returns the team figures in the order that Match Summary and the shared text list them. */
export function getComparisonRows(match: Match): ComparisonRow[] {
  const statistics = mapTeams((team) => calculateTeamStatistics(match, team));
  const successRates = mapTeams((team) => getRaidSuccessRate(statistics[team]));
  const successRateRow = {
    label: 'Raid success rate',
    note: 'without empty raids',
    values: mapTeams((team) => successRates[team] ?? 0),
    texts: mapTeams((team) => formatPercentage(successRates[team])),
  };
  const countRows = COUNT_ROWS.filter(
    ({ key, hiddenWhenZero }) => !hiddenWhenZero || statistics.A[key] !== 0 || statistics.B[key] !== 0,
  ).map(({ key, label, note }) => ({
    label,
    note,
    values: mapTeams((team) => statistics[team][key]),
    texts: mapTeams((team) => String(statistics[team][key])),
  }));
  return [successRateRow, ...countRows];
}
