import { fireEvent, screen, within } from '@testing-library/react-native';

import { DOUBLE_TAP_INTERVAL_MS } from '@/logic/DoubleTapFilter';

import { advanceTime, runUserAction } from './systemEvents';

type Name = string | RegExp;

export function getControl(role: string, name: Name) {
  return screen.getByRole(role, { name });
}

export function pressControl(role: string, name: Name) {
  const control = getControl(role, name);
  return runUserAction(() => fireEvent.press(control));
}

export async function pressButtons(...names: Name[]) {
  for (const name of names) await pressControl('button', name);
}

/** Both presses arrive before the screen can re-render. */
export function doubleTapButton(name: Name) {
  const button = getControl('button', name);
  return runUserAction(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

export async function pressButtonAgain(name: Name) {
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);
  await pressButtons(name);
}

export function typeText(label: string, text: string) {
  return runUserAction(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

export async function enterTeamNames(teamAName = 'Tigers', teamBName = 'Hawks') {
  await typeText('Team A name', teamAName);
  await typeText('Team B name', teamBName);
}

export async function logTouchRaid(raider: string, ...defenders: string[]) {
  await pressButtons(raider);
  for (const defender of defenders) await pressControl('checkbox', `Touched: ${defender}`);
  await pressButtons(/^Confirm/);
}

export async function logFailedRaid(raider: string) {
  await pressButtons(raider);
  await pressControl('radio', 'Failed');
  await pressButtons(/^Confirm/);
}

/** Returns the score on Live Scoreboard, Tigers first. Example: "2–0". */
export function getDisplayedScore() {
  return [/^Tigers score/, /^Hawks score/]
    .map((label) => screen.getByLabelText(label).props.children)
    .join('–');
}

/** Returns the players in one list of the open Squad Panel. Example label: "Out queue: Hawks". */
export function getListedPlayers(listLabel: string) {
  const players = within(screen.getByLabelText(listLabel)).queryAllByRole('checkbox');
  return players.map((player) => player.props.accessibilityLabel.split(',')[0]);
}
