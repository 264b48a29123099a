import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAutomaticSheets } from '@/hooks/useAutomaticSheets';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useMatchDeadlines } from '@/hooks/useMatchDeadlines';
import { usePauseOnLeave } from '@/hooks/usePauseOnLeave';
import { getRunningScore } from '@/logic/match/periods';
import { formatNamedScore } from '@/logic/text/matchText';
import { useMatch } from '@/store/MatchContext';
import { MAX_FIXED_LAYOUT_FONT_SCALE } from '@/theme/typography';

import { ScreenFrame } from '../ui/Screen';
import { MaxFontScaleContext } from '../ui/Text';

import { ScorerDisplay } from './ScorerDisplay';
import { SpectatorDisplay } from './SpectatorDisplay';

export function LiveScoreboard(): ReactNode {
  const { config, state } = useMatch();
  const { isLandscape } = useLayoutSize();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useMatchDeadlines();
  useAutomaticSheets();
  usePauseOnLeave(config.id);
  useAnnouncement(formatNamedScore(config, getRunningScore(state)));

  return (
    <MaxFontScaleContext value={MAX_FIXED_LAYOUT_FONT_SCALE}>
      <ScreenFrame>{isLandscape ? <SpectatorDisplay /> : <ScorerDisplay />}</ScreenFrame>
    </MaxFontScaleContext>
  );
}
