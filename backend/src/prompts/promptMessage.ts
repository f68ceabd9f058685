export interface PromptMessage {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

/** Wraps `data` as JSON in a tag. Escaping "<" keeps text inside it from closing the tag. */
export function formatDataBlock(tagName: string, data: unknown): string {
  return `<${tagName}>\n${JSON.stringify(data).replaceAll('<', '\\u003c')}\n</${tagName}>`;
}

/**
 * Escapes the "<" of anything in a turn that could pass for a data block or for a chat template's
 * control token, such as `<|im_start|>`, which self-hosted servers honor inside message content.
 */
export function escapeTags(text: string): string {
  return text.replace(/<(?=[a-z/|｜])/gi, '\\u003c');
}
