import compact from 'lodash/compact';
import Redo from 'lucide-react-native/icons/redo-2';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useMatchCommands } from '@/hooks/useMatchCommands';
import type { ReplayStep } from '@/logic/match/types';
import { describeAction, describeEffects, getEventBadges, getScoreChanges } from '@/logic/text/eventText';
import { formatSignedNumber } from '@/logic/text/format';
import { useMatch } from '@/store/MatchContext';

import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Flex';
import { IconButton } from '../ui/IconButton';
import { TeamStripe } from '../ui/TeamStripe';
import { Caption, Text } from '../ui/Text';

function StepDescription({ step }: { step: ReplayStep }): ReactNode {
  const { config } = useMatch();
  const detail = compact([
    ...getEventBadges(step).map(({ label }) => label),
    describeEffects(config, step),
  ]).join(' · ');
  return (
    <>
      <Row gap={4}>
        <Text variant="smallStrong" numberOfLines={detail ? 1 : 2} shrink>
          {describeAction(config, step.before, step.event)}
        </Text>
        {getScoreChanges(step).map(({ team, delta }) => (
          <Text key={team} variant="smallStrong" color={`team${team}Text`}>
            {formatSignedNumber(delta)}
          </Text>
        ))}
      </Row>
      {detail ? <Caption numberOfLines={1}>{detail}</Caption> : null}
    </>
  );
}

export function LastEvent(): ReactNode {
  const { config, steps, progress } = useMatch();
  const { dispatchCommand } = useMatchCommands();
  const step = steps.at(-1);
  return (
    <Row gap={8} style={styles.row}>
      <TeamStripe team={(step && getScoreChanges(step)[0]?.team) ?? null} height={32} />
      <Column accessible fill>
        {step ? (
          <StepDescription step={step} />
        ) : (
          <>
            <Text variant="smallStrong" numberOfLines={1}>
              Tap a raider to log a raid
            </Text>
            <Caption numberOfLines={1}>Hold one for an empty raid</Caption>
          </>
        )}
      </Column>
      {progress.redoStack.length > 0 && (
        <IconButton
          icon={Redo}
          label="Redo"
          variant="raised"
          repeatable
          onPress={() => dispatchCommand({ type: 'REDO' })}
        />
      )}
      <Button
        label="Undo"
        accessibilityHint={step ? describeAction(config, step.before, step.event) : 'Nothing to undo'}
        icon={Undo}
        variant="secondary"
        size="small"
        disabled={!step}
        repeatable
        onPress={() => dispatchCommand({ type: 'UNDO' })}
        style={styles.undoButton}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingLeft: 4 }, undoButton: { minWidth: 96 } });
