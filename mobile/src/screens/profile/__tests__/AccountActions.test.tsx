import { screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../../../dev/fakeApi/responses';
import { pressButton, typeText } from '../../../../test/actions';
import { buildFact } from '../../../../test/fixtures';
import { createMemoryRoutes } from '../../../../test/memoryRoutes';
import { rateActivities } from '../../../../test/quiz';
import { renderApp } from '../../../../test/renderApp';

function renderProfile(routes = {}) {
  return renderApp({
    url: '/profile',
    routes: {
      ...createMemoryRoutes([buildFact()]),
      'DELETE /conversations': () => undefined,
      ...routes,
    },
  });
}

describe.each([
  ['Clear all memory', 'DELETE /memory'],
  ['Delete all chats', 'DELETE /conversations'],
  ['Sign out', 'POST /auth/signout'],
])('"%s"', (name, routeName) => {
  test(`sends ${routeName} once confirmed`, async () => {
    const { api } = await renderProfile();
    await pressButton(name);

    await pressButton(name);

    expect(api.getRequests(routeName)).toHaveLength(1);
  });

  test('sends nothing when canceled', async () => {
    const { api } = await renderProfile();
    await pressButton(name);

    await pressButton('Cancel');

    expect(api.getRequests(routeName)).toEqual([]);
  });
});

test('clearing memory discards unsaved quiz answers', async () => {
  await renderProfile();
  await pressButton(/Interest quiz/);
  await rateActivities('Like it');
  await pressButton('Finish later');

  await pressButton('Clear all memory');
  await pressButton('Clear all memory');

  expect(screen.getByText('About 3 minutes')).toBeOnTheScreen();
});

test('signs out while offline', async () => {
  const { setOnline } = await renderProfile();
  await setOnline(false);

  await pressButton('Sign out');
  await pressButton('Sign out');

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test.each(['', 'DELET', 'delete'])(
  'does not allow account deletion after typing "%s"',
  async (text) => {
    await renderProfile();
    await pressButton('Delete account');

    await typeText('Type DELETE to confirm', text);

    expect(screen.getByRole('button', { name: 'Delete account' })).toBeDisabled();
  },
);

test('deletes the account and signs out after typing DELETE', async () => {
  const { api, getPathname } = await renderProfile();
  await pressButton('Delete account');
  await typeText('Type DELETE to confirm', 'DELETE ');

  await pressButton('Delete account');

  expect(api.getRequests('DELETE /account')).toHaveLength(1);
  expect(getPathname()).toBe('/sign-in');
});

test('stays signed in when account deletion fails', async () => {
  const { getPathname } = await renderProfile({
    'DELETE /account': () => createErrorResponse(500, 'internal_error'),
  });
  await pressButton('Delete account');
  await typeText('Type DELETE to confirm', 'DELETE');

  await pressButton('Delete account');

  expect(screen.getByRole('alert')).toHaveTextContent(/went wrong on our side/);
  expect(getPathname()).toBe('/profile');
});
