import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { formatDollars, formatSalary, SALARY_PERIOD_LABELS } from '../../../domain/salary';
import type { SalaryRange } from '../../../generated/api';
import { Card, Text, useIsCompact } from '../../ui';
import { SalaryRangeBar } from '../SalaryRangeBar';

interface SalaryCardProps {
  range: SalaryRange;
  /** Names `range.region`, and may let the user change it. */
  regionControl: ReactNode;
  /** Shown under the figures. */
  children: ReactNode;
}

export function SalaryCard({ range, regionControl, children }: SalaryCardProps): ReactElement {
  const { salaryMedian, salaryPeriod, topCodedFigures } = range;
  const captionSeparator = useIsCompact() ? '\n' : ' ';
  return (
    <Card>
      <View className="-mt-1 min-h-touch flex-row flex-wrap-reverse content-center items-center justify-between gap-2">
        <Text role="heading" variant="small" color="secondary">
          {salaryPeriod === 'hour' ? 'Median pay' : 'Median salary'}
        </Text>
        {regionControl}
      </View>
      <View accessible className="flex-row flex-wrap items-baseline gap-x-1.5">
        <Text variant="display">{formatDollars(salaryMedian, salaryPeriod)}</Text>
        <Text variant="small" color="secondary">
          {topCodedFigures.includes('median') && 'or more '}
          {SALARY_PERIOD_LABELS[salaryPeriod]}
        </Text>
      </View>
      <View className="mb-2 mt-3">
        <SalaryRangeBar range={range} />
      </View>
      <View className="flex-row justify-between gap-4">
        <View accessible className="shrink">
          <Text variant="small" weight="semibold">
            {formatSalary(range, { figure: 'low' })}
          </Text>
          <Text variant="caption" color="secondary">
            Low{captionSeparator}(10% earn less)
          </Text>
        </View>
        <View accessible className="shrink">
          <Text variant="small" weight="semibold" className="text-right">
            {formatSalary(range, { figure: 'high' })}
          </Text>
          <Text variant="caption" color="secondary" className="text-right">
            High{captionSeparator}(10% earn more)
          </Text>
        </View>
      </View>
      <View className="mt-3 gap-2 border-t border-border pt-3">{children}</View>
    </Card>
  );
}
