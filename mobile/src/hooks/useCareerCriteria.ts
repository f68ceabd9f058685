import { useFocusEffect, useLocalSearchParams, useNavigation } from 'expo-router';
import { useCallback, useState } from 'react';
import type { SearchFilters } from '../domain/careerSearch';
import { careerCategoryValues } from '../generated/api';

type LinkParams = { query?: string; category?: string };

interface CareerCriteria {
  text: string;
  setText: (text: string) => void;
  filters: SearchFilters;
  setFilters: (filters: SearchFilters) => void;
}

/** The search text and filters of the Careers tab. A link's `query` or `category` replaces both. */
export function useCareerCriteria(): CareerCriteria {
  const navigation = useNavigation<{ setParams: (params: LinkParams) => void }>();
  const { query, category } = useLocalSearchParams<LinkParams>();
  const [text, setText] = useState('');
  const [filters, setFilters] = useState<SearchFilters>({});
  const [hadParams, setHadParams] = useState(false);

  const hasParams = Boolean(query || category);
  if (hasParams !== hadParams) {
    setHadParams(hasParams);
    if (hasParams) {
      setText(String(query ?? ''));
      setFilters({ category: careerCategoryValues.find((value) => value === category) });
    }
  }

  // The tab stays mounted, so the parameters are cleared to let the same link apply again.
  // In `useEffect`, the mount of the navigator would overwrite the update.
  useFocusEffect(
    useCallback(() => {
      if (hasParams) navigation.setParams({ query: undefined, category: undefined });
    }, [hasParams, navigation]),
  );

  return { text, setText, filters, setFilters };
}
