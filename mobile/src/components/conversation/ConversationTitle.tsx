import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Counselor } from '../../generated/api';
import { maxFontScale } from '../../theme/typography';
import { CounselorAvatar } from '../counselors/CounselorAvatar';
import { Text, Touchable, useIsCompact } from '../ui';

const LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: maxFontScale.fixedLayout };

interface ConversationTitleProps {
  counselor: Counselor;
  onPress: () => void;
}

export function ConversationTitle({ counselor, onPress }: ConversationTitleProps): ReactElement {
  const isCompact = useIsCompact();
  return (
    <Touchable
      feedback="opacity"
      accessibilityHint="Opens this counselor’s profile"
      onPress={() => onPress()}
      className="-mx-2 min-h-touch flex-row items-center justify-center gap-2.5"
    >
      <CounselorAvatar avatar={counselor.avatar} size={isCompact ? 'button' : 'header'} />
      <View className="shrink">
        <Text variant={isCompact ? 'small' : 'body'} weight="medium" {...LINE_PROPS}>
          {counselor.name}
        </Text>
        <Text variant="caption" color="secondary" {...LINE_PROPS}>
          AI · {counselor.specialization}
        </Text>
      </View>
    </Touchable>
  );
}
