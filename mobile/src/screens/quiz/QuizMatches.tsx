import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { CareerRow } from '../../components/careers/CareerRow';
import { ListGroup, ListRow, QueryStatus } from '../../components/ui';
import { ATTRIBUTE_DETAILS } from '../../domain/factAttributes';
import type { LimitName } from '../../generated/api';
import { useIsOnboarding } from '../../hooks/useIsOnboarding';
import { useRecommendations } from '../../queries/recommendations';

const MAX_MATCH_COUNT = 5;

function describeEmptyMatches(blockingLimits: LimitName[]): string {
  const labels = blockingLimits.map((name) => ATTRIBUTE_DETAILS[name].label.toLowerCase());
  return `Change your ${labels.join(' or ') || 'dislikes'} in Profile to see more.`;
}

/** Recommendations fetched before `submittedAt` do not reflect the scores, so they stay hidden. */
export function QuizMatches({ submittedAt }: { submittedAt: number }): ReactElement {
  const isOnboarding = useIsOnboarding();
  const query = useRecommendations();
  const data = query.dataUpdatedAt >= submittedAt ? query.data : undefined;
  return (
    <>
      <QueryStatus query={{ ...query, data }} subject="your matches" />
      <ListGroup>
        {data?.items.slice(0, MAX_MATCH_COUNT).map(({ career }) => (
          <CareerRow
            key={career.id}
            career={career}
            onPress={isOnboarding ? undefined : () => router.navigate(`/career/${career.id}`)}
          />
        ))}
        {data?.items.length === 0 && (
          <ListRow
            title="Nothing fits your limits yet"
            subtitle={describeEmptyMatches(data.blockingLimits)}
          />
        )}
      </ListGroup>
    </>
  );
}
