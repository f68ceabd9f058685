import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Conversation, Counselor } from '../../generated/api';
import { CounselorAvatar } from '../counselors/CounselorAvatar';
import { ListRow, playHaptic, Text, useIsCompact } from '../ui';
import { SwipeableRow, type SwipeableRowProps } from './SwipeableRow';

interface ConversationRowProps extends Omit<SwipeableRowProps, 'children'> {
  conversation: Conversation;
  /** Undefined while the counselors load. */
  counselor: Counselor | undefined;
  timeLabel: string;
  onPress: () => void;
  onLongPress: () => void;
}

export function ConversationRow({
  conversation: { title, snippet },
  counselor,
  timeLabel,
  onPress,
  onLongPress,
  ...swipeProps
}: ConversationRowProps): ReactElement {
  const { actions, onAction, isSwiped } = swipeProps;
  const titleLineCount = useIsCompact() ? 2 : 1;
  const counselorName = counselor?.name ?? 'Counselor';

  return (
    <SwipeableRow {...swipeProps}>
      <ListRow
        aria-label={[title, counselorName, timeLabel, snippet].filter(Boolean).join(', ')}
        accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={({ nativeEvent }) => {
          const action = actions.find(({ name }) => name === nativeEvent.actionName);
          if (action) onAction(action.name);
        }}
        leading={<CounselorAvatar avatar={counselor?.avatar} />}
        onPress={() => {
          if (!isSwiped) onPress();
        }}
        onLongPress={() => {
          playHaptic('selection');
          onLongPress();
        }}
      >
        <View className="flex-row flex-wrap justify-between gap-x-2">
          <Text variant="caption" color="secondary">
            {counselorName}
          </Text>
          <Text variant="caption" color="secondary">
            {timeLabel}
          </Text>
        </View>
        <Text weight="medium" numberOfLines={titleLineCount}>
          {title}
        </Text>
        {snippet ? (
          <Text variant="small" color="secondary" numberOfLines={1}>
            {snippet}
          </Text>
        ) : null}
      </ListRow>
    </SwipeableRow>
  );
}
