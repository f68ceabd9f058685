import { describe, expect, it } from 'vitest';
import type { ApiClient } from '../../../../test/ApiClient.ts';
import { countUserRows } from '../../../../test/tableRows.ts';
import { useTestServer } from '../../../../test/useTestServer.ts';

const server = useTestServer();

async function createConversations(user: ApiClient, count: number) {
  const ids: string[] = [];
  while (ids.length < count) ids.push((await user.sendInNewConversation('Hello')).conversationId);
  return ids;
}

async function listConversationIds(user: ApiClient, query = '') {
  return (await user.listItems(`/conversations?${query}`)).map(({ id }) => id);
}

describe('POST /conversations', () => {
  it('returns an empty conversation with the chosen counselor', async () => {
    const user = await server.createUser();

    const response = await user.post('/conversations', { counselorId: 'healthcare' });

    expect(response).toMatchObject({
      status: 201,
      body: { counselorId: 'healthcare', title: 'New chat', snippet: '', status: 'active' },
    });
  });

  it('returns 404 for an unknown counselor', async () => {
    const user = await server.createUser();

    expect((await user.post('/conversations', { counselorId: 'astrology' })).status).toBe(404);
  });

  it('refuses the 2,001st conversation', async () => {
    const user = await server.createUser();
    const rows = Array.from({ length: 1_999 }, () => [
      crypto.randomUUID(),
      user.id,
      'general',
      server.clock.now(),
    ]);
    await server.pool.query(
      'INSERT INTO conversations (id, user_id, counselor_id, created_at) VALUES ?',
      [rows],
    );

    const lastAllowed = await user.post('/conversations', { counselorId: 'general' });
    const refused = await user.post('/conversations', { counselorId: 'general' });

    expect(lastAllowed.status).toBe(201);
    expect(refused.body.error.code).toBe('conversation_limit_reached');
  });
});

describe('GET /conversations', () => {
  it('omits a conversation without messages', async () => {
    const user = await server.createUser();
    await user.createConversation();

    expect(await listConversationIds(user)).toEqual([]);
  });

  it('orders conversations by their last message', async () => {
    const user = await server.createUser();
    const [firstId, secondId, thirdId] = await createConversations(user, 3);

    await user.sendMessage(firstId, 'Again');

    expect(await listConversationIds(user)).toEqual([firstId, thirdId, secondId]);
  });

  it('pages through conversations with equal times without a gap or a repeat', async () => {
    const user = await server.createUser();
    const ids = await createConversations(user, 4);
    await server.pool.query('UPDATE conversations SET last_message_at = ? WHERE user_id = ?', [
      server.clock.now(),
      user.id,
    ]);

    const firstPage = (await user.get('/conversations?limit=2')).body;
    const lastPage = (await user.get(`/conversations?limit=2&cursor=${firstPage.nextCursor}`)).body;

    expect([...firstPage.items, ...lastPage.items].map(({ id }) => id).sort()).toEqual(ids.sort());
    expect(lastPage.nextCursor).toBeNull();
  });

  it('continues from a cursor whose conversation was deleted', async () => {
    const user = await server.createUser();
    const [olderId, newerId] = await createConversations(user, 2);
    const { nextCursor } = (await user.get('/conversations?limit=1')).body;

    await user.delete(`/conversations/${newerId}`);

    expect(await listConversationIds(user, `cursor=${nextCursor}`)).toEqual([olderId]);
  });
});

describe('archiving', () => {
  async function createArchivedConversation() {
    const user = await server.createUser();
    const [id] = await createConversations(user, 1);
    await user.patch(`/conversations/${id}`, { status: 'archived' });
    return { user, id };
  }

  it('moves a conversation to the archived list', async () => {
    const { user, id } = await createArchivedConversation();

    expect(await listConversationIds(user)).toEqual([]);
    expect(await listConversationIds(user, 'status=archived')).toEqual([id]);
  });

  it('is reversed by setting the status to active', async () => {
    const { user, id } = await createArchivedConversation();

    await user.patch(`/conversations/${id}`, { status: 'active' });

    expect(await listConversationIds(user)).toEqual([id]);
  });

  it('is reversed by a new message', async () => {
    const { user, id } = await createArchivedConversation();

    await user.sendMessage(id, 'Again');

    expect(await listConversationIds(user)).toEqual([id]);
  });

  it('is kept by a rename', async () => {
    const { user, id } = await createArchivedConversation();

    const { body } = await user.patch(`/conversations/${id}`, { title: 'Old ideas' });

    expect(body).toMatchObject({ title: 'Old ideas', status: 'archived' });
  });
});

describe('deleting conversations', () => {
  it('deletes one conversation with its messages and keeps the others', async () => {
    const user = await server.createUser();
    const [deletedId, keptId] = await createConversations(user, 2);

    await user.delete(`/conversations/${deletedId}`);

    expect(await listConversationIds(user)).toEqual([keptId]);
    expect(await countUserRows(server, 'messages', user.id)).toBe(2);
  });

  it('deletes all of one user, archived ones included, and none of another', async () => {
    const [user, otherUser] = [await server.createUser(), await server.createUser()];
    const [archivedId] = await createConversations(user, 2);
    await user.patch(`/conversations/${archivedId}`, { status: 'archived' });
    const otherIds = await createConversations(otherUser, 1);

    await user.delete('/conversations');

    expect(await countUserRows(server, 'conversations', user.id)).toBe(0);
    expect(await countUserRows(server, 'messages', user.id)).toBe(0);
    expect(await listConversationIds(otherUser)).toEqual(otherIds);
  });
});
