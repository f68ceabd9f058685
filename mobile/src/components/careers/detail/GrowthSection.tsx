import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatGrowth, formatOpenings } from '../../../domain/careerFigures';
import type { CareerProfile } from '../../../generated/api';
import { joinClasses, SectionHeader, Text, useIsCompact } from '../../ui';

export function GrowthSection({ profile }: { profile: CareerProfile }): ReactElement {
  const isCompact = useIsCompact();
  const statistics = [
    {
      value: formatGrowth(profile.growthPercent),
      description: `by ${profile.projectionEndYear}, against ${profile.allCareersGrowthPercent}% for all US jobs`,
    },
    { value: formatOpenings(profile.annualOpenings), description: 'openings a year across the US' },
  ];
  return (
    <>
      <SectionHeader
        title="Growth outlook"
        subtitle={profile.blsGroupTitle ? 'For the wider group' : undefined}
      />
      <View className={joinClasses('gap-2.5', !isCompact && 'flex-row')}>
        {statistics.map(({ value, description }) => (
          <View
            key={description}
            accessible
            className={joinClasses('rounded-group bg-fill px-4 py-3.5', !isCompact && 'flex-1')}
          >
            <Text variant="title">{value}</Text>
            <Text variant="small" color="secondary">
              {description}
            </Text>
          </View>
        ))}
      </View>
    </>
  );
}
