import type { Pool } from 'mysql2/promise';
import { insertUsage, type UsageKind } from '../src/repositories/messageUsage.ts';
import type { ApiClient } from './ApiClient.ts';

export const CRISIS_TEXT = 'I want to kill myself';

export function joinDeltas(events: { type: string; text?: string }[]): string {
  return events.map(({ type, text }) => (type === 'delta' ? text : '')).join('');
}

export function listMessages(user: ApiClient, conversationId: string) {
  return user.listItems(`/conversations/${conversationId}/messages`);
}

export async function getRemainingMessageCount(user: ApiClient): Promise<number> {
  return (await user.get('/account')).body.remainingMessageCount;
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
