import {
  ageBandValues,
  educationLevelValues,
  regionValues,
  type CreateFactRequest,
  type FactAttribute,
  type FactCategory,
  type MemoryFact,
  type Region,
} from '../generated/api';
import { EDUCATION_LABELS } from './careerLabels';
import { getRegionName } from './regions';

export type FactValue = MemoryFact['value'];
/** The attributes whose values fit in a short list. */
export type OptionAttribute = 'ageBand' | 'educationLevel' | 'maxTrainingMonths';
export type PickerAttribute = OptionAttribute | 'region';

interface AttributeDetails {
  category: FactCategory;
  label: string;
  /** The title of the sheet that edits the attribute. */
  title: string;
}

export const ATTRIBUTE_DETAILS: Record<FactAttribute, AttributeDetails> = {
  ageBand: { category: 'demographics', label: 'Age', title: 'How old are you?' },
  region: { category: 'demographics', label: 'Where you live', title: 'Where do you live?' },
  educationLevel: {
    category: 'demographics',
    label: 'Education',
    title: 'How far did you study?',
  },
  currentJobTitle: { category: 'experience', label: 'Current job', title: 'What do you do now?' },
  minSalary: { category: 'goals', label: 'Minimum salary', title: 'What salary do you need?' },
  maxTrainingMonths: {
    category: 'goals',
    label: 'Time for training',
    title: 'How long could you train?',
  },
  interestScores: { category: 'interests', label: 'Interest quiz', title: 'Your quiz result' },
};

const TRAINING_MONTH_COUNTS = [0, 6, 12, 24, 48, 96];

function formatTrainingLimit(monthCount: number): string {
  if (monthCount === 0) return 'No more training';
  const [count, unit] = monthCount % 12 === 0 ? [monthCount / 12, 'year'] : [monthCount, 'month'];
  return `Up to ${count} ${unit}${count === 1 ? '' : 's'}`;
}

/** `currentValue` is always among the options, although a conversation can set any training limit. */
export function listAttributeOptions(
  attribute: OptionAttribute,
  currentValue: FactValue,
): { value: FactValue; label: string }[] {
  switch (attribute) {
    case 'ageBand':
      return ageBandValues.map((value) => ({ value, label: value.replace('-', '–') }));
    case 'educationLevel':
      return educationLevelValues.map((value) => ({ value, label: EDUCATION_LABELS[value].full }));
    case 'maxTrainingMonths':
      return [...new Set([...TRAINING_MONTH_COUNTS, Number(currentValue ?? 0)])]
        .sort((first, second) => first - second)
        .map((value) => ({ value, label: formatTrainingLimit(value) }));
  }
}

export function parseRegion(value: FactValue): Region | undefined {
  return regionValues.find((region) => region === value);
}

/** Returns undefined for a null `value`. */
export function getValueLabel(attribute: PickerAttribute, value: FactValue): string | undefined {
  if (attribute !== 'region') {
    return listAttributeOptions(attribute, value).find((option) => option.value === value)?.label;
  }
  const region = parseRegion(value);
  return region && getRegionName(region);
}

export function findTypedFact(
  facts: MemoryFact[],
  attribute: FactAttribute,
): MemoryFact | undefined {
  return facts.find((fact) => fact.attribute === attribute);
}

export function buildTypedFactRequest(
  attribute: FactAttribute,
  value: FactValue,
): CreateFactRequest {
  return { category: ATTRIBUTE_DETAILS[attribute].category, attribute, value };
}
