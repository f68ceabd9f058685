import type { FieldValues, UseFormReturn } from 'react-hook-form';
import type { CreateFactRequest, MemoryFact } from '../../../generated/api';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useCreateFact, useUpdateFact } from '../../../queries/memory';
import { showToast } from '../../../services/toast';

export interface FactFormProps {
  /** Undefined for a new fact. */
  fact: MemoryFact | undefined;
  onClose: () => void;
  onDelete: () => void;
}

/** Props for `SheetForm`. */
interface FactFormState {
  hasUnsavedChanges: boolean;
  isSubmitting: boolean;
  isOffline: boolean;
  formError: string | undefined;
  onSubmit: () => void;
  onDelete: (() => void) | undefined;
}

/** Creates or updates a fact from the values of `form`, then closes the sheet. */
export function useFactForm<Values extends FieldValues>(
  { fact, onClose, onDelete }: FactFormProps,
  form: UseFormReturn<Values>,
  buildRequest: (values: Values) => CreateFactRequest,
): FactFormState {
  const isOffline = !useIsOnline();
  const createFact = useCreateFact();
  const updateFact = useUpdateFact();
  const { isDirty } = form.formState;

  async function saveFact({ attribute, ...changes }: CreateFactRequest): Promise<void> {
    const { isDislike } = await (fact
      ? updateFact.mutateAsync({ id: fact.id, ...changes })
      : createFact.mutateAsync({ attribute, ...changes }));
    // The server lets a text such as "hates sales" override `isDislike`.
    if (changes.isDislike === !isDislike) {
      showToast({
        message: `Saved as a ${isDislike ? 'dislike' : 'like'}, going by your wording.`,
      });
    }
  }

  const { submit, isSubmitting, formError } = useFormSubmit(form, async (values) => {
    // An update would change the source of an unedited fact to `manual`.
    if (isDirty) await saveFact(buildRequest(values));
    onClose();
  });

  return {
    hasUnsavedChanges: isDirty,
    isSubmitting,
    isOffline,
    formError,
    onSubmit: submit,
    onDelete: fact && onDelete,
  };
}
