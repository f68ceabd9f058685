import type { FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useEffect, useRef, type ReactElement } from 'react';
import { CareerRow } from '../../components/careers/CareerRow';
import {
  ListGroupItem,
  ListSkeleton,
  NextPageStatus,
  QueryStatus,
  ScreenList,
  SectionHeader,
} from '../../components/ui';
import { SORT_LABELS } from '../../domain/careerLabels';
import { countActiveFilters, type SearchFilters } from '../../domain/careerSearch';
import type { CareerSummary } from '../../generated/api';
import { useCareerSearch } from '../../hooks/useCareerSearch';
import { loadNextPage } from '../../queries/pagination';
import { openCareer } from './careerNavigation';
import { NoCareersFound } from './NoCareersFound';

interface CareerResultListProps {
  query: string | undefined;
  filters: SearchFilters;
  onClearFilters: () => void;
}

/** The Careers tab with a search, category or filter. */
export function CareerResultList({
  query,
  filters,
  onClearFilters,
}: CareerResultListProps): ReactElement {
  const listRef = useRef<FlashListRef<CareerSummary>>(null);
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, filters]);
  const { careers, source, careersQuery } = useCareerSearch(query ?? '', { filters });

  function getTitle(): string {
    if (source === 'device') return 'Offline results, A to Z';
    if (source === 'previous') return 'Searching…';
    if (filters.sort) return SORT_LABELS[filters.sort];
    return query ? 'Best matches' : 'Matching careers';
  }

  function renderEmptyState(): ReactElement | null {
    if (!careers) return null;
    if (source === 'previous') return <ListSkeleton />;
    const hasFilters = countActiveFilters({ ...filters, sort: undefined }) > 0;
    return <NoCareersFound query={query} hasFilters={hasFilters} onClearFilters={onClearFilters} />;
  }

  return (
    <ScreenList
      ref={listRef}
      data={careers ?? []}
      keyExtractor={({ id }) => id}
      onRefresh={careersQuery.refetch}
      onEndReached={() => loadNextPage(careersQuery)}
      ListHeaderComponent={
        <>
          {source !== 'device' && !careersQuery.isFetchNextPageError && (
            <QueryStatus query={careersQuery} subject="careers" />
          )}
          {careers && careers.length > 0 && (
            <SectionHeader isFirst variant="label" title={getTitle()} />
          )}
        </>
      }
      ListEmptyComponent={renderEmptyState()}
      ListFooterComponent={<NextPageStatus query={careersQuery} />}
      renderItem={({ item: career, index }) => (
        <ListGroupItem index={index} count={careers?.length ?? 0}>
          <CareerRow career={career} onPress={() => openCareer(career.id)} />
        </ListGroupItem>
      )}
    />
  );
}
