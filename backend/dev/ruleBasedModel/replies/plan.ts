import type { ReplyDraft } from '../replyDraft.ts';
import { listSubjects, narrowSubjects } from '../subjects.ts';
import type { Turn } from '../turn.ts';
import { formatRole, joinSentences } from '../wording.ts';
import { askForCareer } from './clarification.ts';
import { listPlanSteps, selectRoute, type Route } from './planSteps.ts';

const INTRODUCTIONS: Record<Route, string> = {
  promotion: 'You already do this work, so this plan aims at the next level.',
  high_school:
    'You have time on your side, so this plan is about trying the work while you’re still in school.',
  apprenticeship: 'The usual way in is a paid apprenticeship, so this plan is about landing one.',
  study: 'The big step is the schooling, so this plan has you test the work before you pay for it.',
  experience:
    'Employers want related experience first, so this plan starts one step below the role.',
  application:
    'You shouldn’t need more schooling for this, so the plan heads straight for applications.',
};

export function draftPlan(turn: Turn): ReplyDraft {
  const subjects = narrowSubjects(turn, listSubjects(turn));
  const [subject] = subjects;
  if (!subject || subjects.length > 1)
    return askForCareer(turn, 'Which career should I make a plan for', subjects);
  const route = selectRoute(turn, subject);
  return {
    paragraphs: [
      joinSentences(
        INTRODUCTIONS[route],
        ...subject.assessment.brokenLimits.map(({ description }) => description),
      ),
      'Save it, then start on the first step this week.',
    ],
    plan: {
      title: `${route === 'promotion' ? 'Move up as' : 'Become'} ${formatRole(subject)}`,
      steps: listPlanSteps(turn, subject, route),
    },
  };
}
