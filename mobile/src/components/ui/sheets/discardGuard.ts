import { createContext, useCallback, useEffect, useRef, useState } from 'react';

export interface DiscardGuard {
  hasUnsavedChanges: boolean;
  setHasUnsavedChanges: (hasUnsavedChanges: boolean) => void;
  isPromptVisible: boolean;
  /** Closes the sheet, or shows the prompt when there are unsaved changes. Its identity is stable. */
  requestClose: () => void;
  keepEditing: () => void;
  discardChanges: () => void;
}

export const DiscardGuardContext = createContext<DiscardGuard | null>(null);

export function useDiscardGuard(onClose: () => void): DiscardGuard {
  const [hasUnsavedChanges, setHasUnsavedChanges] = useState(false);
  const [isPromptVisible, setIsPromptVisible] = useState(false);

  const latestRef = useRef({ hasUnsavedChanges, onClose });
  useEffect(() => {
    latestRef.current = { hasUnsavedChanges, onClose };
  });
  const requestClose = useCallback(() => {
    if (latestRef.current.hasUnsavedChanges) setIsPromptVisible(true);
    else latestRef.current.onClose();
  }, []);

  return {
    hasUnsavedChanges,
    setHasUnsavedChanges,
    isPromptVisible,
    requestClose,
    keepEditing: () => setIsPromptVisible(false),
    discardChanges: onClose,
  };
}
