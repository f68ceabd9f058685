import { BottomSheetModal, type BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import {
  createContext,
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes } from '../../../theme/layout';
import { useHardwareBack } from '../layout/useHardwareBack';
import { DiscardGuardContext, useDiscardGuard } from './discardGuard';
import { SheetBackdrop, SheetBackground, SheetHandle, SheetPanel } from './SheetLayers';
import { useSheetRegistration } from './SheetProvider';

const FULL_HEIGHT_SNAP_POINTS = ['100%'];

/** True inside a sheet once its opening animation has ended. */
export const HasSheetOpenedContext = createContext(false);

export interface SheetControlProps {
  isOpen: boolean;
  /** Called when the user dismisses the sheet. It must set `isOpen` to false. */
  onClose: () => void;
}

export interface SheetProps extends SheetControlProps {
  /** For content whose height changes while the user types, such as search results. */
  isFullHeight?: boolean;
  /** A `SheetContent` or `SheetList`, or a component that renders one. */
  children: ReactNode;
}

/** One presentation of a sheet: it opens once and closes once. */
export function SheetModal({
  isOpen,
  onClose,
  isFullHeight = false,
  children,
}: SheetProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  // A closing modal keeps its last props, so its callbacks read `isOpen` through a ref.
  const isOpenRef = useRef(false);
  const [hasOpened, setHasOpened] = useState(false);
  const sheetId = useSheetRegistration(isOpen);
  const discardGuard = useDiscardGuard(onClose);
  const { requestClose } = discardGuard;
  useHardwareBack(isOpen, requestClose);

  useEffect(() => {
    if (!isOpen) return undefined;
    const modal = modalRef.current;
    isOpenRef.current = true;
    Keyboard.dismiss();
    modal?.present();
    return () => {
      isOpenRef.current = false;
      Keyboard.dismiss();
      modal?.dismiss();
    };
  }, [isOpen]);

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <SheetBackdrop {...props} sheetId={sheetId} onRequestClose={requestClose} />
    ),
    [requestClose, sheetId],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      stackBehavior="push"
      topInset={top + sizes.gutter}
      enableDynamicSizing={!isFullHeight}
      snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
      enablePanDownToClose={!discardGuard.hasUnsavedChanges}
      keyboardBehavior={isFullHeight ? 'extend' : 'interactive'}
      keyboardBlurBehavior="restore"
      // By default the library exposes the whole sheet as one slider, which hides its controls.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onChange={(snapIndex) => {
        if (snapIndex >= 0) setHasOpened(true);
        // The library ignores a dismiss() that precedes its first layout.
        if (snapIndex >= 0 && !isOpenRef.current) modalRef.current?.dismiss();
      }}
      onDismiss={() => {
        if (isOpenRef.current) onClose();
      }}
    >
      <SheetPanel sheetId={sheetId} onRequestClose={requestClose}>
        <HasSheetOpenedContext value={hasOpened}>
          <DiscardGuardContext value={discardGuard}>{children}</DiscardGuardContext>
        </HasSheetOpenedContext>
      </SheetPanel>
    </BottomSheetModal>
  );
}
