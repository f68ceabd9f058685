import { VETERAN_PATTERN } from '../search/ambiguousPhrases.ts';
import { anyOf } from '../text/anyOf.ts';
import { findMatches } from '../text/findMatches.ts';

export interface Clause {
  /** The clause without its subject "I", contractions and filler words: "am good with numbers". */
  predicate: string;
  start: number;
  end: number;
  startsWithI: boolean;
  /** How the clause is joined to the one before it. `none` is unpunctuated text. */
  connector: 'sentence' | 'comma' | 'and' | 'or' | 'conjunction' | 'none';
  isQuestion: boolean;
}

/** Asserts that the text so far ends in a description of the writer: "I'm a nurse". */
const AFTER_DESCRIPTION = `(?<=\\b${anyOf("i(?:'?m| am) (?:an? |\\d|someone)", 'as an? ')}[\\w -]{0,60})`;
const CLAUSE_OPENER = anyOf(
  "i(?:'?m|'?ve|'d)?(?= )",
  'what|which|how (?:do|can|much)|(?:can|could) you|any (?:ideas|suggestions)',
  '(?<!you )(?:suggest|recommend|please|(?:help|show|give|tell) me)',
);
const CONJUNCTION = anyOf(
  'but|so(?! much| good)|because|although|however|whereas|-',
  `who${AFTER_DESCRIPTION}`,
);

const CONNECTOR_PATTERN = new RegExp(
  anyOf(
    '(?<sentence>(?:(?<!\\b[a-z]\\.[a-z]|\\bst|\\bsr)\\.(?= |$|i\\b)|[!?;\\n…]|\\.\\.)[.!?\\s]*|$)',
    // Not the comma of "60,000" or of "Retail manager, 15 years".
    '(?<comma>,(?!\\d{3}| ?\\d+\\+? (?:years|yrs)(?:(?: in| now)?(?:[,.]|$| and )|(?: of)? exp)))',
    '(?<and> (?:and(?! a half)|&|plus)(?= ))',
    '(?<or> or(?! more| less)(?= ))',
    `(?<conjunction> ${CONJUNCTION}(?= )|:(?! ?[$\\d])|[—()])`,
    ` (?=with (?:no|an?|only) |(?<=\\d )with |(?:looking|hoping) (?:to|for) |interested in )${AFTER_DESCRIPTION}`,
    ` (?=${CLAUSE_OPENER}\\b)`,
  ),
  'gi',
);
const NAMED_CONNECTORS = ['sentence', 'comma', 'and', 'or', 'conjunction'] as const;

const FILLER_WORD = anyOf(
  'really|also|just|actually|currently|recently|absolutely|definitely|totally|honestly|still|always',
  'especially|particularly|mostly|already|kinda|(?<!(?:that|this|the|what|any|some) )(?:kind|sort) of',
);
const OPENING_WORD = 'hi|hey|hello|well|ok|okay|yes|yeah|oh|btw|so|and|but|now|right now|then';
const CLOSING_WORD = anyOf(
  'any ?more|a lot|(?:so|very|that) much|at all|as well|too|either|though|tho',
  '(?:right )?now|these days|the most|one day|someday|eventually|lol|tbh|btw|etc',
);

/** Applied in order. */
const REWRITES: [RegExp, string][] = [
  [/[^\p{L}\p{N}\p{Sc}\p{Mn} '.,+#/&–-]|\ufe0f/gu, ' '],
  [/ +/g, ' '],
  [/\bi'?m\b/gi, 'I am'],
  [/\bi'?ve\b/gi, 'I have'],
  [/\bi'd\b/gi, 'I would'],
  [/\bcan(?:'?t|not)\b/gi, 'can not'],
  [/\bwon'?t\b/gi, 'will not'],
  [/\b(do|did|have|would)n'?t\b/gi, '$1 not'],
  [/\bwanna\b/gi, 'want to'],
  [/ w(?:\/(?!o\b) ?| )/gi, ' with '],
  [VETERAN_PATTERN, 'veteran'],
  [/\bhighschool\b/gi, 'high school'],
  [/(?<=^ ?|[a-z] )IT(?= ?$| for )/g, 'information technology'], // not the pronoun
  [/\bhave got\b/gi, 'have'],
  [new RegExp(`\\b${FILLER_WORD} `, 'gi'), ''],
  [new RegExp(`^ ?(?:(?:${OPENING_WORD})(?: |$)){0,3}`, 'i'), ''],
  [new RegExp(`(?: ${CLOSING_WORD}){1,3} ?$| $`, 'i'), ''],
];

/** Splits `text` at punctuation, at conjunctions and where an unpunctuated clause begins. */
export function splitClauses(text: string): Clause[] {
  // Both replacements keep the length, so that clause offsets are valid in `text`.
  const plainText = text.replace(/[’‘ʼ`´]/g, "'").replace(/[^\S\n]/g, ' ');
  const clauses: Clause[] = [];
  let start = 0;
  let connector: Clause['connector'] = 'sentence';

  for (const match of findMatches(plainText, CONNECTOR_PATTERN)) {
    const words = REWRITES.reduce(
      (result, [pattern, replacement]) => result.replace(pattern, replacement),
      plainText.slice(start, match.index),
    );
    if (words) {
      const predicate = words.replace(/^i /i, '');
      const isQuestion = match[0].includes('?');
      clauses.push({
        predicate,
        start,
        end: match.index,
        startsWithI: predicate !== words,
        connector,
        isQuestion,
      });
    }
    const nextConnector = NAMED_CONNECTORS.find((name) => match.groups?.[name] !== undefined);
    connector = nextConnector ?? (words ? 'none' : connector);
    start = match.index + match[0].length;
  }
  return clauses;
}
