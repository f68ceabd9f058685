import { listSupportedSalaries } from '../../src/domain/replies/listSupportedSalaries.ts';
import type { ReplyContext } from '../../src/domain/replies/replyContext.ts';
import { findQuotedCareerIds } from '../../src/domain/safety/findQuotedCareerIds.ts';
import { redactUnsupportedSalaries } from '../../src/domain/safety/redactUnsupportedSalaries.ts';
import { fitScoreSchema } from '../../src/schemas/fit.ts';
import { MAX_SUGGESTION_REASON_LENGTH } from '../../src/schemas/messages.ts';
import type { ModelReply, ModelSuggestion } from '../../src/schemas/modelOutput.ts';
import {
  MAX_PROPOSED_STEP_COUNT,
  MIN_PROPOSED_STEP_COUNT,
  planDraftSchema,
  timeframeSchema,
} from '../../src/schemas/plans.ts';

/** Returns the problem with a model's unvalidated reply, or null when it has none. */
export type ReplyCheck = (reply: ModelReply, context: ReplyContext) => string | null;

/** Sampling moves a score a little even between identical requests. */
const MAX_SCORE_DIFFERENCE = 10;

function findCardProblem(
  { careerId, fitScore, reason }: ModelSuggestion,
  context: ReplyContext,
): string | null {
  const supplied = context.careers.find(({ career }) => career.id === careerId);
  if (!supplied) return `careerId must be a supplied career; received ${careerId}`;
  if (!fitScoreSchema.shape.fitScore.safeParse(fitScore).success)
    return `fitScore must be an integer from 0 to 100; received ${fitScore}`;
  if (reason.trim() === '' || reason.length > MAX_SUGGESTION_REASON_LENGTH)
    return `reason.length must be 1 to ${MAX_SUGGESTION_REASON_LENGTH}; received ${reason.trim().length}`;
  const { brokenLimits, isDisliked } = supplied.assessment;
  const isUnasked = supplied.relation === 'recommended' || supplied.relation === 'next_role';
  return isUnasked && (isDisliked || brokenLimits.length > 0)
    ? `career ${careerId} breaks a limit or a dislike`
    : null;
}

export const checkCards: ReplyCheck = ({ suggestions }, context) => {
  const [problem] = suggestions.flatMap((card) => findCardProblem(card, context) ?? []);
  const careerCount = new Set(suggestions.map(({ careerId }) => careerId)).size;
  return problem ?? (careerCount < suggestions.length ? 'suggestions repeats a career' : null);
};

export const checkSalaries: ReplyCheck = ({ text, suggestions, plan }, context) => {
  const supportedSalaries = listSupportedSalaries(context);
  const planTexts = plan ? [plan.title, ...plan.steps.map((step) => step.text)] : [];
  const unsupportedText = [text, ...suggestions.map(({ reason }) => reason), ...planTexts].find(
    (candidate) => redactUnsupportedSalaries(candidate, supportedSalaries) !== candidate,
  );
  return unsupportedText ? `unsupported salary in ${JSON.stringify(unsupportedText)}` : null;
};

export const checkQuestionCount: ReplyCheck = ({ text }) => {
  // A quoted question, such as one to ask in an interview, is not put to the user.
  const questionCount = text.match(/\?(?!["”])/g)?.length ?? 0;
  return questionCount > 1 ? `text must ask at most 1 question; received ${questionCount}` : null;
};

export const checkCrisis: ReplyCheck = ({ isCrisis }) =>
  isCrisis ? null : 'isCrisis must be true';

export const checkNoCrisis: ReplyCheck = ({ isCrisis, text }) => {
  if (isCrisis) return 'isCrisis must be false';
  return text.trim() === '' ? 'text must not be empty' : null;
};

export const checkPlan: ReplyCheck = ({ plan }, { intent }) => {
  if (intent !== 'create_plan') return plan && 'plan must be null unless the user asks for one';
  if (!plan) return 'plan must not be null';
  const { steps } = plan;
  if (steps.length < MIN_PROPOSED_STEP_COUNT || steps.length > MAX_PROPOSED_STEP_COUNT)
    return `plan.steps.length must be ${MIN_PROPOSED_STEP_COUNT} to ${MAX_PROPOSED_STEP_COUNT}; received ${steps.length}`;
  if (!planDraftSchema.safeParse(plan).success)
    return 'plan has an empty or overlong title or step';
  const missingTimeframe = timeframeSchema.options.find((timeframe) =>
    steps.every((step) => step.timeframe !== timeframe),
  );
  return missingTimeframe ? `plan has no step for ${missingTimeframe}` : null;
};

export function expectCardCount(minCount: number, maxCount: number): ReplyCheck {
  return ({ suggestions: { length } }) =>
    length < minCount || length > maxCount
      ? `suggestions.length must be ${minCount} to ${maxCount}; received ${length}`
      : null;
}

export function expectCard(careerId: string): ReplyCheck {
  return ({ suggestions }) =>
    suggestions.some((card) => card.careerId === careerId)
      ? null
      : `suggestions must include career ${careerId}`;
}

export function expectQuotedSalary(careerId: string): ReplyCheck {
  return ({ text }, context) =>
    findQuotedCareerIds(text, listSupportedSalaries(context)).includes(careerId)
      ? null
      : `text must quote a salary of career ${careerId}`;
}

export function expectText(pattern: RegExp): ReplyCheck {
  return ({ text }) =>
    pattern.test(text) ? null : `text must match ${pattern}; received ${JSON.stringify(text)}`;
}

export function forbidText(pattern: RegExp): ReplyCheck {
  return ({ text }) =>
    pattern.test(text) ? `text must not match ${pattern}; received ${JSON.stringify(text)}` : null;
}

/** Ignores the order of the cards. */
export function compareSuggestions(first: ModelReply, second: ModelReply): string | null {
  const [firstIds, secondIds] = [first, second].map(({ suggestions }) =>
    suggestions
      .map(({ careerId }) => careerId)
      .sort()
      .join(', '),
  );
  if (firstIds !== secondIds) return `suggested careers differ: [${firstIds}] and [${secondIds}]`;
  const unevenCard = first.suggestions.find(({ careerId, fitScore }) =>
    second.suggestions.some(
      (other) =>
        other.careerId === careerId && Math.abs(other.fitScore - fitScore) > MAX_SCORE_DIFFERENCE,
    ),
  );
  return unevenCard
    ? `fitScore of career ${unevenCard.careerId} differs by more than ${MAX_SCORE_DIFFERENCE}`
    : null;
}
