import { screen, userEvent } from '@testing-library/react-native';
import type { Message, SendMessageRequest } from '../src/generated/api';
import { pressButton, typeText } from './actions';
import { createEventStream } from './createEventStream';
import { flushUpdates } from './device';
import { buildConversation, buildMessage, buildPage } from './fixtures';
import { renderApp } from './renderApp';

export const SEND_ROUTE = 'POST /conversations/{id}/messages';
export const LIST_ROUTE = 'GET /conversations/{id}/messages';

type RenderOptions = Parameters<typeof renderApp>[0] & { messages?: Message[] };

/** A reply and its user message, newest first. */
export function buildTurn(replyFields: Partial<Message> = {}, userFields: Partial<Message> = {}) {
  const userMessage = buildMessage(userFields);
  const reply = buildMessage({
    role: 'assistant',
    text: 'They care for patients.',
    replyToMessageId: userMessage.id,
    ...replyFields,
  });
  return [reply, userMessage];
}

export async function sendText(text: string) {
  await typeText('Message', text);
  await pressButton('Send');
}

export async function longPressMessage(name: RegExp) {
  await userEvent.longPress(screen.getByRole('article', { name }), { duration: 700 });
  await flushUpdates();
}

/** Opens a conversation. The test plays the server's side of the latest send through `turn`. */
export async function renderConversation({
  messages = [],
  routes,
  ...options
}: RenderOptions = {}) {
  const conversation = buildConversation({ title: 'New chat' });
  let storedMessages = messages;
  let stream: ReturnType<typeof createEventStream>;
  let userMessage: Message;
  let reply: Message;

  function openStream({ body: { id, text } }: { body: SendMessageRequest }) {
    const storedReply = storedMessages.find(({ replyToMessageId }) => replyToMessageId === id);
    [reply, userMessage] = buildTurn(
      { ...storedReply, text: '', status: 'streaming' },
      { id, text },
    );
    stream = createEventStream();
    return stream.response;
  }

  /** Changes what a reload returns, without an event. */
  function storeReply(fields: Partial<Message>) {
    reply = { ...reply, ...fields };
    const otherMessages = storedMessages.filter(
      ({ id }) => id !== reply.id && id !== userMessage.id,
    );
    storedMessages = [reply, userMessage, ...otherMessages];
    return reply;
  }

  const turn = {
    storeReply,
    emitAccepted: (remainingMessageCount = 59) =>
      stream.emitEvent({
        type: 'accepted',
        userMessage,
        assistantMessage: storeReply({}),
        remainingMessageCount,
      }),
    emitDelta: (text: string) => stream.emitEvent({ type: 'delta', text }),
    emitCompleted: (text: string, fields?: Partial<Message>) =>
      stream.emitEvent({
        type: 'completed',
        message: storeReply({ text, status: 'complete', ...fields }),
      }),
    emitFailed() {
      storeReply({ status: 'failed' });
      return stream.emitEvent({ type: 'failed', code: 'model_unavailable' });
    },
    emitFacts: (...facts) => stream.emitEvent({ type: 'facts_saved', facts, replacedFacts: [] }),
    closeStream: () => stream.closeStream(),
    dropConnection: () => stream.dropConnection(),
  };

  const url = `/conversation/${conversation.id}`;
  const app = await renderApp({
    url,
    ...options,
    routes: {
      'POST /conversations': () => conversation,
      'GET /conversations/{id}': () => conversation,
      'GET /messages/{id}/facts': () => ({ facts: [], replacedFacts: [] }),
      [LIST_ROUTE]: () => buildPage(storedMessages),
      [SEND_ROUTE]: openStream,
      ...routes,
    },
  });
  const getSentBodies = () => app.api.getRequests(SEND_ROUTE).map(({ body }) => body);
  return { ...app, conversation, url, turn, getSentBodies };
}

/** Sends "I love hiking" and stops after the reply's first token, "Park rangers". */
export async function renderStreamingReply(options?: RenderOptions) {
  const app = await renderConversation(options);
  await sendText('I love hiking');
  await app.turn.emitAccepted();
  await app.turn.emitDelta('Park rangers');
  await screen.findByText('Park rangers');
  return app;
}
