import { createContext, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OfflineNotice } from '../states/OfflineNotice';
import { Fade } from './Fade';

/** The height of whatever overlays the bottom of the page, which content must scroll past. */
export const BottomClearanceContext = createContext(0);

interface ScreenProps {
  header: ReactNode;
  isOffline?: boolean;
  bottomClearance?: number;
  children: ReactNode;
}

/** The frame shared by all pages: safe area, fixed header, offline notice and header fade. */
export function Screen({
  header,
  isOffline = false,
  bottomClearance = 0,
  children,
}: ScreenProps): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-page"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      <View className="z-10 bg-page px-gutter">
        {header}
        {isOffline && <OfflineNotice />}
      </View>
      <View className="-mt-2 flex-1">
        <BottomClearanceContext value={bottomClearance}>{children}</BottomClearanceContext>
        <Fade opaqueEdge="top" className="top-2 h-4" />
      </View>
    </View>
  );
}
