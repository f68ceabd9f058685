import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { useThemeColors } from '../../theme/useThemeColors';
import { Icon } from './Icon';
import { joinClasses } from './joinClasses';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { className: 'bg-accent', color: 'onAccent' },
  secondary: { className: 'bg-primary/5', color: 'primary' },
  danger: { className: 'bg-danger', color: 'page' },
  /** The two buttons of a tinted card. */
  teal: { className: 'bg-tealText', color: 'page' },
  surface: { className: 'bg-page', color: 'primary' },
} satisfies Record<string, { className: string; color: ColorName }>;

const SIZE_CLASSES = {
  regular: 'min-h-control px-5',
  /** For two buttons that share one line on a narrow screen. */
  dense: 'min-h-control px-2',
  small: 'min-h-touch px-5',
};

interface ButtonProps extends Pick<TouchableProps, 'aria-label' | 'className' | 'style'> {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZE_CLASSES;
  icon?: LucideIcon;
  /** Shown before the label, for content that is not an icon. */
  leading?: ReactNode;
  isLoading?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  leading,
  isLoading = false,
  isDisabled = false,
  className,
  ...touchableProps
}: ButtonProps): ReactElement {
  const colors = useThemeColors();
  const { color } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={joinClasses(
        'flex-row items-center justify-center gap-2 rounded-full py-2',
        VARIANTS[variant].className,
        SIZE_CLASSES[size],
        isDisabled && 'opacity-40',
        className,
      )}
      {...touchableProps}
    >
      {isLoading ? <ActivityIndicator aria-hidden color={colors[color]} /> : leading}
      {icon && !isLoading && <Icon icon={icon} size="button" color={color} />}
      <Text weight="semibold" color={color} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
