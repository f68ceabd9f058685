import { compareEducationLevels } from '../../../src/domain/careers/education.ts';
import { lowerCaseWords } from '../../../src/domain/matching/wording.ts';
import { getRegionName } from '../../../src/domain/regions/regions.ts';
import type { ContextCareer } from '../../../src/domain/replies/replyContext.ts';
import type { Requirement } from '../../../src/schemas/catalog.ts';
import { timeframeSchema, type PlanStepDraft } from '../../../src/schemas/plans.ts';
import { isTeenager } from '../nextSteps.ts';
import type { OptionalText } from '../replyDraft.ts';
import type { Turn } from '../turn.ts';
import { formatName, formatRole, joinWithAnd } from '../wording.ts';

/** What mainly stands between the user and the career. */
export type Route =
  'promotion' | 'high_school' | 'apprenticeship' | 'study' | 'experience' | 'application';

type StepTexts = Record<PlanStepDraft['timeframe'], OptionalText[]>;

/** The least experience score at which the user's background counts as related experience. */
const MIN_RELATED_EXPERIENCE_SCORE = 56;
const MAX_NAMED_SKILL_COUNT = 2;

export function selectRoute(turn: Turn, { career, assessment }: ContextCareer): Route {
  const { educationLevel, experienceLevel, trainingLevel } = career.figures;
  if (career === turn.profile.currentCareer) return 'promotion';
  if (isTeenager(turn)) return 'high_school';
  if (assessment.trainingMonths > 0 && trainingLevel === 'apprenticeship') return 'apprenticeship';
  if (assessment.trainingMonths > 0 && compareEducationLevels(educationLevel, 'high_school') > 0)
    return 'study';
  const experienceScore = assessment.factors.find(({ name }) => name === 'experience')?.score ?? 0;
  return experienceLevel !== 'none' && experienceScore < MIN_RELATED_EXPERIENCE_SCORE
    ? 'experience'
    : 'application';
}

function describeRequirementStep(
  { career }: ContextCareer,
  kind: Requirement['kind'],
  action: string,
): OptionalText {
  const requirement = career.requirements.find((candidate) => candidate.kind === kind);
  return requirement && `${action}: ${requirement.title}`;
}

function describeProgramStep({ profile }: Turn, subject: ContextCareer): OptionalText {
  const needsBachelorFirst =
    compareEducationLevels(subject.career.figures.educationLevel, 'bachelor') > 0 &&
    compareEducationLevels(profile.educationLevel ?? 'bachelor', 'bachelor') < 0;
  const action = needsBachelorFirst
    ? 'Shortlist three bachelor’s programs that lead on to this'
    : 'Shortlist three accredited programs';
  return describeRequirementStep(subject, 'education', action);
}

function listRouteSteps(turn: Turn, subject: ContextCareer, route: Route): StepTexts {
  const skills = joinWithAnd(
    subject.career.skills.slice(0, MAX_NAMED_SKILL_COUNT).map(lowerCaseWords),
  );
  const experienceStep = describeRequirementStep(
    subject,
    'experience',
    'Start building what employers look for',
  );
  const certificationStep = describeRequirementStep(
    subject,
    'certification',
    'Check whether you need this credential',
  );
  switch (route) {
    case 'promotion':
      return {
        this_week: [
          'Ask your manager what the next level takes',
          'Write down three results from the past year, with numbers',
        ],
        this_month: [
          `Ask a senior ${formatName(subject)} how they moved up`,
          `Volunteer for a project that stretches you in ${skills}`,
        ],
        this_year: [certificationStep, 'Make your case for promotion before budgets are set'],
      };
    case 'high_school':
      return {
        this_week: ['Ask your school counselor which classes lead this way'],
        this_month: [`Join a club or start a small project to practice ${skills}`],
        this_year: [
          'Find a summer job, camp or volunteer role close to the work',
          'Compare three ways to train after high school, with their costs',
        ],
      };
    case 'apprenticeship':
      return {
        this_week: [
          `Find three ${formatName(subject)} apprenticeships near you and note their deadlines`,
        ],
        this_month: ['Practice math and reading for the entry test'],
        this_year: [
          'Apply to all three programs',
          'Work as a helper while you wait, and log your hours',
        ],
      };
    case 'study':
      return {
        this_week: ['Look into financial aid and tuition support'],
        this_month: [describeProgramStep(turn, subject)],
        this_year: [experienceStep || 'Ask two people for references', 'Apply for the next intake'],
      };
    case 'experience':
      return {
        this_week: ['Look up three people in the role and note the job each held before it'],
        this_month: [`Take on one task that builds ${skills}`],
        this_year: [experienceStep, certificationStep, 'Apply for a role one step below it'],
      };
    case 'application':
      return {
        this_week: [`Rewrite your résumé to show ${skills}`],
        this_month: [
          describeRequirementStep(subject, 'experience', 'Gather proof of what employers look for'),
          certificationStep,
        ],
        this_year: ['Apply to five openings a week, and ask for a referral where you can'],
      };
  }
}

function describeResearchStep({ profile: { region } }: Turn, subject: ContextCareer): string {
  const state = region?.startsWith('US-') && getRegionName(region);
  const location = state ? `in ${state}` : 'where you live';
  return subject.career.isLicenseRequired
    ? `Read the ${formatName(subject)} licensing rules ${location}`
    : `Read five ${formatName(subject)} postings ${location} and note what they ask for`;
}

export function listPlanSteps(turn: Turn, subject: ContextCareer, route: Route): PlanStepDraft[] {
  const texts = listRouteSteps(turn, subject, route);
  if (route !== 'promotion') {
    texts.this_week.unshift(describeResearchStep(turn, subject));
    texts.this_month.unshift(`Shadow ${formatRole(subject)}, or ask one about a normal week`);
  }
  return timeframeSchema.options.flatMap((timeframe) =>
    texts[timeframe].flatMap((text) => (text ? { text, timeframe } : [])),
  );
}
