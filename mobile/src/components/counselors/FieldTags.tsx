import type { ReactElement } from 'react';
import { View } from 'react-native';
import { joinClasses, Tag } from '../ui';

interface FieldTagsProps {
  fieldTags: string[];
  className?: string;
}

export function FieldTags({ fieldTags, className }: FieldTagsProps): ReactElement {
  return (
    <View className={joinClasses('flex-row flex-wrap gap-1.5', className)}>
      {fieldTags.map((label) => (
        <Tag key={label} label={label} />
      ))}
    </View>
  );
}
