import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatSalaryCitation, listSalaryNotes } from '../../../domain/careerFigures';
import type { CareerProfile } from '../../../generated/api';
import { Icon, Text } from '../../ui';
import { StaleDataTag } from '../StaleDataTag';

export function SalaryNotes({ profile }: { profile: CareerProfile }): ReactElement {
  return (
    <>
      <StaleDataTag profiles={[profile]} />
      {listSalaryNotes(profile).map((note) => (
        <View key={note} className="flex-row gap-2">
          <Icon icon={Info} size="inline" color="secondary" />
          <Text variant="caption" className="flex-1">
            {note}
          </Text>
        </View>
      ))}
      <Text variant="caption" color="secondary">
        {formatSalaryCitation(profile)}
      </Text>
    </>
  );
}
