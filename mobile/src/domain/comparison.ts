import type { CareerProfile, ExperienceLevel, TrainingLevel } from '../generated/api';
import { formatGrowth, formatOpenings } from './careerFigures';
import { AI_EXPOSURE_CAVEAT, AI_EXPOSURE_LABELS, EDUCATION_LABELS } from './careerLabels';

export const MIN_COMPARED_CAREER_COUNT = 2;
export const MAX_COMPARED_CAREER_COUNT = 3;

const UNKNOWN_LABEL = 'Not known';

const EXPERIENCE_LABELS: Partial<Record<ExperienceLevel, string>> = {
  under_five_years: 'Related experience',
  five_years_or_more: '5+ years of experience',
};

const TRAINING_LABELS: Partial<Record<TrainingLevel, string>> = {
  long_term: 'Over a year of training',
  apprenticeship: 'Apprentice training',
  residency: 'Internship or residency',
};

interface ComparisonMetric {
  label: string;
  formatValue: (profile: CareerProfile) => string;
  /** True when the user already meets the requirement. */
  isMet?: (profile: CareerProfile) => boolean;
}

/** Parses the comma-separated `ids` parameter of /compare. */
export function parseComparedIds(parameter: string): string[] {
  const ids = parameter.split(',').map((id) => id.trim());
  return [...new Set(ids.filter(Boolean))].slice(0, MAX_COMPARED_CAREER_COUNT);
}

function formatLicense({ isLicenseRequired, requirements }: CareerProfile): string {
  if (isLicenseRequired === null) return UNKNOWN_LABEL;
  if (!isLicenseRequired) return 'Not required';
  return requirements.find(({ kind }) => kind === 'license')?.title ?? 'Required';
}

function formatOtherRequirements({ experienceLevel, trainingLevel }: CareerProfile): string {
  const labels = [EXPERIENCE_LABELS[experienceLevel], TRAINING_LABELS[trainingLevel]];
  return labels.filter(Boolean).join('\n') || 'None listed';
}

/** The rows of the comparison that are text. `profiles` are those loaded so far. */
export function listComparisonMetrics([profile]: CareerProfile[]): ComparisonMetric[] {
  return [
    {
      label: profile ? `Growth by ${profile.projectionEndYear}` : 'Growth',
      formatValue: ({ growthPercent }) => formatGrowth(growthPercent),
    },
    {
      label: 'US openings a year',
      formatValue: ({ annualOpenings }) => formatOpenings(annualOpenings),
    },
    {
      label: 'Usual education',
      formatValue: ({ educationLevel }) => EDUCATION_LABELS[educationLevel].short,
      isMet: ({ isEducationMet }) => isEducationMet === true,
    },
    { label: 'License', formatValue: formatLicense },
    { label: 'Experience or extra training', formatValue: formatOtherRequirements },
    {
      label: 'AI exposure',
      formatValue: ({ aiExposure }) =>
        aiExposure ? AI_EXPOSURE_LABELS[aiExposure] : UNKNOWN_LABEL,
    },
  ];
}

export function listComparisonNotes(profiles: CareerProfile[]): string[] {
  const groupNotes = profiles.flatMap(({ title, blsGroupTitle }) =>
    blsGroupTitle ? [`Figures for ${title} are for the wider group “${blsGroupTitle}”.`] : [],
  );
  return [...groupNotes, AI_EXPOSURE_CAVEAT];
}
