import { requestResetCode } from './accountFixtures.ts';
import { NURSE_ID } from './catalogFixtures.ts';
import { sendWithFacts, TEXAS_FACT, type ServerWithFakes } from './memoryFixtures.ts';
import { createModelSuggestion } from './modelOutputFixtures.ts';

export const PLAN_DRAFT = {
  title: 'Become a nurse',
  steps: [
    { text: 'Call a nursing school', timeframe: 'this_week' },
    { text: 'Shadow a nurse', timeframe: 'this_month' },
    { text: 'Take anatomy', timeframe: 'this_year' },
    { text: 'Apply to a program', timeframe: 'this_year' },
  ],
};

/** Creates, through the API, a user who has a row in every user-owned table. */
export async function createPopulatedUser(server: ServerWithFakes) {
  const user = await server.createUser();
  await user.post('/onboarding', {
    interests: ['helping people'],
    region: 'US-OH',
    educationLevel: 'high_school',
    workEntries: [{ title: 'Baker', years: 6, isCurrent: true }],
  });
  await user.put(`/saved-careers/${NURSE_ID}`);

  server.model.setReply({
    suggestions: [createModelSuggestion({ fitScore: 72 })],
    plan: PLAN_DRAFT,
  });
  const { conversationId, messageId, reply, savedFacts } = await sendWithFacts(
    server,
    user,
    'I moved to Texas. How well do I fit registered nurse?',
    [TEXAS_FACT],
  );
  await user.post(`/messages/${reply.id}/report`, { reason: 'inaccurate' });
  const { body: plan } = await user.post('/plans', { ...PLAN_DRAFT, sourceMessageId: reply.id });

  return Object.assign(user, {
    conversationId,
    messageId,
    replyId: reply.id,
    factId: savedFacts.facts[0].id,
    planId: plan.id,
    stepId: plan.steps[0].id,
    resetCode: await requestResetCode(server, user.email),
  });
}

export type PopulatedUser = Awaited<ReturnType<typeof createPopulatedUser>>;
