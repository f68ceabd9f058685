import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { playHaptic } from './haptics';
import { Icon } from './Icon';
import { joinClasses } from './joinClasses';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ChipRole = 'button' | 'checkbox' | 'radio';

/** `className` and `color` apply while selected. An unselected chip looks like `outline`. */
const VARIANTS = {
  outline: { role: 'button', className: 'border-border bg-surface', color: 'primary' },
  selectable: { role: 'checkbox', className: 'border-accent bg-accent', color: 'onAccent' },
  filter: { role: 'radio', className: 'border-primary bg-primary', color: 'page' },
} satisfies Record<string, { role: ChipRole; className: string; color: ColorName }>;

interface ChipProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  role?: ChipRole;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  isSelected?: boolean;
  isDisabled?: boolean;
  'aria-label'?: string;
}

export function Chip({
  label,
  onPress,
  variant = 'outline',
  role = VARIANTS[variant].role,
  icon,
  trailingIcon,
  isSelected = false,
  isDisabled = false,
  'aria-label': accessibleName = label,
}: ChipProps): ReactElement {
  const { className, color } = VARIANTS[isSelected ? variant : 'outline'];
  const leadingIcon = isSelected && variant === 'selectable' ? Check : icon;
  const isCheckable = role !== 'button';

  function handlePress(): void {
    if (isCheckable) playHaptic('selection');
    onPress();
  }

  return (
    <Touchable
      role={role}
      aria-label={accessibleName}
      aria-checked={isCheckable ? isSelected : undefined}
      disabled={isDisabled}
      onPress={handlePress}
      className={joinClasses('min-h-touch max-w-full justify-center', isDisabled && 'opacity-40')}
    >
      <View
        className={joinClasses(
          'min-h-10 min-w-touch flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 py-1',
          className,
        )}
      >
        {leadingIcon && <Icon icon={leadingIcon} size="inline" color={color} />}
        <Text variant="small" weight="medium" color={color} className="shrink">
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} size="inline" color={color} />}
      </View>
    </Touchable>
  );
}
