import { BottomSheetSectionList } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { sizes } from '../../../theme/layout';
import { useBottomInset } from '../layout/useBottomInset';
import { ListGroupItem } from '../lists/ListGroup';
import { SectionHeader } from '../SectionHeader';
import { SheetTitle } from './SheetTitle';

interface Section<Item> {
  title: string;
  data: readonly Item[];
}

interface SheetListProps<Item> {
  title: string;
  /** Stays under the title while the rows scroll, for example a search field. */
  toolbar: ReactNode;
  /** Sections without rows are omitted. */
  sections: Section<Item>[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  emptyState: ReactElement;
  onEndReached?: () => void;
}

/** The virtualized body of a full-height `Sheet`. */
export function SheetList<Item>({
  title,
  toolbar,
  sections,
  getKey,
  renderRow,
  emptyState,
  onEndReached,
}: SheetListProps<Item>): ReactElement {
  const paddingBottom = useBottomInset();
  return (
    <View role="dialog" aria-label={title} className="flex-1">
      <View className="gap-3.5 px-gutter pb-1 pt-1.5">
        <SheetTitle title={title} />
        {toolbar}
      </View>
      <BottomSheetSectionList<Item, Section<Item>>
        sections={sections.filter((section) => section.data.length > 0)}
        keyExtractor={getKey}
        renderSectionHeader={({ section }) => (
          <SectionHeader variant="label" title={section.title} />
        )}
        renderItem={({ item, index, section }) => (
          <ListGroupItem index={index} count={section.data.length}>
            {renderRow(item)}
          </ListGroupItem>
        )}
        ListEmptyComponent={<View className="pt-4">{emptyState}</View>}
        onEndReached={onEndReached}
        initialNumToRender={20}
        stickySectionHeadersEnabled={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: sizes.gutter, paddingBottom }}
      />
    </View>
  );
}
