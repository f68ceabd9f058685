import { useState, type ReactElement } from 'react';
import { SheetModal, type SheetProps } from './SheetModal';

/**
 * A controlled bottom sheet. Its children mount on each opening, so their state starts fresh, and
 * keep their last props while it closes. They render in `SheetProvider`, outside the screen's
 * contexts and one commit late, so the state of a text field must live in a child component.
 */
export function Sheet(props: SheetProps): ReactElement | null {
  const [wasOpen, setWasOpen] = useState(false);
  const [openCount, setOpenCount] = useState(0);
  if (props.isOpen !== wasOpen) {
    setWasOpen(props.isOpen);
    if (props.isOpen) setOpenCount(openCount + 1);
  }
  return openCount > 0 ? <SheetModal key={openCount} {...props} /> : null;
}
