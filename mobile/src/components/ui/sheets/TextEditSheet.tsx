import { useState, type ReactElement, type ReactNode } from 'react';
import { getErrorMessage } from '../../../domain/errorMessages';
import { getLengthError } from '../../../domain/textLength';
import { Button } from '../Button';
import { TextField, type TextFieldProps } from '../fields/TextField';
import { TextButton } from '../TextButton';
import { Sheet } from './Sheet';
import { SheetContent } from './SheetContent';
import type { SheetControlProps } from './SheetModal';
import { useSheetSubmit } from './useSheetSubmit';

interface TextEditSheetProps
  extends
    SheetControlProps,
    Pick<
      TextFieldProps,
      | 'label'
      | 'placeholder'
      | 'hint'
      | 'multiline'
      | 'inputMode'
      | 'autoCapitalize'
      | 'autoComplete'
    > {
  title: string;
  description?: string;
  initialValue?: string;
  /** Longer text shows an error instead of being truncated, so a paste loses nothing. */
  maxLength: number;
  isOptional?: boolean;
  /** Returns the error for invalid text. It runs when the user saves. */
  validate?: (text: string) => string | undefined;
  saveLabel?: string;
  /** Receives trimmed text. The sheet closes on success; on a rejection it keeps the text. */
  onSave: (text: string) => unknown;
  /** Adds a Delete button. Runs after `onClose`, so it can open a confirmation. */
  onDelete?: () => void;
}

interface TextEditContentProps extends Omit<TextEditSheetProps, 'isOpen'> {
  /** Further controls under the field. */
  children?: ReactNode;
  /** True when a control in `children` has an unsaved value. */
  hasOtherChanges?: boolean;
}

export function TextEditContent({
  title,
  description,
  initialValue = '',
  maxLength,
  isOptional = false,
  validate,
  saveLabel = 'Save',
  onSave,
  onDelete,
  onClose,
  children,
  hasOtherChanges = false,
  ...fieldProps
}: TextEditContentProps): ReactElement {
  const [text, setText] = useState(initialValue);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { submit, isSubmitting, error } = useSheetSubmit(onClose);
  const trimmedText = text.trim();
  const lengthError = getLengthError(text, maxLength);
  const canSave = !lengthError && (isOptional || trimmedText !== '');
  const validationError = validate?.(trimmedText);

  function getFieldError(): string | undefined {
    if (lengthError) return lengthError;
    if (hasSubmitted && validationError) return validationError;
    return error ? getErrorMessage(error) : undefined;
  }

  function saveText(): void {
    setHasSubmitted(true);
    if (canSave && !validationError) void submit(() => onSave(trimmedText));
  }

  return (
    <SheetContent
      title={title}
      description={description}
      hasUnsavedChanges={hasOtherChanges || trimmedText !== initialValue.trim()}
      footer={
        <>
          <Button
            label={saveLabel}
            isLoading={isSubmitting}
            isDisabled={!canSave}
            onPress={saveText}
          />
          {onDelete && (
            <TextButton
              label="Delete"
              variant="body"
              color="danger"
              isDisabled={isSubmitting}
              onPress={() => {
                onClose();
                onDelete();
              }}
            />
          )}
        </>
      }
    >
      <TextField
        {...fieldProps}
        autoFocus
        value={text}
        onChangeText={setText}
        error={getFieldError()}
        enterKeyHint="done"
        submitBehavior="submit"
        onSubmitEditing={saveText}
      />
      {children}
    </SheetContent>
  );
}

export function TextEditSheet({ isOpen, ...contentProps }: TextEditSheetProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} onClose={contentProps.onClose}>
      <TextEditContent {...contentProps} />
    </Sheet>
  );
}
