import { describe, expect, it } from 'vitest';
import { createFitScore, describeFitScore, findCurrentFitScore } from '../fitScore.ts';

function createFactors(scores) {
  return scores.map((score) => ({ score }));
}

describe('a fit score', () => {
  it.each([
    [-20, 0, 'Low'],
    [39.4, 39, 'Low'],
    [39.5, 40, 'Moderate'],
    [69, 69, 'Moderate'],
    [70, 70, 'Strong'],
    [250, 100, 'Strong'],
  ])('turns the estimate %d into %i, %s', (estimate, fitScore, fitLabel) => {
    expect(describeFitScore(createFitScore(estimate, []))).toMatchObject({ fitScore, fitLabel });
  });

  it.each([
    [true, [null, null, null, null]],
    [false, [null, 0, null, null]],
  ])('has isFirstGuess %s for the factor scores %j', (expectedValue, scores) => {
    const { isFirstGuess } = describeFitScore(createFitScore(50, createFactors(scores)));

    expect(isFirstGuess).toBe(expectedValue);
  });
});

describe('findCurrentFitScore', () => {
  const storedScore = { careerId: '29-1141.00', fitScore: 72, factorScores: [80, null, 40, null] };

  it('returns the stored score while its factors are unchanged', () => {
    const factors = createFactors([80, null, 40, null]);

    expect(findCurrentFitScore([storedScore], '29-1141.00', factors)).toBe(storedScore);
  });

  it.each([
    ['a changed factor', '29-1141.00', [81, null, 40, null]],
    ['a newly known factor', '29-1141.00', [80, 0, 40, null]],
    ['another career', '47-2111.00', [80, null, 40, null]],
  ])('returns nothing for %s', (_description, careerId, scores) => {
    expect(findCurrentFitScore([storedScore], careerId, createFactors(scores))).toBeUndefined();
  });
});
