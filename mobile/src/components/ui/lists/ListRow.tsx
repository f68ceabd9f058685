import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View, type AccessibilityProps } from 'react-native';
import type { ColorName } from '../../../theme/colors';
import { Icon } from '../Icon';
import { joinClasses } from '../joinClasses';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export interface ListRowProps extends AccessibilityProps {
  title?: string;
  subtitle?: string;
  /** The color of `title` and `icon`. */
  color?: ColorName;
  icon?: LucideIcon;
  leading?: ReactNode;
  trailing?: ReactNode;
  trailingIcon?: LucideIcon;
  /** Shown under the title and subtitle, or instead of them. */
  children?: ReactNode;
  /** Makes the whole row one button, which must then contain no other control. */
  onPress?: () => void;
  onLongPress?: () => void;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  color,
  icon,
  leading,
  trailing,
  trailingIcon,
  children,
  onPress,
  onLongPress,
  isDisabled = false,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const content = (
    <View
      className={joinClasses(
        'min-h-control flex-row items-center gap-3 px-4 py-3',
        isDisabled && 'opacity-40',
      )}
    >
      {leading}
      {icon && <Icon icon={icon} size="button" color={color} />}
      <View className="flex-1">
        {title ? (
          <Text weight="medium" color={color}>
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant="small" color="secondary">
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing}
      {trailingIcon && <Icon icon={trailingIcon} size="button" color="secondary" />}
    </View>
  );

  // The fill is outside the Touchable, so a pressed row stays opaque above its swipe actions.
  return (
    <View className="bg-fill">
      {onPress ? (
        <Touchable
          feedback="opacity"
          disabled={isDisabled}
          onPress={() => onPress()}
          onLongPress={onLongPress}
          {...accessibilityProps}
        >
          {content}
        </Touchable>
      ) : (
        <View {...accessibilityProps}>{content}</View>
      )}
    </View>
  );
}
