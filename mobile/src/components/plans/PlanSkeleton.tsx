import type { ReactElement } from 'react';
import { ListGroup, ListRow, Skeleton, SkeletonBlock } from '../ui';

const ROW_COUNT = 4;

export function PlanSkeleton(): ReactElement {
  return (
    <Skeleton className="gap-3">
      <SkeletonBlock className="h-7 w-4/5 rounded-full" />
      <SkeletonBlock className="h-7 w-1/2 rounded-full" />
      <SkeletonBlock className="my-5 h-1.5 rounded-full" />
      <ListGroup>
        {Array.from({ length: ROW_COUNT }, (_, index) => (
          <ListRow key={index} leading={<SkeletonBlock className="size-mark rounded-full" />}>
            <SkeletonBlock className="h-3.5 w-4/5 rounded-full" />
          </ListRow>
        ))}
      </ListGroup>
    </Skeleton>
  );
}
