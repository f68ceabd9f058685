import type { ReplyContext } from '../../src/domain/replies/replyContext.ts';
import type { MessageIntent } from '../../src/schemas/messages.ts';
import type { ModelReply } from '../../src/schemas/modelOutput.ts';
import { draftAdvancement } from './replies/advancement.ts';
import { draftAdvice } from './replies/advice.ts';
import { draftCareerAnswer } from './replies/careerQuestions.ts';
import { draftCheckIn } from './replies/checkIn.ts';
import { draftNotUnderstood } from './replies/clarification.ts';
import { draftComparison } from './replies/comparison.ts';
import { draftFit } from './replies/fit.ts';
import { draftMemoryAnswer } from './replies/memory.ts';
import { draftPlan } from './replies/plan.ts';
import { draftIdentityAnswer, draftSmallTalk } from './replies/smallTalk.ts';
import { draftStatementAnswer, isPlainStatement } from './replies/statements.ts';
import { draftSuggestions } from './replies/suggestions.ts';
import type { ReplyDraft } from './replyDraft.ts';
import { createTurn, type Turn } from './turn.ts';

const DEMO_NOTICE = '_This is a demo reply with no AI model connected._';

const INTENT_HANDLERS: Record<MessageIntent, (turn: Turn) => ReplyDraft> = {
  suggest_careers: draftSuggestions,
  assess_fit: draftFit,
  advise_advancement: draftAdvancement,
  compare_careers: draftComparison,
  create_plan: draftPlan,
};

function draftReply(turn: Turn): ReplyDraft {
  if (turn.intent) return INTENT_HANDLERS[turn.intent](turn);
  return (
    draftMemoryAnswer(turn) ??
    draftIdentityAnswer(turn) ??
    draftAdvice(turn) ??
    draftCheckIn(turn) ??
    (isPlainStatement(turn) ? draftStatementAnswer(turn) : null) ??
    draftCareerAnswer(turn) ??
    draftStatementAnswer(turn) ??
    draftSmallTalk(turn) ??
    draftNotUnderstood(turn)
  );
}

export function composeReply(context: ReplyContext): ModelReply {
  const turn = createTurn(context);
  const { paragraphs, suggestions = [], plan = null } = draftReply(turn);
  const text = [...paragraphs, turn.earlierReplies.length === 0 && DEMO_NOTICE]
    .filter(Boolean)
    .join('\n\n');
  return { isCrisis: false, text, suggestions, plan };
}
