const graphemeSegmenter = new Intl.Segmenter('en', { granularity: 'grapheme' });

/** Text in which every UTF-16 unit is a visible character of its own. */
const SIMPLE_TEXT_PATTERN = /^[ -~‘’“”–—]*$/;

export function collapseWhitespace(text: string): string {
  // Unlike /\s+/, this skips single spaces, so most text is returned without a copy.
  return text.replace(/\s{2,}|[^\S ]/g, ' ').trim();
}

/** Ignores letter case, spacing and apostrophe style; accents and emoji stay distinct. */
export function normalizeForComparison(text: string): string {
  return collapseWhitespace(text).toLowerCase().normalize('NFC').replace(/[‘’]/g, "'");
}

/** Cuts `text` to at most `maxLength` code points without splitting a visible character. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  if (SIMPLE_TEXT_PATTERN.test(text.slice(0, maxLength + 1))) return text.slice(0, maxLength);
  const cutIndex = [...text].slice(0, maxLength).join('').length;
  const splitGrapheme = graphemeSegmenter.segment(text).containing(cutIndex);
  // A single grapheme longer than maxLength starts at 0 and has to be split.
  return text.slice(0, splitGrapheme?.index || cutIndex);
}

/** Like `truncateText`, but ends with a whole word and an ellipsis, so "$97,550" is never "$97". */
export function ellipsizeText(text: string, maxLength: number): string {
  const truncatedText = truncateText(text, maxLength);
  if (truncatedText === text) return text;
  const wholeWords = truncatedText.slice(0, truncatedText.lastIndexOf(' ') + 1).trimEnd();
  return `${wholeWords || truncateText(text, maxLength - 1)}…`;
}

/** Replaces lone surrogates and removes NUL, which MySQL would alter or refuse. */
export function convertToStorableText(text: string): string {
  return text.toWellFormed().replaceAll('\0', '');
}

export function formatCount(count: number, singularNoun: string): string {
  return `${count.toLocaleString('en-US')} ${singularNoun}${count === 1 ? '' : 's'}`;
}

export function formatDuration(months: number): string {
  return months > 0 && months % 12 === 0
    ? formatCount(months / 12, 'year')
    : formatCount(months, 'month');
}
