import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useRef, type ReactElement } from 'react';
import { Keyboard, type TextInput } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { ConversationTitle } from '../../components/conversation/ConversationTitle';
import {
  IconButton,
  playHaptic,
  StackScreen,
  useBottomInset,
  useGoBack,
} from '../../components/ui';
import type { MessageRequest } from '../../domain/messageRequests';
import { isCrisisReply } from '../../domain/messageRows';
import type { Conversation } from '../../generated/api';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { MessageRows } from '../../hooks/useMessageRows';
import { useSendMessage } from '../../hooks/useSendMessage';
import { useSheets } from '../../hooks/useSheets';
import { useCounselor } from '../../queries/counselors';
import { useSession } from '../../stores/sessionContext';
import { ConversationMenu } from '../chat/ConversationMenu';
import { ConversationContext } from './conversationContext';
import { ConversationFooter } from './ConversationFooter';
import { ConversationMessages } from './ConversationMessages';
import { MessageSheets } from './MessageSheets';
import { useMessageMenu } from './useMessageMenu';

const KEYBOARD_GAP = 8;

export function ConversationView({
  conversation,
  rows,
  messagesQuery,
  isReplyPending,
}: MessageRows & { conversation: Conversation }): ReactElement {
  const { draftStore } = useSession().stores;
  const counselor = useCounselor(conversation.counselorId).data ?? undefined;
  const { openSheet, getSheetProps } = useSheets<'menu'>();
  const inputRef = useRef<TextInput>(null);
  const messageMenu = useMessageMenu();
  const sendMessage = useSendMessage();
  const isOnline = useIsOnline();
  const goBack = useGoBack();
  // The keyboard covers the bottom inset, so the footer's padding slides behind it.
  const keyboardOffset = KEYBOARD_GAP - useBottomInset();

  const context = {
    counselorId: conversation.counselorId,
    counselorName: counselor?.name ?? 'Your counselor',
    canSend: isOnline && !isReplyPending,
    messageMenu,
    sendMessage(request: MessageRequest): void {
      playHaptic('send');
      Keyboard.dismiss();
      sendMessage(conversation, request);
    },
    appendToDraft(text: string): void {
      const { drafts, setDraft } = draftStore.getState();
      const draftText = drafts[conversation.id]?.text ?? '';
      if (!draftText.endsWith(text)) setDraft(conversation, `${draftText}\n${text}`.trimStart());
      inputRef.current?.focus();
    },
  };

  return (
    <ConversationContext value={context}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={keyboardOffset}
        style={{ flex: 1 }}
      >
        <StackScreen
          center={
            counselor && (
              <ConversationTitle
                counselor={counselor}
                onPress={() => router.navigate(`/counselor/${counselor.id}`)}
              />
            )
          }
          action={
            <IconButton icon={Ellipsis} label="Chat options" onPress={() => openSheet('menu')} />
          }
          footer={
            <ConversationFooter
              conversation={conversation}
              inputRef={inputRef}
              isAfterCrisisReply={isCrisisReply(rows.at(-1))}
            />
          }
        >
          <ConversationMessages rows={rows} messagesQuery={messagesQuery} counselor={counselor} />
        </StackScreen>
      </KeyboardAvoidingView>
      <ConversationMenu {...getSheetProps('menu')} conversation={conversation} onDeleted={goBack} />
      <MessageSheets conversationId={conversation.id} />
    </ConversationContext>
  );
}
