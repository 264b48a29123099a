import History from 'lucide-react-native/icons/rotate-ccw-clock';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';

import { useStartOfDay } from '@/hooks/useStartOfDay';
import { useVisibleMatchCatalog } from '@/hooks/useVisibleMatchCatalog';
import type { MatchOverview } from '@/logic/match/overview';
import { formatMonth } from '@/logic/text/dates';
import { useStores } from '@/store/StoresContext';

import { NewMatchButton } from '../home/NewMatchButton';
import { DeleteMatchSheet } from '../match/DeleteMatchSheet';
import { UnreadableRow } from '../shell/UnreadableRow';
import { Dialog } from '../ui/Dialog';
import { EmptyState } from '../ui/EmptyState';
import { ScrollContent } from '../ui/ScrollContent';
import { SearchableList } from '../ui/SearchableList';
import { SectionLabel } from '../ui/Text';

import { createMatchItems, searchHistory, type HistoryItem } from './historyItems';
import { SwipeableMatchCard } from './SwipeableMatchCard';

export function HistoryList(): ReactNode {
  const { matchStore } = useStores();
  const overviews = useVisibleMatchCatalog('overviews');
  const unreadableMatches = useVisibleMatchCatalog('unreadableMatches');
  const todayEpochMs = useStartOfDay();
  const [overviewToDelete, setOverviewToDelete] = useState<MatchOverview | null>(null);
  const matchItems = useMemo(() => createMatchItems(overviews), [overviews]);

  function closeDialog(): void {
    setOverviewToDelete(null);
  }

  function deleteMatch(matchId: string): void {
    matchStore.deleteMatch(matchId);
    closeDialog();
  }

  function renderItem({ item }: { item: HistoryItem }): ReactElement {
    switch (item.type) {
      case 'MONTH':
        return <SectionLabel style={{ paddingTop: 6 }}>{formatMonth(item.isoDate)}</SectionLabel>;
      case 'UNREADABLE':
        return (
          <UnreadableRow
            key={item.key}
            subject="match"
            error={item.record.error}
            onDelete={() => deleteMatch(item.record.id)}
          />
        );
      case 'MATCH':
        return (
          <SwipeableMatchCard
            overview={item.overview}
            todayEpochMs={todayEpochMs}
            onDelete={setOverviewToDelete}
          />
        );
    }
  }

  if (overviews.length + unreadableMatches.length === 0) {
    return (
      <ScrollContent>
        <EmptyState
          icon={History}
          title="Finished matches appear here"
          message="Each one keeps its result, its statistics and a log of every raid."
        >
          <NewMatchButton />
        </EmptyState>
      </ScrollContent>
    );
  }
  return (
    <>
      <SearchableList
        searchItems={(query) => searchHistory(matchItems, unreadableMatches, query)}
        renderItem={renderItem}
      />
      {overviewToDelete && (
        <Dialog onClose={closeDialog}>
          <DeleteMatchSheet
            overview={overviewToDelete}
            onConfirm={() => deleteMatch(overviewToDelete.id)}
            onCancel={closeDialog}
          />
        </Dialog>
      )}
    </>
  );
}
