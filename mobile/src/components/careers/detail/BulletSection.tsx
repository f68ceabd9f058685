import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SectionHeader, Text } from '../../ui';

interface BulletSectionProps {
  title: string;
  items: string[];
}

export function BulletSection({ title, items }: BulletSectionProps): ReactElement {
  return (
    <>
      <SectionHeader title={title} />
      <View role="list" className="gap-2">
        {items.map((item) => (
          <View key={item} role="listitem" className="flex-row gap-2.5">
            <Text aria-hidden color="secondary">
              •
            </Text>
            <Text className="flex-1">{item}</Text>
          </View>
        ))}
      </View>
    </>
  );
}
