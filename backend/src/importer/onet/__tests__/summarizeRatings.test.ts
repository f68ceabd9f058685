import { describe, expect, it } from 'vitest';
import {
  computeInterestScores,
  selectInterestAreas,
  selectKnowledgeAreas,
  selectSkills,
  selectWorkStyles,
} from '../summarizeRatings.ts';

function buildRatings(valuesByName, meanValue = 1) {
  return Object.entries(valuesByName).map(([name, value]) => ({ name, value, meanValue }));
}

describe('computeInterestScores', () => {
  it('returns null when an interest type is not rated', () => {
    expect(computeInterestScores(buildRatings({ Realistic: 7, Social: 2 }))).toBeNull();
  });
});

describe('selectInterestAreas', () => {
  it('returns the five highest areas in order', () => {
    const ratings = buildRatings({
      Law: 4.1,
      Music: 7,
      Sales: 5,
      Media: 6,
      Finance: 4.5,
      Politics: 4.2,
    });

    expect(selectInterestAreas(ratings)).toEqual([
      'Music',
      'Media',
      'Sales',
      'Finance',
      'Politics',
    ]);
  });

  it('accepts moderate areas only among the leading three', () => {
    const ratings = buildRatings({ Music: 7, Media: 3.9, Sales: 3.8, Law: 3.7 });

    expect(selectInterestAreas(ratings)).toEqual(['Music', 'Media', 'Sales']);
  });

  it('omits a low area even when it is second', () => {
    expect(selectInterestAreas(buildRatings({ Music: 7, Law: 1.8 }))).toEqual(['Music']);
  });
});

describe('selectWorkStyles', () => {
  it('ranks a distinctive style above a higher one that every career has', () => {
    const ratings = [
      ...buildRatings({ Dependability: 2.7 }, 2.5),
      ...buildRatings({ Empathy: 2.2 }, 0.8),
    ];

    expect(selectWorkStyles(ratings)).toEqual(['Empathy', 'Dependability']);
  });
});

describe('selectSkills', () => {
  it('omits a rare skill of little importance', () => {
    expect(selectSkills(buildRatings({ Programming: 2.2, Writing: 3 }))).toEqual(['Writing']);
  });
});

describe('selectKnowledgeAreas', () => {
  it('omits an area that matters less than in the average career', () => {
    const ratings = [
      ...buildRatings({ 'English Language': 3.4 }, 3.6),
      ...buildRatings({ Physics: 3.2 }, 2),
    ];

    expect(selectKnowledgeAreas(ratings)).toEqual(['Physics']);
  });

  it('returns at most four areas', () => {
    const ratings = buildRatings({
      Physics: 3,
      Design: 5,
      Biology: 4.5,
      Chemistry: 4,
      Geography: 3.5,
    });

    expect(selectKnowledgeAreas(ratings)).toEqual(['Design', 'Biology', 'Chemistry', 'Geography']);
  });
});
