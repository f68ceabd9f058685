import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { CareerProfile } from '../../../generated/api';
import { FitLabelText, FitRing, joinClasses, Text, Touchable } from '../../ui';
import type { ComparisonLayout } from './useComparisonLayout';

const SCORE_CLASSES: Record<ComparisonLayout, string> = {
  wide: 'flex-row items-center gap-2',
  narrow: 'gap-1',
  stacked: 'flex-row-reverse flex-wrap items-center gap-x-2',
};

interface ComparisonFitProps {
  profile: CareerProfile;
  layout: ComparisonLayout;
  onCheck: () => void;
  isCheckDisabled: boolean;
}

export function ComparisonFit({
  profile: { title, fit },
  layout,
  onCheck,
  isCheckDisabled,
}: ComparisonFitProps): ReactElement {
  const checkLabel = fit ? 'Check again' : 'Check my fit';
  return (
    <View
      className={joinClasses(
        'max-w-full gap-2',
        layout === 'stacked' ? 'items-end' : 'items-start',
      )}
    >
      {fit && (
        <View
          accessible
          role="group"
          aria-label={`${title}: ${fit.fitScore} out of 100, ${fit.fitLabel}${fit.isFirstGuess ? ', first guess' : ''}`}
          className={joinClasses('max-w-full', SCORE_CLASSES[layout])}
        >
          <FitRing size="small" score={fit.fitScore} label={fit.fitLabel} />
          <View>
            <FitLabelText label={fit.fitLabel} />
            {fit.isFirstGuess && (
              <Text variant="caption" color="secondary">
                First guess
              </Text>
            )}
          </View>
        </View>
      )}
      {/* A Chip's padding and text size do not fit in a narrow column. */}
      {(!fit || fit.isOutdated) && (
        <Touchable
          aria-label={`${checkLabel}: ${title}`}
          disabled={isCheckDisabled}
          onPress={() => onCheck()}
          className={joinClasses(
            'min-h-touch max-w-full justify-center rounded-full border border-border bg-surface',
            layout === 'narrow' ? 'px-2' : 'px-3.5',
            isCheckDisabled && 'opacity-40',
          )}
        >
          <Text
            variant={layout === 'narrow' ? 'caption' : 'small'}
            weight="medium"
            className="text-center"
          >
            {checkLabel}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
