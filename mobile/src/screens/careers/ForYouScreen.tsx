import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BlockingLimitsCard } from '../../components/careers/browse/BlockingLimitsCard';
import { RecommendationCard } from '../../components/careers/browse/RecommendationCard';
import {
  ListGroup,
  QueryStatus,
  ScreenList,
  Skeleton,
  SkeletonBlock,
  StackScreen,
  Text,
} from '../../components/ui';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useVisibleRecommendations } from '../../hooks/useVisibleRecommendations';
import { useAccount } from '../../queries/account';
import { QuizRow } from '../quiz/QuizRow';
import { CareerCardActions } from '../shared/CareerCardActions';
import { openCareer } from './careerNavigation';

const SKELETON = (
  <Skeleton className="gap-3">
    <SkeletonBlock className="h-16 rounded-group" />
    <SkeletonBlock className="h-52 rounded-card" />
    <SkeletonBlock className="h-52 rounded-card" />
  </Skeleton>
);

export function ForYouScreen(): ReactElement {
  const isOnline = useIsOnline();
  const { recommendations, recommendationsQuery, rejectCareer } = useVisibleRecommendations();
  const userRegion = useAccount().data?.region ?? null;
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
                <ListGroup>
                  <QuizRow />
                </ListGroup>
              </View>
            )}
          </>
        }
        renderItem={({ item }) => (
          <View className="pt-3">
            <RecommendationCard
              recommendation={item}
              userRegion={userRegion}
              onOpen={() => openCareer(item.career.id)}
              actions={<CareerCardActions career={item.career} onReject={rejectCareer} />}
            />
          </View>
        )}
      />
    </StackScreen>
  );
}
