import type { LucideIcon } from 'lucide-react-native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { joinClasses } from '../joinClasses';
import { Text } from '../Text';
import { ErrorText } from './ErrorText';
import { Input, type InputProps } from './Input';

export interface TextFieldProps extends Omit<InputProps, 'secureTextEntry' | 'style'> {
  label: string;
  /** Shows the label as the placeholder instead of above the field. Pair it with `icon`. */
  isLabelInline?: boolean;
  icon?: LucideIcon;
  trailing?: ReactNode;
  /** Shown under the field while there is no error. */
  hint?: string;
  error?: string;
  isPassword?: boolean;
}

export function TextField({
  label,
  isLabelInline = false,
  icon,
  trailing,
  hint,
  error,
  isPassword = false,
  className,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const borderClass = isFocused ? 'border-primary' : 'border-border';
  const messageClass = isLabelInline ? 'px-4' : undefined;

  return (
    <View className={joinClasses('gap-1.5', className)}>
      {!isLabelInline && (
        <Text aria-hidden variant="small" weight="medium" color="secondary">
          {label}
        </Text>
      )}
      <View
        className={joinClasses(
          'min-h-control flex-row items-center gap-2.5 rounded-field border bg-surface px-4',
          error ? 'border-danger' : borderClass,
        )}
      >
        {icon && <Icon icon={icon} size="button" color="secondary" />}
        <Input
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholder={isLabelInline ? label : undefined}
          secureTextEntry={isPassword && !isPasswordVisible}
          autoCapitalize={isPassword ? 'none' : 'sentences'}
          autoCorrect={!isPassword}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          className={joinClasses(
            'flex-1 self-stretch',
            // Text scrolls through padding, but not through a margin.
            inputProps.multiline
              ? 'my-3.5 max-h-32 min-h-16 py-0 web:[field-sizing:content]'
              : 'py-3.5',
          )}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {isPassword && (
          <IconButton
            variant="plain"
            color="secondary"
            className="-mr-2.5"
            icon={isPasswordVisible ? EyeOff : Eye}
            label={isPasswordVisible ? 'Hide password' : 'Show password'}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        )}
        {trailing}
      </View>
      <ErrorText message={error} className={messageClass} />
      {hint && !error ? (
        <Text variant="small" color="secondary" className={messageClass}>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
