import { JSONParser } from '@streamparser/json';
import { convertToStorableText } from '../text/text.ts';

interface ReplyTextReader {
  /** Takes the model's whole output so far and returns the part of `text` not yet returned. */
  readNewText(output: string): string;
  isCrisis(): boolean;
}

/** Reads `isCrisis` and `text` from a `counselor_reply` object that is still being written. */
export function createReplyTextReader(): ReplyTextReader {
  const parser = new JSONParser({
    emitPartialTokens: true,
    emitPartialValues: true,
    paths: ['$.isCrisis', '$.text'],
  });
  let isCrisis = false;
  let isStopped = false;
  let text = '';
  let returnedLength = 0;
  let parsedLength = 0;

  parser.onValue = ({ key, value }) => {
    if (key === 'isCrisis') isCrisis = value === true;
    if (key === 'text' && typeof value === 'string') text = value;
  };
  // A closing code fence also ends here. Parsing the complete output decides whether it is valid.
  parser.onError = () => {
    isStopped = true;
  };

  return {
    isCrisis: () => isCrisis,
    readNewText(output) {
      const startIndex = parsedLength || output.indexOf('{');
      if (isStopped || startIndex === -1) return '';
      // A high surrogate waits for the other half of its pair.
      const fragment = output.slice(startIndex).replace(/[\ud800-\udbff]$/, '');
      parser.write(fragment);
      parsedLength = startIndex + fragment.length;

      const newText = isCrisis ? '' : text.slice(returnedLength);
      returnedLength = text.length;
      return convertToStorableText(newText);
    },
  };
}
