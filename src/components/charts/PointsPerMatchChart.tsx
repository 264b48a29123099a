import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { useTheme } from '@/store/ThemeContext';

import { ChartLabel, createValueAxis, ValueGrid } from './ChartParts';

const CHART_HEIGHT = 140;
const MAX_BAR_WIDTH = 28;

/** `points` has one value per match, oldest first. */
export function PointsPerMatchChart({ points, width }: { points: number[]; width: number }): ReactNode {
  const { palette } = useTheme();
  const plot = { left: 28, right: width, top: 18, bottom: CHART_HEIGHT - 6 };
  const axis = createValueAxis(Math.max(...points), plot);
  const slotWidth = (plot.right - plot.left) / points.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, slotWidth * 0.65);
  return (
    <View accessible role="img" aria-label={`Points per match, oldest first: ${points.join(', ')}`}>
      <Svg width={width} height={CHART_HEIGHT}>
        <ValueGrid axis={axis} plot={plot} />
        {points.map((value, index) => {
          const centerX = plot.left + (index + 0.5) * slotWidth;
          const y = axis.getY(value);
          return (
            <Fragment key={index}>
              <Rect
                x={centerX - barWidth / 2}
                y={y}
                width={barWidth}
                height={plot.bottom - y}
                rx={3}
                fill={palette.accentFill}
              />
              <ChartLabel x={centerX} y={y - 5} fill={palette.textPrimary}>
                {String(value)}
              </ChartLabel>
            </Fragment>
          );
        })}
      </Svg>
    </View>
  );
}
