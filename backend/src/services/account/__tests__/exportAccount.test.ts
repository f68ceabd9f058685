import { describe, expect, it } from 'vitest';
import { NURSE_ID } from '../../../../test/catalogFixtures.ts';
import { createPopulatedUser, PLAN_DRAFT } from '../../../../test/createPopulatedUser.ts';
import { DEFAULT_REPLY_TEXT } from '../../../../test/FakeModelClient.ts';
import { useTestServer } from '../../../../test/useTestServer.ts';
import { upsertFitScores } from '../../../repositories/fitScores.ts';

const server = useTestServer();

describe('GET /account/export', () => {
  it('holds all data of the user and none of another user', async () => {
    await createPopulatedUser(server);
    const user = await createPopulatedUser(server);

    const { body } = await user.get('/account/export');

    expect(body).toMatchObject({
      account: { id: user.id, email: user.email },
      facts: await user.listItems('/memory'),
      conversations: [
        { id: user.conversationId, messages: [{ id: user.messageId }, { id: user.replyId }] },
      ],
      savedCareers: [{ careerId: NURSE_ID }],
      fitScores: [{ careerId: NURSE_ID, title: 'Registered nurse', fitScore: 72 }],
      plans: [{ id: user.planId, ...PLAN_DRAFT }],
      reports: [{ reason: 'inaccurate', replyText: DEFAULT_REPLY_TEXT }],
    });
  });

  it('includes archived conversations', async () => {
    const user = await server.createUser();
    const { conversationId } = await user.sendInNewConversation('Hello');
    await user.patch(`/conversations/${conversationId}`, { status: 'archived' });

    const { body } = await user.get('/account/export');

    expect(body.conversations).toMatchObject([{ id: conversationId, status: 'archived' }]);
  });

  it('holds no password or reset code hash', async () => {
    const user = await createPopulatedUser(server);

    const { status, body } = await user.get('/account/export');

    expect(status).toBe(200);
    expect(JSON.stringify(body)).not.toContain('$argon2');
  });

  it('includes the score of a career that this instance has yet to load', async () => {
    const user = await server.createUser();
    const score = { careerId: '99-9999.00', fitScore: 50 };
    await upsertFitScores(server.pool, user.id, [{ ...score, factorScores: [] }]);

    expect((await user.get('/account/export')).body.fitScores).toMatchObject([score]);
  });
});
