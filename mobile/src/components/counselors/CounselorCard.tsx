import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Counselor } from '../../generated/api';
import { Card, Text, useIsCompact } from '../ui';
import { CounselorAvatar } from './CounselorAvatar';
import { FieldTags } from './FieldTags';

interface CounselorCardProps {
  counselor: Counselor;
  onPress: () => void;
}

export function CounselorCard({ counselor, onPress }: CounselorCardProps): ReactElement {
  const { name, specialization, description, fieldTags, avatar } = counselor;
  const isCompact = useIsCompact();
  const details = (
    <>
      <Text variant="small" color="secondary">
        {description}
      </Text>
      <FieldTags fieldTags={fieldTags} className="mt-2" />
    </>
  );

  return (
    <Card
      aria-label={`${name}, AI, ${specialization}. ${description} ${fieldTags.join(', ')}`}
      onPress={onPress}
    >
      <View className={isCompact ? 'mb-2 flex-row items-center gap-3' : 'flex-row gap-3'}>
        <CounselorAvatar avatar={avatar} size={isCompact ? 'row' : 'card'} />
        <View className="flex-1">
          <Text weight="semibold" className="mb-0.5">
            {name}
            <Text variant="small" color="secondary">
              {isCompact ? '\n' : ' · '}
              {specialization}
            </Text>
          </Text>
          {!isCompact && details}
        </View>
      </View>
      {isCompact && details}
    </Card>
  );
}
