import type { ReactElement } from 'react';
import { formatFactText } from '../../domain/facts';
import type { MemoryFact } from '../../generated/api';
import { Card, Text } from '../ui';

const MAX_VISIBLE_FACT_COUNT = 8;
const MAX_LINE_COUNT = 8;

/** Read-only, because onboarding can add facts but not remove them. */
export function RememberedFacts({ facts }: { facts: MemoryFact[] }): ReactElement | null {
  if (facts.length === 0) return null;
  const hiddenCount = facts.length - MAX_VISIBLE_FACT_COUNT;
  const texts = facts.slice(0, MAX_VISIBLE_FACT_COUNT).map(formatFactText);
  return (
    <Card accessible tint="lime" className="mb-4 gap-1">
      <Text variant="small" weight="medium" color="limeText">
        Already remembered
      </Text>
      <Text weight="medium" numberOfLines={MAX_LINE_COUNT}>
        {(hiddenCount > 0 ? [...texts, `${hiddenCount} more`] : texts).join(' · ')}
      </Text>
      <Text variant="small" color="limeText">
        These stay until you change them in Profile.
      </Text>
    </Card>
  );
}
