import compact from 'lodash/compact';
import upperFirst from 'lodash/upperFirst';

import { applyEvent } from '../match/applyEvent';
import type { RaidAction } from '../match/events';
import { getRunningScore } from '../match/periods';
import { normalizeRaid } from '../match/raidRules';
import { getOpponent, type Team } from '../match/team';
import type { MatchConfig, MatchState } from '../match/types';
import { isRaidStep, type RaidStep } from '../statistics/raidFigures';

import { getScoreChanges } from './eventText';
import { formatCount, formatScore, formatSignedNumber } from './format';
import { formatPlayerName, formatPlayerNames, formatTeamName } from './matchText';

export interface RaidPreview {
  title: string;
  detail: string;
  /** Example: "Tigers +3". */
  pointsLabel: string;
  /** The team that gains the most points; the raiding team for an empty raid. */
  scoringTeam: Team;
}

function describeFailure(config: MatchConfig, { event, ruling }: RaidStep): string {
  if (event.outcome === 'EMPTY') {
    return ruling.doOrDie ? 'empty do-or-die raid' : 'empty raid concedes a point';
  }
  if (ruling.raiderSelfOut) return 'raider stepped out';
  const tackle = ruling.superTackle ? 'super tackle' : 'tackle';
  return event.tacklerId ? `${tackle} by ${formatPlayerName(config, event.tacklerId)}` : tackle;
}

function describePointSources(config: MatchConfig, step: RaidStep): string {
  const { event, ruling, lonas } = step;
  const sources = compact([
    ruling.outcome === 'EMPTY' && 'empty raid',
    ruling.outcome === 'FAIL' && describeFailure(config, step),
    ruling.touchedIds.length > 0 && formatCount(ruling.touchedIds.length, 'touch', 'touches'),
    event.selfOutIds.length > 0 && `${event.selfOutIds.length} stepped out`,
    event.bonus && 'bonus',
    lonas.length > 0 && 'lona',
  ]);
  return upperFirst(sources.join(' + '));
}

function describeCourtChanges(
  config: MatchConfig,
  { event, ruling, revived, lonas, after }: RaidStep,
): string {
  if (after.tieBreak) return 'Only points count in the tie-break.';
  const outIds = ruling.outcome === 'FAIL' ? [event.raiderId, ...event.defendersOut] : event.defendersOut;
  return compact([
    outIds.length > 0 ? `${formatPlayerNames(config, outIds)} out.` : 'Nobody out.',
    revived.length > 0 && `${formatPlayerNames(config, revived)} back.`,
    ...lonas.map(({ team }) => `${formatTeamName(config, getOpponent(team))} all out.`),
  ]).join(' ');
}

const PREVIEW_METADATA = { id: 'preview', matchId: '', matchClockMs: 0, createdAt: '' };

/** Applies `raid` to `state` with the engine and describes the result. */
export function createRaidPreview(
  config: MatchConfig,
  state: MatchState,
  raid: RaidAction,
  leftTeam: Team,
): RaidPreview {
  const step = applyEvent(config, state, { ...normalizeRaid(raid), ...PREVIEW_METADATA });
  if (!isRaidStep(step)) throw new Error('step.ruling is null; expected a ruling for a RAID event');

  const scoreChanges = getScoreChanges(step);
  const pointLabels = scoreChanges.map(
    ({ team, delta }) => `${formatTeamName(config, team)} ${formatSignedNumber(delta)}`,
  );
  return {
    title: `${describePointSources(config, step)} · ${formatScore(getRunningScore(step.after), leftTeam)}`,
    detail: describeCourtChanges(config, step),
    pointsLabel: pointLabels.join(', ') || 'Empty raid',
    scoringTeam: scoreChanges[0]?.team ?? step.event.team,
  };
}
