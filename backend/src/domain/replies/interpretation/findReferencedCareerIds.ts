import type { Message } from '../../../schemas/messages.ts';
import { normalizeRequest } from './requestText.ts';

/** "the second one", "the first and third", but not "the first step" or "a second career". */
const ORDINAL_PATTERN =
  /(?<=^|\b(?:the|and|or|vs) )(first|1st|top|second|2nd|third|3rd|fourth|4th|last)(?: (two)\b(?! years)|(?= (?:one|option|card|and|or|vs)\b|[.?!]*$))/g;
/** "2" on its own, "#2" or "option 2". */
const CARD_NUMBER_PATTERN = /(?<=#|\b(?:number|option) )[1-5]\b|^[1-5](?=\W*$)/g;
const ORDINAL_INDEXES: Record<string, number> = {
  first: 0,
  '1st': 0,
  top: 0,
  second: 1,
  '2nd': 1,
  third: 2,
  '3rd': 2,
  fourth: 3,
  '4th': 3,
  last: -1,
};

function findReferencedIndexes(text: string): number[] {
  const ordinalIndexes = [...text.matchAll(ORDINAL_PATTERN)].flatMap(
    ([, ordinal = '', pairWord]) => {
      const index = ORDINAL_INDEXES[ordinal] ?? 0;
      if (!pairWord) return [index];
      return index < 0 ? [-2, -1] : [index, index + 1];
    },
  );
  const cardNumbers = text.match(CARD_NUMBER_PATTERN) ?? [];
  return [...ordinalIndexes, ...cardNumbers.map((cardNumber) => Number(cardNumber) - 1)];
}

/** Resolves "the second one" against the latest reply that listed several careers. */
export function findReferencedCareerIds(text: string, earlierReplies: Message[]): string[] {
  const listedIds =
    earlierReplies
      .map(
        ({ intent, careerIds, suggestions }) =>
          suggestions?.map(({ careerId }) => careerId) ??
          (intent === 'compare_careers' ? careerIds : []),
      )
      .findLast(({ length }) => length > 1) ?? [];
  return findReferencedIndexes(normalizeRequest(text)).flatMap(
    (index) => listedIds.at(index) ?? [],
  );
}
