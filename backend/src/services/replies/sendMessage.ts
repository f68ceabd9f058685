import { isCrisisMessage } from '../../domain/safety/isCrisisMessage.ts';
import { AppError } from '../../errors.ts';
import type { EmitReplyEvent } from '../../schemas/replyEvents.ts';
import { assertKnownCareers } from '../careers/assertKnownCareers.ts';
import type { Dependencies } from '../dependencies.ts';
import { acceptMessage, type SendCommand } from './acceptMessage.ts';
import { generateReply } from './generateReply.ts';

const BUSY_RETRY_AFTER_SECONDS = 5;

function assertCapacity({ replyTasks, config }: Dependencies): void {
  if (replyTasks.getRunningCount() < config.MAX_RUNNING_REPLIES) return;
  throw new AppError(
    'server_busy',
    `This instance is running ${config.MAX_RUNNING_REPLIES} replies (MAX_RUNNING_REPLIES)`,
    { retryAfterSeconds: BUSY_RETRY_AFTER_SECONDS },
  );
}

async function runTurn(
  dependencies: Dependencies,
  command: SendCommand,
  isCrisis: boolean,
  emitEvent: EmitReplyEvent,
): Promise<void> {
  const turn = await acceptMessage(dependencies, command, isCrisis);
  const { userMessage, assistantMessage, remainingMessageCount } = turn;
  emitEvent({ type: 'accepted', userMessage, assistantMessage, remainingMessageCount });
  if (assistantMessage.status === 'complete')
    emitEvent({ type: 'completed', message: assistantMessage });
  else await generateReply(dependencies, turn, emitEvent);
}

/** Throws only before the `accepted` event, when nothing has been stored. */
export async function sendMessage(
  dependencies: Dependencies,
  command: SendCommand,
  emitEvent: EmitReplyEvent,
): Promise<void> {
  assertKnownCareers(dependencies.getCatalog(), 'careerIds', command.careerIds ?? []);
  const isCrisis = isCrisisMessage(command.text);
  if (!isCrisis) assertCapacity(dependencies);
  await dependencies.replyTasks.trackTask(runTurn(dependencies, command, isCrisis, emitEvent));
}
