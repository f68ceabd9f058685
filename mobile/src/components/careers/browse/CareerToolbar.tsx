import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { parseSearchQuery, QUERY_LIMITS } from '../../../domain/careerSearch';
import { IconButton, SearchField, Text, useAnnouncement, useIsCompact } from '../../ui';

const SHORT_QUERY_HINT = `Type at least ${QUERY_LIMITS.minLength} characters to search.`;

interface CareerToolbarProps {
  text: string;
  onChangeText: (text: string) => void;
  activeFilterCount: number;
  onOpenFilters: () => void;
  /** The category chips. */
  children: ReactNode;
}

export function CareerToolbar({
  text,
  onChangeText,
  activeFilterCount,
  onOpenFilters,
  children,
}: CareerToolbarProps): ReactElement {
  const isCompact = useIsCompact();
  const hint = text.trim() && !parseSearchQuery(text) ? SHORT_QUERY_HINT : undefined;
  useAnnouncement(hint);
  return (
    <View className="gap-2.5 pb-1">
      <View className="flex-row items-center gap-2">
        <SearchField
          label="Search careers"
          placeholder={isCompact ? 'Search careers' : 'Search jobs, skills or interests'}
          value={text}
          onChangeText={onChangeText}
          className="flex-1"
        />
        <IconButton
          icon={SlidersHorizontal}
          label={activeFilterCount > 0 ? `Filters, ${activeFilterCount} active` : 'Filters'}
          hasBadge={activeFilterCount > 0}
          onPress={onOpenFilters}
        />
      </View>
      {children}
      {hint ? (
        <Text variant="small" color="secondary" className="pb-2">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
