import { isDisliked } from './factors/interests.ts';
import type { CareerEntry } from './matchingIndex.ts';
import { isLongTermOption, lacksRequiredExperience } from './requiredExperience.ts';
import type { UserProfile } from './userProfile.ts';

/** Professional athlete and fashion model: no training leads there, so the user must name them. */
const SCOUTED_CAREER_IDS = ['27-2021.00', '41-9012.00'];
const RELIGIOUS_CAREER_PREFIX = '21-2';
const RELIGION_PATTERN = /\b(?:faith|church|religio|ministry|theolog|spiritual|bible|seminary)/i;

function lacksRequiredInterest(profile: UserProfile, entry: CareerEntry): boolean {
  if (profile.namedEntries.includes(entry)) return false;
  if (!entry.career.id.startsWith(RELIGIOUS_CAREER_PREFIX))
    return SCOUTED_CAREER_IDS.includes(entry.career.id);
  return ![...profile.interests, ...profile.studies].some(({ fact }) =>
    RELIGION_PATTERN.test(fact.text),
  );
}

/** Whether the career can be suggested unasked, leaving aside the user's limits. */
export function isSuggestible(profile: UserProfile, entry: CareerEntry): boolean {
  return (
    entry.career.figures.blsCode !== profile.currentCareer?.figures.blsCode &&
    !isDisliked(profile, entry) &&
    !lacksRequiredInterest(profile, entry) &&
    (!lacksRequiredExperience(profile, entry) || isLongTermOption(profile, entry))
  );
}
