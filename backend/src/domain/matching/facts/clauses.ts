import type { FactCategory, FactContent } from '../../../schemas/memory.ts';
import { parseSentiment } from '../../memory/sentiment.ts';
import { anyOf } from '../../text/anyOf.ts';
import { collapseWhitespace } from '../../text/text.ts';

/** `weakness` is "bad at math"; `neutral` is "doesn't mind blood" or "no experience in sales". */
type Stance = 'positive' | 'dislike' | 'weakness' | 'neutral';

/** One thing that a fact says: "loves animals but hates blood" has two. */
export interface Clause {
  fact: FactContent;
  /** The user's words without the verb that introduces them: "animals". */
  subject: string;
  stance: Stance;
}

const SEPARATOR_PATTERN =
  /[,;] ?|\. | (?:and|or|but) | (?=(?:without|with no|instead of|rather than) )/i;

const CAREER_CHANGE = anyOf(
  String.raw`(?:switch|mov|transition|chang|pivot)\w{0,3} (?:careers? )?(?:away )?(?:from|out of)`,
  'leave|quit',
);
/** Captures "teaching" in "switch from teaching to tech". */
const CAREER_CHANGE_PATTERN = new RegExp(
  `\\b${CAREER_CHANGE} (.{1,60}?) (?:to|into|for|and) `,
  'i',
);

const OWN_CHILDREN =
  anyOf(
    'my|her|his|their|our|has|have|raising|raised',
    'time (?:with|for)|home with|provide for',
    'two|three|four|\\d',
  ) + ' (?:the |own |young |little |small )?(?:kids?|child(?:ren)?|bab(?:y|ies)|toddlers?|teens?)';
/** The user's own life: "my kids" is not about childcare, nor "her manager" about management. */
const CIRCUMSTANCE_PATTERN = new RegExp(
  `\\b${anyOf(
    OWN_CHILDREN,
    '(?:afford|needs?|find|pay for) childcare',
    '(?:my|her|his|their|current) (?:managers?|supervisors?|teachers?)',
    '(?:my|her|his|their) (?:mental |physical )?health',
  )}\\b`,
  'gi',
);

const FILLER_PATTERN = new RegExp(
  `^(?:${anyOf("and|but|i|i['’]m|i['’]d|is|am|has|have|also|really|very|much", 'would (?:like|love)|wants?|hopes?|plans? to|needs?|to|an?')} )+`,
  'i',
);

function createLeadPattern(...phrases: string[]): RegExp {
  return new RegExp(`^${anyOf(...phrases)} `, 'i');
}

const DOES_NOT = "do(?:es)?(?:n['’]?t| not)";
const STANCE_PATTERNS: [Stance, RegExp][] = [
  [
    'neutral',
    createLeadPattern(
      `${DOES_NOT} (?:mind|know|have|care)`,
      'not (?:afraid|scared|sure|bothered)',
      'no (?:experience|background|problem)',
      'never (?:worked|studied|tried)|dropped out',
    ),
  ],
  [
    'weakness',
    createLeadPattern(
      '(?:bad|terrible|poor|weak|not (?:very |so |that )?(?:good|great|strong)) (?:at|with|in)',
      'struggles? (?:with|in)',
    ),
  ],
  [
    'dislike',
    createLeadPattern(
      `(?:${DOES_NOT}|never|no longer) wants?`,
      'with no|without|instead of|rather than',
      'avoids?|leave|quit|stop|(?:get|stay) (?:out of|away from)',
      '(?:tired|sick|afraid|scared) of|allergic to|squeamish (?:about|around)',
      '(?:burn(?:ed|t) out|bored) (?:on|of|from|in|by|with)',
    ),
  ],
  [
    'positive',
    createLeadPattern(
      '(?:good|great|skilled|experienced|proficient|fluent|strong|excels) (?:at|with|in)',
      '(?:passionate|curious|cares?) about|fascinated by|interest in|into',
      'prefers?|knows?|considering|dreams of',
    ),
  ],
];
/** A dislike among interests and goals ("not sales"), but a mere absence elsewhere ("no CDL"). */
const EXCLUSION_PATTERN = /^not? (?:into )?/i;
const NEGATION_PATTERN = /\b(?:no|not|never)\b|n['’]t\b/i;

function parseClause(
  text: string,
  category: FactCategory,
  inheritedStance: Stance,
): Omit<Clause, 'fact'> {
  const statement = text.replace(FILLER_PATTERN, '');
  const sentiment = parseSentiment(statement);
  if (sentiment.isDislike !== null) {
    // `sentiment.subject` is lower case; the same characters of `statement` keep "UX" as typed.
    const subject = statement.slice(-sentiment.subject.length);
    return { subject, stance: sentiment.isDislike ? 'dislike' : 'positive' };
  }
  for (const [stance, pattern] of STANCE_PATTERNS) {
    if (pattern.test(statement)) return { subject: statement.replace(pattern, ''), stance };
  }
  if ((category === 'interests' || category === 'goals') && EXCLUSION_PATTERN.test(statement)) {
    return { subject: statement.replace(EXCLUSION_PATTERN, ''), stance: 'dislike' };
  }
  const isNegated = inheritedStance === 'positive' && NEGATION_PATTERN.test(statement);
  return { subject: statement, stance: isNegated ? 'neutral' : inheritedStance };
}

/** A clause without a verb of its own continues the stance of the one before it. */
export function splitFact(fact: FactContent): Clause[] {
  const texts = collapseWhitespace(fact.text.replace(CIRCUMSTANCE_PATTERN, ''))
    .replace(CAREER_CHANGE_PATTERN, ', leave $1, interested in ')
    .replace(/[.!]$/, '')
    .split(SEPARATOR_PATTERN);
  const clauses: Clause[] = [];
  for (const text of texts) {
    const inheritedStance = clauses.at(-1)?.stance ?? (fact.isDislike ? 'dislike' : 'positive');
    const { subject, stance } = parseClause(text.trim(), fact.category, inheritedStance);
    clauses.push({ fact, subject: subject.replace(FILLER_PATTERN, ''), stance });
  }
  return clauses;
}
