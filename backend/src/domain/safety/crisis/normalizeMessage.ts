import { anyOf } from '../../text/anyOf.ts';

/** Whole-word spellings and their standard form, applied in order. */
const SPELLINGS: [source: string, replacement: string][] = [
  // Contractions, with the apostrophe already removed
  ['(do|does|did|is|was|are|were|have|has|had|would|could|should)nt', '$1 not'],
  ['cant|cannot', 'can not'],
  ['wont', 'will not'],
  ['aint', 'am not'],
  ['dnt', 'do not'],
  ['im|iam', 'i am'],
  ['ive', 'i have'],
  ['id', 'i would'],
  ['(what|there|life)s', '$1 is'],
  ['imma|ima', 'i am going to'],
  ['wanna|wana|wanto|want (?:2|too)', 'want to'],
  ['gonna|gona|finna|boutta', 'going to'],
  ['tryna', 'trying to'],
  ['abt|bout', 'about'],
  ['any more|any longer|no more', 'anymore'],
  // Misspellings and words coined to avoid content filters
  ['my self|myslef|mysef|meself|myselff', 'myself'],
  ['k[i1]l+', 'kill'],
  ['d[i1]+e+', 'die'],
  ['s(?:u[i1]?|iu|oo)[cs]+[i1]?d(?:al|el|le)|sewer ?slidal', 'suicidal'],
  ['s(?:u[i1]?|iu|oo)[cs]+[i1]?de|suicid|sewer ?(?:slide|cide)', 'suicide'],
  ['un alive', 'unalive'],
  ['self ?(?:harm|injur|mutilat)(?:e|y|ed|ing|ion)?', 'selfharm'],
  ['oded', 'overdosed'],
  ['over dos(e|ed|ing)', 'overdos$1'],
];

const SPELLING_PATTERNS = SPELLINGS.map(
  ([source, replacement]) => [new RegExp(`\\b(?:${source})\\b`, 'g'), replacement] as const,
);

/** Intensifiers can stand between any two words of a phrase without changing its meaning. */
const INTENSIFIER_PATTERN = new RegExp(
  `\\b${anyOf(
    'just|really|rly|literally|honestly|seriously|actually|genuinely|truly|simply|even|ever|still',
    'kinda|kind of|sort of|lowkey|fucking|fuckin|fking|freaking|damn',
  )} `,
  'g',
);

/**
 * Returns `text` in lower-case standard words with single spaces. Each clause is one line, and a
 * blank line separates sentences.
 */
export function normalizeMessage(text: string): string {
  const plainText = text
    .replace(/['’‘ʼ`´]/g, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}]/gu, '')
    .replace(/[;!?\n]/g, '.')
    .replace(/[:()—–]| - /g, ',')
    .replace(/[^a-z\d.,]+/g, ' ');
  const standardText = SPELLING_PATTERNS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    plainText,
  );
  return standardText
    .replace(INTENSIFIER_PATTERN, '')
    .replace(/\b(to|kill)[ .]+(die|myself)\b/g, '$1 $2') // a pause: "I want to… die"
    .replace(/ ?[.,][ .,]*/g, (punctuation) => (punctuation.includes('.') ? '\n\n' : '\n'))
    .trim();
}
