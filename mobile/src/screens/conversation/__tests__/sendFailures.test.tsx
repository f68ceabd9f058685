import { screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../../../dev/fakeApi/responses';
import { pressButton, runAction, typeText } from '../../../../test/actions';
import { createDeferred } from '../../../../test/createDeferred';
import { advanceTime } from '../../../../test/device';
import {
  buildTurn,
  renderConversation,
  renderStreamingReply,
  SEND_ROUTE,
  sendText,
} from '../../../../test/renderConversation';

const DAILY_LIMIT_TEXT = 'Daily limit reached, try again tomorrow.';
const createLimitResponse = () => createErrorResponse(429, 'daily_limit_reached');

test('completes a failed reply on Retry with the same message id', async () => {
  const { turn, getSentBodies } = await renderStreamingReply();
  await turn.emitFailed();
  expect(screen.getByText('General counselor couldn’t reply')).toBeOnTheScreen();

  await pressButton('Retry');
  await turn.emitAccepted();
  await turn.emitCompleted('Try forestry.');

  const [firstBody, secondBody] = getSentBodies();
  expect(secondBody).toMatchObject(firstBody);
  expect(screen.getAllByRole('article')).toHaveLength(2);
  expect(screen.getByText('Try forestry.')).toBeOnTheScreen();
});

test('discards the text of a failed attempt on Retry', async () => {
  const { turn } = await renderStreamingReply();
  await turn.emitFailed();

  await pressButton('Retry');
  await turn.emitAccepted();
  await turn.emitDelta('Foresters');

  expect(screen.getByText('Foresters')).toBeOnTheScreen();
});

test.each([
  [409, 'reply_in_progress', /Wait for the current reply/],
  [503, 'server_busy', /Metier is busy/],
] as const)('keeps the message for Retry after a %i', async (status, code, expectedText) => {
  await renderConversation({ routes: { [SEND_ROUTE]: () => createErrorResponse(status, code) } });

  await sendText('I love hiking');

  expect(screen.getByText('I love hiking')).toBeOnTheScreen();
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
});

test('marks a message as not sent after 15 seconds without a response', async () => {
  await renderConversation({ routes: { [SEND_ROUTE]: () => createDeferred().promise } });
  await sendText('I love hiking');

  await advanceTime(15_000);

  expect(screen.getByText('Message not sent')).toBeOnTheScreen();
});

test('returns the text to the composer at the daily limit', async () => {
  await renderConversation({ routes: { [SEND_ROUTE]: createLimitResponse } });

  await sendText('I love hiking');

  expect(screen.getByText(DAILY_LIMIT_TEXT)).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('I love hiking');
  expect(screen.queryByRole('article')).toBeNull();
});

test('keeps what was typed while the refused request was pending', async () => {
  const response = createDeferred();
  await renderConversation({ routes: { [SEND_ROUTE]: () => response.promise } });
  await sendText('First');
  await typeText('Message', 'Second');

  await runAction(() => response.resolve(createLimitResponse()));

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('First\n\nSecond');
});

test('opens the help line from the daily limit notice', async () => {
  await renderConversation({
    account: { region: 'US' },
    routes: { [SEND_ROUTE]: createLimitResponse },
  });
  await sendText('I love hiking');

  await pressButton('Get help now');

  expect(screen.getByText('Call 988')).toBeOnTheScreen();
});

test('sends a message although none remain, so a crisis message reaches the server', async () => {
  const { getSentBodies } = await renderConversation({
    account: { remainingMessageCount: 0 },
    routes: { [SEND_ROUTE]: createLimitResponse },
  });
  await sendText('I love hiking');

  await sendText('I need help');

  expect(getSentBodies()).toHaveLength(2);
});

test('shows the remaining count from 10 down', async () => {
  const { turn } = await renderConversation({ account: { remainingMessageCount: 11 } });
  expect(screen.queryByText(/left today/)).toBeNull();

  await sendText('I love hiking');
  await turn.emitAccepted(10);

  expect(screen.getByText('10 messages left today')).toBeOnTheScreen();
});

test('shows cached messages and a disabled composer on an offline cold start', async () => {
  const { setOnline, restartApp, conversation, api, url } = await renderConversation({
    messages: buildTurn(),
  });
  api.setRoutes({ 'GET /conversations': () => ({ items: [conversation], nextCursor: null }) });
  await pressButton('Back');

  await setOnline(false);
  await restartApp(url);

  expect(screen.getByText('They care for patients.')).toBeOnTheScreen();
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toBeDisabled();
});
