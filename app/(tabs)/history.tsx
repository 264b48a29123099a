import type { ReactNode } from 'react';

import { HistoryList } from '@/components/history/HistoryList';
import { DataGate } from '@/components/shell/DataGate';
import { Screen } from '@/components/ui/Screen';

export default function HistoryRoute(): ReactNode {
  return (
    <Screen isTab title="History">
      <DataGate>
        <HistoryList />
      </DataGate>
    </Screen>
  );
}
