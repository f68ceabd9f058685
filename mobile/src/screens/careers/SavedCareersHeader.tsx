import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactElement } from 'react';
import { CareerChoiceSheet } from '../../components/careers/CareerChoiceSheet';
import { ListGroup, ListRow, ListSkeleton, SectionHeader, TextButton } from '../../components/ui';
import { MAX_COMPARED_CAREER_COUNT, MIN_COMPARED_CAREER_COUNT } from '../../domain/comparison';
import { useSheets } from '../../hooks/useSheets';
import { useSavedCareers } from '../../queries/savedCareers';
import { SectionStatus } from '../shared/SectionStatus';
import { openComparison } from './careerNavigation';

/** The heading of the saved careers, with Compare, and their loading, error and empty states. */
export function SavedCareersHeader(): ReactElement {
  const savedCareersQuery = useSavedCareers();
  const { data } = savedCareersQuery;
  const careers = data?.map(({ career }) => career) ?? [];
  const { openSheet, getSheetProps } = useSheets<'choice'>();

  function compareCareers(): void {
    if (careers.length > MAX_COMPARED_CAREER_COUNT) openSheet('choice');
    else openComparison(careers.map(({ id }) => id));
  }

  return (
    <>
      <SectionHeader
        title="Saved"
        action={<TextButton label="Compare" onPress={compareCareers} />}
      />
      <SectionStatus
        query={savedCareersQuery}
        subject="your saved careers"
        skeleton={<ListSkeleton rowCount={1} />}
      />
      {data?.length === 0 && (
        <ListGroup>
          <ListRow icon={Bookmark} subtitle="Bookmark a career to keep it here." />
        </ListGroup>
      )}
      <CareerChoiceSheet
        {...getSheetProps('choice')}
        description="Choose two or three saved careers."
        careers={careers}
        minCount={MIN_COMPARED_CAREER_COUNT}
        maxCount={MAX_COMPARED_CAREER_COUNT}
        onConfirm={openComparison}
      />
    </>
  );
}
