import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { CareerSummary } from '../../../generated/api';
import { Icon, IconTile, Text, Touchable } from '../../ui';
import { CATEGORY_STYLES } from '../categoryStyles';
import type { ComparisonProps } from './ComparisonRow';
import { CONTAINER_STYLES } from './useComparisonLayout';

/** The career's menu shows the whole title. */
const MAX_COLUMN_TITLE_LINE_COUNT = 4;

interface ComparisonHeaderProps extends ComparisonProps {
  onOpenMenu: (career: CareerSummary) => void;
}

export function ComparisonHeader({
  careers,
  layout,
  onOpenMenu,
}: ComparisonHeaderProps): ReactElement {
  const isStacked = layout === 'stacked';
  return (
    <View className={isStacked ? 'pb-4' : 'px-4 pb-4'} style={CONTAINER_STYLES[layout]}>
      {careers.map((career) => (
        <Touchable
          key={career.id}
          feedback="opacity"
          aria-label={`${career.title}, options`}
          className={isStacked ? undefined : 'flex-1 gap-2'}
          onPress={() => onOpenMenu(career)}
        >
          <View className="flex-row items-center gap-2">
            <IconTile {...CATEGORY_STYLES[career.category]} />
            {isStacked && (
              <Text weight="semibold" className="ml-1 flex-1">
                {career.title}
              </Text>
            )}
            <Icon icon={ChevronDown} size="inline" color="secondary" />
          </View>
          {!isStacked && (
            <Text
              variant={layout === 'wide' ? 'heading' : 'small'}
              weight="semibold"
              numberOfLines={MAX_COLUMN_TITLE_LINE_COUNT}
            >
              {career.title}
            </Text>
          )}
        </Touchable>
      ))}
    </View>
  );
}
