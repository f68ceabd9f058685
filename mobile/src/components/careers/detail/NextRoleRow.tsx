import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatSalaryDifference } from '../../../domain/careerFigures';
import type { NextRole } from '../../../generated/api';
import { ListRow, Tag, useIsCompact } from '../../ui';

function DifferenceTag({
  nextRole: { career, salaryDifference },
}: {
  nextRole: NextRole;
}): ReactElement {
  if (salaryDifference === null) {
    return (
      <Tag tint="blue" label={career.salaryPeriod === 'hour' ? 'Hourly pay' : 'Yearly salary'} />
    );
  }
  if (salaryDifference === 0) return <Tag tint="blue" label="No change" />;
  return (
    <Tag
      tint={salaryDifference > 0 ? 'green' : 'orange'}
      label={formatSalaryDifference(salaryDifference, career.salaryPeriod)}
    />
  );
}

interface NextRoleRowProps {
  nextRole: NextRole;
  onPress: () => void;
}

export function NextRoleRow({ nextRole, onPress }: NextRoleRowProps): ReactElement {
  const isCompact = useIsCompact();
  const tag = <DifferenceTag nextRole={nextRole} />;
  return (
    <ListRow
      title={nextRole.career.title}
      subtitle={nextRole.additionalRequirement}
      trailing={!isCompact && tag}
      onPress={onPress}
    >
      {isCompact && <View className="mt-1 flex-row">{tag}</View>}
    </ListRow>
  );
}
