import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Star from 'lucide-react-native/icons/star';
import { useState, type ReactNode } from 'react';

import { createThemedStyles } from '@/hooks/createThemedStyles';
import {
  toggleBonus,
  toggleDefenderSelfOut,
  toggleRaiderSelfOut,
  type RaidDraft,
} from '@/logic/match/raidDraft';
import { isBonusAvailable } from '@/logic/match/raidRules';
import { getActivePlayerIds } from '@/logic/match/side';
import { getOpponent } from '@/logic/match/team';
import type { MatchState } from '@/logic/match/types';
import { describeRuleError } from '@/logic/text/ruleErrorText';
import { useMatch } from '@/store/MatchContext';
import { RADII } from '@/theme/layout';

import { PlayerPicker } from '../match/PlayerPicker';
import { Column, Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Section } from '../ui/Section';
import { SwitchIndicator, SwitchRow } from '../ui/Switch';
import { Caption, Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface RaidExtrasProps {
  /** The state at the start of the raid. */
  state: MatchState;
  draft: RaidDraft;
  onChange: (draft: RaidDraft) => void;
}

function BonusSwitch({ state, draft, onChange }: RaidExtrasProps): ReactNode {
  const styles = useStyles();
  const { config } = useMatch();
  const disabledReason = isBonusAvailable(state)
    ? undefined
    : describeRuleError(config, { code: 'BONUS_UNAVAILABLE' });
  return (
    <Touchable
      role="switch"
      aria-label="Bonus"
      aria-checked={draft.bonus}
      accessibilityHint={disabledReason}
      disabled={disabledReason !== undefined}
      repeatable
      onPress={() => onChange(toggleBonus(draft))}
      style={[styles.control, styles.bonus, disabledReason !== undefined && styles.disabled]}
    >
      <Icon icon={Star} color={disabledReason ? 'textSecondary' : 'textPrimary'} size={18} />
      {disabledReason ? (
        <Caption fill>{disabledReason}</Caption>
      ) : (
        <>
          <Text variant="strong" fill>
            Bonus
          </Text>
          <SwitchIndicator value={draft.bonus} />
        </>
      )}
    </Touchable>
  );
}

/** The bonus switch and the expandable self-out controls. */
export function RaidExtras({ state, draft, onChange }: RaidExtrasProps): ReactNode {
  const styles = useStyles();
  const selfOutCount = draft.selfOutIds.length + (draft.raiderSelfOut ? 1 : 0);
  const [isExpanded, setIsExpanded] = useState(selfOutCount > 0);
  const defendingSide = state.sides[getOpponent(state.raidingTeam)];
  return (
    <>
      <Row gap={8} align="stretch">
        <BonusSwitch state={state} draft={draft} onChange={onChange} />
        <Touchable
          aria-label="Stepped out"
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.control}
        >
          <Text variant="small" color={selfOutCount > 0 ? 'accentText' : 'textSecondary'}>
            {selfOutCount > 0 ? `${selfOutCount} stepped out` : 'Stepped out'}
          </Text>
          <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textSecondary" size={16} />
        </Touchable>
      </Row>
      {isExpanded && (
        <Column>
          <SwitchRow
            label="Raider stepped out"
            value={draft.raiderSelfOut}
            onChange={() => onChange(toggleRaiderSelfOut(draft))}
          />
          <Section label="Defenders who stepped out">
            <PlayerPicker
              label="Stepped out"
              role="checkbox"
              playerIds={defendingSide.lineup}
              enabledIds={getActivePlayerIds(defendingSide)}
              selectedIds={draft.selfOutIds}
              onToggle={(defenderId) => onChange(toggleDefenderSelfOut(draft, defenderId))}
            />
          </Section>
        </Column>
      )}
    </>
  );
}

const useStyles = createThemedStyles((palette) => ({
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 48,
    paddingHorizontal: 10,
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: palette.border,
  },
  bonus: { flex: 1 },
  disabled: { borderStyle: 'dashed' },
}));
