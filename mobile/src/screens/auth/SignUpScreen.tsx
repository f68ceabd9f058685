import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { EmailField, NewPasswordField } from '../../components/auth/CredentialFields';
import {
  Button,
  CheckboxRow,
  ErrorText,
  FormScreen,
  ListGroup,
  PageIntro,
  Text,
  TextButton,
} from '../../components/ui';
import type { SignUpRequest } from '../../generated/api';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useAuth } from '../../queries/auth';

interface SignUpValues extends SignUpRequest {
  hasAgreed: boolean;
}

export function SignUpScreen(): ReactElement {
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const { signUp } = useAuth();
  const isOnline = useIsOnline();
  const form = useForm<SignUpValues>({ defaultValues: { email, password: '', hasAgreed: false } });
  const { submit, isSubmitting, formError } = useFormSubmit(form, ({ hasAgreed, ...request }) =>
    signUp(request),
  );

  return (
    <FormScreen
      isOffline={!isOnline}
      footer={
        <>
          {/* The keyboard can cover the checkbox, so its error shows here. */}
          <ErrorText
            message={formError ?? form.formState.errors.hasAgreed?.message}
            className="text-center"
          />
          <Button
            label="Create account"
            onPress={submit}
            isLoading={isSubmitting}
            isDisabled={!isOnline}
          />
        </>
      }
    >
      <PageIntro
        title="Create your account"
        description="Your chats, saved careers and plans stay with you on any phone."
      />
      <View className="gap-3">
        <EmailField
          control={form.control}
          name="email"
          label="Email"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <NewPasswordField
          control={form.control}
          name="password"
          label="Password"
          enterKeyHint="done"
        />
      </View>
      <Controller
        control={form.control}
        name="hasAgreed"
        rules={{ required: 'Confirm your age and agreement above.' }}
        render={({ field }) => (
          <ListGroup className="mt-5">
            <CheckboxRow isChecked={field.value} onChange={field.onChange}>
              <Text variant="small">
                I’m 13 or older, and I agree that my chats are sent to an AI model service to write
                replies.
              </Text>
            </CheckboxRow>
          </ListGroup>
        )}
      />
      <TextButton
        role="link"
        label="How Metier protects your privacy"
        className="mt-1"
        onPress={() => router.push('/privacy')}
      />
    </FormScreen>
  );
}
