import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatSalaryRange } from '../../../domain/careerFigures';
import { getRegionName, isUsState } from '../../../domain/regions';
import { formatDollars, SALARY_PERIOD_LABELS } from '../../../domain/salary';
import { listComparableRanges } from '../../../domain/salaryScale';
import type { CareerSummary } from '../../../generated/api';
import { Text } from '../../ui';
import { SalaryRangeBar } from '../SalaryRangeBar';
import { ComparisonRow, type ComparisonProps } from './ComparisonRow';
import { ComparisonValue } from './ComparisonValue';

const MIXED_PERIOD_NOTE =
  'Hourly pay can’t be compared with a yearly salary, because that work is rarely full-time.';

export function SalaryComparisonRow({ careers, layout }: ComparisonProps): ReactElement {
  const regionNames = [...new Set(careers.map(({ region }) => getRegionName(region)))];
  const hasOneRegion = regionNames.length === 1;
  const periods = new Set(careers.map(({ salaryPeriod }) => salaryPeriod));

  function renderMedian(career: CareerSummary): ReactElement {
    const qualifiers = [
      career.topCodedFigures.includes('median') && 'or more',
      periods.has('hour') && SALARY_PERIOD_LABELS[career.salaryPeriod],
      !hasOneRegion && `in ${isUsState(career.region) ? getRegionName(career.region) : 'the US'}`,
    ];
    return (
      <ComparisonValue
        isEmphasized
        layout={layout}
        careerTitle={career.title}
        value={formatDollars(career.salaryMedian, career.salaryPeriod)}
        caption={qualifiers.filter(Boolean).join(' ')}
      />
    );
  }

  function renderRange(career: CareerSummary): ReactElement {
    const scaleRanges = listComparableRanges(career, careers);
    return (
      <View className="gap-0.5">
        {scaleRanges.length > 1 && <SalaryRangeBar range={career} scaleRanges={scaleRanges} />}
        <Text variant="caption" color="secondary">
          {formatSalaryRange(career)}
        </Text>
      </View>
    );
  }

  return (
    <ComparisonRow
      careers={careers}
      layout={layout}
      label={hasOneRegion ? `Median salary, ${regionNames[0]}` : 'Median salary'}
      renderValue={renderMedian}
      renderDetail={renderRange}
      note={periods.size > 1 ? MIXED_PERIOD_NOTE : undefined}
    />
  );
}
