import type { ReactNode } from 'react';

import { useLayoutSize } from '@/hooks/useLayoutSize';
import type { RaidOutcome } from '@/logic/match/events';
import { setOutcome, toggleDefender, type RaidDraft } from '@/logic/match/raidDraft';
import { getTouchedIds } from '@/logic/match/raidRules';
import { getActivePlayerIds } from '@/logic/match/side';
import { getOpponent } from '@/logic/match/team';
import { getEligibleRaiderIds } from '@/logic/match/tieBreak';
import type { MatchState } from '@/logic/match/types';
import { getNextRaidName } from '@/logic/text/liveText';
import { useMatch } from '@/store/MatchContext';

import { PlayerPicker } from '../match/PlayerPicker';
import { AdaptiveStack } from '../ui/AdaptiveStack';
import { Column } from '../ui/Flex';
import { Section } from '../ui/Section';
import { SegmentedControl, type SegmentOption } from '../ui/SegmentedControl';

import { RaidExtras } from './RaidExtras';

const OUTCOME_OPTIONS: SegmentOption<RaidOutcome>[] = [
  { value: 'EMPTY', label: 'Empty raid' },
  { value: 'SUCCESS', label: 'Successful' },
  { value: 'FAIL', label: 'Failed' },
];

export interface RaidFieldsProps {
  /** The state at the start of the raid. */
  state: MatchState;
  raiderId: string | null;
  draft: RaidDraft;
  onRaiderChange: (raiderId: string) => void;
  onDraftChange: (draft: RaidDraft) => void;
}

export function RaidFields({
  state,
  raiderId,
  draft,
  onRaiderChange,
  onDraftChange,
}: RaidFieldsProps): ReactNode {
  const { config } = useMatch();
  const { isLandscape, isShort } = useLayoutSize();
  const defendingSide = state.sides[getOpponent(state.raidingTeam)];
  const raidName = getNextRaidName(config, state);
  const isFailed = draft.outcome === 'FAIL';
  const gap = isShort ? 8 : 12;
  const outcomeControl = (
    <SegmentedControl
      label="Outcome"
      options={OUTCOME_OPTIONS}
      value={draft.outcome}
      onChange={(outcome) => onDraftChange(setOutcome(draft, outcome))}
    />
  );
  return (
    <AdaptiveStack gap={gap}>
      <Column gap={gap} fill={isLandscape}>
        <Section label={raidName === 'Raid' ? 'Raider' : `Raider · ${raidName}`}>
          <PlayerPicker
            label="Raider"
            role="radio"
            playerIds={state.sides[state.raidingTeam].lineup}
            enabledIds={getEligibleRaiderIds(state)}
            selectedIds={[raiderId]}
            onToggle={onRaiderChange}
          />
        </Section>
        {isShort ? outcomeControl : <Section label="Outcome">{outcomeControl}</Section>}
      </Column>
      <Column gap={gap} fill={isLandscape}>
        <Section label={isFailed ? 'Tackled by (optional)' : 'Defenders touched'}>
          <PlayerPicker
            label={isFailed ? 'Tackled by' : 'Touched'}
            role="checkbox"
            playerIds={defendingSide.lineup}
            enabledIds={getActivePlayerIds(defendingSide)}
            selectedIds={isFailed ? [draft.tacklerId] : getTouchedIds(draft)}
            onToggle={(defenderId) => onDraftChange(toggleDefender(draft, defenderId))}
          />
        </Section>
        <RaidExtras state={state} draft={draft} onChange={onDraftChange} />
      </Column>
    </AdaptiveStack>
  );
}
