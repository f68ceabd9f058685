import { randomUUID } from 'node:crypto';
import { connect } from 'node:net';
import { onTestFinished } from 'vitest';
import type { ApiClient } from '../../test/ApiClient.ts';

/** Opens a keep-alive connection that reads nothing until it has a `data` listener. */
export function openRawConnection({ baseUrl, token }: ApiClient) {
  const { hostname, port } = new URL(baseUrl);
  const socket = connect(Number(port), hostname);
  socket.on('error', () => socket.destroy());
  onTestFinished(() => void socket.destroy());

  function writeRequest(method: string, path: string, body = '') {
    const headerLines = [
      `${method} ${path} HTTP/1.1`,
      `Host: ${hostname}`,
      `Authorization: Bearer ${token}`,
      `Content-Length: ${body.length}`,
    ];
    socket.write([...headerLines, '', body].join('\r\n'));
  }

  function writeSendRequest(conversationId: string) {
    const body = JSON.stringify({ id: randomUUID(), text: 'Hello' });
    writeRequest('POST', `/conversations/${conversationId}/messages`, body);
  }
  return { socket, writeRequest, writeSendRequest };
}
