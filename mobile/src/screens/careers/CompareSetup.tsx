import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { CareerRow } from '../../components/careers/CareerRow';
import { Icon, ListGroup, ScreenScrollView, SectionHeader, Text } from '../../components/ui';
import {
  isCareerProfile,
  listLinkedCareers,
  removeDuplicateCareers,
} from '../../domain/careerProfiles';
import type { CareerSummary } from '../../generated/api';
import { useVisibleRecommendations } from '../../hooks/useVisibleRecommendations';
import { useAccount } from '../../queries/account';
import { useSavedCareers } from '../../queries/savedCareers';

const MAX_CANDIDATE_COUNT = 8;

interface CompareSetupProps {
  /** The one career selected so far, if any. */
  career: CareerSummary | undefined;
  onAdd: (career: CareerSummary) => void;
  onOpenMenu: (career: CareerSummary) => void;
}

/** Compare with fewer than two careers: likely ones to add with one tap. */
export function CompareSetup({ career, onAdd, onOpenMenu }: CompareSetupProps): ReactElement {
  const currentCareer = useAccount().data?.currentCareer;
  const savedCareers = useSavedCareers().data ?? [];
  const { recommendations } = useVisibleRecommendations();
  const candidates = removeDuplicateCareers([
    ...(currentCareer ? [currentCareer] : []),
    ...(career && isCareerProfile(career) ? listLinkedCareers(career) : []),
    ...[...savedCareers, ...recommendations].map((item) => item.career),
  ])
    .filter(({ id }) => id !== career?.id)
    .slice(0, MAX_CANDIDATE_COUNT);

  return (
    <ScreenScrollView>
      <Text role="heading" variant="title">
        {career ? 'Add one more career' : 'Pick two or three careers'}
      </Text>
      <Text color="secondary" className="mt-1">
        See their salary, growth, education and your fit side by side.
      </Text>
      {career && (
        <ListGroup className="mt-4">
          <CareerRow
            career={career}
            aria-label={`${career.title}, options`}
            trailing={<Icon icon={ChevronDown} size="button" color="secondary" />}
            onPress={() => onOpenMenu(career)}
          />
        </ListGroup>
      )}
      {candidates.length > 0 && <SectionHeader variant="label" title="Suggestions" />}
      <ListGroup>
        {candidates.map((candidate) => (
          <CareerRow
            key={candidate.id}
            career={candidate}
            aria-label={`Add ${candidate.title}`}
            trailing={<Icon icon={Plus} size="button" />}
            onPress={() => onAdd(candidate)}
          />
        ))}
      </ListGroup>
    </ScreenScrollView>
  );
}
