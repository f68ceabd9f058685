import type { ReactNode } from 'react';
import { Text as NativeText } from 'react-native';
import type { Tokens } from 'react-native-marked';
import { parseHttpsLink, type Link } from '../../domain/markdown';

/** No italic font file is bundled, so emphasis uses the medium weight. */
const SPAN_CLASSES: Partial<Record<string, string>> = {
  strong: 'font-semibold',
  em: 'font-medium',
  del: 'line-through',
  codespan: 'bg-fill',
};

/** An image renders as its description, HTML as literal text, and a non-https link as its label. */
export function renderInlineTokens(
  tokens: Tokens.Generic[],
  onLinkPress: (link: Link) => void,
): ReactNode[] {
  return tokens.map((token, index) => {
    if (token.type === 'br') return '\n';
    const content = token.tokens ? renderInlineTokens(token.tokens, onLinkPress) : token.text;
    const link = token.type === 'link' && parseHttpsLink(token.href);
    // NativeText inherits the size, weight and color of its block, which `Text` would reset.
    if (link) {
      return (
        <NativeText key={index} role="link" className="underline" onPress={() => onLinkPress(link)}>
          {content}
        </NativeText>
      );
    }
    const className = SPAN_CLASSES[token.type];
    if (!className) return content;
    return (
      <NativeText key={index} className={className}>
        {content}
      </NativeText>
    );
  });
}
