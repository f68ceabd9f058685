import type { ContextCareer, ReplyContext } from '../../src/domain/replies/replyContext.ts';
import type { ModelReply, ModelSuggestion } from '../../src/schemas/modelOutput.ts';
import type { ReplyDraft } from './replyDraft.ts';
import {
  formatBoldSalary,
  formatBullets,
  formatName,
  formatRole,
  joinSentences,
  joinWithAnd,
  lowerCaseFirstLetter,
} from './wording.ts';

const DEMO_NOTICE = '_This is a demo reply with no AI model connected._';

function createCard({ career, assessment, currentFitScore }: ContextCareer): ModelSuggestion {
  return {
    careerId: career.id,
    title: career.title,
    fitScore: currentFitScore ?? assessment.estimatedScore,
    reason: `You would ${lowerCaseFirstLetter(career.summary)}`,
  };
}

function describeMedian({ career, salary }: ContextCareer): string {
  return `${career.title}: a median of ${formatBoldSalary(salary.median, salary.period)}`;
}

function draftPlan(subject: ContextCareer): ReplyDraft {
  const name = formatName(subject);
  return {
    paragraphs: ['Here’s a plan to start from. Save it, then take the first step this week.'],
    plan: {
      title: `Become ${formatRole(subject)}`,
      steps: [
        { timeframe: 'this_week', text: `Read five ${name} postings near you` },
        { timeframe: 'this_week', text: 'List the requirements you already meet' },
        { timeframe: 'this_month', text: `Talk to ${formatRole(subject)} about a normal week` },
        { timeframe: 'this_month', text: 'Shortlist three training programs' },
        { timeframe: 'this_year', text: 'Ask two people for references' },
        { timeframe: 'this_year', text: 'Apply for the next intake' },
      ],
    },
  };
}

function draftReply({ intent, careers, facts, history, plan }: ReplyContext): ReplyDraft {
  const [subject] = careers;
  if (/know about me/i.test(history.at(-1)?.text ?? '')) {
    return facts.length > 0
      ? { paragraphs: ['Here’s what I remember:', formatBullets(facts.map(({ text }) => text))] }
      : { paragraphs: ['I don’t know anything about you yet. What do you enjoy?'] };
  }
  const nextStep = plan?.steps.find(({ isDone }) => !isDone);
  if (nextStep && !intent) return { paragraphs: [`Your next step: **${nextStep.text}**.`] };
  if (!subject) return { paragraphs: ['Which career do you have in mind?'] };
  if (intent === 'create_plan') return draftPlan(subject);
  if (intent === 'assess_fit') {
    return {
      paragraphs: [
        joinSentences(`Here’s how you fit as ${formatRole(subject)}.`, subject.assessment.mainGap),
      ],
      suggestions: [createCard(subject)],
    };
  }
  const options = careers
    .filter(({ relation }) => ['recommended', 'next_role'].includes(relation))
    .slice(0, 3);
  if (options.length === 0) return { paragraphs: [formatBullets(careers.map(describeMedian))] };
  return {
    paragraphs: [`Take a look at ${joinWithAnd(options.map(formatName))}. Tap a card for details.`],
    suggestions: options.map(createCard),
  };
}

export function composeReply(context: ReplyContext): ModelReply {
  const { paragraphs, suggestions = [], plan = null } = draftReply(context);
  const isFirstReply = context.history.every(({ role }) => role === 'user');
  const text = [...paragraphs, isFirstReply && DEMO_NOTICE].filter(Boolean).join('\n\n');
  return { isCrisis: false, text, suggestions, plan };
}
