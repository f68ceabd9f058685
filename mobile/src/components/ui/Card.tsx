import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { getTintColors, type Tint } from '../../theme/colors';
import { shadows } from '../../theme/layout';
import { useThemeColors } from '../../theme/useThemeColors';
import { joinClasses } from './joinClasses';
import { Touchable } from './Touchable';

interface CardProps extends Omit<ViewProps, 'style'> {
  /** Fills the card. Without a tint it is a raised surface with a border. */
  tint?: Tint;
  /** Makes the whole card one button, which must then contain no other control. */
  onPress?: () => void;
}

export function Card({ tint, onPress, className, ...viewProps }: CardProps): ReactElement {
  const colors = useThemeColors();
  const cardProps = {
    ...viewProps,
    className: joinClasses(
      'rounded-card p-4',
      !tint && 'border border-border bg-surface',
      className,
    ),
    style: tint ? { backgroundColor: colors[getTintColors(tint).background] } : shadows.card,
  };
  return onPress ? <Touchable {...cardProps} onPress={() => onPress()} /> : <View {...cardProps} />;
}
