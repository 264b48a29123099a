import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import * as timeline from '@/logic/statistics/timeline';

import {
  createTestMatch,
  createTouchRaid,
  FINISH_FROM_FIRST_HALF,
  playMatch,
} from '../../test/matchBuilders';
import { renderApp, renderMatch } from '../../test/renderApp';
import { advanceTime, pressHardwareBack, runUserAction, suspendApp } from '../../test/systemEvents';
import {
  doubleTapButton,
  enterTeamNames,
  getControl,
  getDisplayedScore,
  pressButtonAgain,
  pressButtons,
  pressControl,
} from '../../test/userActions';

describe('a double tap', () => {
  test('on Start creates one match', async () => {
    await renderApp('/match/new');
    await enterTeamNames();

    await doubleTapButton('Start');
    await pressButtons('Back');

    expect(screen.getAllByRole('button', { name: 'Resume match' })).toHaveLength(1);
  });

  test('on Confirm logs one raid', async () => {
    await renderMatch();
    await pressButtons('A1');
    await pressControl('switch', 'Bonus');

    await doubleTapButton(/^Confirm/);

    expect(getDisplayedScore()).toBe('1–0');
  });

  test('on a technical point awards one', async () => {
    await renderMatch();
    await pressButtons('Match menu', 'Technical point');

    await doubleTapButton('Hawks');

    expect(getDisplayedScore()).toBe('0–1');
  });

  test('on a score correction adds one point', async () => {
    await renderMatch();
    await pressButtons('Match menu', 'Corrections');

    await doubleTapButton('Add a point to Tigers');
    await pressButtons('Close');

    expect(getDisplayedScore()).toBe('1–0');
  });

  test('on the clock button leaves the clock running', async () => {
    await renderMatch();

    await pressButtons('Start', 'Pause');

    expect(getControl('button', 'Pause')).toBeOnTheScreen();
  });

  test('on Undo steps back twice', async () => {
    await renderMatch(playMatch(createTouchRaid('A1', ['B1']), createTouchRaid('B2', ['A1'])));

    await doubleTapButton('Undo');

    expect(getDisplayedScore()).toBe('0–0');
  });
});

test('a deliberate second tap on the clock button pauses the clock', async () => {
  await renderMatch();

  await pressButtons('Start');
  await pressButtonAgain('Pause');

  expect(screen.getByText('Paused')).toBeOnTheScreen();
});

describe('the Android back button', () => {
  test('closes the top sheet and leaves the clock running', async () => {
    await renderMatch();
    await pressButtons('Start', 'A1');

    await pressHardwareBack();

    expect(getControl('button', 'Pause')).toBeOnTheScreen();
  });

  test('closes the Squad Panel before the timeout underneath', async () => {
    await renderMatch();
    await pressButtons(/^Timeout for Tigers/, 'Squads');

    await pressHardwareBack();
    expect(getControl('button', 'Resume')).toBeOnTheScreen();

    await pressHardwareBack();
    expect(getControl('button', 'Raid · Tigers')).toBeOnTheScreen();
  });

  test('pauses the match when it leaves the scoreboard', async () => {
    await renderMatch();
    await pressButtons('Start');
    await advanceTime(3000);

    await pressHardwareBack();
    await suspendApp(60_000);

    expect(screen.getByRole('timer')).toHaveTextContent('19:57');
  });
});

describe('a link', () => {
  test.each([
    ['/match/deleted/summary', 'Match not found'],
    ['/match/deleted/raid', 'Match not found'],
    ['/team/deleted', 'Team not found'],
    ['/no/such/page', 'Page not found'],
  ])('to %s says "%s" and leads to Home', async (path, expectedTitle) => {
    await renderApp(path);
    expect(getControl('heading', expectedTitle)).toBeOnTheScreen();

    await pressButtons('Go to Home');
    expect(screen.getByText('No matches yet')).toBeOnTheScreen();
  });

  test('to a timeout that is not running lands on the scoreboard', async () => {
    await renderApp('/match/match-1/timeout', { matches: [createTestMatch()] });

    expect(getControl('button', 'Raid · Tigers')).toBeEnabled();
  });

  test('to Event Entry of a finished match lands on its summary', async () => {
    await renderApp('/match/match-1/raid', { matches: [playMatch(...FINISH_FROM_FIRST_HALF)] });

    expect(getControl('heading', 'Match tied')).toBeOnTheScreen();
  });

  test('to Event Entry during the break stays on the scoreboard', async () => {
    await renderMatch(playMatch({ type: 'PERIOD_END', nextPeriod: 'BREAK' }));

    await runUserAction(() => router.navigate('/match/match-1/raid'));

    expect(getControl('button', 'End break')).toBeEnabled();
  });
});

test('a render error offers a retry that shows the screen', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const calculateTimeline = jest.spyOn(timeline, 'calculateTimeline').mockImplementation(() => {
    throw new Error('injected render failure');
  });
  await renderMatch(playMatch(...FINISH_FROM_FIRST_HALF));
  calculateTimeline.mockRestore();
  consoleError.mockRestore();

  await pressButtons('Try again');

  expect(getControl('heading', 'Match tied')).toBeOnTheScreen();
});
