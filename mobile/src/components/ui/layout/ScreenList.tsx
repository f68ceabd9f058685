import {
  FlashList,
  useFlashListContext,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { View, type ViewProps } from 'react-native';
import { useScrollProps, type RefreshProps } from './useScrollProps';

type ScreenListProps<Item> = Omit<FlashListProps<Item>, 'onRefresh'> &
  RefreshProps & { ref?: Ref<FlashListRef<Item>> };

/** Drops a layout event that arrives after `data` lost the row at `index`: FlashList would throw. */
function ListCell({ index, onLayout, ...viewProps }: ViewProps & { index: number }): ReactElement {
  const listContext = useFlashListContext();
  return (
    <View
      {...viewProps}
      onLayout={(event) => {
        if (listContext?.getRef()?.getLayout(index)) onLayout?.(event);
      }}
    />
  );
}

export function ScreenList<Item>({ onRefresh, ...listProps }: ScreenListProps<Item>): ReactElement {
  const scrollProps = useScrollProps(onRefresh);
  return (
    <FlashList
      CellRendererComponent={ListCell}
      // FlashList's default keeps a row that is inserted at the top scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      // Lets a hardware keyboard scroll a list that has no enabled control.
      tabIndex={0}
      {...scrollProps}
      {...listProps}
    />
  );
}
