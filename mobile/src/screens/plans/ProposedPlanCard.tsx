import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { PlanDraftCard } from '../../components/plans/PlanDraftCard';
import { Button } from '../../components/ui';
import { getErrorMessage } from '../../domain/errorMessages';
import { hasErrorCode } from '../../domain/errors';
import type { PlanDraft } from '../../generated/api';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useCreatePlan, usePlans } from '../../queries/plans';
import { showErrorToast, showToast } from '../../services/toast';

interface ProposedPlanCardProps {
  plan: PlanDraft;
  /** The reply that proposed the plan. */
  messageId: string;
  counselorId: string;
}

function openProfile(): void {
  // The toast outlives the conversation, and `dismissTo` does nothing from a tab.
  if (router.canDismiss()) router.dismissTo('/profile');
  else router.navigate('/profile');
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
  const isSaving = createPlan.isPending && createPlan.variables.sourceMessageId === messageId;

  async function savePlan(): Promise<void> {
    await createPlan.mutateAsync({ ...plan, counselorId, sourceMessageId: messageId });
    showToast({ message: 'Plan saved to your profile', icon: Check });
  }

  function showSaveError(error: unknown): void {
    if (hasErrorCode(error, 'plan_limit_reached')) {
      showToast({
        message: getErrorMessage(error),
        action: { label: 'See plans', onPress: openProfile },
      });
    } else {
      showErrorToast(error);
    }
  }

  return (
    <PlanDraftCard plan={plan} isSaved={savedPlan !== undefined}>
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
          isLoading={isSaving}
          isDisabled={!isOnline}
          onPress={() => savePlan().catch(showSaveError)}
        />
      )}
    </PlanDraftCard>
  );
}
