import type {
  AgeBand,
  EducationLevel,
  MemoryFact,
  OnboardingRequest,
  Region,
  WorkEntry,
} from '../generated/api';
import { limits } from '../generated/limits';
import { ApiError } from './errors';
import { getLengthError } from './textLength';

export const INTEREST_TAGS = [
  'design',
  'technology',
  'outdoors',
  'helping people',
  'writing',
  'building things',
  'numbers',
  'animals',
  'teaching',
  'science',
  'health',
  'music',
  'cooking',
  'business',
  'law',
  'sports',
] as const;
export type InterestTag = (typeof INTEREST_TAGS)[number];

export const TRAIT_TAGS = [
  'curious',
  'creative',
  'organized',
  'outgoing',
  'calm under pressure',
  'detail-oriented',
  'empathetic',
  'independent',
  'competitive',
  'patient',
  'practical',
  'analytical',
  'natural leader',
  'team player',
  'adaptable',
  'introverted',
];

/** Only what the user entered on this visit. Facts that memory already holds are not sent again. */
export interface OnboardingValues {
  interests: string[];
  /** The text of "Add your own" that is not yet in `interests`. */
  interestDraft: string;
  personalityTraits: string[];
  personalityText: string;
  ageBand: AgeBand | null;
  region: Region | null;
  educationLevel: EducationLevel | null;
  workEntries: WorkEntry[];
  minSalary: string;
  maxTrainingMonths: number | null;
}

export const EMPTY_ONBOARDING_VALUES: OnboardingValues = {
  interests: [],
  interestDraft: '',
  personalityTraits: [],
  personalityText: '',
  ageBand: null,
  region: null,
  educationLevel: null,
  workEntries: [],
  minSalary: '',
  maxTrainingMonths: null,
};

export const FIELD_NAMES_BY_STEP: (keyof OnboardingValues)[][] = [
  ['interests', 'interestDraft'],
  ['personalityTraits', 'personalityText', 'ageBand', 'region', 'educationLevel'],
  ['workEntries', 'minSalary', 'maxTrainingMonths'],
];

// A comma before a digit is a thousands separator, as in "1,000-piece puzzles".
const INTEREST_SEPARATOR_PATTERN = /;|,(?!\d)/;

function isSameText(first: string, second: string): boolean {
  return first.toLowerCase() === second.toLowerCase();
}

/** Appends each comma-separated interest of `draft` once. One that names a tag becomes that tag. */
export function mergeInterests(interests: string[], draft: string): string[] {
  const draftInterests = draft
    .split(INTEREST_SEPARATOR_PATTERN)
    .map((text) => text.trim().replace(/\s+/g, ' '))
    .filter((text) => text !== '')
    .map((text) => INTEREST_TAGS.find((tag) => isSameText(tag, text)) ?? text);
  return [...interests, ...draftInterests].filter(
    (text, index, texts) => texts.findIndex((other) => isSameText(other, text)) === index,
  );
}

export function getInterestsError(interests: string[]): string | undefined {
  const { maxItems, items } = limits.OnboardingRequest.interests;
  if (interests.length > maxItems) return `Pick up to ${maxItems} interests.`;
  return interests.map((text) => getLengthError(text, items.maxLength)).find(Boolean);
}

export function excludeRememberedTags<Tag extends string>(
  tags: readonly Tag[],
  facts: MemoryFact[],
): Tag[] {
  return tags.filter((tag) => !facts.some((fact) => !fact.isDislike && isSameText(fact.text, tag)));
}

function omitIfEmpty<Value extends string | unknown[]>(value: Value): Value | undefined {
  return value.length > 0 ? value : undefined;
}

export function buildOnboardingRequest(values: OnboardingValues): OnboardingRequest {
  return {
    interests: omitIfEmpty(mergeInterests(values.interests, values.interestDraft)),
    personalityTraits: omitIfEmpty(values.personalityTraits),
    personalityText: omitIfEmpty(values.personalityText.trim()),
    ageBand: values.ageBand ?? undefined,
    region: values.region ?? undefined,
    educationLevel: values.educationLevel ?? undefined,
    workEntries: omitIfEmpty(values.workEntries),
    minSalary: omitIfEmpty(values.minSalary.trim()),
    maxTrainingMonths: values.maxTrainingMonths ?? undefined,
  };
}

interface StepError {
  stepIndex: number;
  fieldName: keyof OnboardingValues;
  message: string;
}

/** The server's field errors in step order. A path such as "interests.2" counts for its list. */
export function listStepErrors(error: unknown): StepError[] {
  const fieldErrors = Object.entries(error instanceof ApiError ? error.fieldErrors : {});
  return FIELD_NAMES_BY_STEP.flatMap((fieldNames, stepIndex) =>
    fieldNames.flatMap((fieldName) => {
      const message = fieldErrors.find(([path]) => path.split('.')[0] === fieldName)?.[1];
      return message ? [{ stepIndex, fieldName, message }] : [];
    }),
  );
}
