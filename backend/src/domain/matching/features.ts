import { interestTypeSchema } from '../../schemas/careerEnums.ts';
import type { CareerRecord } from '../../schemas/catalog.ts';
import { scaleBetween } from './scores.ts';

type ElementKind = 'area' | 'knowledge' | 'skill' | 'style';

/**
 * A property that careers have to some degree. `area`, `knowledge`, `skill` and `style` take an
 * O*NET element name, `high` and `low` an interest type, `code` a prefix of the O*NET-SOC code,
 * and `term` a phrase of the careers' own text.
 */
type Feature =
  `${ElementKind | 'high' | 'low' | 'category' | 'code' | 'term'}:${string}` | 'deskWork';

export type FeatureWeights = Partial<Record<Feature, number>>;

/** A feature with its strength in one career, from 0 to 1. */
type FeatureStrength = [Feature, number];

export interface Posting {
  careerIndex: number;
  strength: number;
}

export type PostingIndex = Map<string, Posting[]>;

/** The strength that an O*NET element loses with each position down a career's list. */
const ELEMENT_RANK_DECAY = 0.14;
/** Major group, minor group, broad occupation (two lengths), occupation and O*NET specialty. */
const CODE_PREFIX_LENGTHS = [2, 4, 5, 6, 7, 10];
const LOW_INTEREST_SCORE = 20;
const MIDDLE_INTEREST_SCORE = 45;
const HIGH_INTEREST_SCORE = 85;

export function listElementFeatures(kind: ElementKind, names: string[]): FeatureStrength[] {
  return names.map((name, rank) => [`${kind}:${name}`, 1 - rank * ELEMENT_RANK_DECAY]);
}

/** The catalog has no work setting, so work that is neither hands-on nor social stands for it. */
function estimateDeskWork({ category, figures }: CareerRecord): number {
  if (category === 'technology' || category === 'office_support') return 1;
  const { realistic, social } = figures.interestScores;
  return scaleBetween(Math.max(realistic, social), HIGH_INTEREST_SCORE, LOW_INTEREST_SCORE);
}

export function listRatedFeatures(career: CareerRecord): FeatureStrength[] {
  const { interestAreas, knowledgeAreas, ratedSkills, workStyles, interestScores } = career.figures;
  return [
    ...listElementFeatures('area', interestAreas),
    ...listElementFeatures('knowledge', knowledgeAreas),
    ...listElementFeatures('skill', ratedSkills),
    ...listElementFeatures('style', workStyles),
    ...interestTypeSchema.options.flatMap((type): FeatureStrength[] => [
      [
        `high:${type}`,
        scaleBetween(interestScores[type], MIDDLE_INTEREST_SCORE, HIGH_INTEREST_SCORE),
      ],
      [
        `low:${type}`,
        scaleBetween(interestScores[type], MIDDLE_INTEREST_SCORE, LOW_INTEREST_SCORE),
      ],
    ]),
    ...CODE_PREFIX_LENGTHS.map((length): FeatureStrength => [
      `code:${career.id.slice(0, length)}`,
      1,
    ]),
    [`category:${career.category}`, 1],
    ['deskWork', estimateDeskWork(career)],
  ];
}

/** Inverts `listStrengths`. A key that a career lists twice keeps its higher strength. */
export function createPostingIndex(
  careers: CareerRecord[],
  listStrengths: (career: CareerRecord) => [string, number][],
): PostingIndex {
  const index: PostingIndex = new Map();
  for (const [careerIndex, career] of careers.entries()) {
    const ascendingStrengths = listStrengths(career)
      .filter(([, strength]) => strength > 0)
      .sort((first, second) => first[1] - second[1]);
    for (const [key, strength] of new Map(ascendingStrengths)) {
      const postings = index.get(key) ?? [];
      postings.push({ careerIndex, strength });
      index.set(key, postings);
    }
  }
  return index;
}

/** Adds `postings` to `strengths` as independent evidence (noisy OR), so no value exceeds 1. */
export function addPostings(strengths: Float32Array, postings: Posting[], weight = 1): void {
  for (const { careerIndex, strength } of postings) {
    strengths[careerIndex] = 1 - (1 - (strengths[careerIndex] ?? 0)) * (1 - weight * strength);
  }
}
