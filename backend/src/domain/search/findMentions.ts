import { createWordSet, isStopWord } from '../text/terms.ts';
import { isAmbiguousPhrase, isFollowUpTopic, VETERAN_PATTERN } from './ambiguousPhrases.ts';
import { isOnetSource, isTitleSource } from './careerPhrases.ts';
import { findPhraseOccurrences, type PhraseOccurrence } from './findPhraseOccurrences.ts';
import {
  hasCareerCue,
  hasFieldCue,
  hasGoalCue,
  hasTitleCue,
  hasTopicCue,
  isJobCondition,
  isOtherPerson,
  isUsedAsVerb,
} from './mentionContext.ts';
import type { Phrase } from './phraseIndex.ts';
import type { SearchIndex } from './searchIndex.ts';

/** In lower case these read as "it", "hour", "no problem" and "right now". */
const CASE_SENSITIVE_ABBREVIATIONS = createWordSet('IT HR NP NPs PR RN RNs');
const PROFESSION_ENDING_PATTERN = /(?:ist|ician|smith)$/;
/** O*NET lists "Team member" and "Hiring manager", but a message rarely means them as careers. */
const EVERYDAY_NOUNS = createWordSet(`
  boy employee expert girl hand help intern lead leader learner maker man manager member mother
  parent person professional student taker volunteer worker
`);
const CONJUNCTION_PATTERN = /^(?:, )?(?:,|and|or)(?: an?)?$/;

/** `possible` becomes a mention only in a list with a `certain` one: "nurse or cook". */
type Certainty = 'certain' | 'possible' | 'none';

function isOnetMention({ phrase, key, typedWords, context }: PhraseOccurrence): boolean {
  if (EVERYDAY_NOUNS.has(phrase.keywords.at(-1) ?? ''))
    return typedWords.length > 1 && hasGoalCue(context);
  const isDistinctive = typedWords.length > 1 || PROFESSION_ENDING_PATTERN.test(key);
  return isDistinctive ? !isOtherPerson(context) : hasGoalCue(context);
}

function hasCue({ phrase, key, context }: PhraseOccurrence): boolean {
  const isField = phrase.meanings.some(({ source }) => source === 'fieldTerm');
  return (
    hasCareerCue(context) ||
    (isTitleSource(phrase.meanings[0].source) && hasTitleCue(context)) ||
    (isField && hasFieldCue(context)) ||
    (hasTopicCue(context) && !isFollowUpTopic(key))
  );
}

function getCertainty(occurrence: PhraseOccurrence, isAllCapitals: boolean): Certainty {
  const { phrase, key, typedWords, context, isWholeMessage } = occurrence;
  const { source } = phrase.meanings[0];
  if (source === 'topic') return 'none';
  if (isOnetSource(source)) return isOnetMention(occurrence) ? 'certain' : 'none';

  const isAbbreviation =
    CASE_SENSITIVE_ABBREVIATIONS.has(typedWords[0] ?? '') && (isWholeMessage || !isAllCapitals);
  if (isStopWord(key) && !isAbbreviation) return 'none';
  if (isWholeMessage || hasCue(occurrence)) return 'certain';
  if (isTitleSource(source) && typedWords.length === 1 && isUsedAsVerb(context)) return 'none';
  if (isTitleSource(source) ? isOtherPerson(context) : isJobCondition(context)) return 'none';
  return isAmbiguousPhrase(key) && !isAbbreviation ? 'possible' : 'certain';
}

function areListedTogether(first: PhraseOccurrence, second: PhraseOccurrence): boolean {
  if (first.startIndex > second.startIndex) return areListedTogether(second, first);
  const separator = first.context.after.split(' ', second.startIndex - first.endIndex).join(' ');
  return CONJUNCTION_PATTERN.test(separator);
}

/** Returns the phrases of a message that refer to a career: titles, then field terms. */
export function findMentions(index: SearchIndex, message: string): Phrase[] {
  const isAllCapitals = message === message.toUpperCase();
  const candidates = findPhraseOccurrences(index, message.replace(VETERAN_PATTERN, 'veteran'))
    .map((occurrence) => ({ certainty: getCertainty(occurrence, isAllCapitals), ...occurrence }))
    .filter(({ certainty }) => certainty !== 'none');
  const phrases = candidates
    .filter(
      (candidate, candidateIndex) =>
        candidate.certainty === 'certain' ||
        [candidates[candidateIndex - 1], candidates[candidateIndex + 1]].some(
          (neighbor) => neighbor?.certainty === 'certain' && areListedTogether(candidate, neighbor),
        ),
    )
    .map(({ phrase }) => phrase);
  const titles = phrases.filter(({ meanings }) => isTitleSource(meanings[0].source));
  return [...new Set([...titles, ...phrases])];
}
