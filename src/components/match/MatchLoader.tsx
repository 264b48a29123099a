import { useIsFocused } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useCallback, type ReactNode } from 'react';

import { useAsyncResult } from '@/hooks/useAsyncResult';
import { getMatchIds } from '@/store/MatchStore';
import { useStores } from '@/store/StoresContext';

import { DataGate } from '../shell/DataGate';
import { HomeButton, NotFound } from '../shell/NotFound';
import { describeReadError } from '../shell/UnreadableRow';
import { EmptyState } from '../ui/EmptyState';
import { LoadingIndicator, ReadFailure } from '../ui/LoadStates';
import { Screen } from '../ui/Screen';
import { ScrollContent } from '../ui/ScrollContent';

function MatchLoadStatus({ matchId }: { matchId: string }): ReactNode {
  const { matchStore } = useStores();
  const result = useAsyncResult(useCallback(() => matchStore.loadMatch(matchId), [matchStore, matchId]));

  if (result.status === 'ERROR') return <ReadFailure onRetry={result.retry} />;
  if (result.status === 'LOADING') return <LoadingIndicator />;
  if (!getMatchIds(matchStore.getSnapshot()).has(matchId)) return <NotFound subject="Match" />;
  if (result.value.ok) return null;
  return (
    <EmptyState icon={TriangleAlert} title="Unreadable match" message={describeReadError(result.value.error)}>
      <HomeButton />
    </EmptyState>
  );
}

/** Loads only while focused, so that two stacked summaries do not evict each other in turn. */
export function MatchLoader({ matchId }: { matchId: string }): ReactNode {
  const isFocused = useIsFocused();
  return (
    <Screen title="Match">
      <DataGate>
        <ScrollContent>{isFocused && <MatchLoadStatus matchId={matchId} />}</ScrollContent>
      </DataGate>
    </Screen>
  );
}
