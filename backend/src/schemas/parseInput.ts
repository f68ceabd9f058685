import type { z } from 'zod';
import { AppError } from '../errors.ts';

const MAX_REPORTED_ISSUE_COUNT = 20;

function getFieldName(issue: z.core.$ZodIssue): string {
  return issue.path.join('.') || 'body';
}

function describeIssue(issue: z.core.$ZodIssue): string {
  const fieldName = getFieldName(issue);
  if (typeof issue.input === 'string' && issue.code === 'too_big') {
    return `${fieldName}.length must be at most ${issue.maximum}; received ${[...issue.input].length}`;
  }
  if (typeof issue.input === 'string' && issue.code === 'too_small') {
    return `${fieldName}.length must be at least ${issue.minimum}; received ${[...issue.input].length}`;
  }
  return `${fieldName}: ${issue.message}`;
}

/** Parses a client's input, or throws `validation_failed` naming each invalid field. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return result.data;

  const issues = result.error.issues.slice(0, MAX_REPORTED_ISSUE_COUNT);
  throw new AppError('validation_failed', issues.map(describeIssue).join('\n'), {
    fieldErrors: Object.fromEntries(issues.map((issue) => [getFieldName(issue), issue.message])),
  });
}
