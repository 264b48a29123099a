import { MAX_EVENT_COUNT } from '../limits';
import { getEventRemainingMs } from '../match/clock';
import { BONUS_MIN_DEFENDER_COUNT } from '../match/constants';
import { getPeriodLengthMs } from '../match/periods';
import type { MatchErrorCode, PlayerErrorCode, RuleError } from '../match/ruleError';
import type { MatchConfig, ReplayStep } from '../match/types';

import { describeAction } from './eventText';
import { formatClock, formatCount } from './format';
import { formatPlayerName, getPeriodLabel } from './matchText';

const PLAYER_ERROR_PREDICATES: Record<PlayerErrorCode, string> = {
  PLAYER_NOT_IN_LINEUP: 'is a reserve',
  PLAYER_NOT_RESERVE: 'is already playing',
  PLAYER_OUT: 'is out',
  PLAYER_NOT_OUT: 'is not out',
  PLAYER_SUSPENDED: 'has a yellow card to serve',
  PLAYER_NOT_SUSPENDED: 'is not suspended',
  PLAYER_SENT_OFF: 'has been sent off',
  LAST_ACTIVE_PLAYER: 'is the last player on court',
  RAIDER_REPEATED: 'has already raided in the tie-break',
};

const MATCH_ERROR_MESSAGES: Record<MatchErrorCode, string> = {
  MATCH_ENDED: 'This match has ended',
  MATCH_NOT_ENDED: 'This match is still open',
  PERIODS_REMAIN: 'There is another period to play',
  PERIOD_UNAVAILABLE: 'That period cannot start now',
  SCORES_NOT_LEVEL: 'Overtime and tie-breaks need level scores',
  IN_BREAK: 'Not during the break',
  IN_TIE_BREAK: 'Not during the tie-break',
  TOSS_REQUIRED: 'The toss comes first',
  TOSS_NOT_REQUIRED: 'No toss is needed',
  TIE_BREAK_DECIDED: 'The tie-break is decided',
  WRONG_RAIDING_TEAM: 'It is the other team’s raid',
  NO_ACTIVE_PLAYERS: 'No raids until a player returns',
  UNKNOWN_PLAYER: 'That player is not in the squad',
  INCONSISTENT_RAID: 'The outcome does not fit the players picked',
  BONUS_UNAVAILABLE: `Bonus needs ${BONUS_MIN_DEFENDER_COUNT} defenders`,
  NO_TIMEOUTS_LEFT: 'No timeouts left',
  TIMEOUT_ACTIVE: 'A timeout is under way',
  CLOCK_RUNNING: 'Pause the clock first',
  CLOCK_EXPIRED: 'Time is up',
  CLOCK_OUT_OF_RANGE: 'That is longer than this period',
  NEGATIVE_SCORE: 'A score cannot go below 0',
  NOTHING_TO_UNDO: 'Nothing to undo',
  NOTHING_TO_REDO: 'Nothing to redo',
  EVENT_NOT_EDITABLE: 'That entry cannot be changed',
  EVENT_LIMIT_REACHED: `A match holds up to ${formatCount(MAX_EVENT_COUNT, 'event')}. Finish or abandon this one`,
};

/** Returns a user-facing phrase without final punctuation. */
export function describeRuleError(config: MatchConfig, error: RuleError): string {
  if (!('playerId' in error)) return MATCH_ERROR_MESSAGES[error.code];
  if (!config.players.some(({ id }) => id === error.playerId)) return MATCH_ERROR_MESSAGES.UNKNOWN_PLAYER;
  return `${formatPlayerName(config, error.playerId)} ${PLAYER_ERROR_PREDICATES[error.code]}`;
}

/** Returns the time left at the event, or an empty string in a period without a match clock. */
export function formatEventClock(config: MatchConfig, step: Pick<ReplayStep, 'event' | 'before'>): string {
  return getPeriodLengthMs(config, step.before) === 0 ? '' : formatClock(getEventRemainingMs(config, step));
}

/** Example: “Arjun touched Hari” (H2 0:12). */
export function formatEventReference(
  config: MatchConfig,
  step: Pick<ReplayStep, 'event' | 'before'>,
): string {
  const time = `${getPeriodLabel(config, step.before)} ${formatEventClock(config, step)}`.trim();
  return `“${describeAction(config, step.before, step.event)}” (${time})`;
}
