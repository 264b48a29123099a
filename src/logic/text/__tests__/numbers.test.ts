import { formatClock } from '../format';
import { parseClock, parseInteger } from '../numbers';

describe('parseInteger', () => {
  const range = { min: 1, max: 30 };

  test.each([' 19 ', '019', '१९', '১৯', '௧௯', '۱۹', '١٩', '๑๙', '１９'])('reads %j as 19', (text) => {
    expect(parseInteger(text, range)).toBe(19);
  });

  test.each(['', ' ', '0', '31', '-1', '1.5', '1,5', '1e1', '0x10', '1 2'])('refuses %j', (text) => {
    expect(parseInteger(text, range)).toBeNull();
  });
});

describe('parseClock', () => {
  test.each([
    ['12', '05', 725_000],
    ['0', '0', 0],
    ['1', '60', null],
    ['', '30', null],
  ])('reads %j minutes and %j seconds as %j', (minutesText, secondsText, expectedMs) => {
    expect(parseClock(minutesText, secondsText)).toBe(expectedMs);
  });
});

describe('formatClock', () => {
  test.each([
    [1_200_000, '20:00'],
    [59_001, '1:00'],
    [1, '0:01'],
    [0, '0:00'],
  ])('shows %i ms as %s', (remainingMs, expectedText) => {
    expect(formatClock(remainingMs)).toBe(expectedText);
  });
});
