import { createPageSchema, idParamsSchema } from '../schemas/common.ts';
import {
  conversationListQuerySchema,
  conversationSchema,
  createConversationRequestSchema,
  updateConversationRequestSchema,
} from '../schemas/conversations.ts';
import {
  createConversation,
  editConversation,
  getConversation,
  listConversations,
  removeAllConversations,
  removeConversation,
} from '../services/conversations/conversations.ts';
import { defineRoute, type Route } from './defineRoute.ts';

export const conversationRoutes: Route[] = [
  defineRoute(
    {
      method: 'get',
      path: '/conversations',
      summary: 'List conversations that have messages, by last activity; active ones by default',
      query: conversationListQuerySchema,
      response: createPageSchema(conversationSchema),
    },
    (dependencies, { userId, query }) => listConversations(dependencies, userId, query),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/conversations',
      summary: 'Start a conversation',
      body: createConversationRequestSchema,
      response: conversationSchema,
      status: 201,
    },
    (dependencies, { userId, body }) => createConversation(dependencies, userId, body),
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/conversations',
      summary: 'Delete every conversation and the facts that came from them',
    },
    (dependencies, { userId }) => removeAllConversations(dependencies, userId),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/conversations/:id',
      summary: 'Get a conversation',
      params: idParamsSchema,
      response: conversationSchema,
    },
    (dependencies, { userId, params }) => getConversation(dependencies, userId, params.id),
  ),
  defineRoute(
    {
      method: 'patch',
      path: '/conversations/:id',
      summary: 'Rename, archive or unarchive a conversation',
      params: idParamsSchema,
      body: updateConversationRequestSchema,
      response: conversationSchema,
    },
    (dependencies, { userId, params, body }) =>
      editConversation(dependencies, userId, params.id, body),
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/conversations/:id',
      summary: 'Delete a conversation and the facts that came from it',
      params: idParamsSchema,
    },
    (dependencies, { userId, params }) => removeConversation(dependencies, userId, params.id),
  ),
];
