import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { getMatchOverview } from '@/logic/match/overview';
import { getLongestNameLength } from '@/logic/match/team';
import { getMatchHighlights } from '@/logic/statistics/highlights';
import { calculateTimeline } from '@/logic/statistics/timeline';
import { formatDate } from '@/logic/text/dates';
import { formatCount } from '@/logic/text/format';
import { describeResult } from '@/logic/text/matchText';
import { useMatch } from '@/store/MatchContext';
import { ThemeContext } from '@/store/ThemeContext';

import { TimelineChart } from '../charts/TimelineChart';
import { Backdrop } from '../ui/Backdrop';
import { Divider } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { Logo } from '../ui/Logo';
import { Caption, MaxFontScaleContext, SectionLabel, Text } from '../ui/Text';
import { Title } from '../ui/Title';

import { FinalScore } from './FinalScore';

export const RESULT_CARD_SIZE = { width: 360, height: 450 };
const PADDING = 16;
const MAX_SINGLE_LINE_NAME_LENGTH = 14;

/** The view that is captured as the result image. It ignores the theme and the system text size. */
export function ResultCard({ ref }: { ref: Ref<View> }): ReactNode {
  const match = useMatch();
  const hasLongName = getLongestNameLength(match.config) > MAX_SINGLE_LINE_NAME_LENGTH;
  return (
    <ThemeContext value="dark">
      <MaxFontScaleContext value={1}>
        <View ref={ref} collapsable={false} style={styles.card}>
          <Backdrop gradientHeight={180} />
          <Row gap={8}>
            <Logo size={26} />
            <Text variant="smallTitle" fill>
              Raidbook
            </Text>
            <Caption>{formatDate(match.config.createdAt)}</Caption>
          </Row>
          <Title align="center" numberOfLines={2}>
            {describeResult(getMatchOverview(match))}
          </Title>
          <FinalScore fontSize={hasLongName ? 60 : 72} />
          <TimelineChart
            match={match}
            timeline={calculateTimeline(match)}
            width={RESULT_CARD_SIZE.width - 2 * PADDING}
            height={hasLongName ? 104 : 124}
          />
          <Column gap={4}>
            <Divider />
            {getMatchHighlights(match).map(({ label, playerNames, points }) => (
              <Row key={label} gap={8} style={styles.highlight}>
                <SectionLabel>{label}</SectionLabel>
                <Text variant="smallStrong" align="right" numberOfLines={1} fill>
                  {playerNames}
                </Text>
                <Text variant="smallStrong" color="accentText">
                  {formatCount(points, 'point')}
                </Text>
              </Row>
            ))}
          </Column>
        </View>
      </MaxFontScaleContext>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  card: { ...RESULT_CARD_SIZE, justifyContent: 'space-between', padding: PADDING, overflow: 'hidden' },
  highlight: { marginTop: 2 },
});
