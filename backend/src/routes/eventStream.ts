import type { Response } from 'express';

const KEEP_ALIVE_INTERVAL_MS = 10_000;

/**
 * Sends what `produceEvents` emits as server-sent events. Headers go out with the first event, so
 * an earlier error is still an ordinary JSON response. A disconnect does not stop the producer.
 */
export async function streamEvents(
  response: Response,
  produceEvents: (emitEvent: (event: object) => void) => Promise<void>,
): Promise<void> {
  let keepAliveTimer: NodeJS.Timeout | undefined;

  function emitEvent(event: object): void {
    if (!response.headersSent) {
      response.writeHead(200, {
        'Content-Type': 'text/event-stream; charset=utf-8',
        'Cache-Control': 'no-store, no-transform',
        'X-Accel-Buffering': 'no',
      });
      keepAliveTimer = setInterval(() => response.write(':\n\n'), KEEP_ALIVE_INTERVAL_MS);
    }
    response.write(`data: ${JSON.stringify(event)}\n\n`);
  }

  try {
    await produceEvents(emitEvent);
    response.end();
  } finally {
    clearInterval(keepAliveTimer);
  }
}
