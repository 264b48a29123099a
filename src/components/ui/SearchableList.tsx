import type { FlashListRef, ListRenderItem } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONTENT_COLUMN } from '@/theme/layout';

import { EmptyState } from './EmptyState';
import { List } from './List';
import { SearchField } from './SearchField';

interface SearchableListProps<Item> {
  searchItems: (query: string) => Item[];
  renderItem: ListRenderItem<Item>;
}

function ItemSeparator(): ReactNode {
  return <View style={styles.separator} />;
}

function NoResults(): ReactNode {
  return (
    <EmptyState
      icon={SearchX}
      title="No results"
      message="No team has that name. Check the spelling, or try fewer letters."
    />
  );
}

export function SearchableList<Item extends { type: string; key: string }>({
  searchItems,
  renderItem,
}: SearchableListProps<Item>): ReactNode {
  const list = useRef<FlashListRef<Item>>(null);
  const [query, setQuery] = useState('');
  // The typed character is painted before the rows are.
  const deferredQuery = useDeferredValue(query);

  function changeQuery(text: string): void {
    setQuery(text);
    list.current?.scrollToTop({ animated: false });
  }

  return (
    <>
      <View style={styles.search}>
        <SearchField query={query} onChange={changeQuery} />
      </View>
      <List
        ref={list}
        data={searchItems(deferredQuery)}
        renderItem={renderItem}
        ItemSeparatorComponent={ItemSeparator}
        ListEmptyComponent={NoResults}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { ...CONTENT_COLUMN, paddingTop: 4, paddingBottom: 12 },
  separator: { height: 10 },
});
