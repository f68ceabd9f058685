import { get, type FieldPath, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { getErrorMessage } from '../domain/errorMessages';
import { ApiError } from '../domain/errors';

interface FormSubmit {
  submit: () => void;
  isSubmitting: boolean;
  /** A failure that belongs to no field. */
  formError: string | undefined;
}

/**
 * Validates the form and calls `onSubmit`. When that rejects, the server's `fieldErrors` go to the
 * fields of the same name, and the entered values stay.
 */
export function useFormSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  onSubmit: (values: Values) => Promise<unknown>,
): FormSubmit {
  const { isSubmitting, errors } = form.formState;

  function isFieldName(name: string): name is FieldPath<Values> {
    return get(form.getValues(), name) !== undefined;
  }

  function showError(error: unknown): void {
    const fieldErrors = error instanceof ApiError ? error.fieldErrors : {};
    const fieldNames = Object.keys(fieldErrors).filter(isFieldName);
    fieldNames.forEach((name, index) =>
      form.setError(name, { message: fieldErrors[name] }, { shouldFocus: index === 0 }),
    );
    if (fieldNames.length === 0) form.setError('root', { message: getErrorMessage(error) });
  }

  function submit(): void {
    // The keyboard's return key can submit while the button is disabled.
    if (!isSubmitting) void form.handleSubmit((values) => onSubmit(values).catch(showError))();
  }

  return { submit, isSubmitting, formError: errors.root?.message };
}
