import fc from 'fast-check';

import { playMatch } from '../../../../test/matchBuilders';
import {
  createRaidAction,
  EMPTY_RAID_DRAFT,
  getInitialRaiderId,
  setOutcome,
  toggleBonus,
  toggleDefender,
  toggleDefenderSelfOut,
  toggleRaiderSelfOut,
  type RaidDraft,
} from '../raidDraft';

import { getRuleError, reduceCourt } from './scenarios';

const touchDraft = toggleDefender(EMPTY_RAID_DRAFT, 'B3');
const failedDraft = setOutcome(EMPTY_RAID_DRAFT, 'FAIL');
const tackleDraft = toggleDefender(failedDraft, 'B3');

describe('tapping a defender', () => {
  test('switches an empty raid to Successful', () => {
    expect(touchDraft).toMatchObject({ outcome: 'SUCCESS', defendersOut: ['B3'] });
  });

  test('keeps the order of the taps', () => {
    expect(toggleDefender(touchDraft, 'B1').defendersOut).toEqual(['B3', 'B1']);
  });

  test('returns to an empty raid when it clears the last point', () => {
    expect(toggleDefender(touchDraft, 'B3')).toEqual(EMPTY_RAID_DRAFT);
  });

  test('picks a single tackler under Failed', () => {
    expect(toggleDefender(tackleDraft, 'B1')).toMatchObject({
      outcome: 'FAIL',
      tacklerId: 'B1',
      defendersOut: [],
    });
  });

  test('clears the tackler on a second tap', () => {
    expect(toggleDefender(tackleDraft, 'B3')).toEqual(failedDraft);
  });

  test('converts a self-out to a touch', () => {
    expect(toggleDefender(toggleDefenderSelfOut(EMPTY_RAID_DRAFT, 'B3'), 'B3')).toEqual(touchDraft);
  });
});

describe('tapping Bonus', () => {
  test('switches an empty raid to Successful', () => {
    expect(toggleBonus(EMPTY_RAID_DRAFT)).toMatchObject({ outcome: 'SUCCESS', bonus: true });
  });

  test('keeps a failed raid failed', () => {
    expect(toggleBonus(failedDraft)).toMatchObject({ outcome: 'FAIL', bonus: true });
  });
});

describe('picking an outcome', () => {
  const draft = toggleBonus(toggleDefenderSelfOut(touchDraft, 'B5'));

  test('Failed drops the touches and keeps the bonus and the self-outs', () => {
    expect(setOutcome(draft, 'FAIL')).toMatchObject({
      defendersOut: ['B5'],
      selfOutIds: ['B5'],
      bonus: true,
    });
  });

  test('Empty raid clears everything', () => {
    expect(setOutcome(draft, 'EMPTY')).toEqual(EMPTY_RAID_DRAFT);
  });

  test('Successful drops the tackler', () => {
    expect(setOutcome(tackleDraft, 'SUCCESS')).toMatchObject({ outcome: 'SUCCESS', tacklerId: null });
  });
});

describe('marking a player as stepped out', () => {
  test('converts a touch without changing the queue order', () => {
    expect(toggleDefenderSelfOut(toggleDefender(touchDraft, 'B1'), 'B3')).toMatchObject({
      defendersOut: ['B3', 'B1'],
      selfOutIds: ['B3'],
    });
  });

  test('replaces the tackler when the player is the raider', () => {
    expect(toggleRaiderSelfOut(tackleDraft)).toMatchObject({
      outcome: 'FAIL',
      raiderSelfOut: true,
      tacklerId: null,
    });
  });

  test('is reverted by a second tap on the raider', () => {
    expect(toggleRaiderSelfOut(toggleRaiderSelfOut(EMPTY_RAID_DRAFT))).toEqual(EMPTY_RAID_DRAFT);
  });
});

describe('any sequence of taps', () => {
  test('gives a raid that the engine accepts', () => {
    const tapHandlers: ((draft: RaidDraft, defenderId: string) => RaidDraft)[] = [
      toggleDefender,
      toggleDefenderSelfOut,
      toggleRaiderSelfOut,
      toggleBonus,
      (draft) => setOutcome(draft, 'SUCCESS'),
      (draft) => setOutcome(draft, 'FAIL'),
    ];
    const tapsArbitrary = fc.array(fc.tuple(fc.constantFrom(...tapHandlers), fc.constantFrom('B1', 'B2')));
    const match = playMatch();
    const property = fc.property(tapsArbitrary, (taps) => {
      const draft = taps.reduce(
        (current, [applyTap, defenderId]) => applyTap(current, defenderId),
        EMPTY_RAID_DRAFT,
      );
      expect(getRuleError(match, createRaidAction('A', 'A1', draft))).toBeNull();
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

describe('getInitialRaiderId', () => {
  test.each([
    ['selects nobody by default', 7, undefined, null],
    ['selects the tapped player', 7, 'A3', 'A3'],
    ['ignores a tapped player who is out', 6, 'A7', null],
    ['ignores a defender', 7, 'B1', null],
    ['preselects the only player on court', 1, undefined, 'A1'],
  ])('%s', (_, courtCount, requestedId, expectedId) => {
    expect(getInitialRaiderId(playMatch(...reduceCourt('A', courtCount)).state, requestedId)).toBe(
      expectedId,
    );
  });
});
