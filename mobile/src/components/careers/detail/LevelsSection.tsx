import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { CareerLevel } from '../../../generated/api';
import { maxFontScale } from '../../../theme/typography';
import { joinClasses, SectionHeader, Text } from '../../ui';

export function LevelsSection({ levels }: { levels: CareerLevel[] }): ReactElement {
  return (
    <>
      <SectionHeader title="Career ladder" />
      <View role="list">
        {levels.map(({ title, requirement }, index) => {
          const hasNextLevel = index < levels.length - 1;
          return (
            <View key={title} accessible role="listitem" className="flex-row gap-3">
              <View className="items-center">
                <View className="size-mark items-center justify-center rounded-full bg-primary">
                  <Text
                    variant="caption"
                    weight="semibold"
                    color="page"
                    maxFontSizeMultiplier={maxFontScale.fixedLayout}
                  >
                    {index + 1}
                  </Text>
                </View>
                {hasNextLevel && <View className="my-1 w-0.5 flex-1 rounded-full bg-border" />}
              </View>
              <View className={joinClasses('flex-1', hasNextLevel && 'pb-4')}>
                <Text weight="medium">{title}</Text>
                <Text variant="small" color="secondary">
                  {requirement}
                </Text>
              </View>
            </View>
          );
        })}
      </View>
    </>
  );
}
