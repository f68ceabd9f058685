import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { shadows, sizes } from '../../../theme/layout';
import { playHaptic } from '../haptics';
import { useBottomInset } from '../layout/useBottomInset';
import { useIsCompact } from '../useIsCompact';
import { TAB_TIMING, TabBarItem, type Tab } from './TabBarItem';
import { TabBarSurface } from './TabBarSurface';

const COLLAPSED_TAB_WIDTH = 58;

interface TabBarProps {
  tabs: readonly Tab[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

export function TabBar({ tabs, selectedIndex, onSelect }: TabBarProps): ReactElement {
  const bottom = useBottomInset();
  const collapsedWidth = useIsCompact() ? sizes.touch : COLLAPSED_TAB_WIDTH;
  const [expandedWidths, setExpandedWidths] = useState<Record<number, number>>({});
  const selectedWidth = expandedWidths[selectedIndex] ?? collapsedWidth;
  const pillStyle = useAnimatedStyle(() => ({
    width: withTiming(selectedWidth, TAB_TIMING),
    transform: [{ translateX: withTiming(selectedIndex * collapsedWidth, TAB_TIMING) }],
  }));

  function recordWidth(index: number, width: number): void {
    // The width is 0 while a pushed screen hides the tabs.
    if (width > 0) setExpandedWidths((widths) => ({ ...widths, [index]: width }));
  }

  return (
    <View className="absolute self-center rounded-full" style={[shadows.floating, { bottom }]}>
      <TabBarSurface />
      <View className="absolute left-1.5 top-1.5">
        <Animated.View style={pillStyle}>
          <View className="h-12 rounded-full bg-primary/5" />
        </Animated.View>
      </View>
      <View role="tablist" className="flex-row p-1.5">
        {tabs.map((tab, index) => (
          <TabBarItem
            key={tab.label}
            tab={tab}
            isSelected={index === selectedIndex}
            width={index === selectedIndex ? selectedWidth : collapsedWidth}
            onMeasure={(width) => recordWidth(index, width)}
            onPress={() => {
              playHaptic('selection');
              onSelect(index);
            }}
          />
        ))}
      </View>
    </View>
  );
}
