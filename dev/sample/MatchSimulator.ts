import { getMatchClockMs, getRemainingMs } from '@/logic/match/clock';
import { executeCommand, type MatchCommand } from '@/logic/match/commands';
import { SECOND_MS } from '@/logic/match/constants';
import { getNextPeriods, getRemainingTimeoutCount } from '@/logic/match/periods';
import { createMatch } from '@/logic/match/replay';
import { getPlayerIdsWithRole } from '@/logic/match/side';
import { TEAMS, type PerTeam } from '@/logic/match/team';
import type { Match } from '@/logic/match/types';
import { DEFAULT_MATCH_OPTIONS, type MatchOptions } from '@/logic/setup/matchOptions';
import { createBlankSetup, resolveMatchSetup } from '@/logic/setup/matchSetup';
import type { SavedTeam } from '@/logic/teams/savedTeam';
import seedrandom from 'seedrandom';

import { generateRaid } from './generateRaid';

const TIMEOUT_PROBABILITY = 0.05;

export interface SimulationSetup {
  seed: string;
  teams: PerTeam<SavedTeam>;
  startEpochMs: number;
  options?: Partial<MatchOptions>;
  teamAStrength?: number;
}

/** Plays a reproducible match through the real engine. Methods return `this` for chaining. */
export class MatchSimulator {
  match: Match;
  private epochMs: number;
  private readonly getRandom: () => number;

  constructor(private readonly setup: SimulationSetup) {
    const { seed, teams, startEpochMs, options } = setup;
    this.epochMs = startEpochMs;
    this.getRandom = seedrandom(seed);
    const matchSetup = {
      ...createBlankSetup({ ...DEFAULT_MATCH_OPTIONS, ...options }),
      teamNames: { A: teams.A.name, B: teams.B.name },
    };
    const context = { epochMs: startEpochMs, createId: () => this.createId() };
    this.match = createMatch(resolveMatchSetup(matchSetup, [teams.A, teams.B], context).config);
  }

  runCommands(...commands: MatchCommand[]): this {
    for (const command of commands) {
      const result = executeCommand(this.match, command, { epochMs: this.epochMs, eventId: this.createId() });
      if (!result.ok) throw new Error(`${command.type} was rejected with code ${result.error.code}`);
      this.match = result.value;
    }
    return this;
  }

  playRaids(raidCount: number): this {
    for (let index = 0; index < raidCount; index += 1) {
      this.epochMs += Math.round((18 + this.getRandom() * 20) * SECOND_MS);
      this.runCommands(generateRaid(this.match, this.setup.teamAStrength ?? 0.5, this.getRandom));
    }
    return this;
  }

  /** Plays until the period expires or the match clock reaches `maxMatchClockMs`, and then pauses. */
  playPeriod(maxMatchClockMs: number = Infinity): this {
    this.runCommands({ type: 'START_CLOCK' });
    while (
      getRemainingMs(this.match, this.epochMs) > 0 &&
      getMatchClockMs(this.match, this.epochMs) < maxMatchClockMs
    ) {
      if (this.getRandom() < TIMEOUT_PROBABILITY) this.takeTimeout();
      this.playRaids(1);
    }
    return this.runCommands({ type: 'PAUSE_CLOCK' });
  }

  startSecondHalf(): this {
    while (this.match.state.period !== 'H2') {
      const [nextPeriod = 'H2'] = getNextPeriods(this.match.config, this.match.state);
      this.runCommands({ type: 'PERIOD_END', nextPeriod });
    }
    return this;
  }

  playBothHalves(): this {
    return this.playPeriod().startSecondHalf().playPeriod();
  }

  /** Reaches `score` through score corrections. */
  correctScore(score: PerTeam<number>): this {
    for (const team of TEAMS) {
      while (this.match.state.sides[team].score !== score[team]) {
        this.runCommands({
          type: 'SCORE_CORRECTION',
          team,
          delta: this.match.state.sides[team].score < score[team] ? 1 : -1,
        });
      }
    }
    return this;
  }

  finishMatch(): Match {
    return this.runCommands({ type: 'FINISH' }).match;
  }

  /** The raiding team takes a timeout and substitutes the last player of its lineup. */
  private takeTimeout(): void {
    const { config, state } = this.match;
    const team = state.raidingTeam;
    if (getRemainingTimeoutCount(state, team) === 0) return;

    this.runCommands({ type: 'TIMEOUT', team });
    const [incomingId] = getPlayerIdsWithRole(config, state, team, 'RESERVE');
    const outgoingId = state.sides[team].lineup.at(-1);
    if (incomingId && outgoingId) this.runCommands({ type: 'SUBSTITUTION', team, incomingId, outgoingId });
    this.runCommands({ type: 'END_TIMEOUT' });
  }

  /** As long as a UUID, so that stored sizes are realistic. */
  private createId(): string {
    return Array.from({ length: 4 }, () => this.getRandom().toString(16).slice(2, 11)).join('');
  }
}
