import { vi } from 'vitest';

/** Polls `getValue` and returns its first truthy result. */
export function waitUntil<Value>(getValue: () => Value | Promise<Value>) {
  return vi.waitUntil(getValue, { timeout: 90_000, interval: 20 });
}
