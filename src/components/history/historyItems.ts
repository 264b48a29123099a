import memoize from 'lodash/memoize';

import type { MatchOverview } from '@/logic/match/overview';
import { getSearchKey } from '@/logic/text/names';
import type { UnreadableRecord } from '@/storage/storedValue';

interface MatchItem {
  type: 'MATCH';
  key: string;
  overview: MatchOverview;
  monthKey: string;
  searchText: string;
}

export type HistoryItem =
  | MatchItem
  | { type: 'MONTH'; key: string; isoDate: string }
  | { type: 'UNREADABLE'; key: string; record: UnreadableRecord };

/** Does the per-match work once, so that a search keystroke only filters. */
export function createMatchItems(overviews: MatchOverview[]): MatchItem[] {
  const getCachedSearchKey = memoize(getSearchKey);
  return overviews.map((overview) => {
    const date = new Date(overview.createdAt);
    return {
      type: 'MATCH',
      key: overview.id,
      overview,
      monthKey: `${date.getFullYear()}/${date.getMonth()}`,
      searchText: `${getCachedSearchKey(overview.teamAName)}\n${getCachedSearchKey(overview.teamBName)}`,
    };
  });
}

/** Filters by team name and adds month headings. Unreadable matches have no names, so any query hides them. */
export function searchHistory(
  matchItems: MatchItem[],
  unreadable: UnreadableRecord[],
  query: string,
): HistoryItem[] {
  const queryKey = getSearchKey(query);
  const items: HistoryItem[] =
    queryKey === '' ? unreadable.map((record) => ({ type: 'UNREADABLE', key: record.id, record })) : [];
  let previousMonthKey = '';
  for (const item of matchItems.filter(({ searchText }) => searchText.includes(queryKey))) {
    if (item.monthKey !== previousMonthKey) {
      items.push({ type: 'MONTH', key: item.monthKey, isoDate: item.overview.createdAt });
    }
    previousMonthKey = item.monthKey;
    items.push(item);
  }
  return items;
}
