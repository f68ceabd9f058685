export interface PromptMessage {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

/** Wraps `data` as JSON in a tag. Escaping "<" keeps text inside it from closing the tag. */
export function formatDataBlock(tagName: string, data: unknown): string {
  return `<${tagName}>\n${JSON.stringify(data).replaceAll('<', '\\u003c')}\n</${tagName}>`;
}
