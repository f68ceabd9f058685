import type { EducationLevel } from '../../../schemas/careerEnums.ts';
import { parseNumber, SPELLED_NUMBER } from '../../money/numbers.ts';
import { normalizeRequest } from './requestText.ts';

/** Conditions of one request for suggestions. Unlike facts, they are not remembered. */
export interface SuggestionCriteria {
  /** "healthcare" for "Suggest careers in healthcare". */
  topic: string | null;
  maxEducationLevel: EducationLevel | null;
  maxTrainingMonths: number | null;
  prefersHighSalary: boolean;
  excludesEarlierCareers: boolean;
}

const TOPIC_PATTERNS = [
  /\b(?:careers?|jobs?|roles?|something|anything|do|to work) (?:in|with|like|involv\w+|(?:related|similar) to|(?:that )?uses?|(?:that )?work(?:ing)? with|for (?:someone|people) who) (?:an? )?([^.,;?!]{2,60}?)(?= that | without | degree|[.,;?!]|$)/,
  /\b(?:what|which|suggest|recommend|any|some) (?!other|more|good|new|different|some|me|about)(\w+) (?:careers|jobs)\b/,
  /\bhow can i (?:work with )?(help \w+|\w+)/,
];

/** A topic that is negated or quantified is a constraint: "with no degree", "with 2 years". */
const NON_TOPIC_PATTERN =
  /\b(no|not|little|less|hates?|dislikes?|dont|doesnt|\d+|pay|salary|demand|degree|my|me|it|this|that|these|those)\b/;

/** What the user rules out, with the highest level that remains. */
const EDUCATION_CAP_PATTERNS: [EducationLevel, RegExp][] = [
  ['bachelor', /\b(without|no|(dont|doesnt|not) (need|require)) (a )?(masters|grad\w*)\b/],
  [
    'certificate',
    /\b(without|with no|(dont|doesnt|not) (need|require)) (\S+ ){0,2}(degree|college|bachelors)\b/,
  ],
];

const MAX_DURATION_PATTERN = new RegExp(
  String.raw`\b(?:takes?|in under|in less than) (?:under |less than )?(\d{1,2}|a|${SPELLED_NUMBER}) (year|month)`,
);
const HIGH_SALARY_PATTERN =
  /\b(pays? (well|more|better|a lot|the most)|(high|highest|higher|best|well|good|better)[- ](pay|paying|paid|salary)|(more|good|most) money)\b/;
const ALTERNATIVES_PATTERN =
  /\b((what|anything|something) else(?! (should|do|i) )|(more|other|different) (careers|jobs|roles|ideas|options|suggestions|ones)|others\W*$|none of)|^(show me |any )?more( please| pls)?\W*$|\b(not|dont (like|want)|hate) (the (first|second|third|last)|those|these|them|any of)\b/;

export function detectSuggestionCriteria(messageText: string): SuggestionCriteria {
  const text = normalizeRequest(messageText);
  const topics = TOPIC_PATTERNS.flatMap((pattern) => pattern.exec(text)?.[1] ?? []);
  const [, amount, unit] = MAX_DURATION_PATTERN.exec(text) ?? [];
  return {
    topic:
      topics.find((topic) => !NON_TOPIC_PATTERN.test(topic))?.replace(/^help /, 'helping ') ?? null,
    maxEducationLevel:
      EDUCATION_CAP_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? null,
    maxTrainingMonths: amount ? parseNumber(amount) * (unit === 'year' ? 12 : 1) : null,
    prefersHighSalary: HIGH_SALARY_PATTERN.test(text),
    excludesEarlierCareers: ALTERNATIVES_PATTERN.test(text),
  };
}
