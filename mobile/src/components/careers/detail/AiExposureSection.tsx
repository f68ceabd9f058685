import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AI_EXPOSURE_CAVEAT, AI_EXPOSURE_LABELS } from '../../../domain/careerLabels';
import { aiExposureValues, type AiExposure } from '../../../generated/api';
import { joinClasses, SectionHeader, Text } from '../../ui';

export function AiExposureSection({ exposure }: { exposure: AiExposure }): ReactElement {
  const exposureIndex = aiExposureValues.indexOf(exposure);
  return (
    <>
      <SectionHeader title="AI exposure" />
      <View accessible className="gap-2.5 rounded-group bg-fill p-4">
        <Text weight="semibold">{AI_EXPOSURE_LABELS[exposure]}</Text>
        <View className="flex-row gap-1">
          {aiExposureValues.map((value, index) => (
            <View
              key={value}
              className={joinClasses(
                'h-1.5 flex-1 rounded-full',
                index <= exposureIndex ? 'bg-primary' : 'bg-border',
              )}
            />
          ))}
        </View>
        <Text variant="small" color="secondary">
          {AI_EXPOSURE_CAVEAT}
        </Text>
      </View>
    </>
  );
}
