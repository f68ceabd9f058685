import { describeGrowth } from '../domain/careers/growth.ts';
import { listQualifications } from '../domain/careers/profile.ts';
import { NATIONAL_REGION } from '../domain/careers/salary.ts';
import { getRegionName } from '../domain/regions/regions.ts';
import type { ContextCareer, ReplyContext } from '../domain/replies/replyContext.ts';
import type { Message } from '../schemas/messages.ts';
import type { ModelReply } from '../schemas/modelOutput.ts';
import { COUNSELOR_RULES, INTENT_INSTRUCTIONS } from './counselorRules.ts';
import { escapeTags, formatDataBlock, type PromptMessage } from './promptMessage.ts';

function describeCareer(
  { career, relation, userJobTitle, salary, assessment, currentFitScore }: ContextCareer,
  context: ReplyContext,
): object {
  const { figures } = career;
  const overview = {
    careerId: career.id,
    title: career.title,
    relation,
    userJobTitle: userJobTitle ?? undefined,
    summary: career.summary,
    salary: { ...salary, region: getRegionName(salary.region) },
    nationalSalary: salary.region === NATIONAL_REGION ? undefined : figures.salary,
    outlook: describeGrowth(figures.growthPercent, context.release),
    annualOpenings: figures.annualOpenings,
    figuresDescribeGroup: figures.blsGroupTitle ?? undefined,
    qualifications: listQualifications(career),
    fit: {
      factors: assessment.factors,
      computedEstimate: assessment.estimatedScore,
      scoreAlreadyShown: currentFitScore ?? undefined,
      mainGap: assessment.mainGap,
      salaryCut: assessment.salaryCut ?? undefined,
      trainingMonthsNeeded: assessment.trainingMonths,
      brokenLimits: assessment.brokenLimits.map(({ description }) => description),
      isDisliked: assessment.isDisliked,
    },
  };
  if (relation === 'recommended' || relation === 'next_role') return overview;
  const { responsibilities, dailyTasks, skills, levels } = career;
  return {
    ...overview,
    responsibilities,
    dailyTasks,
    skills,
    levels,
    relativeAiExposure: figures.aiExposure,
  };
}

function describeUser({ facts, profile, blockingLimits }: ReplyContext): object {
  return {
    facts: facts.map(({ category, text, isDislike }) => ({
      category,
      text,
      isDislike: isDislike || undefined,
    })),
    currentJobTitle: profile.currentJobTitle,
    minSalary: profile.minSalary,
    maxTrainingMonths: profile.maxTrainingMonths,
    limitsThatExcludeEveryCareer: blockingLimits.length > 0 ? blockingLimits : undefined,
  };
}

function buildSystemPrompt(context: ReplyContext): string {
  const { counselor, careers, salaryDifferences, plan, intent, release } = context;
  // Sections that never change come first, so a model service can cache the prefix.
  const sections = [
    COUNSELOR_RULES,
    `# Your field\nYou are ${counselor.name} (${counselor.specialization}).`,
    ...counselor.systemPrompt,
    `# Data\nSalaries are in US dollars, from the BLS survey of ${release.salarySurveyPeriod}.`,
    formatDataBlock('user', describeUser(context)),
    formatDataBlock(
      'careers',
      careers.map((career) => describeCareer(career, context)),
    ),
  ];
  if (salaryDifferences.length > 0)
    sections.push(formatDataBlock('median_salary_differences', salaryDifferences));
  if (plan) {
    const steps = plan.steps.map(({ text, timeframe, isDone }) => ({ text, timeframe, isDone }));
    sections.push(
      'This chat is a check-in on the saved plan below: acknowledge progress and help with the next open step.',
      formatDataBlock('saved_plan', { title: plan.title, steps }),
    );
  }
  if (intent) sections.push(`# This reply\n${INTENT_INSTRUCTIONS[intent]}`);
  return sections.join('\n\n');
}

/** Earlier replies are shown in the output format, which keeps a model answering in it. */
function formatHistoryContent({ role, text, suggestions, plan }: Message): string {
  if (role === 'user') return text;
  const cards = (suggestions ?? []).map(({ careerId, title, fitScore, reason }) => ({
    careerId,
    title,
    fitScore,
    reason,
  }));
  return JSON.stringify({ isCrisis: false, text, suggestions: cards, plan } satisfies ModelReply);
}

/** Roles strictly alternate, starting with the user: some chat templates reject anything else. */
export function buildReplyPrompt(context: ReplyContext): PromptMessage[] {
  const turns: PromptMessage[] = [];
  for (const message of context.history) {
    const previousTurn = turns.at(-1);
    const content = escapeTags(formatHistoryContent(message));
    if (previousTurn?.role === message.role) previousTurn.content += `\n\n${content}`;
    else if (previousTurn || message.role === 'user') turns.push({ role: message.role, content });
  }
  return [{ role: 'system', content: buildSystemPrompt(context) }, ...turns];
}
