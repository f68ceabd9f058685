import { MAX_CONVERSATION_TITLE_LENGTH } from '../../schemas/conversations.ts';
import { collapseWhitespace, ellipsizeText, truncateText } from '../text/text.ts';

const DEFAULT_TITLE = 'New chat';
const MAX_SNIPPET_LENGTH = 120;

const MARKDOWN_LINK_PATTERN = /!?\[([^\]]*)\]\([^)]*\)/g;
const MARKDOWN_MARKER_PATTERN = /^ *(?:#+|>|[-+]) |\*(?!NET)|`|\b_+|_+\b/gm;

export function formatTitle(titleText: string | null): string {
  return truncateText(
    collapseWhitespace(titleText ?? DEFAULT_TITLE),
    MAX_CONVERSATION_TITLE_LENGTH,
  ).trimEnd();
}

export function formatSnippet(markdown: string | null): string {
  const plainText = (markdown ?? '')
    .replace(MARKDOWN_LINK_PATTERN, '$1')
    .replace(MARKDOWN_MARKER_PATTERN, '');
  return ellipsizeText(collapseWhitespace(plainText), MAX_SNIPPET_LENGTH);
}
