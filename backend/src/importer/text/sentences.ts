const PROPER_WORDS = new Set(['English']);

/** A capital followed by lower-case letters, which leaves acronyms out. */
const CAPITALIZED_WORD_PATTERN = /\b[A-Z][a-z]+\b/g;

const sentenceSegmenter = new Intl.Segmenter('en', { granularity: 'sentence' });

export function convertToSentenceCase(text: string): string {
  return text.replace(CAPITALIZED_WORD_PATTERN, (word, offset: number) =>
    offset === 0 || PROPER_WORDS.has(word) ? word : word.toLowerCase(),
  );
}

export function getFirstSentence(text: string): string {
  return sentenceSegmenter.segment(text).containing(0)?.segment.trim() ?? text;
}
