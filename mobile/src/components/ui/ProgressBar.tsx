import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { durationsMs } from '../../theme/layout';
import { joinClasses } from './joinClasses';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  value: number;
  max: number;
  className?: string;
}

export function ProgressBar({ label, value, max, className }: ProgressBarProps): ReactElement {
  // Native accessibility values must be integers.
  const percent = max > 0 ? Math.round((value / max) * 100) : 0;
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, { duration: durationsMs.progress }),
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className={joinClasses('h-1.5 overflow-hidden rounded-full bg-border', className)}
    >
      <Animated.View style={fillStyle}>
        <View className="h-1.5 rounded-full bg-primary" />
      </Animated.View>
    </View>
  );
}
