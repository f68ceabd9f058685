import { MarkedLexer, type Token, type Tokens } from 'react-native-marked';

export interface Link {
  href: string;
  host: string;
}

export function parseMarkdown(markdown: string): Token[] {
  // Two mentions of O*NET would otherwise emphasize the text between them.
  return MarkedLexer(markdown.replaceAll('O*NET', 'O\\*NET'), { gfm: true });
}

/** Closes bold text that is still being streamed, so its markers never show. */
export function closeOpenMarkers(partialMarkdown: string): string {
  const text = partialMarkdown.replace(/\*{1,3}$/, '').trimEnd();
  return text.split('**').length % 2 === 0 ? `${text}**` : text;
}

/** Returns null unless `href` is a valid https URL. */
export function parseHttpsLink(href: string): Link | null {
  try {
    const url = new URL(href);
    // Expo's URL does not convert a host to Punycode, so a look-alike letter could disguise it.
    const isAsciiHost = /^[\w.:-]+$/.test(url.host);
    return url.protocol === 'https:' && isAsciiHost ? { href: url.href, host: url.host } : null;
  } catch {
    return null;
  }
}

export function getListMarker({ ordered, start }: Tokens.Generic, index: number): string {
  return ordered ? `${Number(start) + index}.` : '•';
}

function joinTokens(tokens: Token[], separator: string): string {
  return tokens.map(formatToken).filter(Boolean).join(separator);
}

function formatToken(token: Tokens.Generic): string {
  switch (token.type) {
    case 'br':
      return '\n';
    case 'blockquote':
      return joinTokens(token.tokens ?? [], '\n');
    case 'list':
      return token.items
        .map(
          (item: Tokens.ListItem, index: number) =>
            `${getListMarker(token, index)} ${joinTokens(item.tokens, '\n')}`,
        )
        .join('\n');
    case 'table':
      return [token.header, ...token.rows]
        .map((cells: Tokens.TableCell[]) =>
          cells.map((cell) => joinTokens(cell.tokens, '')).join(', '),
        )
        .join('\n');
    default:
      return token.tokens ? joinTokens(token.tokens, '') : (token.text ?? '');
  }
}

/** The text without markup, for the clipboard and screen readers. */
export function convertToPlainText(markdown: string): string {
  return joinTokens(parseMarkdown(markdown), '\n\n');
}

function collectLinks(token: Tokens.Generic): Link[] {
  if (token.type === 'link') return [parseHttpsLink(token.href) ?? []].flat();
  return (token.tokens ?? token.items ?? token.rows?.flat() ?? []).flatMap(collectLinks);
}

export function listHttpsLinks(markdown: string): Link[] {
  return parseMarkdown(markdown).flatMap(collectLinks);
}
