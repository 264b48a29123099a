import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { TEAMS } from '@/logic/match/team';
import { getComparisonRows, type ComparisonRow } from '@/logic/statistics/teamComparison';
import { calculateTimeline } from '@/logic/statistics/timeline';
import { formatTeamName } from '@/logic/text/matchText';
import { useMatch } from '@/store/MatchContext';

import { TimelineChart } from '../charts/TimelineChart';
import { Card, CARD_HORIZONTAL_INSET } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { Caption, SectionLabel, Text } from '../ui/Text';

function ComparisonBar({ row: { label, note, values, texts } }: { row: ComparisonRow }): ReactNode {
  const styles = useStyles();
  const { config } = useMatch();
  const scoringTeams = TEAMS.filter((team) => values[team] > 0);
  const spokenValues = TEAMS.map((team) => `${formatTeamName(config, team)} ${texts[team]}`).join(', ');
  return (
    <Column accessible aria-label={`${label}: ${spokenValues}`} accessibilityHint={note} gap={4}>
      <Row gap={4}>
        <Text variant="number" color="teamAText" style={styles.value}>
          {texts.A}
        </Text>
        <Row justify="center" fill style={styles.label}>
          <Text variant="small">{label}</Text>
          {note ? <Caption align="center">{note}</Caption> : null}
        </Row>
        <Text variant="number" color="teamBText" align="right" style={styles.value}>
          {texts.B}
        </Text>
      </Row>
      <Row gap={4}>
        {scoringTeams.length === 0 && <View style={styles.bar} />}
        {scoringTeams.map((team) => (
          <View key={team} style={[styles.bar, styles[`team${team}Bar`], { flex: values[team] }]} />
        ))}
      </Row>
    </Column>
  );
}

export function OverviewTab(): ReactNode {
  const styles = useStyles();
  const match = useMatch();
  const { contentWidth } = useLayoutSize();
  const timeline = calculateTimeline(match);
  const chartWidth = contentWidth - CARD_HORIZONTAL_INSET;
  return (
    <Column gap={12} style={styles.tab}>
      <Card gap={4}>
        <Row gap={4}>
          <SectionLabel fill>Scoring timeline</SectionLabel>
          <View style={styles.lonaMarker} />
          <Caption>Lona</Caption>
        </Row>
        <TimelineChart
          match={match}
          timeline={timeline}
          width={chartWidth}
          height={Math.round(chartWidth * 0.46)}
        />
        <Caption align="center">
          {timeline.points.length === 1
            ? 'No points were scored'
            : `Points by ${timeline.unit === 'MINUTE' ? 'match minute' : 'raid number'}`}
        </Caption>
      </Card>
      <Card gap={12} style={styles.comparison}>
        {getComparisonRows(match).map((row) => (
          <ComparisonBar key={row.label} row={row} />
        ))}
      </Card>
    </Column>
  );
}

const useStyles = createThemedStyles((palette) => ({
  tab: { paddingTop: 12 },
  lonaMarker: {
    width: 10,
    height: 10,
    borderRadius: 5,
    borderWidth: 1.5,
    borderColor: palette.textSecondary,
  },
  comparison: { paddingBottom: 16 },
  label: { flexWrap: 'wrap', columnGap: 6 },
  value: { minWidth: 32 },
  bar: { flex: 1, height: 5, borderRadius: 3, backgroundColor: palette.surfaceRaised },
  teamABar: { backgroundColor: palette.teamAFill },
  teamBBar: { backgroundColor: palette.teamBFill },
}));
