import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import type { CareerSummary } from '../../../generated/api';
import { Fade, Text } from '../../ui';
import { ScrollFade } from '../ScrollFade';
import { CONTAINER_STYLES, useComparisonLayout } from './useComparisonLayout';

/** The scroll offset at which the titles of ComparisonHeader reach the top of the page. */
const TITLES_SCROLL_OFFSET = 50;

interface StickyColumnTitlesProps {
  careers: CareerSummary[];
  scrollOffset: SharedValue<number>;
}

/** Overlays the scroll view, so that the columns stay labeled in the lower rows. */
export function StickyColumnTitles({
  careers,
  scrollOffset,
}: StickyColumnTitlesProps): ReactElement | null {
  const layout = useComparisonLayout(careers);
  if (layout === 'stacked') return null;
  return (
    <View className="pointer-events-none absolute inset-x-0 top-0 px-gutter">
      <ScrollFade scrollOffset={scrollOffset} startOffset={TITLES_SCROLL_OFFSET}>
        <View className="items-end bg-page px-4 pb-1 pt-5" style={CONTAINER_STYLES[layout]}>
          {careers.map(({ id, title }) => (
            <Text
              key={id}
              variant={layout === 'wide' ? 'small' : 'caption'}
              weight="semibold"
              numberOfLines={2}
              className="flex-1"
            >
              {title}
            </Text>
          ))}
        </View>
        <View className="h-3">
          <Fade opaqueEdge="top" className="h-3" />
        </View>
      </ScrollFade>
    </View>
  );
}
