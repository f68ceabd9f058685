/** The user-facing account of one factor for one career. */
export interface Explanation {
  /** Meaningful only when the factor has a score. */
  evidence: string;
  /** What speaks for the career, best first. Empty when nothing does. */
  reasons: string[];
  /** One sentence on what speaks against the career, if anything does. */
  gap: string | null;
  factCount: number;
}

export function countFacts(topics: { fact: object }[]): number {
  return new Set(topics.map(({ fact }) => fact)).size;
}
