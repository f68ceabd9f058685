import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { requestResetCode, requestSignIn } from '../../../test/accountFixtures.ts';
import { ApiClient } from '../../../test/ApiClient.ts';
import { sendRawBody } from '../../../test/apiOperations.ts';
import { addFact, sendWithFacts } from '../../../test/memoryFixtures.ts';
import { useTestServer } from '../../../test/useTestServer.ts';
import { waitUntil } from '../../../test/waitUntil.ts';

const MARKER = 'zzmarkerzz';

const server = useTestServer();

/** Returns what the server logs during `action`. A request is logged after its response closes. */
async function captureLog(action) {
  const firstIndex = server.logLines.length;
  const readLog = () => server.logLines.slice(firstIndex).join('');
  await action();
  await server.anonymousClient.get('/health');
  await waitUntil(() => readLog().includes('/health'));
  return readLog();
}

/** Makes MySQL refuse the next fact with an error whose message and SQL quote the marker. */
async function failFactInsertion(user) {
  await server.pool.query('DELETE FROM memory_facts');
  await server.pool.query('ALTER TABLE memory_facts ADD UNIQUE KEY test_text (text)');
  onTestFinished(async () => {
    await server.pool.query('ALTER TABLE memory_facts DROP KEY test_text');
  });
  await addFact(user, { category: 'skills', text: MARKER });
  return user.post('/memory', { category: 'goals', text: MARKER });
}

describe('the log', () => {
  it('holds the method, route pattern and status of a request, and not its URL', async () => {
    const user = await server.createUser();

    const log = await captureLog(async () => {
      await user.get(`/careers?query=${MARKER}`);
      await user.get(`/counselors/${MARKER}`);
      await user.get(`/counselors/${MARKER}%FF`);
      await user.get(`/${MARKER}`);
    });

    expect(log).toContain('"method":"GET","route":"/counselors/:id","statusCode":404');
    expect(log).not.toContain(MARKER);
  });

  it('holds no email, password, token or reset code', async () => {
    const email = `${MARKER}@example.com`;
    let token, code;

    const log = await captureLog(async () => {
      const credentials = { email, password: MARKER };
      ({ token } = (await server.anonymousClient.post('/auth/signup', credentials)).body);
      await server.anonymousClient.post('/auth/signup', credentials);
      await requestSignIn(server, email, `wrong ${MARKER}`);
      await new ApiClient(server.url, token).get('/account');
      await new ApiClient(server.url, MARKER).get('/account');
      code = await requestResetCode(server, email);
    });

    expect(log).toContain('/auth/signup');
    expect(log).not.toMatch(new RegExp(`${MARKER}|${token}|\\b${code}\\b`));
  });

  it('holds no message, reply or fact', async () => {
    const user = await server.createUser();
    server.model.setReply({ text: MARKER });

    const log = await captureLog(async () => {
      await addFact(user, { text: `manual ${MARKER}` });
      await sendWithFacts(server, user, `I love ${MARKER}`, [{ text: MARKER }]);
    });

    expect(log).toContain('/conversations/:id/messages');
    expect(log).not.toContain(MARKER);
  });

  it('holds nothing of a malformed, invalid or oversized body', async () => {
    const user = await server.createUser();

    const log = await captureLog(async () => {
      await sendRawBody(user, 'POST', '/auth/signin', `{"password": ${MARKER}}`);
      await addFact(user, { category: MARKER, text: MARKER.repeat(100) });
      await addFact(user, { text: MARKER.repeat(11_000) });
    });

    expect(log).toContain('"statusCode":413');
    expect(log).not.toContain(MARKER);
  });

  it.each([
    ['replySteps', 'an error', new Error(MARKER), 'Reply failed'],
    ['replySteps', 'invalid JSON', `{${MARKER}}`, 'Reply failed'],
    ['extractionSteps', 'an error', new Error(MARKER), 'Fact extraction failed'],
    ['extractionSteps', 'invalid JSON', `{${MARKER}}`, 'Fact extraction failed'],
  ])('holds no content when %s give %s', async (stepsName, _description, step, expectedMessage) => {
    const user = await server.createUser();
    server.model[stepsName] = [step];

    const log = await captureLog(() => user.sendInNewConversation(MARKER));

    expect(log).toContain(expectedMessage);
    expect(log).not.toContain(MARKER);
  });

  it('holds no address from a mail server error', async () => {
    const { email } = await server.createUser();
    vi.spyOn(server.dependencies.mailer, 'sendEmail').mockRejectedValueOnce(new Error(email));

    const log = await captureLog(() =>
      server.anonymousClient.post('/auth/password-reset', { email }),
    );

    expect(log).toContain('Sending the reset code failed');
    expect(log).not.toContain(email);
  });

  it('holds the code of a database error and not the text that it quotes', async () => {
    const user = await server.createUser();

    const log = await captureLog(() => failFactInsertion(user));

    expect(log).toContain('ER_DUP_ENTRY');
    expect(log).not.toContain(MARKER);
  });
});

describe('an unexpected error', () => {
  it('reaches the client as a 500 with a fixed message', async () => {
    const { status, body } = await failFactInsertion(await server.createUser());

    expect(status).toBe(500);
    expect(body.error).toEqual({ code: 'internal_error', message: 'An unexpected error occurred' });
  });
});
