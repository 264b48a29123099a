import { screen } from '@testing-library/react-native';

import { createTestMatch, FINISH_FROM_FIRST_HALF, runCommands, TEST_TEAMS } from '../../test/matchBuilders';
import { renderApp, restartApp } from '../../test/renderApp';
import { pressHardwareBack } from '../../test/systemEvents';
import {
  enterTeamNames,
  getControl,
  getListedPlayers,
  pressButtons,
  pressControl,
  typeText,
} from '../../test/userActions';

async function openSquadEditor() {
  await renderApp('/match/new');
  await enterTeamNames();
  await pressButtons(/^Team A squad/);
}

describe('the form', () => {
  test('shows no error until it is edited, and says why Start is disabled', async () => {
    await renderApp('/match/new');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
    expect(screen.getByText('Enter both team names to start')).toBeOnTheScreen();
  });

  test('refuses names that differ only in case and spaces', async () => {
    await renderApp('/match/new');

    await enterTeamNames('Tigers', ' tigers ');

    expect(screen.getByRole('alert')).toHaveTextContent('The two teams need different names');
    expect(getControl('button', 'Start')).toBeDisabled();
  });

  test('starts an Amateur match with the stepped half length and the chosen first raider', async () => {
    await renderApp('/match/new');
    await enterTeamNames();

    await pressControl('radio', 'Amateur');
    await pressControl('radio', 'Hawks');
    await pressButtons('Increase half length', 'Increase half length', 'Start');

    expect(screen.getByRole('timer')).toHaveTextContent('12:00');
    expect(getControl('button', 'Raid · Hawks')).toBeEnabled();
  });

  test('remembers the league rules of the last match', async () => {
    const services = await renderApp('/match/new');
    await enterTeamNames();
    await pressControl('switch', 'Super tackle');
    await pressButtons('Start');

    await restartApp(services);
    await pressButtons('New match');

    expect(getControl('switch', 'Super tackle')).toBeChecked();
    expect(getControl('switch', 'Do-or-die raid')).not.toBeChecked();
  });

  test('keeps typed names when the user declines to discard them', async () => {
    await renderApp('/match/new');
    await enterTeamNames();

    await pressButtons('Back', 'Keep editing');

    expect(screen.getByLabelText('Team A name')).toHaveDisplayValue('Tigers');
  });

  test('refuses a new match at the limit of 3,000', async () => {
    const keys = Array.from({ length: 3000 }, (_, index) => `match:${index}`);
    await renderApp('/match/new', { values: Object.fromEntries(keys.map((key) => [key, '{}'])) });

    await enterTeamNames();

    expect(screen.getByText(/^Raidbook holds up to 3,000 matches/)).toBeOnTheScreen();
    expect(getControl('button', 'Start')).toBeDisabled();
  });

  test('closes when the user discards it', async () => {
    await renderApp('/match/new');
    await enterTeamNames();

    await pressButtons('Back', 'Discard');

    expect(screen.getByText('No matches yet')).toBeOnTheScreen();
  });
});

describe('the squad editor', () => {
  test('puts a typed player on court and an added one in the reserves', async () => {
    await openSquadEditor();

    await typeText('Player 1 name', ' Arjun ');
    await typeText('Player 1 jersey number', '७');
    await pressButtons('Add player', 'Done', 'Start');

    expect(getControl('button', 'Arjun, number 7')).toBeEnabled();
    await pressButtons('Squads');
    expect(getListedPlayers('Reserves: Tigers')).toEqual(['A8']);
  });

  test('refuses a duplicate jersey', async () => {
    await openSquadEditor();

    await typeText('Player 1 jersey number', '7');
    await typeText('Player 2 jersey number', '07');

    expect(screen.getByRole('alert')).toHaveTextContent('Jersey 7 is already taken');
    expect(getControl('button', 'Done')).toBeDisabled();
  });

  test('leaves Start disabled when Android back closes it with six starters', async () => {
    await openSquadEditor();

    await pressControl('switch', 'Player 1 starts');
    await pressHardwareBack();

    expect(screen.getByRole('alert')).toHaveTextContent('Pick 1 more starter');
    expect(getControl('button', 'Start')).toBeDisabled();
  });

  test('shows pasted players for review and names the line that it could not use', async () => {
    await openSquadEditor();

    await pressButtons('Paste a squad');
    await typeText('Squad list', '7 Arjun\nKiran - 3\n7 Dev');
    await pressButtons('Use 2 players');

    expect(screen.getByLabelText('Player 2 name')).toHaveDisplayValue('Kiran');
    expect(screen.getByRole('alert')).toHaveTextContent(/Line 3, “7 Dev”, repeats jersey 7/);
  });

  test('keeps pasted text when the user goes back and returns', async () => {
    await openSquadEditor();
    await pressButtons('Paste a squad');
    await typeText('Squad list', '7 Arjun');

    await pressButtons('Back', /^Team A squad/);

    expect(screen.getByLabelText('Squad list')).toHaveDisplayValue('7 Arjun');
  });

  test('restores the typed squad on Undo paste', async () => {
    await openSquadEditor();
    await typeText('Player 1 name', 'Manoj');
    await pressButtons('Paste a squad');
    await typeText('Squad list', 'Arjun');

    await pressButtons('Use 1 player', /Undo paste/);

    expect(screen.getByLabelText('Player 1 name')).toHaveDisplayValue('Manoj');
  });
});

describe('saved teams', () => {
  const teams = [TEST_TEAMS.A, TEST_TEAMS.B];

  test('start a repeat fixture in four taps from Home', async () => {
    await renderApp('/', { teams });

    await pressButtons('New match', 'Use saved team Tigers', 'Use saved team Hawks', 'Start');

    await pressButtons('Squads');
    expect(getListedPlayers('Reserves: Hawks')).toEqual(['B8', 'B9']);
  });

  test('are recognized by a typed name in another case', async () => {
    await renderApp('/match/new', { teams });

    await typeText('Team A name', ' TIGERS');

    expect(getControl('button', 'Team A squad, 9 players')).toBeOnTheScreen();
  });

  test('keep their own squad when their name replaces a team whose squad was edited', async () => {
    await renderApp('/match/new', { teams });
    await pressButtons('Use saved team Tigers', /^Team A squad/, 'Add player', 'Done');

    await enterTeamNames('Hawks', 'Tigers');
    await pressButtons('Start', 'Squads');

    expect(getListedPlayers('Reserves: Hawks')).toEqual(['B8', 'B9']);
  });

  test('keep their squad when only auto-named players were added before the name was typed', async () => {
    await renderApp('/match/new', { teams });
    await pressButtons(/^Team A squad/, 'Add player', 'Done');

    await typeText('Team A name', 'Tigers');

    expect(getControl('button', 'Team A squad, 9 players')).toBeOnTheScreen();
  });

  test('fill the form on Rematch, with the same rules', async () => {
    const match = runCommands(createTestMatch({ doOrDieEnabled: true }), ...FINISH_FROM_FIRST_HALF);
    await renderApp('/match/match-1/summary', { teams, matches: [match] });

    await pressButtons('Rematch');

    expect(screen.getByLabelText('Team B name')).toHaveDisplayValue('Hawks');
    expect(getControl('switch', 'Do-or-die raid')).toBeChecked();
  });
});
