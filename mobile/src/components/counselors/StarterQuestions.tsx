import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useThemeColors } from '../../theme/useThemeColors';
import { Icon, ListGroup, ListRow, SectionHeader } from '../ui';

interface StarterQuestionsProps {
  questions: string[];
  /** The question whose conversation is being created. */
  pendingQuestion: string | undefined;
  isDisabled: boolean;
  onSelect: (question: string) => void;
}

export function StarterQuestions({
  questions,
  pendingQuestion,
  isDisabled,
  onSelect,
}: StarterQuestionsProps): ReactElement {
  const colors = useThemeColors();
  return (
    <>
      <SectionHeader title="Try asking" />
      <ListGroup>
        {questions.map((question) => (
          <ListRow
            key={question}
            title={question}
            aria-busy={question === pendingQuestion}
            trailing={
              question === pendingQuestion ? (
                <ActivityIndicator aria-hidden color={colors.secondary} />
              ) : (
                <Icon icon={ArrowUpRight} size="button" color="secondary" />
              )
            }
            isDisabled={isDisabled}
            onPress={() => onSelect(question)}
          />
        ))}
      </ListGroup>
    </>
  );
}
