import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { EmailField } from '../../components/auth/CredentialFields';
import { Button, ErrorText, FormScreen, PageIntro } from '../../components/ui';
import type { PasswordResetRequest } from '../../generated/api';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useAuth } from '../../queries/auth';

interface ResetEmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function ResetEmailStep({ initialEmail, onCodeSent }: ResetEmailStepProps): ReactElement {
  const { requestPasswordReset } = useAuth();
  const isOnline = useIsOnline();
  const form = useForm<PasswordResetRequest>({ defaultValues: { email: initialEmail } });
  const { submit, isSubmitting, formError } = useFormSubmit(form, async (request) => {
    await requestPasswordReset(request);
    onCodeSent(request.email.trim());
  });

  return (
    <FormScreen
      isOffline={!isOnline}
      footer={
        <>
          <ErrorText message={formError} className="text-center" />
          <Button
            label="Send code"
            onPress={submit}
            isLoading={isSubmitting}
            isDisabled={!isOnline}
          />
        </>
      }
    >
      <PageIntro
        title="Reset your password"
        description="Enter your email and we’ll send you a code."
      />
      <EmailField
        control={form.control}
        name="email"
        label="Email"
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
    </FormScreen>
  );
}
