import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { GroupedRow } from './card';
import { SCREEN_GUTTER } from './scroll-body';

export const LIST_PROPS = {
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: 'on-drag',
  contentContainerStyle: { paddingHorizontal: SCREEN_GUTTER, paddingBottom: SCREEN_GUTTER },
  // With this on, a record added at the top stays scrolled out of view.
  maintainVisibleContentPosition: { disabled: true },
} as const;

interface CardListProps<Item> {
  items: Item[];
  getKey(item: Item): string;
  renderItem(item: Item): ReactElement;
}

/** A virtualised list that looks like one card of rows. */
export function CardList<Item>({ items, getKey, renderItem }: CardListProps<Item>): ReactElement {
  return (
    <FlashList
      {...LIST_PROPS}
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => (
        <GroupedRow isFirst={index === 0} isLast={index === items.length - 1}>
          {renderItem(item)}
        </GroupedRow>
      )}
    />
  );
}
