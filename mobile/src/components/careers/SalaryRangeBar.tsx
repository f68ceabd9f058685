import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getRangePosition } from '../../domain/salaryScale';
import type { SalaryRange } from '../../generated/api';

interface SalaryRangeBarProps {
  range: SalaryRange;
  /** Every range on the same scale, including `range`. */
  scaleRanges?: SalaryRange[];
}

/** Decorative: the text beside it states the same figures. */
export function SalaryRangeBar({
  range,
  scaleRanges = [range],
}: SalaryRangeBarProps): ReactElement {
  const { low, median, high } = getRangePosition(range, scaleRanges);
  return (
    <View aria-hidden className="h-5 justify-center">
      <View className="h-3 rounded-full bg-border">
        <View
          className="absolute h-3 rounded-full bg-accent"
          style={{ left: `${low}%`, width: `${high - low}%` }}
        />
      </View>
      <View
        className="absolute -ml-[3px] h-5 w-1.5 rounded-full border border-surface bg-primary"
        style={{ left: `${median}%` }}
      />
    </View>
  );
}
