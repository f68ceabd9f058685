import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { durationsMs } from '../../../theme/layout';
import { joinClasses } from '../joinClasses';
import { ListGroup } from '../lists/ListGroup';
import { ListRow } from '../lists/ListRow';

interface SkeletonProps {
  className?: string;
  /** `SkeletonBlock` elements in the shape of the content that is loading. */
  children: ReactNode;
}

export function Skeleton({ className, children }: SkeletonProps): ReactElement {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: durationsMs.skeletonPulse }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View style={pulseStyle}>
      <View accessible role="progressbar" aria-label="Loading" className={className}>
        {children}
      </View>
    </Animated.View>
  );
}

/** `className` gives the size and radius. */
export function SkeletonBlock({ className }: { className: string }): ReactElement {
  return <View className={joinClasses('bg-border', className)} />;
}

export function ListSkeleton({ rowCount = 5 }: { rowCount?: number }): ReactElement {
  return (
    <Skeleton>
      <ListGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <ListRow key={index} leading={<SkeletonBlock className="size-11 rounded-tile" />}>
            <SkeletonBlock className="h-3.5 w-3/5 rounded-full" />
            <SkeletonBlock className="mt-2.5 h-3 w-2/5 rounded-full" />
          </ListRow>
        ))}
      </ListGroup>
    </Skeleton>
  );
}
