import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { CareerFit } from '../../../generated/api';
import { Button, Card, FitLabelText, FitRing, Tag, Text } from '../../ui';

interface CareerFitCardProps {
  fit: CareerFit;
  /** The "Check again" button, shown when the score is outdated. */
  recheckButton: ReactElement;
  onAddFacts: () => void;
}

export function CareerFitCard({
  fit,
  recheckButton,
  onAddFacts,
}: CareerFitCardProps): ReactElement {
  const { fitScore, fitLabel, isFirstGuess, isOutdated } = fit;
  return (
    <Card className="mt-3 gap-3">
      <View className="flex-row flex-wrap items-center gap-3">
        <FitRing score={fitScore} label={fitLabel} />
        <View className="grow">
          <Text role="heading" weight="semibold">
            Your fit
          </Text>
          <FitLabelText label={fitLabel} />
        </View>
        <Tag label={isFirstGuess ? 'First guess' : 'AI estimate'} />
      </View>
      {isOutdated && (
        <>
          <Text variant="small" color="secondary">
            What we know about you has changed since this score.
          </Text>
          {recheckButton}
        </>
      )}
      {isFirstGuess && !isOutdated && (
        <>
          <Text variant="small" color="secondary">
            We don’t know enough about you yet to be sure.
          </Text>
          <Button label="Tell us about you" variant="secondary" size="small" onPress={onAddFacts} />
        </>
      )}
    </Card>
  );
}
