import { Redirect, useIsFocused, useLocalSearchParams, useNavigation } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';

import { getMatchHref } from '@/hooks/routes';
import type { Match } from '@/logic/match/types';
import { MatchContext } from '@/store/MatchContext';
import { useMatchCatalog } from '@/store/StoresContext';

import { CloseScreen } from '../shell/CloseScreen';
import { Column } from '../ui/Flex';
import { ScreenFrame } from '../ui/Screen';
import { Toast } from '../ui/Toast';

import { MatchLoader } from './MatchLoader';

/** `match` is undefined until it is loaded. */
function useRouteMatch(): { matchId: string; match: Match | undefined } {
  const { matchId } = useLocalSearchParams<{ matchId: string }>();
  const match = useMatchCatalog('loadedMatches').find(({ config }) => config.id === matchId);
  return { matchId, match };
}

interface MatchGateProps extends PropsWithChildren {
  /** Whether the route shows an ended match. Any other match is redirected to its own screen. */
  ended: boolean;
}

/** Provides the match that the route's `matchId` names, or shows why it is unavailable. */
export function MatchGate({ ended, children }: MatchGateProps): ReactNode {
  const { matchId, match } = useRouteMatch();
  if (!match) return <MatchLoader matchId={matchId} />;

  const hasEnded = match.progress.ending !== null;
  if (hasEnded !== ended) {
    return (
      <ScreenFrame>
        <Redirect href={getMatchHref(matchId, hasEnded ? 'summary' : 'live')} />
      </ScreenFrame>
    );
  }
  return <MatchContext value={match}>{children}</MatchContext>;
}

/** Provides the match to a sheet. A link that has no Live Scoreboard underneath is redirected there. */
export function MatchSheetGate({ children }: PropsWithChildren): ReactNode {
  const { matchId, match } = useRouteMatch();
  const isFocused = useIsFocused();
  const isAboveScoreboard = useNavigation()
    .getState()
    ?.routes.some(
      ({ name, params = {} }) =>
        name === 'match/[matchId]/live' && 'matchId' in params && params.matchId === matchId,
    );

  if (!isAboveScoreboard) return <Redirect href={getMatchHref(matchId, 'live')} />;
  if (!match || match.progress.ending) return <CloseScreen />;
  return (
    <Column fill collapsable={false} accessibilityViewIsModal={isFocused} aria-hidden={!isFocused}>
      <MatchContext value={match}>{children}</MatchContext>
      <Toast />
    </Column>
  );
}
