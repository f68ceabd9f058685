import Columns2 from 'lucide-react-native/icons/columns-2';
import type { ReactElement } from 'react';
import { CareerChoiceSheet } from '../../components/careers/CareerChoiceSheet';
import { NextRoleRow } from '../../components/careers/detail/NextRoleRow';
import { Button, ListGroup, SectionHeader } from '../../components/ui';
import { MAX_COMPARED_CAREER_COUNT, MIN_COMPARED_CAREER_COUNT } from '../../domain/comparison';
import type { CareerProfile } from '../../generated/api';
import { useSheets } from '../../hooks/useSheets';
import { openCareer, openComparison } from './careerNavigation';

/** The career itself is always part of the comparison. */
const MAX_COMPARED_ROLE_COUNT = MAX_COMPARED_CAREER_COUNT - 1;

export function NextRolesSection({ profile }: { profile: CareerProfile }): ReactElement {
  const { openSheet, getSheetProps } = useSheets<'choice'>();
  const careers = profile.nextRoles.map(({ career }) => career);

  function compareRoles(roleIds: string[]): void {
    openComparison([profile.id, ...roleIds]);
  }

  return (
    <>
      <SectionHeader title="Where it can lead" subtitle="With the change in US median salary" />
      <ListGroup>
        {profile.nextRoles.map((nextRole) => (
          <NextRoleRow
            key={nextRole.career.id}
            nextRole={nextRole}
            onPress={() => openCareer(nextRole.career.id)}
          />
        ))}
      </ListGroup>
      <Button
        label="Compare with this career"
        icon={Columns2}
        variant="secondary"
        size="small"
        className="mt-2"
        onPress={() =>
          careers.length > MAX_COMPARED_ROLE_COUNT
            ? openSheet('choice')
            : compareRoles(careers.map(({ id }) => id))
        }
      />
      <CareerChoiceSheet
        {...getSheetProps('choice')}
        description={`Choose one or two careers to see beside ${profile.title}.`}
        careers={careers}
        minCount={MIN_COMPARED_CAREER_COUNT - 1}
        maxCount={MAX_COMPARED_ROLE_COUNT}
        onConfirm={compareRoles}
      />
    </>
  );
}
