import { useLocalSearchParams } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { PlanOverview } from '../../components/plans/PlanOverview';
import { PlanSkeleton } from '../../components/plans/PlanSkeleton';
import {
  IconButton,
  QueryStatus,
  ScreenScrollView,
  StackScreen,
  useGoBack,
} from '../../components/ui';
import type { Plan } from '../../generated/api';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useDeletePlan, usePlan } from '../../queries/plans';
import { showToast } from '../../services/toast';
import { NotFoundScreen } from '../navigation/NotFoundScreen';
import { CheckInButton } from './CheckInButton';
import { PlanMenu } from './PlanMenu';
import { PlanSteps } from './PlanSteps';

export function PlanScreen(): ReactElement {
  const { id: planId } = useLocalSearchParams<{ id: string }>();
  const goBack = useGoBack();
  const isOnline = useIsOnline();
  const planQuery = usePlan(planId);
  const deletePlan = useDeletePlan();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  // Keeps the content during the closing transition, which would otherwise show NotFoundScreen.
  const [deletedPlan, setDeletedPlan] = useState<Plan>();
  const plan = planQuery.data ?? deletedPlan;

  async function confirmDeletion(): Promise<void> {
    setDeletedPlan(plan);
    // `onSuccess` is skipped when the user has already left this screen.
    await deletePlan.mutateAsync({ planId }, { onSuccess: goBack });
    showToast({ message: 'Plan deleted', icon: Trash });
  }

  if (planQuery.data === null && !deletedPlan) return <NotFoundScreen />;
  return (
    <StackScreen
      title="Plan"
      isOffline={!isOnline}
      action={
        plan && (
          <IconButton icon={Ellipsis} label="Plan options" onPress={() => setIsMenuOpen(true)} />
        )
      }
      footer={plan && <CheckInButton plan={plan} />}
    >
      <ScreenScrollView onRefresh={planQuery.refetch}>
        <QueryStatus query={planQuery} subject="your plan" skeleton={<PlanSkeleton />} />
        {plan && (
          <>
            <PlanOverview plan={plan} />
            <PlanSteps plan={plan} />
            <PlanMenu
              plan={plan}
              isOpen={isMenuOpen}
              onClose={() => setIsMenuOpen(false)}
              onDelete={confirmDeletion}
            />
          </>
        )}
      </ScreenScrollView>
    </StackScreen>
  );
}
