import type { z } from 'zod';
import { AppError } from '../../errors.ts';

/** Parses the one JSON object in a model's output, ignoring a code fence around it. */
export function parseModelJson<Output>(output: string, schema: z.ZodType<Output>): Output {
  try {
    return schema.parse(JSON.parse(output.slice(output.indexOf('{'), output.lastIndexOf('}') + 1)));
  } catch {
    throw new AppError(
      'model_unavailable',
      `Model output of length ${output.length} is not the expected JSON object`,
    );
  }
}
