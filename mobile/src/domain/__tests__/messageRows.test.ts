import { buildConversation, buildMessage } from '../../../test/fixtures';
import { buildMessageRows } from '../messageRows';

const earlierMessage = buildMessage({ id: 'earlier', createdAt: '2027-01-06T10:00:00.000Z' });
const laterMessage = buildMessage({ id: 'later', createdAt: '2027-01-06T11:00:00.000Z' });
const unsentEntry = {
  conversation: buildConversation(),
  request: { id: 'unsent', text: 'Hello' },
  previousMessageAt: earlierMessage.createdAt,
  isAccepted: false,
};

function listRowKeys(messages, outboxEntries = []) {
  const state = { messages, outboxEntries, streamingMessageId: undefined, isServerReachable: true };
  return buildMessageRows(state).map(({ key }) => key);
}

test('keeps an unsent message above the messages that followed it', () => {
  expect(listRowKeys([laterMessage, earlierMessage], [unsentEntry])).toEqual([
    'earlier',
    'unsent',
    'reply:unsent',
    'later',
  ]);
});

test('omits an outbox entry that the server also lists', () => {
  expect(listRowKeys([buildMessage({ id: 'unsent' })], [unsentEntry])).toEqual(['unsent']);
});

test('omits a failed reply until its user message has loaded', () => {
  const reply = buildMessage({ role: 'assistant', status: 'failed', replyToMessageId: 'earlier' });

  expect(listRowKeys([laterMessage, reply])).toEqual(['later']);
});
