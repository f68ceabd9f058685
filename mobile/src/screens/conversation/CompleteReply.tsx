import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Markdown } from '../../components/conversation/Markdown';
import { MessageFrame } from '../../components/conversation/MessageFrame';
import { SourceChips } from '../../components/conversation/SourceChips';
import { convertToPlainText, listHttpsLinks } from '../../domain/markdown';
import type { Message } from '../../generated/api';
import { ProposedPlanCard } from '../plans/ProposedPlanCard';
import { LocalHelpLineCard } from '../shared/LocalHelpLineCard';
import { useConversationContext } from './conversationContext';
import { ReplySuggestions } from './ReplySuggestions';

/** Shows `markdown`, which is all or part of `message.text`. Its menu acts on the whole message. */
function ReplyText({ message, markdown }: { message: Message; markdown: string }): ReactElement {
  const { counselorName, messageMenu } = useConversationContext();
  const { menuTarget, plainText, links } = useMemo(
    () => ({
      menuTarget: { ...message, text: convertToPlainText(message.text) },
      plainText: convertToPlainText(markdown),
      links: listHttpsLinks(markdown),
    }),
    [message, markdown],
  );
  const linkActions = links.map((link, index) => ({
    label: `Open link ${index + 1}, ${link.host}`,
    onPress: () => messageMenu.openLink(link),
  }));

  return (
    <MessageFrame
      label={`${counselorName} said: ${plainText}`}
      actions={[...linkActions, ...messageMenu.listActions(menuTarget)]}
      onLongPress={() => messageMenu.openActions(menuTarget)}
    >
      <Markdown text={markdown} onLinkPress={messageMenu.openLink} />
    </MessageFrame>
  );
}

function CrisisReply({ message }: { message: Message }): ReactElement {
  const [firstParagraph = '', ...otherParagraphs] = message.text.split('\n\n');
  return (
    <View className="gap-5">
      <ReplyText message={message} markdown={firstParagraph} />
      <LocalHelpLineCard />
      {otherParagraphs.length > 0 && (
        <ReplyText message={message} markdown={otherParagraphs.join('\n\n')} />
      )}
    </View>
  );
}

export function CompleteReply({ message }: { message: Message }): ReactElement {
  const { counselorId } = useConversationContext();
  if (message.isCrisis) return <CrisisReply message={message} />;
  return (
    <View className="gap-3">
      <ReplyText message={message} markdown={message.text} />
      <SourceChips
        sources={message.sources}
        onOpen={(careerId) => router.navigate(`/career/${careerId}`)}
      />
      {message.suggestions && <ReplySuggestions key={message.id} message={message} />}
      {message.plan && (
        <ProposedPlanCard plan={message.plan} messageId={message.id} counselorId={counselorId} />
      )}
    </View>
  );
}
