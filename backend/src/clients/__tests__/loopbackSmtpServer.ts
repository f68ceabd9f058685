import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { onTestFinished } from 'vitest';

/** Starts an SMTP server for the current test, which accepts any login and records each delivery. */
export async function startLoopbackSmtpServer(options: SMTPServerOptions = {}) {
  const deliveries = [];
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: ({ username, password }, _session, callback) =>
      callback(null, { user: { username, password } }),
    async onData(stream, { envelope, user }, callback) {
      deliveries.push({ envelope, login: user, lines: (await readText(stream)).split('\r\n') });
      callback();
    },
    ...options,
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close());

  return { host: `127.0.0.1:${(server.address() as AddressInfo).port}`, deliveries };
}
