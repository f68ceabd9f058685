import { formatCount } from '../domain/text/text.ts';
import type { SkippedCareer } from './buildCareer.ts';

/** Returns one block of lines for each reason. */
export function formatSkippedCareers(skippedCareers: SkippedCareer[]): string[] {
  const reasons = new Set(skippedCareers.map((career) => career.reason));
  return [...reasons].map((reason) => {
    const careers = skippedCareers.filter((career) => career.reason === reason);
    const heading = `Skipped ${formatCount(careers.length, 'career')}: ${reason}`;
    return [heading, ...careers.map(({ id, title }) => `  ${id} ${title}`)].join('\n');
  });
}
