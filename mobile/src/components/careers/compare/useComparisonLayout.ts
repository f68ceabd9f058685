import { useWindowDimensions } from 'react-native';
import type { CareerSummary } from '../../../generated/api';
import { sizes } from '../../../theme/layout';
import { typeScale } from '../../../theme/typography';

/** `wide` and `narrow` give each career a column; `stacked` gives it a line in every row. */
export type ComparisonLayout = 'wide' | 'narrow' | 'stacked';

/** Equals the `px-4` class of ComparisonRow and ComparisonHeader. */
const ROW_PADDING = 16;

/** The style of the view that holds one child for each career. */
export const CONTAINER_STYLES = {
  wide: { flexDirection: 'row', gap: 24 },
  narrow: { flexDirection: 'row', gap: 12 },
  stacked: { flexDirection: 'column', gap: 8 },
} as const;

/** The mean character width of a wide word in Inter, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.57;
/** A column must also fit the longest word of any value. */
const LONGEST_VALUE_WORD = 'registration';

/** The width under which a word of `text` would break. */
export function estimateMinWidth(text: string, fontSize: number): number {
  const wordLengths = text.split(/[ -]/).map(({ length }) => length);
  return Math.max(...wordLengths) * CHARACTER_WIDTH_RATIO * fontSize;
}

/** Selects the widest layout in which no word breaks at this screen width and text size. */
export function useComparisonLayout(careers: CareerSummary[]): ComparisonLayout {
  const { width, fontScale } = useWindowDimensions();
  const rowWidth = width - 2 * (sizes.gutter + ROW_PADDING);
  const text = [LONGEST_VALUE_WORD, ...careers.map(({ title }) => title)].join(' ');

  function canFitColumns(gap: number, fontSize: number): boolean {
    return (rowWidth + gap) / careers.length - gap >= estimateMinWidth(text, fontSize * fontScale);
  }

  if (canFitColumns(CONTAINER_STYLES.wide.gap, typeScale.heading.fontSize)) return 'wide';
  if (canFitColumns(CONTAINER_STYLES.narrow.gap, typeScale.small.fontSize)) return 'narrow';
  return 'stacked';
}
