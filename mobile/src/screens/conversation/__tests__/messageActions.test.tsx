import { fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';
import { createErrorResponse } from '../../../../dev/fakeApi/responses';
import { pressButton, pressControl, runAction } from '../../../../test/actions';
import {
  buildTurn,
  longPressMessage,
  renderConversation,
  renderStreamingReply,
  SEND_ROUTE,
  sendText,
} from '../../../../test/renderConversation';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const DELETE_ROUTE = 'DELETE /messages/{id}';
const REPORT_ROUTE = 'POST /messages/{id}/report';
const routes = { [DELETE_ROUTE]: () => undefined, [REPORT_ROUTE]: () => undefined };

async function deleteUserMessage() {
  await longPressMessage(/You said/);
  await pressButton('Delete');
  await pressButton('Delete message');
}

test('copies a reply without its markup', async () => {
  await renderConversation({ messages: buildTurn({ text: 'About **$98K**.' }) });

  await longPressMessage(/counselor said/);
  await pressButton('Copy');

  expect(setStringAsync).toHaveBeenCalledWith('About $98K.');
});

test('offers the menu as accessibility actions', async () => {
  await renderConversation({ messages: buildTurn() });
  const reply = screen.getByRole('article', { name: /counselor said/ });

  await runAction(() =>
    fireEvent(reply, 'accessibilityAction', { nativeEvent: { actionName: 'Copy' } }),
  );

  expect(reply.props.accessibilityActions.map(({ label }) => label)).toEqual([
    'Copy',
    'Report',
    'Delete',
  ]);
  expect(setStringAsync).toHaveBeenCalledWith('They care for patients.');
});

test('warns that facts go too before it deletes a message', async () => {
  const messages = buildTurn();
  const { api } = await renderConversation({ messages, routes });
  await longPressMessage(/You said/);
  await pressButton('Delete');
  expect(screen.getByText(/remembered from it is deleted too/)).toBeOnTheScreen();

  await pressButton('Delete message');

  expect(api.getRequests(DELETE_ROUTE)[0].params.id).toBe(messages[1].id);
  expect(screen.getByRole('article')).toHaveTextContent('They care for patients.');
});

test('keeps a message whose deletion fails', async () => {
  await renderConversation({
    messages: buildTurn(),
    routes: { [DELETE_ROUTE]: () => createErrorResponse(500, 'internal_error') },
  });

  await deleteUserMessage();
  expect(screen.getByRole('alert')).toHaveTextContent(/went wrong/);
  await pressButton('Cancel');

  expect(screen.getAllByRole('article')).toHaveLength(2);
});

test('deletes a message that the server never stored', async () => {
  await renderConversation({
    routes: { [SEND_ROUTE]: () => createErrorResponse(503, 'server_busy') },
  });
  await sendText('I love hiking');

  await deleteUserMessage();

  expect(screen.getByText('What’s on your mind?')).toBeOnTheScreen();
});

test('aborts the reply of a deleted message', async () => {
  const { api } = await renderStreamingReply({ routes });

  await deleteUserMessage();

  expect(api.getRequests(SEND_ROUTE)[0].signal.aborted).toBe(true);
});

test('reports a reply with a reason', async () => {
  const messages = buildTurn();
  const { api } = await renderConversation({ messages, routes });
  await longPressMessage(/counselor said/);
  await pressButton('Report');
  expect(screen.getByText(/keep a copy of the reply for review/)).toBeOnTheScreen();

  await pressControl('radio', 'Unsafe advice');
  await pressButton('Send report');

  expect(api.getRequests(REPORT_ROUTE)).toMatchObject([
    { params: { id: messages[0].id }, body: { reason: 'unsafe' } },
  ]);
});

test('opens a link only after showing its host', async () => {
  await renderConversation({ messages: buildTurn({ text: '[Apply](https://jobs.example/a)' }) });

  await pressControl('link', 'Apply');
  expect(screen.getByText('jobs.example')).toBeOnTheScreen();
  expect(Linking.openURL).not.toHaveBeenCalled();

  await pressButton('Open link');
  expect(Linking.openURL).toHaveBeenCalledWith('https://jobs.example/a');
});
