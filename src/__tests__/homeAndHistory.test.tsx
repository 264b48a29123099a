import { fireEvent, screen } from '@testing-library/react-native';

import {
  createTestMatch,
  FINISH_FROM_FIRST_HALF,
  playMatch,
  runCommands,
  START_EPOCH_MS,
} from '../../test/matchBuilders';
import { createTestServices, launchApp, renderApp, renderMatch } from '../../test/renderApp';
import { advanceTime, runUserAction } from '../../test/systemEvents';
import { getControl, pressButtons, typeText } from '../../test/userActions';

const CREATIVE = {
  imageUri: 'data:image/png;base64,',
  altText: 'Mat shoes',
  targetUrl: 'https://example.com/',
};

function createFinishedMatch(teamAName: string, daysAgo: number) {
  const createdAt = new Date(START_EPOCH_MS - daysAgo * 86_400_000).toISOString();
  return runCommands(
    createTestMatch({ id: `match-${daysAgo}`, teamAName, createdAt }),
    ...FINISH_FROM_FIRST_HALF,
  );
}

function getListedTeamNames() {
  const cards = screen.queryAllByRole('button', { name: /, Hawks 0\./ });
  return cards.map((card) => card.props.accessibilityLabel.split(' 0,')[0]);
}

describe('Home', () => {
  test('lists the last five finished matches', async () => {
    await renderApp('/', { matches: ['U', 'V', 'W', 'X', 'Y', 'Z'].map(createFinishedMatch) });

    expect(getListedTeamNames()).toEqual(['U', 'V', 'W', 'X', 'Y']);
  });

  test('has a Resume card for each unfinished match, in the break too', async () => {
    const matches = [
      createTestMatch({ id: 'other' }),
      playMatch({ type: 'PERIOD_END', nextPeriod: 'BREAK' }),
    ];
    await renderApp('/', { matches });

    expect(screen.getAllByRole('button', { name: 'Resume match' })).toHaveLength(2);
  });
});

describe('the ad banner', () => {
  test('shows a loaded creative', async () => {
    const services = await createTestServices();
    services.adProvider.load.mockResolvedValue(CREATIVE);

    await launchApp(services);

    expect(getControl('link', 'Advertisement: Mat shoes')).toBeOnTheScreen();
  });

  test.each([
    ['null', () => Promise.resolve(null)],
    ['rejected', () => Promise.reject(new Error('Network request failed'))],
    ['slow', () => new Promise<typeof CREATIVE>((resolve) => setTimeout(() => resolve(CREATIVE), 4000))],
  ])('stays collapsed when the load is %s', async (_, loadCreative) => {
    const services = await createTestServices();
    services.adProvider.load.mockImplementation(loadCreative);

    await launchApp(services);
    await advanceTime(5000);

    expect(screen.queryByLabelText(/^Advertisement/)).not.toBeOnTheScreen();
  });

  test('does not load while another screen covers Home', async () => {
    const { adProvider } = await renderMatch();

    expect(adProvider.load).not.toHaveBeenCalled();
  });
});

describe('History', () => {
  const matches = [createFinishedMatch('पुणेरी पलटण', 20), createFinishedMatch('Águias', 0)];

  function requestDeletion(name: RegExp) {
    const event = { nativeEvent: { actionName: 'delete' } };
    return runUserAction(() => fireEvent(getControl('button', name), 'accessibilityAction', event));
  }

  test('says where finished matches will appear', async () => {
    await renderApp('/history');

    expect(screen.getByText('Finished matches appear here')).toBeOnTheScreen();
  });

  test('groups matches by month, newest first', async () => {
    await renderApp('/history', { matches });

    const texts = screen.getAllByText(/^(\w+ 202\d|Águias|पुणेरी पलटण)$/).map(({ props }) => props.children);
    expect(texts).toEqual(['January 2027', 'Águias', 'December 2026', 'पुणेरी पलटण']);
  });

  test('marks ties and abandoned matches', async () => {
    await renderApp('/history', {
      matches: [createFinishedMatch('Lions', 3), playMatch({ type: 'ABANDON' })],
    });

    expect(getControl('button', /^Lions 0/)).toHaveTextContent(/Tie/);
    expect(getControl('button', /^Tigers 0/)).toHaveTextContent(/Abandoned/);
  });

  test.each([
    [' AGUI ', 'Águias'],
    ['पलटण', 'पुणेरी पलटण'],
  ])('finds "%s" in "%s"', async (query, expectedName) => {
    await renderApp('/history', { matches });

    await typeText('Search by team name', query);

    expect(getListedTeamNames()).toEqual([expectedName]);
  });

  test('says when a search has no results', async () => {
    await renderApp('/history', { matches });

    await typeText('Search by team name', 'zebras');

    expect(screen.getByText('No results')).toBeOnTheScreen();
  });

  test('deletes a match through the accessibility action, after a confirmation', async () => {
    await renderApp('/history', { matches });

    await requestDeletion(/^Águias 0/);
    await pressButtons('Delete match');

    expect(getListedTeamNames()).toEqual(['पुणेरी पलटण']);
  });

  test('keeps the match when the deletion is cancelled', async () => {
    await renderApp('/history', { matches });

    await requestDeletion(/^Águias 0/);
    await pressButtons('Cancel');

    expect(getListedTeamNames()).toHaveLength(2);
  });
});
