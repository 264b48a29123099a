import { router, useIsFocused } from 'expo-router';
import capitalize from 'lodash/capitalize';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';

import { getMatchHref } from '@/hooks/routes';
import { getMatchStatus } from '@/logic/match/clock';
import { FORMAT_NAMES } from '@/logic/match/formats';
import { getScore } from '@/logic/match/periods';
import type { Match } from '@/logic/match/types';
import { formatScore } from '@/logic/text/format';
import { formatFixture, getPeriodLabel } from '@/logic/text/matchText';

import { MatchClock } from '../match/MatchClock';
import { ScoreLine } from '../match/ScoreLine';
import { Button } from '../ui/Button';
import { Row } from '../ui/Flex';
import { Panel } from '../ui/Panel';
import { Pill } from '../ui/Pill';
import { Caption, Text } from '../ui/Text';

export function ResumeCard({ match }: { match: Match }): ReactNode {
  const { config, state } = match;
  const isFocused = useIsFocused();
  return (
    <Panel highlighted gap={8}>
      <Row gap={8} justify="space-between">
        <Pill label={capitalize(getMatchStatus(match))} />
        <Caption>{FORMAT_NAMES[config.format]}</Caption>
      </Row>
      <ScoreLine names={config} score={getScore(state)}>
        <Caption>{getPeriodLabel(config, state)}</Caption>
        {state.tieBreak ? (
          <Text variant="number">{formatScore(state.tieBreak.score)}</Text>
        ) : (
          <MatchClock match={match} isVisible={isFocused} variant="number" />
        )}
      </ScoreLine>
      <Button
        label="Resume match"
        accessibilityHint={formatFixture(config)}
        icon={Play}
        onPress={() => router.navigate(getMatchHref(config.id, 'live'))}
      />
    </Panel>
  );
}
