import Pencil from 'lucide-react-native/icons/pencil';
import ThumbsDown from 'lucide-react-native/icons/thumbs-down';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatFactOrigin } from '../../domain/facts';
import type { MemoryFact } from '../../generated/api';
import { ListRow, Tag, Text } from '../ui';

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
