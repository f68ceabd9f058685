import { useState, type ReactElement } from 'react';
import { getErrorMessage } from '../../domain/errorMessages';
import {
  Button,
  ErrorText,
  playHaptic,
  Sheet,
  SheetContent,
  TextField,
  useSheetSubmit,
  type SheetControlProps,
} from '../ui';

const CONFIRMATION_TEXT = 'DELETE';

interface DeleteAccountSheetProps extends SheetControlProps {
  onConfirm: () => Promise<unknown>;
}

function DeleteAccountForm({
  onConfirm,
  onClose,
}: Omit<DeleteAccountSheetProps, 'isOpen'>): ReactElement {
  const [text, setText] = useState('');
  const { submit, isSubmitting, error } = useSheetSubmit(onClose);
  const isConfirmed = text.trim() === CONFIRMATION_TEXT;
  const hasWrongCase = !isConfirmed && text.trim().toUpperCase() === CONFIRMATION_TEXT;

  return (
    <SheetContent
      title="Delete your account?"
      description="Your chats, memory, plans, saved careers, name and email all go. You’re signed out at once, and every record is erased within 30 days. This can’t be undone."
      footer={
        <>
          {/* In the footer, the field stays above the keyboard on a short screen. */}
          <TextField
            label={`Type ${CONFIRMATION_TEXT} to confirm`}
            value={text}
            onChangeText={setText}
            error={hasWrongCase ? 'Use capital letters.' : undefined}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="done"
            className="pb-2"
          />
          <ErrorText message={error ? getErrorMessage(error) : undefined} className="text-center" />
          <Button
            label="Delete account"
            variant="danger"
            isDisabled={!isConfirmed}
            isLoading={isSubmitting}
            onPress={() => {
              playHaptic('destructive');
              void submit(onConfirm);
            }}
          />
          <Button label="Cancel" variant="secondary" isDisabled={isSubmitting} onPress={onClose} />
        </>
      }
    />
  );
}

export function DeleteAccountSheet({
  isOpen,
  ...formProps
}: DeleteAccountSheetProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} onClose={formProps.onClose}>
      <DeleteAccountForm {...formProps} />
    </Sheet>
  );
}
