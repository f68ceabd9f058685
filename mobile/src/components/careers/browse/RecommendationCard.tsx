import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { CATEGORY_LABELS, OUTLOOK_LABELS } from '../../../domain/careerLabels';
import type { Recommendation, Region } from '../../../generated/api';
import { Card, Icon, IconTile, Text, Touchable } from '../../ui';
import { CareerTags } from '../CareerTags';
import { CATEGORY_STYLES } from '../categoryStyles';

interface RecommendationCardProps {
  recommendation: Recommendation;
  userRegion: Region | null;
  onOpen: () => void;
  actions: ReactNode;
}

export function RecommendationCard({
  recommendation: { career, reasons },
  userRegion,
  onOpen,
  actions,
}: RecommendationCardProps): ReactElement {
  // The outlook already has a tag.
  const otherReasons = reasons.filter((reason) => reason !== OUTLOOK_LABELS[career.growthOutlook]);
  return (
    <Card>
      <Touchable feedback="opacity" onPress={() => onOpen()} className="gap-2.5">
        <View className="flex-row items-center gap-3">
          <IconTile {...CATEGORY_STYLES[career.category]} />
          <View className="flex-1">
            <Text weight="semibold">{career.title}</Text>
            <Text variant="small" color="secondary">
              {CATEGORY_LABELS[career.category]}
            </Text>
          </View>
          <Icon icon={ChevronRight} size="button" color="secondary" />
        </View>
        <Text variant="small" numberOfLines={3}>
          {career.summary}
        </Text>
        <View className="flex-row flex-wrap gap-x-4 gap-y-1">
          {otherReasons.map((reason) => (
            <View key={reason} className="max-w-full flex-row gap-1.5">
              <View className="pt-0.5">
                <Icon icon={Check} size="inline" color="greenText" />
              </View>
              <Text variant="small" weight="medium" color="greenText" className="shrink">
                {reason}
              </Text>
            </View>
          ))}
        </View>
        <CareerTags career={career} userRegion={userRegion} />
      </Touchable>
      {actions}
    </Card>
  );
}
