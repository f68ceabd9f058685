import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, joinClasses, Text } from '../../ui';
import type { ComparisonLayout } from './useComparisonLayout';

const TEXT_VARIANTS = {
  wide: { regular: 'body', emphasized: 'heading' },
  narrow: { regular: 'small', emphasized: 'body' },
  stacked: { regular: 'small', emphasized: 'body' },
} as const;

interface ComparisonValueProps {
  layout: ComparisonLayout;
  /** Starts the accessible name, because a screen reader has no columns. */
  careerTitle: string;
  value: string;
  caption?: string;
  isEmphasized?: boolean;
  isMet?: boolean;
}

export function ComparisonValue({
  layout,
  careerTitle,
  value,
  caption,
  isEmphasized = false,
  isMet = false,
}: ComparisonValueProps): ReactElement {
  const isStacked = layout === 'stacked';
  const description = [value, caption, isMet && 'you have this'].filter(Boolean).join(', ');
  return (
    <View
      accessible
      role="group"
      aria-label={`${careerTitle}: ${description}`}
      className={isStacked ? 'max-w-[65%] items-end' : undefined}
    >
      <View className="max-w-full flex-row items-center gap-1">
        <Text
          variant={TEXT_VARIANTS[layout][isEmphasized ? 'emphasized' : 'regular']}
          weight={isEmphasized ? 'semibold' : 'medium'}
          className={joinClasses('shrink', isStacked && 'text-right')}
        >
          {value}
        </Text>
        {isMet && (
          <Icon
            icon={CircleCheck}
            size={layout === 'narrow' ? 'tag' : 'inline'}
            color="strongFit"
          />
        )}
      </View>
      {caption ? (
        <Text
          variant="caption"
          color="secondary"
          className={joinClasses(isStacked && 'text-right')}
        >
          {caption}
        </Text>
      ) : null}
    </View>
  );
}
