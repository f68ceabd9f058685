import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the route pattern and never the URL, which can hold user text. */
export function logRequests(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTimeMs = performance.now();
    response.on('close', () => {
      const route: string | undefined = request.route?.path;
      const durationMs = Math.round(performance.now() - startTimeMs);
      logger.info(
        { method: request.method, route, statusCode: response.statusCode, durationMs },
        'Request handled',
      );
    });
    next();
  };
}
