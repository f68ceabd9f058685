import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Skeleton, SkeletonBlock } from '../../ui';

/** With `hasSummary`, the title and salary are already on the page and get no placeholder. */
export function CareerSkeleton({ hasSummary }: { hasSummary: boolean }): ReactElement {
  return (
    <Skeleton className="gap-4">
      {!hasSummary && (
        <>
          <SkeletonBlock className="h-6 w-2/5 rounded-full" />
          <SkeletonBlock className="h-8 w-4/5 rounded-full" />
          <SkeletonBlock className="h-3.5 rounded-full" />
          <SkeletonBlock className="mb-4 mt-2 h-56 rounded-card" />
        </>
      )}
      <SkeletonBlock className="h-5 w-2/5 rounded-full" />
      <View className="flex-row gap-2.5">
        <SkeletonBlock className="h-24 flex-1 rounded-group" />
        <SkeletonBlock className="h-24 flex-1 rounded-group" />
      </View>
    </Skeleton>
  );
}
