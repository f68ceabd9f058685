import { screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../../dev/fakeApi/responses';
import { pressButton } from '../../../test/actions';
import { buildCounselor, buildPage } from '../../../test/fixtures';
import { renderConversation } from '../../../test/renderConversation';
import { Button } from '../../components/ui';
import { buildComparisonRequest } from '../../domain/messageRequests';
import { useStartConversation } from '../useStartConversation';

function StartButton({ options, callCount }) {
  const { startConversation } = useStartConversation();
  const handlePress = () => Array.from({ length: callCount }, () => startConversation(options));
  return <Button label="Start" onPress={handlePress} />;
}

async function pressStart({ options = {}, callCount = 1, routes = {} }) {
  const element = <StartButton options={options} callCount={callCount} />;
  const app = await renderConversation({ url: '/', element, routes });
  await pressButton('Start');
  return app;
}

test('opens the new conversation and sends its message', async () => {
  const careers = ['A', 'B', 'C'].map((title) => ({ id: title, title }));

  const app = await pressStart({ options: { message: buildComparisonRequest(careers) } });

  expect(app.getPathname()).toBe(app.url);
  expect(app.getSentBodies()).toMatchObject([
    { text: 'Help me compare A, B and C', intent: 'compare_careers', careerIds: ['A', 'B', 'C'] },
  ]);
});

test('creates one conversation on a double tap', async () => {
  const { api } = await pressStart({ callCount: 2 });

  expect(api.getRequests('POST /conversations')).toHaveLength(1);
});

test('replaces an inactive counselor with the General counselor', async () => {
  const counselors = [buildCounselor(), buildCounselor({ id: 'trades', active: false })];

  const { api } = await pressStart({
    options: { counselorId: 'trades' },
    routes: { 'GET /counselors': () => buildPage(counselors) },
  });

  expect(api.getRequests('POST /conversations')[0].body).toEqual({ counselorId: 'general' });
});

test('shows a toast when the conversation cannot be created', async () => {
  await pressStart({
    routes: { 'POST /conversations': () => createErrorResponse(409, 'conversation_limit_reached') },
  });

  expect(screen.getByRole('alert')).toHaveTextContent(/too many chats/);
});
