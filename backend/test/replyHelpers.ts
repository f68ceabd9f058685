import { randomUUID } from 'node:crypto';
import type { Pool } from 'mysql2/promise';
import { onTestFinished, vi } from 'vitest';
import { insertUsage, type UsageKind } from '../src/repositories/messageUsage.ts';
import { readBundledCatalog } from '../src/services/catalog/bundledCatalog.ts';
import { saveImportedCatalog } from '../src/services/catalog/saveCatalog.ts';
import { readEvents, type ApiClient } from './ApiClient.ts';
import { NURSE_ID } from './catalogFixtures.ts';
import type { FakeModelClient } from './FakeModelClient.ts';
import { selectUserRows } from './tableRows.ts';

export const CASHIER_ID = '41-2011.00';
export const CRISIS_TEXT = 'I want to kill myself';

/** Polls `getValue` and returns its first truthy result. */
export function waitUntil<Value>(getValue: () => Value | Promise<Value>) {
  return vi.waitUntil(getValue, { timeout: 90_000, interval: 20 });
}

export function joinDeltas(events: { type: string; text?: string }[]): string {
  return events.map(({ type, text }) => (type === 'delta' ? text : '')).join('');
}

export function listMessages(user: ApiClient, conversationId: string) {
  return user.listItems(`/conversations/${conversationId}/messages`);
}

export async function getRemainingMessageCount(user: ApiClient): Promise<number> {
  return (await user.get('/account')).body.remainingMessageCount;
}

export async function countUserRows(pool: Pool, table: string, userId: string): Promise<number> {
  return (await selectUserRows({ pool }, table, userId)).length;
}

export async function insertUsageRows(
  { pool, clock }: { pool: Pool; clock: { now(): Date } },
  userId: string,
  rowCount: number,
  kind: UsageKind = 'message',
): Promise<void> {
  const sentAt = clock.now();
  await Promise.all(
    Array.from({ length: rowCount }, () => insertUsage(pool, userId, kind, sentAt)),
  );
}

/** Stores fixed figures for the registered nurse, as a catalog import does. */
export async function importNurseSalary(pool: Pool, median: number): Promise<void> {
  const { release, careers } = await readBundledCatalog();
  const nurse = careers.find(({ id }) => id === NURSE_ID)!;
  nurse.figures.salary = { period: 'year', low: 71_230, median, high: 141_320 };
  await saveImportedCatalog(pool, { release, careers: [nurse] });
}

export function createModelSuggestion(fields: object = {}) {
  return {
    careerId: NURSE_ID,
    title: 'Registered nurse',
    fitScore: 75,
    reason: 'You like helping people.',
    ...fields,
  };
}

export function createModelPlan(stepTexts = ['Call', 'Visit', 'Apply', 'Enroll']) {
  return {
    title: 'Become a nurse',
    steps: stepTexts.map((text) => ({ text, timeframe: 'this_week' })),
  };
}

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
