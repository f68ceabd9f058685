import { pino, type DestinationStream, type Logger } from 'pino';
import { AppError } from './errors.ts';

const STACK_FRAME_PATTERN = /^\s+at .*:\d+:\d+\)?$/gm;

/** Messages of driver and parser errors quote user content, so only an AppError's is logged. */
function serializeError(error: unknown): object {
  if (error instanceof AppError) {
    return { type: error.name, code: error.code, message: error.message };
  }
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    stackFrames: error.stack?.replace(error.message, '').match(STACK_FRAME_PATTERN),
    cause: error.cause ? serializeError(error.cause) : undefined,
  };
}

/** Log an error under the key `error`, with a fixed message. */
export function createLogger(destination?: DestinationStream): Logger {
  return pino({ base: null, serializers: { error: serializeError } }, destination);
}
