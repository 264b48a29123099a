import { getScore } from '../match/periods';
import { mapTeams, type PerTeam } from '../match/team';
import type { Match, MatchState } from '../match/types';

export interface PeriodScore {
  /** The last state of the period. */
  state: MatchState;
  points: PerTeam<number>;
}

/** Returns null when the first half has not ended. */
export function getHalfTimeScore({ steps }: Match): PerTeam<number> | null {
  const halfTimeStep = steps.find(({ event }) => event.type === 'PERIOD_END');
  return halfTimeStep ? getScore(halfTimeStep.before) : null;
}

/**
 * Returns the points of each playing period, which sum to the match score. Points awarded in the break count
 * toward the second half; the break is listed itself only when the second half has not started.
 */
export function getPeriodScores({ steps, state }: Match): PeriodScore[] {
  const endedPeriodStates = steps
    .filter(({ event, before }) => event.type === 'PERIOD_END' && before.period !== 'BREAK')
    .map(({ before }) => before);
  const periodStates = state.tieBreak ? endedPeriodStates : [...endedPeriodStates, state];
  return periodStates.map((periodState, index) => ({
    state: periodState,
    points: mapTeams(
      (team) => periodState.sides[team].score - (periodStates[index - 1]?.sides[team].score ?? 0),
    ),
  }));
}
