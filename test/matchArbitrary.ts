import fc from 'fast-check';

import type { MatchCommand } from '@/logic/match/commands';
import { isEventRemovable } from '@/logic/match/editLog';
import type { RaidAction } from '@/logic/match/events';
import { canFinishMatch, getNextPeriods, getPeriodLengthMs } from '@/logic/match/periods';
import { isBonusAvailable } from '@/logic/match/raidRules';
import { getActivePlayerIds, getPlayerIdsWithRole, getSquad } from '@/logic/match/side';
import { getOpponent, TEAMS } from '@/logic/match/team';
import { getEligibleRaiderIds, isTossRequired } from '@/logic/match/tieBreak';
import type { Match, MatchConfig, MatchState } from '@/logic/match/types';

import {
  createCard,
  createEmptyRaid,
  createFailedRaid,
  createTestMatch,
  createTouchRaid,
  tryCommand,
} from './matchBuilders';

type GeneratedValue<Source> = Source extends fc.Arbitrary<infer Value> ? Value : never;

/** Random values that a `CommandFactory` resolves against the current match. */
const choicesArbitrary = fc.record({
  team: fc.constantFrom(...TEAMS),
  outcome: fc.constantFrom('EMPTY', 'SUCCESS', 'FAIL'),
  color: fc.constantFrom('GREEN', 'YELLOW', 'RED'),
  index: fc.nat(999),
  defenderIndexes: fc.shuffledSubarray([0, 1, 2, 3, 4, 5, 6], { maxLength: 4 }),
  selfOutCount: fc.constantFrom(0, 0, 0, 1, 2),
  bonus: fc.boolean(),
  flag: fc.boolean(),
  delayMs: fc.integer({ min: -5_000, max: 40_000 }),
});

type Choices = GeneratedValue<typeof choicesArbitrary>;
type CommandFactory = (match: Match, choices: Choices) => MatchCommand | MatchCommand[];

/** An empty `ids` gives an id that the engine rejects. */
function pickId(ids: readonly string[], index: number): string {
  return ids[index % ids.length] ?? 'unknown';
}

function createRaid(state: MatchState, choices: Choices): RaidAction {
  const { outcome, index, defenderIndexes, selfOutCount, flag } = choices;
  const raiderId = pickId(getEligibleRaiderIds(state), index);
  // Empty raids keep a tie-break level, so that it reaches the tosses.
  if (outcome === 'EMPTY' || (state.tieBreak && index % 10 !== 9)) return createEmptyRaid(raiderId);

  const activeIds = getActivePlayerIds(state.sides[getOpponent(state.raidingTeam)]);
  const defendersOut = defenderIndexes.flatMap((defenderIndex) => activeIds[defenderIndex] ?? []);
  const selfOutIds = defendersOut.slice(0, selfOutCount);
  const bonus = choices.bonus && isBonusAvailable(state);
  if (outcome === 'SUCCESS') return createTouchRaid(raiderId, defendersOut, { selfOutIds, bonus });
  const cause = flag ? { raiderSelfOut: true } : { tacklerId: pickId(activeIds, index) };
  return createFailedRaid(raiderId, { defendersOut: selfOutIds, selfOutIds, bonus, ...cause });
}

const createRaidOrToss: CommandFactory = ({ state }, choices) =>
  isTossRequired(state) ? { type: 'TOSS', team: choices.team } : createRaid(state, choices);

/** Levels the score where overtime or a tie-break requires it, then ends the period. */
const createPeriodEnd: CommandFactory = ({ config, state }, { flag }) => {
  const [nextPeriod = 'H2'] = getNextPeriods(config, state);
  if (!canFinishMatch(config, state)) return { type: 'PERIOD_END', nextPeriod };

  const lead = state.sides.A.score - state.sides.B.score;
  const correction: MatchCommand = { type: 'SCORE_CORRECTION', team: lead > 0 ? 'B' : 'A', delta: 1 };
  const playsOvertime = flag && config.overtimeEnabled && state.period === 'H2';
  return [
    ...Array.from({ length: Math.abs(lead) }, () => correction),
    { type: 'PERIOD_END', nextPeriod: playsOvertime ? 'OT' : 'TIE_BREAK' },
  ];
};

