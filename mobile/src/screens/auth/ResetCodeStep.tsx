import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import { useTransition, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { NewPasswordField } from '../../components/auth/CredentialFields';
import {
  Button,
  ErrorText,
  FormScreen,
  FormTextField,
  PageIntro,
  TextButton,
} from '../../components/ui';
import type { ConfirmPasswordResetRequest } from '../../generated/api';
import { limits } from '../../generated/limits';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useAuth } from '../../queries/auth';
import { showErrorToast, showToast } from '../../services/toast';
import { useBackOverride } from '../shared/useBackOverride';

const CODE_LENGTH = limits.ConfirmPasswordResetRequest.code.maxLength;

interface ResetCodeStepProps {
  email: string;
  onBack: () => void;
}

export function ResetCodeStep({ email, onBack }: ResetCodeStepProps): ReactElement {
  const { confirmPasswordReset, requestPasswordReset } = useAuth();
  const isOnline = useIsOnline();
  const [isResending, startResend] = useTransition();
  const form = useForm<Omit<ConfirmPasswordResetRequest, 'email'>>({
    defaultValues: { code: '', newPassword: '' },
  });
  const { submit, isSubmitting, formError } = useFormSubmit(form, (values) =>
    confirmPasswordReset({ ...values, email }),
  );
  useBackOverride(true, onBack);

  async function resendCode(): Promise<void> {
    await requestPasswordReset({ email });
    showToast({ message: 'We sent a new code.', icon: Mail });
  }

  return (
    <FormScreen
      onBack={onBack}
      isOffline={!isOnline}
      footer={
        <>
          <ErrorText message={formError} className="text-center" />
          <Button
            label="Reset password"
            onPress={submit}
            isLoading={isSubmitting}
            isDisabled={!isOnline}
          />
        </>
      }
    >
      <PageIntro
        title="Check your email"
        description={`A ${CODE_LENGTH}-digit code is on its way to ${email}, if it has an account.`}
      />
      <View className="gap-3">
        <FormTextField
          control={form.control}
          name="code"
          label="Code"
          isLabelInline
          icon={KeyRound}
          autoFocus
          inputMode="numeric"
          autoComplete="one-time-code"
          enterKeyHint="next"
          rules={{ required: 'Enter the code from the email.' }}
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
        <NewPasswordField
          control={form.control}
          name="newPassword"
          label="New password"
          enterKeyHint="done"
          onSubmitEditing={submit}
        />
        <TextButton
          label="Send a new code"
          isDisabled={isResending || !isOnline}
          onPress={() => startResend(() => resendCode().catch(showErrorToast))}
        />
      </View>
    </FormScreen>
  );
}
