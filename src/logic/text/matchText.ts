import { FORMAT_NAMES } from '../match/formats';
import { getWinningTeam, type MatchOverview, type TieBreakResult } from '../match/overview';
import { getPlayer } from '../match/side';
import { getLeadingTeam, getTeamName, type PerTeam, type Team, type TeamNames } from '../match/team';
import type { TieBreakMethod } from '../match/tieBreak';
import type { Match, MatchConfig, MatchState, MatchTimings, Period } from '../match/types';

import { formatDate } from './dates';
import { formatList, formatScore, isolateName } from './format';

const PERIOD_TEXT: Record<Period, { label: string; name: string }> = {
  H1: { label: 'H1', name: 'First half' },
  BREAK: { label: 'Break', name: 'Break' },
  H2: { label: 'H2', name: 'Second half' },
  OT: { label: 'OT', name: 'Overtime' },
  TIE_BREAK: { label: 'Tie-break', name: 'Tie-break' },
};

const TIE_BREAK_METHOD_NAMES: Record<TieBreakMethod, string> = {
  FIVE_RAIDS: 'five raids',
  GOLDEN_RAID: 'the golden raid',
  TOSS: 'the toss',
};

/** Returns the team name for use inside a sentence. */
export function formatTeamName(names: TeamNames, team: Team): string {
  return isolateName(getTeamName(names, team));
}

export function formatPlayerName(config: MatchConfig, playerId: string): string {
  return isolateName(getPlayer(config, playerId).label);
}

export function formatPlayerNames(config: MatchConfig, playerIds: readonly string[]): string {
  return formatList(playerIds.map((playerId) => formatPlayerName(config, playerId)));
}

export function formatFixture(names: TeamNames): string {
  return `${formatTeamName(names, 'A')} v ${formatTeamName(names, 'B')}`;
}

/** Example: "Tigers 24, Hawks 21". */
export function formatNamedScore(names: TeamNames, score: PerTeam<number>): string {
  return `${formatTeamName(names, 'A')} ${score.A}, ${formatTeamName(names, 'B')} ${score.B}`;
}

/** Example: "9 Jan 2027 · Men International · After overtime". */
export function describeMatchDetails({ config, state }: Match): string {
  const overtimeSuffix = state.overtimeNumber > 0 ? ' · After overtime' : '';
  return `${formatDate(config.createdAt)} · ${FORMAT_NAMES[config.format]}${overtimeSuffix}`;
}

function getOvertimeSuffix(timings: MatchTimings, state: MatchState): string {
  return state.period === 'OT' && timings.overtimePeriodCount > 1 ? ` ${state.overtimeNumber}` : '';
}

export function getPeriodLabel(timings: MatchTimings, state: MatchState): string {
  return PERIOD_TEXT[state.period].label + getOvertimeSuffix(timings, state);
}

export function getPeriodName(timings: MatchTimings, state: MatchState): string {
  return PERIOD_TEXT[state.period].name + getOvertimeSuffix(timings, state);
}

export function describeTimings(timings: MatchTimings): string {
  const overtime = `${timings.overtimePeriodCount} × ${timings.overtimeSec / 60} min overtime when tied`;
  const parts = [`2 × ${timings.halfSec / 60} min`, `${timings.breakSec / 60} min break`];
  return [...parts, timings.overtimeEnabled ? overtime : 'no overtime'].join(' · ');
}

export function describeLead(names: TeamNames, score: PerTeam<number>): string {
  const leadingTeam = getLeadingTeam(score);
  if (!leadingTeam) return `Scores are level at ${formatScore(score)}`;
  return `${formatTeamName(names, leadingTeam)} lead ${formatScore(score, leadingTeam)}`;
}

function describeTieBreakResult(names: TeamNames, { winner, method, score }: TieBreakResult): string {
  const margin = method === 'FIVE_RAIDS' ? ` ${formatScore(score, winner)}` : '';
  return `${formatTeamName(names, winner)} win${margin} on ${TIE_BREAK_METHOD_NAMES[method]}`;
}

export function describeResult(overview: MatchOverview): string {
  if (overview.status === 'ABANDONED') return 'Match abandoned';
  if (overview.tieBreak) return describeTieBreakResult(overview, overview.tieBreak);
  const winner = getWinningTeam(overview);
  if (!winner) return 'Match tied';
  return `${formatTeamName(overview, winner)} win by ${Math.abs(overview.score.A - overview.score.B)}`;
}
