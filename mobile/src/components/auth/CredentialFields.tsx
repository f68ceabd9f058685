import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { limits } from '../../generated/limits';
import { FormTextField, type FormTextFieldProps } from '../ui';

// The server validates the format and length, and its messages appear beside these fields.

export function EmailField<Values extends FieldValues>(
  props: FormTextFieldProps<Values>,
): ReactElement {
  return (
    <FormTextField
      isLabelInline
      icon={Mail}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      rules={{ required: 'Enter your email.' }}
      {...props}
    />
  );
}

export function CurrentPasswordField<Values extends FieldValues>(
  props: FormTextFieldProps<Values>,
): ReactElement {
  return (
    <FormTextField
      isLabelInline
      isPassword
      icon={Lock}
      autoComplete="current-password"
      rules={{ required: 'Enter your password.' }}
      {...props}
    />
  );
}

export function NewPasswordField<Values extends FieldValues>(
  props: FormTextFieldProps<Values>,
): ReactElement {
  return (
    <FormTextField
      isLabelInline
      isPassword
      icon={Lock}
      autoComplete="new-password"
      hint={`At least ${limits.SignUpRequest.password.minLength} characters.`}
      rules={{ required: 'Choose a password.' }}
      {...props}
    />
  );
}
