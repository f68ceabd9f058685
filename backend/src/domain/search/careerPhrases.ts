import type { CareerRecord } from '../../schemas/catalog.ts';

/** Where a career's phrase comes from, ordered by how surely the phrase means that career. */
export const PHRASE_SOURCES = [
  'title',
  'titleVariant',
  'alternateTitle',
  'fieldTerm',
  'reportedTitle',
  'jobTitle',
  'topic',
] as const;
export type PhraseSource = (typeof PHRASE_SOURCES)[number];

/** "Farmer or rancher" gives both words. A longer title is ambiguous to split, so gives none. */
function splitTitle(title: string): string[] {
  return /^(\S+) or (\S+)$/.exec(title)?.slice(1) ?? [];
}

export function listCareerPhrases(career: CareerRecord): Record<PhraseSource, string[]> {
  const { figures } = career;
  return {
    title: [career.title],
    titleVariant: [...splitTitle(career.title), figures.officialTitle],
    alternateTitle: career.alternateTitles,
    fieldTerm: career.fieldTerms,
    reportedTitle: career.reportedTitles,
    jobTitle: career.jobTitles,
    topic: [...career.hobbyTerms, ...career.skills, ...figures.interestAreas],
  };
}
