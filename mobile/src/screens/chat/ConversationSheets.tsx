import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { ConfirmSheet, TextEditSheet } from '../../components/ui';
import type { Conversation } from '../../generated/api';
import { limits } from '../../generated/limits';
import { useDeleteConversation, useUpdateConversation } from '../../queries/conversations';
import { showToast } from '../../services/toast';
import type { ConversationActions } from './useConversationActions';

interface ConversationSheetsProps extends Pick<ConversationActions, 'getSheetProps'> {
  conversation: Conversation;
  onDeleted?: () => void;
}

/** The rename and delete sheets that `useConversationActions` opens. */
export function ConversationSheets({
  conversation: { id, title },
  getSheetProps,
  onDeleted,
}: ConversationSheetsProps): ReactElement {
  const updateConversation = useUpdateConversation();
  const deleteConversation = useDeleteConversation();

  async function confirmDeletion(): Promise<void> {
    await deleteConversation.mutateAsync({ id });
    onDeleted?.();
    showToast({ message: 'Chat deleted', icon: Trash });
  }

  return (
    <>
      <TextEditSheet
        {...getSheetProps('rename')}
        title="Rename chat"
        label="Title"
        initialValue={title}
        maxLength={limits.UpdateConversationRequest.title.maxLength}
        onSave={(newTitle) => updateConversation.mutateAsync({ id, title: newTitle })}
      />
      <ConfirmSheet
        {...getSheetProps('delete')}
        title="Delete this chat?"
        message={`“${title}” will be deleted, along with anything Metier remembered from it. This can’t be undone.`}
        confirmLabel="Delete chat"
        isDestructive
        onConfirm={confirmDeletion}
      />
    </>
  );
}
