import type { ReactElement } from 'react';
import { RegionPickerSheet } from '../../../components/careers/RegionPickerSheet';
import { DeleteFactSheet } from '../../../components/profile/DeleteFactSheet';
import { Sheet, type SheetControlProps } from '../../../components/ui';
import { ATTRIBUTE_DETAILS, buildTypedFactRequest } from '../../../domain/factAttributes';
import type { FactAttribute, MemoryFact } from '../../../generated/api';
import { useSheets } from '../../../hooks/useSheets';
import { useCreateFact, useDeleteFact, useMemoryFacts } from '../../../queries/memory';
import { useDeleteMessage } from '../../../queries/messages';
import { showErrorToast } from '../../../services/toast';
import { CurrentJobFactForm } from './CurrentJobFactForm';
import { PickerFactForm } from './PickerFactForm';
import { QuizFactForm } from './QuizFactForm';
import { SalaryFactForm } from './SalaryFactForm';
import { TextFactForm } from './TextFactForm';
import type { FactFormProps } from './useFactForm';

export interface FactSelection {
  attribute: FactAttribute | null;
  /** Undefined for a new fact. */
  fact?: MemoryFact;
}

function FactForm({ attribute, ...props }: FactFormProps & FactSelection): ReactElement {
  switch (attribute) {
    case null:
      return <TextFactForm {...props} />;
    case 'minSalary':
      return <SalaryFactForm {...props} />;
    case 'currentJobTitle':
      return <CurrentJobFactForm {...props} />;
    case 'interestScores':
      return <QuizFactForm {...props} />;
    default:
      return <PickerFactForm attribute={attribute} {...props} />;
  }
}

/** The sheet that adds or edits a fact, and the confirmation that deletes it. */
export function FactSheets({
  attribute,
  fact,
  isOpen,
  onClose,
}: FactSelection & SheetControlProps): ReactElement {
  const { openSheet, getSheetProps } = useSheets<'delete'>();
  const facts = useMemoryFacts().data ?? [];
  const createFact = useCreateFact();
  const deleteFact = useDeleteFact();
  const deleteSourceMessage = useDeleteMessage();

  function confirmDeletion(): void {
    onClose();
    openSheet('delete');
  }

  // A new region needs no form around its picker, because there is nothing to show or delete.
  if (attribute === 'region' && !fact) {
    return (
      <RegionPickerSheet
        isOpen={isOpen}
        onClose={onClose}
        title={ATTRIBUTE_DETAILS.region.title}
        selectedRegion={undefined}
        onSelect={(region) =>
          createFact.mutateAsync(buildTypedFactRequest('region', region)).catch(showErrorToast)
        }
      />
    );
  }

  return (
    <>
      <Sheet isOpen={isOpen} onClose={onClose} isFullHeight={attribute === 'currentJobTitle'}>
        <FactForm attribute={attribute} fact={fact} onClose={onClose} onDelete={confirmDeletion} />
      </Sheet>
      {fact && (
        <DeleteFactSheet
          {...getSheetProps('delete')}
          fact={fact}
          facts={facts}
          onDeleteFact={deleteFact.mutateAsync}
          onDeleteMessage={deleteSourceMessage.mutateAsync}
        />
      )}
    </>
  );
}
