import type { ReactElement } from 'react';
import { Sheet, SheetContent, type SheetControlProps } from '../../components/ui';
import { LocalHelpLineCard } from './LocalHelpLineCard';

export function HelpLineSheet({ isOpen, onClose }: SheetControlProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <SheetContent
        title="Get help now"
        description="You don’t have to face this alone. A real person is ready to listen."
      >
        <LocalHelpLineCard />
      </SheetContent>
    </Sheet>
  );
}
