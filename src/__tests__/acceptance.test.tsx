import { screen } from '@testing-library/react-native';

import { createEmptyRaid, createTouchRaid, playMatch, START_SECOND_HALF } from '../../test/matchBuilders';
import { renderApp, renderMatch } from '../../test/renderApp';
import { advanceTime, suspendApp } from '../../test/systemEvents';
import {
  enterTeamNames,
  getControl,
  getDisplayedScore,
  getListedPlayers,
  logFailedRaid,
  logTouchRaid,
  pressButtons,
  pressControl,
  typeText,
} from '../../test/userActions';

const ONE_DEFENDER_LEFT = [
  createTouchRaid('A1', ['B1', 'B2', 'B3', 'B4', 'B5', 'B6']),
  createEmptyRaid('B7'),
];

test('acceptance 1: a fresh install shows "No matches yet" and New match', async () => {
  await renderApp();

  expect(screen.getByText('No matches yet')).toBeOnTheScreen();
  expect(getControl('button', 'New match')).toBeEnabled();
});

test('acceptance 2: two names and Start open the scoreboard at 0–0 and 20:00 with seven a side', async () => {
  await renderApp();

  await pressButtons('New match');
  await enterTeamNames('Tigers', 'Hawks');
  await pressControl('radio', 'Men International');
  await pressButtons('Start');

  expect(getDisplayedScore()).toBe('0–0');
  expect(screen.getByRole('timer')).toHaveTextContent('20:00');
  expect(screen.getAllByText('7 on court')).toHaveLength(2);
});

test('acceptance 3: two touches score 2, queue both defenders and pass the turn', async () => {
  await renderMatch();

  await logTouchRaid('A1', 'B4', 'B2');

  expect(getDisplayedScore()).toBe('2–0');
  expect(getControl('button', 'Raid · Hawks')).toBeEnabled();
  await pressButtons('Squads');
  expect(getListedPlayers('Out queue: Hawks')).toEqual(['B4', 'B2']);
});

test('acceptance 4: Bonus is disabled against five defenders', async () => {
  await renderMatch(playMatch(createTouchRaid('A1', ['B1', 'B2']), createEmptyRaid('B3')));

  await pressButtons('Raid · Tigers');

  expect(getControl('switch', 'Bonus')).toBeDisabled();
  expect(screen.getByText('Bonus needs 6 defenders')).toBeOnTheScreen();
});

test('acceptance 5: a tackle and a touch revive the two earliest-out players', async () => {
  await renderMatch(playMatch(createTouchRaid('A1', ['B3', 'B1', 'B2']), createEmptyRaid('B4')));

  await logFailedRaid('A1');
  await logTouchRaid('B4', 'A2');

  expect(getDisplayedScore()).toBe('3–2');
  await pressButtons('Squads');
  expect(getListedPlayers('Out queue: Hawks')).toEqual(['B2']);
});

test('acceptance 6: touching the last defender scores a lona and returns the side', async () => {
  await renderMatch(playMatch(...ONE_DEFENDER_LEFT));

  await logTouchRaid('A1', 'B7');

  expect(getDisplayedScore()).toBe('9–0');
  expect(screen.getByText('Lona 1')).toBeOnTheScreen();
  expect(screen.getAllByText('7 on court')).toHaveLength(2);
});

test('acceptance 7: Undo after a lona restores the score, the lona count and the squads', async () => {
  await renderMatch(playMatch(...ONE_DEFENDER_LEFT));
  await logTouchRaid('A1', 'B7');

  await pressButtons('Undo');

  expect(getDisplayedScore()).toBe('6–0');
  expect(screen.getAllByText('Lona 0')).toHaveLength(2);
  await pressButtons('Squads');
  expect(getListedPlayers('Out queue: Hawks')).toEqual(['B1', 'B2', 'B3', 'B4', 'B5', 'B6']);
});

test('acceptance 8: 60 seconds in the background take a minute off the clock', async () => {
  await renderMatch();
  await pressButtons('Start');

  await suspendApp(60_000);

  expect(screen.getByRole('timer')).toHaveTextContent('19:00');
});

test('acceptance 9: a timeout pauses the clock, counts down 30 seconds and uses one allowance', async () => {
  await renderMatch();
  await pressButtons('Start', 'Timeout for Tigers, 2 left');
  expect(getControl('timer', '30 seconds of the timeout left')).toBeOnTheScreen();

  await advanceTime(30_000);

  expect(screen.queryByRole('button', { name: 'Resume' })).not.toBeOnTheScreen();
  expect(screen.getByRole('timer')).toHaveTextContent('20:00');
  expect(getControl('button', 'Timeout for Tigers, 1 left')).toBeEnabled();
});

test('acceptance 10: a finished match is in History, has a chart and shares its result offline', async () => {
  const { adProvider, fileService } = await renderMatch(
    playMatch(createTouchRaid('A1', ['B1']), ...START_SECOND_HALF),
  );
  adProvider.load.mockRejectedValue(new Error('Network request failed'));

  await pressButtons('End period', 'Finish match', 'Back');
  await pressControl('tab', 'History');
  await pressButtons(/^Tigers 1, Hawks 0/, 'Share');

  expect(getControl('img', /^Scoring timeline/)).toBeOnTheScreen();
  expect(fileService.shareTextFile).toHaveBeenCalledWith(
    'Tigers v Hawks 2027-01-09',
    'txt',
    expect.stringContaining('Tigers 1–0 Hawks'),
  );
});

test('acceptance 11: a half length of 0 shows an error and disables Start', async () => {
  await renderApp('/match/new');
  await enterTeamNames();

  await pressControl('radio', 'Amateur');
  await typeText('Half length in minutes', '0');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter 1 to 30 minutes');
  expect(getControl('button', 'Start')).toBeDisabled();
});

test('acceptance 12: choosing Dark switches every screen at once', async () => {
  await renderApp();
  const homeTitle = screen.getByText('No matches yet');
  expect(homeTitle).toHaveStyle({ color: '#211C13' });

  await pressControl('tab', 'Settings');
  await pressControl('radio', 'Dark');

  expect(getControl('heading', 'Settings')).toHaveStyle({ color: '#F7F0DF' });
  expect(homeTitle).toHaveStyle({ color: '#F7F0DF' });
});
