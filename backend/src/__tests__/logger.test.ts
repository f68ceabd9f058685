import { describe, expect, it } from 'vitest';
import { AppError } from '../errors.ts';
import { createLogger } from '../logger.ts';

const MARKER = 'zzmarkerzz';

function logError(error) {
  const lines = [];
  createLogger({ write: (line) => lines.push(line) }).error({ error }, 'Request failed');
  return lines[0];
}

describe('a logged error', () => {
  it('keeps its type, code, stack frames and cause', () => {
    const cause = Object.assign(new Error(MARKER), { code: 'ECONNRESET' });

    const { error } = JSON.parse(logError(new TypeError(MARKER, { cause })));

    expect(error).toMatchObject({ type: 'TypeError', cause: { code: 'ECONNRESET' } });
    expect(error.stackFrames[0]).toContain('logger.test.ts');
  });

  it('keeps its message when it is an AppError', () => {
    const { error } = JSON.parse(logError(new AppError('server_busy', 'A fixed message')));

    expect(error).toEqual({ type: 'AppError', code: 'server_busy', message: 'A fixed message' });
  });

  it.each([
    ['a message', new Error(MARKER)],
    ['a message that imitates a stack frame', new Error(`text\n    at ${MARKER}:1:1`)],
    ['a property', Object.assign(new Error(), { sql: MARKER })],
    ['a cause', new Error('', { cause: new Error(MARKER) })],
    ['aggregated errors', new AggregateError([new Error(MARKER)])],
    ['a thrown string', MARKER],
    ['a thrown object', { message: MARKER }],
  ])('loses the content of %s', (_description, error) => {
    expect(logError(error)).not.toContain(MARKER);
  });
});
