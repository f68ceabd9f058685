import type { FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { CareerRow } from '../../components/careers/CareerRow';
import {
  ListGroupItem,
  NextPageStatus,
  ScreenList,
  SectionHeader,
  TextButton,
} from '../../components/ui';
import type { CareerSummary } from '../../generated/api';
import { useCareers } from '../../queries/careers';
import { loadNextPage } from '../../queries/pagination';
import { useRecommendations } from '../../queries/recommendations';
import { useSavedCareers } from '../../queries/savedCareers';
import { SectionStatus } from '../shared/SectionStatus';
import { openCareer } from './careerNavigation';
import { ForYouSection } from './ForYouSection';
import { SavedCareersHeader } from './SavedCareersHeader';

const COLLAPSED_SAVED_CAREER_COUNT = 4;

interface CareerItem {
  type: 'career';
  key: string;
  career: CareerSummary;
  index: number;
  count: number;
}

/** Separates the saved careers from all careers. */
const SEPARATOR_ITEM = { type: 'separator', key: 'separator' } as const;

type ListItem = CareerItem | typeof SEPARATOR_ITEM;

function createItems(section: string, careers: CareerSummary[]): CareerItem[] {
  return careers.map((career, index) => ({
    type: 'career',
    key: `${section}:${career.id}`,
    career,
    index,
    count: careers.length,
  }));
}

/** The Careers tab without a search or filter: For you, Saved and All careers. */
export function CareerOverviewList(): ReactElement {
  const listRef = useRef<FlashListRef<ListItem>>(null);
  useScrollToTop(listRef);
  const careersQuery = useCareers({});
  const recommendationsQuery = useRecommendations();
  const savedCareersQuery = useSavedCareers();
  const [isExpanded, setIsExpanded] = useState(false);

  const savedCareers = savedCareersQuery.data?.map(({ career }) => career) ?? [];
  const visibleSavedCount = isExpanded ? savedCareers.length : COLLAPSED_SAVED_CAREER_COUNT;
  const items = [
    ...createItems('saved', savedCareers.slice(0, visibleSavedCount)),
    SEPARATOR_ITEM,
    ...createItems('all', careersQuery.data ?? []),
  ];

  function renderItem({ item }: { item: ListItem }): ReactElement {
    if (item.type === 'career') {
      return (
        <ListGroupItem index={item.index} count={item.count}>
          <CareerRow career={item.career} onPress={() => openCareer(item.career.id)} />
        </ListGroupItem>
      );
    }
    return (
      <>
        {savedCareers.length > COLLAPSED_SAVED_CAREER_COUNT && (
          <TextButton
            label={isExpanded ? 'Show fewer' : `Show all ${savedCareers.length} saved`}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
        <SectionHeader title="All careers" />
        {!careersQuery.isFetchNextPageError && (
          <SectionStatus query={careersQuery} subject="careers" />
        )}
      </>
    );
  }

  return (
    <ScreenList
      ref={listRef}
      data={items}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={renderItem}
      onRefresh={() =>
        Promise.all([
          careersQuery.refetch(),
          recommendationsQuery.refetch(),
          savedCareersQuery.refetch(),
        ])
      }
      onEndReached={() => loadNextPage(careersQuery)}
      ListHeaderComponent={
        <>
          <ForYouSection />
          <SavedCareersHeader />
        </>
      }
      ListFooterComponent={<NextPageStatus query={careersQuery} />}
    />
  );
}
