import { useState } from 'react';

interface Sheets<Name> {
  openSheet: (name: Name) => void;
  getSheetProps: (name: Name) => { isOpen: boolean; onClose: () => void };
}

/** The state of a screen's sheets, of which one is open at a time. */
export function useSheets<Name extends string>(): Sheets<Name> {
  const [openName, setOpenName] = useState<Name | null>(null);
  return {
    openSheet: setOpenName,
    getSheetProps: (name) => ({
      isOpen: openName === name,
      // A sheet that finishes late must not close the one that followed it.
      onClose: () => setOpenName((currentName) => (currentName === name ? null : currentName)),
    }),
  };
}
