import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../Icon';
import { joinClasses } from '../joinClasses';

/** The visible state of a checkbox or radio button. Its row carries the role and state. */
export function SelectionMark({ isChecked }: { isChecked: boolean }): ReactElement {
  return (
    <View
      className={joinClasses(
        'size-mark items-center justify-center rounded-full',
        isChecked ? 'bg-accent' : 'border-2 border-outline',
      )}
    >
      {isChecked && <Icon icon={Check} size="inline" color="onAccent" />}
    </View>
  );
}
