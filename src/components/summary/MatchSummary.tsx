import { useState, type ReactElement, type ReactNode } from 'react';

import { getMatchOverview } from '@/logic/match/overview';
import type { Match } from '@/logic/match/types';
import { describeResult } from '@/logic/text/matchText';
import { useMatch } from '@/store/MatchContext';

import { createLogItems, type LogItem } from '../log/logItems';
import { EmptyLog, LogRow } from '../log/LogRow';
import { List } from '../ui/List';
import { Screen } from '../ui/Screen';
import { UnderlinedTabs } from '../ui/UnderlinedTabs';

import { OverviewTab } from './OverviewTab';
import { createPlayerItems, PlayerItem, type PlayerListItem } from './PlayerItem';
import { SummaryHeader } from './SummaryHeader';
import { SummaryMenu } from './SummaryMenu';

const TAB_LABELS = ['Overview', 'Players', 'Raid log'] as const;

type TabLabel = (typeof TAB_LABELS)[number];
type SummaryItem = { type: 'OVERVIEW'; key: string } | PlayerListItem | LogItem;

function createItems(match: Match, tabLabel: TabLabel): SummaryItem[] {
  if (tabLabel === 'Overview') return [{ type: 'OVERVIEW', key: 'overview' }];
  return tabLabel === 'Players' ? createPlayerItems(match) : createLogItems(match);
}

function renderItem({ item }: { item: SummaryItem }): ReactElement {
  if (item.type === 'OVERVIEW') return <OverviewTab />;
  return item.type === 'PERIOD' || item.type === 'STEP' ? <LogRow item={item} /> : <PlayerItem item={item} />;
}

export function MatchSummary(): ReactNode {
  const match = useMatch();
  const [tabLabel, setTabLabel] = useState<TabLabel>('Overview');
  return (
    <Screen title={describeResult(getMatchOverview(match))} trailing={<SummaryMenu />}>
      <List
        data={createItems(match, tabLabel)}
        renderItem={renderItem}
        ListEmptyComponent={EmptyLog}
        ListHeaderComponent={
          <>
            <SummaryHeader />
            <UnderlinedTabs labels={TAB_LABELS} selectedLabel={tabLabel} onSelect={setTabLabel} />
          </>
        }
      />
    </Screen>
  );
}
