import { lowerCaseWords } from '../../../src/domain/matching/wording.ts';
import type { ContextCareer } from '../../../src/domain/replies/replyContext.ts';
import { timeframeSchema, type PlanStepDraft } from '../../../src/schemas/plans.ts';
import { listHigherLevels } from '../levels.ts';
import type { OptionalText } from '../replyDraft.ts';
import type { Turn } from '../turn.ts';
import { formatName, formatTerm, joinWithAnd, lowerCaseFirstLetter } from '../wording.ts';
import * as steps from './careerSteps.ts';
import { hasRelatedExperience, type Route } from './planRoute.ts';

type StepTexts = Record<PlanStepDraft['timeframe'], OptionalText[]>;

const MAX_NAMED_SKILL_COUNT = 2;

function listPromotionSteps(subject: ContextCareer, skills: string): StepTexts {
  const [nextLevel] = listHigherLevels(subject);
  const goal = nextLevel ? lowerCaseWords(nextLevel.title) : 'the next level';
  return {
    this_week: [
      `Ask your manager what a move to ${goal} takes`,
      'Write down three results from the past year, with numbers',
    ],
    this_month: [
      nextLevel && `Work toward it: ${lowerCaseFirstLetter(nextLevel.requirement)}`,
      `Volunteer for work that stretches you in ${skills}`,
    ],
    this_year: [`Make your case for ${goal}, and apply elsewhere if no opening comes`],
  };
}

function listRouteSteps(turn: Turn, subject: ContextCareer, route: Route): StepTexts {
  const skills = joinWithAnd(subject.career.skills.slice(0, MAX_NAMED_SKILL_COUNT).map(formatTerm));
  const research = steps.describeResearchStep(turn, subject);
  const interview = steps.describeInterviewStep(subject);
  const program = steps.describeProgramStep(turn, subject);
  const experience = steps.describeExperienceStep(subject);
  const certification = steps.describeCertificationStep(subject);
  const training = steps.describeTrainingStep(subject);
  const application = steps.describeApplicationStep(subject);
  switch (route) {
    case 'promotion':
      return listPromotionSteps(subject, skills);
    case 'return':
      return {
        this_week: [research, `Update your résumé with your results in ${skills}`],
        this_month: [
          'Ask two people in the field what has changed, and who is hiring',
          certification,
        ],
        this_year: ['Take a temporary or contract job to get a recent reference', application],
      };
    case 'high_school':
      return {
        this_week: [`Ask your school counselor which classes would help with ${skills}`],
        this_month: [interview, 'Join a club or start a small project close to the work'],
        this_year: [
          experience || 'Find a summer job, camp or volunteer role in the field',
          program || training || research,
        ],
      };
    case 'apprenticeship':
      return {
        this_week: [
          research,
          `Find three ${formatName(subject)} apprenticeships near you and note their deadlines`,
        ],
        this_month: [interview, 'Practice math and reading for the entry test'],
        this_year: [
          'Apply to all three programs',
          `Work as a helper while you wait, to start on ${skills}`,
        ],
      };
    case 'study':
      return {
        this_week: [research, interview],
        this_month: [program, 'Ask each program about financial aid and tuition support'],
        this_year: [experience, 'Apply to your first choice and one backup', certification],
      };
    case 'experience':
      return {
        this_week: [
          research,
          'Look up three people in the role and note the job each held before it',
        ],
        this_month: [interview, `Take on one task that builds ${skills}`],
        this_year: ['Apply for a role one step below it', experience, certification],
      };
    case 'application':
      return {
        this_week: [research, interview],
        this_month: [
          hasRelatedExperience(subject)
            ? `Rewrite your résumé to show ${skills}`
            : `Practice ${skills} in a short class or a small project`,
          experience,
          certification,
        ],
        this_year: [training, application],
      };
  }
}

export function listPlanSteps(turn: Turn, subject: ContextCareer, route: Route): PlanStepDraft[] {
  const texts = listRouteSteps(turn, subject, route);
  return timeframeSchema.options.flatMap((timeframe) =>
    texts[timeframe].flatMap((text) => (text ? { text, timeframe } : [])),
  );
}
