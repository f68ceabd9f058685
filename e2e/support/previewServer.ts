import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import type { AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';
import express from 'express';

const PREVIEW_DIRECTORY = fileURLToPath(new URL('../../mobile/dev/dist', import.meta.url));

/** Serves the static export of the dev entry, and forwards its /api requests to `apiUrl`. */
export async function startPreviewServer(apiUrl: string) {
  const app = express();
  app.use('/api', (request, response) => {
    const { method, headers } = request;
    const apiRequest = createRequest(apiUrl + request.url, { method, headers }, (apiResponse) => {
      apiResponse.pipe(response.writeHead(apiResponse.statusCode!, apiResponse.headers));
    });
    request.pipe(apiRequest.on('error', () => response.destroy()));
    response.on('close', () => apiRequest.destroy());
  });
  app.use(express.static(PREVIEW_DIRECTORY));
  app.use((_request, response) => response.sendFile('index.html', { root: PREVIEW_DIRECTORY }));

  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    dropConnections: () => server.closeAllConnections(),
    stop: () => server.close().closeAllConnections(),
  };
}

export type PreviewServer = Awaited<ReturnType<typeof startPreviewServer>>;
