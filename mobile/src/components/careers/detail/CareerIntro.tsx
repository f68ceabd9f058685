import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { CATEGORY_LABELS } from '../../../domain/careerLabels';
import type { CareerSummary } from '../../../generated/api';
import { MAX_DISPLAY_TEXT_LENGTH } from '../../../theme/typography';
import { Tag, Text, TextButton, useIsCompact } from '../../ui';
import { CATEGORY_STYLES } from '../categoryStyles';
import { OutlookTag } from '../OutlookTag';

/** A longer summary starts collapsed, so that the salary stays on the first screen. */
const MAX_EXPANDED_SUMMARY_LENGTH = 200;
const COLLAPSED_LINE_COUNT = 3;

export function CareerIntro({ career }: { career: CareerSummary }): ReactElement {
  const isTitleSmall = useIsCompact() || career.title.length > MAX_DISPLAY_TEXT_LENGTH;
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible = career.summary.length > MAX_EXPANDED_SUMMARY_LENGTH;
  return (
    <View className="gap-2 pb-5">
      <View className="flex-row flex-wrap gap-1.5">
        <Tag label={CATEGORY_LABELS[career.category]} {...CATEGORY_STYLES[career.category]} />
        <OutlookTag outlook={career.growthOutlook} />
      </View>
      <Text role="heading" variant={isTitleSmall ? 'title' : 'display'}>
        {career.title}
      </Text>
      <Text
        color="secondary"
        numberOfLines={isCollapsible && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
      >
        {career.summary}
      </Text>
      {isCollapsible && (
        <TextButton
          label={isExpanded ? 'Show less' : 'Read more'}
          color="primary"
          className="-my-3 self-start"
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </View>
  );
}
