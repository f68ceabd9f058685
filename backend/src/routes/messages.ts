import { createPageSchema, idParamsSchema } from '../schemas/common.ts';
import { savedFactsSchema } from '../schemas/memory.ts';
import {
  messageListQuerySchema,
  messageSchema,
  reportMessageRequestSchema,
  sendMessageRequestSchema,
} from '../schemas/messages.ts';
import { replyEventSchema } from '../schemas/replyEvents.ts';
import {
  listMessageFacts,
  listMessages,
  removeMessage,
  reportMessage,
} from '../services/conversations/messages.ts';
import { sendMessage } from '../services/replies/sendMessage.ts';
import { defineRoute, type Route } from './defineRoute.ts';
import { streamEvents } from './eventStream.ts';

export const messageRoutes: Route[] = [
  defineRoute(
    {
      method: 'get',
      path: '/conversations/:id/messages',
      summary: 'List messages, newest first',
      params: idParamsSchema,
      query: messageListQuerySchema,
      response: createPageSchema(messageSchema),
    },
    (dependencies, { userId, params, query }) =>
      listMessages(dependencies, userId, params.id, query),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/conversations/:id/messages',
      summary: 'Send a message and stream the reply; the same id replays or retries it',
      params: idParamsSchema,
      body: sendMessageRequestSchema,
      event: replyEventSchema,
    },
    (dependencies, { userId, params, body, response }) =>
      streamEvents(response, (emitEvent) =>
        sendMessage(dependencies, { ...body, userId, conversationId: params.id }, emitEvent),
      ),
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/messages/:id',
      summary: 'Delete a message, the facts that came from it, and its reply if that is incomplete',
      params: idParamsSchema,
    },
    (dependencies, { userId, params }) => removeMessage(dependencies, userId, params.id),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/messages/:id/facts',
      summary: 'Get the facts saved from a user message so far, after a missed facts_saved event',
      params: idParamsSchema,
      response: savedFactsSchema,
    },
    (dependencies, { userId, params }) => listMessageFacts(dependencies, userId, params.id),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/messages/:id/report',
      summary: 'Store a copy of a reply for the operator',
      params: idParamsSchema,
      body: reportMessageRequestSchema,
    },
    (dependencies, { userId, params, body }) =>
      reportMessage(dependencies, userId, params.id, body.reason),
  ),
];
