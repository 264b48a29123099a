import range from 'lodash/range';
import { Fragment, type ReactNode } from 'react';
import { Line, Text, type TextProps } from 'react-native-svg';

import { useTheme } from '@/store/ThemeContext';
import { TEXT_STYLES } from '@/theme/typography';

const TICK_STEPS = [1, 2, 5, 10, 20, 25, 50, 100, 200, 500];

export interface PlotArea {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** Returns the smallest round step that covers `maxValue` in at most `maxIntervalCount` intervals. */
export function getTickStep(maxValue: number, maxIntervalCount: number): number {
  return (
    TICK_STEPS.find((step) => step * maxIntervalCount >= maxValue) ?? Math.ceil(maxValue / maxIntervalCount)
  );
}

export interface ValueAxis {
  ticks: number[];
  getY: (value: number) => number;
}

export function createValueAxis(maxValue: number, { top, bottom }: PlotArea): ValueAxis {
  const step = getTickStep(maxValue, 4);
  const axisMax = step * Math.max(2, Math.ceil(maxValue / step));
  return { ticks: range(0, axisMax + 1, step), getY: (value) => bottom - (value / axisMax) * (bottom - top) };
}

export function ChartLabel(props: TextProps): ReactNode {
  const { palette } = useTheme();
  return <Text {...TEXT_STYLES.caption} fill={palette.textSecondary} textAnchor="middle" {...props} />;
}

export function ValueGrid({ axis, plot }: { axis: ValueAxis; plot: PlotArea }): ReactNode {
  const { palette } = useTheme();
  return axis.ticks.map((tick) => (
    <Fragment key={tick}>
      <Line
        x1={plot.left}
        x2={plot.right}
        y1={axis.getY(tick)}
        y2={axis.getY(tick)}
        stroke={palette.border}
      />
      <ChartLabel x={plot.left - 6} y={axis.getY(tick) + 4} textAnchor="end">
        {String(tick)}
      </ChartLabel>
    </Fragment>
  ));
}
