import { useState } from 'react';

interface SheetSubmit {
  /** Runs `action`, then closes the sheet. A rejection leaves it open and sets `error`. */
  submit: (action: () => unknown) => Promise<void>;
  isSubmitting: boolean;
  error: unknown;
}

export function useSheetSubmit(onClose: () => void): SheetSubmit {
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [error, setError] = useState<unknown>(null);

  async function submit(action: () => unknown): Promise<void> {
    if (isSubmitting) return;
    setIsSubmitting(true);
    setError(null);
    try {
      await action();
      onClose();
    } catch (actionError) {
      setError(actionError);
    } finally {
      setIsSubmitting(false);
    }
  }

  return { submit, isSubmitting, error };
}
