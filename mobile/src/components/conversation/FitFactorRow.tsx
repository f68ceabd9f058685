import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { FitFactor, FitFactorName } from '../../generated/api';
import { ProgressBar, Tag, Text, Touchable } from '../ui';

const FACTOR_TEXTS: Record<FitFactorName, { label: string; prompt: string; draftPrefix: string }> =
  {
    interests: { label: 'Interests', prompt: 'Tell me what you enjoy', draftPrefix: 'I enjoy ' },
    personality: { label: 'Personality', prompt: 'Tell me what you’re like', draftPrefix: 'I’m ' },
    experience: {
      label: 'Experience',
      prompt: 'Tell me what work you’ve done',
      draftPrefix: 'I’ve worked as ',
    },
    education: {
      label: 'Education',
      prompt: 'Tell me your degree or diploma',
      draftPrefix: 'I have a ',
    },
  };

interface FitFactorRowProps {
  factor: FitFactor;
  /** Receives the first words of a message that states the missing fact. */
  onAddFact: (draftPrefix: string) => void;
}

export function FitFactorRow({ factor, onAddFact }: FitFactorRowProps): ReactElement {
  const { label, prompt, draftPrefix } = FACTOR_TEXTS[factor.name];
  if (factor.score === null) {
    return (
      <Touchable
        feedback="opacity"
        aria-label={`${label} unknown. ${prompt}`}
        onPress={() => onAddFact(draftPrefix)}
        className="min-h-touch flex-row items-center gap-3"
      >
        <View className="flex-1">
          <Text variant="small" weight="semibold">
            {label}
          </Text>
          <Text variant="small" color="secondary">
            {prompt}
          </Text>
        </View>
        <Tag label="Add" tint="lime" icon={Plus} />
      </Touchable>
    );
  }
  return (
    <View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="small" weight="semibold">
          {label}
        </Text>
        <ProgressBar label={label} value={factor.score} max={100} className="w-5/12" />
      </View>
      {factor.evidence ? (
        <Text variant="small" color="secondary">
          {factor.evidence}
        </Text>
      ) : null}
    </View>
  );
}
