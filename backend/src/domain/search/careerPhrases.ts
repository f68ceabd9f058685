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

/** O*NET's lists include everyday words and rare abbreviations, such as "Page" and "DE". */
export function isOnetSource(source: PhraseSource): boolean {
  return source === 'reportedTitle' || source === 'jobTitle';
}

export function isTitleSource(source: PhraseSource): boolean {
  return source !== 'fieldTerm' && source !== 'topic';
}

/** The ending of a title, and the ending that names its field instead. */
const FIELD_ENDINGS = [
  [/(olog|iatr|therap)ist$/, '$1y'],
  [/(graph|nom)er$/, '$1y'],
  [/icist$/, 'ics'],
  [/(mat|ist)ician$/, '$1ics'],
  [/dontist$/, 'dontics'],
  [/chemist$/, 'chemistry'],
  [/turist$/, 'ture'],
  [/ scientist$/, ' science'],
  [/ (engineer|counsel)(?:or)?$/, ' $1ing'],
  [/ (design)er$/, ' $1'],
  [/ manager$/, ' management'],
  [/ nurse$/, ' nursing'],
  [/surgeon$/, 'surgery'],
  [/ medicine physician$/, ' medicine'],
] as const;

/** "Farmer or rancher" gives both words. A longer title is ambiguous to split, so gives none. */
function splitTitle(title: string): string[] {
  return /^(\S+) or (\S+)$/.exec(title)?.slice(1) ?? [];
}

/** "Neurologist" gives "neurology". Imported careers have no other field terms. */
function deriveFieldTerms(title: string): string[] {
  return FIELD_ENDINGS.filter(([pattern]) => pattern.test(title)).map(([pattern, ending]) =>
    title.replace(pattern, ending),
  );
}

export function listCareerPhrases(career: CareerRecord): Record<PhraseSource, string[]> {
  const { title, figures } = career;
  const titleParts = splitTitle(title);
  const derivedFieldTerms = [title, ...titleParts, ...career.alternateTitles].flatMap(
    deriveFieldTerms,
  );
  return {
    title: [title],
    titleVariant: [...titleParts, figures.officialTitle],
    alternateTitle: career.alternateTitles,
    fieldTerm: [...career.fieldTerms, ...derivedFieldTerms],
    reportedTitle: career.reportedTitles,
    jobTitle: career.jobTitles,
    topic: [...career.hobbyTerms, ...career.skills, ...figures.interestAreas],
  };
}
