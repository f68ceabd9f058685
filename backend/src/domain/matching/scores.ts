/** The score, on the scale from 0 to 1, that speaks neither for nor against a career. */
export const NEUTRAL_SCORE = 0.5;

/** Maps `zeroAt` to 0 and `oneAt` to 1, and clamps the result to that range. */
export function scaleBetween(value: number, zeroAt: number, oneAt: number): number {
  return Math.min(1, Math.max(0, (value - zeroAt) / (oneAt - zeroAt)));
}

/** The value at `share` of the way from `start` to `end`. */
export function interpolate(start: number, end: number, share: number): number {
  return start + (end - start) * share;
}

export function toWholePercent(score: number): number {
  return Math.round(100 * scaleBetween(score, 0, 1));
}
