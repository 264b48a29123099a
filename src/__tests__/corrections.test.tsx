import { screen } from '@testing-library/react-native';

import {
  createEmptyRaid,
  createFailedRaid,
  createTouchRaid,
  FINISH_FROM_FIRST_HALF,
  playMatch,
} from '../../test/matchBuilders';
import { renderMatch } from '../../test/renderApp';
import { advanceTime } from '../../test/systemEvents';
import { getControl, getDisplayedScore, pressButtons, pressControl, typeText } from '../../test/userActions';

describe('Corrections', () => {
  test('adds a point', async () => {
    await renderMatch();

    await pressButtons('Match menu', 'Corrections', 'Add a point to Hawks', 'Close');

    expect(getDisplayedScore()).toBe('0–1');
  });

  test('refuses a score below 0 with a message', async () => {
    await renderMatch();

    await pressButtons('Match menu', 'Corrections', 'Remove a point from Hawks');

    expect(screen.getByText('A score cannot go below 0.')).toBeOnTheScreen();
  });

  test('switches the raiding team', async () => {
    await renderMatch();

    await pressButtons('Match menu', 'Corrections', 'Switch the raiding team', 'Close');

    expect(getControl('button', 'Raid · Hawks')).toBeEnabled();
  });

  test('a switch before the first raid also changes who opens the second half', async () => {
    await renderMatch(playMatch({ type: 'TURN_CORRECTION', team: 'B' }, createEmptyRaid('B1')));

    await pressButtons('End period', 'End first half', 'End break');

    expect(getControl('button', 'Raid · Tigers')).toBeEnabled();
  });

  test('moves a player to the out queue', async () => {
    await renderMatch();

    await pressButtons('Match menu', 'Corrections', 'Move a player');
    await pressControl('checkbox', 'B4');
    await pressButtons('Move B4 to the out queue');

    expect(getControl('button', 'B4, out, 1st in the queue')).toBeOnTheScreen();
  });

  test('sets a paused clock, which then continues from exactly that time', async () => {
    await renderMatch();
    await pressButtons('Match menu', 'Corrections', 'Set the clock');
    await typeText('Minutes', '7');
    await typeText('Seconds', '30');
    await pressButtons('Set clock');

    await advanceTime(9000);
    await pressButtons('Start');
    await advanceTime(5000);

    expect(screen.getByRole('timer')).toHaveTextContent('7:25');
  });

  test('refuses a time longer than the period', async () => {
    await renderMatch();

    await pressButtons('Match menu', 'Corrections', 'Set the clock');
    await typeText('Minutes', '21');

    expect(screen.getByRole('alert')).toHaveTextContent('That is longer than this period');
    expect(getControl('button', 'Set clock')).toBeDisabled();
  });
});

describe('the Raid log of a live match', () => {
  async function addTouchToFirstRaid(defender: string) {
    await pressButtons('Match menu', 'Raid log', /A1 touched/);
    await pressControl('checkbox', `Touched: ${defender}`);
    await pressButtons(/^Review/);
  }

  test('saves an edit of an earlier raid', async () => {
    await renderMatch(playMatch(createTouchRaid('A1', ['B1']), createEmptyRaid('B7')));

    await addTouchToFirstRaid('B2');
    await pressButtons('Save change', 'Close');

    expect(getDisplayedScore()).toBe('2–0');
  });

  test('shows the new score and a new lona before an edit is saved', async () => {
    await renderMatch(
      playMatch(createTouchRaid('A1', ['B1', 'B2', 'B3', 'B4', 'B5']), createFailedRaid('B7')),
    );

    await addTouchToFirstRaid('B6');

    expect(screen.getByLabelText('Tigers 9')).toBeOnTheScreen();
    expect(screen.getByText('“B7 was tackled” (H1 20:00) is now a lona for Tigers.')).toBeOnTheScreen();
  });

  test('names the later event that an edit makes impossible', async () => {
    await renderMatch(playMatch(createTouchRaid('A1', ['B1']), createEmptyRaid('B7')));

    await addTouchToFirstRaid('B7');

    expect(screen.getByRole('alert')).toHaveTextContent(/“B7: empty raid” \(H1 20:00\)\. B7 is out/);
  });

  test('leads from a refused edit to Corrections, with nothing saved', async () => {
    await renderMatch(playMatch(createTouchRaid('A1', ['B1']), createEmptyRaid('B7')));
    await addTouchToFirstRaid('B7');

    await pressButtons('Corrections', 'Add a point to Hawks', 'Close');

    expect(getDisplayedScore()).toBe('1–1');
  });

  test('removes an earlier technical point', async () => {
    await renderMatch(playMatch({ type: 'TECHNICAL_POINT', team: 'B' }, createTouchRaid('A1', ['B1'])));

    await pressButtons('Match menu', 'Raid log', /Technical point: Hawks/, 'Remove entry', 'Close');

    expect(getDisplayedScore()).toBe('1–0');
  });
});

test('Redo restores what Undo removed', async () => {
  await renderMatch(playMatch(createTouchRaid('A1', ['B1'])));

  await pressButtons('Undo', 'Redo');

  expect(getDisplayedScore()).toBe('1–0');
});

test('Reopen returns a finished match to the scoreboard, paused', async () => {
  await renderMatch(playMatch(createTouchRaid('A1', ['B1']), ...FINISH_FROM_FIRST_HALF));

  await pressButtons('Match menu', 'Reopen match');

  expect(getDisplayedScore()).toBe('1–0');
  expect(screen.getByText('Paused')).toBeOnTheScreen();
});
