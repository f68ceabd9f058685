import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CareerIntro } from '../../components/careers/detail/CareerIntro';
import { CareerSkeleton } from '../../components/careers/detail/CareerSkeleton';
import { FadingTitle } from '../../components/careers/detail/FadingTitle';
import { useScrollTracking } from '../../components/careers/ScrollFade';
import { QueryStatus, ScreenScrollView, StackScreen } from '../../components/ui';
import { isUnknownCareerError } from '../../domain/careerProfiles';
import { useIsOnline } from '../../hooks/useIsOnline';
import { findCachedCareer } from '../../queries/cachedCareers';
import { useCareer } from '../../queries/careers';
import { useSession } from '../../stores/sessionContext';
import { NotFoundScreen } from '../navigation/NotFoundScreen';
import { SectionStatus } from '../shared/SectionStatus';
import { CareerActions } from './CareerActions';
import { CareerSalary } from './CareerSalary';
import { CareerSections } from './CareerSections';
import { SaveCareerButton } from './SaveCareerButton';

export function CareerScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { queryClient } = useSession();
  const isOnline = useIsOnline();
  const { scrollOffset, scrollProps } = useScrollTracking();
  const profileQuery = useCareer(id);
  const profile = profileQuery.data;
  const summary = profile ? undefined : findCachedCareer(queryClient, id);
  const career = profile ?? summary;

  if (isUnknownCareerError(profileQuery.error)) return <NotFoundScreen />;
  return (
    <StackScreen
      center={career && <FadingTitle title={career.title} scrollOffset={scrollOffset} />}
      action={career && <SaveCareerButton career={career} variant="raised" />}
      footer={career && <CareerActions career={career} />}
      isOffline={!isOnline}
    >
      <ScreenScrollView onRefresh={profileQuery.refetch} {...scrollProps}>
        {!summary && (
          <QueryStatus
            query={profileQuery}
            subject="this career"
            skeleton={<CareerSkeleton hasSummary={false} />}
          />
        )}
        {career && <CareerIntro career={career} />}
        {career && <CareerSalary career={career} />}
        {summary && (
          <View className="pt-7">
            <SectionStatus
              query={profileQuery}
              subject="the details"
              skeleton={<CareerSkeleton hasSummary />}
            />
          </View>
        )}
        {profile && <CareerSections profile={profile} />}
      </ScreenScrollView>
    </StackScreen>
  );
}
