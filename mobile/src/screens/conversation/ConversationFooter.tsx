import type { ReactElement, Ref } from 'react';
import type { TextInput } from 'react-native';
import { useStore } from 'zustand';
import { Composer } from '../../components/conversation/Composer';
import { DailyLimitNotice } from '../../components/conversation/DailyLimitNotice';
import { Chip, ChipGroup, OfflineNotice, Text } from '../../components/ui';
import {
  ADVANCEMENT_REQUEST,
  buildFitRequest,
  SUGGESTION_REQUEST,
} from '../../domain/messageRequests';
import { formatRemainingMessages } from '../../domain/replyLabels';
import type { Conversation } from '../../generated/api';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSheets } from '../../hooks/useSheets';
import { useAccount } from '../../queries/account';
import { useSession } from '../../stores/sessionContext';
import { CareerPickerSheet } from '../shared/CareerPickerSheet';
import { HelpLineSheet } from '../shared/HelpLineSheet';
import { useConversationContext } from './conversationContext';

const MAX_VISIBLE_REMAINING_COUNT = 10;

interface DraftComposerProps {
  conversation: Conversation;
  inputRef: Ref<TextInput | null>;
}

/** The only subscriber to the draft's text, so a keystroke renders nothing else. */
function DraftComposer({ conversation, inputRef }: DraftComposerProps): ReactElement {
  const { canSend, sendMessage } = useConversationContext();
  const { draftStore } = useSession().stores;
  const isOnline = useIsOnline();
  const draftText = useStore(draftStore, ({ drafts }) => drafts[conversation.id]?.text ?? '');
  const { setDraft } = draftStore.getState();
  return (
    <Composer
      inputRef={inputRef}
      text={draftText}
      canSend={canSend}
      isDisabled={!isOnline}
      onChangeText={(text) => setDraft(conversation, text)}
      onSend={(text) => {
        sendMessage({ text });
        setDraft(conversation, '');
      }}
    />
  );
}

interface ConversationFooterProps extends DraftComposerProps {
  /** Hides the career prompts and the message count. */
  isAfterCrisisReply: boolean;
}

export function ConversationFooter({
  conversation,
  inputRef,
  isAfterCrisisReply,
}: ConversationFooterProps): ReactElement {
  const { canSend, sendMessage } = useConversationContext();
  const { draftStore, replyStreamStore } = useSession().stores;
  const { openSheet, getSheetProps } = useSheets<'careerPicker' | 'helpLine'>();
  const isOnline = useIsOnline();
  const hasDraft = useStore(draftStore, ({ drafts }) => drafts[conversation.id] !== undefined);
  const remainingCount = useAccount().data?.remainingMessageCount ?? Infinity;
  const isDailyLimitReached =
    useStore(replyStreamStore, (state) => state.isDailyLimitReached) && remainingCount === 0;
  const chips = [
    { label: SUGGESTION_REQUEST.text, onPress: () => sendMessage(SUGGESTION_REQUEST) },
    { label: 'How well do I fit…', onPress: () => openSheet('careerPicker') },
    { label: ADVANCEMENT_REQUEST.text, onPress: () => sendMessage(ADVANCEMENT_REQUEST) },
  ];

  function renderAccessory(): ReactElement | null {
    if (!isOnline) return <OfflineNotice />;
    if (isDailyLimitReached) return <DailyLimitNotice onGetHelp={() => openSheet('helpLine')} />;
    if (isAfterCrisisReply) return null;
    return (
      <>
        {remainingCount <= MAX_VISIBLE_REMAINING_COUNT && (
          <Text variant="caption" color="secondary" className="text-center">
            {formatRemainingMessages(remainingCount)}
          </Text>
        )}
        {!hasDraft && (
          <ChipGroup label="Suggested questions" layout="scroll">
            {chips.map((chip) => (
              <Chip key={chip.label} {...chip} isDisabled={!canSend} />
            ))}
          </ChipGroup>
        )}
      </>
    );
  }

  return (
    <>
      {renderAccessory()}
      <DraftComposer conversation={conversation} inputRef={inputRef} />
      <CareerPickerSheet
        {...getSheetProps('careerPicker')}
        title="Which career?"
        onSelect={(career) => sendMessage(buildFitRequest(career))}
      />
      <HelpLineSheet {...getSheetProps('helpLine')} />
    </>
  );
}
