import type { PropsWithChildren, ReactNode } from 'react';

import { getTeamName, TEAMS, type PerTeam, type Team, type TeamNames } from '@/logic/match/team';
import { formatTeamName } from '@/logic/text/matchText';

import { Column, Row } from '../ui/Flex';
import { MaxFontScaleContext, Text } from '../ui/Text';

const THREE_DIGIT_SCALE = 0.7;

/** Both scores shrink together when either has three digits. */
export function fitScoreFontSize(fontSize: number, score: PerTeam<number>): number {
  return Math.max(score.A, score.B) > 99 ? Math.round(fontSize * THREE_DIGIT_SCALE) : fontSize;
}

interface ScoreLineProps extends PropsWithChildren {
  names: TeamNames;
  score: PerTeam<number>;
  fontSize?: number;
}

/** Two team names over their scores, with `children` between the scores. */
export function ScoreLine({ names, score, fontSize = 56, children }: ScoreLineProps): ReactNode {
  function renderScore(team: Team): ReactNode {
    return (
      <Text
        aria-label={`${formatTeamName(names, team)} ${score[team]}`}
        variant="score"
        color={`team${team}Text`}
        align="center"
        allowFontScaling={false}
        fill
        style={{ fontSize: fitScoreFontSize(fontSize, score), lineHeight: fontSize * 1.15 }}
      >
        {score[team]}
      </Text>
    );
  }

  return (
    <Column>
      <Row justify="space-between" align="flex-end">
        {TEAMS.map((team) => (
          <Text key={team} variant="strong" align="center" numberOfLines={3} style={{ width: '39%' }}>
            {getTeamName(names, team)}
          </Text>
        ))}
      </Row>
      <Row>
        {renderScore('A')}
        <Column align="center" style={{ width: '22%' }}>
          <MaxFontScaleContext value={1}>{children}</MaxFontScaleContext>
        </Column>
        {renderScore('B')}
      </Row>
    </Column>
  );
}
