import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View, type ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { CATEGORY_LABELS } from '../../../domain/careerLabels';
import { careerCategoryValues, type CareerCategory } from '../../../generated/api';
import { sizes } from '../../../theme/layout';
import { Chip, ChipGroup } from '../../ui';

const LEADING_CATEGORIES: CareerCategory[] = [
  'healthcare',
  'technology',
  'skilled_trades',
  'business_finance',
];
const CATEGORIES = [...new Set([...LEADING_CATEGORIES, ...careerCategoryValues])];

/** The distance from the screen's edge to the selected chip, which shows the preceding chip. */
const SELECTED_CHIP_INSET = 2 * sizes.touch;

interface CategoryChipsProps {
  selectedCategory: CareerCategory | undefined;
  onSelect: (category: CareerCategory | undefined) => void;
}

export function CategoryChips({ selectedCategory, onSelect }: CategoryChipsProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const [chipOffsets, setChipOffsets] = useState<Partial<Record<CareerCategory, number>>>({});
  const selectedOffset = (selectedCategory && chipOffsets[selectedCategory]) ?? 0;

  // A link can select a category whose chip is off the screen.
  useEffect(() => {
    const x = Math.max(0, selectedOffset - SELECTED_CHIP_INSET);
    scrollRef.current?.scrollTo({ x, animated: !isMotionReduced });
  }, [selectedOffset, isMotionReduced]);

  return (
    <ChipGroup label="Category" layout="scroll" scrollRef={scrollRef}>
      <Chip
        variant="filter"
        label="All"
        isSelected={!selectedCategory}
        onPress={() => onSelect(undefined)}
      />
      {CATEGORIES.map((category) => (
        <View
          key={category}
          onLayout={({ nativeEvent: { layout } }) =>
            setChipOffsets((offsets) => ({ ...offsets, [category]: layout.x }))
          }
        >
          <Chip
            variant="filter"
            label={CATEGORY_LABELS[category]}
            isSelected={category === selectedCategory}
            onPress={() => onSelect(category === selectedCategory ? undefined : category)}
          />
        </View>
      ))}
    </ChipGroup>
  );
}
