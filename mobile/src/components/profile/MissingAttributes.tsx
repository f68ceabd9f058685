import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { ATTRIBUTE_DETAILS, findTypedFact } from '../../domain/factAttributes';
import { factAttributeValues, type FactAttribute, type MemoryFact } from '../../generated/api';
import { Chip, ChipGroup, SectionHeader } from '../ui';

const TITLE = 'Fill in the gaps';

interface MissingAttributesProps {
  facts: MemoryFact[];
  isDisabled: boolean;
  onAdd: (attribute: FactAttribute) => void;
}

/** A chip for each typed fact that memory lacks, except the scores that only the quiz sets. */
export function MissingAttributes({
  facts,
  isDisabled,
  onAdd,
}: MissingAttributesProps): ReactElement | null {
  const attributes = factAttributeValues.filter(
    (attribute) => attribute !== 'interestScores' && !findTypedFact(facts, attribute),
  );
  if (attributes.length === 0) return null;
  return (
    <>
      <SectionHeader variant="label" title={TITLE} />
      <ChipGroup label={TITLE}>
        {attributes.map((attribute) => {
          const { label } = ATTRIBUTE_DETAILS[attribute];
          return (
            <Chip
              key={attribute}
              icon={Plus}
              label={label}
              aria-label={`Add ${label.toLowerCase()}`}
              isDisabled={isDisabled}
              onPress={() => onAdd(attribute)}
            />
          );
        })}
      </ChipGroup>
    </>
  );
}
