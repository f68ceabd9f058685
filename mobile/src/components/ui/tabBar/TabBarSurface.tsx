import { BlurView } from 'expo-blur';
import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { sizes } from '../../../theme/layout';

/** The capsule's background: glass from iOS 26, blur on earlier iOS, and opaque elsewhere. */
export function TabBarSurface(): ReactElement {
  if (isLiquidGlassAvailable()) {
    return <GlassView style={[StyleSheet.absoluteFill, { borderRadius: sizes.tabBar / 2 }]} />;
  }
  return (
    <View className="absolute inset-0 overflow-hidden rounded-full border border-border">
      {Platform.OS === 'ios' ? (
        <BlurView tint="systemChromeMaterial" intensity={100} style={StyleSheet.absoluteFill} />
      ) : (
        <View className="flex-1 bg-surface" />
      )}
    </View>
  );
}
