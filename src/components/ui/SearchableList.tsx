import type { ListRenderItem } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONTENT_COLUMN } from '@/theme/layout';

import { EmptyState } from './EmptyState';
import { List } from './List';
import { SearchField } from './SearchField';

interface SearchableListProps<Item> {
  query: string;
  onQueryChange: (query: string) => void;
  /** The items that match `query`. */
  items: Item[];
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
  query,
  onQueryChange,
  items,
  renderItem,
}: SearchableListProps<Item>): ReactNode {
  return (
    <>
      <View style={styles.search}>
        <SearchField query={query} onChange={onQueryChange} />
      </View>
      <List
        data={items}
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
