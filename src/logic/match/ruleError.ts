import type { ActionEvent } from './events';
import type { MatchState } from './types';

export type PlayerErrorCode =
  | 'PLAYER_NOT_IN_LINEUP'
  | 'PLAYER_NOT_RESERVE'
  | 'PLAYER_OUT'
  | 'PLAYER_NOT_OUT'
  | 'PLAYER_SUSPENDED'
  | 'PLAYER_NOT_SUSPENDED'
  | 'PLAYER_SENT_OFF'
  | 'LAST_ACTIVE_PLAYER'
  | 'RAIDER_REPEATED';

export type MatchErrorCode =
  | 'MATCH_ENDED'
  | 'MATCH_NOT_ENDED'
  | 'PERIODS_REMAIN'
  | 'PERIOD_UNAVAILABLE'
  | 'SCORES_NOT_LEVEL'
  | 'IN_BREAK'
  | 'IN_TIE_BREAK'
  | 'TOSS_REQUIRED'
  | 'TOSS_NOT_REQUIRED'
  | 'TIE_BREAK_DECIDED'
  | 'WRONG_RAIDING_TEAM'
  | 'NO_ACTIVE_PLAYERS'
  | 'UNKNOWN_PLAYER'
  | 'INCONSISTENT_RAID'
  | 'BONUS_UNAVAILABLE'
  | 'NO_TIMEOUTS_LEFT'
  | 'TIMEOUT_ACTIVE'
  | 'CLOCK_RUNNING'
  | 'CLOCK_EXPIRED'
  | 'CLOCK_OUT_OF_RANGE'
  | 'NEGATIVE_SCORE'
  | 'NOTHING_TO_UNDO'
  | 'NOTHING_TO_REDO'
  | 'EVENT_NOT_EDITABLE'
  | 'EVENT_LIMIT_REACHED';

export type RuleError = ({ code: MatchErrorCode } | { code: PlayerErrorCode; playerId: string }) & {
  /** Set by replay: the logged event that is invalid, and the state that it was validated against. */
  source?: { event: ActionEvent; before: MatchState };
};
