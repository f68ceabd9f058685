import { randomUUID } from 'node:crypto';
import { onTestFinished } from 'vitest';
import { readEvents, type ApiClient } from './ApiClient.ts';
import type { FakeModelClient } from './FakeModelClient.ts';

/** Sends a message in a new conversation and holds its reply, and no later one, mid-stream. */
export async function startStalledReply(model: FakeModelClient, user: ApiClient, text = 'Hello') {
  const { replySteps } = model;
  const barrier = model.stallReplies();
  const conversationId = await user.createConversation();
  const messageId = randomUUID();
  const response = user.sendMessage(conversationId, text, { id: messageId });
  await barrier.reached;
  model.replySteps = replySteps;

  function finishReply() {
    barrier.release();
    return response;
  }
  onTestFinished(async () => void (await finishReply()));
  return { conversationId, messageId, response, finishReply };
}

/** Sends "Hello" in a new conversation and reads its stream up to the first delta. */
export async function openReplyStream(user: ApiClient) {
  const conversationId = await user.createConversation();
  const messageId = randomUUID();
  const controller = new AbortController();
  const path = `/conversations/${conversationId}/messages`;
  const events = readEvents(
    await user.fetchResponse('POST', path, { id: messageId, text: 'Hello' }, controller.signal),
  );
  await events.next();
  const { value: firstDelta } = await events.next();

  return {
    conversationId,
    messageId,
    firstDelta,
    closeConnection: () => controller.abort(),
    async readLastEvent() {
      let lastEvent;
      for await (const event of events) lastEvent = event;
      return lastEvent;
    },
  };
}
