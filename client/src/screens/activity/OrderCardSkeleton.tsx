import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { RowSkeleton, Skeleton, SkeletonBlock } from '../../components/Skeleton';

export function OrderCardSkeleton({ cardCount }: { cardCount: number }): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock className="mb-3 h-3.5 w-20" />
      {Array.from({ length: cardCount }, (_value, index) => (
        <Card key={index} className="mb-3 pt-1">
          <RowSkeleton />
          <SkeletonBlock className="h-6 w-24" />
        </Card>
      ))}
    </Skeleton>
  );
}
