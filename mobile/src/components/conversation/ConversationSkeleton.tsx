import type { ReactElement } from 'react';
import { Skeleton, SkeletonBlock } from '../ui';

export function ConversationSkeleton(): ReactElement {
  return (
    <Skeleton className="gap-3">
      <SkeletonBlock className="mb-3 h-12 w-3/5 self-end rounded-card" />
      <SkeletonBlock className="h-3.5 rounded-full" />
      <SkeletonBlock className="h-3.5 w-11/12 rounded-full" />
      <SkeletonBlock className="h-3.5 w-1/2 rounded-full" />
      <SkeletonBlock className="mt-2 h-40 rounded-card" />
    </Skeleton>
  );
}
