import type { RequestHandler } from 'express';
import ipaddr from 'ipaddr.js';
import type { Dependencies } from '../services/dependencies.ts';

export const THROTTLED_PATH_PREFIXES = ['/auth/signup', '/auth/signin', '/auth/password-reset'];

const IPV6_PREFIX_BYTE_COUNT = 8;

/** An IPv4 address, or the /64 prefix within which an IPv6 client can pick any address. */
function getClientNetwork(requestAddress: string): string {
  // Azure's proxies append the client's port, which differs for every connection.
  const address = requestAddress.replace(/^(?:([\d.]+)|\[(.*)\]):\d+$/, '$1$2');
  if (!ipaddr.isValid(address)) return address;
  return ipaddr.process(address).toByteArray().slice(0, IPV6_PREFIX_BYTE_COUNT).join('.');
}

export function throttleByAddress({ throttles }: Dependencies): RequestHandler {
  return async (request, _response, next) => {
    await throttles.requestsByAddress.consumeAttempt(getClientNetwork(request.ip ?? ''));
    next();
  };
}
