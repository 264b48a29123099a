import type {
  CardAction,
  CourtCorrectionAction,
  MatchAction,
  NextPeriod,
  SubstitutionAction,
} from './events';
import {
  getNextPeriods,
  getPeriodLengthMs,
  getRemainingTimeoutCount,
  getRunningScore,
  isScoreLevel,
} from './periods';
import type { RuleError } from './ruleError';
import { getActivePlayerIds, getPlayerRole } from './side';
import { isTossRequired } from './tieBreak';
import type { MatchConfig, MatchState } from './types';
import { validateActivePlayer, validateSquadMember, validateUnsanctionedPlayer } from './validatePlayer';
import { validateRaid } from './validateRaid';

/** Checks that the current period has a match clock. */
export function validateTimedPeriod({ period }: MatchState): RuleError | null {
  if (period === 'BREAK') return { code: 'IN_BREAK' };
  return period === 'TIE_BREAK' ? { code: 'IN_TIE_BREAK' } : null;
}

function validateSubstitution(
  config: MatchConfig,
  state: MatchState,
  action: SubstitutionAction,
): RuleError | null {
  const { team, outgoingId, incomingId } = action;
  const side = state.sides[team];
  if (!side.lineup.includes(outgoingId)) return { code: 'PLAYER_NOT_IN_LINEUP', playerId: outgoingId };
  if (side.lineup.includes(incomingId)) return { code: 'PLAYER_NOT_RESERVE', playerId: incomingId };
  return (
    validateSquadMember(config, team, incomingId) ??
    validateUnsanctionedPlayer(side, outgoingId) ??
    validateUnsanctionedPlayer(side, incomingId)
  );
}

function validateCard(
  config: MatchConfig,
  state: MatchState,
  { team, playerId }: CardAction,
): RuleError | null {
  if (state.sides[team].sanctions[playerId]?.type === 'SENT_OFF') {
    return { code: 'PLAYER_SENT_OFF', playerId };
  }
  return validateSquadMember(config, team, playerId);
}

function validateCourtCorrection(state: MatchState, action: CourtCorrectionAction): RuleError | null {
  const { team, playerId, role } = action;
  const side = state.sides[team];
  if (state.tieBreak) return { code: 'IN_TIE_BREAK' };
  if (role === 'COURT') {
    return getPlayerRole(side, playerId) === 'OUT' ? null : { code: 'PLAYER_NOT_OUT', playerId };
  }
  return (
    validateActivePlayer(side, playerId) ??
    (getActivePlayerIds(side).length === 1 ? { code: 'LAST_ACTIVE_PLAYER', playerId } : null)
  );
}

function validatePeriodEnd(config: MatchConfig, state: MatchState, nextPeriod: NextPeriod): RuleError | null {
  if (getNextPeriods(config, state).includes(nextPeriod)) return null;
  const requiresLevelScore = nextPeriod === 'OT' || nextPeriod === 'TIE_BREAK';
  return { code: requiresLevelScore && !isScoreLevel(state) ? 'SCORES_NOT_LEVEL' : 'PERIOD_UNAVAILABLE' };
}

/** Checks an action against the state of the log. The result never depends on the time. */
export function validateAction(
  config: MatchConfig,
  state: MatchState,
  action: MatchAction,
): RuleError | null {
  switch (action.type) {
    case 'RAID':
      return validateRaid(state, action);
    case 'SUBSTITUTION':
      return validateSubstitution(config, state, action);
    case 'CARD':
      return validateCard(config, state, action);
    case 'COURT_CORRECTION':
      return validateCourtCorrection(state, action);
    case 'PERIOD_END':
      return validatePeriodEnd(config, state, action.nextPeriod);
    case 'TIMEOUT':
      return (
        validateTimedPeriod(state) ??
        (getRemainingTimeoutCount(state, action.team) > 0 ? null : { code: 'NO_TIMEOUTS_LEFT' })
      );
    case 'OFFICIAL_TIMEOUT':
    case 'TURN_CORRECTION':
      return validateTimedPeriod(state);
    case 'CLOCK_CORRECTION': {
      const isInRange = action.remainingMs >= 0 && action.remainingMs <= getPeriodLengthMs(config, state);
      return validateTimedPeriod(state) ?? (isInRange ? null : { code: 'CLOCK_OUT_OF_RANGE' });
    }
    case 'SUSPENSION_END': {
      const isSuspended = state.sides[action.team].sanctions[action.playerId]?.type === 'SUSPENDED';
      return isSuspended ? null : { code: 'PLAYER_NOT_SUSPENDED', playerId: action.playerId };
    }
    case 'SCORE_CORRECTION':
      return getRunningScore(state)[action.team] + action.delta < 0 ? { code: 'NEGATIVE_SCORE' } : null;
    case 'TOSS':
      return isTossRequired(state) ? null : { code: 'TOSS_NOT_REQUIRED' };
    case 'TECHNICAL_POINT':
      return null;
  }
}
