import { once } from 'node:events';
import { createServer, type AddressInfo, type Socket } from 'node:net';
import { createInterface } from 'node:readline';
import { onTestFinished } from 'vitest';

const DEFAULT_RESPONSES = {
  EHLO: '250-localhost\r\n250 AUTH PLAIN',
  AUTH: '235 Authenticated',
  DATA: '354 Send the message',
};

/** Starts an SMTP server for the current test. `responses` overrides its answer to a command. */
export async function startLoopbackSmtpServer(responses: Record<string, string> = {}) {
  const responsesByCommand = { ...DEFAULT_RESPONSES, ...responses };
  const sockets: Socket[] = [];
  const commandLines: string[] = [];
  const messageLines: string[] = [];

  const server = createServer((socket) => {
    sockets.push(socket);
    let isReadingMessage = false;
    socket.write('220 localhost\r\n');
    const lines = createInterface({ input: socket, crlfDelay: Infinity });
    lines.on('error', () => socket.destroy());
    lines.on('line', (line) => {
      if (isReadingMessage && line !== '.') return void messageLines.push(line);
      commandLines.push(line);
      isReadingMessage = line === 'DATA';
      socket.write(`${responsesByCommand[line.slice(0, 4)] ?? '250 OK'}\r\n`);
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    for (const socket of sockets) socket.destroy();
    server.close();
  });

  return {
    host: `127.0.0.1:${(server.address() as AddressInfo).port}`,
    commandLines,
    messageLines,
  };
}
