import clamp from 'lodash/clamp';
import type { ReactNode } from 'react';

import { useLayoutSize } from '@/hooks/useLayoutSize';
import { CONTENT_COLUMN } from '@/theme/layout';

import { Divider } from '../ui/Card';
import { Column } from '../ui/Flex';
import { Panel } from '../ui/Panel';

import { ClockRow } from './ClockRow';
import { Court } from './Court';
import { LastEvent } from './LastEvent';
import { LiveHeader } from './LiveHeader';
import { MainActionButton } from './MainActionButton';
import { PeriodControls } from './PeriodControls';
import { TeamScores } from './TeamScores';

/** The height of everything but the score digits and the court. */
const FIXED_CONTENT_HEIGHT = 440;
const SCORE_HEIGHT_RATIO = 0.35;
/** Gives 96 points on a phone that is 390 wide. */
const SCORE_WIDTH_RATIO = 0.268;
const MIN_SCORE_FONT_SIZE = 36;

/** The portrait layout. It never scrolls: the score shrinks with the screen and the court fills the remaining height. */
export function ScorerDisplay(): ReactNode {
  const { safeHeight, contentWidth, isShort } = useLayoutSize();
  const scoreFontSize = Math.round(
    clamp(
      (safeHeight - FIXED_CONTENT_HEIGHT) * SCORE_HEIGHT_RATIO,
      MIN_SCORE_FONT_SIZE,
      contentWidth * SCORE_WIDTH_RATIO,
    ),
  );
  return (
    <Column fill style={[CONTENT_COLUMN, !isShort && { paddingTop: 6, gap: 6 }]}>
      <LiveHeader />
      <Column fill style={{ gap: isShort ? 6 : 10, paddingBottom: isShort ? 6 : 12 }}>
        <Panel padded={false}>
          <ClockRow compact={isShort} />
          <Divider />
          <TeamScores fontSize={scoreFontSize} compact={isShort} />
        </Panel>
        <Court />
        <LastEvent />
        <PeriodControls compact={isShort} />
        <MainActionButton size={isShort ? 'regular' : 'large'} showDetail />
      </Column>
    </Column>
  );
}
