import range from 'lodash/range';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import { getScore } from '@/logic/match/periods';
import { getLeadingTeam, TEAMS, type Team } from '@/logic/match/team';
import type { Match } from '@/logic/match/types';
import type { Timeline } from '@/logic/statistics/timeline';
import { describeTimeline } from '@/logic/text/timelineText';
import { useTheme } from '@/store/ThemeContext';
import { TEXT_STYLES } from '@/theme/typography';

import { ChartLabel, createValueAxis, getTickStep, ValueGrid } from './ChartParts';

const MIN_END_LABEL_DISTANCE = 13;

interface TimelineChartProps {
  match: Match;
  timeline: Timeline;
  width: number;
  height: number;
}

/** Each team's cumulative score as a step line, with period boundaries and lona markers. */
export function TimelineChart({ match, timeline, width, height }: TimelineChartProps): ReactNode {
  const { palette } = useTheme();
  const { points, endPosition, unit } = timeline;
  const finalScore = getScore(match.state);
  const plot = { left: 28, right: width - 28, top: 14, bottom: height - 24 };
  const axis = createValueAxis(Math.max(...points.map(({ score }) => Math.max(score.A, score.B))), plot);

  function getX(position: number): number {
    return plot.left + (position / endPosition) * (plot.right - plot.left);
  }

  function createStepPath(team: Team): string {
    const segments = points.map(
      ({ position, score }) => `H${getX(position).toFixed(1)}V${axis.getY(score[team]).toFixed(1)}`,
    );
    return `M${plot.left} ${plot.bottom}${segments.join('')}H${plot.right}`;
  }

  /** Moves the two final scores apart when they would overlap. */
  function getEndLabelY(team: Team): number {
    const centerY = (axis.getY(finalScore.A) + axis.getY(finalScore.B)) / 2;
    const offset = Math.max(Math.abs(axis.getY(finalScore[team]) - centerY), MIN_END_LABEL_DISTANCE / 2);
    return centerY + (team === (getLeadingTeam(finalScore) ?? 'A') ? -offset : offset) + 4;
  }

  return (
    <View accessible role="img" aria-label={describeTimeline(match, timeline)}>
      <Svg width={width} height={height}>
        <ValueGrid axis={axis} plot={plot} />
        {range(0, Math.floor(endPosition) + 1, getTickStep(endPosition, 5)).map((position) => (
          <ChartLabel key={position} x={getX(position)} y={height - 4}>
            {unit === 'MINUTE' ? `${position}’` : String(position)}
          </ChartLabel>
        ))}
        {timeline.periodBoundaries.map((position, index) => (
          <Line
            key={index}
            x1={getX(position)}
            x2={getX(position)}
            y1={plot.top}
            y2={plot.bottom}
            stroke={palette.textSecondary}
            strokeOpacity={0.6}
            strokeDasharray="3 4"
          />
        ))}
        {TEAMS.map((team) => (
          <Fragment key={team}>
            <Path
              d={`${createStepPath(team)}V${plot.bottom}Z`}
              fill={palette[`team${team}Fill`]}
              fillOpacity={0.07}
            />
            <Path
              d={createStepPath(team)}
              fill="none"
              stroke={palette[`team${team}Text`]}
              strokeWidth={2}
              strokeLinejoin="round"
            />
            <ChartLabel
              {...TEXT_STYLES.captionStrong}
              x={plot.right + 5}
              y={getEndLabelY(team)}
              fill={palette[`team${team}Text`]}
              textAnchor="start"
            >
              {String(finalScore[team])}
            </ChartLabel>
          </Fragment>
        ))}
        {timeline.lonas.map(({ position, score, team }, index) => (
          <Circle
            key={index}
            cx={getX(position)}
            cy={axis.getY(score[team])}
            r={4.5}
            fill={palette.surface}
            stroke={palette[`team${team}Text`]}
            strokeWidth={2}
          />
        ))}
      </Svg>
    </View>
  );
}
