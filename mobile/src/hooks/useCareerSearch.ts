import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { filterCareers, parseSearchQuery, type SearchFilters } from '../domain/careerSearch';
import type { CareerSummary } from '../generated/api';
import { listCachedCareers } from '../queries/cachedCareers';
import { useCareers } from '../queries/careers';
import { useSession } from '../stores/sessionContext';
import { useDebouncedValue } from './useDebouncedValue';
import { useIsOnline } from './useIsOnline';

const DEBOUNCE_DELAY_MS = 200;

interface CareerSearchOptions {
  filters?: SearchFilters;
  /** Makes no request while the text is too short, instead of listing every career. */
  isQueryRequired?: boolean;
}

interface CareerSearch {
  /** True when the text is long enough to search for. */
  hasQuery: boolean;
  /** Undefined until the first results arrive. */
  careers: CareerSummary[] | undefined;
  /** `previous` results belong to an earlier text or filter; `device` ones to the offline search. */
  source: 'server' | 'previous' | 'device';
  careersQuery: UseInfiniteQueryResult<CareerSummary[]>;
}

/** Searches as the user types. Offline, a search that has no response filters the cached careers. */
export function useCareerSearch(
  text: string,
  { filters = {}, isQueryRequired = false }: CareerSearchOptions = {},
): CareerSearch {
  const { queryClient } = useSession();
  const isOnline = useIsOnline();
  const typedQuery = parseSearchQuery(text);
  const query = useDebouncedValue(typedQuery, DEBOUNCE_DELAY_MS);
  const hasQuery = query !== undefined;
  const careersQuery = useCareers(
    { ...filters, query },
    { isEnabled: hasQuery || !isQueryRequired },
  );
  const { data, isPlaceholderData } = careersQuery;

  if (!isOnline && (!data || isPlaceholderData)) {
    const careers = filterCareers(listCachedCareers(queryClient), query ?? '', filters);
    return { hasQuery, careers, source: 'device', careersQuery };
  }
  const source = isPlaceholderData || query !== typedQuery ? 'previous' : 'server';
  return { hasQuery, careers: data, source, careersQuery };
}
