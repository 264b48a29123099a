import type { ReactNode } from 'react';

import { useSheets } from '@/hooks/useSheets';
import { useMatch } from '@/store/MatchContext';
import { SCREEN_PADDING } from '@/theme/layout';

import { List } from '../ui/List';
import { SheetScreen } from '../ui/SheetScreen';

import { createLogItems } from './logItems';
import { EmptyLog, LogRow } from './LogRow';

export function LogSheet(): ReactNode {
  const match = useMatch();
  const { openSheet } = useSheets();
  return (
    <SheetScreen title="Raid log" hasList>
      <List
        data={createLogItems(match)}
        renderItem={({ item }) => (
          <LogRow item={item} onEdit={(eventId) => openSheet('edit-event', { eventId })} />
        )}
        ListEmptyComponent={EmptyLog}
        contentContainerStyle={{ paddingHorizontal: SCREEN_PADDING, paddingBottom: SCREEN_PADDING }}
      />
    </SheetScreen>
  );
}
