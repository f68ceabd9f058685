import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { PlanDraftCard } from '../../components/plans/PlanDraftCard';
import { Button, ErrorText, TextButton, useAnnouncement } from '../../components/ui';
import { getErrorMessage } from '../../domain/errorMessages';
import { hasErrorCode } from '../../domain/errors';
import type { PlanDraft } from '../../generated/api';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useCreatePlan, usePlans } from '../../queries/plans';

interface ProposedPlanCardProps {
  plan: PlanDraft;
  /** The reply that proposed the plan. */
  messageId: string;
  counselorId: string;
}

/** The plan card of a reply. Nothing is stored until the user saves it. */
export function ProposedPlanCard({
  plan,
  messageId,
  counselorId,
}: ProposedPlanCardProps): ReactElement {
  const isOnline = useIsOnline();
  const savedPlan = usePlans().data?.find(({ sourceMessageId }) => sourceMessageId === messageId);
  const createPlan = useCreatePlan();
  // A virtualized list recycles this component, so the mutation may belong to another message.
  const request = createPlan.variables?.sourceMessageId === messageId ? createPlan : undefined;
  const error = savedPlan ? null : request?.error;
  useAnnouncement(request?.isSuccess ? 'Plan saved' : undefined);

  return (
    <PlanDraftCard plan={plan} isSaved={savedPlan !== undefined}>
      <ErrorText message={error ? getErrorMessage(error) : undefined} />
      {savedPlan ? (
        <Button
          label="Open plan"
          variant="secondary"
          size="small"
          onPress={() => router.navigate(`/plan/${savedPlan.id}`)}
        />
      ) : (
        <Button
          label="Save plan"
          size="small"
          isLoading={request?.isPending}
          isDisabled={!isOnline}
          onPress={() => createPlan.mutate({ ...plan, counselorId, sourceMessageId: messageId })}
        />
      )}
      {hasErrorCode(error, 'plan_limit_reached') && (
        <TextButton label="See your plans" onPress={() => router.dismissTo('/profile')} />
      )}
    </PlanDraftCard>
  );
}
