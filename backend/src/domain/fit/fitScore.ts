import type { FitFactor, FitLabel, LabeledFitScore } from '../../schemas/fit.ts';

const MIN_MODERATE_SCORE = 40;
const MIN_STRONG_SCORE = 70;

/** The model's score, with the factor scores that the model was given. */
interface FitScore {
  fitScore: number;
  factorScores: (number | null)[];
}

export interface StoredFitScore extends FitScore {
  careerId: string;
}

export function getFitLabel(fitScore: number): FitLabel {
  if (fitScore >= MIN_STRONG_SCORE) return 'Strong';
  return fitScore >= MIN_MODERATE_SCORE ? 'Moderate' : 'Low';
}

export function createFitScore(estimate: number, factors: FitFactor[]): FitScore {
  return {
    fitScore: Math.min(100, Math.max(0, Math.round(estimate))),
    factorScores: factors.map((factor) => factor.score),
  };
}

/** The career's stored score, unless its factors have changed since. */
export function findCurrentFitScore(
  storedScores: StoredFitScore[],
  careerId: string,
  factors: FitFactor[],
): StoredFitScore | undefined {
  return storedScores.find(
    (stored) =>
      stored.careerId === careerId &&
      factors.every((factor, index) => factor.score === stored.factorScores[index]),
  );
}

export function describeFitScore({ fitScore, factorScores }: FitScore): LabeledFitScore {
  return {
    fitScore,
    fitLabel: getFitLabel(fitScore),
    isFirstGuess: factorScores.every((score) => score === null),
  };
}
