import type { ReactElement, ReactNode } from 'react';
import type { ScrollViewProps } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';

const SCROLL_EVENT_INTERVAL_MS = 16;
const FADE_DISTANCE = 30;

interface ScrollTracking {
  scrollOffset: SharedValue<number>;
  /** Spread these on the scroll view. */
  scrollProps: Pick<ScrollViewProps, 'onScroll' | 'scrollEventThrottle'>;
}

export function useScrollTracking(): ScrollTracking {
  const scrollOffset = useSharedValue(0);
  return {
    scrollOffset,
    scrollProps: {
      onScroll: ({ nativeEvent }) => scrollOffset.set(nativeEvent.contentOffset.y),
      scrollEventThrottle: SCROLL_EVENT_INTERVAL_MS,
    },
  };
}

interface ScrollFadeProps {
  scrollOffset: SharedValue<number>;
  /** The scroll offset at which `children` start to appear. */
  startOffset: number;
  children: ReactNode;
}

/** Fades in a copy of content that scrolls out of view. Screen readers get only the original. */
export function ScrollFade({ scrollOffset, startOffset, children }: ScrollFadeProps): ReactElement {
  const style = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get() - startOffset, [0, FADE_DISTANCE], [0, 1], 'clamp'),
  }));
  return (
    <Animated.View aria-hidden style={style}>
      {children}
    </Animated.View>
  );
}
