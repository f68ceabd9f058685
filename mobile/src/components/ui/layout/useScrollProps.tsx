import { onlineManager } from '@tanstack/react-query';
import { use, useState } from 'react';
import { RefreshControl, type ScrollViewProps } from 'react-native';
import { sizes } from '../../../theme/layout';
import { useThemeColors } from '../../../theme/useThemeColors';
import { BottomClearanceContext } from './Screen';

export interface RefreshProps {
  /** Enables pull to refresh. The spinner shows until the promise settles. */
  onRefresh?: () => Promise<unknown>;
}

type ScrollProps = Pick<
  ScrollViewProps,
  'contentContainerStyle' | 'keyboardDismissMode' | 'keyboardShouldPersistTaps' | 'refreshControl'
>;

/** The padding, keyboard behavior and refresh control shared by every scrolling page. */
export function useScrollProps(onRefresh?: RefreshProps['onRefresh']): ScrollProps {
  const colors = useThemeColors();
  const bottomClearance = use(BottomClearanceContext);
  const [isRefreshing, setIsRefreshing] = useState(false);

  return {
    keyboardDismissMode: 'on-drag',
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: {
      flexGrow: 1,
      paddingHorizontal: sizes.gutter,
      paddingTop: sizes.fade,
      paddingBottom: sizes.fade + bottomClearance,
    },
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        tintColor={colors.secondary}
        colors={[colors.primary]}
        progressBackgroundColor={colors.surface}
        onRefresh={() => {
          // An offline refetch pauses, which would leave the spinner showing until reconnect.
          if (!onlineManager.isOnline()) return;
          setIsRefreshing(true);
          void onRefresh().finally(() => setIsRefreshing(false));
        }}
      />
    ),
  };
}
