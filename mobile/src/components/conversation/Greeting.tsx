import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ADVANCEMENT_REQUEST, SUGGESTION_REQUEST } from '../../domain/messageRequests';
import type { Counselor } from '../../generated/api';
import { StarterQuestions } from '../counselors/StarterQuestions';
import { Text } from '../ui';

/** The chips above the composer already offer these. */
const CHIP_QUESTIONS = [SUGGESTION_REQUEST.text, ADVANCEMENT_REQUEST.text];

interface GreetingProps {
  counselor: Counselor;
  isDisabled: boolean;
  onAsk: (question: string) => void;
}

/** The content of a conversation that has no messages. */
export function Greeting({ counselor, isDisabled, onAsk }: GreetingProps): ReactElement {
  return (
    <View>
      <Text variant="heading" weight="medium">
        {counselor.greeting}
      </Text>
      <StarterQuestions
        questions={counselor.starterQuestions.filter((text) => !CHIP_QUESTIONS.includes(text))}
        pendingQuestion={undefined}
        isDisabled={isDisabled}
        onSelect={onAsk}
      />
    </View>
  );
}
