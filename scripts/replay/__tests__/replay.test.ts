import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { mapTeams } from '@/logic/match/team';

import { runRecordings } from '../runRecordings';
import { verifyRecording } from '../verifyRecording';

const RAID = { type: 'RAID', touchedCount: 0, selfOutCount: 0, bonus: false, raiderOut: false };

const RECORDING = {
  teams: { A: 'Tigers', B: 'Hawks' },
  squads: mapTeams((team) =>
    [11, 12, 13, 14, 15, 16, 17, 18].map((jersey) => ({
      label: `${team}${jersey}`,
      jersey,
      starter: jersey < 18,
    })),
  ),
  firstRaidingTeam: 'B',
  steps: [
    {
      input: {
        ...RAID,
        team: 'B',
        raider: 'B11',
        touchedCount: 1,
        selfOutCount: 1,
        defendersOut: ['A12', 'A13'],
      },
      expected: { score: [0, 2], doOrDie: false },
    },
    { input: { ...RAID, team: 'A', raider: 'A11', bonus: true, raiderOut: true, tackler: 'B14' } },
    { input: { type: 'TIMEOUT', team: 'A' } },
    { input: { type: 'SUBSTITUTION', team: 'A', outgoing: 'A17', incoming: 'A18' } },
    { input: { type: 'PERIOD_END', period: 'H1' } },
    { input: { type: 'TIMEOUT', team: null } },
    { input: { type: 'CARD', team: 'B', player: 'B12', color: 'GREEN' } },
    { input: { type: 'TECHNICAL_POINT', team: 'A', points: 2 }, expected: { secondHalfScore: [2, 0] } },
    { input: { type: 'PERIOD_END', period: 'H2' } },
  ],
  teamTotals: {
    A: { points: 3, raidPoints: 1, extraPoints: 2, finalOnCourt: ['A18', 'A14', 'A15', 'A16'] },
    B: { points: 3, touchPoints: 1, tacklePoints: 1, extraPoints: 1 },
  },
  playerTotals: [{ player: 'B14', tacklePoints: 1 }],
};

describe('replaying recordings', () => {
  let directory: string;
  let outputLines: string[];

  function writeRecording(fileName: string, overrides: object = {}): string {
    const filePath = path.join(directory, fileName);
    writeFileSync(filePath, JSON.stringify({ ...RECORDING, ...overrides }));
    return filePath;
  }

  beforeEach(() => {
    directory = mkdtempSync(path.join(tmpdir(), 'raidbook-replay-'));
    outputLines = [];
    jest.spyOn(console, 'log').mockImplementation((line) => outputLines.push(line));
    jest.spyOn(console, 'error').mockImplementation((line) => outputLines.push(line));
  });

  afterEach(() => {
    rmSync(directory, { recursive: true });
    jest.restoreAllMocks();
    process.exitCode = undefined;
  });

  test('passes a recording whose values all match', async () => {
    await runRecordings([writeRecording('match.json')], verifyRecording);
    expect(outputLines).toEqual(['1 passed, 0 failed']);
    expect(process.exitCode).toBe(0);
  });

  test.each([
    [
      'event 4 (RAID): score is [ 0, 0 ]; expected [ 0, 1 ]',
      {
        steps: [
          { eventNumber: 4, input: { ...RAID, team: 'B', raider: 'B11' }, expected: { score: [0, 1] } },
        ],
      },
    ],
    [
      "event 1 (RAID): command was rejected with { code: 'WRONG_RAIDING_TEAM' }",
      { steps: [{ eventNumber: 1, input: { ...RAID, team: 'A', raider: 'A11' } }] },
    ],
    ['team B: points is 3; expected 4', { teamTotals: { B: { points: 4 } } }],
    ['team A: unknownField is undefined; expected 1', { teamTotals: { A: { unknownField: 1 } } }],
    ['player B11: points is 1; expected 2', { playerTotals: [{ player: 'B11', points: 2 }] }],
  ])('reports "%s"', async (expectedMessage, overrides) => {
    const filePath = writeRecording('match.json', overrides);
    await runRecordings([filePath], verifyRecording);
    expect(outputLines).toEqual([`FAIL ${filePath}: ${expectedMessage}`, '0 passed, 1 failed']);
    expect(process.exitCode).toBe(1);
  });

  test('reads only the JSON files of a directory', async () => {
    writeRecording('match.json');
    writeRecording('notes.md');
    await runRecordings([directory], verifyRecording);
    expect(outputLines).toEqual(['1 passed, 0 failed']);
  });

  test('continues after a missing file and an invalid one', async () => {
    const filePaths = [
      path.join(directory, 'missing.json'),
      writeRecording('invalid.json', { steps: null }),
      writeRecording('valid.json'),
    ];
    await runRecordings(filePaths, verifyRecording);
    expect(outputLines.at(-1)).toBe('1 passed, 2 failed');
  });

  test('exits with code 2 when there is no recording', async () => {
    await runRecordings([directory], verifyRecording);
    expect(process.exitCode).toBe(2);
  });
});
