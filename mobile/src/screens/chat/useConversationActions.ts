import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ConversationActionName } from '../../components/chat/conversationActions';
import { type SheetControlProps } from '../../components/ui';
import type { Conversation } from '../../generated/api';
import { useSheets } from '../../hooks/useSheets';
import { useUpdateConversation } from '../../queries/conversations';
import { showErrorToast, showToast } from '../../services/toast';

/** Keyed by the status before the change. */
const STATUS_CHANGES = {
  active: { nextStatus: 'archived', message: 'Chat archived', icon: Archive },
  archived: { nextStatus: 'active', message: 'Chat unarchived', icon: ArchiveRestore },
} as const;

export interface ConversationActions {
  runAction: (name: ConversationActionName, conversation: Conversation) => void;
  /** Controls `ConversationSheets`, which the caller renders. */
  getSheetProps: (name: 'rename' | 'delete') => SheetControlProps;
}

/** Archiving applies at once and offers Undo. Rename and delete open a sheet. */
export function useConversationActions(): ConversationActions {
  const { mutateAsync: updateConversation } = useUpdateConversation();
  const { openSheet, getSheetProps } = useSheets<'rename' | 'delete'>();

  async function toggleArchive({ id, status }: Conversation): Promise<void> {
    const { nextStatus, message, icon } = STATUS_CHANGES[status];
    await updateConversation({ id, status: nextStatus });
    showToast({
      message,
      icon,
      action: {
        label: 'Undo',
        onPress: () => updateConversation({ id, status }).catch(showErrorToast),
      },
    });
  }

  return {
    getSheetProps,
    runAction(name, conversation) {
      if (name === 'toggleArchive') toggleArchive(conversation).catch(showErrorToast);
      else openSheet(name);
    },
  };
}
