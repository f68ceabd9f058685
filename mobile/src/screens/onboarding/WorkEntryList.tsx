import Briefcase from 'lucide-react-native/icons/briefcase';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { ErrorText, IconTile, ListGroup, ListRow } from '../../components/ui';
import { findTypedFact } from '../../domain/factAttributes';
import { formatWorkEntry, upsertWorkEntry } from '../../domain/workEntries';
import type { WorkEntry } from '../../generated/api';
import { limits } from '../../generated/limits';
import type { StepProps } from './useOnboardingForm';
import { WorkEntrySheet } from './WorkEntrySheet';

export function WorkEntryList({ form, facts }: StepProps): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name: 'workEntries' });
  const entries = field.value;
  const [editedIndex, setEditedIndex] = useState(0);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function editEntry(index: number): void {
    setEditedIndex(index);
    setIsSheetOpen(true);
  }

  function saveEntries(newEntries: WorkEntry[]): void {
    setIsSheetOpen(false);
    field.onChange(newEntries);
  }

  return (
    <>
      <ListGroup>
        {entries.map((entry, index) => (
          <ListRow
            key={index}
            leading={<IconTile icon={Briefcase} tint="blue" />}
            title={formatWorkEntry(entry)}
            subtitle={entry.isCurrent ? 'Current job' : 'Past job'}
            trailingIcon={Pencil}
            onPress={() => editEntry(index)}
          />
        ))}
        {entries.length < limits.OnboardingRequest.workEntries.maxItems && (
          <ListRow
            leading={<IconTile icon={Plus} />}
            title="Add a job"
            onPress={() => editEntry(entries.length)}
          />
        )}
      </ListGroup>
      <ErrorText message={fieldState.error?.message} className="px-4 pt-1.5" />
      <WorkEntrySheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        entry={entries[editedIndex]}
        currentJobFact={findTypedFact(facts, 'currentJobTitle')}
        onSave={(entry) => saveEntries(upsertWorkEntry(entries, editedIndex, entry))}
        onDelete={() => saveEntries(entries.filter((_, index) => index !== editedIndex))}
      />
    </>
  );
}
