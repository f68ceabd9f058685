import type { ReactElement } from 'react';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { maxFontScale } from '../../../theme/typography';
import { Text } from '../../ui';

/** The scroll offsets between which the page's own title passes under the header. */
const FADE_OFFSETS = [50, 90];

interface FadingTitleProps {
  title: string;
  scrollOffset: SharedValue<number>;
}

/** A header title that appears on scroll. Screen readers get the page's heading instead. */
export function FadingTitle({ title, scrollOffset }: FadingTitleProps): ReactElement {
  const style = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), FADE_OFFSETS, [0, 1], 'clamp'),
  }));
  return (
    <Animated.View aria-hidden style={style}>
      <Text
        weight="medium"
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScale.fixedLayout}
        className="text-center"
      >
        {title}
      </Text>
    </Animated.View>
  );
}
