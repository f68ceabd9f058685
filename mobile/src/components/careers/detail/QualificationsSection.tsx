import type { LucideIcon } from 'lucide-react-native';
import Award from 'lucide-react-native/icons/award';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Briefcase from 'lucide-react-native/icons/briefcase';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import type { Requirement } from '../../../generated/api';
import { ListGroup, ListRow, SectionHeader } from '../../ui';

const REQUIREMENT_ICONS: Record<Requirement['kind'], LucideIcon> = {
  education: GraduationCap,
  license: BadgeCheck,
  certification: Award,
  experience: Briefcase,
  training: Wrench,
};

export function QualificationsSection({
  requirements,
}: {
  requirements: Requirement[];
}): ReactElement {
  return (
    <>
      <SectionHeader title="Qualifications" />
      <ListGroup>
        {requirements.map(({ kind, title, detail }) => (
          <ListRow
            key={title}
            accessible
            icon={REQUIREMENT_ICONS[kind]}
            title={title}
            subtitle={detail}
          />
        ))}
      </ListGroup>
    </>
  );
}
