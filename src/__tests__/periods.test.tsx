import { screen } from '@testing-library/react-native';

import { createTouchRaid, playMatch, START_SECOND_HALF } from '../../test/matchBuilders';
import { renderMatch } from '../../test/renderApp';
import { advanceTime, suspendApp } from '../../test/systemEvents';
import {
  getControl,
  getDisplayedScore,
  getListedPlayers,
  pressButtons,
  pressControl,
} from '../../test/userActions';

const HALF_MS = 20 * 60_000;

describe('the end of a period', () => {
  test('clamps the clock at 0:00 and asks, when it passes while the app is away', async () => {
    await renderMatch();
    await pressButtons('Start');

    await suspendApp(2 * HALF_MS);

    expect(getControl('heading', 'Time is up')).toBeOnTheScreen();
    await pressButtons('Not yet');
    expect(screen.getByRole('timer')).toHaveTextContent('0:00');
  });

  test('waits for an open Event Entry', async () => {
    await renderMatch();
    await pressButtons('Start', 'A1');

    await suspendApp(HALF_MS);
    expect(screen.queryByText('Time is up')).not.toBeOnTheScreen();

    await pressButtons(/^Confirm/);
    expect(getControl('heading', 'Time is up')).toBeOnTheScreen();
  });

  test('lets the scorer log the last raid first', async () => {
    await renderMatch(playMatch({ type: 'CLOCK_CORRECTION', remainingMs: 0 }));

    await pressButtons('Log last raid');
    await pressControl('radio', 'Raider: A1');
    await pressControl('switch', 'Bonus');
    await pressButtons(/^Confirm/, 'End first half');

    expect(getDisplayedScore()).toBe('1–0');
  });

  test('asks for confirmation before 0:00', async () => {
    await renderMatch();

    await pressButtons('End period');

    expect(screen.getByText('Scores are level at 0–0, with 20:00 left on the clock.')).toBeOnTheScreen();
  });

  test('does not ask again when the scorer undoes it', async () => {
    await renderMatch(playMatch({ type: 'CLOCK_CORRECTION', remainingMs: 0 }));

    await pressButtons('End first half', 'End break', 'B1', /^Confirm/, 'Undo', 'Undo', 'Undo');

    expect(screen.getByText('H1')).toBeOnTheScreen();
  });
});

describe('the break', () => {
  test('waits at 0:00 with a vibration', async () => {
    const { haptics } = await renderMatch(playMatch({ type: 'PERIOD_END', nextPeriod: 'BREAK' }));

    await suspendApp(6 * 60_000);

    expect(screen.getByRole('timer')).toHaveTextContent('0:00');
    expect(haptics.playFeedback.mock.calls).toEqual([['ALARM']]);
  });

  test('leads to a paused second half that the other team opens', async () => {
    await renderMatch();

    await pressButtons('End period', 'End first half', 'End break');

    expect(screen.getByRole('timer')).toHaveTextContent('20:00');
    expect(getControl('button', 'Raid · Hawks')).toBeEnabled();
  });
});

describe('level scores after the second half', () => {
  test('can go to overtime', async () => {
    await renderMatch(playMatch(...START_SECOND_HALF));

    await pressButtons('End period', 'Play overtime');

    expect(screen.getByText('OT 1')).toBeOnTheScreen();
    expect(screen.getByRole('timer')).toHaveTextContent('5:00');
  });

  test('can finish as a tie', async () => {
    await renderMatch(playMatch(...START_SECOND_HALF));

    await pressButtons('End period', 'Finish as a tie');

    expect(getControl('heading', 'Match tied')).toBeOnTheScreen();
  });
});

test('Abandon opens the summary of an abandoned match', async () => {
  await renderMatch();

  await pressButtons('Match menu', 'Abandon match', 'Abandon');

  expect(getControl('heading', 'Match abandoned')).toBeOnTheScreen();
});

describe('a timeout', () => {
  test('restarts a running clock on Resume', async () => {
    await renderMatch();

    await pressButtons('Start', /^Timeout for Hawks/, 'Resume');
    await advanceTime(5000);

    expect(screen.getByRole('timer')).toHaveTextContent('19:55');
  });

  test('closes with a vibration when it ends while the app is away', async () => {
    const { haptics } = await renderMatch();
    await pressButtons('Start', /^Timeout for Hawks/);

    await suspendApp(45_000);

    expect(screen.getByText('Paused')).toBeOnTheScreen();
    expect(haptics.playFeedback).toHaveBeenLastCalledWith('ALARM');
  });

  test('leaves the Squad Panel open when it expires underneath', async () => {
    await renderMatch();
    await pressButtons(/^Timeout for Hawks/, 'Squads');

    await suspendApp(30_000);
    await pressButtons('Close');

    expect(getControl('button', 'Raid · Tigers')).toBeEnabled();
  });

  test('is disabled once a team has used two', async () => {
    const timeout = [{ type: 'TIMEOUT', team: 'A' }, { type: 'END_TIMEOUT' }] as const;
    await renderMatch(playMatch(...timeout, ...timeout));

    expect(getControl('button', 'Timeout for Tigers, 0 left')).toBeDisabled();
  });
});

describe('a substitution', () => {
  test('gives the reserve the queue position of an out player', async () => {
    await renderMatch(playMatch(createTouchRaid('A1', ['B1', 'B2'])));

    await pressButtons('Squads');
    await pressControl('checkbox', /^B1/);
    await pressControl('checkbox', 'B8');
    await pressButtons('B8 on for B1');

    expect(getListedPlayers('Out queue: Hawks')).toEqual(['B8', 'B2']);
  });

  test('needs a paused clock', async () => {
    await renderMatch();

    await pressButtons('Start', 'Squads');
    expect(getControl('checkbox', 'A8')).toBeDisabled();

    await pressButtons('Pause to substitute');
    expect(getControl('checkbox', 'A8')).toBeEnabled();
  });
});
