import { randomUUID } from 'node:crypto';
import { buildReplyPrompt } from '../src/prompts/replyPrompt.ts';
import { insertFacts } from '../src/repositories/memoryFacts.ts';
import type { MemoryFact } from '../src/schemas/memory.ts';
import type { ApiClient } from './ApiClient.ts';
import type { useTestServer } from './useTestServer.ts';

export type ServerWithFakes = ReturnType<typeof useTestServer>;

export const OHIO_FACT = { category: 'demographics', attribute: 'region', value: 'US-OH' };
export const TEXAS_FACT = { ...OHIO_FACT, value: 'US-TX' };
export const MIN_SALARY_FACT = { category: 'goals', attribute: 'minSalary', value: 60_000 };
export const HIKING_FACT = { category: 'interests', text: 'loves hiking' };

export function createJobFact(value: string, text = value) {
  return { category: 'experience', attribute: 'currentJobTitle', value, text };
}

export function createMemoryFact(overrides: Partial<MemoryFact> = {}): MemoryFact {
  return {
    id: randomUUID(),
    category: 'interests',
    text: 'design',
    isDislike: false,
    attribute: null,
    value: null,
    careerId: null,
    source: 'manual',
    sourceMessageId: null,
    createdAt: '2026-06-01T00:00:00.000Z',
    updatedAt: '2026-06-01T00:00:00.000Z',
    ...overrides,
  };
}

export async function addFact(user: ApiClient, fact: object): Promise<MemoryFact> {
  return (await user.post('/memory', { category: 'interests', ...fact })).body;
}

/** Stores the facts "fact 0", "fact 1" and so on, oldest first. */
export function insertNumberedFacts(
  { pool, clock }: ServerWithFakes,
  userId: string,
  factCount: number,
  overrides: Partial<MemoryFact> = {},
): Promise<void> {
  const facts = Array.from({ length: factCount }, (_, index) => {
    const createdAt = clock.now().toISOString();
    return createMemoryFact({
      text: `fact ${index}`,
      createdAt,
      updatedAt: createdAt,
      ...overrides,
    });
  });
  return insertFacts(pool, userId, facts);
}

export async function listFactTexts(user: ApiClient): Promise<string[]> {
  return (await user.listItems('/memory')).map(({ text }: MemoryFact) => text);
}

/** Unless a fact says otherwise, its text and excerpt are the whole message. */
function setExtractedFacts({ model }: ServerWithFakes, messageText: string, facts: object[]): void {
  const defaults = { category: 'interests', text: messageText, sourceExcerpt: messageText };
  model.setFacts(facts.map((fact) => ({ ...defaults, ...fact })));
}

async function sendAndReadSavedFacts(user: ApiClient, text: string) {
  const response = await user.sendInNewConversation(text);
  return { ...response, savedFacts: response.events.find(({ type }) => type === 'facts_saved') };
}

/** Sends `text` in a new conversation, with a model that extracts `facts` from it. */
export function sendWithFacts(
  server: ServerWithFakes,
  user: ApiClient,
  text: string,
  facts: object[],
) {
  setExtractedFacts(server, text, facts);
  return sendAndReadSavedFacts(user, text);
}

/** Like `sendWithFacts`, but extraction stalls until the returned function is called. */
export async function startExtraction(
  server: ServerWithFakes,
  user: ApiClient,
  text: string,
  facts: object[],
) {
  setExtractedFacts(server, text, facts);
  const barrier = server.model.stallExtractions();
  const response = sendAndReadSavedFacts(user, text);
  await barrier.reached;
  return function finishExtraction() {
    barrier.release();
    return response;
  };
}

/** The whole text of the model request for the latest reply. */
export function getLastReplyPrompt({ model }: ServerWithFakes): string {
  return buildReplyPrompt(model.replyContexts.at(-1))
    .map(({ content }) => content)
    .join('\n');
}
