import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ListGroup, Skeleton, SkeletonBlock } from '../../ui';

const ROW_COUNT = 6;

export function ComparisonSkeleton(): ReactElement {
  const columnHeader = (
    <View className="flex-1 gap-3">
      <SkeletonBlock className="size-11 rounded-tile" />
      <SkeletonBlock className="h-4 w-4/5 rounded-full" />
    </View>
  );
  return (
    <Skeleton className="gap-5">
      <View className="flex-row gap-3 px-4">
        {columnHeader}
        {columnHeader}
      </View>
      <ListGroup>
        {Array.from({ length: ROW_COUNT }, (_, index) => (
          <View key={index} className="gap-3 bg-fill p-4">
            <SkeletonBlock className="h-2.5 w-1/4 rounded-full" />
            <SkeletonBlock className="h-3.5 w-4/5 rounded-full" />
          </View>
        ))}
      </ListGroup>
    </Skeleton>
  );
}
