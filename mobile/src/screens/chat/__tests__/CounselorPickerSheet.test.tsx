import { screen, within } from '@testing-library/react-native';
import { createErrorResponse } from '../../../../dev/fakeApi/responses';
import { pressButton, pressControl } from '../../../../test/actions';
import { buildConversation, buildCounselor, buildPage } from '../../../../test/fixtures';
import { renderApp } from '../../../../test/renderApp';

const conversation = buildConversation();
const counselors = [
  buildCounselor(),
  buildCounselor({ id: 'healthcare', name: 'Flo' }),
  buildCounselor({ id: 'technology', name: 'Ada', active: false }),
  buildCounselor({ id: 'trades', name: 'Mason' }),
];

async function openPicker({ account = {}, routes = {} } = {}) {
  const app = await renderApp({
    account,
    routes: {
      'GET /counselors': () => buildPage(counselors),
      'POST /conversations': () => conversation,
      ...routes,
    },
  });
  await pressButton('New chat');
  return app;
}

function listCounselorNames() {
  return screen.getAllByRole('radio').map((row) => within(row).getAllByText(/./)[0].props.children);
}

test('selects the General counselor by default', async () => {
  await openPicker({ account: { specialistCounselorId: 'trades' } });

  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(/General counselor/);
});

test('omits inactive counselors', async () => {
  await openPicker();

  expect(listCounselorNames()).toEqual(['General counselor', 'Flo', 'Mason']);
});

test('lists the specialist of the account first among the specialists', async () => {
  await openPicker({ account: { specialistCounselorId: 'trades' } });

  expect(listCounselorNames()).toEqual(['General counselor', 'Mason', 'Flo']);
});

test('starts a conversation with the selected counselor', async () => {
  const { api, getPathname } = await openPicker();

  await pressControl('radio', /Mason/);
  await pressButton('Start chat');

  expect(api.getRequests('POST /conversations')).toMatchObject([
    { body: { counselorId: 'trades' } },
  ]);
  expect(getPathname()).toBe(`/conversation/${conversation.id}`);
});

test('starts a conversation with the General counselor when the counselors fail to load', async () => {
  const { api } = await openPicker({
    routes: { 'GET /counselors': () => createErrorResponse(500, 'internal_error') },
  });

  await pressButton('Start chat');

  expect(api.getRequests('POST /conversations')).toMatchObject([
    { body: { counselorId: 'general' } },
  ]);
});
