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

/** Returns the points of each playing period. Points awarded in the break count toward the second half. */
export function getPeriodScores({ steps, state }: Match): PeriodScore[] {
  const endedPeriodStates = steps
    .filter(({ event }) => event.type === 'PERIOD_END')
    .map(({ before }) => before);
  const periodStates = [...endedPeriodStates, state].filter(
    ({ period }) => period !== 'BREAK' && period !== 'TIE_BREAK',
  );
  return periodStates.map((periodState, index) => ({
    state: periodState,
    points: mapTeams(
      (team) => periodState.sides[team].score - (periodStates[index - 1]?.sides[team].score ?? 0),
    ),
  }));
}
