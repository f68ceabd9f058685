import { useState, type ReactElement } from 'react';
import type { CareerSummary } from '../../generated/api';
import { Button, CheckboxRow, ListGroup, Sheet, SheetContent, type SheetControlProps } from '../ui';

interface CareerChoiceSheetProps extends SheetControlProps {
  description: string;
  careers: CareerSummary[];
  minCount: number;
  maxCount: number;
  /** Runs after `onClose`, with the ids in the order in which they were selected. */
  onConfirm: (careerIds: string[]) => void;
}

function CareerChoices({
  description,
  careers,
  minCount,
  maxCount,
  onConfirm,
  onClose,
}: Omit<CareerChoiceSheetProps, 'isOpen'>): ReactElement {
  const [selectedIds, setSelectedIds] = useState<string[]>([]);

  function setSelected(careerId: string, isSelected: boolean): void {
    setSelectedIds((ids) =>
      isSelected ? [...ids, careerId] : ids.filter((id) => id !== careerId),
    );
  }

  return (
    <SheetContent
      title="What do you want to compare?"
      description={description}
      footer={
        <Button
          label="Compare"
          isDisabled={selectedIds.length < minCount}
          onPress={() => {
            onClose();
            onConfirm(selectedIds);
          }}
        />
      }
    >
      <ListGroup>
        {careers.map(({ id, title }) => (
          <CheckboxRow
            key={id}
            title={title}
            isChecked={selectedIds.includes(id)}
            isDisabled={selectedIds.length >= maxCount && !selectedIds.includes(id)}
            onChange={(isChecked) => setSelected(id, isChecked)}
          />
        ))}
      </ListGroup>
    </SheetContent>
  );
}

/** Selects the careers to compare from a list that has more than a comparison holds. */
export function CareerChoiceSheet({
  isOpen,
  ...choiceProps
}: CareerChoiceSheetProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} onClose={choiceProps.onClose}>
      <CareerChoices {...choiceProps} />
    </Sheet>
  );
}
