import { useColorScheme } from 'react-native';
import { darkColors, lightColors, type ThemeColors } from './colors';

/** Raw color values, for props that take no class: SVG, gradients, third-party styles. */
export function useThemeColors(): ThemeColors {
  return useColorScheme() === 'dark' ? darkColors : lightColors;
}
