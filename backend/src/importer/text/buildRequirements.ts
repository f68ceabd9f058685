import type { ExperienceLevel, TrainingLevel } from '../../schemas/careerEnums.ts';
import type { Requirement } from '../../schemas/catalog.ts';
import type { EntryEducation, Projection } from '../bls/readProjections.ts';

type RequirementText = Omit<Requirement, 'kind'>;

const EDUCATION_TEXTS: Record<EntryEducation, RequirementText> = {
  none: { title: 'No formal education', detail: 'Employers rarely ask for a diploma or degree' },
  high_school: { title: 'High school diploma', detail: 'A GED or other equivalent also counts' },
  some_college: { title: 'Some college', detail: 'College courses are typical, but not a degree' },
  certificate: {
    title: 'Postsecondary certificate',
    detail: 'A program of a few weeks to two years, with no degree',
  },
  associate: { title: 'Associate’s degree', detail: 'About two years of full-time college' },
  bachelor: { title: 'Bachelor’s degree', detail: 'About four years of full-time college' },
  master: { title: 'Master’s degree', detail: 'One or two years of study after a bachelor’s' },
  doctorate: {
    title: 'Doctoral or professional degree',
    detail: 'At least three years of study after a bachelor’s',
  },
};

const EXPERIENCE_TEXTS: Record<Exclude<ExperienceLevel, 'none'>, RequirementText> = {
  under_five_years: {
    title: 'Some related experience',
    detail: 'Up to five years in a related job',
  },
  five_years_or_more: {
    title: 'Years of related experience',
    detail: 'Five years or more in a related job',
  },
};

const TRAINING_TEXTS: Record<Exclude<TrainingLevel, 'none'>, RequirementText> = {
  short_term: { title: 'Brief on-the-job training', detail: 'Up to a month once you’re hired' },
  moderate_term: { title: 'On-the-job training', detail: 'One to twelve months once you’re hired' },
  long_term: { title: 'Long on-the-job training', detail: 'More than a year once you’re hired' },
  apprenticeship: {
    title: 'Apprenticeship',
    detail: 'Paid work combined with classes, usually for three to five years',
  },
  residency: {
    title: 'Internship or residency',
    detail: 'Supervised practice before you work on your own',
  },
};

/** Words the BLS categories that are typical for entry. */
export function buildRequirements({
  entryEducation,
  experienceLevel,
  trainingLevel,
}: Projection): Requirement[] {
  const requirements: Requirement[] = [{ kind: 'education', ...EDUCATION_TEXTS[entryEducation] }];
  if (experienceLevel !== 'none') {
    requirements.push({ kind: 'experience', ...EXPERIENCE_TEXTS[experienceLevel] });
  }
  if (trainingLevel !== 'none') {
    requirements.push({ kind: 'training', ...TRAINING_TEXTS[trainingLevel] });
  }
  return requirements;
}
