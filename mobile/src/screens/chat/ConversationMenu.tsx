import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import { useState, type ReactElement } from 'react';
import { listConversationActions } from '../../components/chat/conversationActions';
import { ActionSheet, type SheetControlProps } from '../../components/ui';
import type { Conversation } from '../../generated/api';
import { useIsOnline } from '../../hooks/useIsOnline';
import { HelpLineSheet } from '../shared/HelpLineSheet';
import { ConversationSheets } from './ConversationSheets';
import { useConversationActions } from './useConversationActions';

interface ConversationMenuProps extends SheetControlProps {
  conversation: Conversation;
  onDeleted?: () => void;
}

/** Keep it mounted while `isOpen` is false: it also renders the sheets that its actions open. */
export function ConversationMenu({
  conversation,
  isOpen,
  onClose,
  onDeleted,
}: ConversationMenuProps): ReactElement {
  const isOnline = useIsOnline();
  const { runAction, getSheetProps } = useConversationActions();
  const [isHelpOpen, setIsHelpOpen] = useState(false);

  return (
    <>
      <ActionSheet
        isOpen={isOpen}
        onClose={onClose}
        title={conversation.title}
        description={isOnline ? undefined : 'You can change this chat when you’re back online.'}
        actions={[
          ...listConversationActions(conversation.status).map(({ name, ...action }) => ({
            ...action,
            isDisabled: !isOnline,
            onPress: () => runAction(name, conversation),
          })),
          { label: 'Get help now', icon: HeartHandshake, onPress: () => setIsHelpOpen(true) },
        ]}
      />
      <ConversationSheets
        conversation={conversation}
        getSheetProps={getSheetProps}
        onDeleted={onDeleted}
      />
      <HelpLineSheet isOpen={isHelpOpen} onClose={() => setIsHelpOpen(false)} />
    </>
  );
}
