import type { CareerRecord } from '../../schemas/catalog.ts';
import { convertToSentenceCase } from './sentences.ts';

/** Where shortened titles collide, each career that is not bundled takes its full O*NET title. */
export function resolveDuplicateTitles(careers: CareerRecord[]): CareerRecord[] {
  const titles = careers.map((career) => career.title);
  return careers.map((career) => {
    const isUnique = titles.indexOf(career.title) === titles.lastIndexOf(career.title);
    if (isUnique || career.isBundled) return career;
    return { ...career, title: convertToSentenceCase(career.figures.officialTitle) };
  });
}
