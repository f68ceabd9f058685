import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { sizes } from '../../../theme/layout';
import { Text } from '../Text';
import { Fade } from './Fade';
import { Screen } from './Screen';
import { useBottomInset } from './useBottomInset';

const FLOATING_ACTION_GAP = 12;

interface TabScreenProps {
  title: string;
  action?: ReactNode;
  /** Stays under the title while the content scrolls, for example a search field. */
  toolbar?: ReactNode;
  /** Floats above the tab bar, for example "New chat". */
  floatingAction?: ReactNode;
  isOffline?: boolean;
  /** A `ScreenScrollView` or `ScreenList`. */
  children?: ReactNode;
}

export function TabScreen({
  title,
  action,
  toolbar,
  floatingAction,
  isOffline,
  children,
}: TabScreenProps): ReactElement {
  const tabBarTop = useBottomInset() + sizes.tabBar;
  const floatingActionBottom = tabBarTop + FLOATING_ACTION_GAP;
  return (
    <Screen
      isOffline={isOffline}
      bottomClearance={floatingAction ? floatingActionBottom + sizes.control : tabBarTop}
      header={
        <View className="gap-1">
          <View className="min-h-header flex-row items-center gap-3 pt-2">
            <Text role="heading" variant="title" className="flex-1">
              {title}
            </Text>
            {action}
          </View>
          {toolbar}
        </View>
      }
    >
      {children}
      <Fade opaqueEdge="bottom" className="h-tabBar" style={{ bottom: tabBarTop - sizes.fade }} />
      <View
        className="absolute inset-x-0 bottom-0 bg-page"
        style={{ height: tabBarTop - sizes.fade }}
      />
      {floatingAction && (
        <View className="absolute self-center" style={{ bottom: floatingActionBottom }}>
          {floatingAction}
        </View>
      )}
    </Screen>
  );
}
