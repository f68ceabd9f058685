import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { BrokenLimit } from '../../generated/api';
import { Icon, Text } from '../ui';

export function BrokenLimits({ limits }: { limits: BrokenLimit[] }): ReactElement | null {
  if (limits.length === 0) return null;
  return (
    <View className="gap-1.5 rounded-tile bg-orangeTint px-3 py-2.5">
      {limits.map(({ name, description }) => (
        <View key={name} className="flex-row gap-2">
          <View className="pt-0.5">
            <Icon icon={TriangleAlert} size="inline" color="orangeText" />
          </View>
          <Text variant="small" color="orangeText" className="flex-1">
            {description}
          </Text>
        </View>
      ))}
    </View>
  );
}
