import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { CurrentPasswordField, EmailField } from '../../components/auth/CredentialFields';
import { UnsavedChangesSheet } from '../../components/profile/UnsavedChangesSheet';
import {
  Button,
  ErrorText,
  FormScreen,
  FormTextField,
  ListGroup,
  ListRow,
  QueryStatus,
  ScreenScrollView,
  Skeleton,
  SkeletonBlock,
  StackScreen,
  useGoBack,
} from '../../components/ui';
import type { Account } from '../../generated/api';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSheets } from '../../hooks/useSheets';
import { useAccount, useUpdateAccount } from '../../queries/account';
import { showToast } from '../../services/toast';
import { useBackOverride } from '../shared/useBackOverride';

const TITLE = 'Account';

const SKELETON = (
  <Skeleton className="gap-3">
    <SkeletonBlock className="h-3.5 w-1/5 rounded-full" />
    <SkeletonBlock className="h-control rounded-field" />
    <SkeletonBlock className="mt-2 h-3.5 w-1/3 rounded-full" />
    <SkeletonBlock className="h-control rounded-field" />
  </Skeleton>
);

function AccountForm({
  account,
  isOffline,
}: {
  account: Account;
  isOffline: boolean;
}): ReactElement {
  const goBack = useGoBack();
  const updateAccount = useUpdateAccount();
  const { openSheet, getSheetProps } = useSheets<'unsavedChanges'>();
  const form = useForm({
    values: { displayName: account.displayName ?? '', email: account.email, currentPassword: '' },
    resetOptions: { keepDirtyValues: true },
  });
  const { control } = form;
  const isEmailChanged =
    useWatch({ control, name: 'email' }).trim().toLowerCase() !== account.email;
  const hasUnsavedChanges = isEmailChanged || form.formState.dirtyFields.displayName === true;
  const onBack = useBackOverride(hasUnsavedChanges, () => openSheet('unsavedChanges'));

  const { submit, isSubmitting, formError } = useFormSubmit(
    form,
    ({ displayName, ...credentials }) =>
      updateAccount
        .mutateAsync(
          { displayName: displayName.trim() || null, ...(isEmailChanged && credentials) },
          { onSuccess: goBack },
        )
        .then(() => showToast({ message: 'Account saved', icon: Check })),
  );

  return (
    <FormScreen
      title={TITLE}
      isOffline={isOffline}
      onBack={onBack}
      footer={
        <>
          <ErrorText message={formError} className="text-center" />
          <Button label="Save" isLoading={isSubmitting} isDisabled={isOffline} onPress={submit} />
        </>
      }
    >
      <View className="gap-5">
        <FormTextField
          control={control}
          name="displayName"
          label="Name"
          icon={CircleUserRound}
          placeholder="What should we call you?"
          autoCapitalize="words"
          autoComplete="name"
          autoCorrect={false}
          enterKeyHint="done"
        />
        <EmailField
          control={control}
          name="email"
          label="Contact email"
          isLabelInline={false}
          hint="You also sign in with it."
          enterKeyHint={isEmailChanged ? 'next' : 'done'}
          onSubmitEditing={isEmailChanged ? () => form.setFocus('currentPassword') : undefined}
        />
        {isEmailChanged && (
          <CurrentPasswordField
            control={control}
            name="currentPassword"
            label="Current password"
            isLabelInline={false}
            hint="Needed to change your email."
            enterKeyHint="done"
            onSubmitEditing={submit}
          />
        )}
        <ListGroup>
          <ListRow
            icon={KeyRound}
            title="Change password"
            trailingIcon={ChevronRight}
            onPress={() => router.navigate('/change-password')}
          />
        </ListGroup>
      </View>
      <UnsavedChangesSheet
        {...getSheetProps('unsavedChanges')}
        isOffline={isOffline}
        onSave={submit}
      />
    </FormScreen>
  );
}

export function AccountScreen(): ReactElement {
  const isOffline = !useIsOnline();
  const accountQuery = useAccount();
  if (accountQuery.data) return <AccountForm account={accountQuery.data} isOffline={isOffline} />;
  return (
    <StackScreen title={TITLE} isOffline={isOffline}>
      <ScreenScrollView>
        <QueryStatus query={accountQuery} subject="your account" skeleton={SKELETON} />
      </ScreenScrollView>
    </StackScreen>
  );
}
