import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { ActionSheet, useGoBack, type SheetControlProps } from '../ui';

interface UnsavedChangesSheetProps extends SheetControlProps {
  isOffline: boolean;
  onSave: () => void;
}

/** Asks what to do with an edited form before going back. */
export function UnsavedChangesSheet({
  isOffline,
  onSave,
  ...sheetProps
}: UnsavedChangesSheetProps): ReactElement {
  const goBack = useGoBack();
  return (
    <ActionSheet
      {...sheetProps}
      title="Save your changes?"
      actions={[
        { label: 'Save', icon: Check, isDisabled: isOffline, onPress: onSave },
        { label: 'Keep editing', icon: Pencil, onPress: sheetProps.onClose },
        { label: 'Discard', icon: Trash, isDestructive: true, onPress: goBack },
      ]}
    />
  );
}
