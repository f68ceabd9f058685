import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { CareerFilterSheet } from '../../components/careers/browse/CareerFilterSheet';
import { CareerToolbar } from '../../components/careers/browse/CareerToolbar';
import { CategoryChips } from '../../components/careers/browse/CategoryChips';
import { TabScreen, useHardwareBack } from '../../components/ui';
import { countActiveFilters, parseSearchQuery } from '../../domain/careerSearch';
import { useCareerCriteria } from '../../hooks/useCareerCriteria';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSheets } from '../../hooks/useSheets';
import { CareerOverviewList } from './CareerOverviewList';
import { CareerResultList } from './CareerResultList';

export function CareersScreen(): ReactElement {
  const isOnline = useIsOnline();
  const { openSheet, getSheetProps } = useSheets<'filters'>();
  const { text, setText, filters, setFilters } = useCareerCriteria();
  const { category, ...sheetFilters } = filters;
  const query = parseSearchQuery(text);
  const hasCriteria = query !== undefined || countActiveFilters(filters) > 0;

  const filterSheetProps = getSheetProps('filters');
  useHardwareBack(useIsFocused() && hasCriteria && !filterSheetProps.isOpen, () => {
    setText('');
    setFilters({});
  });

  return (
    <TabScreen
      title="Careers"
      isOffline={!isOnline}
      toolbar={
        <CareerToolbar
          text={text}
          onChangeText={setText}
          activeFilterCount={countActiveFilters(sheetFilters)}
          onOpenFilters={() => openSheet('filters')}
        >
          <CategoryChips
            selectedCategory={category}
            onSelect={(nextCategory) => setFilters({ ...sheetFilters, category: nextCategory })}
          />
        </CareerToolbar>
      }
    >
      {hasCriteria ? (
        <CareerResultList query={query} filters={filters} onClearFilters={() => setFilters({})} />
      ) : (
        <CareerOverviewList />
      )}
      <CareerFilterSheet
        {...filterSheetProps}
        filters={sheetFilters}
        onChange={(nextFilters) => setFilters({ ...nextFilters, category })}
      />
    </TabScreen>
  );
}
