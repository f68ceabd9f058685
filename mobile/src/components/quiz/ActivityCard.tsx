import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getTintColors, type Tint } from '../../theme/colors';
import { Card, Icon, Text, useAnnouncement } from '../ui';
import type { QuizActivity } from './quizActivities';

// Five tints against six types, so a color never gives away the type of an activity.
const CARD_TINTS: Tint[] = ['lime', 'teal', 'orange', 'blue', 'pink'];

interface ActivityCardProps {
  activity: QuizActivity;
  activityIndex: number;
  isCompact: boolean;
}

/** Fills the free height, so the ratings under it keep their position between activities. */
export function ActivityCard({
  activity,
  activityIndex,
  isCompact,
}: ActivityCardProps): ReactElement {
  const tint = CARD_TINTS[activityIndex % CARD_TINTS.length] ?? 'lime';
  const color = getTintColors(tint).foreground;
  useAnnouncement(activity.text);
  return (
    <Card tint={tint} className="grow">
      <View className={isCompact ? 'grow justify-center gap-1' : 'grow gap-1 p-3'}>
        <View className={isCompact ? 'flex-row items-center gap-2' : 'grow justify-between gap-2'}>
          <Icon icon={activity.icon} size={isCompact ? 'regular' : 'large'} color={color} />
          <Text weight="medium" color={color} className="shrink">
            How would you like to…
          </Text>
        </View>
        <Text role="heading" variant={isCompact ? 'title' : 'display'}>
          {activity.text}
        </Text>
      </View>
    </Card>
  );
}
