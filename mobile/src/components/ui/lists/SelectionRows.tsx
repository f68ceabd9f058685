import type { ReactElement } from 'react';
import { playHaptic } from '../haptics';
import { ListRow, type ListRowProps } from './ListRow';
import { SelectionMark } from './SelectionMark';

interface CheckboxRowProps extends Omit<ListRowProps, 'leading' | 'onPress'> {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function CheckboxRow({ isChecked, onChange, ...rowProps }: CheckboxRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      aria-checked={isChecked}
      leading={<SelectionMark isChecked={isChecked} />}
      onPress={() => {
        playHaptic('selection');
        onChange(!isChecked);
      }}
    />
  );
}

interface RadioRowProps extends Omit<ListRowProps, 'trailing' | 'onPress'> {
  isChecked: boolean;
  onSelect: () => void;
}

export function RadioRow({ isChecked, onSelect, ...rowProps }: RadioRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isChecked}
      trailing={<SelectionMark isChecked={isChecked} />}
      onPress={() => {
        playHaptic('selection');
        onSelect();
      }}
    />
  );
}
