import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { CareerRow } from '../../components/careers/CareerRow';
import { CounselorIntro } from '../../components/counselors/CounselorIntro';
import { StarterQuestions } from '../../components/counselors/StarterQuestions';
import {
  Button,
  ListGroupItem,
  NextPageStatus,
  ScreenList,
  SectionHeader,
  StackScreen,
  Text,
} from '../../components/ui';
import type { Counselor } from '../../generated/api';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useStartConversation } from '../../hooks/useStartConversation';
import { useCareers } from '../../queries/careers';
import { loadNextPage } from '../../queries/pagination';
import { SectionStatus } from '../shared/SectionStatus';

/** The scroll offset at which the name in `CounselorIntro` has passed under the header. */
const NAME_SCROLL_OFFSET = 140;

export function CounselorDetail({ counselor }: { counselor: Counselor }): ReactElement {
  const { id: counselorId, name, active: isActive } = counselor;
  const isOnline = useIsOnline();
  const careersQuery = useCareers({ counselorId });
  const careers = careersQuery.data ?? [];
  const { startConversation, isStarting } = useStartConversation();
  const [selectedQuestion, setSelectedQuestion] = useState<string>();
  const [isNameHidden, setIsNameHidden] = useState(false);

  function handleStart(question?: string): void {
    if (isStarting) return;
    setSelectedQuestion(question);
    void startConversation({ counselorId, message: question ? { text: question } : undefined });
  }

  return (
    <StackScreen
      title={isNameHidden ? name : undefined}
      isOffline={!isOnline}
      footer={
        <>
          {!isActive && (
            <Text variant="small" color="secondary" className="text-center">
              {name} no longer takes new chats.
            </Text>
          )}
          <Button
            label={isActive ? 'Start chat' : 'Ask the General counselor'}
            isLoading={isStarting && !selectedQuestion}
            isDisabled={!isOnline}
            onPress={handleStart}
          />
        </>
      }
    >
      <ScreenList
        data={careers}
        keyExtractor={({ id }) => id}
        onRefresh={careersQuery.refetch}
        onEndReached={() => loadNextPage(careersQuery)}
        onScroll={({ nativeEvent }) =>
          setIsNameHidden(nativeEvent.contentOffset.y > NAME_SCROLL_OFFSET)
        }
        ListHeaderComponent={
          <>
            <CounselorIntro counselor={counselor} />
            {isActive && (
              <StarterQuestions
                questions={counselor.starterQuestions}
                pendingQuestion={isStarting ? selectedQuestion : undefined}
                isDisabled={!isOnline}
                onSelect={handleStart}
              />
            )}
            <SectionHeader
              title="Careers covered"
              subtitle={counselor.categories.length === 0 ? 'Every career in Metier' : undefined}
            />
            {!careersQuery.isFetchNextPageError && (
              <SectionStatus query={careersQuery} subject="these careers" />
            )}
          </>
        }
        ListFooterComponent={<NextPageStatus query={careersQuery} />}
        renderItem={({ item: career, index }) => (
          <ListGroupItem index={index} count={careers.length}>
            <CareerRow career={career} onPress={() => router.navigate(`/career/${career.id}`)} />
          </ListGroupItem>
        )}
      />
    </StackScreen>
  );
}
