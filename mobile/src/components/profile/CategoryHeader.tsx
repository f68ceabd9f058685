import type { ReactElement } from 'react';
import { FACT_CATEGORY_LABELS, type CategoryItem } from '../../domain/facts';
import { SectionHeader, TextButton } from '../ui';

interface CategoryHeaderProps {
  item: CategoryItem;
  isFirst: boolean;
  onToggle: () => void;
}

export function CategoryHeader({ item, isFirst, onToggle }: CategoryHeaderProps): ReactElement {
  const title = FACT_CATEGORY_LABELS[item.category];
  const toggleLabel = item.isCollapsed ? `Show all ${item.factCount}` : 'Show fewer';
  return (
    <SectionHeader
      variant="label"
      title={title}
      isFirst={isFirst}
      action={
        item.isCollapsible && (
          <TextButton
            label={toggleLabel}
            aria-label={`${toggleLabel} in ${title}`}
            color="primary"
            onPress={onToggle}
          />
        )
      }
    />
  );
}
