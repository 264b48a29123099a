import { fireEvent, screen } from '@testing-library/react-native';

import { createTestMatch, FINISH_FROM_FIRST_HALF, playMatch, TEST_TEAMS } from '../../test/matchBuilders';
import { renderApp, renderMatch } from '../../test/renderApp';
import { runUserAction } from '../../test/systemEvents';
import { getControl, pressButtons } from '../../test/userActions';

const DATA = {
  teams: [TEST_TEAMS.A, TEST_TEAMS.B],
  matches: [playMatch(...FINISH_FROM_FIRST_HALF), createTestMatch({ id: 'live' })],
};

test.each([
  '/',
  '/history',
  '/teams',
  '/settings',
  '/match/new',
  '/match/live/live',
  '/match/match-1/summary',
  '/team/tigers',
  '/team/tigers/edit',
])('every control at %s has a role and a name', async (path) => {
  await renderApp(path, DATA);

  const controls = screen.UNSAFE_root.findAll(
    ({ type, props }) => typeof type === 'string' && 'onClick' in props,
  );

  expect(controls.length).toBeGreaterThan(0);
  for (const control of controls) {
    expect(control).toHaveProp('role');
    expect(control).toHaveAccessibleName();
  }
});

test('an open sheet hides the scoreboard from screen readers', async () => {
  await renderMatch();

  await pressButtons('Match menu');

  expect(screen.queryByRole('button', { name: 'Raid · Tigers' })).not.toBeOnTheScreen();
});

test('an accessibility action on a raider logs an empty raid', async () => {
  await renderMatch();

  await runUserAction(() =>
    fireEvent(getControl('button', 'A3'), 'accessibilityAction', {
      nativeEvent: { actionName: 'longpress' },
    }),
  );

  expect(screen.getByText('A3: empty raid')).toBeOnTheScreen();
});
