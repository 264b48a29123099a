import type { Team } from './team';

export type RaidOutcome = 'SUCCESS' | 'FAIL' | 'EMPTY';
export type CardColor = 'GREEN' | 'YELLOW' | 'RED';
export type NextPeriod = 'BREAK' | 'H2' | 'OT' | 'TIE_BREAK';

export interface RaidAction {
  type: 'RAID';
  team: Team;
  raiderId: string;
  outcome: RaidOutcome;
  /** Touched and self-out defenders, in out-queue order. */
  defendersOut: string[];
  /** The members of `defendersOut` who stepped out. */
  selfOutIds: string[];
  bonus: boolean;
  tacklerId: string | null;
  raiderSelfOut: boolean;
}

export interface CardAction {
  type: 'CARD';
  team: Team;
  playerId: string;
  color: CardColor;
  /** Whether the opponents receive a technical point. */
  technicalPoint: boolean;
}

export interface SubstitutionAction {
  type: 'SUBSTITUTION';
  team: Team;
  outgoingId: string;
  incomingId: string;
}

export interface CourtCorrectionAction {
  type: 'COURT_CORRECTION';
  team: Team;
  playerId: string;
  role: 'COURT' | 'OUT';
}

/** What the scorer enters. The engine derives every consequence. */
export type MatchAction =
  | RaidAction
  | CardAction
  | SubstitutionAction
  | CourtCorrectionAction
  | { type: 'TIMEOUT'; team: Team }
  | { type: 'OFFICIAL_TIMEOUT' }
  | { type: 'PERIOD_END'; nextPeriod: NextPeriod }
  | { type: 'TECHNICAL_POINT'; team: Team }
  | { type: 'SUSPENSION_END'; team: Team; playerId: string }
  | { type: 'SCORE_CORRECTION'; team: Team; delta: 1 | -1 }
  | { type: 'TURN_CORRECTION'; team: Team }
  | { type: 'CLOCK_CORRECTION'; remainingMs: number }
  | { type: 'TOSS'; team: Team };

export interface EventMetadata {
  id: string;
  matchId: string;
  /** Playing time since the start of the match, without breaks. */
  matchClockMs: number;
  createdAt: string;
}

export type ActionEvent = MatchAction & EventMetadata;

/** An entry of the stored log. Replay recomputes the points, `revived` and every LONA entry. */
export type MatchEvent = (MatchAction | { type: 'LONA'; team: Team }) &
  EventMetadata & {
    seq: number;
    pointsA: number;
    pointsB: number;
    revived: readonly string[];
    undone: boolean;
  };
