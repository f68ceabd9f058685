import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { buildCareerSummary } from '../../../../../test/fixtures';
import { useComparisonLayout } from '../useComparisonLayout';

test.each([
  ['wide', ['Nurse', 'Actor'], 390, 1],
  ['narrow', ['Nurse', 'Actor', 'Chef'], 390, 1],
  ['stacked', ['Nurse', 'Actor', 'Chef'], 320, 1],
  ['stacked', ['Nurse', 'Actor', 'Neuropsychologist'], 390, 1],
  ['stacked', ['Nurse', 'Actor'], 390, 2],
])(
  'selects the %s layout for %j at width %d and font scale %d',
  (expected, titles, width, fontScale) => {
    Dimensions.set({ window: { width, fontScale, height: 844, scale: 2 } });
    const careers = titles.map((title) => buildCareerSummary({ title }));

    const { result } = renderHook(() => useComparisonLayout(careers));

    expect(result.current).toBe(expected);
  },
);
