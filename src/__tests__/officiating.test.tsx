import { screen } from '@testing-library/react-native';
import * as keepAwake from 'expo-keep-awake';

import {
  createCard,
  createEmptyRaid,
  createFailedRaid,
  createTouchRaid,
  playMatch,
  START_SECOND_HALF,
} from '../../test/matchBuilders';
import { renderMatch } from '../../test/renderApp';
import { rotateToLandscape, suspendApp } from '../../test/systemEvents';
import {
  getControl,
  getDisplayedScore,
  logTouchRaid,
  pressButtons,
  pressControl,
} from '../../test/userActions';

const START_TIE_BREAK = [...START_SECOND_HALF, { type: 'PERIOD_END', nextPeriod: 'TIE_BREAK' }] as const;
const NINE_FAILED_RAIDS = ['A1', 'B1', 'A2', 'B2', 'A3', 'B3', 'A4', 'B4', 'A5'].map((id) =>
  createFailedRaid(id),
);
const LEVEL_FIVE_RAIDS = [...START_TIE_BREAK, ...NINE_FAILED_RAIDS, createFailedRaid('B5')];

async function selectCard(color: string, player: string | RegExp) {
  await pressButtons('Match menu', 'Show a card');
  await pressControl('radio', color);
  await pressControl('checkbox', player);
}

test('a technical point scores without passing the turn', async () => {
  await renderMatch();

  await pressButtons('Match menu', 'Technical point', 'Hawks');

  expect(getDisplayedScore()).toBe('0–1');
  expect(getControl('button', 'Raid · Tigers')).toBeEnabled();
});

test('an official timeout pauses the clock without an overlay', async () => {
  await renderMatch();

  await pressButtons('Start', 'Match menu', 'Official timeout');

  expect(screen.getByText('Paused')).toBeOnTheScreen();
});

test('a menu action that is impossible now is disabled with its reason', async () => {
  await renderMatch(playMatch({ type: 'PERIOD_END', nextPeriod: 'BREAK' }));

  await pressButtons('Match menu');

  expect(getControl('button', 'Official timeout')).toBeDisabled();
  expect(screen.getByText('Not during the break')).toBeOnTheScreen();
});

describe('cards', () => {
  test('a yellow card suspends the player and gives the opponents a point', async () => {
    await renderMatch();

    await selectCard('Yellow', 'A2');
    await pressButtons('Yellow card: A2');

    expect(getControl('button', 'A2, suspended')).toHaveTextContent(/2:00/);
    expect(getDisplayedScore()).toBe('0–1');
  });

  test('a red card can be shown without the technical point', async () => {
    await renderMatch();

    await selectCard('Red', 'A2');
    await pressControl('switch', 'Technical point to the opponents');
    await pressButtons('Red card: A2');

    expect(getControl('button', 'A2, sent off')).toBeDisabled();
    expect(getDisplayedScore()).toBe('0–0');
  });

  test('a card for a sent-off player is refused with the reason', async () => {
    await renderMatch(playMatch(createCard('A2', 'RED')));

    await selectCard('Green', /^A2/);

    expect(screen.getByText('A2 has been sent off')).toBeOnTheScreen();
  });

  test('a served suspension ends when the scorer confirms the return', async () => {
    await renderMatch(playMatch(createCard('A2', 'YELLOW'), { type: 'START_CLOCK' }));

    await suspendApp(120_000);
    expect(getControl('button', 'A2, suspended')).toHaveTextContent(/Return/);

    await pressButtons('A2, suspended', 'Return to court');
    expect(screen.getAllByText('7 on court')).toHaveLength(2);
  });

  test('raids are disabled while a side has no active player', async () => {
    const cards = ['B1', 'B2', 'B3', 'B4', 'B5', 'B6', 'B7'].map((id) => createCard(id, 'YELLOW'));
    await renderMatch(playMatch(...cards));

    expect(getControl('button', 'No raids until a player returns')).toBeDisabled();
  });
});

describe('the tie-break', () => {
  test('shows a raid-by-raid tally', async () => {
    await renderMatch(playMatch(...START_SECOND_HALF));

    await pressButtons('End period', 'Play a tie-break');
    await logTouchRaid('A1', 'B1', 'B2');

    expect(getControl('img', 'Tigers tie-break raids: 2')).toBeOnTheScreen();
  });

  test('names the winner of the five raids in Match Summary and on Home', async () => {
    await renderMatch(playMatch(...START_TIE_BREAK, ...NINE_FAILED_RAIDS));

    await logTouchRaid('B5', 'A1');
    await pressButtons('Finish match');

    expect(getControl('heading', 'Hawks win 6–4 on five raids')).toBeOnTheScreen();
    await pressButtons('Back');
    expect(screen.getByText('Hawks win 6–4 on five raids')).toBeOnTheScreen();
  });

  test('gives the golden raid to the winner of the toss', async () => {
    await renderMatch(playMatch(...LEVEL_FIVE_RAIDS));

    await pressButtons('Enter toss', 'Hawks');

    expect(getControl('button', 'Golden raid · Hawks')).toBeEnabled();
  });

  test('ends with a final toss after two empty golden raids', async () => {
    await renderMatch(
      playMatch(
        ...LEVEL_FIVE_RAIDS,
        { type: 'TOSS', team: 'A' },
        createEmptyRaid('A1'),
        createEmptyRaid('B1'),
      ),
    );

    await pressButtons('Enter toss', 'Tigers', 'Finish match');

    expect(getControl('heading', 'Tigers win on the toss')).toBeOnTheScreen();
  });
});

describe('the display', () => {
  test('stays awake', async () => {
    const useKeepAwake = jest.spyOn(keepAwake, 'useKeepAwake');

    await renderMatch();

    expect(useKeepAwake).toHaveBeenCalled();
  });

  test('puts Hawks on the left after Swap sides', async () => {
    await renderMatch(playMatch(createTouchRaid('A1', ['B1'])));

    await pressButtons('Match menu', 'Swap sides');

    expect(screen.getAllByLabelText(/ score /)[0]).toHaveAccessibleName('Hawks score 0');
  });

  test('keeps scoring in landscape', async () => {
    await renderMatch();

    await rotateToLandscape();
    await pressButtons('Raid');
    await pressControl('radio', 'Raider: A1');
    await pressControl('checkbox', 'Touched: B1');
    await pressButtons(/^Confirm/);

    expect(getDisplayedScore()).toBe('1–0');
    expect(getControl('img', '6 on court')).toBeOnTheScreen();
  });

  test('keeps a half-entered raid through a rotation', async () => {
    await renderMatch();
    await pressButtons('A1');
    await pressControl('checkbox', 'Touched: B1');

    await rotateToLandscape();

    expect(getControl('button', 'Confirm · Tigers +1')).toBeEnabled();
  });

  test('offers timeouts in the landscape menu', async () => {
    await renderMatch();

    await rotateToLandscape();
    await pressButtons('Match menu', 'Timeout for Hawks');

    expect(getControl('timer', '30 seconds of the timeout left')).toBeOnTheScreen();
  });
});
