import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useClockControl } from '@/hooks/useClockControl';
import { getScore } from '@/logic/match/periods';
import { formatScore } from '@/logic/text/format';
import { describeStoppedClock, describeTieBreakStage } from '@/logic/text/liveText';
import { getPeriodLabel } from '@/logic/text/matchText';
import { useMatch } from '@/store/MatchContext';

import { MatchClock } from '../match/MatchClock';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Flex';
import { Caption, Text } from '../ui/Text';

export function ClockRow({ compact }: { compact: boolean }): ReactNode {
  const match = useMatch();
  const clockControl = useClockControl();
  const { config, state } = match;
  const stoppedText = describeStoppedClock(match);
  return (
    <Row gap={8} style={[styles.row, compact && styles.compactRow]}>
      <Column>
        <Text variant="button">{getPeriodLabel(config, state)}</Text>
        {stoppedText && (
          <Text variant="captionStrong" color="accentText">
            {stoppedText}
          </Text>
        )}
        {state.tieBreak && <Caption>{`After ${formatScore(getScore(state))}`}</Caption>}
      </Column>
      {state.tieBreak ? (
        <Text variant="strong" color="accentText" align="right" numberOfLines={2} fill style={styles.stage}>
          {describeTieBreakStage(match, state.tieBreak)}
        </Text>
      ) : (
        <MatchClock
          match={match}
          variant="score"
          color={stoppedText ? 'textSecondary' : 'textPrimary'}
          allowFontScaling={false}
          fill
          style={[{ fontSize: compact ? 34 : 42 }, !clockControl && styles.breakClock]}
        />
      )}
      {clockControl && (
        <Button
          {...clockControl}
          size="small"
          variant={stoppedText ? 'primary' : 'secondary'}
          style={styles.button}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 66, paddingLeft: 16, paddingRight: 10 },
  compactRow: { minHeight: 54, paddingRight: 6 },
  stage: { paddingRight: 6 },
  // Balances the period label, so that the countdown is centred.
  breakClock: { paddingRight: 62 },
  button: { minWidth: 92 },
});
