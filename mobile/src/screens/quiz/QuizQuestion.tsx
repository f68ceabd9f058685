import { useEffect, useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { ActivityCard } from '../../components/quiz/ActivityCard';
import { QUIZ_ACTIVITIES } from '../../components/quiz/quizActivities';
import { RatingOptions } from '../../components/quiz/RatingOptions';
import {
  ProgressBar,
  ScreenScrollView,
  StackScreen,
  Text,
  TextButton,
  useGoBack,
  useHardwareBack,
  useIsCompact,
} from '../../components/ui';
import { useSession } from '../../stores/sessionContext';
import { maxFontScale } from '../../theme/typography';

/** Long enough to see the selection, and to count a double tap as one answer. */
const ADVANCE_DELAY_MS = 220;
const MIN_REGULAR_HEIGHT = 790;

export function QuizQuestion(): ReactElement {
  const { ratings, activityIndex, rateActivity, showPreviousActivity } = useStore(
    useSession().stores.quizStore,
  );
  const goBack = useGoBack();
  const { height } = useWindowDimensions();
  const isCompact = useIsCompact() || height < MIN_REGULAR_HEIGHT;
  const activity = QUIZ_ACTIVITIES[activityIndex];

  const [pendingRating, setPendingRating] = useState<number | null>(null);
  useEffect(() => {
    if (pendingRating === null) return undefined;
    const timeoutId = setTimeout(() => {
      setPendingRating(null);
      rateActivity(pendingRating);
    }, ADVANCE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [pendingRating, rateActivity]);

  function handleBack(): void {
    setPendingRating(null);
    showPreviousActivity();
  }
  useHardwareBack(activityIndex > 0, handleBack);

  return (
    <StackScreen
      onBack={activityIndex > 0 ? handleBack : undefined}
      center={
        <ProgressBar label="Interest quiz" value={activityIndex + 1} max={QUIZ_ACTIVITIES.length} />
      }
      action={
        <Text
          weight="medium"
          color="secondary"
          maxFontSizeMultiplier={maxFontScale.fixedLayout}
          className="min-w-16 text-right"
        >
          {activityIndex + 1} of {QUIZ_ACTIVITIES.length}
        </Text>
      }
    >
      <ScreenScrollView>
        {activity && (
          <ActivityCard activity={activity} activityIndex={activityIndex} isCompact={isCompact} />
        )}
        <RatingOptions
          selectedRating={pendingRating ?? ratings[activityIndex]}
          isCompact={isCompact}
          onSelect={setPendingRating}
        />
        <TextButton label="Finish later" className="-mb-fade mt-1" onPress={goBack} />
      </ScreenScrollView>
    </StackScreen>
  );
}
