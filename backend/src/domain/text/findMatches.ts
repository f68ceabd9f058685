/**
 * Like `text.matchAll(pattern)`, for a global pattern without the `u` flag. `matchAll` runs a copy
 * of the pattern, which V8 compiles again after a garbage collection: slow for a large pattern.
 */
export function findMatches(text: string, pattern: RegExp): RegExpExecArray[] {
  if (!pattern.global) throw new Error(`pattern.flags must include g; received ${pattern.flags}`);
  const matches: RegExpExecArray[] = [];
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
    matches.push(match);
    if (match[0] === '') pattern.lastIndex += 1;
  }
  return matches;
}
