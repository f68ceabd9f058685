import { focusManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';
import { pressButton, runAction } from '../../../../test/actions';
import { createDeferred } from '../../../../test/createDeferred';
import { advanceTime } from '../../../../test/device';
import { buildFact, buildPage } from '../../../../test/fixtures';
import {
  buildTurn,
  LIST_ROUTE,
  renderConversation,
  renderStreamingReply,
  sendText,
} from '../../../../test/renderConversation';

const FACTS_ROUTE = 'GET /messages/{id}/facts';
const FAILURE_TITLE = 'General counselor couldn’t reply';
const BANNER_TEXT = 'Remembered: loves hiking';
const COMPLETE_REPLY = { status: 'complete', text: 'Park rangers work outside.' } as const;
const routes = {
  [FACTS_ROUTE]: () => ({ facts: [buildFact({ text: 'loves hiking' })], replacedFacts: [] }),
};

async function returnToForeground() {
  await runAction(() => focusManager.setFocused(false));
  await runAction(() => focusManager.setFocused(true));
}

test.each([
  ['closes', ({ closeStream }) => closeStream()],
  ['drops', ({ dropConnection }) => dropConnection()],
  ['times out', () => advanceTime(25_000)],
])('polls for the reply when the stream %s before its final event', async (_, interruptStream) => {
  const { turn } = await renderStreamingReply();

  await interruptStream(turn);
  await advanceTime(5_000);
  expect(screen.getByRole('progressbar', { name: /is replying/ })).toBeOnTheScreen();

  turn.storeReply(COMPLETE_REPLY);
  await advanceTime(2_100);
  expect(screen.getByText(COMPLETE_REPLY.text)).toBeOnTheScreen();
});

test('shows the failure that polling finds, and stops polling', async () => {
  const { api, turn } = await renderStreamingReply();
  await turn.dropConnection();
  turn.storeReply({ status: 'failed' });
  await advanceTime(2_100);
  const requestCount = api.getRequests(LIST_ROUTE).length;

  await advanceTime(10_000);

  expect(screen.getByText(FAILURE_TITLE)).toBeOnTheScreen();
  expect(api.getRequests(LIST_ROUTE)).toHaveLength(requestCount);
});

test('shows a failure when the server is unreachable after a dropped stream', async () => {
  const { api, turn } = await renderStreamingReply();
  api.setRoutes({ [LIST_ROUTE]: () => Promise.reject(new TypeError('Network request failed')) });

  await turn.dropConnection();

  expect(screen.getByRole('alert')).toHaveTextContent(FAILURE_TITLE, { exact: false });
});

test('catches up on reconnect after going offline mid-reply', async () => {
  const { turn, setOnline } = await renderStreamingReply({ routes });
  await setOnline(false);
  expect(screen.getByRole('button', { name: 'Retry' })).toBeDisabled();
  turn.storeReply(COMPLETE_REPLY);

  await setOnline(true);

  expect(screen.getByText(COMPLETE_REPLY.text)).toBeOnTheScreen();
  expect(await screen.findByText(BANNER_TEXT)).toBeOnTheScreen();
});

test('catches up on foreground without waiting for the stream to time out', async () => {
  const { turn } = await renderStreamingReply({ routes });
  turn.storeReply(COMPLETE_REPLY);

  await returnToForeground();

  expect(await screen.findByText(BANNER_TEXT)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'How do I advance?' })).toBeEnabled();
});

test('catches up after a restart mid-reply', async () => {
  const { turn, restartApp } = await renderStreamingReply({ routes });
  turn.storeReply(COMPLETE_REPLY);

  await restartApp();

  expect(screen.getByText(COMPLETE_REPLY.text)).toBeOnTheScreen();
  expect(await screen.findByText(BANNER_TEXT)).toBeOnTheScreen();
});

test('asks again for facts that were still being extracted when the stream dropped', async () => {
  const { api, turn } = await renderStreamingReply();
  await turn.emitCompleted('Done.');
  await turn.dropConnection();

  api.setRoutes(routes);
  await advanceTime(2_100);

  expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
  expect(api.getRequests(FACTS_ROUTE)).toHaveLength(2);
});

test('shows the facts of a reply that Retry replays', async () => {
  const { api, turn } = await renderStreamingReply({ routes });
  api.setRoutes({ [LIST_ROUTE]: () => Promise.reject(new TypeError('Network request failed')) });
  await turn.dropConnection();

  await pressButton('Retry');
  turn.storeReply(COMPLETE_REPLY);
  await turn.emitAccepted();
  await turn.emitCompleted(COMPLETE_REPLY.text);
  await turn.closeStream();

  expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
  expect(api.getRequests(FACTS_ROUTE)).toHaveLength(1);
});

test('shows a message once when only its acceptance was lost', async () => {
  const { turn } = await renderConversation();
  await sendText('I love hiking');
  turn.storeReply(COMPLETE_REPLY);

  await turn.dropConnection();

  expect(screen.getAllByRole('article')).toHaveLength(2);
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

test('shows a message once when a refetch returns it before the accepted event', async () => {
  const { turn } = await renderConversation();
  await sendText('I love hiking');
  turn.storeReply({});

  await returnToForeground();
  await turn.emitAccepted();

  expect(screen.getAllByText('I love hiking')).toHaveLength(1);
});

test('keeps a completed reply when an older refetch responds after it', async () => {
  const { api, turn } = await renderConversation();
  const staleResponse = createDeferred();
  const listMessages = jest.fn(() => createDeferred().promise);
  api.setRoutes({ [LIST_ROUTE]: listMessages.mockReturnValueOnce(staleResponse.promise) });
  await returnToForeground();
  await sendText('I love hiking');
  await turn.emitAccepted();
  await turn.emitCompleted('Done.');

  await runAction(() => staleResponse.resolve(buildPage([])));

  expect(screen.getAllByRole('article')).toHaveLength(2);
});

test('loads the history when a message is sent before the first page arrives', async () => {
  const response = createDeferred();
  const { getSentBodies } = await renderStreamingReply({
    routes: { [LIST_ROUTE]: () => response.promise },
  });
  const newTurn = buildTurn({ status: 'streaming' }, getSentBodies()[0]);

  await runAction(() => response.resolve(buildPage([...newTurn, ...buildTurn()])));

  expect(screen.getByText('They care for patients.')).toBeOnTheScreen();
  expect(screen.getByText('Park rangers')).toBeOnTheScreen();
});
