import { useWindowDimensions } from 'react-native';
import type { CareerSummary } from '../../../generated/api';
import { sizes } from '../../../theme/layout';
import { typeScale } from '../../../theme/typography';

/** `wide` and `narrow` give each career a column; `stacked` gives it a line in every row. */
export type ComparisonLayout = 'wide' | 'narrow' | 'stacked';

// These equal the `px-4` and `gap-3` classes of ComparisonRow.
const ROW_PADDING = 16;
const COLUMN_GAP = 12;

/** The mean width of a character of Inter, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.54;
/** The length of the longest value that must stay on one line, "Not required". */
const MIN_COLUMN_CHARACTER_COUNT = 12;

/** Selects the widest layout in which no word breaks at this screen width and text size. */
export function useComparisonLayout(careers: CareerSummary[]): ComparisonLayout {
  const { width, fontScale } = useWindowDimensions();
  const rowWidth = width - 2 * (sizes.gutter + ROW_PADDING);
  const columnWidth = (rowWidth + COLUMN_GAP) / careers.length - COLUMN_GAP;
  const wordLengths = careers.flatMap(({ title }) =>
    title.split(/[ -]/).map(({ length }) => length),
  );
  const characterCount = Math.max(MIN_COLUMN_CHARACTER_COUNT, ...wordLengths);
  const maxFontSize = columnWidth / (characterCount * CHARACTER_WIDTH_RATIO * fontScale);

  if (maxFontSize >= typeScale.heading.fontSize) return 'wide';
  return maxFontSize >= typeScale.small.fontSize ? 'narrow' : 'stacked';
}
