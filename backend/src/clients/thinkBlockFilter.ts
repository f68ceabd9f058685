const OPENING_TAG = '<think>';
const CLOSING_TAG = '</think>';

/**
 * Returns a function that maps each content fragment to its part of the answer. A server without a
 * reasoning parser sends the model's reasoning as a leading `<think>` block in the content.
 */
export function createThinkBlockFilter(): (fragment: string) => string {
  let isAnswerStarted = false;
  let buffer = '';

  return (fragment) => {
    if (isAnswerStarted) return fragment;
    buffer = (buffer + fragment).trimStart();
    if (OPENING_TAG.startsWith(buffer)) return '';
    if (!buffer.startsWith(OPENING_TAG)) {
      isAnswerStarted = true;
      return buffer;
    }

    const closingIndex = buffer.indexOf(CLOSING_TAG);
    if (closingIndex === -1) {
      // Only the last characters of the reasoning can be the start of the closing tag.
      buffer = OPENING_TAG + buffer.slice(OPENING_TAG.length).slice(-CLOSING_TAG.length);
      return '';
    }
    isAnswerStarted = true;
    return buffer.slice(closingIndex + CLOSING_TAG.length);
  };
}
