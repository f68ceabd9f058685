import { describe, expect, it } from 'vitest';
import { findRegionCode, REGION_NAMES } from '../regions.ts';

describe('findRegionCode', () => {
  it.each([
    [' OHIO ', 'US-OH'],
    ['Georgia', 'US-GA'],
    ['Puerto Rico', 'US-PR'],
    ['the United States', 'US'],
    ['Scotland', 'GB'],
    ['Atlantis', null],
  ])('maps %j to %j', (name, expectedCode) => {
    expect(findRegionCode(name)).toBe(expectedCode);
  });
});

describe('REGION_NAMES', () => {
  it('holds the 50 states, the District of Columbia and three territories', () => {
    expect(Object.keys(REGION_NAMES).filter((code) => code.startsWith('US-'))).toHaveLength(54);
  });
});
