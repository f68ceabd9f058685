import type { CareerRecord } from '../../schemas/catalog.ts';
import type { BrokenLimit, FitBreakdown, FitFactor } from '../../schemas/fit.ts';
import { explainEducation } from './factors/education.ts';
import { explainExperience } from './factors/experience.ts';
import type { Explanation } from './factors/explanation.ts';
import { explainInterests, isDisliked } from './factors/interests.ts';
import { explainPersonality } from './factors/personality.ts';
import { combineFactors, scoreFactors } from './factorScores.ts';
import { describeSalaryLimit, describeTrainingLimit, listBrokenLimitNames } from './limits.ts';
import { listMarketReasons } from './market.ts';
import { requireEntry, type MatchingIndex } from './matchingIndex.ts';
import { describeSalaryCut } from './salaryCut.ts';
import { toWholePercent } from './scores.ts';
import { estimateTraining, getTotalMonths } from './training.ts';
import type { UserProfile } from './userProfile.ts';

export interface FitAssessment extends FitBreakdown {
  /** A whole number from 0 to 100; 50 when nothing is known. */
  estimatedScore: number;
  /** One to three short phrases; about the job market when no fact speaks for the career. */
  reasons: string[];
  brokenLimits: BrokenLimit[];
  /** One sentence, when the career's median is far below that of the user's own. */
  salaryCut: string | null;
  isDisliked: boolean;
  trainingMonths: number;
}

type Explanations = Record<FitFactor['name'], Explanation>;

const FACTOR_NAMES = ['interests', 'personality', 'experience', 'education'] as const;
const MAX_REASON_COUNT = 3;
const BROKEN_LIMIT_WEIGHT = 0.8;
/** Keeps a disliked career a Low fit, however well the user is prepared for it. */
const MAX_DISLIKED_FIT = 0.35;

/** Up to two interests come first, so that experience or personality keeps a slot. */
function listPersonalReasons({ interests, experience, personality }: Explanations): string[] {
  const otherReasons = [...experience.reasons, ...personality.reasons];
  const interestCount = otherReasons.length > 0 ? MAX_REASON_COUNT - 1 : MAX_REASON_COUNT;
  return [...interests.reasons.slice(0, interestCount), ...otherReasons].slice(0, MAX_REASON_COUNT);
}

export function assessFit(
  index: MatchingIndex,
  profile: UserProfile,
  career: CareerRecord,
): FitAssessment {
  const entry = requireEntry(index, career);
  const training = estimateTraining(index, profile, entry);
  const trainingMonths = getTotalMonths(training);
  const scores = scoreFactors(profile, entry, training);
  const explanations: Explanations = {
    interests: explainInterests(profile, entry),
    personality: explainPersonality(profile, entry),
    experience: explainExperience(profile, entry),
    education: explainEducation(profile, entry, training),
  };
  const { interests, personality, experience, education } = explanations;
  const personalReasons = listPersonalReasons(explanations);
  const brokenLimits = listBrokenLimitNames(profile, career, trainingMonths).map((name) => ({
    name,
    description:
      name === 'minSalary'
        ? describeSalaryLimit(profile, career)
        : describeTrainingLimit(profile, trainingMonths),
  }));
  const fit = combineFactors(scores) * BROKEN_LIMIT_WEIGHT ** brokenLimits.length;
  const isCareerDisliked = isDisliked(profile, entry);
  const salaryCut = describeSalaryCut(profile, career);
  return {
    factors: FACTOR_NAMES.map((name) => {
      const score = scores[name];
      return score === null
        ? { name, score, evidence: null }
        : { name, score: toWholePercent(score), evidence: explanations[name].evidence };
    }),
    mainGap: interests.gap ?? experience.gap ?? education.gap ?? salaryCut ?? personality.gap,
    factCount: FACTOR_NAMES.reduce((sum, name) => sum + explanations[name].factCount, 0),
    estimatedScore: toWholePercent(isCareerDisliked ? Math.min(fit, MAX_DISLIKED_FIT) : fit),
    reasons:
      personalReasons.length > 0 ? personalReasons : listMarketReasons(career, profile.region),
    brokenLimits,
    salaryCut,
    isDisliked: isCareerDisliked,
    trainingMonths,
  };
}
