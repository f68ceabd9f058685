import { z } from 'zod';
import { AppError } from '../../errors.ts';
import {
  MAX_CONTEXT_CAREER_COUNT,
  type FigureSource,
  type Message,
} from '../../schemas/messages.ts';
import { modelPlanSchema, modelReplySchema } from '../../schemas/modelOutput.ts';
import {
  MAX_PLAN_STEP_LENGTH,
  MAX_PLAN_TITLE_LENGTH,
  MAX_PROPOSED_STEP_COUNT,
  MIN_PROPOSED_STEP_COUNT,
  type PlanDraft,
} from '../../schemas/plans.ts';
import { findCareers, type Catalog } from '../careers/catalog.ts';
import type { StoredFitScore } from '../fit/fitScore.ts';
import { sortPlanSteps } from '../plans/sortPlanSteps.ts';
import { findQuotedCareerIds } from '../safety/findQuotedCareerIds.ts';
import { redactUnsupportedSalaries } from '../safety/redactUnsupportedSalaries.ts';
import { convertToStorableText, ellipsizeText } from '../text/text.ts';
import type { ReplyInput } from './buildReplyContext.ts';
import { listSupportedSalaries } from './listSupportedSalaries.ts';
import { CRISIS_REPLY_CONTENT } from './messages.ts';
import { parseModelJson } from './parseModelJson.ts';
import type { ReplyContext } from './replyContext.ts';
import { validateSuggestions, type SanitizeText } from './validateSuggestions.ts';

const modelStepSchema = modelPlanSchema.shape.steps.element;

// An invalid card, plan or plan step does not fail the reply.
const lenientPlanSchema = modelPlanSchema.extend({ steps: z.array(z.unknown()) });
const lenientReplySchema = modelReplySchema.extend({
  suggestions: z.array(z.unknown()).catch([]),
  plan: lenientPlanSchema.nullable().catch(null),
});

export interface ValidatedReply {
  content: Partial<Message>;
  newFitScores: StoredFitScore[];
}

export const VALIDATED_CRISIS_REPLY: ValidatedReply = {
  content: CRISIS_REPLY_CONTENT,
  newFitScores: [],
};

function validatePlan(
  plan: z.infer<typeof lenientPlanSchema>,
  sanitizeText: SanitizeText,
): PlanDraft | null {
  const title = ellipsizeText(sanitizeText(plan.title), MAX_PLAN_TITLE_LENGTH);
  const steps = plan.steps
    .flatMap((step) => modelStepSchema.safeParse(step).data ?? [])
    .map((step) => ({
      ...step,
      text: ellipsizeText(sanitizeText(step.text), MAX_PLAN_STEP_LENGTH),
    }))
    .filter((step) => step.text)
    .slice(0, MAX_PROPOSED_STEP_COUNT);
  return title && steps.length >= MIN_PROPOSED_STEP_COUNT
    ? { title, steps: sortPlanSteps(steps) }
    : null;
}

function listFigureSources(catalog: Catalog, careerIds: string[]): FigureSource[] {
  const citation = `BLS, ${catalog.release.salarySurveyPeriod}`;
  return findCareers(catalog, careerIds).map(({ id, title }) => ({
    careerId: id,
    title,
    citation,
  }));
}

/** Turns a model's complete output into the content of a reply, or throws `model_unavailable`. */
export function validateReply(
  input: ReplyInput,
  context: ReplyContext,
  output: string,
): ValidatedReply {
  const reply = parseModelJson(output, lenientReplySchema);
  if (reply.isCrisis) return VALIDATED_CRISIS_REPLY;

  const supportedSalaries = listSupportedSalaries(context);
  const sanitizeText: SanitizeText = (text) =>
    redactUnsupportedSalaries(convertToStorableText(text), supportedSalaries).trim();

  const text = sanitizeText(reply.text);
  if (!text) throw new AppError('model_unavailable', 'The text of the model reply is empty');

  const cards = validateSuggestions(input, context, reply.suggestions, sanitizeText);
  const quotedCareerIds = findQuotedCareerIds(text, supportedSalaries);
  const discussedCareerIds = new Set([
    ...cards.flatMap(({ suggestion }) => suggestion.careerId ?? []),
    ...quotedCareerIds,
    ...context.careers
      .filter(({ relation }) => relation !== 'recommended')
      .map(({ career }) => career.id),
  ]);
  return {
    content: {
      text,
      intent: context.intent,
      careerIds: [...discussedCareerIds].slice(0, MAX_CONTEXT_CAREER_COUNT),
      suggestions: cards.length > 0 ? cards.map(({ suggestion }) => suggestion) : null,
      plan: reply.plan && validatePlan(reply.plan, sanitizeText),
      sources: listFigureSources(input.catalog, quotedCareerIds),
    },
    newFitScores: cards.flatMap(({ newFitScore }) => newFitScore ?? []),
  };
}
