/** Wraps a read or parse failure, whose own message often omits the path. */
export function createFileError(filePath: string, format: string, cause: unknown): Error {
  const isMissing = cause instanceof Error && 'code' in cause && cause.code === 'ENOENT';
  const detail = cause instanceof Error ? cause.message : String(cause);
  const problem = isMissing ? 'does not exist' : `cannot be read as ${format}: ${detail}`;
  return new Error(`${filePath} ${problem}`, { cause });
}
