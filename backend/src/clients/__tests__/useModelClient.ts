import { createReplyContext } from '../../../test/createReplyContext.ts';
import { respondWithStream, type StreamStep } from '../../../test/loopbackModelServer.ts';
import { useLoopbackModelServer } from '../../../test/useLoopbackModelServer.ts';
import type { ModelConfig } from '../../config.ts';
import { createChatCompletionsClient } from '../chatCompletionsClient.ts';

export const MODEL_UNAVAILABLE = { code: 'model_unavailable' };

const EXTRACTION_CONTEXT = { messageText: 'I hike', precedingReplyText: '', knownFacts: [] };

/** The real client, connected to a loopback model server. */
export async function useModelClient() {
  const modelServer = await useLoopbackModelServer();
  const context = createReplyContext();

  function createClient(config: Partial<ModelConfig> = {}) {
    return createChatCompletionsClient({
      MODEL_BASE_URL: modelServer.baseUrl,
      MODEL_NAME: 'test-model',
      ...config,
    });
  }

  async function readFragments(client = createClient()) {
    const fragments = [];
    for await (const fragment of client.stream(context, new AbortController().signal)) {
      fragments.push(fragment);
    }
    return fragments;
  }

  return {
    modelServer,
    createClient,
    readFragments,
    readScriptedStream(steps: Iterable<StreamStep>) {
      modelServer.replyResponder = respondWithStream(steps);
      return readFragments();
    },
    openStream() {
      const controller = new AbortController();
      const iterator = createClient().stream(context, controller.signal)[Symbol.asyncIterator]();
      return { controller, iterator };
    },
    extractFacts: () =>
      createClient().extractFacts(EXTRACTION_CONTEXT, new AbortController().signal),
  };
}
