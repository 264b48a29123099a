import type { PropsWithChildren, ReactNode } from 'react';
import type { TextStyle } from 'react-native';

import { getTeamName, TEAMS, type PerTeam, type Team, type TeamNames } from '@/logic/match/team';
import { formatTeamName } from '@/logic/text/matchText';

import { Column, Row } from '../ui/Flex';
import { MaxFontScaleContext, Text } from '../ui/Text';

const THREE_DIGIT_SCALE = 0.7;
const SCORE_HEIGHT_EM = 1.1;
const SORA_LINE_HEIGHT_EM = 1.26;

/**
 * Both scores shrink together when either has three digits. Margins set the height, because iOS does not centre
 * text in a `lineHeight` below the font's own.
 */
export function getScoreStyle(maxFontSize: number, score: PerTeam<number>): TextStyle {
  const fontSize = Math.max(score.A, score.B) > 99 ? maxFontSize * THREE_DIGIT_SCALE : maxFontSize;
  return { fontSize, marginVertical: (maxFontSize * SCORE_HEIGHT_EM - fontSize * SORA_LINE_HEIGHT_EM) / 2 };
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
        style={getScoreStyle(fontSize, score)}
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
