import {
  createCard,
  createEmptyRaid,
  createFailedRaid,
  createTouchRaid,
  playMatch,
  runCommands,
  runCommandsAt,
} from '../../../../test/matchBuilders';
import type { MatchCommand } from '../commands';

import {
  createEdit,
  createEmptyRaids,
  createRemoval,
  createSubstitution,
  getRuleError,
  playLeagueMatch,
  START_OVERTIME,
  START_TIE_BREAK,
} from './scenarios';

const SIX_DEFENDER_IDS = ['B2', 'B3', 'B4', 'B5', 'B6', 'B7'];

describe('editing a raid', () => {
  test('replays later events on top', () => {
    const match = playMatch(createTouchRaid('A1', ['B2']), createTouchRaid('B1', ['A3']));
    const { state } = runCommands(match, createEdit(match, 0, createTouchRaid('A1', ['B4', 'B5'])));
    expect(state.sides).toMatchObject({
      A: { score: 2, outQueue: ['A3'] },
      B: { score: 1, outQueue: ['B5'] },
    });
  });

  test('replaces the event and keeps its id and time', () => {
    const match = runCommandsAt(5_000, playMatch({ type: 'START_CLOCK' }), createEmptyRaid('A1'));
    const { events } = runCommandsAt(60_000, match, createEdit(match, 0, createFailedRaid('A2')));
    expect(events).toEqual([{ ...match.events[0], raiderId: 'A2', outcome: 'FAIL', pointsB: 1 }]);
  });

  test('logs a lona that a later raid now causes', () => {
    const match = playMatch(createEmptyRaid('A1'), createFailedRaid('B1'), createEmptyRaid('A1'));
    const { events } = runCommands(match, createEdit(match, 0, createTouchRaid('A1', SIX_DEFENDER_IDS)));
    expect(events.map(({ seq, type }) => `${seq} ${type}`)).toEqual(['1 RAID', '2 RAID', '3 LONA', '4 RAID']);
  });

  test('deletes a lona that no longer falls', () => {
    const match = playMatch(createTouchRaid('A1', SIX_DEFENDER_IDS), createFailedRaid('B1'));
    const { events } = runCommands(match, createEdit(match, 0, createEmptyRaid('A1')));
    expect(events.map(({ type }) => type)).toEqual(['RAID', 'RAID']);
  });

  test('reverses a do-or-die out that no longer applies', () => {
    const match = playLeagueMatch(...createEmptyRaids(5));
    const { state } = runCommands(match, createEdit(match, 0, createTouchRaid('A1', [], { bonus: true })));
    expect(state.sides).toMatchObject({ A: { score: 1, outQueue: [] }, B: { score: 0 } });
  });

  test('is refused with the later event that becomes impossible', () => {
    const match = playMatch(...createEmptyRaids(2));
    expect(getRuleError(match, createEdit(match, 0, createTouchRaid('A1', ['B1'])))).toMatchObject({
      code: 'PLAYER_OUT',
      playerId: 'B1',
      source: { event: { type: 'RAID', raiderId: 'B1' } },
    });
  });

  test.each([
    ['overtime', START_OVERTIME],
    ['a tie-break', START_TIE_BREAK],
  ])('is refused when %s would start without level scores', (_, commands) => {
    const match = playMatch(createEmptyRaid('A1'), ...commands);
    expect(getRuleError(match, createEdit(match, 0, createFailedRaid('A1')))?.code).toBe('SCORES_NOT_LEVEL');
  });

  test('is not reversed by Undo', () => {
    const match = playMatch(...createEmptyRaids(2));
    const { state } = runCommands(match, createEdit(match, 0, createTouchRaid('A1', ['B7'])), {
      type: 'UNDO',
    });
    expect(state).toMatchObject({ raidingTeam: 'B', sides: { A: { score: 1 } } });
  });

  test('makes Redo unavailable', () => {
    const match = playMatch(...createEmptyRaids(2), { type: 'UNDO' });
    const editedMatch = runCommands(match, createEdit(match, 0, createEmptyRaid('A2')));
    expect(getRuleError(editedMatch, { type: 'REDO' })).toEqual({ code: 'NOTHING_TO_REDO' });
  });

  test('is refused for an event that is not a raid', () => {
    const match = playMatch({ type: 'OFFICIAL_TIMEOUT' });
    expect(getRuleError(match, createEdit(match, 0, createEmptyRaid('A1')))).toEqual({
      code: 'EVENT_NOT_EDITABLE',
    });
  });
});

describe('removing an event', () => {
  const yellowCard = createCard('B7', 'YELLOW');
  const suspensionEnd: MatchCommand = { type: 'SUSPENSION_END', team: 'B', playerId: 'B7' };

  test.each<MatchCommand>([
    createCard('B7', 'RED', true),
    { type: 'TECHNICAL_POINT', team: 'A' },
    { type: 'TIMEOUT', team: 'A' },
    { type: 'OFFICIAL_TIMEOUT' },
    createSubstitution('A', 'A7', 'A8'),
  ])('leaves no effect of a $type', (command) => {
    const match = playMatch(command, createFailedRaid('A1'));
    const { events, state } = runCommands(match, createRemoval(match, 0));
    expect(events).toMatchObject([{ type: 'RAID', seq: 1 }]);
    expect(state).toEqual(playMatch(createFailedRaid('A1')).state);
  });

  test('removes the return together with its yellow card', () => {
    const match = playMatch(yellowCard, createEmptyRaid('A1'), suspensionEnd);
    expect(runCommands(match, createRemoval(match, 0)).events).toMatchObject([{ type: 'RAID' }]);
  });

  test.each([0, 1])(
    'keeps the return when only the yellow card at index %i of two is removed',
    (stepIndex) => {
      const match = playMatch(yellowCard, yellowCard, suspensionEnd);
      expect(runCommands(match, createRemoval(match, stepIndex)).events).toMatchObject([
        { type: 'CARD' },
        { type: 'SUSPENSION_END' },
      ]);
    },
  );

  test('ends the countdown of the removed timeout', () => {
    const match = playMatch({ type: 'TIMEOUT', team: 'A' });
    expect(runCommands(match, createRemoval(match, 0)).progress.activeTimeout).toBeNull();
  });

  test('keeps the countdown of a later timeout', () => {
    const match = playMatch(
      { type: 'TIMEOUT', team: 'A' },
      { type: 'END_TIMEOUT' },
      { type: 'TIMEOUT', team: 'B' },
    );
    expect(runCommands(match, createRemoval(match, 0)).progress.activeTimeout?.team).toBe('B');
  });

  test('is refused for a substitution whose incoming player raided later', () => {
    const match = playMatch(createSubstitution('A', 'A7', 'A8'), createEmptyRaid('A8'));
    expect(getRuleError(match, createRemoval(match, 0))).toMatchObject({
      code: 'PLAYER_NOT_IN_LINEUP',
      playerId: 'A8',
    });
  });

  test.each<MatchCommand>([createEmptyRaid('A1'), { type: 'PERIOD_END', nextPeriod: 'BREAK' }])(
    'is refused for a $type',
    (command) => {
      const match = playMatch(command);
      expect(getRuleError(match, createRemoval(match, 0))).toEqual({ code: 'EVENT_NOT_EDITABLE' });
    },
  );
});
