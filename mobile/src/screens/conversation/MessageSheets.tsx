import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { LinkSheet } from '../../components/conversation/LinkSheet';
import { ReportSheet } from '../../components/conversation/ReportSheet';
import { ActionSheet, ConfirmSheet } from '../../components/ui';
import { useDeleteMessage, useReportMessage } from '../../queries/messages';
import { showToast } from '../../services/toast';
import { useConversationContext } from './conversationContext';

const DELETE_TEXTS = {
  user: {
    title: 'Delete this message?',
    confirmLabel: 'Delete message',
    message: 'Anything Metier remembered from it is deleted too. This can’t be undone.',
  },
  assistant: {
    title: 'Delete this reply?',
    confirmLabel: 'Delete reply',
    message: 'Your message stays, and so does anything you saved. This can’t be undone.',
  },
};

export function MessageSheets({ conversationId }: { conversationId: string }): ReactElement {
  const { counselorName, messageMenu } = useConversationContext();
  const { selectedMessage: message, selectedLink, listActions, getSheetProps } = messageMenu;
  const deleteMessage = useDeleteMessage(conversationId);
  const reportMessage = useReportMessage();

  return (
    <>
      {selectedLink && <LinkSheet {...getSheetProps('link')} link={selectedLink} />}
      {message && (
        <>
          <ActionSheet
            {...getSheetProps('actions')}
            title={message.role === 'user' ? 'Your message' : `${counselorName}’s reply`}
            actions={listActions(message)}
          />
          <ConfirmSheet
            {...getSheetProps('delete')}
            {...DELETE_TEXTS[message.role]}
            isDestructive
            onConfirm={() => deleteMessage.mutateAsync({ id: message.id })}
          />
          <ReportSheet
            {...getSheetProps('report')}
            onReport={async (reason) => {
              await reportMessage.mutateAsync({ id: message.id, reason });
              showToast({ message: 'Report sent. Thank you.', icon: Flag });
            }}
          />
        </>
      )}
    </>
  );
}
