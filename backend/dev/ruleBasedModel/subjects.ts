import type { ContextCareer } from '../../src/domain/replies/replyContext.ts';
import { extractTerms } from '../../src/domain/text/terms.ts';
import type { Message } from '../../src/schemas/messages.ts';
import type { Turn } from './turn.ts';
import { formatRole } from './wording.ts';

/** Phrasings that name a career: "become an astronaut", "what do astronauts earn". */
const CAREER_NAME_PATTERN =
  /\b(become|becoming|be|being|as|(tell me|know) about) an? (?!good|fit|second|beginner|student)|\b(do|does|would) (?!(it|they|that|this|these|those|the|i|you|one|each|people)\b)(\w+ ){1,3}(make|earn|get paid|do)\b|\bi fit (?!(it|that|this|them|these|those|there|the|in|well|best)\b)\w/;

/** Drops the further candidates of a mention, such as nursing assistant for "nurse". */
function selectNamedCareers(requested: ContextCareer[], text: string): ContextCareer[] {
  const unmatchedTerms = new Set(extractTerms(text));
  const named = requested.filter(({ career }) =>
    [career.title, ...career.alternateTitles].some((title) =>
      unmatchedTerms.delete(extractTerms(title).at(-1) ?? ''),
    ),
  );
  return named.length > 0 ? named : requested.slice(0, 1);
}

function selectShownCareers(
  discussed: ContextCareer[],
  { suggestions, text }: Message,
): ContextCareer[] {
  return discussed.filter(({ career }) =>
    suggestions
      ? suggestions.some(({ careerId }) => careerId === career.id)
      : text.toLowerCase().includes(career.title.toLowerCase()),
  );
}

/** True when the message names a career that the catalog lacks. */
export function namesUnlistedCareer({ careers, text }: Turn): boolean {
  return (
    careers.every(({ relation }) => relation !== 'requested') && CAREER_NAME_PATTERN.test(text)
  );
}

/** The careers that the message is about: those it names, else those the user last saw. */
export function listSubjects(turn: Turn): ContextCareer[] {
  const requested = turn.careers.filter(({ relation }) => relation === 'requested');
  if (requested.length > 0)
    return turn.intent ? requested : selectNamedCareers(requested, turn.text);
  if (namesUnlistedCareer(turn)) return [];
  const discussed = turn.careers.filter(({ relation }) => relation === 'discussed');
  return (
    turn.earlierReplies
      .map((reply) => selectShownCareers(discussed, reply))
      .findLast(({ length }) => length > 0) ?? discussed.slice(0, 1)
  );
}

/** The one career that the message is about. Of several, the one that the previous reply offered. */
export function findOnlySubject(turn: Turn): ContextCareer | undefined {
  const subjects = listSubjects(turn);
  if (subjects.length === 1) return subjects[0];
  return subjects.find(
    (subject) =>
      subject.relation === 'discussed' &&
      turn.earlierReplies.at(-1)?.text.includes(`${formatRole(subject)}?`),
  );
}
