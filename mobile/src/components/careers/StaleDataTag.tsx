import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { isDataStale } from '../../domain/careerFigures';
import type { CareerProfile } from '../../generated/api';
import { Tag } from '../ui';

/** Renders nothing while the figures of every profile are current. */
export function StaleDataTag({ profiles }: { profiles: CareerProfile[] }): ReactElement | null {
  if (!profiles.some(({ dataAsOf }) => isDataStale(dataAsOf, new Date()))) return null;
  return (
    <View className="flex-row">
      <Tag label="Figures may be outdated" tint="orange" icon={TriangleAlert} />
    </View>
  );
}
