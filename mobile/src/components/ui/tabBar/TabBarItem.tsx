import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { durationsMs } from '../../../theme/layout';
import { maxFontScale } from '../../../theme/typography';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export const TAB_TIMING = { duration: durationsMs.tabSlide };

/** The distance from the left edge of the content to the center of its icon. */
const ICON_CENTER_X = 26;

export interface Tab {
  label: string;
  icon: LucideIcon;
}

interface TabBarItemProps {
  tab: Tab;
  width: number;
  isSelected: boolean;
  onPress: () => void;
  /** Reports the width that the tab needs to show its label. */
  onMeasure: (expandedWidth: number) => void;
}

export function TabBarItem({
  tab,
  width,
  isSelected,
  onPress,
  onMeasure,
}: TabBarItemProps): ReactElement {
  const widthStyle = useAnimatedStyle(() => ({ width: withTiming(width, TAB_TIMING) }));
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isSelected ? 0 : width / 2 - ICON_CENTER_X, TAB_TIMING) }],
  }));
  const labelStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isSelected ? 1 : 0, TAB_TIMING),
  }));

  return (
    <Animated.View style={widthStyle}>
      <Touchable
        // React Native maps `tab` to no VoiceOver trait.
        role={Platform.OS === 'ios' ? 'button' : 'tab'}
        aria-label={tab.label}
        aria-selected={isSelected}
        feedback="opacity"
        onPress={onPress}
        className="h-12 justify-center overflow-hidden rounded-full"
      >
        <Animated.View style={offsetStyle}>
          {/* Wider than any tab, so the label is measured at its full width while clipped. */}
          <View aria-hidden className="w-60 flex-row">
            <View
              className="flex-row items-center gap-2 px-3.5"
              onLayout={(event) => onMeasure(event.nativeEvent.layout.width)}
            >
              <Icon icon={tab.icon} color={isSelected ? 'primary' : 'secondary'} />
              <Animated.View style={labelStyle}>
                <Text weight="medium" maxFontSizeMultiplier={maxFontScale.fixedLayout}>
                  {tab.label}
                </Text>
              </Animated.View>
            </View>
          </View>
        </Animated.View>
      </Touchable>
    </Animated.View>
  );
}
