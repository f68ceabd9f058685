import type { ReactElement, ReactNode } from 'react';
import { getErrorMessage } from '../../../domain/errorMessages';
import { Button } from '../Button';
import { ErrorText } from '../fields/ErrorText';
import { playHaptic } from '../haptics';
import { Sheet } from './Sheet';
import { SheetContent } from './SheetContent';
import type { SheetControlProps } from './SheetModal';
import { useSheetSubmit } from './useSheetSubmit';

interface ConfirmSheetProps extends SheetControlProps {
  title: string;
  /** Says exactly what will happen. */
  message: string;
  confirmLabel: string;
  /** The sheet closes when the result resolves, and shows the error when it rejects. */
  onConfirm: () => unknown;
  isDestructive?: boolean;
  children?: ReactNode;
}

function ConfirmContent({
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
  isDestructive = false,
  children,
}: Omit<ConfirmSheetProps, 'isOpen'>): ReactElement {
  const { submit, isSubmitting, error } = useSheetSubmit(onClose);

  function handleConfirm(): void {
    if (isDestructive) playHaptic('destructive');
    void submit(onConfirm);
  }

  return (
    <SheetContent
      title={title}
      description={message}
      footer={
        <>
          <ErrorText message={error ? getErrorMessage(error) : undefined} className="text-center" />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={isSubmitting}
            onPress={handleConfirm}
          />
          <Button label="Cancel" variant="secondary" isDisabled={isSubmitting} onPress={onClose} />
        </>
      }
    >
      {children}
    </SheetContent>
  );
}

export function ConfirmSheet({ isOpen, ...contentProps }: ConfirmSheetProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} onClose={contentProps.onClose}>
      <ConfirmContent {...contentProps} />
    </Sheet>
  );
}
