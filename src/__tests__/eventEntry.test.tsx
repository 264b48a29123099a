import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
  createEmptyRaid,
  createTestMatch,
  createTouchRaid,
  playMatch,
  runCommands,
} from '../../test/matchBuilders';
import { renderMatch } from '../../test/renderApp';
import { advanceTime, runUserAction } from '../../test/systemEvents';
import {
  getControl,
  getDisplayedScore,
  logFailedRaid,
  logTouchRaid,
  pressButtons,
  pressControl,
} from '../../test/userActions';

function longPressPlayer(name: string) {
  return runUserAction(() => fireEvent(getControl('button', name), 'longPress'));
}

function createDoOrDieMatch() {
  const emptyRaids = ['A1', 'B1', 'A1', 'B1'].map(createEmptyRaid);
  return runCommands(createTestMatch({ doOrDieEnabled: true }), ...emptyRaids);
}

describe('Event Entry', () => {
  test('cannot be confirmed until a raider is picked', async () => {
    await renderMatch();

    await pressButtons('Raid · Tigers');

    expect(getControl('button', 'Confirm')).toBeDisabled();
    expect(screen.getByText('Pick the raider')).toBeOnTheScreen();
  });

  test('preselects the only player on court', async () => {
    await renderMatch(playMatch(createTouchRaid('A1', ['B1', 'B2', 'B3', 'B4', 'B5', 'B6'])));

    await pressButtons('Raid · Hawks');

    expect(getControl('radio', 'Raider: B7')).toBeChecked();
  });

  test('previews the points that Confirm will log', async () => {
    await renderMatch();

    await pressButtons('A1');
    await pressControl('checkbox', 'Touched: B2');
    await pressControl('switch', 'Bonus');

    expect(screen.getByText('1 touch + bonus · 2–0')).toBeOnTheScreen();
    expect(getControl('button', 'Confirm · Tigers +2')).toBeEnabled();
  });

  test('logs a tackle with its tackler and a bonus', async () => {
    await renderMatch();

    await pressButtons('A1');
    await pressControl('radio', 'Failed');
    await pressControl('checkbox', 'Tackled by: B5');
    await pressControl('switch', 'Bonus');
    await pressButtons(/^Confirm/);

    expect(getDisplayedScore()).toBe('1–1');
    expect(screen.getByText('B5 tackled A1 after a bonus')).toBeOnTheScreen();
  });

  test('logs a defender who stepped out', async () => {
    await renderMatch();

    await pressButtons('A1', 'Stepped out');
    await pressControl('checkbox', 'Stepped out: B3');
    await pressButtons('Confirm · Tigers +1');

    expect(getControl('button', 'B3, out, 1st in the queue')).toBeDisabled();
  });

  test('logs nothing on Cancel', async () => {
    await renderMatch();

    await pressButtons('A1');
    await pressControl('checkbox', 'Touched: B2');
    await pressButtons('Cancel');

    expect(getControl('button', 'Undo')).toBeDisabled();
  });

  test('offers to start a paused clock', async () => {
    await renderMatch();

    await pressButtons('A1', 'Start clock', 'Cancel');

    expect(getControl('button', 'Pause')).toBeOnTheScreen();
  });

  test('confirms with a haptic', async () => {
    const { haptics } = await renderMatch();

    await logTouchRaid('A1', 'B1');

    expect(haptics.playFeedback.mock.calls).toEqual([['CONFIRM']]);
  });

  test('announces the new score to screen readers', async () => {
    await renderMatch();

    await logTouchRaid('A1', 'B1');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Tigers 1, Hawks 0');
  });
});

describe('the raid clock', () => {
  test('plays a haptic at 10 seconds', async () => {
    const { haptics } = await renderMatch();
    await pressButtons('A1');

    await advanceTime(20_000);

    expect(getControl('timer', '10 seconds of the raid left')).toBeOnTheScreen();
    expect(haptics.playFeedback.mock.calls).toEqual([['WARNING']]);
  });

  test('vibrates at zero without logging the raid', async () => {
    const { haptics } = await renderMatch();
    await pressButtons('A1');

    await advanceTime(30_000);
    await pressButtons('Cancel');

    expect(haptics.playFeedback).toHaveBeenLastCalledWith('ALARM');
    expect(getControl('button', 'Undo')).toBeDisabled();
  });
});

describe('a long press on a raider', () => {
  test('is taught before the first raid', async () => {
    await renderMatch();

    expect(screen.getByText('Hold one for an empty raid')).toBeOnTheScreen();
  });

  test('logs an empty raid', async () => {
    await renderMatch();

    await longPressPlayer('A3');

    expect(screen.getByText('A3: empty raid')).toBeOnTheScreen();
  });

  test('opens Event Entry on a do-or-die raid', async () => {
    await renderMatch(createDoOrDieMatch());

    await longPressPlayer('A3');

    expect(getControl('button', 'Confirm · Hawks +1')).toBeEnabled();
  });
});

test('the scoreboard marks a do-or-die raid', async () => {
  await renderMatch(createDoOrDieMatch());

  expect(getControl('button', 'Do-or-die raid · Tigers')).toBeEnabled();
});

test('a lona shows a banner briefly', async () => {
  await renderMatch(playMatch(createTouchRaid('A1', ['B1', 'B2', 'B3', 'B4', 'B5', 'B6'])));

  await logFailedRaid('B7');
  expect(screen.getByText('Lona!')).toBeOnTheScreen();

  await advanceTime(2000);
  expect(screen.queryByText('Lona!')).not.toBeOnTheScreen();
});
