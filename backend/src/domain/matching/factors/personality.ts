import { getMaxStrength, getStrength, listMatchingTopics, type Topic } from '../facts/topics.ts';
import type { CareerEntry } from '../matchingIndex.ts';
import { interpolate } from '../scores.ts';
import type { UserProfile } from '../userProfile.ts';
import { capitalizeFirstLetter, joinLabels } from '../wording.ts';
import { countFacts, type Explanation } from './explanation.ts';

/** A career lists only its leading work styles, so a missing trait is weak evidence against it. */
const UNMATCHED_SCORE = 0.25;
/** The best trait's share of the score; the mean of all traits has the rest. */
const BEST_TRAIT_SHARE = 0.4;
const NON_ADJECTIVE_PATTERN =
  / |(?:er|ist|vert|ence|ity|thy|omy|ship|tion|work|ning|ails?|ine|one|ams?)$/;

export function scorePersonality({ traits }: UserProfile, entry: CareerEntry): number | null {
  if (traits.length === 0) return null;
  const meanStrength =
    traits.reduce((sum, trait) => sum + getStrength(trait, entry), 0) / traits.length;
  const strength = interpolate(meanStrength, getMaxStrength(traits, entry), BEST_TRAIT_SHARE);
  return interpolate(UNMATCHED_SCORE, 1, strength);
}

function describeReason({ label }: Topic): string {
  return NON_ADJECTIVE_PATTERN.test(label)
    ? capitalizeFirstLetter(label)
    : `Suits your ${label} side`;
}

export function explainPersonality({ traits }: UserProfile, entry: CareerEntry): Explanation {
  const matches = listMatchingTopics(traits, entry);
  const isMatched = matches.length > 0;
  return {
    evidence: isMatched
      ? capitalizeFirstLetter(joinLabels(matches))
      : `Less central here: ${joinLabels(traits)}`,
    reasons: matches.slice(0, 1).map(describeReason),
    gap:
      isMatched || traits.length === 0
        ? null
        : 'The work draws little on the traits you described.',
    factCount: countFacts(traits),
  };
}
