import { DoubleTapFilter, type Tap } from '../DoubleTapFilter';

const FIRST_TAP: Tap = { controlId: 'confirm', timeMs: 0, position: { x: 100, y: 700 }, repeatable: false };

describe('DoubleTapFilter', () => {
  test.each<[string, Partial<Tap>, boolean]>([
    ['rejects a second tap on the same control', { timeMs: 349, position: null }, false],
    ['accepts it after 350 ms', { timeMs: 350 }, true],
    ['rejects a tap on another control at the same position', { controlId: 'raid', timeMs: 100 }, false],
    ['accepts a tap on another control elsewhere', { controlId: 'raid', position: { x: 150, y: 700 } }, true],
  ])('%s', (_, secondTap, expected) => {
    const filter = new DoubleTapFilter();
    filter.acceptTap(FIRST_TAP);
    expect(filter.acceptTap({ ...FIRST_TAP, ...secondTap })).toBe(expected);
  });

  test('accepts every tap on a repeatable control', () => {
    const filter = new DoubleTapFilter();
    expect(
      [0, 50, 100].map((timeMs) => filter.acceptTap({ ...FIRST_TAP, timeMs, repeatable: true })),
    ).toEqual([true, true, true]);
  });
});
