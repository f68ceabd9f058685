import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { applyOpacity } from '../../../theme/colors';
import { useThemeColors } from '../../../theme/useThemeColors';
import { joinClasses } from '../joinClasses';

interface FadeProps extends Pick<ViewProps, 'className' | 'style'> {
  opaqueEdge: 'top' | 'bottom';
}

/** A full-width overlay that fades scrolling content into the page color. */
export function Fade({ opaqueEdge, className, style }: FadeProps): ReactElement {
  const { page } = useThemeColors();
  const transparent = applyOpacity(page, 0);
  return (
    <View
      className={joinClasses('pointer-events-none absolute inset-x-0', className)}
      style={style}
    >
      <LinearGradient
        colors={opaqueEdge === 'top' ? [page, transparent] : [transparent, page]}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
