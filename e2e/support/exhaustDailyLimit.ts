import type { ApiClient } from '../../backend/test/ApiClient.ts';

const DAILY_MESSAGE_LIMIT = 60;

export async function exhaustDailyLimit(user: ApiClient) {
  const conversationId = await user.createConversation();
  for (let index = 0; index < DAILY_MESSAGE_LIMIT; index++) {
    await user.sendMessage(conversationId, 'Thanks');
  }
}
