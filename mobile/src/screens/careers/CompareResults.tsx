import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ComparisonFit } from '../../components/careers/compare/ComparisonFit';
import { ComparisonSkeleton } from '../../components/careers/compare/ComparisonSkeleton';
import { ComparisonTable } from '../../components/careers/compare/ComparisonTable';
import { StickyColumnTitles } from '../../components/careers/compare/StickyColumnTitles';
import { useScrollTracking } from '../../components/careers/ScrollFade';
import { QueryStatus, ScreenScrollView } from '../../components/ui';
import { MIN_COMPARED_CAREER_COUNT } from '../../domain/comparison';
import { buildFitRequest } from '../../domain/messageRequests';
import type { CareerSummary } from '../../generated/api';
import type { Comparison } from '../../hooks/useComparison';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useStartConversation } from '../../hooks/useStartConversation';
import { SectionStatus } from '../shared/SectionStatus';

interface CompareResultsProps extends Pick<Comparison, 'careers' | 'profilesQuery'> {
  onOpenMenu: (career: CareerSummary) => void;
}

export function CompareResults({
  careers,
  profilesQuery,
  onOpenMenu,
}: CompareResultsProps): ReactElement {
  const isOnline = useIsOnline();
  const { startConversation, isStarting } = useStartConversation();
  const { scrollOffset, scrollProps } = useScrollTracking();

  if (careers.length < MIN_COMPARED_CAREER_COUNT) {
    return (
      <ScreenScrollView>
        <QueryStatus
          query={profilesQuery}
          subject="these careers"
          skeleton={<ComparisonSkeleton />}
        />
      </ScreenScrollView>
    );
  }
  return (
    <>
      <ScreenScrollView onRefresh={profilesQuery.refetch} {...scrollProps}>
        <View className="gap-4">
          {(profilesQuery.error || profilesQuery.isPaused) && (
            <SectionStatus query={profilesQuery} subject="all the details" />
          )}
          <ComparisonTable
            careers={careers}
            isLoading={profilesQuery.isFetching}
            onOpenMenu={onOpenMenu}
            renderFit={(profile, layout) => (
              <ComparisonFit
                profile={profile}
                layout={layout}
                isCheckDisabled={!isOnline || isStarting}
                onCheck={() =>
                  void startConversation({
                    counselorId: profile.counselorId,
                    message: buildFitRequest(profile),
                  })
                }
              />
            )}
          />
        </View>
      </ScreenScrollView>
      <StickyColumnTitles careers={careers} scrollOffset={scrollOffset} />
    </>
  );
}
