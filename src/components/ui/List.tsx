import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';

import { useLayoutSize } from '@/hooks/useLayoutSize';

/** A virtualized list with the margins of the content column. */
export function List<Item extends { type: string; key: string }>(props: FlashListProps<Item>): ReactNode {
  const { safeWidth, contentWidth } = useLayoutSize();
  return (
    <FlashList
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // FlashList would otherwise keep a newly added first row scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: (safeWidth - contentWidth) / 2, paddingBottom: 24 }}
      {...props}
    />
  );
}
