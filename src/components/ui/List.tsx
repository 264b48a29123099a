import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';

import { useLayoutSize } from '@/hooks/useLayoutSize';

const DRAW_DISTANCE = 200;

/** A virtualized list with the margins of the content column. */
export function List<Item extends { type: string; key: string }>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactNode {
  const { safeWidth, contentWidth } = useLayoutSize();
  return (
    <FlashList
      drawDistance={DRAW_DISTANCE}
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
