import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { InterestChart } from '../../components/quiz/InterestChart';
import { TopInterestTypes } from '../../components/quiz/TopInterestTypes';
import {
  Button,
  ErrorState,
  ListGroup,
  ListRow,
  ListSkeleton,
  PageIntro,
  ScreenScrollView,
  SectionHeader,
  StackScreen,
  TextButton,
  useAnnouncement,
  useGoBack,
} from '../../components/ui';
import { getErrorMessage } from '../../domain/errorMessages';
import { formatTopTypes } from '../../domain/interestScores';
import { useIsOnboarding } from '../../hooks/useIsOnboarding';
import { useIsOnline } from '../../hooks/useIsOnline';
import { QuizMatches } from './QuizMatches';
import type { QuizResultState } from './useQuizResult';

export function QuizResult({
  scores,
  isSaved,
  submittedAt,
  saveError,
  retrySave,
  retakeQuiz,
}: QuizResultState): ReactElement {
  const isOnline = useIsOnline();
  const isOnboarding = useIsOnboarding();
  const goBack = useGoBack();
  const isSaving = !isSaved && isOnline && !saveError;
  const title = formatTopTypes(scores);
  useAnnouncement(`Your result: ${title}`);

  return (
    <StackScreen
      title="Your interests"
      isOffline={!isOnline}
      footer={
        <View className="flex-row flex-wrap gap-2">
          <Button
            label="Retake"
            variant="secondary"
            className="grow"
            isDisabled={!isSaved}
            onPress={retakeQuiz}
          />
          <Button label="Done" className="grow" isLoading={isSaving} onPress={goBack} />
        </View>
      }
    >
      <ScreenScrollView>
        <PageIntro title={title} description="This is a starting point, not a validated test." />
        {isOnline && saveError && (
          <ErrorState
            title="Couldn’t save your result"
            message={`${getErrorMessage(saveError)} Your answers are kept on this phone.`}
            className="mb-6"
            onRetry={retrySave}
          />
        )}
        {!isOnline && !isSaved && (
          <ListGroup className="mb-6">
            <ListRow
              icon={CloudOff}
              title="Not saved yet"
              subtitle="Your answers are kept on this phone. Open the quiz when you’re back online to save them."
            />
          </ListGroup>
        )}
        <View className="gap-5">
          <InterestChart scores={scores} />
          <TopInterestTypes scores={scores} />
        </View>
        {(isSaved || isSaving) && (
          <SectionHeader
            title="Careers that match"
            subtitle={
              isOnboarding
                ? 'You can explore them once you’re set up.'
                : 'Based on all you’ve shared.'
            }
            action={
              !isOnboarding && (
                <TextButton label="See all" onPress={() => router.navigate('/for-you')} />
              )
            }
          />
        )}
        {isSaving && <ListSkeleton />}
        {isSaved && <QuizMatches submittedAt={submittedAt} />}
      </ScreenScrollView>
    </StackScreen>
  );
}
