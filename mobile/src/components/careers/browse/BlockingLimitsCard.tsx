import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { LimitName } from '../../../generated/api';
import { Button, Card, Icon, Text } from '../../ui';

const LIMIT_ADVICE: Record<LimitName, string> = {
  minSalary: 'lower your minimum salary',
  maxTrainingMonths: 'allow more time for training',
};

interface BlockingLimitsCardProps {
  limitNames: LimitName[];
  onEdit: () => void;
}

export function BlockingLimitsCard({ limitNames, onEdit }: BlockingLimitsCardProps): ReactElement {
  const advice = limitNames.map((name) => LIMIT_ADVICE[name]).join(', ');
  return (
    <Card tint="orange" className="gap-3">
      <View className="flex-row gap-3">
        <Icon icon={SlidersHorizontal} color="orangeText" />
        <View className="flex-1">
          <Text weight="semibold">No career fits your limits</Text>
          <Text variant="small" color="orangeText">
            To get suggestions, {limitNames.length > 1 ? `${advice}, or both` : advice}.
          </Text>
        </View>
      </View>
      <Button label="Change in Profile" variant="surface" size="small" onPress={onEdit} />
    </Card>
  );
}
