import groupBy from 'lodash/groupBy';

import type { Match, ReplayStep } from '@/logic/match/types';
import { getPeriodName } from '@/logic/text/matchText';

import type { SegmentPosition } from '../ui/Card';

export type LogItem =
  | { type: 'PERIOD'; key: string; periodName: string }
  | ({ type: 'STEP'; key: string; step: ReplayStep } & SegmentPosition);

/** Flattens the log for a virtualized list: newest first, with a heading before each period. */
export function createLogItems({ config, steps }: Match): LogItem[] {
  const stepsByPeriod = groupBy([...steps].reverse(), ({ before }) => getPeriodName(config, before));
  return Object.entries(stepsByPeriod).flatMap(([periodName, periodSteps]): LogItem[] => [
    { type: 'PERIOD', key: periodName, periodName },
    ...periodSteps.map((step, index): LogItem => ({
      type: 'STEP',
      key: step.event.id,
      step,
      isFirst: index === 0,
      isLast: index === periodSteps.length - 1,
    })),
  ]);
}
