import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { isEventRemovable } from '@/logic/match/editLog';
import { getStepScore } from '@/logic/match/periods';
import type { ReplayStep } from '@/logic/match/types';
import { describeAction, describeEffects, getEventBadges, getScoreChanges } from '@/logic/text/eventText';
import { formatScore } from '@/logic/text/format';
import { formatEventClock } from '@/logic/text/ruleErrorText';
import { useMatch } from '@/store/MatchContext';

import { CardSegment } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Pill } from '../ui/Pill';
import { TeamStripe } from '../ui/TeamStripe';
import { Caption, SectionLabel, Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

import type { LogItem } from './logItems';

function StepContent({ step }: { step: ReplayStep }): ReactNode {
  const { config } = useMatch();
  const effects = describeEffects(config, step);
  const badges = getEventBadges(step);
  return (
    <>
      <Text variant="smallNumber" color="textSecondary" style={styles.clock}>
        {formatEventClock(config, step)}
      </Text>
      <TeamStripe team={getScoreChanges(step)[0]?.team ?? null} height={28} />
      <Column fill>
        <Text variant="small">{describeAction(config, step.before, step.event)}</Text>
        {effects ? <Caption>{effects}</Caption> : null}
        {badges.length > 0 && (
          <Row gap={4} style={styles.badges}>
            {badges.map(({ label, team }) => (
              <Pill key={label + team} label={label} tone={`team${team}`} filled />
            ))}
          </Row>
        )}
      </Column>
      <Text variant="number">{formatScore(getStepScore(step))}</Text>
    </>
  );
}

/** Pass `onEdit` to make raids and removable events tappable. */
export function LogRow({ item, onEdit }: { item: LogItem; onEdit?: (eventId: string) => void }): ReactNode {
  if (item.type === 'PERIOD') return <SectionLabel style={styles.heading}>{item.periodName}</SectionLabel>;

  const { event } = item.step;
  const isRaid = event.type === 'RAID';
  return (
    <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
      {onEdit && (isRaid || isEventRemovable(event)) ? (
        <Touchable
          accessibilityHint={isRaid ? 'Edits this raid' : 'Removes this entry'}
          onPress={() => onEdit(event.id)}
          style={styles.row}
        >
          <StepContent step={item.step} />
          <Icon icon={isRaid ? Pencil : Trash} color="textSecondary" size={16} />
        </Touchable>
      ) : (
        <View accessible style={[styles.row, onEdit && styles.rowWithoutIcon]}>
          <StepContent step={item.step} />
        </View>
      )}
    </CardSegment>
  );
}

export function EmptyLog(): ReactNode {
  return (
    <Text color="textSecondary" align="center" style={styles.empty}>
      No raids have been logged.
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: 16, paddingBottom: 8 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: 54, paddingVertical: 8 },
  rowWithoutIcon: { paddingRight: 24 },
  clock: { minWidth: 38 },
  badges: { flexWrap: 'wrap', marginTop: 4 },
  empty: { paddingVertical: 48 },
});
