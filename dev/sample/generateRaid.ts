import type { RaidAction } from '@/logic/match/events';
import { createRaidAction } from '@/logic/match/raidDraft';
import { doesEmptyRaidFail, isBonusAvailable } from '@/logic/match/raidRules';
import { getActivePlayerIds } from '@/logic/match/side';
import { getOpponent } from '@/logic/match/team';
import { getEligibleRaiderIds } from '@/logic/match/tieBreak';
import type { Match } from '@/logic/match/types';

const EMPTY_RAID_PROBABILITY = 0.39;
const BONUS_PROBABILITY = 0.3;
const EXTRA_TOUCH_PROBABILITY = 0.18;

/** Favours the start of `playerIds`, so that each side has leading raiders and tacklers. */
function pickPlayerId(playerIds: string[], getRandom: () => number): string {
  const playerId = playerIds[Math.floor(getRandom() ** 2.5 * playerIds.length)];
  if (playerId === undefined) throw new Error('playerIds is empty; expected at least one active player');
  return playerId;
}

/** `teamAStrength` is the probability that team A wins a raid that is not empty. */
export function generateRaid(
  { config, state }: Match,
  teamAStrength: number,
  getRandom: () => number,
): RaidAction {
  const team = state.raidingTeam;
  const raid = createRaidAction(team, pickPlayerId(getEligibleRaiderIds(state), getRandom));
  if (!doesEmptyRaidFail(config, state) && getRandom() < EMPTY_RAID_PROBABILITY) return raid;

  const defenderIds = getActivePlayerIds(state.sides[getOpponent(team)]).reverse();
  const successProbability = team === 'A' ? teamAStrength : 1 - teamAStrength;
  if (getRandom() > successProbability + 0.1) {
    return { ...raid, outcome: 'FAIL', tacklerId: pickPlayerId(defenderIds, getRandom) };
  }

  const bonus = isBonusAvailable(state) && getRandom() < BONUS_PROBABILITY;
  const touchedIds = new Set(bonus ? [] : [pickPlayerId(defenderIds, getRandom)]);
  while (getRandom() < EXTRA_TOUCH_PROBABILITY) touchedIds.add(pickPlayerId(defenderIds, getRandom));
  return { ...raid, outcome: 'SUCCESS', bonus, defendersOut: [...touchedIds] };
}
