import type { CareerRecord } from '../../schemas/catalog.ts';
import {
  MAX_CONTEXT_CAREER_COUNT,
  MAX_SUGGESTION_REASON_LENGTH,
  type CareerSuggestion,
  type MessageIntent,
} from '../../schemas/messages.ts';
import { modelSuggestionSchema, type ModelSuggestion } from '../../schemas/modelOutput.ts';
import { buildCareerSummary } from '../careers/summary.ts';
import {
  createFitScore,
  describeFitScore,
  findCurrentFitScore,
  type StoredFitScore,
} from '../fit/fitScore.ts';
import { assessFit } from '../matching/assessFit.ts';
import { resolveJobTitle } from '../search/resolveJobTitle.ts';
import { collapseWhitespace, ellipsizeText } from '../text/text.ts';
import type { ReplyInput } from './buildReplyContext.ts';
import type { CareerRelation, ReplyContext } from './replyContext.ts';

const MAX_CANDIDATE_COUNT = 20;
const MAX_TITLE_LENGTH = 100;

export type SanitizeText = (text: string) => string;

interface ValidatedSuggestion {
  suggestion: CareerSuggestion;
  /** The score to store, when the career had no current one. */
  newFitScore: StoredFitScore | null;
}

/**
 * A career that the user asks about is assessed even when it breaks a limit or a dislike. One that
 * only carries over from the previous reply counts when the message has an intent, such as a fit check.
 */
function isAskedAbout(relation: CareerRelation, intent: MessageIntent | null): boolean {
  if (relation === 'discussed') return intent !== null;
  return relation === 'requested' || relation === 'current_role';
}

function buildUnlistedSuggestion({
  title,
  fitScore,
  reason,
}: ModelSuggestion): ValidatedSuggestion {
  const score = describeFitScore(createFitScore(fitScore, []));
  return {
    suggestion: {
      careerId: null,
      title,
      ...score,
      reason,
      career: null,
      brokenLimits: [],
      breakdown: null,
    },
    newFitScore: null,
  };
}

function buildCatalogSuggestion(
  { catalog, fitScores }: ReplyInput,
  { careers, profile, intent }: ReplyContext,
  career: CareerRecord,
  candidate: ModelSuggestion,
): ValidatedSuggestion | null {
  const contextCareer = careers.find((entry) => entry.career === career);
  const isAsked = contextCareer !== undefined && isAskedAbout(contextCareer.relation, intent);
  const { factors, mainGap, factCount, brokenLimits, isDisliked } =
    contextCareer?.assessment ?? assessFit(catalog.matchingIndex, profile, career);
  if (!isAsked && (isDisliked || brokenLimits.length > 0)) return null;

  const currentScore = findCurrentFitScore(fitScores, career.id, factors);
  const score = currentScore ?? {
    careerId: career.id,
    ...createFitScore(candidate.fitScore, factors),
  };
  return {
    suggestion: {
      careerId: career.id,
      title: career.title,
      ...describeFitScore(score),
      reason: candidate.reason,
      career: buildCareerSummary(career, profile.region),
      brokenLimits,
      breakdown: isAsked && intent === 'assess_fit' ? { factors, mainGap, factCount } : null,
    },
    newFitScore: currentScore ? null : score,
  };
}

/** Turns the model's suggestions into cards. One that is invalid or unsuitable is dropped alone. */
export function validateSuggestions(
  input: ReplyInput,
  context: ReplyContext,
  values: unknown[],
  sanitizeText: SanitizeText,
): ValidatedSuggestion[] {
  const { careersById, searchIndex } = input.catalog;
  const resultsByTitle = new Map<string, ValidatedSuggestion>();
  for (const value of values.slice(0, MAX_CANDIDATE_COUNT)) {
    const parsed = modelSuggestionSchema.safeParse(value).data;
    if (!parsed) continue;
    const candidate = {
      ...parsed,
      title: ellipsizeText(collapseWhitespace(sanitizeText(parsed.title)), MAX_TITLE_LENGTH),
      reason: ellipsizeText(sanitizeText(parsed.reason), MAX_SUGGESTION_REASON_LENGTH),
    };
    const career =
      careersById.get(candidate.careerId ?? '') ?? resolveJobTitle(searchIndex, candidate.title);
    const result = career
      ? buildCatalogSuggestion(input, context, career, candidate)
      : buildUnlistedSuggestion(candidate);
    const title = result?.suggestion.title;
    if (title && !resultsByTitle.has(title)) resultsByTitle.set(title, result);
  }
  return [...resultsByTitle.values()].slice(0, MAX_CONTEXT_CAREER_COUNT);
}
