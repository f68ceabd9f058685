import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { educationLevelSchema, interestTypeSchema } from '../../../schemas/careerEnums.ts';
import { fitBreakdownSchema } from '../../../schemas/fit.ts';
import { ageBandSchema, factCategorySchema } from '../../../schemas/memory.ts';
import { recommendCareers } from '../recommendCareers.ts';
import { buildUserProfile } from '../userProfile.ts';
import {
  assessCareer,
  bundledIndex,
  careers,
  createFacts,
  getRecommendations,
  INTEREST_TAGS,
  listCareers,
  listTitles,
  TRAIT_TAGS,
} from './fixtures.ts';

const titleArbitrary = fc.constantFrom(...careers.map(({ title }) => title));
const userArbitrary = fc.record(
  {
    interests: fc.subarray(INTEREST_TAGS, { maxLength: 5 }),
    personality: fc.subarray(TRAIT_TAGS, { maxLength: 4 }),
    goals: fc.subarray(['wants to lead people', 'wants to become a nurse']),
    skills: fc.subarray(['good with spreadsheets', 'bad at writing']),
    experience: fc.subarray(['store manager, 15 years', 'Welder, 2 years', 'studied biology']),
    dislikes: fc.subarray(['hates sales', 'dislikes blood']),
    currentJobTitle: titleArbitrary,
    educationLevel: fc.constantFrom(...educationLevelSchema.options),
    minSalary: fc.integer({ min: 20_000, max: 130_000 }),
    maxTrainingMonths: fc.integer({ min: 0, max: 100 }),
    interestScores: fc.record(
      Object.fromEntries(interestTypeSchema.options.map((type) => [type, fc.nat(100)])),
    ),
  },
  { requiredKeys: [] },
);

function assertProperty(...propertyArguments) {
  fc.assert(fc.property(...propertyArguments), { seed: 6, numRuns: 100 });
}

describe('matching properties', () => {
  it('changes no rank or factor with age band, gender or family', () => {
    const textsArbitrary = fc.subarray([
      'is a woman',
      'is a man',
      'nonbinary',
      'father of three kids',
    ]);
    assertProperty(
      userArbitrary,
      fc.constantFrom(...ageBandSchema.options),
      textsArbitrary,
      (user, ageBand, demographics) => {
        expect(getRecommendations({ ...user, ageBand, demographics })).toEqual(
          getRecommendations(user),
        );
      },
    );
  });

  it('returns the same result for the same facts in reverse order', () => {
    assertProperty(userArbitrary, (user) => {
      const profile = buildUserProfile(bundledIndex, createFacts(user).toReversed());

      expect(recommendCareers(bundledIndex, profile, { limit: 10 })).toEqual(
        getRecommendations(user),
      );
    });
  });

  it('gives a career the same assessment in a list and on its own', () => {
    assertProperty(userArbitrary, (user) => {
      for (const { career, assessment } of getRecommendations(user, { limit: 3 }).recommendations) {
        expect(assessCareer(user, career.title)).toEqual(assessment);
      }
    });
  });

  it('returns no career that breaks a limit or is disliked', () => {
    assertProperty(userArbitrary, (user) => {
      for (const { career, assessment } of getRecommendations(user, { limit: 30 })
        .recommendations) {
        expect(career.figures.salary.median).toBeGreaterThanOrEqual(user.minSalary ?? 0);
        expect(assessment.trainingMonths).toBeLessThanOrEqual(user.maxTrainingMonths ?? Infinity);
        expect(assessment.isDisliked).toBe(false);
      }
    });
  });

  it('returns a shorter list as a prefix of a longer one', () => {
    assertProperty(userArbitrary, fc.nat(20), (user, limit) => {
      expect(listTitles(user, { limit })).toEqual(listTitles(user, { limit: 30 }).slice(0, limit));
    });
  });

  it('returns one career per BLS row', () => {
    assertProperty(userArbitrary, (user) => {
      const blsCodes = listCareers(user, { limit: 50 }).map(({ figures }) => figures.blsCode);

      expect(new Set(blsCodes).size).toBe(blsCodes.length);
    });
  });

  it('returns a valid assessment with one to three reasons for any fact text', () => {
    const categoryArbitrary = fc.constantFrom(...factCategorySchema.options);
    const textArbitrary = fc.string({ unit: 'grapheme', maxLength: 200 });
    assertProperty(
      userArbitrary,
      categoryArbitrary,
      textArbitrary,
      titleArbitrary,
      (user, category, text, title) => {
        const assessment = assessCareer({ ...user, [category]: [text] }, title);

        expect(fitBreakdownSchema.safeParse(assessment).error).toBeUndefined();
        expect(assessment.estimatedScore).toSatisfy(
          (score) => Number.isInteger(score) && score >= 0 && score <= 100,
        );
        expect([1, 2, 3]).toContain(assessment.reasons.length);
      },
    );
  });
});
