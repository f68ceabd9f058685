import { formatCount } from '../../../src/domain/text/text.ts';
import type { Plan, PlanStep } from '../../../src/schemas/plans.ts';
import type { ReplyDraft } from '../replyDraft.ts';
import type { Turn } from '../turn.ts';

const CHECK_IN_PATTERN =
  /\b(check(ing)?[ -]?in|(my|the) plan|progress|next step|whats next|what (now|next))\b/;
const OBSTACLE_PATTERN =
  /\b(stuck|behind|havent|didnt|cant|no time|busy|nervous|scared|dont know (any|how|where)\w*|how do i (do|start))\b/;
const COMPLETION_PATTERN = /\b(done|did (it|that)|finished|completed)\b/;

const INTRODUCTION_TIP =
  'Ask a coworker, teacher or friend for one introduction, and request just 20 minutes.';

const STEP_TIPS: [RegExp, string][] = [
  [/shadow|^ask (an?|two) |talk to/i, INTRODUCTION_TIP],
  [
    /licens|credential|certification/i,
    'Go straight to the issuing body’s own site, and note the hours, exam and fees.',
  ],
  [
    /financial aid|tuition/i,
    'Ask what is covered, and whether you must stay on afterward or pay it back.',
  ],
  [/^apply/i, 'Put the deadlines in your calendar and work backward from the earliest.'],
  [
    /program|apprenticeship|^compare the cost/i,
    'Ask each one how many people finish and find work.',
  ],
  [/résumé|results/i, 'Start each line with a verb and end it with a result.'],
  [/reference/i, 'Pick people who have seen your work up close, and give them a month’s notice.'],
];

function getStepTip({ text }: PlanStep): string {
  return (
    STEP_TIPS.find(([pattern]) => pattern.test(text))?.[1] ??
    'Start with the part you can finish in 15 minutes.'
  );
}

function describeProgress({ title, steps }: Plan): string {
  const doneCount = steps.filter(({ isDone }) => isDone).length;
  return doneCount === 0
    ? `Nothing is ticked off on “${title}” yet, and the first step is the hardest.`
    : `You’ve done ${doneCount} of ${formatCount(steps.length, 'step')} on “${title}”. Nice work.`;
}

/** Null unless the message is about the plan of this conversation. */
export function draftCheckIn({ plan, text }: Turn): ReplyDraft | null {
  if (
    !plan ||
    ![CHECK_IN_PATTERN, OBSTACLE_PATTERN, COMPLETION_PATTERN].some((pattern) => pattern.test(text))
  )
    return null;
  if (plan.steps.length === 0)
    return {
      paragraphs: [`“${plan.title}” has no steps yet. Add one small thing you can do this week.`],
    };

  const [nextStep, laterStep] = plan.steps.filter(({ isDone }) => !isDone);
  if (!nextStep)
    return {
      paragraphs: [
        describeProgress(plan),
        'That’s the whole plan. Want to see how you could advance from here?',
      ],
    };
  if (OBSTACLE_PATTERN.test(text)) {
    return {
      paragraphs: [
        'That happens with every plan. Shrink the step until it’s easy: one message, one search or one phone call.',
        /\bdont know any/.test(text)
          ? INTRODUCTION_TIP
          : 'Give it 15 minutes tomorrow. If it still won’t move, reword it in your plan or start on another step.',
      ],
    };
  }
  if (COMPLETION_PATTERN.test(text)) {
    return {
      paragraphs: [
        `Well done. Your plan shows “${nextStep.text}” as open, so tick it off if that’s the one you finished.`,
        laterStep
          ? `After it comes **${laterStep.text}**. ${getStepTip(laterStep)}`
          : 'It’s the last step.',
      ],
    };
  }
  return {
    paragraphs: [
      describeProgress(plan),
      `Next up: **${nextStep.text}**. ${getStepTip(nextStep)}`,
      'Pick a day for it now, and tick it off when it’s done.',
    ],
  };
}
