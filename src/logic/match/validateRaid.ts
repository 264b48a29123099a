import type { RaidAction } from './events';
import { getRaidingTeamPoints, getTouchedIds, isBonusAvailable } from './raidRules';
import type { RuleError } from './ruleError';
import { hasActivePlayer } from './side';
import { getOpponent, type Team } from './team';
import { getEligibleRaiderIds, isTieBreakDecided, isTossRequired } from './tieBreak';
import type { MatchState, SideState } from './types';
import { validateActivePlayer } from './validatePlayer';

/** Checks that `state` allows a raid by anyone. */
export function validateRaidAvailability(state: MatchState): RuleError | null {
  if (state.period === 'BREAK') return { code: 'IN_BREAK' };
  if (isTossRequired(state)) return { code: 'TOSS_REQUIRED' };
  if (isTieBreakDecided(state)) return { code: 'TIE_BREAK_DECIDED' };
  if (!hasActivePlayer(state.sides.A) || !hasActivePlayer(state.sides.B)) {
    return { code: 'NO_ACTIVE_PLAYERS' };
  }
  return null;
}

export function canTeamRaid(state: MatchState, team: Team): boolean {
  return state.raidingTeam === team && validateRaidAvailability(state) === null;
}

function isRaidConsistent(raid: RaidAction): boolean {
  const { outcome, defendersOut, selfOutIds, tacklerId, raiderSelfOut } = raid;
  if (defendersOut.some((defenderId, index) => defendersOut.indexOf(defenderId) !== index)) return false;
  if (selfOutIds.some((defenderId) => !defendersOut.includes(defenderId))) return false;
  if (outcome === 'FAIL') return getTouchedIds(raid).length === 0 && !(raiderSelfOut && tacklerId !== null);
  const expectedOutcome = getRaidingTeamPoints(raid) > 0 ? 'SUCCESS' : 'EMPTY';
  return outcome === expectedOutcome && !raiderSelfOut && tacklerId === null;
}

function validateRaider(state: MatchState, { team, raiderId }: RaidAction): RuleError | null {
  if (team !== state.raidingTeam) return { code: 'WRONG_RAIDING_TEAM' };
  const error = validateActivePlayer(state.sides[team], raiderId);
  if (error || !state.tieBreak) return error;
  return getEligibleRaiderIds(state).includes(raiderId)
    ? null
    : { code: 'RAIDER_REPEATED', playerId: raiderId };
}

function validateDefenders(side: SideState, { defendersOut, tacklerId }: RaidAction): RuleError | null {
  for (const defenderId of defendersOut) {
    const error = validateActivePlayer(side, defenderId);
    if (error) return error;
  }
  return tacklerId === null ? null : validateActivePlayer(side, tacklerId);
}

export function validateRaid(state: MatchState, raid: RaidAction): RuleError | null {
  if (!isRaidConsistent(raid)) return { code: 'INCONSISTENT_RAID' };
  return (
    validateRaidAvailability(state) ??
    validateRaider(state, raid) ??
    validateDefenders(state.sides[getOpponent(raid.team)], raid) ??
    (raid.bonus && !isBonusAvailable(state) ? { code: 'BONUS_UNAVAILABLE' } : null)
  );
}
