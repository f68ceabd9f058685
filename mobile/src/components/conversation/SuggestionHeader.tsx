import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { CareerSuggestion } from '../../generated/api';
import { FitLabelText, FitRing, Icon, Text } from '../ui';

interface SuggestionHeaderProps {
  suggestion: CareerSuggestion;
  isLarge?: boolean;
}

export function SuggestionHeader({
  suggestion: { careerId, title, fitScore, fitLabel, isFirstGuess },
  isLarge = false,
}: SuggestionHeaderProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <FitRing score={fitScore} label={fitLabel} size={isLarge ? 'large' : 'regular'} />
      <View className={isLarge ? 'flex-1 pl-1' : 'flex-1'}>
        <Text variant={isLarge ? 'heading' : 'body'} weight="semibold">
          {title}
        </Text>
        <View className="flex-row flex-wrap gap-x-1">
          <FitLabelText label={fitLabel} />
          {isFirstGuess && (
            <Text variant="small" color="secondary">
              · First guess
            </Text>
          )}
        </View>
      </View>
      <Icon icon={careerId ? ChevronRight : Search} size="button" color="secondary" />
    </View>
  );
}
