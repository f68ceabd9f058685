/** Returns the source of a non-capturing regular expression group that matches any alternative. */
export function anyOf(...alternatives: string[]): string {
  return `(?:${alternatives.join('|')})`;
}
