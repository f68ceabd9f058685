import { selectAllConversations } from '../../repositories/conversations.ts';
import { selectFitScores } from '../../repositories/fitScores.ts';
import { selectFacts } from '../../repositories/memoryFacts.ts';
import { selectMessageReports } from '../../repositories/messageReports.ts';
import { selectAllMessages } from '../../repositories/messages.ts';
import { selectPlans } from '../../repositories/plans.ts';
import type { AccountExport } from '../../schemas/accountExport.ts';
import type { Message } from '../../schemas/messages.ts';
import { listSavedCareers } from '../careers/savedCareers.ts';
import type { Dependencies } from '../dependencies.ts';
import { getAccount } from './account.ts';

async function exportConversations(
  { pool, clock }: Dependencies,
  userId: string,
): Promise<AccountExport['conversations']> {
  const conversations = await selectAllConversations(pool, userId);
  const messagesByConversationId = new Map<string, Message[]>(
    conversations.map(({ id }) => [id, []]),
  );
  for (const message of await selectAllMessages(pool, userId, clock.now())) {
    messagesByConversationId.get(message.conversationId)?.push(message);
  }
  return conversations.map((conversation) => ({
    ...conversation,
    messages: messagesByConversationId.get(conversation.id) ?? [],
  }));
}

export async function exportAccount(
  dependencies: Dependencies,
  userId: string,
): Promise<AccountExport> {
  const { pool, clock, getCatalog } = dependencies;
  const fitScores = await selectFitScores(pool, userId);
  const reports = await selectMessageReports(pool, userId);
  return {
    exportedAt: clock.now().toISOString(),
    account: await getAccount(dependencies, userId),
    facts: await selectFacts(pool, userId),
    conversations: await exportConversations(dependencies, userId),
    savedCareers: (await listSavedCareers(dependencies, userId)).items,
    fitScores: fitScores.map(({ careerId, fitScore }) => ({
      careerId,
      title: getCatalog().careersById.get(careerId)?.title ?? careerId,
      fitScore,
    })),
    plans: await selectPlans(pool, userId),
    reports: reports.map((report) => ({ ...report, createdAt: report.createdAt.toISOString() })),
  };
}
