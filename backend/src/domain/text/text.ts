const graphemeSegmenter = new Intl.Segmenter('en', { granularity: 'grapheme' });

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Ignores letter case, spacing and apostrophe style; accents and emoji stay distinct. */
export function normalizeForComparison(text: string): string {
  return collapseWhitespace(text).toLowerCase().normalize('NFC').replace(/[‘’]/g, "'");
}

/** Cuts `text` to at most `maxLength` code points without splitting a visible character. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const cutIndex = [...text].slice(0, maxLength).join('').length;
  const splitGrapheme = graphemeSegmenter.segment(text).containing(cutIndex);
  // A single grapheme longer than maxLength starts at 0 and has to be split.
  return text.slice(0, splitGrapheme?.index || cutIndex);
}

export function formatCount(count: number, singularNoun: string): string {
  return `${count.toLocaleString('en-US')} ${singularNoun}${count === 1 ? '' : 's'}`;
}

export function formatDuration(months: number): string {
  return months > 0 && months % 12 === 0
    ? formatCount(months / 12, 'year')
    : formatCount(months, 'month');
}
