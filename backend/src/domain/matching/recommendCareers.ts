import type { CareerCategory } from '../../schemas/careerEnums.ts';
import type { CareerRecord } from '../../schemas/catalog.ts';
import { limitNameSchema, type LimitName } from '../../schemas/fit.ts';
import { assessFit, type FitAssessment } from './assessFit.ts';
import { isSuggestible } from './isSuggestible.ts';
import { listBrokenLimitNames } from './limits.ts';
import type { CareerEntry, MatchingIndex } from './matchingIndex.ts';
import { computeRankScore, RANKING_WEIGHTS } from './rankScore.ts';
import { selectVaried } from './selectVaried.ts';
import { estimateTraining, getTotalMonths } from './training.ts';
import type { UserProfile } from './userProfile.ts';

interface RecommendationOptions {
  limit: number;
  /** Missing or empty means every category. */
  categories?: CareerCategory[];
  /** A further condition, applied before ranking. */
  isEligible?(career: CareerRecord, trainingMonths: number): boolean;
  /** A whole number. Careers of a higher priority come first, whatever their rank score. */
  getPriority?(entry: CareerEntry): number;
}

interface RecommendationResult {
  recommendations: { career: CareerRecord; assessment: FitAssessment }[];
  /** False when no interest, trait or experience is known; limits and dislikes still apply. */
  isPersonalized: boolean;
  /** The limits to relax when they leave no career; otherwise empty. */
  blockingLimits: LimitName[];
}

/** Exceeds any difference between two rank scores. */
const PRIORITY_WEIGHT = 10;

/** Each limit that is the only obstacle to some career, else those that every career breaks. */
function findBlockingLimits(brokenLimitsByCareer: LimitName[][]): LimitName[] {
  const minCount = Math.min(...brokenLimitsByCareer.map(({ length }) => length));
  return limitNameSchema.options.filter((name) =>
    brokenLimitsByCareer.some((names) => names.length === minCount && names.includes(name)),
  );
}

export function recommendCareers(
  index: MatchingIndex,
  profile: UserProfile,
  { limit, categories = [], isEligible = () => true, getPriority = () => 0 }: RecommendationOptions,
): RecommendationResult {
  const options = index.entries
    .filter(({ career }) => categories.length === 0 || categories.includes(career.category))
    .filter((entry) => isSuggestible(profile, entry))
    .map((entry) => {
      const training = estimateTraining(index, profile, entry);
      const brokenLimits = listBrokenLimitNames(profile, entry.career, getTotalMonths(training));
      return { entry, training, brokenLimits };
    })
    .filter(({ entry, training }) => isEligible(entry.career, getTotalMonths(training)));
  const candidates = options
    .filter(({ brokenLimits }) => brokenLimits.length === 0)
    .map(({ entry, training }) => ({
      entry,
      rankScore: computeRankScore(profile, entry, training) + PRIORITY_WEIGHT * getPriority(entry),
      leadingInterest: profile.interestMatch.leadingTopics[entry.careerIndex] ?? null,
    }));
  const varietyWeight = RANKING_WEIGHTS[profile.basis].variety;
  return {
    recommendations: selectVaried(candidates, limit, varietyWeight).map(({ career }) => ({
      career,
      assessment: assessFit(index, profile, career),
    })),
    isPersonalized: profile.basis !== 'none',
    blockingLimits:
      candidates.length > 0
        ? []
        : findBlockingLimits(options.map(({ brokenLimits }) => brokenLimits)),
  };
}
