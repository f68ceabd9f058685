import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { CurrentPasswordField, NewPasswordField } from '../../components/auth/CredentialFields';
import { Button, ErrorText, FormScreen, Text, useGoBack } from '../../components/ui';
import type { ChangePasswordRequest } from '../../generated/api';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useChangePassword } from '../../queries/account';
import { showToast } from '../../services/toast';

export function ChangePasswordScreen(): ReactElement {
  const isOffline = !useIsOnline();
  const goBack = useGoBack();
  const changePassword = useChangePassword();
  const form = useForm<ChangePasswordRequest>({
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const { submit, isSubmitting, formError } = useFormSubmit(form, async (request) => {
    await changePassword.mutateAsync(request, { onSuccess: goBack });
    showToast({ message: 'Password changed', icon: Check });
  });

  return (
    <FormScreen
      title="Change password"
      isOffline={isOffline}
      footer={
        <>
          <ErrorText message={formError} className="text-center" />
          <Button label="Save" isLoading={isSubmitting} isDisabled={isOffline} onPress={submit} />
        </>
      }
    >
      <View className="gap-5">
        <Text color="secondary">
          You’ll stay signed in on this phone and be signed out everywhere else.
        </Text>
        <CurrentPasswordField
          control={form.control}
          name="currentPassword"
          label="Current password"
          isLabelInline={false}
          hint="Forgot it? Sign out, then choose “Forgot password?”"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
        <NewPasswordField
          control={form.control}
          name="newPassword"
          label="New password"
          isLabelInline={false}
          enterKeyHint="done"
          onSubmitEditing={submit}
        />
      </View>
    </FormScreen>
  );
}
