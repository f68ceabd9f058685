import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ADVANCEMENT_REQUEST, SUGGESTION_REQUEST } from '../../domain/messageRequests';
import type { Counselor } from '../../generated/api';
import { CounselorAvatar } from '../counselors/CounselorAvatar';
import { StarterQuestions } from '../counselors/StarterQuestions';
import { Text, useIsCompact } from '../ui';

/** The chips above the composer already offer these. */
const CHIP_QUESTIONS = [SUGGESTION_REQUEST.text, ADVANCEMENT_REQUEST.text];

interface GreetingProps {
  counselor: Counselor;
  isDisabled: boolean;
  onAsk: (question: string) => void;
}

/** The content of a conversation that has no messages. */
export function Greeting({ counselor, isDisabled, onAsk }: GreetingProps): ReactElement {
  const isCompact = useIsCompact();
  return (
    <View className="grow">
      <View className="grow items-center justify-center gap-5">
        {!isCompact && <CounselorAvatar avatar={counselor.avatar} size="hero" />}
        <Text variant={isCompact ? 'body' : 'heading'} weight="medium" className="text-center">
          {counselor.greeting}
        </Text>
      </View>
      <StarterQuestions
        questions={counselor.starterQuestions.filter((text) => !CHIP_QUESTIONS.includes(text))}
        pendingQuestion={undefined}
        isDisabled={isDisabled}
        onSelect={onAsk}
      />
    </View>
  );
}
