import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Counselor } from '../../generated/api';
import { Text } from '../ui';
import { CounselorAvatar } from './CounselorAvatar';
import { FieldTags } from './FieldTags';

export function CounselorIntro({ counselor }: { counselor: Counselor }): ReactElement {
  return (
    <View className="items-center">
      <CounselorAvatar avatar={counselor.avatar} size="hero" />
      <Text role="heading" variant="display" className="mt-3 text-center">
        {counselor.name}
      </Text>
      <Text variant="small" weight="medium" color="secondary" className="mt-1 text-center">
        AI counselor · {counselor.specialization}
      </Text>
      <Text className="mt-3 max-w-80 text-center">{counselor.description}</Text>
      <FieldTags fieldTags={counselor.fieldTags} className="mt-3 justify-center self-stretch" />
    </View>
  );
}
