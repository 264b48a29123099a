import { getRemainingMs, hasPeriodExpired } from '../match/clock';
import type { MatchCommand } from '../match/commands';
import { getMatchOverview, getWinningTeam } from '../match/overview';
import { canFinishMatch, getNextPeriods, getScore } from '../match/periods';
import { isTieBreakDecided } from '../match/tieBreak';
import type { Match } from '../match/types';

import { formatClock } from './format';
import { describeLead, describeResult, getPeriodName } from './matchText';

export interface PeriodEndChoice {
  label: string;
  command: MatchCommand;
}

/** Returns the ways to leave the current period. The first is the usual one. */
export function getPeriodEndChoices(match: Match): PeriodEndChoice[] {
  const { config, state } = match;
  const canFinish = canFinishMatch(config, state);
  const choices = getNextPeriods(config, state).map((nextPeriod): PeriodEndChoice => {
    const playLabel = nextPeriod === 'OT' ? 'Play overtime' : 'Play a tie-break';
    const endLabel = `End ${getPeriodName(config, state).toLowerCase()}`;
    return { label: canFinish ? playLabel : endLabel, command: { type: 'PERIOD_END', nextPeriod } };
  });
  if (!canFinish) return choices;
  const finishLabel = getWinningTeam(getMatchOverview(match)) ? 'Finish match' : 'Finish as a tie';
  return [...choices, { label: finishLabel, command: { type: 'FINISH' } }];
}

export function getPeriodEndTitle(match: Match): string {
  return hasPeriodExpired(match)
    ? 'Time is up'
    : `End ${getPeriodName(match.config, match.state).toLowerCase()}?`;
}

export function getPeriodEndMessage(match: Match, epochMs: number): string {
  const { config, state } = match;
  if (isTieBreakDecided(state)) return `${describeResult(getMatchOverview(match))}.`;
  if (state.tieBreak) return 'The tie-break is not decided. Finishing now records a tie.';

  const lead = describeLead(config, getScore(state));
  if (hasPeriodExpired(match)) return `${lead}. If a raid was under way at the whistle, log it first.`;
  return `${lead}, with ${formatClock(getRemainingMs(match, epochMs))} left on the clock.`;
}
