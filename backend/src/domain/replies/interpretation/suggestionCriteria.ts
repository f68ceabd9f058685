import type { EducationLevel } from '../../../schemas/careerEnums.ts';
import { isKnownTopic } from '../../matching/lexicon/isKnownTopic.ts';
import { DURATION, parseMonths } from '../../statements/rules/duration.ts';
import { normalizeRequest } from './requestText.ts';

/** `higher` is relative to the user's current career. */
export type SalaryPreference = 'high' | 'higher' | 'highest';

/** Conditions of one request for suggestions. Unlike facts, they are not remembered. */
export interface SuggestionCriteria {
  /** "healthcare" for "Suggest careers in healthcare". */
  topic?: string;
  /** "introverted" for "What jobs are good for introverts?". */
  trait?: string;
  maxEducationLevel?: EducationLevel;
  maxTrainingMonths?: number;
  salaryPreference?: SalaryPreference;
  prefersLowAiExposure?: true;
  prefersFastGrowth?: true;
}

const SHORT_TRAINING_MONTHS = 12;

const TOPIC_PATTERNS = [
  /\b(?:careers?|jobs?|roles?|something|anything|do|to work) (?:in|with|like|involv\w+|(?:related|similar) to|(?:that )?uses?|(?:that )?work(?:ing)? with|for (?:someone|people) who|where (?:i|you|u)(?: can| get to)?) (?:an? )?([^.,;?!]{2,60}?)(?= that | without | degree| a lot|[.,;?!]|$)/,
  /\b(?:what|which|about|suggest|recommend|any|some) (?!other|more|good|new|different|some|me|about)(\w+) (?:careers|jobs)\b/,
  /\bhow can i (?:work with )?(help \w+|\w+)/,
];
const TRAIT_PATTERN =
  /\b(?:for|suits?) (?:an? )?((?:intro|extr[oa])vert|(?:shy|quiet|creative|outgoing|organized|analytical)(?= (?:people|person)))/;
/** "I don't want to work with kids" requests no topic. */
const REFUSAL_PATTERN = /\b(?:(?:dont|not|never) (?:want|like)|hate) (?:(?! but )[^.,;?!])*/g;

/** A topic that is negated or quantified is a constraint: "with no degree", "with 2 years". */
const NON_TOPIC_PATTERN =
  /\b(no|not|little|less|short|hates?|dislikes?|dont|doesnt|\d+|pay|salary|demand|degree|my|me|it|this|that|these|those)\b/;

/** What the user rules out, with the highest level that remains. */
const EDUCATION_CAP_PATTERNS: [EducationLevel, RegExp][] = [
  [
    'bachelor',
    /\b(without|no|(dont|doesnt|not) (need|require|want)) (to go to )?(a )?(masters|grad\w*)\b/,
  ],
  [
    'certificate',
    /\b(without|w\/o|with no|(dont|doesnt|not) (need|require|want( to go)?)) (\S+ ){0,2}(degree|college|bachelors)\b/,
  ],
];

const SALARY_PATTERNS: [SalaryPreference, RegExp][] = [
  [
    'highest',
    /\b((highest|best|top)[- ](pay|paying|paid|salary)|(pays?|makes?|earns?) the (most|best)(?! of| use))\b/,
  ],
  [
    'higher',
    /\b((pays?|make|earn) (more|better)|(higher|better)[- ](pay|paying|paid|salary)|more money|less than i (make|earn)|(pay|thats|those are) (is )?too low|pay enough|(im|being) broke)\b/,
  ],
  [
    'high',
    /\b(pays? (well|good|a lot)|(high|well|good)[- ](pay|paying|paid|salary)|(good|lots? of) money)\b|^money\W*$/,
  ],
];

const MAX_DURATION_PATTERN = new RegExp(
  String.raw`\b(?:takes?|in under|in less than) (?:under |less than )?${DURATION}`,
);
const SHORT_TRAINING_PATTERN =
  /\b(short(er)?|quick|fast|little|less|minimal|(without|not) (much|a lot of)) (training|school(ing)?|program|course)|\bquick to (get into|learn|start)\b/;
const LOW_AI_EXPOSURE_PATTERN =
  /\b((safer?|safest|protected) from (ai|automation|robots)|(ai|automation|future)[- ]proof|(ai|robots) (cant|wont) (replace|take|do)|wont (be|get) (replaced|automated))\b/;
const FAST_GROWTH_PATTERN =
  /\b(fast(est)?[- ]growing|growing (the )?fast(est)?|in[- ](high )?demand)\b/;
const ALTERNATIVES_PATTERN =
  /\b((what|anything|something) else(?! (should|do|i) )|(more|other|different) (careers|jobs|roles|ideas|options|suggestions|ones)|others\W*$|none of)|^(show me |any )?(more|other|another|different)( please| pls)?\W*$|\b(not|dont (like|want)|hate) (the (first|second|third|last)|those|these|them|any of)\b/;

function findTopic(text: string): string | undefined {
  if (isKnownTopic(text)) return text;
  const requestText = text.replace(REFUSAL_PATTERN, '');
  return TOPIC_PATTERNS.flatMap((pattern) => pattern.exec(requestText)?.[1] ?? [])
    .find((topic) => !NON_TOPIC_PATTERN.test(topic))
    ?.replace(/^help /, 'helping ');
}

function findMaxTrainingMonths(text: string): number | null {
  const statedMonths = parseMonths(MAX_DURATION_PATTERN.exec(text)?.groups ?? {});
  return statedMonths ?? (SHORT_TRAINING_PATTERN.test(text) ? SHORT_TRAINING_MONTHS : null);
}

/** The result has a key only for each condition that the message states. */
export function detectSuggestionCriteria(messageText: string): SuggestionCriteria {
  const text = normalizeRequest(messageText);
  const topic = findTopic(text);
  const trait = TRAIT_PATTERN.exec(text)?.[1]?.replace(/vert$/, 'verted');
  const maxEducationLevel = EDUCATION_CAP_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0];
  const maxTrainingMonths = findMaxTrainingMonths(text);
  const salaryPreference = SALARY_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0];
  return {
    ...(topic && { topic }),
    ...(trait && { trait }),
    ...(maxEducationLevel && { maxEducationLevel }),
    ...(maxTrainingMonths !== null && { maxTrainingMonths }),
    ...(salaryPreference && { salaryPreference }),
    ...(LOW_AI_EXPOSURE_PATTERN.test(text) && { prefersLowAiExposure: true }),
    ...(FAST_GROWTH_PATTERN.test(text) && { prefersFastGrowth: true }),
  };
}

/** True for "Anything else?" and "Not those". */
export function isAlternativesRequest(messageText: string): boolean {
  return ALTERNATIVES_PATTERN.test(normalizeRequest(messageText));
}
