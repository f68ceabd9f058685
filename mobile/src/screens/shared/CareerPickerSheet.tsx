import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { CareerRow } from '../../components/careers/CareerRow';
import {
  EmptyState,
  OfflineNotice,
  QueryStatus,
  SearchField,
  Sheet,
  SheetList,
  type SheetControlProps,
} from '../../components/ui';
import type { CareerSummary } from '../../generated/api';
import { useCareerSearch } from '../../hooks/useCareerSearch';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useVisibleRecommendations } from '../../hooks/useVisibleRecommendations';
import { useAccount } from '../../queries/account';
import { loadNextPage } from '../../queries/pagination';
import { useSavedCareers } from '../../queries/savedCareers';

interface CareerPickerSheetProps extends SheetControlProps {
  title: string;
  excludedCareerIds?: string[];
  /** Runs after `onClose`. */
  onSelect: (career: CareerSummary) => void;
}

function CareerList({
  title,
  excludedCareerIds = [],
  onSelect,
  onClose,
}: Omit<CareerPickerSheetProps, 'isOpen'>): ReactElement {
  const [text, setText] = useState('');
  const isOnline = useIsOnline();
  const { hasQuery, careers, careersQuery } = useCareerSearch(text, { isQueryRequired: true });
  const currentCareer = useAccount().data?.currentCareer;
  const savedCareers = useSavedCareers().data?.map(({ career }) => career) ?? [];
  const { recommendations } = useVisibleRecommendations();
  const listedIds = [currentCareer, ...savedCareers].map((career) => career?.id);
  const recommendedCareers = recommendations
    .map(({ career }) => career)
    .filter(({ id }) => !listedIds.includes(id));

  const sections = hasQuery
    ? [{ title: 'Best matches', data: careers ?? [] }]
    : [
        { title: 'Your current job', data: currentCareer ? [currentCareer] : [] },
        { title: 'Saved', data: savedCareers.filter(({ id }) => id !== currentCareer?.id) },
        { title: 'For you', data: recommendedCareers },
      ];

  function renderEmptyState(): ReactElement {
    if (!hasQuery) {
      return (
        <EmptyState
          icon={Search}
          title="Search for a career"
          message="Try a job title, like nurse or electrician."
        />
      );
    }
    if (!careers) return <QueryStatus query={careersQuery} subject="careers" />;
    return (
      <EmptyState
        icon={SearchX}
        tint="neutral"
        title="No careers found"
        message={
          isOnline
            ? 'Try another name for the job.'
            : 'Offline, you can only search careers you’ve already seen.'
        }
      />
    );
  }

  return (
    <SheetList
      title={title}
      toolbar={
        <>
          <SearchField label="Search careers" value={text} onChangeText={setText} />
          {!isOnline && <OfflineNotice />}
        </>
      }
      sections={sections.map((section) => ({
        ...section,
        data: section.data.filter(({ id }) => !excludedCareerIds.includes(id)),
      }))}
      getKey={(career) => career.id}
      renderRow={(career) => (
        <CareerRow
          career={career}
          onPress={() => {
            onClose();
            onSelect(career);
          }}
        />
      )}
      emptyState={renderEmptyState()}
      onEndReached={hasQuery ? () => loadNextPage(careersQuery) : undefined}
    />
  );
}

export function CareerPickerSheet({ isOpen, ...listProps }: CareerPickerSheetProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} onClose={listProps.onClose} isFullHeight>
      <CareerList {...listProps} />
    </Sheet>
  );
}
