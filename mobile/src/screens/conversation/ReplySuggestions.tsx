import { router } from 'expo-router';
import Columns2 from 'lucide-react-native/icons/columns-2';
import type { ReactElement } from 'react';
import { FitCard } from '../../components/conversation/FitCard';
import { SuggestionCard } from '../../components/conversation/SuggestionCard';
import { Button } from '../../components/ui';
import { buildPlanRequest } from '../../domain/messageRequests';
import { buildReplyComparison } from '../../domain/replyComparison';
import type { CareerSuggestion, Message } from '../../generated/api';
import { useRejectCareer } from '../../hooks/useRejectCareer';
import { useAccount } from '../../queries/account';
import { CareerCardActions } from '../shared/CareerCardActions';
import { useConversationContext } from './conversationContext';

function openSuggestion({ careerId, title }: CareerSuggestion): void {
  if (careerId) router.navigate(`/career/${careerId}`);
  else router.dismissTo({ pathname: '/careers', params: { query: title } });
}

export function ReplySuggestions({ message }: { message: Message }): ReactElement {
  const { canSend, sendMessage, appendToDraft } = useConversationContext();
  const { rejectCareer, rejectedCareerIds } = useRejectCareer();
  const account = useAccount().data;
  const comparison = buildReplyComparison(message, account?.currentCareer?.id, rejectedCareerIds);

  function renderCard(suggestion: CareerSuggestion): ReactElement {
    const { career, careerId, title, breakdown } = suggestion;
    return breakdown ? (
      <FitCard
        key={careerId ?? title}
        suggestion={suggestion}
        breakdown={breakdown}
        canSend={canSend}
        onOpen={() => openSuggestion(suggestion)}
        onAddFact={appendToDraft}
        onMakePlan={(career) => sendMessage(buildPlanRequest(career))}
      />
    ) : (
      <SuggestionCard
        key={careerId ?? title}
        suggestion={suggestion}
        userRegion={account?.region ?? null}
        onOpen={() => openSuggestion(suggestion)}
        actions={
          career && (
            <CareerCardActions
              career={career}
              isRejected={rejectedCareerIds.has(career.id)}
              onReject={rejectCareer}
            />
          )
        }
      />
    );
  }

  return (
    <>
      {message.suggestions?.map(renderCard)}
      {comparison && (
        <Button
          label={comparison.label}
          icon={Columns2}
          variant="secondary"
          size="small"
          onPress={() => router.navigate(`/compare?ids=${comparison.careerIds.join(',')}`)}
        />
      )}
    </>
  );
}
