import { router } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { BlockingLimitsCard } from '../../components/careers/browse/BlockingLimitsCard';
import { CarouselCard } from '../../components/careers/browse/CarouselCard';
import { CATEGORY_STYLES } from '../../components/careers/categoryStyles';
import { SectionHeader, Skeleton, SkeletonBlock, TextButton } from '../../components/ui';
import { formatMedianLabel } from '../../domain/careerFigures';
import { formatSalary } from '../../domain/salary';
import type { Recommendation, Region } from '../../generated/api';
import { useVisibleRecommendations } from '../../hooks/useVisibleRecommendations';
import { useAccount } from '../../queries/account';
import { getTintColors } from '../../theme/colors';
import { SectionStatus } from '../shared/SectionStatus';
import { openCareer } from './careerNavigation';
import { SaveCareerButton } from './SaveCareerButton';

const MAX_CARD_COUNT = 6;
const MAX_CARD_REASON_COUNT = 2;

const SKELETON = (
  <Skeleton className="flex-row gap-2.5">
    <SkeletonBlock className="h-40 w-60 rounded-card" />
    <SkeletonBlock className="-mr-gutter h-40 flex-1 rounded-l-card" />
  </Skeleton>
);

function renderCard({ career, reasons }: Recommendation, userRegion: Region | null): ReactElement {
  const { icon, tint } = CATEGORY_STYLES[career.category];
  return (
    <CarouselCard
      key={career.id}
      icon={icon}
      tint={tint}
      title={career.title}
      description={reasons.slice(0, MAX_CARD_REASON_COUNT).join(' · ')}
      figure={formatSalary(career, { isCompact: true })}
      figureLabel={formatMedianLabel(career.region, userRegion)}
      onPress={() => openCareer(career.id)}
      action={
        <SaveCareerButton career={career} variant="plain" color={getTintColors(tint).foreground} />
      }
    />
  );
}

export function ForYouSection(): ReactElement {
  const { recommendations, recommendationsQuery } = useVisibleRecommendations();
  const userRegion = useAccount().data?.region ?? null;
  const { data } = recommendationsQuery;
  return (
    <>
      <SectionHeader
        isFirst
        title="For you"
        action={
          recommendations.length > 0 && (
            <TextButton label="See all" onPress={() => router.navigate('/for-you')} />
          )
        }
      />
      <SectionStatus query={recommendationsQuery} subject="your suggestions" skeleton={SKELETON} />
      {data && data.blockingLimits.length > 0 && (
        <BlockingLimitsCard
          limitNames={data.blockingLimits}
          onEdit={() => router.navigate('/profile')}
        />
      )}
      {data?.blockingLimits.length === 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          className="-mx-gutter"
          contentContainerClassName="gap-2.5 px-gutter"
        >
          {!data.isPersonalized && (
            <CarouselCard
              icon={Sparkles}
              tint="lime"
              title="Take the interest quiz"
              description="Get suggestions that fit you"
              figure="3 minutes"
              figureLabel="to finish"
              onPress={() => router.navigate('/quiz')}
            />
          )}
          {recommendations.slice(0, MAX_CARD_COUNT).map((item) => renderCard(item, userRegion))}
        </ScrollView>
      )}
    </>
  );
}
