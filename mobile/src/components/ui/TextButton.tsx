import type { ReactElement } from 'react';
import type { ColorName } from '../../theme/colors';
import { joinClasses } from './joinClasses';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface TextButtonProps extends Pick<TouchableProps, 'aria-label' | 'className' | 'role'> {
  label: string;
  onPress: () => void;
  variant?: 'body' | 'small';
  color?: ColorName;
  isDisabled?: boolean;
}

/** A low-emphasis action without a background: "Skip", "See all", "Forgot password?". */
export function TextButton({
  label,
  onPress,
  variant = 'small',
  color = 'secondary',
  isDisabled = false,
  className,
  ...touchableProps
}: TextButtonProps): ReactElement {
  return (
    <Touchable
      feedback="opacity"
      disabled={isDisabled}
      onPress={() => onPress()}
      className={joinClasses(
        'min-h-touch min-w-touch items-center justify-center',
        isDisabled && 'opacity-40',
        className,
      )}
      {...touchableProps}
    >
      <Text variant={variant} weight="medium" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}
