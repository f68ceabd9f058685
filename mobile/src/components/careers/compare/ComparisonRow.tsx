import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { CareerSummary } from '../../../generated/api';
import { typeScale } from '../../../theme/typography';
import { Text } from '../../ui';
import { CONTAINER_STYLES, estimateMinWidth, type ComparisonLayout } from './useComparisonLayout';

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

/** The value moves under the title when a word of the title would otherwise break. */
function StackedLine({ title, children }: { title: string; children: ReactNode }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const wordWidth = estimateMinWidth(title, typeScale.small.fontSize * fontScale);
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-3">
      <Text
        aria-hidden
        variant="small"
        color="secondary"
        numberOfLines={3}
        className="flex-1"
        style={{ minWidth: Math.min(wordWidth, width / 2) }}
      >
        {title}
      </Text>
      {children}
    </View>
  );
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
      <View style={CONTAINER_STYLES[layout]}>
        {careers.map((career) => (
          <View key={career.id} className={isStacked ? 'gap-1' : 'flex-1 justify-between gap-1'}>
            {isStacked ? (
              <StackedLine title={career.title}>{renderValue(career)}</StackedLine>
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
