import {
  createEmptyRaid,
  createFailedRaid,
  createTouchRaid,
  playMatch,
  runCommandsAt,
  START_SECOND_HALF,
} from '../../../../test/matchBuilders';
import { createEmptyRaids, HAWKS_WIN_FIVE_RAIDS, reduceCourt } from '../../match/__tests__/scenarios';
import { calculateTimeline } from '../timeline';

describe('calculateTimeline', () => {
  const timedMatch = runCommandsAt(90_000, playMatch({ type: 'START_CLOCK' }), createTouchRaid('A1', ['B7']));

  test('plots each score change at its match minute', () => {
    const match = runCommandsAt(180_000, timedMatch, createEmptyRaid('B1'), createFailedRaid('A1'));
    expect(calculateTimeline(match)).toMatchObject({
      unit: 'MINUTE',
      points: [
        { position: 0, score: { A: 0, B: 0 } },
        { position: 1.5, score: { A: 1, B: 0 } },
        { position: 3, score: { A: 1, B: 1 } },
      ],
    });
  });

  test('extends to the time played after the last point', () => {
    expect(calculateTimeline(runCommandsAt(600_000, timedMatch, { type: 'ABANDON' })).endPosition).toBe(10);
  });

  test('marks half time once', () => {
    expect(
      calculateTimeline(runCommandsAt(1_200_000, timedMatch, ...START_SECOND_HALF)).periodBoundaries,
    ).toEqual([20]);
  });

  test('marks a lona at the score that includes it', () => {
    const match = runCommandsAt(120_000, timedMatch, ...reduceCourt('A', 1), createTouchRaid('B1', ['A1']));
    expect(calculateTimeline(match).lonas).toEqual([{ team: 'B', position: 2, score: { A: 1, B: 3 } }]);
  });

  test('never moves backwards after the clock is set back', () => {
    const match = runCommandsAt(
      90_000,
      timedMatch,
      { type: 'CLOCK_CORRECTION', remainingMs: 1_140_000 },
      createFailedRaid('B1'),
    );
    expect(calculateTimeline(match).points.map(({ position }) => position)).toEqual([0, 1.5, 1.5]);
  });

  test('counts raids when the clock was never started', () => {
    expect(calculateTimeline(playMatch(...createEmptyRaids(2), createFailedRaid('A1')))).toMatchObject({
      unit: 'RAID',
      endPosition: 3,
      points: [{ position: 0 }, { position: 3 }],
    });
  });

  test('has an axis of non-zero length without any raid', () => {
    expect(calculateTimeline(playMatch()).endPosition).toBe(1);
  });

  test('excludes the tie-break', () => {
    expect(calculateTimeline(playMatch(...HAWKS_WIN_FIVE_RAIDS)).points).toHaveLength(1);
  });
});
