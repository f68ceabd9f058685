import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { matchesQuery } from '../domain/search';
import type { CareerSummary } from '../generated/api';
import { limits } from '../generated/limits';
import { listCachedCareers, useCareers } from '../queries/careers';
import type { CareerFilters } from '../queries/queryKeys';
import { useSession } from '../stores/sessionContext';
import { useDebouncedValue } from './useDebouncedValue';
import { useIsOnline } from './useIsOnline';

const DEBOUNCE_DELAY_MS = 200;
const QUERY_LIMITS = limits['GET /careers'].query;

interface CareerSearchOptions {
  filters?: Omit<CareerFilters, 'query'>;
  /** Makes no request while the text is too short, instead of listing every career. */
  isQueryRequired?: boolean;
}

interface CareerSearch {
  /** True when the text is long enough to search for. */
  hasQuery: boolean;
  /** Undefined until the first results arrive. */
  careers: CareerSummary[] | undefined;
  careersQuery: UseInfiniteQueryResult<CareerSummary[]>;
}

/** Searches as the user types. Offline, it filters the cached careers by title and category only. */
export function useCareerSearch(
  text: string,
  { filters = {}, isQueryRequired = false }: CareerSearchOptions = {},
): CareerSearch {
  const { queryClient } = useSession();
  const isOnline = useIsOnline();
  const debouncedText = useDebouncedValue(text.trim(), DEBOUNCE_DELAY_MS);
  // Counting code points keeps the truncation from splitting a surrogate pair.
  const codePoints = [...debouncedText].slice(0, QUERY_LIMITS.maxLength);
  const hasQuery = codePoints.length >= QUERY_LIMITS.minLength;
  const query = hasQuery ? codePoints.join('') : undefined;
  const careersQuery = useCareers(
    { ...filters, query },
    { isEnabled: hasQuery || !isQueryRequired },
  );

  const careers = isOnline
    ? careersQuery.data
    : listCachedCareers(queryClient).filter(
        ({ title, category }) =>
          matchesQuery(title, query ?? '') && (!filters.category || category === filters.category),
      );
  return { hasQuery, careers, careersQuery };
}