const OTHER_COMMAND_FACTORIES: CommandFactory[] = [
  (_, { flag }) => ({ type: flag ? 'START_CLOCK' : 'PAUSE_CLOCK' }),
  (_, { flag }) => ({ type: flag ? 'END_TIMEOUT' : 'SWAP_SIDES' }),
  (_, { flag }) => (flag ? [{ type: 'UNDO' }, { type: 'REDO' }] : { type: 'UNDO' }),
  (_, { team, flag }) => (flag ? { type: 'TIMEOUT', team } : { type: 'OFFICIAL_TIMEOUT' }),
  (_, { team, flag }) => ({ type: flag ? 'TECHNICAL_POINT' : 'TURN_CORRECTION', team }),
  (_, { team, flag }) => ({ type: 'SCORE_CORRECTION', team, delta: flag ? 1 : -1 }),
  ({ config, state }, { index }) => ({
    type: 'CLOCK_CORRECTION',
    remainingMs: (getPeriodLengthMs(config, state) * index) / 1000,
  }),
  ({ config }, { team, index, color, flag }) => {
    const squadIds = getSquad(config, team).map(({ id }) => id);
    return createCard(pickId(squadIds, index), color, flag);
  },
  ({ state }, { team, index }) => {
    const { lineup, sanctions } = state.sides[team];
    const suspendedIds = lineup.filter((playerId) => sanctions[playerId]?.type === 'SUSPENDED');
    return { type: 'SUSPENSION_END', team, playerId: pickId(suspendedIds, index) };
  },
  ({ config, state }, { team, index }) => ({
    type: 'SUBSTITUTION',
    team,
    outgoingId: pickId(state.sides[team].lineup, index),
    incomingId: pickId(getPlayerIdsWithRole(config, state, team, 'RESERVE'), index),
  }),
  ({ state }, { team, index }) => {
    const { lineup, outQueue } = state.sides[team];
    const playerId = pickId(lineup, index);
    return { type: 'COURT_CORRECTION', team, playerId, role: outQueue.includes(playerId) ? 'COURT' : 'OUT' };
  },
  ({ steps }, choices) => {
    const step = steps.filter(({ event }) => event.type === 'RAID').at(-1 - (choices.index % 3));
    return step ? { type: 'EDIT_RAID', eventId: step.event.id, raid: createRaid(step.before, choices) } : [];
  },
  ({ steps }, { index }) => {
    const eventIds = steps.filter(({ event }) => isEventRemovable(event)).map(({ event }) => event.id);
    return { type: 'REMOVE_EVENT', eventId: pickId(eventIds, index) };
  },
];

const inputArbitrary = fc.record({
  createCommands: fc.oneof(
    { weight: 3, arbitrary: fc.constant(createRaidOrToss) },
    { weight: 2, arbitrary: fc.constantFrom(...OTHER_COMMAND_FACTORIES) },
  ),
  choices: choicesArbitrary,
});

const periodInputsArbitrary = fc.array(inputArbitrary, { maxLength: 40, size: 'max' });

const laterPeriodInputsArbitrary = fc
  .tuple(choicesArbitrary, periodInputsArbitrary)
  .map(([choices, inputs]) => [{ createCommands: createPeriodEnd, choices }, ...inputs]);

const scenarioArbitrary = fc.record({
  timings: fc.constantFrom<Partial<MatchConfig>[]>(
    {},
    { format: 'WOMEN_INTL', halfSec: 900 },
    { format: 'AMATEUR', halfSec: 120, breakSec: 0, overtimeSec: 60, overtimePeriodCount: 1 },
  ),
  rules: fc.record({
    firstRaider: fc.constantFrom(...TEAMS),
    superTackleEnabled: fc.boolean(),
    doOrDieEnabled: fc.boolean(),
  }),
  firstHalfInputs: periodInputsArbitrary,
  laterPeriodInputs: fc.array(laterPeriodInputsArbitrary, { maxLength: 5 }),
  lastCommand: fc.constantFrom<MatchCommand[]>(
    { type: 'SYNCHRONIZE_CLOCK' },
    { type: 'FINISH' },
    { type: 'ABANDON' },
  ),
});

export interface MatchHistory {
  match: Match;
  /** Every accepted command. `offsetMs` is its time since `START_EPOCH_MS`. */
  transitions: { before: Match; command: MatchCommand; offsetMs: number; after: Match }[];
}

function playScenario(scenario: GeneratedValue<typeof scenarioArbitrary>): MatchHistory {
  const { timings, rules, firstHalfInputs, laterPeriodInputs, lastCommand } = scenario;
  const history: MatchHistory = { match: createTestMatch({ ...timings, ...rules }), transitions: [] };
  let offsetMs = 0;

  function recordCommand(command: MatchCommand): void {
    const result = tryCommand(history.match, command, offsetMs);
    if (!result.ok) return;
    history.transitions.push({ before: history.match, command, offsetMs, after: result.value });
    history.match = result.value;
  }

  for (const { createCommands, choices } of [...firstHalfInputs, ...laterPeriodInputs.flat()]) {
    offsetMs += choices.delayMs;
    [createCommands(history.match, choices)].flat().forEach(recordCommand);
  }
  recordCommand(lastCommand);
  return history;
}

/** Plays random commands of every event type through the engine, and skips those that it rejects. */
export const matchHistoryArbitrary: fc.Arbitrary<MatchHistory> = scenarioArbitrary.map(playScenario);

export const matchArbitrary: fc.Arbitrary<Match> = matchHistoryArbitrary.map(({ match }) => match);
