import { SECOND_MS } from './constants';
import type { NextPeriod } from './events';
import { mapTeams, type PerTeam, type Team } from './team';
import type { MatchState, MatchTimings, ReplayStep } from './types';

export function getScore(state: MatchState): PerTeam<number> {
  return mapTeams((team) => state.sides[team].score);
}

/** Returns the score that new points are added to: the tie-break tally if there is one. */
export function getRunningScore(state: MatchState): PerTeam<number> {
  return state.tieBreak?.score ?? getScore(state);
}

/** Returns the score after a step: the tie-break tally for a step within the tie-break. */
export function getStepScore({ before, after }: ReplayStep): PerTeam<number> {
  return before.tieBreak ? getRunningScore(after) : getScore(after);
}

export function isScoreLevel(state: MatchState): boolean {
  return state.sides.A.score === state.sides.B.score;
}

/** Returns the playing time of the current period, which is 0 for the break and the tie-break. */
export function getPeriodLengthMs(timings: MatchTimings, { period }: MatchState): number {
  if (period === 'H1' || period === 'H2') return timings.halfSec * SECOND_MS;
  return period === 'OT' ? timings.overtimeSec * SECOND_MS : 0;
}

/** The break reports the allowance of the half that follows it. */
export function getTimeoutAllowance({ period }: MatchState): number {
  if (period === 'TIE_BREAK') return 0;
  return period === 'OT' ? 1 : 2;
}

export function getRemainingTimeoutCount(state: MatchState, team: Team): number {
  return getTimeoutAllowance(state) - state.sides[team].periodTimeoutCount;
}

export function canFinishMatch(timings: MatchTimings, state: MatchState): boolean {
  if (state.period === 'OT') return state.overtimeNumber === timings.overtimePeriodCount;
  return state.period === 'H2' || state.period === 'TIE_BREAK';
}

export function getNextPeriods(timings: MatchTimings, state: MatchState): NextPeriod[] {
  switch (state.period) {
    case 'H1':
      return [timings.breakSec > 0 ? 'BREAK' : 'H2'];
    case 'BREAK':
      return ['H2'];
    case 'H2':
      if (!isScoreLevel(state)) return [];
      return timings.overtimeEnabled ? ['OT', 'TIE_BREAK'] : ['TIE_BREAK'];
    case 'OT':
      if (!canFinishMatch(timings, state)) return ['OT'];
      return isScoreLevel(state) ? ['TIE_BREAK'] : [];
    case 'TIE_BREAK':
      return [];
  }
}
