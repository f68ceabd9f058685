/** The message for text that exceeds `maxLength` once trimmed. Like the API, it counts code points. */
export function getLengthError(text: string, maxLength: number): string | undefined {
  const { length } = [...text.trim()];
  return length > maxLength
    ? `Use at most ${maxLength} characters. This has ${length}.`
    : undefined;
}
