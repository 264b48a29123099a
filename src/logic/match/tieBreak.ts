import { TIE_BREAK_RAIDS_PER_TEAM } from './constants';
import { getActivePlayerIds } from './side';
import { getLeadingTeam, type Team } from './team';
import type { MatchState, TieBreakState } from './types';

const REGULAR_RAID_COUNT = 2 * TIE_BREAK_RAIDS_PER_TEAM;
const MAX_GOLDEN_RAID_COUNT = 2;

export type TieBreakMethod = 'FIVE_RAIDS' | 'GOLDEN_RAID' | 'TOSS';

export type TieBreakStage =
  | { type: 'FIVE_RAIDS' | 'GOLDEN_TOSS' | 'GOLDEN_RAID' | 'FINAL_TOSS' }
  | { type: 'DECIDED'; winner: Team; method: TieBreakMethod };

export function getTieBreakStage({ score, raids, tossWinners }: TieBreakState): TieBreakStage {
  if (raids.length < REGULAR_RAID_COUNT) return { type: 'FIVE_RAIDS' };

  const leadingTeam = getLeadingTeam(score);
  const [goldenTossWinner, finalTossWinner] = tossWinners;
  if (finalTossWinner) return { type: 'DECIDED', winner: finalTossWinner, method: 'TOSS' };
  if (!goldenTossWinner) {
    return leadingTeam
      ? { type: 'DECIDED', winner: leadingTeam, method: 'FIVE_RAIDS' }
      : { type: 'GOLDEN_TOSS' };
  }

  const goldenRaidCount = raids.length - REGULAR_RAID_COUNT;
  if (goldenRaidCount > 0 && leadingTeam) {
    return { type: 'DECIDED', winner: leadingTeam, method: 'GOLDEN_RAID' };
  }
  return { type: goldenRaidCount < MAX_GOLDEN_RAID_COUNT ? 'GOLDEN_RAID' : 'FINAL_TOSS' };
}

export function isFiveRaidsStage({ tieBreak }: MatchState): boolean {
  return tieBreak !== null && getTieBreakStage(tieBreak).type === 'FIVE_RAIDS';
}

export function isTossRequired({ tieBreak }: MatchState): boolean {
  return tieBreak !== null && ['GOLDEN_TOSS', 'FINAL_TOSS'].includes(getTieBreakStage(tieBreak).type);
}

export function isTieBreakDecided({ tieBreak }: MatchState): boolean {
  return tieBreak !== null && getTieBreakStage(tieBreak).type === 'DECIDED';
}

/** In the five raids, a raider repeats only when every other active player has raided as often. */
export function getEligibleRaiderIds(state: MatchState): string[] {
  const activeIds = getActivePlayerIds(state.sides[state.raidingTeam]);
  if (!state.tieBreak || !isFiveRaidsStage(state)) return activeIds;

  const { raids } = state.tieBreak;
  const countRaids = (playerId: string): number =>
    raids.filter(({ raiderId }) => raiderId === playerId).length;
  const minRaidCount = Math.min(...activeIds.map(countRaids));
  return activeIds.filter((playerId) => countRaids(playerId) === minRaidCount);
}
