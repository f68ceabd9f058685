import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ListGroup } from '../lists/ListGroup';
import { ListRow } from '../lists/ListRow';
import { Sheet } from './Sheet';
import { SheetContent } from './SheetContent';
import type { SheetControlProps } from './SheetModal';

export interface SheetAction {
  label: string;
  icon: LucideIcon;
  /** Runs after `onClose`, so it can open another sheet. */
  onPress: () => void;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

interface ActionSheetProps extends SheetControlProps {
  title: string;
  description?: string;
  actions: SheetAction[];
}

export function ActionSheet({
  isOpen,
  onClose,
  title,
  description,
  actions,
}: ActionSheetProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <SheetContent title={title} description={description}>
        <ListGroup>
          {actions.map((action) => (
            <ListRow
              key={action.label}
              title={action.label}
              icon={action.icon}
              color={action.isDestructive ? 'danger' : 'primary'}
              isDisabled={action.isDisabled}
              onPress={() => {
                onClose();
                action.onPress();
              }}
            />
          ))}
        </ListGroup>
      </SheetContent>
    </Sheet>
  );
}
