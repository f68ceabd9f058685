import type { ReactElement, Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { useScrollProps, type RefreshProps } from './useScrollProps';

type ScreenScrollViewProps = ScrollViewProps & RefreshProps & { ref?: Ref<ScrollView> };

export function ScreenScrollView({
  onRefresh,
  ...scrollViewProps
}: ScreenScrollViewProps): ReactElement {
  const scrollProps = useScrollProps(onRefresh);
  // tabIndex lets a hardware keyboard scroll a page that has no controls.
  return <ScrollView tabIndex={0} {...scrollProps} {...scrollViewProps} />;
}
