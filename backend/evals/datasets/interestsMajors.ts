import { z } from 'zod';
import type { Catalog } from '../../src/domain/careers/catalog.ts';
import { recommendCareers } from '../../src/domain/matching/recommendCareers.ts';
import { buildUserProfile } from '../../src/domain/matching/userProfile.ts';
import { createTypedFactContent } from '../../src/domain/memory/typedFacts.ts';
import {
  interestScoresSchema,
  interestTypeSchema,
  type InterestScores,
} from '../../src/schemas/careerEnums.ts';
import type { CareerRecord } from '../../src/schemas/catalog.ts';
import { formatShare, hasExpectedCareer, readDataset, type Measurement } from './dataset.ts';

const RECOMMENDATION_COUNT = 10;
/** Each score of the dataset is the sum of eight answers from 1 to 5. */
const MIN_SCORE_SUM = 8;
const MAX_SCORE_SUM = 40;

const scoreSchema = z
  .number()
  .transform((sum) => Math.round((100 * (sum - MIN_SCORE_SUM)) / (MAX_SCORE_SUM - MIN_SCORE_SUM)));
const personSchema = z.object({
  scores: z.record(interestTypeSchema, scoreSchema).pipe(interestScoresSchema),
  cipCode: z.string(),
});
const majorSchema = z.object({ cipCode: z.string(), socCodes: z.array(z.string()) });

function recommendForGraduate({ matchingIndex }: Catalog, scores: InterestScores): CareerRecord[] {
  const profile = buildUserProfile(matchingIndex, [
    createTypedFactContent({ attribute: 'educationLevel', value: 'bachelor' }),
    createTypedFactContent({ attribute: 'interestScores', value: scores }),
  ]);
  const { recommendations } = recommendCareers(matchingIndex, profile, {
    limit: RECOMMENDATION_COUNT,
  });
  return recommendations.map(({ career }) => career);
}

/** A hit is a career linked to the person's real major among those recommended from their scores. */
export async function evaluateInterestsMajors(
  directory: string,
  catalog: Catalog,
): Promise<Measurement[]> {
  const people = await readDataset(directory, 'interests-majors.jsonl', personSchema);
  const majors = await readDataset(directory, 'cip-to-soc.jsonl', majorSchema);
  const rows = people.map(({ scores, cipCode }) => {
    const major = majors.find((candidate) => candidate.cipCode === cipCode);
    if (!major) throw new Error(`cipCode must be in cip-to-soc.jsonl; received ${cipCode}`);
    return { careers: recommendForGraduate(catalog, scores), socCodes: major.socCodes };
  });
  const hitCount = rows.filter(({ careers, socCodes }) =>
    hasExpectedCareer(careers, socCodes),
  ).length;
  // Pairing every list with every major gives the mean over all shuffles, with no random seed.
  const shuffledHitCount = rows
    .map(
      ({ careers }) => rows.filter(({ socCodes }) => hasExpectedCareer(careers, socCodes)).length,
    )
    .reduce((sum, pairCount) => sum + pairCount / rows.length, 0);
  const distinctCareers = new Set(rows.flatMap(({ careers }) => careers));
  return [
    {
      name: 'Career linked to the major in the first ten',
      value: formatShare(hitCount, rows.length),
    },
    {
      name: 'The same with majors shuffled',
      value: formatShare(Math.round(shuffledHitCount), rows.length),
    },
    { name: 'Distinct careers recommended', value: String(distinctCareers.size) },
  ];
}
