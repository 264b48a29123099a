import { getMatchStatus } from '@/logic/match/clock';
import { convertToPlayerDraft, validateSquad } from '@/logic/setup/squadDraft';
import countBy from 'lodash/countBy';

import { START_EPOCH_MS } from '../../../test/matchBuilders';
import { createStoredValues, generateSampleData } from '../sampleData';

describe('the sample data', () => {
  const data = generateSampleData(START_EPOCH_MS);

  test('is the same on every run', () => {
    expect(generateSampleData(START_EPOCH_MS).matches.map(({ events }) => events)).toEqual(
      data.matches.map(({ events }) => events),
    );
  });

  test('has finished matches, an abandoned one and one to resume', () => {
    expect(countBy(data.matches, getMatchStatus)).toEqual({ FINISHED: 16, ABANDONED: 1, PAUSED: 1 });
  });

  test('has no event in the future', () => {
    const events = data.matches.flatMap((match) => match.events);
    expect(events.filter(({ createdAt }) => Date.parse(createdAt) > START_EPOCH_MS)).toEqual([]);
  });

  test.each(data.teams)('gives $name a valid squad', ({ players }) => {
    expect(validateSquad(players.map(convertToPlayerDraft))).toBeUndefined();
  });

  test('is stored with one event log per match', async () => {
    const keys = [...(await createStoredValues(data)).keys()];
    expect(keys.filter((key) => key.startsWith('events:'))).toHaveLength(18);
  });
});
