import {
  BONUS_MIN_DEFENDER_COUNT,
  DO_OR_DIE_EMPTY_RAID_COUNT,
  SUPER_TACKLE_MAX_DEFENDER_COUNT,
} from './constants';
import type { RaidAction } from './events';
import { getCourtCount } from './side';
import { getOpponent } from './team';
import { isFiveRaidsStage } from './tieBreak';
import type { LeagueRules, MatchState, RaidRuling } from './types';

function getDefenderCount(state: MatchState): number {
  return getCourtCount(state.sides[getOpponent(state.raidingTeam)]);
}

export function isBonusAvailable(state: MatchState): boolean {
  return getDefenderCount(state) >= BONUS_MIN_DEFENDER_COUNT;
}

function isSuperTackleAvailable(rules: LeagueRules, state: MatchState): boolean {
  return rules.superTackleEnabled && getDefenderCount(state) <= SUPER_TACKLE_MAX_DEFENDER_COUNT;
}

export function isDoOrDieRaid(rules: LeagueRules, state: MatchState): boolean {
  const { consecutiveEmptyRaidCount } = state.sides[state.raidingTeam];
  return rules.doOrDieEnabled && consecutiveEmptyRaidCount >= DO_OR_DIE_EMPTY_RAID_COUNT;
}

export function doesEmptyRaidFail(rules: LeagueRules, state: MatchState): boolean {
  return isDoOrDieRaid(rules, state) || isFiveRaidsStage(state);
}

export function getTouchedIds(raid: Pick<RaidAction, 'defendersOut' | 'selfOutIds'>): string[] {
  return raid.defendersOut.filter((defenderId) => !raid.selfOutIds.includes(defenderId));
}

export function getRaidingTeamPoints(raid: Pick<RaidAction, 'defendersOut' | 'bonus'>): number {
  return raid.defendersOut.length + (raid.bonus ? 1 : 0);
}

/** A SUCCESS that scores no point is stored as EMPTY. */
export function normalizeRaid(raid: RaidAction): RaidAction {
  return raid.outcome === 'SUCCESS' && getRaidingTeamPoints(raid) === 0
    ? { ...raid, outcome: 'EMPTY' }
    : raid;
}

/** `state` is the state at the start of the raid. */
export function getRaidRuling(rules: LeagueRules, state: MatchState, raid: RaidAction): RaidRuling {
  const isForfeited = raid.outcome === 'EMPTY' && doesEmptyRaidFail(rules, state);
  const outcome = isForfeited ? 'FAIL' : raid.outcome;
  return {
    outcome,
    touchedIds: getTouchedIds(raid),
    raiderSelfOut: raid.raiderSelfOut || isForfeited,
    doOrDie: isDoOrDieRaid(rules, state),
    superTackle: outcome === 'FAIL' && isSuperTackleAvailable(rules, state),
  };
}
