import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { SheetForm } from '../../components/profile/SheetForm';
import { CheckboxRow, ListGroup, Sheet, type SheetControlProps } from '../../components/ui';
import { buildWorkEntry, getWorkEntryValues } from '../../domain/workEntries';
import type { MemoryFact, WorkEntry } from '../../generated/api';
import { WorkEntryFields } from '../shared/WorkEntryFields';

interface WorkEntrySheetProps extends SheetControlProps {
  /** Undefined for a new entry. */
  entry: WorkEntry | undefined;
  /** The fact that a current entry would replace. */
  currentJobFact: MemoryFact | undefined;
  onSave: (entry: WorkEntry) => void;
  onDelete: () => void;
}

function WorkEntryForm({
  entry,
  currentJobFact,
  onSave,
  onDelete,
}: Omit<WorkEntrySheetProps, keyof SheetControlProps>): ReactElement {
  const form = useForm({ defaultValues: getWorkEntryValues(entry) });
  const { field } = useController({ control: form.control, name: 'isCurrent' });
  return (
    <SheetForm
      title={entry ? 'Edit job' : 'Add a job'}
      hasUnsavedChanges={form.formState.isDirty}
      onSubmit={form.handleSubmit((values) => onSave(buildWorkEntry(values)))}
      onDelete={entry && onDelete}
    >
      <WorkEntryFields form={form} />
      <ListGroup className="mt-4">
        <CheckboxRow
          title="This is my current job"
          subtitle={currentJobFact && `Replaces “${currentJobFact.text}”`}
          isChecked={field.value}
          onChange={field.onChange}
        />
      </ListGroup>
    </SheetForm>
  );
}

export function WorkEntrySheet({
  isOpen,
  onClose,
  ...formProps
}: WorkEntrySheetProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} isFullHeight>
      <WorkEntryForm {...formProps} />
    </Sheet>
  );
}
