import type { CounselorRecord } from '../../schemas/counselors.ts';
import type { FactContent, MemoryFact } from '../../schemas/memory.ts';
import type { Message } from '../../schemas/messages.ts';
import type { Plan } from '../../schemas/plans.ts';
import type { Catalog } from '../careers/catalog.ts';
import { getMedianDifference, getRegionalSalary, NATIONAL_REGION } from '../careers/salary.ts';
import { findCurrentFitScore, type StoredFitScore } from '../fit/fitScore.ts';
import { assessFit } from '../matching/assessFit.ts';
import { buildUserProfile } from '../matching/userProfile.ts';
import { createUntypedFactContent } from '../memory/factContent.ts';
import { isConflictingFact, isDuplicateFact } from '../memory/planFactWrite.ts';
import { selectContextFacts } from '../memory/selectContextFacts.ts';
import { interpretMessage } from './interpretation/interpretMessage.ts';
import { resolveCriteria } from './interpretation/resolveCriteria.ts';
import type { ContextCareer, ReplyContext, SalaryDifference } from './replyContext.ts';
import { selectContextCareers } from './selection/selectContextCareers.ts';

/** The stored data that one reply depends on. */
export interface ReplyInput {
  catalog: Catalog;
  counselor: CounselorRecord;
  userMessage: Message;
  /** Oldest first, without `userMessage`. */
  earlierMessages: Message[];
  facts: MemoryFact[];
  fitScores: StoredFitScore[];
  plan: Plan | null;
}

function applyStatedFact(facts: FactContent[], statedFact: FactContent): FactContent[] {
  if (facts.some((fact) => isDuplicateFact(fact, statedFact))) return facts;
  return [...facts.filter((fact) => !isConflictingFact(fact, statedFact)), statedFact];
}

function listSalaryDifferences(careers: ContextCareer[]): SalaryDifference[] {
  return careers.flatMap((from, index) =>
    careers.slice(index + 1).flatMap((to) => {
      const region = from.salary.region === to.salary.region ? to.salary.region : NATIONAL_REGION;
      const fromSalary = getRegionalSalary(from.career, region);
      const amount = getMedianDifference(fromSalary, getRegionalSalary(to.career, region));
      if (amount === null) return [];
      return {
        fromCareerId: from.career.id,
        toCareerId: to.career.id,
        amount,
        period: fromSalary.period,
        region,
      };
    }),
  );
}

export function buildReplyContext(input: ReplyInput): ReplyContext {
  const { catalog, counselor, userMessage, earlierMessages, facts, fitScores, plan } = input;
  const earlierReplies = earlierMessages.filter(({ role }) => role === 'assistant');
  const interpretation = interpretMessage(catalog, userMessage, earlierReplies, counselor.greeting);
  const { intent } = interpretation;
  const criteria = resolveCriteria(userMessage, earlierMessages);

  const knownFacts = interpretation.statedFacts.reduce(applyStatedFact, facts);
  const profile = buildUserProfile(catalog.matchingIndex, knownFacts);

  // A requested topic steers this selection only. It is not a fact, so it changes no fit factor.
  const topicFact =
    intent === 'suggest_careers' && criteria.topic
      ? createUntypedFactContent('interests', criteria.topic)
      : null;
  const selection = selectContextCareers({
    ...interpretation,
    statedFacts: interpretation.statedFacts.concat(topicFact ?? []),
    catalog,
    counselor,
    profile: topicFact
      ? buildUserProfile(catalog.matchingIndex, [...knownFacts, topicFact])
      : profile,
    criteria,
    earlierReplies,
    plan,
    messageText: userMessage.text,
  });
  const careers = selection.careers.map(({ career, relation }) => {
    const assessment = assessFit(catalog.matchingIndex, profile, career);
    return {
      career,
      relation,
      userJobTitle: career === profile.currentCareer ? (profile.jobs[0]?.label ?? null) : null,
      salary: getRegionalSalary(career, profile.region),
      assessment,
      currentFitScore:
        findCurrentFitScore(fitScores, career.id, assessment.factors)?.fitScore ?? null,
    };
  });

  const isComparison = intent === 'compare_careers' || intent === 'advise_advancement';
  const topicText = [userMessage.text, ...careers.map(({ career }) => career.title)].join(' ');
  return {
    counselor,
    intent,
    criteria,
    facts: selectContextFacts(facts, topicText),
    profile,
    history: [...earlierMessages, userMessage],
    careers,
    blockingLimits: selection.blockingLimits,
    salaryDifferences: isComparison ? listSalaryDifferences(careers) : [],
    plan,
    release: catalog.release,
  };
}
