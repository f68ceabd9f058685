import { describe, expect, it } from 'vitest';
import { createSmtpMailer } from '../mailer.ts';
import { startLoopbackSmtpServer } from './loopbackSmtpServer.ts';

const MAIL_FROM = 'Metier <no-reply@example.com>';
const EMAIL = { to: 'user@example.com', subject: 'Your code', text: 'Your code is 123456.' };

function createMailer(authority: string) {
  return createSmtpMailer({ SMTP_URL: `smtp://${authority}`, MAIL_FROM });
}

describe('createSmtpMailer', () => {
  it('addresses the envelope from MAIL_FROM to the recipient', async () => {
    const { host, deliveries } = await startLoopbackSmtpServer();

    await createMailer(host).sendEmail(EMAIL);

    expect(deliveries[0].envelope).toMatchObject({
      mailFrom: { address: 'no-reply@example.com' },
      rcptTo: [{ address: 'user@example.com' }],
    });
  });

  it('delivers the sender name, subject and text', async () => {
    const { host, deliveries } = await startLoopbackSmtpServer();

    await createMailer(host).sendEmail(EMAIL);

    expect(deliveries[0].lines).toEqual(
      expect.arrayContaining([`From: ${MAIL_FROM}`, 'Subject: Your code', EMAIL.text]),
    );
  });

  it('authenticates with the decoded credentials of SMTP_URL', async () => {
    const { host, deliveries } = await startLoopbackSmtpServer();

    await createMailer(`mailer:p%40ss@${host}`).sendEmail(EMAIL);

    expect(deliveries[0].login).toEqual({ username: 'mailer', password: 'p@ss' });
  });

  it('rejects when the server refuses the recipient', async () => {
    const { host } = await startLoopbackSmtpServer({
      onRcptTo: (_address, _session, callback) => callback(new Error('No such mailbox')),
    });

    await expect(createMailer(host).sendEmail(EMAIL)).rejects.toMatchObject({ responseCode: 550 });
  });
});
