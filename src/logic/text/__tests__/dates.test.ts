import { formatMonth, formatRelativeDate } from '../dates';

describe('formatRelativeDate', () => {
  test.each([
    ['2027-01-09T00:00', '2027-01-09T23:59', 'Today, 00:00'],
    ['2027-01-09T23:59', '2027-01-10T00:00', 'Yesterday'],
    ['2027-01-09T00:00', '2027-01-10T23:59', 'Yesterday'],
    ['2026-12-31T23:59', '2027-01-01T00:00', 'Yesterday'],
    ['2027-01-08T23:59', '2027-01-10T00:00', '8 Jan'],
    ['2026-12-30T12:00', '2027-01-01T12:00', '30 Dec 2026'],
    ['2027-01-10T12:00', '2027-01-09T12:00', '10 Jan'],
  ])('shows local time %s at %s as "%s"', (localTime, currentLocalTime, expectedText) => {
    expect(formatRelativeDate(new Date(localTime).toISOString(), Date.parse(currentLocalTime))).toBe(
      expectedText,
    );
  });
});

describe('formatMonth', () => {
  test.each([
    ['2027-01-31T23:59', 'January 2027'],
    ['2027-02-01T00:00', 'February 2027'],
  ])('puts local time %s in %s', (localTime, expectedText) => {
    expect(formatMonth(new Date(localTime).toISOString())).toBe(expectedText);
  });
});
