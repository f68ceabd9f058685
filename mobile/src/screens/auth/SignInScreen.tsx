import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CurrentPasswordField, EmailField } from '../../components/auth/CredentialFields';
import { SignInGradient, SignInIllustration } from '../../components/auth/SignInArtwork';
import {
  Button,
  ErrorText,
  Logo,
  OfflineNotice,
  PageIntro,
  TextButton,
  useBottomInset,
} from '../../components/ui';
import type { SignInRequest } from '../../generated/api';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useAuth } from '../../queries/auth';
import { sizes } from '../../theme/layout';

/** On a shorter screen the illustration would push the form out of view. */
const MIN_HEIGHT_FOR_ILLUSTRATION = 780;

/** From the email field, this keeps the password field and the button above the keyboard. */
const KEYBOARD_OFFSET = 3 * sizes.control;

export function SignInScreen(): ReactElement {
  const { signIn } = useAuth();
  const isOnline = useIsOnline();
  const { height, fontScale } = useWindowDimensions();
  const paddingTop = useSafeAreaInsets().top;
  const paddingBottom = useBottomInset();
  const form = useForm<SignInRequest>({ defaultValues: { email: '', password: '' } });
  const { submit, isSubmitting, formError } = useFormSubmit(form, signIn);

  function openWithEmail(pathname: '/sign-up' | '/reset-password'): void {
    router.push({ pathname, params: { email: form.getValues('email') } });
  }

  return (
    <View className="flex-1 bg-page" style={{ paddingTop }}>
      <SignInGradient />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, paddingHorizontal: sizes.gutter, paddingBottom }}
      >
        <View className="pb-3 pt-3.5">
          <Logo />
          {height / fontScale >= MIN_HEIGHT_FOR_ILLUSTRATION && <SignInIllustration />}
        </View>
        <PageIntro
          title={'Find work that\nfits you.'}
          description="Talk it through with an AI counselor that knows the job market and remembers you."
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
          <CurrentPasswordField
            control={form.control}
            name="password"
            label="Password"
            returnKeyType="go"
            onSubmitEditing={submit}
          />
          <ErrorText message={formError} className="px-4" />
          {!isOnline && <OfflineNotice />}
          <Button
            label="Sign in"
            onPress={submit}
            isLoading={isSubmitting}
            isDisabled={!isOnline}
          />
        </View>
        <View className="grow items-center pb-2 pt-1">
          <TextButton label="Forgot password?" onPress={() => openWithEmail('/reset-password')} />
        </View>
        <Button
          label="Create an account"
          variant="secondary"
          onPress={() => openWithEmail('/sign-up')}
        />
      </KeyboardAwareScrollView>
    </View>
  );
}
