import { randomUUID } from 'node:crypto';
import { requireCounselor, type Catalog } from '../../src/domain/careers/catalog.ts';
import { parseFactRequest } from '../../src/domain/memory/factContent.ts';
import type { ReplyInput } from '../../src/domain/replies/buildReplyContext.ts';
import { createMessage } from '../../src/domain/replies/messages.ts';
import { GENERAL_COUNSELOR_ID } from '../../src/schemas/counselors.ts';
import type { CreateFactRequest, MemoryFact } from '../../src/schemas/memory.ts';
import type { SendMessageRequest } from '../../src/schemas/messages.ts';

const CREATED_AT = new Date(0).toISOString();

/** The first message of a conversation, and what is known about its sender. */
export interface ReplyRequest extends Omit<SendMessageRequest, 'id'> {
  counselorId?: string;
  facts?: CreateFactRequest[];
}

export function createMemoryFact(request: CreateFactRequest): MemoryFact {
  return {
    ...parseFactRequest(request),
    id: randomUUID(),
    source: 'manual',
    sourceMessageId: null,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
  };
}

export function createReplyInput(catalog: Catalog, request: ReplyRequest): ReplyInput {
  const { counselorId = GENERAL_COUNSELOR_ID, facts = [], ...messageFields } = request;
  return {
    catalog,
    counselor: requireCounselor(catalog, counselorId),
    userMessage: createMessage({
      id: randomUUID(),
      conversationId: randomUUID(),
      role: 'user',
      createdAt: CREATED_AT,
      ...messageFields,
    }),
    earlierMessages: [],
    facts: facts.map(createMemoryFact),
    fitScores: [],
    plan: null,
  };
}
