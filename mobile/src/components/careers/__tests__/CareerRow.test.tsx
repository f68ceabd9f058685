import { render, screen } from '@testing-library/react-native';
import { buildCareerSummary } from '../../../../test/fixtures';
import { CareerRow } from '../CareerRow';

test.each([
  ['US', '$83K · Bachelor’s'],
  ['US-OH', '$83K (OH) · Bachelor’s'],
])('describes a salary for %s as "%s"', (region, expectedText) => {
  render(<CareerRow career={buildCareerSummary({ region, salaryMedian: 82_510 })} />);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('shows the growth outlook', () => {
  render(<CareerRow career={buildCareerSummary({ growthOutlook: 'fast_growing' })} />);

  expect(screen.getByText('Fast growing')).toBeOnTheScreen();
});
