import { createReplyInput } from '../../../evals/model/replyInput.ts';
import { createCatalog } from '../../../src/domain/careers/catalog.ts';
import { buildReplyContext } from '../../../src/domain/replies/buildReplyContext.ts';
import { validateReply } from '../../../src/domain/replies/validateReply.ts';
import {
  readBundledCatalog,
  readBundledCounselors,
} from '../../../src/services/catalog/bundledCatalog.ts';
import { composeReply } from '../composeReply.ts';

export const catalog = createCatalog(await readBundledCatalog(), await readBundledCounselors());

export function createTypedFact(attribute, value) {
  return { category: 'demographics', attribute, value };
}

export const NURSE_FACTS = [
  createTypedFact('currentJobTitle', 'Registered nurse'),
  createTypedFact('educationLevel', 'bachelor'),
  createTypedFact('region', 'US-OH'),
  { category: 'interests', text: 'helping people' },
  { category: 'personality', text: 'curious' },
];

export function getCareer(title) {
  return catalog.careers.find((career) => career.title === title);
}

export function listCardTitles(reply) {
  return reply.suggestions?.map(({ title }) => title) ?? [];
}

/** Sends each message in one conversation and returns the replies as the server validates them. */
export function runConversation(messages, { facts, counselorId, ...inputOverrides } = {}) {
  const earlierMessages = [];
  return messages.map((message) => {
    const request = typeof message === 'string' ? { text: message } : message;
    const input = {
      ...createReplyInput(catalog, { ...request, facts, counselorId }),
      ...inputOverrides,
      earlierMessages,
    };
    const context = buildReplyContext(input);
    const { content } = validateReply(input, context, JSON.stringify(composeReply(context)));
    const reply = { ...input.userMessage, role: 'assistant', ...content };
    earlierMessages.push(input.userMessage, reply);
    return reply;
  });
}

export function getReply(message, options = {}) {
  return runConversation([message], options)[0];
}
