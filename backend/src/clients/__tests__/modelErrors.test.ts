import { describe, expect, it, vi } from 'vitest';
import {
  createCompletionFrames,
  createFrame,
  respondWithBody,
  respondWithStream,
} from '../../../test/loopbackModelServer.ts';
import { PromptFilterError, SelfHarmFilterError } from '../modelClient.ts';
import { MODEL_UNAVAILABLE, useModelClient } from './useModelClient.ts';

const { modelServer, readFragments, readScriptedStream } = await useModelClient();

function createFilterResults(filteredCategory: string | null) {
  return Object.fromEntries(
    ['hate', 'self_harm', 'violence'].map((category) => [
      category,
      { severity: 'medium', filtered: category === filteredCategory },
    ]),
  );
}

function createFramesWithLateVerdict(filteredCategory: string | null) {
  const choice = { index: 0, content_filter_results: createFilterResults(filteredCategory) };
  return createCompletionFrames(['Hi']).toSpliced(-1, 0, createFrame({ choices: [choice] }));
}

describe('the content filter', () => {
  it.each([
    ['self_harm', SelfHarmFilterError],
    ['violence', PromptFilterError],
  ])('is recognized in a 400 response for %s', async (category, expectedError) => {
    modelServer.replyResponder = respondWithBody(400, {
      error: {
        code: 'content_filter',
        innererror: { content_filter_result: createFilterResults(category) },
      },
    });

    await expect(readFragments()).rejects.toBeInstanceOf(expectedError);
  });

  it('is recognized in a self_harm verdict after stop', async () => {
    const fragments = readScriptedStream(createFramesWithLateVerdict('self_harm'));

    await expect(fragments).rejects.toBeInstanceOf(SelfHarmFilterError);
  });

  it('is ignored in a verdict that filters nothing', async () => {
    expect(await readScriptedStream(createFramesWithLateVerdict(null))).toEqual(['Hi']);
  });

  it('is not confused with content that quotes a verdict', async () => {
    const tokens = [JSON.stringify(createFilterResults('self_harm'))];

    expect(await readScriptedStream(createCompletionFrames(tokens))).toEqual(tokens);
  });
});

describe('a 429 response', () => {
  it.each([[{ 'Retry-After': '0' }], [{ 'Retry-After': '60', 'retry-after-ms': '1' }]])(
    'is retried after the short delay of %j',
    async (headers) => {
      modelServer.replyResponder = vi
        .fn(respondWithStream(createCompletionFrames(['Hi'])))
        .mockImplementationOnce(respondWithBody(429, {}, headers));

      expect(await readFragments()).toEqual(['Hi']);
    },
  );

  it.each([
    ['is retried only once', { 'Retry-After': '0' }, 2],
    ['is not retried when it asks for a delay of a day', { 'Retry-After': '86400' }, 1],
    ['is not retried when it names no delay', {}, 1],
  ])('%s', async (_behavior, headers, expectedRequestCount) => {
    modelServer.replyResponder = respondWithBody(429, {}, headers);

    await expect(readFragments()).rejects.toMatchObject(MODEL_UNAVAILABLE);
    expect(modelServer.requests).toHaveLength(expectedRequestCount);
  });
});

describe('an unexpected response', () => {
  it.each([400, 401, 500])('is reported as status %i, without its body', async (status) => {
    modelServer.replyResponder = respondWithBody(status, { error: { message: 'quoted prompt' } });

    await expect(readFragments()).rejects.toMatchObject({
      ...MODEL_UNAVAILABLE,
      message: `The model service answered with status ${status}`,
    });
  });

  it('is rejected when it is an HTML page with status 200', async () => {
    modelServer.replyResponder = respondWithBody(200, '<html>\n<p>Sign in</p>\n\n</html>');

    await expect(readFragments()).rejects.toMatchObject(MODEL_UNAVAILABLE);
  });

  it('is not followed when it is a redirect', async () => {
    modelServer.replyResponder = respondWithBody(307, '', { Location: '/v2/chat/completions' });

    await expect(readFragments()).rejects.toMatchObject(MODEL_UNAVAILABLE);
    expect(modelServer.requests).toHaveLength(1);
  });
});
