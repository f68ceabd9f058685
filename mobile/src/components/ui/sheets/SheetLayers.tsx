import type { BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { joinClasses } from '../joinClasses';
import { useIsTopSheet } from './SheetProvider';

interface LayerProps {
  sheetId: string;
  onRequestClose: () => void;
}

export function SheetBackdrop({
  sheetId,
  onRequestClose,
  animatedIndex,
}: LayerProps & BottomSheetBackdropProps): ReactElement {
  const isTopSheet = useIsTopSheet(sheetId);
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.get(), [-1, 0], [0, 1], 'clamp'),
  }));
  return (
    <View
      aria-hidden={!isTopSheet}
      pointerEvents={isTopSheet ? 'auto' : 'none'}
      className="absolute inset-0"
    >
      <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
        <Pressable
          role="button"
          aria-label="Close"
          onPress={onRequestClose}
          className="flex-1 bg-backdrop/50"
        />
      </Animated.View>
    </View>
  );
}

export function SheetBackground(): ReactElement {
  return (
    <View className="pointer-events-none absolute -inset-px rounded-t-sheet border border-border bg-page" />
  );
}

export function SheetHandle(): ReactElement {
  return <View className="my-2.5 h-1 w-9 self-center rounded-full bg-border" />;
}

/** Makes a sheet inert while it is closing or another sheet covers it. */
export function SheetPanel({
  sheetId,
  onRequestClose,
  children,
}: LayerProps & { children: ReactNode }): ReactElement {
  const isTopSheet = useIsTopSheet(sheetId);
  return (
    <View
      aria-hidden={!isTopSheet}
      // A flattened view has no native counterpart to receive VoiceOver's escape gesture.
      collapsable={false}
      onAccessibilityEscape={onRequestClose}
      className={joinClasses('flex-1', !isTopSheet && 'pointer-events-none')}
    >
      {children}
    </View>
  );
}
