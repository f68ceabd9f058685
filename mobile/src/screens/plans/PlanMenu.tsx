import Pencil from 'lucide-react-native/icons/pencil';
import ShareIcon from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { Share } from 'react-native';
import {
  ActionSheet,
  ConfirmSheet,
  TextEditSheet,
  type SheetControlProps,
} from '../../components/ui';
import { formatPlanText } from '../../domain/plans';
import type { Plan } from '../../generated/api';
import { limits } from '../../generated/limits';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSheets } from '../../hooks/useSheets';
import { useRenamePlan } from '../../queries/plans';
import { showErrorToast } from '../../services/toast';

interface PlanMenuProps extends SheetControlProps {
  plan: Plan;
  /** Runs after the user confirms. The confirmation shows a rejection. */
  onDelete: () => Promise<void>;
}

function sharePlan(plan: Plan): void {
  Share.share({ title: plan.title, message: formatPlanText(plan) }, { subject: plan.title }).catch(
    showErrorToast,
  );
}

export function PlanMenu({ plan, isOpen, onClose, onDelete }: PlanMenuProps): ReactElement {
  const isDisabled = !useIsOnline();
  const renamePlan = useRenamePlan();
  const { openSheet, getSheetProps } = useSheets<'rename' | 'delete'>();

  return (
    <>
      <ActionSheet
        isOpen={isOpen}
        onClose={onClose}
        title={plan.title}
        actions={[
          { label: 'Rename', icon: Pencil, isDisabled, onPress: () => openSheet('rename') },
          { label: 'Share as text', icon: ShareIcon, onPress: () => sharePlan(plan) },
          {
            label: 'Delete',
            icon: Trash,
            isDestructive: true,
            isDisabled,
            onPress: () => openSheet('delete'),
          },
        ]}
      />
      <TextEditSheet
        {...getSheetProps('rename')}
        title="Rename plan"
        label="Title"
        initialValue={plan.title}
        maxLength={limits.UpdatePlanRequest.title.maxLength}
        onSave={(title) => renamePlan.mutateAsync({ planId: plan.id, title })}
      />
      <ConfirmSheet
        {...getSheetProps('delete')}
        title="Delete this plan?"
        message={`“${plan.title}” and your progress on it will be deleted. This can’t be undone.`}
        confirmLabel="Delete plan"
        isDestructive
        onConfirm={onDelete}
      />
    </>
  );
}
