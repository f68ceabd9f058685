import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { useScrollProps, type RefreshProps } from './useScrollProps';

type ScreenListProps<Item> = Omit<FlashListProps<Item>, 'onRefresh'> &
  RefreshProps & { ref?: Ref<FlashListRef<Item>> };

export function ScreenList<Item>({ onRefresh, ...listProps }: ScreenListProps<Item>): ReactElement {
  const scrollProps = useScrollProps(onRefresh);
  return (
    <FlashList
      // FlashList's default keeps a row that is inserted at the top scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      // Lets a hardware keyboard scroll a list that has no enabled control.
      tabIndex={0}
      {...scrollProps}
      {...listProps}
    />
  );
}
