import { getMatchStatus, hasPeriodExpired } from '../match/clock';
import { getMatchOverview } from '../match/overview';
import { isDoOrDieRaid } from '../match/raidRules';
import { getTieBreakStage } from '../match/tieBreak';
import type { LeagueRules, Match, MatchState, TieBreakState } from '../match/types';

import { describeResult } from './matchText';

const TIE_BREAK_STAGE_NAMES = {
  FIVE_RAIDS: 'Five raids',
  GOLDEN_TOSS: 'Golden raid toss',
  GOLDEN_RAID: 'Golden raid',
  FINAL_TOSS: 'Final toss',
};

/** Returns null unless the match clock is stopped. */
export function describeStoppedClock(match: Match): string | null {
  if (hasPeriodExpired(match)) return 'Time up';
  return getMatchStatus(match) === 'PAUSED' && !match.state.tieBreak ? 'Paused' : null;
}

export function describeTieBreakStage(match: Match, tieBreak: TieBreakState): string {
  const { type } = getTieBreakStage(tieBreak);
  return type === 'DECIDED' ? describeResult(getMatchOverview(match)) : TIE_BREAK_STAGE_NAMES[type];
}

export function getNextRaidName(rules: LeagueRules, state: MatchState): string {
  if (state.tieBreak && getTieBreakStage(state.tieBreak).type === 'GOLDEN_RAID') return 'Golden raid';
  return isDoOrDieRaid(rules, state) ? 'Do-or-die raid' : 'Raid';
}
