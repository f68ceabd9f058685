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
import { findMentionedState } from '../regions/regions.ts';
import { interpretMessage } from './interpretation/interpretMessage.ts';
import { resolveCriteria } from './interpretation/resolveCriteria.ts';
import type { SuggestionCriteria } from './interpretation/suggestionCriteria.ts';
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

/** A requested topic or trait steers one selection only, and changes no fit factor. */
function listCriteriaFacts({ topic, trait }: SuggestionCriteria): FactContent[] {
  return [
    ...(topic ? [createUntypedFactContent('interests', topic)] : []),
    ...(trait ? [createUntypedFactContent('personality', trait)] : []),
  ];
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

  const criteriaFacts = intent === 'suggest_careers' ? listCriteriaFacts(criteria) : [];
  const selection = selectContextCareers({
    ...interpretation,
    statedFacts: interpretation.statedFacts.concat(criteriaFacts),
    catalog,
    counselor,
    profile:
      criteriaFacts.length > 0
        ? buildUserProfile(catalog.matchingIndex, [...knownFacts, ...criteriaFacts])
        : profile,
    criteria,
    earlierReplies,
    plan,
    messageText: userMessage.text,
  });
  // Cards and limits use the user's own region, so only a request without cards can name another.
  const requestedState =
    intent === null || intent === 'compare_careers' ? findMentionedState(userMessage.text) : null;
  const careers = selection.careers.map(({ career, relation }) => {
    const assessment = assessFit(catalog.matchingIndex, profile, career);
    return {
      career,
      relation,
      userJobTitle: career === profile.currentCareer ? (profile.jobs[0]?.label ?? null) : null,
      salary: getRegionalSalary(career, requestedState ?? profile.region),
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
