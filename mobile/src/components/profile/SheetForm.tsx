import type { ReactElement, ReactNode } from 'react';
import { Button, ErrorText, OfflineNotice, SheetContent, TextButton } from '../ui';

interface SheetFormProps {
  title: string;
  description?: string;
  submitLabel?: string;
  hasUnsavedChanges: boolean;
  isSubmitting?: boolean;
  isOffline?: boolean;
  formError?: string;
  onSubmit: () => void;
  onDelete?: () => void;
  children: ReactNode;
}

/** The body of a sheet that edits one record. */
export function SheetForm({
  submitLabel = 'Save',
  isSubmitting = false,
  isOffline = false,
  formError,
  onSubmit,
  onDelete,
  ...contentProps
}: SheetFormProps): ReactElement {
  return (
    <SheetContent
      {...contentProps}
      footer={
        <>
          {isOffline && <OfflineNotice />}
          <ErrorText message={formError} className="text-center" />
          <Button
            label={submitLabel}
            isLoading={isSubmitting}
            isDisabled={isOffline}
            onPress={onSubmit}
          />
          {onDelete && (
            <TextButton
              label="Delete"
              variant="body"
              color="danger"
              isDisabled={isSubmitting || isOffline}
              onPress={onDelete}
            />
          )}
        </>
      }
    />
  );
}
