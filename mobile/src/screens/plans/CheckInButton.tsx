import type { ReactElement } from 'react';
import { CounselorAvatar } from '../../components/counselors/CounselorAvatar';
import { Button } from '../../components/ui';
import { findActiveCounselor } from '../../domain/counselors';
import { CHECK_IN_REQUEST } from '../../domain/messageRequests';
import { isPlanFinished } from '../../domain/plans';
import type { Plan } from '../../generated/api';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useStartConversation } from '../../hooks/useStartConversation';
import { useCounselors } from '../../queries/counselors';

/** Starts a conversation whose context holds `plan` and its progress. */
export function CheckInButton({ plan }: { plan: Plan }): ReactElement {
  const { id: planId, counselorId } = plan;
  const isOnline = useIsOnline();
  const counselor = findActiveCounselor(useCounselors().data ?? [], counselorId);
  const { startConversation, isStarting } = useStartConversation();
  return (
    <Button
      label={counselor ? `Check in with ${counselor.name}` : 'Check in'}
      variant={isPlanFinished(plan) ? 'primary' : 'secondary'}
      leading={counselor && <CounselorAvatar avatar={counselor.avatar} size="button" />}
      isLoading={isStarting}
      isDisabled={!isOnline}
      onPress={() => startConversation({ counselorId, planId, message: CHECK_IN_REQUEST })}
    />
  );
}
