import { screen } from '@testing-library/react-native';

import {
  createEmptyRaid,
  createFailedRaid,
  createTouchRaid,
  playMatch,
  START_SECOND_HALF,
} from '../../test/matchBuilders';
import { renderMatch } from '../../test/renderApp';
import { getControl, pressButtons, pressControl } from '../../test/userActions';

const MATCH = playMatch(
  createTouchRaid('A1', ['B1', 'B2', 'B3', 'B4', 'B5', 'B6', 'B7'], { bonus: true }),
  createFailedRaid('B1', { tacklerId: 'A2' }),
  ...START_SECOND_HALF,
  createEmptyRaid('B2'),
  createTouchRaid('A1', ['B3', 'B4']),
  createTouchRaid('B2', ['A5']),
  { type: 'FINISH' },
);
const BASE_NAME = 'Tigers v Hawks 2027-01-09';

test('the header shows the result and the half-time score', async () => {
  await renderMatch(MATCH);

  expect(getControl('heading', 'Tigers win by 12')).toBeOnTheScreen();
  expect(screen.getByText('11–0')).toBeOnTheScreen();
});

test('Overview compares the teams on every figure', async () => {
  await renderMatch(MATCH);

  expect(screen.getAllByLabelText(/^[\w ]+: Tigers/).map(({ props }) => props['aria-label'])).toEqual([
    'Raid success rate: Tigers 100%, Hawks 50%',
    'Raid points: Tigers 9, Hawks 1',
    'Tackle points: Tigers 1, Hawks 0',
    'Bonus points: Tigers 1, Hawks 0',
    'Lonas: Tigers 1, Hawks 0',
    'Total outs: Tigers 10, Hawks 1',
    'Timeouts used: Tigers 0, Hawks 0',
    'Super raids: Tigers 1, Hawks 0',
  ]);
});

test('a match without raids has no success rate', async () => {
  await renderMatch(playMatch({ type: 'ABANDON' }));

  expect(screen.getByLabelText('Raid success rate: Tigers —, Hawks —')).toBeOnTheScreen();
});

test('Players lists raids, successes, tackles and points, and marks a Super 10', async () => {
  await renderMatch(MATCH);

  await pressControl('tab', 'Players');

  expect(screen.getByLabelText('A1, Raids 2, Success 2, Tackles 0, Points 10, Super 10')).toBeOnTheScreen();
});

test('Raid log describes raids in sentences', async () => {
  await renderMatch(MATCH);

  await pressControl('tab', 'Raid log');

  expect(screen.getByText('A1 touched B3 and B4')).toBeOnTheScreen();
});

test('Delete match returns to Home without it', async () => {
  await renderMatch(MATCH);

  await pressButtons('Match menu', 'Delete match', 'Delete match');

  expect(screen.getByText('No matches yet')).toBeOnTheScreen();
});

describe('Share', () => {
  test('shows a message when it fails', async () => {
    const { fileService } = await renderMatch(MATCH);
    fileService.shareTextFile.mockRejectedValue(new Error('ENOSPC'));

    await pressButtons('Share');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Could not share/);
  });

  test('is disabled while the system sheet is open', async () => {
    const { fileService } = await renderMatch(MATCH);
    fileService.shareTextFile.mockReturnValue(new Promise(() => {}));

    await pressButtons('Share');

    expect(getControl('button', 'Share')).toBeDisabled();
  });
});

describe('Export', () => {
  test('shares the score sheet as a PDF', async () => {
    const { fileService } = await renderMatch(MATCH);

    await pressButtons('Export', 'Score sheet');

    expect(fileService.sharePdfFile).toHaveBeenCalledWith(BASE_NAME, expect.stringContaining('13–1'));
  });

  test('shares the raid log as CSV', async () => {
    const { fileService } = await renderMatch(MATCH);

    await pressButtons('Export', 'Raid log');

    expect(fileService.shareTextFile).toHaveBeenCalledWith(
      BASE_NAME,
      'csv',
      expect.stringContaining('A2 tackled B1'),
    );
  });

  test('shares the previewed image at 1080 x 1350', async () => {
    const { fileService } = await renderMatch(MATCH);

    await pressButtons('Export', 'Result image', 'Share image');

    expect(fileService.shareViewImage).toHaveBeenCalledWith(
      BASE_NAME,
      { current: expect.anything() },
      { width: 1080, height: 1350 },
    );
  });
});
