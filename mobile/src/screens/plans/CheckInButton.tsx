import type { ReactElement } from 'react';
import { CounselorAvatar } from '../../components/counselors/CounselorAvatar';
import { Button } from '../../components/ui';
import { findActiveCounselor, GENERAL_COUNSELOR_ID } from '../../domain/counselors';
import { CHECK_IN_REQUEST } from '../../domain/messageRequests';
import { isPlanFinished } from '../../domain/plans';
import type { Plan } from '../../generated/api';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useStartConversation } from '../../hooks/useStartConversation';
import { useCounselors } from '../../queries/counselors';

const SHORT_LABEL = 'Check in';

/** Starts a conversation whose context holds `plan` and its progress. */
export function CheckInButton({ plan }: { plan: Plan }): ReactElement {
  const { id: planId, counselorId } = plan;
  const isOnline = useIsOnline();
  const counselor = findActiveCounselor(useCounselors().data ?? [], counselorId);
  const { startConversation, isStarting } = useStartConversation();
  const label = counselor ? `${SHORT_LABEL} with ${counselor.name}` : SHORT_LABEL;
  return (
    <Button
      // "General counselor" does not fit on one line of a narrow screen.
      label={counselor?.id === GENERAL_COUNSELOR_ID ? SHORT_LABEL : label}
      aria-label={label}
      variant={isPlanFinished(plan) ? 'primary' : 'secondary'}
      leading={counselor && <CounselorAvatar avatar={counselor.avatar} size="button" />}
      isLoading={isStarting}
      isDisabled={!isOnline}
      onPress={() => startConversation({ counselorId, planId, message: CHECK_IN_REQUEST })}
    />
  );
}
