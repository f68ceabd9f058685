import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  use,
  useEffect,
  useId,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { View } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';

/** The ids of the open sheets, from bottom to top. */
type SheetStack = StoreApi<{ ids: string[] }>;

const SheetStackContext = createContext<SheetStack | null>(null);

function useSheetStack(): SheetStack {
  const stack = use(SheetStackContext);
  if (!stack) throw new Error('Sheet must be rendered inside SheetProvider');
  return stack;
}

/** Keeps a sheet on the stack while `isOpen`, and returns its id. */
export function useSheetRegistration(isOpen: boolean): string {
  const stack = useSheetStack();
  const sheetId = useId();
  useEffect(() => {
    if (!isOpen) return undefined;
    stack.setState(({ ids }) => ({ ids: [...ids, sheetId] }));
    return () => stack.setState(({ ids }) => ({ ids: ids.filter((id) => id !== sheetId) }));
  }, [isOpen, sheetId, stack]);
  return sheetId;
}

export function useIsTopSheet(sheetId: string): boolean {
  return useStore(useSheetStack(), ({ ids }) => ids.at(-1) === sheetId);
}

/** Hosts every sheet, and hides the page from screen readers while one is open. */
export function SheetProvider({ children }: PropsWithChildren): ReactElement {
  const [stack] = useState<SheetStack>(() => createStore<{ ids: string[] }>(() => ({ ids: [] })));
  const hasOpenSheet = useStore(stack, ({ ids }) => ids.length > 0);
  return (
    <SheetStackContext value={stack}>
      <BottomSheetModalProvider>
        <View aria-hidden={hasOpenSheet} collapsable={false} className="flex-1">
          {children}
        </View>
      </BottomSheetModalProvider>
    </SheetStackContext>
  );
}
