import { describe, expect, it } from 'vitest';
import { respondWithBody, respondWithCompletion } from '../../../test/loopbackModelServer.ts';
import { MODEL_UNAVAILABLE, useModelClient } from './useModelClient.ts';

const { modelServer, createClient, readFragments, extractFacts } = await useModelClient();

function listSchemaNodes(node: unknown): Record<string, unknown>[] {
  if (typeof node !== 'object' || node === null) return [];
  return [node, ...Object.values(node).flatMap(listSchemaNodes)];
}

describe.each([
  ['counselor_reply', true, () => readFragments()],
  ['memory_facts', false, extractFacts],
])('the %s request', (name, stream, sendRequest) => {
  it('sets store to false and sends no token limit, sampling parameter or tool', async () => {
    await sendRequest();

    expect(modelServer.requests[0].body).toEqual({
      model: 'test-model',
      store: false,
      stream,
      messages: expect.any(Array),
      response_format: {
        type: 'json_schema',
        json_schema: { name, strict: true, schema: expect.objectContaining({ type: 'object' }) },
      },
    });
  });

  it('has a schema that strict structured output accepts', async () => {
    await sendRequest();

    const nodes = listSchemaNodes(modelServer.requests[0].body.response_format.json_schema.schema);
    expect(nodes.filter((node) => 'default' in node || '$schema' in node)).toEqual([]);
    for (const node of nodes.filter(({ type }) => type === 'object')) {
      expect(node).toMatchObject({
        additionalProperties: false,
        required: Object.keys(node.properties),
      });
    }
  });
});

describe('a reply request', () => {
  it('asks for isCrisis first and text second', async () => {
    await readFragments();

    const { properties } = modelServer.requests[0].body.response_format.json_schema.schema;
    expect(Object.keys(properties)).toEqual(['isCrisis', 'text', 'suggestions', 'plan']);
  });

  it.each(['', '/'])(
    'goes to /chat/completions when MODEL_BASE_URL ends with %j',
    async (suffix) => {
      await readFragments(createClient({ MODEL_BASE_URL: modelServer.baseUrl + suffix }));

      expect(modelServer.requests[0].path).toBe('/v1/chat/completions');
    },
  );

  it.each([
    ['test-key', 'Bearer test-key'],
    [undefined, undefined],
  ])('turns MODEL_API_KEY %s into the Authorization header %s', async (key, expectedHeader) => {
    await readFragments(createClient({ MODEL_API_KEY: key }));

    expect(modelServer.requests[0].headers.authorization).toBe(expectedHeader);
  });
});

describe('extractFacts', () => {
  it.each([
    ['plain content', '{"facts":[1]}'],
    ['content after a think block', '<think>Maybe {"facts":[]}?</think>{"facts":[1]}'],
  ])('returns %s', async (_description, content) => {
    modelServer.extractionResponder = respondWithCompletion(content);

    expect(await extractFacts()).toBe('{"facts":[1]}');
  });

  it.each([
    ['a truncated completion', respondWithCompletion('{"facts":[', 'length')],
    ['an error payload with status 200', respondWithBody(200, { error: { message: 'busy' } })],
    ['an HTML page', respondWithBody(200, '<html>Sign in</html>')],
    ['an oversized body', respondWithCompletion('a'.repeat(1_000_001))],
  ])('rejects %s', async (_description, responder) => {
    modelServer.extractionResponder = responder;

    await expect(extractFacts()).rejects.toMatchObject(MODEL_UNAVAILABLE);
  });
});
