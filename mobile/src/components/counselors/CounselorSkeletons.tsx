import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, Skeleton, SkeletonBlock } from '../ui';

const CARD_COUNT = 4;

export function CounselorCardsSkeleton(): ReactElement {
  return (
    <Skeleton className="gap-2.5">
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index} className="flex-row gap-3">
          <SkeletonBlock className="size-control rounded-full" />
          <View className="flex-1 gap-2.5 py-1">
            <SkeletonBlock className="h-4 w-3/5 rounded-full" />
            <SkeletonBlock className="h-3 rounded-full" />
            <SkeletonBlock className="h-3 w-4/5 rounded-full" />
            <SkeletonBlock className="h-5 w-2/5 rounded-full" />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}

export function CounselorDetailSkeleton(): ReactElement {
  return (
    <Skeleton className="items-center gap-4">
      <SkeletonBlock className="size-20 rounded-full" />
      <SkeletonBlock className="h-7 w-2/5 rounded-full" />
      <SkeletonBlock className="h-3.5 w-3/5 rounded-full" />
      <SkeletonBlock className="h-3.5 w-4/5 rounded-full" />
      <SkeletonBlock className="mt-8 h-48 w-full rounded-group" />
    </Skeleton>
  );
}
