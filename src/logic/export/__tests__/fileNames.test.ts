import { createTestMatch } from '../../../../test/matchBuilders';
import { getBackupBaseName, getMatchBaseName } from '../fileNames';

describe('getMatchBaseName', () => {
  test.each([
    ['Tigers', 'Tigers'],
    ['a/b', 'a b'],
    ['..\\..\\x', 'x'],
    ['<b>A&B</b>', 'b A&B b'],
    ['100% #1?', '100 1'],
    ['***', 'Team'],
    ['पुणेरी पलटन', 'पुणेरी पलटन'],
  ])('writes the team %j as %j', (teamAName, expectedName) => {
    expect(getMatchBaseName(createTestMatch({ teamAName }).config)).toBe(
      `${expectedName} v Hawks 2027-01-09`,
    );
  });

  test.each(['x', 'किं', '🐯'])(
    'leaves 40 of 255 bytes for a suffix when both names are 30 × %s',
    (character) => {
      const name = character.repeat(30);
      expect(
        Buffer.byteLength(getMatchBaseName(createTestMatch({ teamAName: name, teamBName: name }).config)),
      ).toBeLessThanOrEqual(215);
    },
  );
});

describe('getBackupBaseName', () => {
  test.each(['2027-01-09T00:00', '2027-01-09T23:59'])('uses the local date at %s', (localTime) => {
    expect(getBackupBaseName(Date.parse(localTime))).toBe('Raidbook backup 2027-01-09');
  });
});
