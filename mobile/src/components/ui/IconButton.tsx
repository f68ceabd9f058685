import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { shadows } from '../../theme/layout';
import { Icon } from './Icon';
import { joinClasses } from './joinClasses';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  /** The accessible name. A toggle names its next action: "Save", then "Remove from saved". */
  label: string;
  onPress: () => void;
  /** `raised` is the 48-point circle of headers; `plain` is a bare icon in a 44-point target. */
  variant?: 'raised' | 'plain';
  color?: ColorName;
  isFilled?: boolean;
  /** Shows a dot, for example while filters are active. `label` must say so too. */
  hasBadge?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'raised',
  color,
  isFilled,
  hasBadge = false,
  isDisabled = false,
  className,
}: IconButtonProps): ReactElement {
  const isRaised = variant === 'raised';
  return (
    <Touchable
      aria-label={label}
      feedback={isRaised ? 'scale' : 'opacity'}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={isRaised && shadows.control}
      className={joinClasses(
        'items-center justify-center rounded-full',
        isRaised ? 'size-12 border border-border bg-surface' : 'size-touch',
        isDisabled && 'opacity-40',
        className,
      )}
    >
      <Icon icon={icon} size={isRaised ? 'regular' : 'button'} color={color} isFilled={isFilled} />
      {hasBadge && (
        <View className="absolute right-0 top-0 size-3.5 rounded-full border-2 border-page bg-primary" />
      )}
    </Touchable>
  );
}
