import type { EducationLevel } from '../../schemas/careerEnums.ts';
import type { MessageIntent } from '../../schemas/messages.ts';
import { parseNumber, SPELLED_NUMBER } from '../money/numbers.ts';
import { normalizeForComparison } from '../text/text.ts';

/** Conditions of one request for suggestions. Unlike facts, they are not remembered. */
export interface SuggestionCriteria {
  /** "healthcare" for "Suggest careers in healthcare". */
  topic: string | null;
  maxEducationLevel: EducationLevel | null;
  maxTrainingMonths: number | null;
  prefersHighSalary: boolean;
  excludesEarlierCareers: boolean;
}

/** The first intent with a matching pattern wins. All patterns match `normalizeRequest` output. */
const INTENT_PATTERNS: [MessageIntent, RegExp[]][] = [
  [
    'create_plan',
    [
      /\b(make|create|build|write|draft|give|need|want|get|like|suggest)( me)? an? (\S+ ){0,3}(?<!(lesson|business|meal|backup) )(plan|roadmap)\b/,
      /\b(help me plan|(make|create) (the|my) plan|plan (out )?my|step[- ]by[- ]step|what steps)\b/,
      /^(an? )?(plan|roadmap)( for\b| please| pls|\W*$)/,
    ],
  ],
  [
    'compare_careers',
    [
      /\b(compare|comparison|versus|vs|(difference|choos\w+|decid\w+|torn) between)\b/,
      /\bwhich (?!career|job)(\S+ ){0,3}(better|best|pays more|pays (the )?most|should i (pick|choose))\b/,
      /\bshould i (be|become|study|go into) (\S+ ){1,5}or (?!not\b)/,
    ],
  ],
  [
    'suggest_careers',
    [
      /\b(sugg?est|recc?omm?end|(show|find|give) me|brainstorm|explore) (\S+ ){0,4}(carr?ee?rs?|jobs?|roles?|paths?|options|ideas|something)\b/,
      /\b(career|job|any|some|more|other) (ideas|suggestions|options|recommendations)\b(?! (for|on|about) (?!me\b))/,
      /\b(what|which|any|other|good|best|paying) (\S+ ){0,3}(carr?ee?rs|jobs|professions)\b/,
      /^(\S+ ){0,2}(careers|jobs|something|anything) (in|with|without|for|that|where|like|working|involving|similar)\b/,
      /\b(what|which) (\S+ ){0,2}(career|job|work|field|trade)( path)? (should|would|could|can|might|fits|suits|pays|is (right|best|good))\b/,
      /\bwhat (else )?(should|could|can) i (do with|do for (a living|work)|do instead|become|be\W*$)/,
      /\b(what else (could|can|is there)|what are my options|what would i be good at)\b/,
      /\b((change|switch) careers|career change|(looking for|need|want) a change|new career|something different|want to work (in|with|outside|outdoors))\b/,
      /\b(dont know|dunno|idk|no idea|no clue|not sure) what (i want to|i wanna|to) (be\b|study|do\b(?! about))/,
      /\b((find|choose|pick) an? career|should be my career|what (job|career) i want|what(s| is) (a good|the best) (job|career)|(highest|best)[- ]paying|need a (new )?job)\b/,
      /^(\S+ ){0,3}a way in\W*$|\bhow can i (help (people|others|kids|animals)|work with)\b/,
    ],
  ],
  [
    'assess_fit',
    [
      /\b(do|would|will|might) i fit\b/,
      /\b(my|your|good|right|bad) (fit|match)\b/,
      /\b(suits? me|fits? me|(right|good) (\S+ )?for me|(am i|im|i am) (suited|cut out|qualified))\b/,
      /\b(would|could|will) i (be (any )?good|do well|(be|make) a good|like|enjoy)\b/,
      /\bshould i (be|become) an? (?!.*\bbefore\b)/,
    ],
  ],
  [
    'advise_advancement',
    [
      /\b(?<!in )(advance|advancing|advancement|promotion|promoted)\b/,
      /\b(mov(e|ing) up|level up|step up from|get ahead|get to senior|career ladder|next (role|level|move))\b/,
      /\b(go|move|switch|transition) from \S+/,
      /\b(do after being|what comes after|whats next for|where (can|could|does) (\S+ ){1,4}lead)\b/,
      /^(for )?(my )?next step\W*$/,
    ],
  ],
];

/** "Do I need a CPA to get ahead?" asks about one requirement, whatever else it mentions. */
const REQUIREMENT_QUESTION_PATTERN = /^do (i|you) (really )?(need|have to)\b/;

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

/** Lower case without apostrophes, so that "Don’t", "don't" and "dont" are equal. */
export function normalizeRequest(messageText: string): string {
  return normalizeForComparison(messageText).replaceAll("'", '');
}

export function detectIntent(messageText: string): MessageIntent | null {
  const text = normalizeRequest(messageText);
  if (REQUIREMENT_QUESTION_PATTERN.test(text)) return null;
  return (
    INTENT_PATTERNS.find(([, patterns]) => patterns.some((pattern) => pattern.test(text)))?.[0] ??
    null
  );
}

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
