import { buildSalaryRange } from '../../../test/fixtures';
import { getRangePosition, listComparableRanges } from '../salaryScale';

const lowerRange = buildSalaryRange({
  salaryLow: 20_000,
  salaryMedian: 30_000,
  salaryHigh: 60_000,
});
const higherRange = buildSalaryRange({
  salaryLow: 60_000,
  salaryMedian: 80_000,
  salaryHigh: 100_000,
});

test('spreads a single range between the margins', () => {
  expect(getRangePosition(lowerRange, [lowerRange])).toEqual({ low: 10, median: 30, high: 90 });
});

test('gives an amount one position in every range of a scale', () => {
  const ranges = [lowerRange, higherRange];

  expect(ranges.map((range) => getRangePosition(range, ranges))).toEqual([
    { low: 10, median: 20, high: 50 },
    { low: 50, median: 70, high: 90 },
  ]);
});

test('gives a fully top-coded range a visible width at the end of the bar', () => {
  const range = buildSalaryRange({
    salaryLow: 239_200,
    salaryMedian: 239_200,
    salaryHigh: 239_200,
    topCodedFigures: ['low', 'median', 'high'],
  });

  expect(getRangePosition(range, [range])).toEqual({ low: 90, median: 90, high: 100 });
});

test('keeps an hourly range off the scale of yearly ranges', () => {
  const ranges = [lowerRange, buildSalaryRange({ salaryPeriod: 'hour' }), higherRange];

  expect(listComparableRanges(lowerRange, ranges)).toEqual([lowerRange, higherRange]);
});
