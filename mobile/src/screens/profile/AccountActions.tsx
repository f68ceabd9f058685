import Eraser from 'lucide-react-native/icons/eraser';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactElement } from 'react';
import { DeleteAccountSheet } from '../../components/profile/DeleteAccountSheet';
import { ConfirmSheet, ListGroup, ListRow, showToast } from '../../components/ui';
import { useSheets } from '../../hooks/useSheets';
import { useDeleteAccount } from '../../queries/account';
import { useAuth } from '../../queries/auth';
import { useDeleteAllConversations } from '../../queries/conversations';
import { useClearMemory } from '../../queries/memory';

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
        message="Everything Metier remembers about you goes, with your quiz answers and fit scores. Your chats, plans and saved careers stay, and a counselor can still read the chat you’re in. This can’t be undone."
        confirmLabel="Clear all memory"
        onConfirm={() =>
          clearMemory.mutateAsync().then(() => showToast({ message: 'Memory cleared' }))
        }
      />
      <ConfirmSheet
        {...getSheetProps('deleteConversations')}
        isDestructive
        title="Delete all chats?"
        message="Every chat goes, archived ones and drafts too, along with memory marked “From chat”. The rest of your memory, your plans, saved careers and fit scores stay. This can’t be undone."
        confirmLabel="Delete all chats"
        onConfirm={() =>
          deleteAllConversations
            .mutateAsync()
            .then(() => showToast({ message: 'All chats deleted' }))
        }
      />
      <ConfirmSheet
        {...getSheetProps('signOut')}
        title="Sign out?"
        message="Your chats, memory, plans and saved careers stay in your account. This phone’s copy goes, with any drafts, unsent messages and unsaved quiz answers."
        confirmLabel="Sign out"
        onConfirm={signOut}
      />
      <DeleteAccountSheet
        {...getSheetProps('deleteAccount')}
        onConfirm={() => deleteAccount.mutateAsync()}
      />
    </>
  );
}
