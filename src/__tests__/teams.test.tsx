import { screen } from '@testing-library/react-native';

import {
  createEmptyRaid,
  createFailedRaid,
  createTestMatch,
  createTouchRaid,
  FINISH_FROM_FIRST_HALF,
  playMatch,
  runCommands,
  TEST_TEAMS,
} from '../../test/matchBuilders';
import { renderApp } from '../../test/renderApp';
import { enterTeamNames, getControl, pressButtons, pressControl, typeText } from '../../test/userActions';

const RAIDS = [createTouchRaid('A1', ['B1', 'B2']), createEmptyRaid('B3'), createFailedRaid('A1')];
const DATA = {
  teams: [TEST_TEAMS.A, TEST_TEAMS.B],
  matches: [
    playMatch(...RAIDS, ...FINISH_FROM_FIRST_HALF),
    runCommands(createTestMatch({ id: 'abandoned' }), ...RAIDS, { type: 'ABANDON' }),
  ],
};

describe('the Teams tab', () => {
  test('lists the teams of a match that was started', async () => {
    await renderApp('/match/new');
    await enterTeamNames();

    await pressButtons('Start', 'Back');
    await pressControl('tab', 'Teams');

    expect(getControl('button', 'Hawks. No finished matches')).toBeOnTheScreen();
  });

  test('creates a team', async () => {
    await renderApp('/teams');

    await pressButtons('New team');
    await typeText('Team name', ' Lake  Boys ');
    await pressButtons('Save team');

    expect(getControl('button', 'Lake Boys. No finished matches')).toBeOnTheScreen();
  });

  test('refuses the name of another team', async () => {
    await renderApp('/team/tigers/edit', DATA);

    await typeText('Team name', 'HAWKS');

    expect(screen.getByRole('alert')).toHaveTextContent('Another team has this name');
    expect(getControl('button', 'Save team')).toBeDisabled();
  });

  test('keeps the record of a renamed team', async () => {
    await renderApp('/teams', DATA);

    await pressButtons(/^Tigers\./, 'Edit squad');
    await typeText('Team name', 'Lions');
    await pressButtons('Save team', 'Back');

    expect(getControl('button', 'Lions. Won 1')).toBeOnTheScreen();
  });

  test('deletes a team and keeps its matches', async () => {
    await renderApp('/teams', DATA);

    await pressButtons(/^Tigers\./, 'Edit squad', 'Delete team', 'Delete');

    expect(screen.queryByText('Tigers')).not.toBeOnTheScreen();
    await pressControl('tab', 'Home');
    expect(getControl('button', /^Tigers 2, Hawks 1/)).toBeOnTheScreen();
  });
});

describe('a team page', () => {
  test('totals finished matches only', async () => {
    await renderApp('/team/tigers', DATA);

    expect(screen.getByLabelText('Played 1')).toBeOnTheScreen();
    expect(getControl('button', 'A1, Played 1, Raids 2, Tackles 0, Points 2')).toBeOnTheScreen();
  });

  test('leads to the matches against one opponent', async () => {
    await renderApp('/team/tigers', DATA);

    await pressButtons('Hawks, points difference +1');

    expect(getControl('button', /^Tigers 2, Hawks 1/)).toBeOnTheScreen();
  });

  test('drops a match that is reopened', async () => {
    await renderApp('/team/tigers', DATA);

    await pressButtons(/^Hawks,/, /^Tigers 2, Hawks 1/, 'Match menu', 'Reopen match', 'Back');

    expect(getControl('button', 'A1, Played 0, Raids 0, Tackles 0, Points 0')).toBeOnTheScreen();
  });

  test('leads to a player page with the success rate and a chart', async () => {
    await renderApp('/team/tigers', DATA);

    await pressButtons(/^A1,/);

    expect(screen.getByLabelText('Raid success rate: 50%')).toBeOnTheScreen();
    expect(getControl('img', 'Points per match, oldest first: 2')).toBeOnTheScreen();
  });
});
