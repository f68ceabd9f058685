import type { CareerCategory } from '../../schemas/careerEnums.ts';
import { memoizePerIndex } from '../memoizePerIndex.ts';
import { listElementFeatures } from './features.ts';
import type { CareerEntry, MatchingIndex } from './matchingIndex.ts';
import { interpolate } from './scores.ts';

/** What carries over through each kind of link, before shared skills and knowledge add to it. */
const NEXT_ROLE_CARRY_OVER = 0.78;
const RELATED_CAREER_CARRY_OVER = 0.55;
const NEIGHBORING_SUPERVISOR_CARRY_OVER = 0.45;
const SAME_CATEGORY_CARRY_OVER = 0.25;
const SHARED_FEATURE_WEIGHT = 0.6;
const CACHED_JOB_COUNT = 1_000;

/** Fields whose supervisors are hired for running a team and a budget rather than for a craft. */
const GENERAL_MANAGEMENT_CATEGORIES: CareerCategory[] = [
  'business_finance',
  'hospitality_services',
  'office_support',
  'sales_marketing',
  'transportation',
];

export function isNextRole(job: CareerEntry, target: CareerEntry): boolean {
  return target.previousRoleIndexes.includes(job.careerIndex);
}

export function isRelatedCareer(job: CareerEntry, target: CareerEntry): boolean {
  return (
    job.relatedIndexes.includes(target.careerIndex) ||
    target.relatedIndexes.includes(job.careerIndex)
  );
}

export function isNeighboringSupervisor(job: CareerEntry, target: CareerEntry): boolean {
  return (
    job.isSupervisory &&
    target.isSupervisory &&
    GENERAL_MANAGEMENT_CATEGORIES.includes(job.career.category) &&
    GENERAL_MANAGEMENT_CATEGORIES.includes(target.career.category)
  );
}

function getLinkCarryOver(job: CareerEntry, target: CareerEntry): number {
  if (job === target) return 1;
  if (isNextRole(job, target)) return NEXT_ROLE_CARRY_OVER;
  if (isRelatedCareer(job, target)) return RELATED_CAREER_CARRY_OVER;
  if (isNeighboringSupervisor(job, target)) return NEIGHBORING_SUPERVISOR_CARRY_OVER;
  return job.career.category === target.career.category ? SAME_CATEGORY_CARRY_OVER : 0;
}

/** The share of the job's interest areas, knowledge and skills that each career has too. */
function computeSharedFeatures(index: MatchingIndex, job: CareerEntry): Float32Array {
  const { interestAreas, knowledgeAreas, ratedSkills } = job.career.figures;
  const sharedWeights = new Float32Array(index.entries.length);
  let totalWeight = 0;
  for (const [feature, jobStrength] of [
    ...listElementFeatures('area', interestAreas),
    ...listElementFeatures('knowledge', knowledgeAreas),
    ...listElementFeatures('skill', ratedSkills),
  ]) {
    const postings = index.features.get(feature) ?? [];
    // Inverse document frequency: a rare feature says more than a common one.
    const weight = Math.log(1 + index.entries.length / postings.length);
    totalWeight += weight * jobStrength;
    for (const { careerIndex, strength } of postings) {
      sharedWeights[careerIndex] =
        (sharedWeights[careerIndex] ?? 0) + weight * Math.min(jobStrength, strength);
    }
  }
  return sharedWeights.map((weight) => weight && weight / totalWeight);
}

/** How much of the experience in `job` carries over to each career, from 0 to 1. */
function computeCarryOver(index: MatchingIndex, job: CareerEntry): Float32Array {
  const carryOver = computeSharedFeatures(index, job);
  for (const target of index.entries) {
    const share = SHARED_FEATURE_WEIGHT * (carryOver[target.careerIndex] ?? 0);
    carryOver[target.careerIndex] = interpolate(getLinkCarryOver(job, target), 1, share);
  }
  return carryOver;
}

export const getCarryOver = memoizePerIndex(CACHED_JOB_COUNT, computeCarryOver);
