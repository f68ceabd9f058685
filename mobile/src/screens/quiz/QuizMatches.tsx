import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { BlockingLimitsCard } from '../../components/careers/browse/BlockingLimitsCard';
import { CareerRow } from '../../components/careers/CareerRow';
import { ListGroup } from '../../components/ui';
import { useIsOnboarding } from '../../hooks/useIsOnboarding';
import { useRecommendations } from '../../queries/recommendations';
import { SectionStatus } from '../shared/SectionStatus';

const MAX_MATCH_COUNT = 5;

/** Recommendations fetched before `submittedAt` do not reflect the scores, so they stay hidden. */
export function QuizMatches({ submittedAt }: { submittedAt: number }): ReactElement {
  const isOnboarding = useIsOnboarding();
  const query = useRecommendations();
  const data = query.dataUpdatedAt >= submittedAt ? query.data : undefined;
  return (
    <>
      <SectionStatus query={{ ...query, data }} subject="your matches" />
      <ListGroup>
        {data?.items.slice(0, MAX_MATCH_COUNT).map(({ career }) => (
          <CareerRow
            key={career.id}
            career={career}
            onPress={isOnboarding ? undefined : () => router.navigate(`/career/${career.id}`)}
          />
        ))}
      </ListGroup>
      {data && data.blockingLimits.length > 0 && (
        <BlockingLimitsCard
          limitNames={data.blockingLimits}
          onEdit={() => router.dismissTo('/profile')}
        />
      )}
    </>
  );
}
