import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { Fade } from './Fade';
import { useBottomInset } from './useBottomInset';

/** The actions under the scrolling content of a page or sheet. */
export function Footer({ children, ...viewProps }: ViewProps): ReactElement {
  const paddingBottom = useBottomInset();
  return (
    <View {...viewProps}>
      <Fade opaqueEdge="bottom" className="-top-3 h-3" />
      <View className="gap-2 bg-page px-gutter pt-1" style={{ paddingBottom }}>
        {children}
      </View>
    </View>
  );
}
