import Eraser from 'lucide-react-native/icons/eraser';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactElement } from 'react';
import { DeleteAccountSheet } from '../../components/profile/DeleteAccountSheet';
import { DeletionSummary } from '../../components/profile/DeletionSummary';
import { ConfirmSheet, ListGroup, ListRow } from '../../components/ui';
import { useSheets } from '../../hooks/useSheets';
import { useDeleteAccount } from '../../queries/account';
import { useAuth } from '../../queries/auth';
import { useDeleteAllConversations } from '../../queries/conversations';
import { useClearMemory } from '../../queries/memory';
import { showToast } from '../../services/toast';

type SheetName = 'clearMemory' | 'deleteConversations' | 'signOut' | 'deleteAccount';

/** The actions that remove data, each behind a confirmation. */
export function AccountActions({ isOffline }: { isOffline: boolean }): ReactElement {
  const { openSheet, getSheetProps } = useSheets<SheetName>();
  const clearMemory = useClearMemory();
  const deleteAllConversations = useDeleteAllConversations();
  const deleteAccount = useDeleteAccount();
  const { signOut } = useAuth();

  return (
    <>
      <ListGroup className="mt-4">
        <ListRow
          icon={Eraser}
          title="Clear all memory"
          color="danger"
          isDisabled={isOffline}
          onPress={() => openSheet('clearMemory')}
        />
        <ListRow
          icon={Trash}
          title="Delete all chats"
          color="danger"
          isDisabled={isOffline}
          onPress={() => openSheet('deleteConversations')}
        />
      </ListGroup>
      <ListGroup className="mt-4">
        <ListRow icon={LogOut} title="Sign out" onPress={() => openSheet('signOut')} />
        <ListRow
          icon={UserRoundX}
          title="Delete account"
          color="danger"
          isDisabled={isOffline}
          onPress={() => openSheet('deleteAccount')}
        />
      </ListGroup>

      <ConfirmSheet
        {...getSheetProps('clearMemory')}
        isDestructive
        title="Clear all memory?"
        message="This can’t be undone."
        confirmLabel="Clear all memory"
        onConfirm={() =>
          clearMemory
            .mutateAsync()
            .then(() => showToast({ message: 'Memory cleared', icon: Eraser }))
        }
      >
        <DeletionSummary
          deletedText="Everything Metier remembers, your quiz answers and fit scores."
          retainedText="Your chats, plans and saved careers. A counselor still reads the chat you’re in."
        />
      </ConfirmSheet>
      <ConfirmSheet
        {...getSheetProps('deleteConversations')}
        isDestructive
        title="Delete all chats?"
        message="This can’t be undone."
        confirmLabel="Delete all chats"
        onConfirm={() =>
          deleteAllConversations
            .mutateAsync()
            .then(() => showToast({ message: 'All chats deleted', icon: Trash }))
        }
      >
        <DeletionSummary
          deletedText="Every chat and draft, archived ones too, and memory marked “From chat”."
          retainedText="The rest of your memory, your plans, saved careers, fit scores and replies you reported."
        />
      </ConfirmSheet>
      <ConfirmSheet
        {...getSheetProps('signOut')}
        title="Sign out?"
        message="You can sign back in any time."
        confirmLabel="Sign out"
        onConfirm={signOut}
      >
        <DeletionSummary
          deletedText="This phone’s offline copy, drafts, unsent messages and unsaved quiz answers."
          retainedText="Your account, with its chats, memory, plans and saved careers."
        />
      </ConfirmSheet>
      <DeleteAccountSheet
        {...getSheetProps('deleteAccount')}
        onConfirm={() => deleteAccount.mutateAsync()}
      />
    </>
  );
}
