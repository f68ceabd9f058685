import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { formatCareerSubtitle } from '../../../domain/careerFigures';
import type { Recommendation } from '../../../generated/api';
import { Card, Icon, IconTile, Text, TextButton, Touchable } from '../../ui';
import { CATEGORY_STYLES } from '../categoryStyles';
import { OutlookTag } from '../OutlookTag';

interface RecommendationCardProps {
  recommendation: Recommendation;
  saveButton: ReactNode;
  onPress: () => void;
  onReject: () => void;
  isRejectDisabled: boolean;
}

export function RecommendationCard({
  recommendation: { career, reasons },
  saveButton,
  onPress,
  onReject,
  isRejectDisabled,
}: RecommendationCardProps): ReactElement {
  return (
    <Card>
      <Touchable feedback="opacity" onPress={() => onPress()} className="gap-3">
        <View className="flex-row items-center gap-3 pr-8">
          <IconTile {...CATEGORY_STYLES[career.category]} />
          <View className="flex-1">
            <Text weight="semibold">{career.title}</Text>
            <Text variant="small" color="secondary">
              {formatCareerSubtitle(career)}
            </Text>
          </View>
        </View>
        <Text variant="small" color="secondary" numberOfLines={3}>
          {career.summary}
        </Text>
        <View className="flex-row flex-wrap gap-x-4 gap-y-1">
          {reasons.map((reason) => (
            <View key={reason} className="max-w-full flex-row items-center gap-1.5">
              <Icon icon={Check} size="inline" color="greenText" />
              <Text variant="small" weight="medium" className="shrink">
                {reason}
              </Text>
            </View>
          ))}
        </View>
      </Touchable>
      <View className="absolute right-1.5 top-1.5">{saveButton}</View>
      <View className="-mb-2 mt-1.5 flex-row flex-wrap items-center justify-between gap-x-3">
        <OutlookTag outlook={career.growthOutlook} />
        <TextButton
          label="Not for me"
          aria-label={`Not for me: ${career.title}`}
          isDisabled={isRejectDisabled}
          onPress={onReject}
        />
      </View>
    </Card>
  );
}
