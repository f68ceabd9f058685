import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../../test/actions';
import { createDeferred } from '../../../../test/createDeferred';
import {
  buildCareerSummary,
  buildConversation,
  buildCounselor,
  buildPage,
} from '../../../../test/fixtures';
import { renderApp } from '../../../../test/renderApp';

const career = buildCareerSummary({ title: 'Pharmacist' });
const conversation = buildConversation({ counselorId: 'healthcare' });
const counselors = [
  buildCounselor(),
  buildCounselor({ id: 'healthcare', name: 'Flo', specialization: 'Healthcare' }),
  buildCounselor({ id: 'technology', name: 'Ada', active: false }),
];

function renderCounselor(counselorId = 'healthcare') {
  return renderApp({
    url: `/counselor/${counselorId}`,
    routes: {
      'GET /counselors': () => buildPage(counselors),
      'GET /careers': ({ query }) => buildPage(query.counselorId === 'healthcare' ? [career] : []),
      'POST /conversations': () => conversation,
      'POST /conversations/{id}/messages': () => createDeferred().promise,
    },
  });
}

test('labels the counselor as AI', async () => {
  await renderCounselor();

  expect(screen.getByText('AI counselor · Healthcare')).toBeOnTheScreen();
});

test('starts an empty conversation with the counselor', async () => {
  const { api, getPathname } = await renderCounselor();

  await pressButton('Start chat');

  expect(api.getRequests('POST /conversations')[0].body).toEqual({ counselorId: 'healthcare' });
  expect(api.getRequests('POST /conversations/{id}/messages')).toEqual([]);
  expect(getPathname()).toBe(`/conversation/${conversation.id}`);
});

test('sends a starter question in a new conversation', async () => {
  const { api } = await renderCounselor();

  await pressButton('Where do I start?');

  expect(api.getRequests('POST /conversations/{id}/messages')).toMatchObject([
    { params: { id: conversation.id }, body: { text: 'Where do I start?' } },
  ]);
});

test('opens a career that the counselor covers', async () => {
  const { getPathname } = await renderCounselor();

  await pressButton(/Pharmacist/);

  expect(getPathname()).toBe(`/career/${career.id}`);
});

test.each(['Start chat', 'Where do I start?'])('disables "%s" offline', async (name) => {
  const { setOnline } = await renderCounselor();

  await setOnline(false);

  expect(screen.getByRole('button', { name })).toBeDisabled();
});

test('offers the General counselor instead of an inactive one', async () => {
  const { api } = await renderCounselor('technology');

  await pressButton('Ask the General counselor');

  expect(api.getRequests('POST /conversations')[0].body).toEqual({ counselorId: 'general' });
});

test('shows the not-found screen for an unknown id', async () => {
  await renderCounselor('unknown');

  expect(screen.getByRole('heading', { name: 'We can’t find that page' })).toBeOnTheScreen();
});
