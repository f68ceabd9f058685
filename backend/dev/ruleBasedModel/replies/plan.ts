import { describeDrawbacks } from '../cards.ts';
import type { ReplyDraft } from '../replyDraft.ts';
import { findOnlySubject, listSubjects } from '../subjects.ts';
import type { Turn } from '../turn.ts';
import { formatRole, joinSentences } from '../wording.ts';
import { askForCareer } from './clarification.ts';
import { selectRoute, type Route } from './planRoute.ts';
import { listPlanSteps } from './planSteps.ts';

const INTRODUCTIONS: Record<Route, string> = {
  promotion: 'You already do this work, so this plan aims at the next level.',
  return: 'You’ve done this work before, so this plan is about showing that you’re up to date.',
  high_school:
    'You have time on your side, so this plan is about trying the work while you’re still in school.',
  apprenticeship: 'The usual way in is a paid apprenticeship, so this plan is about landing one.',
  study: 'The big step is the schooling, so this plan has you test the work before you pay for it.',
  experience:
    'Employers want related experience first, so this plan starts one step below the role.',
  application:
    'You shouldn’t need more schooling for this, so the plan heads straight for applications.',
};

const TITLE_VERBS: Partial<Record<Route, string>> = {
  promotion: 'Move up as',
  return: 'Work again as',
};

export function draftPlan(turn: Turn): ReplyDraft {
  const subject = findOnlySubject(turn);
  if (!subject)
    return askForCareer(turn, 'Which career should I make a plan for', listSubjects(turn));
  const route = selectRoute(turn, subject);
  return {
    paragraphs: [
      joinSentences(INTRODUCTIONS[route], describeDrawbacks(subject)),
      'Save it, then start on the first step this week.',
    ],
    plan: {
      title: `${TITLE_VERBS[route] ?? 'Become'} ${formatRole(subject)}`,
      steps: listPlanSteps(turn, subject, route),
    },
  };
}
