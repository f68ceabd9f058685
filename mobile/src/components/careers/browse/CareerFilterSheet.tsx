import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EDUCATION_LABELS, OUTLOOK_LABELS, SORT_LABELS } from '../../../domain/careerLabels';
import { countActiveFilters, type SheetFilters } from '../../../domain/careerSearch';
import { formatThousands } from '../../../domain/salary';
import {
  careerSortValues,
  educationLevelValues,
  growthOutlookValues,
} from '../../../generated/api';
import {
  Button,
  Chip,
  ChipGroup,
  SectionHeader,
  Sheet,
  SheetContent,
  type SheetControlProps,
} from '../../ui';

const MIN_SALARIES = [40_000, 60_000, 80_000, 100_000, 150_000];
/** The highest level excludes no career. */
const MAX_EDUCATION_LEVELS = educationLevelValues.slice(0, -1);
const OUTLOOKS = [...growthOutlookValues].reverse();
const SORTS = careerSortValues.filter((sort) => sort !== 'relevance');

interface FilterGroupProps<Value> {
  title: string;
  /** The label of the chip that selects `undefined`. */
  defaultLabel?: string;
  values: readonly Value[];
  getLabel: (value: Value) => string;
  selectedValue: Value | undefined;
  onSelect: (value: Value | undefined) => void;
}

function FilterGroup<Value>({
  title,
  defaultLabel = 'Any',
  values,
  getLabel,
  selectedValue,
  onSelect,
}: FilterGroupProps<Value>): ReactElement {
  return (
    <View>
      <SectionHeader variant="label" title={title} isFirst />
      <ChipGroup label={title}>
        {[undefined, ...values].map((value) => (
          <Chip
            key={String(value)}
            variant="filter"
            label={value === undefined ? defaultLabel : getLabel(value)}
            isSelected={value === selectedValue}
            onPress={() => onSelect(value)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

interface CareerFilterSheetProps extends SheetControlProps {
  filters: SheetFilters;
  /** Runs on every choice, so dismissing the sheet loses none. */
  onChange: (filters: SheetFilters) => void;
}

export function CareerFilterSheet({
  isOpen,
  onClose,
  filters,
  onChange,
}: CareerFilterSheetProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <SheetContent
        title="Filter and sort"
        footer={
          <View className="flex-row flex-wrap gap-2">
            <Button
              label="Reset"
              variant="secondary"
              className="grow"
              isDisabled={countActiveFilters(filters) === 0}
              onPress={() => onChange({})}
            />
            <Button label="Show careers" className="grow" onPress={onClose} />
          </View>
        }
      >
        <View className="gap-4">
          <FilterGroup
            title="Median salary"
            values={MIN_SALARIES}
            getLabel={(amount) => `${formatThousands(amount)}+`}
            selectedValue={filters.minSalary}
            onSelect={(minSalary) => onChange({ ...filters, minSalary })}
          />
          <FilterGroup
            title="Education needed, at most"
            values={MAX_EDUCATION_LEVELS}
            getLabel={(level) => EDUCATION_LABELS[level].short}
            selectedValue={filters.maxEducationLevel}
            onSelect={(maxEducationLevel) => onChange({ ...filters, maxEducationLevel })}
          />
          <FilterGroup
            title="Growth outlook"
            values={OUTLOOKS}
            getLabel={(outlook) => OUTLOOK_LABELS[outlook]}
            selectedValue={filters.growthOutlook}
            onSelect={(growthOutlook) => onChange({ ...filters, growthOutlook })}
          />
          <FilterGroup
            title="Sort by"
            defaultLabel={SORT_LABELS.relevance}
            values={SORTS}
            getLabel={(sort) => SORT_LABELS[sort]}
            selectedValue={filters.sort}
            onSelect={(sort) => onChange({ ...filters, sort })}
          />
        </View>
      </SheetContent>
    </Sheet>
  );
}
