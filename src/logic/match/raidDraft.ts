import xor from 'lodash/xor';

import type { RaidAction, RaidOutcome } from './events';
import { getRaidingTeamPoints } from './raidRules';
import type { Team } from './team';
import { getEligibleRaiderIds } from './tieBreak';
import type { MatchState } from './types';

/** The part of a raid that Event Entry edits after the raider is picked. */
export type RaidDraft = Omit<RaidAction, 'type' | 'team' | 'raiderId'>;

export const EMPTY_RAID_DRAFT: RaidDraft = {
  outcome: 'EMPTY',
  defendersOut: [],
  selfOutIds: [],
  bonus: false,
  tacklerId: null,
  raiderSelfOut: false,
};

export function createRaidAction(
  team: Team,
  raiderId: string,
  draft: RaidDraft = EMPTY_RAID_DRAFT,
): RaidAction {
  return { ...draft, type: 'RAID', team, raiderId };
}

/** Returns `requestedId` if that player can raid, else the only player who can, else null. */
export function getInitialRaiderId(state: MatchState, requestedId: string | undefined): string | null {
  const eligibleIds = getEligibleRaiderIds(state);
  return eligibleIds.find((playerId) => playerId === requestedId || eligibleIds.length === 1) ?? null;
}

/** Switches between EMPTY and SUCCESS to match the points entered. FAIL is kept. */
function deriveOutcome(draft: RaidDraft): RaidDraft {
  if (draft.outcome === 'FAIL') return draft;
  return { ...draft, outcome: getRaidingTeamPoints(draft) > 0 ? 'SUCCESS' : 'EMPTY' };
}

export function setOutcome(draft: RaidDraft, outcome: RaidOutcome): RaidDraft {
  switch (outcome) {
    case 'EMPTY':
      return EMPTY_RAID_DRAFT;
    case 'SUCCESS':
      return { ...draft, outcome, tacklerId: null, raiderSelfOut: false };
    case 'FAIL':
      return { ...draft, outcome, defendersOut: draft.selfOutIds };
  }
}

/** Toggles the tackler under FAIL, and a touch otherwise. */
export function toggleDefender(draft: RaidDraft, defenderId: string): RaidDraft {
  if (draft.outcome === 'FAIL') {
    return { ...draft, tacklerId: draft.tacklerId === defenderId ? null : defenderId, raiderSelfOut: false };
  }
  if (draft.selfOutIds.includes(defenderId)) {
    return { ...draft, selfOutIds: xor(draft.selfOutIds, [defenderId]) };
  }
  return deriveOutcome({ ...draft, defendersOut: xor(draft.defendersOut, [defenderId]) });
}

export function toggleDefenderSelfOut(draft: RaidDraft, defenderId: string): RaidDraft {
  const isTouched = draft.defendersOut.includes(defenderId) && !draft.selfOutIds.includes(defenderId);
  return deriveOutcome({
    ...draft,
    defendersOut: isTouched ? draft.defendersOut : xor(draft.defendersOut, [defenderId]),
    selfOutIds: xor(draft.selfOutIds, [defenderId]),
  });
}

export function toggleRaiderSelfOut(draft: RaidDraft): RaidDraft {
  if (draft.raiderSelfOut) return deriveOutcome(setOutcome(draft, 'SUCCESS'));
  return { ...setOutcome(draft, 'FAIL'), tacklerId: null, raiderSelfOut: true };
}

export function toggleBonus(draft: RaidDraft): RaidDraft {
  return deriveOutcome({ ...draft, bonus: !draft.bonus });
}
