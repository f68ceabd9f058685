import { educationLevelSchema, type EducationLevel } from '../../schemas/careerEnums.ts';
import type { CareerRecord } from '../../schemas/catalog.ts';

/** Noun phrases that follow "has" or "needs". */
export const EDUCATION_PHRASES: Record<EducationLevel, string> = {
  none: 'no diploma',
  high_school: 'a high school diploma',
  // This level also stands for the BLS category "Some college, no degree".
  certificate: 'a certificate or some college',
  associate: 'an associate’s degree',
  bachelor: 'a bachelor’s degree',
  master: 'a master’s degree',
  doctorate: 'a doctoral or professional degree',
};

/** Positive when `first` is the higher level. */
export function compareEducationLevels(first: EducationLevel, second: EducationLevel): number {
  return educationLevelSchema.options.indexOf(first) - educationLevelSchema.options.indexOf(second);
}

/** The career's level as a noun phrase. Some college replaces a certificate in only a few careers. */
export function describeEntryEducation({ figures, requirements }: CareerRecord): string {
  const needsCertificate =
    figures.educationLevel === 'certificate' &&
    !requirements.some(({ title }) => /some college/i.test(title));
  return needsCertificate ? 'a certificate' : EDUCATION_PHRASES[figures.educationLevel];
}
