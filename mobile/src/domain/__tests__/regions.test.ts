import { regionValues } from '../../generated/api';
import { searchRegions } from '../regions';

test.each([
  [' new  YORK ', 'US-NY'],
  ['tx', 'US-TX'],
  ['U.S.A.', 'US'],
  ['uk', 'GB'],
  ['turkiye', 'TR'],
  ['México', 'MX'],
])('finds "%s" as %s', (query, expectedRegion) => {
  expect(searchRegions(regionValues, query)).toContain(expectedRegion);
});

test('sorts regions by name instead of by code', () => {
  expect(searchRegions(['CH', 'DE', 'FR'], '')).toEqual(['FR', 'DE', 'CH']);
});
