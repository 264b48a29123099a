import { screen } from '@testing-library/react-native';

import * as themeContext from '@/store/ThemeContext';

import type { FakeServices } from '../../test/fakeServices';
import { createTestMatch, FINISH_FROM_FIRST_HALF, playMatch, runCommands } from '../../test/matchBuilders';
import { createTestServices, launchApp, renderApp, renderMatch, restartApp } from '../../test/renderApp';
import { advanceTime, runInTimeZone, shiftSystemClock, suspendApp } from '../../test/systemEvents';
import {
  getControl,
  getDisplayedScore,
  logTouchRaid,
  pressButtons,
  pressControl,
} from '../../test/userActions';

function rejectWrites({ keyValueStore }: FakeServices) {
  return jest.spyOn(keyValueStore, 'set').mockRejectedValue(new Error('SQLITE_FULL'));
}

describe('after the app is killed', () => {
  test('the score and the out queue are restored', async () => {
    const services = await renderMatch();
    await logTouchRaid('A1', 'B4', 'B2');

    await restartApp(services);
    await pressButtons('Resume match');

    expect(getDisplayedScore()).toBe('2–0');
    expect(getControl('button', 'B2, out, 2nd in the queue')).toBeOnTheScreen();
  });

  test('a running clock has kept running', async () => {
    const services = await renderMatch();
    await pressButtons('Start');

    await restartApp(services, 90_000);
    await pressButtons('Resume match');

    expect(screen.getByRole('timer')).toHaveTextContent('18:30');
  });

  test('a timeout continues its countdown', async () => {
    const services = await renderMatch();
    await pressButtons(/^Timeout for Tigers/);

    await restartApp(services, 12_000);
    await pressButtons('Resume match');

    expect(getControl('timer', '18 seconds of the timeout left')).toBeOnTheScreen();
  });
});

describe('after a failed write', () => {
  async function logUnsavedRaid() {
    const services = await renderMatch();
    const setSpy = rejectWrites(services);
    await logTouchRaid('A1', 'B1');
    return { services, restoreWrites: () => setSpy.mockRestore() };
  }

  test('scoring goes on under "Not saved"', async () => {
    await logUnsavedRaid();

    expect(getDisplayedScore()).toBe('1–0');
    expect(getControl('button', 'Not saved')).toBeOnTheScreen();
  });

  test('"Not saved" stays visible on other screens', async () => {
    await logUnsavedRaid();

    await pressButtons('Back');
    await pressControl('tab', 'Settings');

    expect(getControl('button', 'Not saved')).toBeOnTheScreen();
  });

  test.each([
    ['the next event', () => pressButtons('B2', /^Confirm/)],
    ['a tap on the notice', () => pressButtons('Not saved')],
    ['a return to the foreground', () => suspendApp(0)],
  ])('%s saves the raid', async (_, triggerRetry) => {
    const { services, restoreWrites } = await logUnsavedRaid();
    restoreWrites();

    await triggerRetry();

    expect(screen.queryByText('Not saved')).not.toBeOnTheScreen();
    await restartApp(services);
    expect(screen.getByLabelText('Tigers 1')).toBeOnTheScreen();
  });
});

describe('data that cannot be read', () => {
  test('a failed read is an error with a retry, not an empty list', async () => {
    const services = await createTestServices({ matches: [createTestMatch()] });
    const getSpy = jest.spyOn(services.keyValueStore, 'get').mockRejectedValue(new Error('SQLITE_IOERR'));
    await launchApp(services);
    expect(screen.queryByText('No matches yet')).not.toBeOnTheScreen();

    getSpy.mockRestore();
    await pressButtons('Try again');

    expect(getControl('button', 'Resume match')).toBeOnTheScreen();
  });

  test('a corrupt match is reported on Home and listed in History', async () => {
    await renderApp('/', { values: { 'match:corrupt': '{"formatV' } });

    await pressButtons(/1 match cannot be opened/);

    expect(screen.getByText('Unreadable match')).toBeOnTheScreen();
  });

  test('a match in a newer format asks for an update', async () => {
    await renderApp('/match/newer/summary', { values: { 'match:newer': '{"formatVersion":2}' } });

    expect(screen.getByText(/Update the app to open it/)).toBeOnTheScreen();
  });
});

describe('time', () => {
  test('the clock keeps counting after the system clock moves back', async () => {
    await renderMatch();
    await pressButtons('Start');
    await advanceTime(10_000);

    await shiftSystemClock(-3_600_000);
    await advanceTime(5000);

    expect(screen.getByRole('timer')).toHaveTextContent('19:45');
  });

  test('a system clock that moves past the end of the period only asks', async () => {
    await renderMatch();
    await pressButtons('Start');

    await shiftSystemClock(3_600_000);
    await pressButtons('Not yet');

    expect(screen.getByText('H1')).toBeOnTheScreen();
  });

  test('"Today" becomes "Yesterday" at midnight', async () => {
    await renderApp('/', { matches: [playMatch(...FINISH_FROM_FIRST_HALF)] });
    expect(screen.getByText('Today, 16:00 · Men International')).toBeOnTheScreen();

    await shiftSystemClock(8 * 3_600_000);

    expect(screen.getByText('Yesterday · Men International')).toBeOnTheScreen();
  });

  test('a time-zone change leaves a running clock alone', async () => {
    await renderMatch(playMatch({ type: 'START_CLOCK' }));

    await runInTimeZone('Pacific/Kiritimati', async () => {
      await suspendApp(60_000);

      expect(screen.getByRole('timer')).toHaveTextContent('19:00');
    });
  });

  test('a time-zone change updates the listed times', async () => {
    const match = createTestMatch({ createdAt: '2026-12-30T10:30:00.000Z' });
    await renderApp('/', { matches: [runCommands(match, ...FINISH_FROM_FIRST_HALF)] });

    await runInTimeZone('Pacific/Kiritimati', async () => {
      await suspendApp(0);

      expect(screen.getByText('31 Dec 2026 · Men International')).toBeOnTheScreen();
    });
  });

  test('a clock tick re-renders one text', async () => {
    await renderMatch(playMatch({ type: 'START_CLOCK' }));
    // Every text, icon and styled view calls useTheme once per render.
    const useThemeSpy = jest.spyOn(themeContext, 'useTheme');

    await advanceTime(1000);

    expect(screen.getByRole('timer')).toHaveTextContent('19:59');
    expect(useThemeSpy).toHaveBeenCalledTimes(1);
  });
});
