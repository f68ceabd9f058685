import type { ReactElement, Ref } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { maxFontScale, type FontWeight, type TextVariant } from '../../theme/typography';
import { useThemeColors } from '../../theme/useThemeColors';
import { joinClasses } from './joinClasses';

const VARIANTS: Record<TextVariant, { className: string; weight: FontWeight; maxScale: number }> = {
  display: { className: 'text-display', weight: 'semibold', maxScale: maxFontScale.headline },
  title: { className: 'text-title', weight: 'semibold', maxScale: maxFontScale.headline },
  heading: { className: 'text-heading', weight: 'semibold', maxScale: maxFontScale.body },
  body: { className: 'text-body', weight: 'regular', maxScale: maxFontScale.body },
  small: { className: 'text-small', weight: 'regular', maxScale: maxFontScale.body },
  caption: { className: 'text-caption', weight: 'regular', maxScale: maxFontScale.body },
};

const WEIGHT_CLASSES: Record<FontWeight, string> = {
  regular: 'font-regular',
  medium: 'font-medium',
  semibold: 'font-semibold',
};

interface TextProps extends NativeTextProps {
  ref?: Ref<NativeText>;
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
}

export function Text({
  variant = 'body',
  weight = VARIANTS[variant].weight,
  color = 'primary',
  className,
  style,
  ...textProps
}: TextProps): ReactElement {
  const colors = useThemeColors();
  return (
    <NativeText
      className={joinClasses(VARIANTS[variant].className, WEIGHT_CLASSES[weight], className)}
      style={[{ color: colors[color] }, style]}
      maxFontSizeMultiplier={VARIANTS[variant].maxScale}
      {...textProps}
    />
  );
}
