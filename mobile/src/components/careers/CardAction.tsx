import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Icon, joinClasses, playHaptic, Text, Touchable } from '../ui';

interface CardActionProps {
  label: string;
  'aria-label': string;
  icon: LucideIcon;
  isActive?: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function CardAction({
  label,
  'aria-label': accessibleName,
  icon,
  isActive = false,
  isDisabled,
  onPress,
}: CardActionProps): ReactElement {
  const color = isActive ? 'primary' : 'secondary';
  return (
    <Touchable
      feedback="opacity"
      aria-label={accessibleName}
      disabled={isDisabled}
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
      className={joinClasses(
        'min-h-touch flex-row items-center gap-1.5',
        isDisabled && 'opacity-40',
      )}
    >
      <Icon icon={icon} size="inline" color={color} isFilled={isActive} />
      <Text variant="small" weight="medium" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}
