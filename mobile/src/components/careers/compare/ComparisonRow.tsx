import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { CareerSummary } from '../../../generated/api';
import { Text } from '../../ui';
import type { ComparisonLayout } from './useComparisonLayout';

export interface ComparisonProps {
  careers: CareerSummary[];
  layout: ComparisonLayout;
}

interface ComparisonRowProps extends ComparisonProps {
  label: string;
  renderValue: (career: CareerSummary) => ReactNode;
  /** Content under the value, as wide as the career's column or line. */
  renderDetail?: (career: CareerSummary) => ReactNode;
  note?: string;
}

/** One attribute of every compared career. */
export function ComparisonRow({
  careers,
  layout,
  label,
  renderValue,
  renderDetail,
  note,
}: ComparisonRowProps): ReactElement {
  const isStacked = layout === 'stacked';
  return (
    <View className="gap-1.5 bg-fill px-4 py-3">
      {isStacked ? (
        <Text role="heading" variant="small" weight="semibold">
          {label}
        </Text>
      ) : (
        <Text role="heading" variant="caption" color="secondary">
          {label}
        </Text>
      )}
      <View className={isStacked ? 'gap-2' : 'flex-row gap-3'}>
        {careers.map((career) => (
          <View key={career.id} className={isStacked ? 'gap-1' : 'flex-1 justify-between gap-1'}>
            {isStacked ? (
              <View className="flex-row items-center justify-between gap-3">
                <Text aria-hidden variant="small" color="secondary" className="min-w-24 flex-1">
                  {career.title}
                </Text>
                <View className="shrink items-end">{renderValue(career)}</View>
              </View>
            ) : (
              renderValue(career)
            )}
            {renderDetail?.(career)}
          </View>
        ))}
      </View>
      {note ? (
        <Text variant="caption" color="secondary" className="mt-1">
          {note}
        </Text>
      ) : null}
    </View>
  );
}
