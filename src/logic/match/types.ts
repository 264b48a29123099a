import type { ActionEvent, MatchEvent, RaidOutcome } from './events';
import type { PerTeam, Team } from './team';

export type MatchFormat = 'MEN_INTL' | 'WOMEN_INTL' | 'AMATEUR';
export type MatchStatus = 'SETUP' | 'LIVE' | 'PAUSED' | 'BREAK' | 'FINISHED' | 'ABANDONED';
export type Period = 'H1' | 'BREAK' | 'H2' | 'OT' | 'TIE_BREAK';
export type PlayerRole = 'COURT' | 'OUT' | 'RESERVE';

export interface Player {
  /** Unique within the match. */
  id: string;
  team: Team;
  label: string;
  jersey: number | null;
  starter: boolean;
  /** The player's id in a saved team; null for an auto-named player. */
  savedPlayerId: string | null;
}

export interface MatchTimings {
  halfSec: number;
  breakSec: number;
  overtimeEnabled: boolean;
  overtimeSec: number;
  overtimePeriodCount: number;
}

export interface LeagueRules {
  superTackleEnabled: boolean;
  doOrDieEnabled: boolean;
}

/** Fixed at creation. The rules are copied here, so a changed preset never changes a stored result. */
export interface MatchConfig extends MatchTimings, LeagueRules {
  id: string;
  teamAId: string;
  teamBId: string;
  teamAName: string;
  teamBName: string;
  format: MatchFormat;
  firstRaider: Team;
  createdAt: string;
  players: Player[];
}

export interface ActiveTimeout {
  team: Team;
  startEpochMs: number;
  wasClockRunning: boolean;
}

export interface RedoEntry {
  eventId: string;
  /** The clock at the time of the Undo, which a redone PERIOD_END restores. */
  elapsedInPeriodMs: number;
}

/** The mutable values that the event log does not determine. */
export interface MatchProgress {
  /** The time at which `elapsedInPeriodMs` was sampled; null while the clock is paused. */
  periodStartEpochMs: number | null;
  elapsedInPeriodMs: number;
  activeTimeout: ActiveTimeout | null;
  ending: { status: 'FINISHED' | 'ABANDONED'; finishedAt: string } | null;
  redoStack: RedoEntry[];
  sidesSwapped: boolean;
}

export type Sanction =
  { type: 'SUSPENSION_PENDING' } | { type: 'SUSPENDED'; startClockMs: number } | { type: 'SENT_OFF' };

export interface SideState {
  score: number;
  lonaCount: number;
  /** The seven players who are not reserves, indexed by court position. */
  lineup: readonly string[];
  outQueue: readonly string[];
  sanctions: Readonly<Record<string, Sanction | undefined>>;
  consecutiveEmptyRaidCount: number;
  periodTimeoutCount: number;
}

export interface TieBreakRaid {
  team: Team;
  raiderId: string;
  points: PerTeam<number>;
}

export interface TieBreakState {
  readonly score: Readonly<PerTeam<number>>;
  readonly raids: readonly TieBreakRaid[];
  /** The winner of the golden-raid toss, then the winner of the final toss. */
  readonly tossWinners: readonly Team[];
}

/** Derived from the event log alone. */
export interface MatchState {
  period: Period;
  /** The number of overtime periods started. */
  overtimeNumber: number;
  periodStartClockMs: number;
  periodStartedAt: string;
  raidingTeam: Team;
  /** Null before the first raid. Differs from `firstRaider` when the turn was corrected before that raid. */
  openingTeam: Team | null;
  sides: PerTeam<SideState>;
  tieBreak: TieBreakState | null;
}

/** A raid as the rules score it. An empty do-or-die raid is entered as EMPTY and ruled FAIL. */
export interface RaidRuling {
  outcome: RaidOutcome;
  touchedIds: string[];
  raiderSelfOut: boolean;
  doOrDie: boolean;
  superTackle: boolean;
}

export interface Lona {
  /** The team that scores. */
  team: Team;
  technicalPoints: number;
  revived: readonly string[];
}

export interface EventResult {
  /** Excludes the points of `lonas`. */
  points: PerTeam<number>;
  revived: readonly string[];
  ruling: RaidRuling | null;
  lonas: Lona[];
}

export interface ReplayStep extends EventResult {
  event: ActionEvent;
  before: MatchState;
  after: MatchState;
}

export interface MatchRecord {
  config: MatchConfig;
  progress: MatchProgress;
  events: MatchEvent[];
}

export interface Match extends MatchRecord {
  state: MatchState;
  /** One step per scorer action that is not undone. */
  steps: ReplayStep[];
}
