import { unparse } from 'papaparse';

import type { ActionEvent, RaidOutcome } from '../match/events';
import { getStepScore } from '../match/periods';
import { getPlayer } from '../match/side';
import { getTeamName, TEAMS } from '../match/team';
import type { Match, MatchConfig, ReplayStep } from '../match/types';
import { isRaidStep } from '../statistics/raidFigures';
import { describeAction, describeEffects, getScoreChanges } from '../text/eventText';
import { getPeriodLabel } from '../text/matchText';
import { formatEventClock } from '../text/ruleErrorText';

/** Without it, Excel reads UTF-8 in the system code page. */
const BYTE_ORDER_MARK = '\uFEFF';

const EVENT_NAMES: Record<ActionEvent['type'], string> = {
  RAID: 'Raid',
  TIMEOUT: 'Timeout',
  OFFICIAL_TIMEOUT: 'Official timeout',
  SUBSTITUTION: 'Substitution',
  PERIOD_END: 'Period end',
  TECHNICAL_POINT: 'Technical point',
  CARD: 'Card',
  SUSPENSION_END: 'Suspension end',
  SCORE_CORRECTION: 'Correction',
  COURT_CORRECTION: 'Correction',
  TURN_CORRECTION: 'Correction',
  CLOCK_CORRECTION: 'Correction',
  TOSS: 'Toss',
};
const OUTCOME_NAMES: Record<RaidOutcome, string> = { SUCCESS: 'Successful', FAIL: 'Failed', EMPTY: 'Empty' };
const RAID_COLUMNS = [
  'Raider',
  'Outcome',
  'Touched',
  'Stepped out',
  'Tackler',
  'Bonus',
  'Do-or-die',
  'Super tackle',
];

function createRaidCells(config: MatchConfig, step: ReplayStep): string[] {
  if (!isRaidStep(step)) return RAID_COLUMNS.map(() => '');
  const { event, ruling } = step;
  const joinLabels = (playerIds: string[]): string =>
    playerIds.map((id) => getPlayer(config, id).label).join('; ');
  return [
    joinLabels([event.raiderId]),
    OUTCOME_NAMES[ruling.outcome],
    joinLabels(ruling.touchedIds),
    joinLabels(event.raiderSelfOut ? [event.raiderId, ...event.selfOutIds] : event.selfOutIds),
    joinLabels(event.tacklerId ? [event.tacklerId] : []),
    ...[event.bonus, ruling.doOrDie, ruling.superTackle].map((flag) => (flag ? 'Yes' : 'No')),
  ];
}

function createRow(config: MatchConfig, step: ReplayStep, stepIndex: number): (string | number)[] {
  const { event, before, lonas } = step;
  const clock = formatEventClock(config, step);
  const scoreChanges = getScoreChanges(step);
  const score = getStepScore(step);
  return [
    stepIndex + 1,
    getPeriodLabel(config, before),
    // A spreadsheet reads "12:41" as hours and minutes, and "0:12:41" as minutes and seconds.
    clock && `0:${clock.padStart(5, '0')}`,
    EVENT_NAMES[event.type],
    'team' in event ? getTeamName(config, event.team) : '',
    ...createRaidCells(config, step),
    lonas.map(({ team }) => getTeamName(config, team)).join('; '),
    ...TEAMS.map((team) => scoreChanges.find((change) => change.team === team)?.delta ?? 0),
    ...TEAMS.map((team) => score[team]),
    describeAction(config, before, event),
    describeEffects(config, step),
  ];
}

export function createRaidLogCsv({ config, steps }: Match): string {
  const fields = [
    ...['No.', 'Period', 'Time left', 'Event', 'Team', ...RAID_COLUMNS, 'Lona for'],
    ...TEAMS.map((team) => `Points: ${getTeamName(config, team)}`),
    ...TEAMS.map((team) => `Score: ${getTeamName(config, team)}`),
    ...['Description', 'Notes'],
  ];
  const rows = steps.map((step, stepIndex) => createRow(config, step, stepIndex));
  return BYTE_ORDER_MARK + unparse([fields, ...rows], { escapeFormulae: true });
}
