import { anyOf } from '../text/anyOf.ts';
import type { Clause } from './splitClauses.ts';

/** "My goal is…" describes the writer; "my sister is…" does not. */
const OWN_TOPIC = anyOf(
  'goal|dream|passions?|hobby|hobbies|interests?|skills?|strengths?|background|job|degree|major',
  'min|minimum|floor|salary|name|subjects?',
);
const OTHER_SUBJECT_PATTERN = new RegExp(
  `^${anyOf(
    `my (?!(?:\\w+ )?${OWN_TOPIC}\\b)\\w+`,
    "(?:he|she)'?s?|they|his|her|their|you|people|everyone|someone|most|many",
  )}\\b`,
  'i',
);
/** "I have a son who…" and "I'm asking for my sister" introduce another person. */
const OTHER_PERSON_PATTERN = /^(?:(?:have|know) .* who\b|(?:am )?asking for )/i;
/** A question, a command or a remark about something else: "nurses are patient and…". */
const NON_STATEMENT_PATTERN = new RegExp(
  `^${anyOf(
    'what|which|how|why|where|who|if|suppose|imagine|pretend|is|are|does|should',
    'tell|compare|explain|describe|list',
    '(?!my |loves? |likes? )(?:\\w+ ){1,3}(?:is|are)',
    'do(?! not)|(?:can|could|would|will)(?= you| an? |$)',
  )}\\b`,
  'i',
);
/** Words after which "I…" is asked, supposed or reported instead of stated. */
const EMBEDDING_PATTERN = new RegExp(
  `\\b${anyOf(
    '(?<!to |^(?=do$)(?!))do|did|am|was|have|can|could|would|should|will|might',
    'if|whether|unless|when|once|until|suppose|assuming|imagine|pretend|wish|(?<!not )forget',
    'what|which|where|how|something|anything|things?',
    'says?|said|thinks|(?:not|you|they|people) think|not (?:sure|like|that)',
  )}(?: that)?$`,
  'i',
);
/** Wordings that also govern the next clause: "a job that is stable and creative". */
const OPEN_SCOPE_PATTERN = /^used to (?:live|love|like|enjoy|hate)\b|\bthat(?: is|'s| are) \w+$/i;
/** A request for careers can carry the writer's limits: "suggest jobs that pay at least $60k". */
export const CAREER_REQUEST = anyOf(
  '(?:(?:can|could) you )?(?:suggest|recommend|find me|show me|give me)',
  '(?:what|which) (?:careers?|jobs?) (?:\\w+ ){1,3}me',
  '(?:do|get) that', // the end of "what can I do that…"
);
const CAREER_REQUEST_PATTERN = new RegExp(`^${CAREER_REQUEST}\\b`, 'i');
const FOR_OTHER_PERSON_PATTERN = /\b(?:him|her|them|for (?:my|a friend))\b/i;

/**
 * Keeps the clauses that the writer states about themselves. A clause without a subject
 * ("…and love hiking") belongs to the same person as the clause before it.
 */
export function selectOwnClauses(clauses: Clause[]): Clause[] {
  let isAboutWriter = true;
  let isStated = true;

  return clauses.filter((clause, index) => {
    const { predicate, startsWithI, connector, isQuestion } = clause;
    if (startsWithI) {
      isAboutWriter = !OTHER_PERSON_PATTERN.test(predicate);
      isStated = !isEmbedded(clause, clauses[index - 1]);
    } else {
      if (OTHER_SUBJECT_PATTERN.test(predicate) || OTHER_PERSON_PATTERN.test(predicate))
        isAboutWriter = false;
      if (connector === 'sentence') isStated = !isQuestion;
      if (NON_STATEMENT_PATTERN.test(predicate) || isEmbedded(clause, clauses[index - 1]))
        isStated = false;
    }
    if (CAREER_REQUEST_PATTERN.test(predicate)) {
      isAboutWriter = !FOR_OTHER_PERSON_PATTERN.test(predicate);
      isStated = true;
    }
    return isAboutWriter && isStated;
  });
}

function isEmbedded(clause: Clause, previousClause: Clause | undefined): boolean {
  if (!previousClause) return false;
  if (!clause.startsWithI) {
    return clause.connector === 'and' && OPEN_SCOPE_PATTERN.test(previousClause.predicate);
  }
  const subject = previousClause.startsWithI ? 'I ' : '';
  return clause.connector === 'none' && EMBEDDING_PATTERN.test(subject + previousClause.predicate);
}
