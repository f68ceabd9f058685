import { describe, expect, it } from 'vitest';
import { createReplyContext } from '../../../test/createReplyContext.ts';
import { composeReply } from '../composeReply.ts';
import { createRuleBasedModelClient } from '../ruleBasedModelClient.ts';

const { signal } = new AbortController();

describe('createRuleBasedModelClient', () => {
  it('streams the reply as JSON in several tokens', async () => {
    const context = createReplyContext();
    const tokens = [];

    for await (const token of createRuleBasedModelClient(0).stream(context, signal))
      tokens.push(token);

    expect(tokens.length).toBeGreaterThan(5);
    expect(JSON.parse(tokens.join(''))).toEqual(composeReply(context));
  });

  it('stops waiting for the next token when the signal aborts', async () => {
    const controller = new AbortController();
    const tokens = createRuleBasedModelClient(3_600_000).stream(
      createReplyContext(),
      controller.signal,
    );
    await tokens.next();
    const nextToken = tokens.next();

    controller.abort();

    await expect(nextToken).rejects.toThrow('aborted');
  });

  it.each([
    ['a statement', 'I love pottery', null, 'loves pottery'],
    ['a short answer', 'pottery', 'What do you enjoy?', 'likes pottery'],
  ])('extracts a fact from %s', async (_name, messageText, precedingReplyText, expectedText) => {
    const output = await createRuleBasedModelClient(0).extractFacts(
      { messageText, precedingReplyText, knownFacts: [] },
      signal,
    );

    expect(JSON.parse(output).facts).toMatchObject([
      { text: expectedText, sourceExcerpt: messageText },
    ]);
  });
});
