import type { Topic } from './facts/topics.ts';

const MAX_LISTED_LABEL_COUNT = 3;
/** A vowel sound: "electrician" and "RN", but not "UX designer" or "utility worker". */
const VOWEL_SOUND_PATTERN =
  /^(?:[aeio]|u(?!ni|ti|se|x|i)|x-|[AEFHILMNORSX][A-Z]|(?:rn|lpn|hr|hvac)\b)/;

export function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Lowers capitalized words and keeps abbreviations: "ICU Nurse" becomes "ICU nurse". */
export function lowerCaseWords(text: string): string {
  return text.replace(/\b[A-Z](?:[a-z]+|[A-Z]{4,})\b/g, (word) => word.toLowerCase());
}

/** A fact says "working with their hands"; text that addresses the user says "your hands". */
export function convertToSecondPerson(text: string): string {
  return text.replace(/\b(?:my|their|his|her)(?= )/gi, 'your');
}

export function addArticle(noun: string): string {
  return `${VOWEL_SOUND_PATTERN.test(noun) ? 'an' : 'a'} ${noun}`;
}

/** "a registered nurse", "an RN". */
export function formatJobTitle(title: string): string {
  return addArticle(lowerCaseWords(title));
}

export function joinLabels(topics: Topic[]): string {
  return topics
    .slice(0, MAX_LISTED_LABEL_COUNT)
    .map(({ label }) => label)
    .join(', ');
}
