import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { getMatchHref } from '@/hooks/routes';
import { FORMAT_NAMES } from '@/logic/match/formats';
import { getWinningTeam, type MatchOverview } from '@/logic/match/overview';
import { getTeamName, TEAMS } from '@/logic/match/team';
import { formatRelativeDate } from '@/logic/text/dates';
import { describeResult, formatNamedScore } from '@/logic/text/matchText';

import { Card } from '../ui/Card';
import { Row } from '../ui/Flex';
import { Pill } from '../ui/Pill';
import { TeamStripe } from '../ui/TeamStripe';
import { Caption, Text } from '../ui/Text';
import { Touchable, type TouchableProps } from '../ui/Touchable';

interface MatchListCardProps extends TouchableProps {
  overview: MatchOverview;
  todayEpochMs: number;
}

export function MatchListCard({ overview, todayEpochMs, ...props }: MatchListCardProps): ReactNode {
  const winner = getWinningTeam(overview);
  const isAbandoned = overview.status === 'ABANDONED';
  const details = `${formatRelativeDate(overview.createdAt, todayEpochMs)} · ${FORMAT_NAMES[overview.format]}`;
  return (
    <Touchable
      aria-label={`${formatNamedScore(overview, overview.score)}. ${describeResult(overview)}. ${details}`}
      onPress={() => router.navigate(getMatchHref(overview.id, 'summary'))}
      {...props}
    >
      <Card>
        <Row gap={8} style={{ minHeight: 24 }}>
          <Caption fill>{details}</Caption>
          {winner === null && (
            <Pill label={isAbandoned ? 'Abandoned' : 'Tie'} tone={isAbandoned ? 'danger' : 'accent'} />
          )}
        </Row>
        {TEAMS.map((team) => (
          <Row key={team} gap={12}>
            <TeamStripe team={team} height={16} />
            <Text
              variant={team === winner ? 'strong' : 'body'}
              color={team === winner ? 'textPrimary' : 'textSecondary'}
              numberOfLines={1}
              ellipsizeMode="middle"
              fill
            >
              {getTeamName(overview, team)}
            </Text>
            <Text variant="mediumNumber" color={team === winner ? `team${team}Text` : 'textSecondary'}>
              {overview.score[team]}
            </Text>
          </Row>
        ))}
        {winner && overview.tieBreak && (
          <Caption color={`team${winner}Text`}>{describeResult(overview)}</Caption>
        )}
      </Card>
    </Touchable>
  );
}
