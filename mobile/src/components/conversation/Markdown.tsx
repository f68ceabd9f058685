import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Tokens } from 'react-native-marked';
import { getListMarker, parseMarkdown, type Link } from '../../domain/markdown';
import { ListGroup, ListRow, Text } from '../ui';
import { renderInlineTokens } from './markdownInline';

type LinkHandler = (link: Link) => void;

interface BlockProps {
  token: Tokens.Generic;
  onLinkPress: LinkHandler;
}

function renderBlocks(tokens: Tokens.Generic[], onLinkPress: LinkHandler): ReactElement[] {
  return tokens.map((token, index) => (
    <Block key={index} token={token} onLinkPress={onLinkPress} />
  ));
}

/** A paragraph that is emphasized as a whole is a side note, such as a disclaimer. */
function Paragraph({ token, onLinkPress }: BlockProps): ReactElement {
  const children = token.tokens ?? [];
  const [firstChild] = children;
  if (children.length === 1 && firstChild?.type === 'em') {
    return (
      <Text variant="small" color="secondary">
        {renderInlineTokens(firstChild.tokens ?? [], onLinkPress)}
      </Text>
    );
  }
  return <Text>{renderInlineTokens(children, onLinkPress)}</Text>;
}

function List({ token, onLinkPress }: BlockProps): ReactElement {
  return (
    <View className="gap-1.5">
      {token.items.map((item: Tokens.ListItem, index: number) => (
        <View key={index} className="flex-row gap-1.5">
          <Text color="secondary" className="min-w-4">
            {getListMarker(token, index)}
          </Text>
          <View className="flex-1 gap-1.5">{renderBlocks(item.tokens, onLinkPress)}</View>
        </View>
      ))}
    </View>
  );
}

/** Columns do not fit on a phone, so each row lists its cells under its first one. */
function Table({ token, onLinkPress }: BlockProps): ReactElement {
  return (
    <ListGroup>
      {token.rows.map(([firstCell, ...cells]: Tokens.TableCell[], rowIndex: number) => (
        <ListRow key={rowIndex}>
          <Text weight="medium">{renderInlineTokens(firstCell?.tokens ?? [], onLinkPress)}</Text>
          {cells.map((cell, index) => (
            <Text key={index} variant="small">
              <Text variant="small" color="secondary">
                {renderInlineTokens(token.header[index + 1].tokens, onLinkPress)}:{' '}
              </Text>
              {renderInlineTokens(cell.tokens, onLinkPress)}
            </Text>
          ))}
        </ListRow>
      ))}
    </ListGroup>
  );
}

function Block({ token, onLinkPress }: BlockProps): ReactElement | null {
  const children = token.tokens ?? [];
  switch (token.type) {
    case 'paragraph':
      return <Paragraph token={token} onLinkPress={onLinkPress} />;
    case 'text':
      return <Text>{renderInlineTokens(children, onLinkPress)}</Text>;
    case 'heading':
      return <Text variant="heading">{renderInlineTokens(children, onLinkPress)}</Text>;
    case 'html':
      return <Text>{token.text.trim()}</Text>;
    case 'list':
      return <List token={token} onLinkPress={onLinkPress} />;
    case 'table':
      return <Table token={token} onLinkPress={onLinkPress} />;
    case 'blockquote':
      return (
        <View className="gap-3 border-l-2 border-border pl-3">
          {renderBlocks(children, onLinkPress)}
        </View>
      );
    case 'code':
      return (
        <View className="rounded-tile bg-fill p-3">
          <Text variant="small">{token.text}</Text>
        </View>
      );
    case 'hr':
      return <View className="h-px bg-border" />;
    default:
      return null;
  }
}

interface MarkdownProps {
  text: string;
  onLinkPress: LinkHandler;
}

/**
 * Renders the library's tokens directly. Its own renderer loads images, opens any link, and gives
 * every element a new key on each parse, which would remount a reply for each streamed token.
 */
export function Markdown({ text, onLinkPress }: MarkdownProps): ReactElement {
  const tokens = useMemo(() => parseMarkdown(text), [text]);
  return <View className="gap-3">{renderBlocks(tokens, onLinkPress)}</View>;
}
