import type { RequestHandler } from 'express';
import type { Dependencies } from '../services/dependencies.ts';

export const THROTTLED_PATH_PREFIXES = ['/auth/signup', '/auth/signin', '/auth/password-reset'];

export function throttleByAddress({ throttles }: Dependencies): RequestHandler {
  return async (request, _response, next) => {
    // Azure's proxies append the client's port, which differs for every connection.
    const address = (request.ip ?? '').replace(/^([\d.]+|\[.*\]):\d+$/, '$1');
    await throttles.requestsByAddress.consumeAttempt(address);
    next();
  };
}
