import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MatchOutcome, TeamResult } from '@/logic/teams/teamRecord';
import { useTheme } from '@/store/ThemeContext';
import { RADII } from '@/theme/layout';
import type { ColorToken } from '@/theme/palette';

import { Row } from '../ui/Flex';
import { Text } from '../ui/Text';

const RESULT_COUNT = 5;
const OUTCOME_STYLES: Record<MatchOutcome, { letter: string; color: ColorToken; background: ColorToken }> = {
  WON: { letter: 'W', color: 'textOnFill', background: 'accentFill' },
  TIED: { letter: 'T', color: 'accentText', background: 'accentTint' },
  LOST: { letter: 'L', color: 'danger', background: 'dangerTint' },
};

/** Shows the first five of `results`, which is sorted newest first. */
export function RecentForm({ results }: { results: TeamResult[] }): ReactNode {
  const { palette } = useTheme();
  const recentResults = results.slice(0, RESULT_COUNT);
  const spokenOutcomes = recentResults.map(({ outcome }) => outcome.toLowerCase()).join(', ');
  return (
    <Row accessible role="img" aria-label={`Last results, newest first: ${spokenOutcomes}`} gap={4}>
      {recentResults.map(({ overview, outcome }) => {
        const { letter, color, background } = OUTCOME_STYLES[outcome];
        return (
          <View key={overview.id} style={[styles.badge, { backgroundColor: palette[background] }]}>
            <Text variant="captionStrong" color={color} align="center" allowFontScaling={false}>
              {letter}
            </Text>
          </View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({ badge: { width: 32, paddingVertical: 4, borderRadius: RADII.pill } });
