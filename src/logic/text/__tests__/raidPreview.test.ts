import { createEmptyRaid, createFailedRaid, createTouchRaid } from '../../../../test/matchBuilders';
import {
  createEmptyRaids,
  playLeagueMatch,
  reduceCourt,
  START_TIE_BREAK,
} from '../../match/__tests__/scenarios';
import type { MatchCommand } from '../../match/commands';
import type { RaidAction } from '../../match/events';
import type { Team } from '../../match/team';
import { createRaidPreview, type RaidPreview } from '../raidPreview';

function previewRaid(commands: MatchCommand[], raid: RaidAction, leftTeam: Team = 'A'): RaidPreview {
  const { config, state } = playLeagueMatch(...commands);
  return createRaidPreview(config, state, raid, leftTeam);
}

describe('createRaidPreview', () => {
  test('shows Successful without a point as an empty raid', () => {
    expect(previewRaid([], createTouchRaid('A1', []))).toEqual({
      title: 'Empty raid · 0–0',
      detail: 'Nobody out.',
      pointsLabel: 'Empty raid',
      scoringTeam: 'A',
    });
  });

  test('shows the points, the outs and the revivals of a successful raid', () => {
    expect(previewRaid(reduceCourt('A', 6), createTouchRaid('A1', ['B1', 'B2'], { bonus: true }))).toEqual({
      title: '2 touches + bonus · 3–0',
      detail: 'B1 and B2 out. A7 back.',
      pointsLabel: 'Tigers +3',
      scoringTeam: 'A',
    });
  });

  test('includes a lona and lists the larger gain first', () => {
    expect(
      previewRaid(reduceCourt('A', 1), createFailedRaid('A1', { bonus: true, tacklerId: 'B4' })),
    ).toEqual({
      title: 'Tackle by B4 + bonus + lona · 1–3',
      detail: 'A1 out. Tigers all out.',
      pointsLabel: 'Hawks +3, Tigers +1',
      scoringTeam: 'B',
    });
  });

  test('shows the point that an empty do-or-die raid concedes', () => {
    expect(previewRaid(createEmptyRaids(4), createEmptyRaid('A1'))).toMatchObject({
      title: 'Empty do-or-die raid · 0–1',
      pointsLabel: 'Hawks +1',
    });
  });

  test('shows the tally and no outs in the tie-break', () => {
    expect(previewRaid(START_TIE_BREAK, createTouchRaid('A1', ['B1']))).toMatchObject({
      title: '1 touch · 1–0',
      detail: 'Only points count in the tie-break.',
    });
  });

  test('puts the score of the left team first', () => {
    expect(previewRaid([], createTouchRaid('A1', ['B1']), 'B').title).toBe('1 touch · 0–1');
  });
});
