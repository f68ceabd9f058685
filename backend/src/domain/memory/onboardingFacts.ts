import { typedValueSchema, type FactContent } from '../../schemas/memory.ts';
import type { OnboardingRequest, WorkEntry } from '../../schemas/onboarding.ts';
import { formatCount } from '../text/text.ts';
import { createUntypedFactContent } from './factContent.ts';
import { createTypedFactContent } from './typedFacts.ts';

function createWorkFactContent({ title, years, isCurrent }: WorkEntry): FactContent {
  const text = years === undefined ? title : `${title}, ${formatCount(years, 'year')}`;
  return isCurrent
    ? createTypedFactContent({ attribute: 'currentJobTitle', value: title }, text)
    : createUntypedFactContent('experience', text);
}

export function listOnboardingFacts(request: OnboardingRequest): FactContent[] {
  const {
    interests = [],
    personalityTraits = [],
    personalityText,
    workEntries = [],
    ...valuesByAttribute
  } = request;
  const personalityTexts = personalityText
    ? [...personalityTraits, personalityText]
    : personalityTraits;
  return [
    ...interests.map((text) => createUntypedFactContent('interests', text)),
    ...personalityTexts.map((text) => createUntypedFactContent('personality', text)),
    ...workEntries.map(createWorkFactContent),
    ...Object.entries(valuesByAttribute).map(([attribute, value]) =>
      createTypedFactContent(typedValueSchema.parse({ attribute, value })),
    ),
  ];
}
