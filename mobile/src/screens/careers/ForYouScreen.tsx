import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BlockingLimitsCard } from '../../components/careers/browse/BlockingLimitsCard';
import { RecommendationCard } from '../../components/careers/browse/RecommendationCard';
import {
  IconTile,
  ListGroup,
  ListRow,
  QueryStatus,
  ScreenList,
  Skeleton,
  SkeletonBlock,
  StackScreen,
  Text,
} from '../../components/ui';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useVisibleRecommendations } from '../../hooks/useVisibleRecommendations';
import { useMemoryFacts } from '../../queries/memory';
import { openCareer } from './careerNavigation';
import { SaveCareerButton } from './SaveCareerButton';

const SKELETON = (
  <Skeleton className="gap-3">
    <SkeletonBlock className="h-16 rounded-group" />
    <SkeletonBlock className="h-52 rounded-card" />
    <SkeletonBlock className="h-52 rounded-card" />
  </Skeleton>
);

function QuizRow(): ReactElement {
  const hasQuizResult = useMemoryFacts().data?.some(
    ({ attribute }) => attribute === 'interestScores',
  );
  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon={Sparkles} />}
        title={hasQuizResult ? 'Retake the interest quiz' : 'Take the interest quiz'}
        subtitle="About 3 minutes"
        trailingIcon={ChevronRight}
        onPress={() => router.navigate('/quiz')}
      />
    </ListGroup>
  );
}

export function ForYouScreen(): ReactElement {
  const isOnline = useIsOnline();
  const { recommendations, recommendationsQuery, rejectCareer } = useVisibleRecommendations();
  const { data } = recommendationsQuery;
  return (
    <StackScreen title="For you" isOffline={!isOnline}>
      <ScreenList
        data={recommendations}
        keyExtractor={({ career }) => career.id}
        onRefresh={recommendationsQuery.refetch}
        ListHeaderComponent={
          <>
            <QueryStatus
              query={recommendationsQuery}
              subject="your suggestions"
              skeleton={SKELETON}
            />
            {data && (
              <View className="gap-3">
                {data.blockingLimits.length > 0 ? (
                  <BlockingLimitsCard
                    limitNames={data.blockingLimits}
                    onEdit={() => router.dismissTo('/profile')}
                  />
                ) : (
                  <Text color="secondary">
                    {data.isPersonalized
                      ? 'Picked from what you’ve told us, best first.'
                      : 'We don’t know you yet, so these are careers with good prospects for anyone.'}
                  </Text>
                )}
                <QuizRow />
              </View>
            )}
          </>
        }
        renderItem={({ item }) => (
          <View className="pt-3">
            <RecommendationCard
              recommendation={item}
              saveButton={<SaveCareerButton career={item.career} variant="plain" />}
              onPress={() => openCareer(item.career.id)}
              onReject={() => rejectCareer(item.career)}
              isRejectDisabled={!isOnline}
            />
          </View>
        )}
      />
    </StackScreen>
  );
}
