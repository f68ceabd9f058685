import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';
import { pressButton, runAction, typeText } from '../../../../test/actions';
import { buildFact } from '../../../../test/fixtures';
import {
  buildTurn,
  renderConversation,
  renderStreamingReply,
  sendText,
} from '../../../../test/renderConversation';
import * as conversationContext from '../conversationContext';

test('shows the message and the typing dots before the server accepts it', async () => {
  await renderConversation();

  await sendText('  I love hiking ');

  expect(screen.getByRole('article', { name: 'You said: I love hiking' })).toBeOnTheScreen();
  expect(
    screen.getByRole('progressbar', { name: 'General counselor is replying' }),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

test('replaces the dots with text as tokens arrive', async () => {
  const { turn } = await renderStreamingReply();

  await turn.emitDelta(' work **outside');

  expect(screen.getByText('Park rangers work outside')).toBeOnTheScreen();
  expect(screen.queryByRole('progressbar')).toBeNull();
});

test('replaces the streamed text with the completed text', async () => {
  const { turn } = await renderStreamingReply();

  await turn.emitCompleted('Foresters work outside.');

  expect(screen.getByText('Foresters work outside.')).toBeOnTheScreen();
  expect(screen.queryByText(/Park rangers/)).toBeNull();
});

test('blocks a second send until the reply completes', async () => {
  const { turn } = await renderStreamingReply();

  await typeText('Message', 'And painting');
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();

  await turn.emitCompleted('Done.');
  expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();
});

test('renders only the streaming message for a token', async () => {
  const { turn } = await renderStreamingReply({ messages: [...buildTurn(), ...buildTurn()] });
  // The list, each message, the footer and the composer call this hook once per render.
  const renderSpy = jest.spyOn(conversationContext, 'useConversationContext');
  const tokens = [' work', ' outside', ' all', ' year'];

  for (const token of tokens) await turn.emitDelta(token);

  expect(renderSpy).toHaveBeenCalledTimes(tokens.length);
});

test('writes nothing to storage for a token', async () => {
  const { turn } = await renderStreamingReply();
  jest.mocked(AsyncStorage.setItem).mockClear();

  await turn.emitDelta(' work outside');

  expect(AsyncStorage.setItem).not.toHaveBeenCalled();
});

test('is still streaming after the user leaves and returns', async () => {
  const { turn, url } = await renderStreamingReply();
  await pressButton('Back');
  await turn.emitDelta(' work');

  await runAction(() => router.push(url));
  await turn.emitDelta(' outside');

  expect(screen.getByText('Park rangers work outside')).toBeOnTheScreen();
});

test('announces only the new reply, once, when it completes', async () => {
  const { turn } = await renderStreamingReply({ messages: buildTurn() });

  await turn.emitCompleted('**Park rangers** work outside.');
  await turn.closeStream();

  expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual([
    ['Park rangers work outside.'],
  ]);
});

test('undoes the facts of the "Remembered" banner, also from another screen', async () => {
  const fact = buildFact({ text: 'loves hiking' });
  const { api, turn } = await renderStreamingReply({
    routes: { 'POST /memory/undo': () => undefined },
  });
  await pressButton('Back');
  await turn.emitCompleted('Done.');
  await turn.emitFacts(fact);
  expect(screen.getByText('Remembered: loves hiking')).toBeOnTheScreen();

  await pressButton('Undo');

  expect(api.getRequests('POST /memory/undo')[0].body).toEqual({ factIds: [fact.id] });
});

test('requests no facts after a stream that closes normally', async () => {
  const { api, turn } = await renderStreamingReply();

  await turn.emitCompleted('Done.');
  await turn.closeStream();

  expect(api.getRequests('GET /messages/{id}/facts')).toEqual([]);
});
