import type { ReactElement } from 'react';
import { ListGroup } from '../lists/ListGroup';
import { RadioRow } from '../lists/SelectionRows';
import { Sheet } from './Sheet';
import { SheetContent } from './SheetContent';
import type { SheetControlProps } from './SheetModal';

interface OptionSheetProps<Value> extends SheetControlProps {
  title: string;
  description?: string;
  options: readonly { value: Value; label: string; description?: string }[];
  selectedValue: Value | null | undefined;
  /** Runs after `onClose`, so it can open another sheet. */
  onSelect: (value: Value) => void;
}

export function OptionSheet<Value>({
  isOpen,
  onClose,
  title,
  description,
  options,
  selectedValue,
  onSelect,
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <SheetContent title={title} description={description}>
        <ListGroup role="radiogroup">
          {options.map((option) => (
            <RadioRow
              key={option.label}
              title={option.label}
              subtitle={option.description}
              isChecked={option.value === selectedValue}
              onSelect={() => {
                onClose();
                onSelect(option.value);
              }}
            />
          ))}
        </ListGroup>
      </SheetContent>
    </Sheet>
  );
}
