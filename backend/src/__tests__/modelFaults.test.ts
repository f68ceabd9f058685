import { describe, expect, it } from 'vitest';
import { Barrier } from '../../test/FakeModelClient.ts';
import {
  createCompletionFrames,
  createDeltaFrame,
  repeatFrame,
  respondWithBody,
  respondWithStream,
} from '../../test/loopbackModelServer.ts';
import { listMessages } from '../../test/messageFixtures.ts';
import { PROCESS_TEST_OPTIONS, useServerProcesses } from './serverProcess.ts';

const { modelServer, startInstance } = await useServerProcesses();

/** Long enough for the healthy retry to pass on a loaded machine. */
const TIMEOUT_MS = '4000';

const FIRST_FRAME = createDeltaFrame({ content: '{"text":"Try ' });

describe('a faulty model', PROCESS_TEST_OPTIONS, () => {
  it.each([
    {
      fault: 'stalls',
      responder: respondWithStream([FIRST_FRAME, new Barrier()]),
      environment: { MODEL_STALL_TIMEOUT_MS: TIMEOUT_MS },
    },
    {
      fault: 'never stops reasoning',
      responder: respondWithStream(repeatFrame(createDeltaFrame({ reasoning: 'Hmm' })), 20),
      environment: { MODEL_TOTAL_TIMEOUT_MS: TIMEOUT_MS },
    },
    { fault: 'floods', responder: respondWithStream(repeatFrame(FIRST_FRAME.repeat(100))) },
    {
      fault: 'returns garbage',
      responder: respondWithStream(createCompletionFrames(['{"text":"Try ', '\\u12 \0}{]\ud800'])),
    },
    { fault: 'returns 429', responder: respondWithBody(429, {}, { 'Retry-After': '86400' }) },
  ])('is disconnected when it $fault, and Retry completes the reply', async (testCase) => {
    const user = await (await startInstance(testCase.environment)).createUser();
    modelServer.replyResponder = testCase.responder;

    const { conversationId, messageId, events } = await user.sendInNewConversation('Hello');
    await modelServer.requests[0].closed;
    modelServer.resetState();
    await user.sendMessage(conversationId, 'Hello', { id: messageId });

    expect(events.at(-1)).toEqual({ type: 'failed', code: 'model_unavailable' });
    expect(await listMessages(user, conversationId)).toMatchObject([
      { status: 'complete' },
      { id: messageId },
    ]);
  });
});
