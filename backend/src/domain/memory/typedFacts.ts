import {
  interestTypeSchema,
  type EducationLevel,
  type InterestScores,
  type InterestType,
} from '../../schemas/careerEnums.ts';
import {
  typedValueSchema,
  type FactAttribute,
  type FactCategory,
  type FactContent,
  type TypedValue,
} from '../../schemas/memory.ts';
import { EDUCATION_PHRASES } from '../careers/education.ts';
import { formatSalary } from '../careers/salary.ts';
import { getRegionName } from '../regions/regions.ts';
import { formatDuration, normalizeForComparison } from '../text/text.ts';

export interface TypedValues {
  ageBand: string | null;
  region: string | null;
  educationLevel: EducationLevel | null;
  currentJobTitle: string | null;
  minSalary: number | null;
  maxTrainingMonths: number | null;
  interestScores: InterestScores | null;
}

const ATTRIBUTE_CATEGORIES: Record<FactAttribute, FactCategory> = {
  ageBand: 'demographics',
  region: 'demographics',
  educationLevel: 'demographics',
  currentJobTitle: 'experience',
  minSalary: 'goals',
  maxTrainingMonths: 'goals',
  interestScores: 'interests',
};

/** Adjectives that precede "work". */
export const INTEREST_TYPE_ADJECTIVES: Record<InterestType, string> = {
  realistic: 'hands-on',
  investigative: 'analytical',
  artistic: 'creative',
  social: 'helping',
  enterprising: 'leading',
  conventional: 'organizing',
};

function describeInterestScores(scores: InterestScores): string {
  if (new Set(Object.values(scores)).size === 1) return 'interest quiz: no clear favorite';
  const leadingAdjectives = interestTypeSchema.options
    .toSorted((first, second) => scores[second] - scores[first])
    .slice(0, 2)
    .map((type) => INTEREST_TYPE_ADJECTIVES[type]);
  return `interest quiz: ${leadingAdjectives.join(' and ')} work`;
}

function describeTypedValue({ attribute, value }: TypedValue, proposedText: string): string {
  switch (attribute) {
    case 'ageBand':
      return `aged ${value.replace('-', '–')}`;
    case 'region':
      return `lives in ${getRegionName(value).replace(/^(United|US|District) /, 'the $&')}`;
    case 'educationLevel':
      return `has ${EDUCATION_PHRASES[value]}`;
    case 'currentJobTitle':
      // The proposed text can add the years, as in "Baker, 6 years".
      return normalizeForComparison(proposedText).includes(normalizeForComparison(value))
        ? proposedText
        : value;
    case 'minSalary':
      return `earn at least ${formatSalary(value, 'year')}`;
    case 'maxTrainingMonths':
      return value === 0 ? 'no time for more training' : `train for up to ${formatDuration(value)}`;
    case 'interestScores':
      return describeInterestScores(value);
  }
}

/** Derives the category and text from the value, so that they always agree. */
export function createTypedFactContent(typedValue: TypedValue, proposedText = ''): FactContent {
  return {
    ...typedValue,
    category: ATTRIBUTE_CATEGORIES[typedValue.attribute],
    text: describeTypedValue(typedValue, proposedText),
    isDislike: false,
    careerId: null,
  };
}

/** The value of each attribute. Of two facts with one attribute, the later in `facts` wins. */
export function getTypedValues(facts: Pick<FactContent, 'attribute' | 'value'>[]): TypedValues {
  const entries = facts.flatMap((fact) => {
    const typedValue = fact.attribute && typedValueSchema.safeParse(fact).data;
    return typedValue ? [[typedValue.attribute, typedValue.value]] : [];
  });
  return {
    ageBand: null,
    region: null,
    educationLevel: null,
    currentJobTitle: null,
    minSalary: null,
    maxTrainingMonths: null,
    interestScores: null,
    ...Object.fromEntries(entries),
  };
}
