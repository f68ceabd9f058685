import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatMedianLabel } from '../../domain/careerFigures';
import { EDUCATION_LABELS } from '../../domain/careerLabels';
import { formatSalary } from '../../domain/salary';
import type { CareerSummary, Region } from '../../generated/api';
import { Tag } from '../ui';
import { OutlookTag } from './OutlookTag';

interface CareerTagsProps {
  career: CareerSummary;
  userRegion: Region | null;
}

/** The salary, outlook and education of a career card. */
export function CareerTags({ career, userRegion }: CareerTagsProps): ReactElement {
  const salary = formatSalary(career, { isCompact: true });
  return (
    <View className="flex-row flex-wrap gap-1.5">
      <Tag label={`${salary} ${formatMedianLabel(career.region, userRegion)}`} />
      <OutlookTag outlook={career.growthOutlook} />
      <Tag label={EDUCATION_LABELS[career.educationLevel].short} />
    </View>
  );
}
