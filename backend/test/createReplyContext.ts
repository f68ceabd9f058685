import { randomUUID } from 'node:crypto';
import { createCatalog, requireCounselor } from '../src/domain/careers/catalog.ts';
import { buildReplyContext, type ReplyInput } from '../src/domain/replies/buildReplyContext.ts';
import { createMessage } from '../src/domain/replies/messages.ts';
import type { Message } from '../src/schemas/messages.ts';
import {
  readBundledCatalog,
  readBundledCounselors,
} from '../src/services/catalog/bundledCatalog.ts';

const catalog = createCatalog(await readBundledCatalog(), await readBundledCounselors());

export function createTestMessage(
  role: Message['role'],
  text: string,
  fields: Partial<Message> = {},
) {
  const createdAt = '2027-01-08T12:00:00.000Z';
  return createMessage({
    id: randomUUID(),
    conversationId: randomUUID(),
    role,
    text,
    createdAt,
    ...fields,
  });
}

/** Builds a context on the bundled catalog, without a database. */
export function createReplyContext(overrides: Partial<ReplyInput> = {}) {
  return buildReplyContext({
    catalog,
    counselor: requireCounselor(catalog, 'general'),
    userMessage: createTestMessage('user', 'Hello'),
    earlierMessages: [],
    facts: [],
    fitScores: [],
    plan: null,
    ...overrides,
  });
}
