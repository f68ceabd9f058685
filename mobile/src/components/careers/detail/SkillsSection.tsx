import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SectionHeader, Tag } from '../../ui';

export function SkillsSection({ skills }: { skills: string[] }): ReactElement {
  return (
    <>
      <SectionHeader title="Skills" />
      <View className="flex-row flex-wrap gap-1.5">
        {skills.map((skill) => (
          <Tag key={skill} label={skill} />
        ))}
      </View>
    </>
  );
}
