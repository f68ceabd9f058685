import Pencil from 'lucide-react-native/icons/pencil';
import ThumbsDown from 'lucide-react-native/icons/thumbs-down';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatFactOrigin } from '../../domain/facts';
import type { MemoryFact } from '../../generated/api';
import { ListGroup, ListRow, Skeleton, SkeletonBlock, Tag, Text } from '../ui';

const SKELETON_ROW_COUNT = 4;

export function FactRow({
  fact,
  onPress,
}: {
  fact: MemoryFact;
  onPress: () => void;
}): ReactElement {
  return (
    <ListRow
      title={fact.text}
      trailingIcon={Pencil}
      accessibilityHint="Edit or delete"
      onPress={onPress}
    >
      <View className="flex-row flex-wrap items-center gap-x-2">
        {fact.isDislike && <Tag label="Dislike" tint="orange" icon={ThumbsDown} />}
        <Text variant="caption" color="secondary">
          {formatFactOrigin(fact, new Date())}
        </Text>
      </View>
    </ListRow>
  );
}

export function FactListSkeleton(): ReactElement {
  return (
    <Skeleton className="gap-3 pt-1">
      <SkeletonBlock className="h-3 w-1/5 rounded-full" />
      <ListGroup>
        {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
          <ListRow key={index}>
            <SkeletonBlock className="my-1 h-3.5 w-3/5 rounded-full" />
            <SkeletonBlock className="my-1 h-2.5 w-2/5 rounded-full" />
          </ListRow>
        ))}
      </ListGroup>
    </Skeleton>
  );
}
