import type {
  AiExposure,
  CareerCategory,
  CareerSort,
  EducationLevel,
  GrowthOutlook,
} from '../generated/api';

export const CATEGORY_LABELS: Record<CareerCategory, string> = {
  agriculture: 'Agriculture and nature',
  arts_media: 'Arts and media',
  business_finance: 'Business and finance',
  education: 'Education',
  healthcare: 'Healthcare',
  hospitality_services: 'Hospitality and services',
  law_public_safety: 'Law and public safety',
  manufacturing: 'Manufacturing',
  office_support: 'Office support',
  sales_marketing: 'Sales and marketing',
  science_engineering: 'Science and engineering',
  skilled_trades: 'Skilled trades',
  social_services: 'Social services',
  technology: 'Technology',
  transportation: 'Transportation',
};

export const EDUCATION_LABELS: Record<EducationLevel, { short: string; full: string }> = {
  none: { short: 'No diploma', full: 'No diploma' },
  high_school: { short: 'High school', full: 'High school diploma' },
  certificate: { short: 'Certificate', full: 'Certificate or some college' },
  associate: { short: 'Associate’s', full: 'Associate’s degree' },
  bachelor: { short: 'Bachelor’s', full: 'Bachelor’s degree' },
  master: { short: 'Master’s', full: 'Master’s degree' },
  doctorate: { short: 'Doctorate', full: 'Doctoral or professional degree' },
};

export const OUTLOOK_LABELS: Record<GrowthOutlook, string> = {
  declining: 'Declining',
  stable: 'Stable',
  growing: 'Growing',
  fast_growing: 'Fast growing',
};

export const SORT_LABELS: Record<CareerSort, string> = {
  relevance: 'Best match',
  salary: 'Highest salary',
  growth: 'Fastest growth',
  openings: 'Most openings',
  title: 'A to Z',
};

export const AI_EXPOSURE_LABELS: Record<AiExposure, string> = {
  low: 'Low',
  moderate: 'Moderate',
  high: 'High',
  very_high: 'Very high',
};

export const AI_EXPOSURE_CAVEAT =
  'AI exposure ranks careers by how much of the work AI could help with or do. It comes from the U.S. Bureau of Labor Statistics and does not imply job loss or lower salaries.';
