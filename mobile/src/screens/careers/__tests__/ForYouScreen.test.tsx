import { screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../../../dev/fakeApi/responses';
import { pressButton } from '../../../../test/actions';
import { createDeferred } from '../../../../test/createDeferred';
import { buildPage, buildRecommendationList } from '../../../../test/fixtures';
import { createMemoryRoutes } from '../../../../test/memoryRoutes';
import { renderApp } from '../../../../test/renderApp';

const REJECT_LABEL = 'Not for me: Registered nurse';

function renderForYou(routes) {
  return renderApp({
    url: '/for-you',
    routes: {
      ...createMemoryRoutes(),
      'GET /recommendations': () => buildRecommendationList(),
      ...routes,
    },
  });
}

test('gives the reasons for a career', async () => {
  await renderForYou();

  expect(screen.getByText('Helping people')).toBeOnTheScreen();
});

test('saves a dislike of the rejected career', async () => {
  const { api } = await renderForYou();

  await pressButton(REJECT_LABEL);

  expect(api.getRequests('POST /memory').map(({ body }) => body)).toEqual([
    {
      category: 'interests',
      text: 'not interested in Registered nurse',
      isDislike: true,
      careerId: '29-1141.00',
    },
  ]);
});

test('hides a rejected career before the server responds', async () => {
  await renderForYou({ 'POST /memory': () => createDeferred().promise });

  await pressButton(REJECT_LABEL);

  expect(screen.queryByText('Registered nurse')).toBeNull();
});

test('restores a rejected career on Undo', async () => {
  const { api } = await renderForYou({
    'POST /memory/undo': () => void api.setRoutes({ 'GET /memory': () => buildPage([]) }),
  });
  await pressButton(REJECT_LABEL);

  await pressButton('Undo');

  expect(await screen.findByText('Registered nurse')).toBeOnTheScreen();
});

test('restores the career with an error when the dislike is refused', async () => {
  await renderForYou({ 'POST /memory': () => createErrorResponse(409, 'fact_limit_reached') });

  await pressButton(REJECT_LABEL);

  expect(screen.getByText(/Memory is full/)).toBeOnTheScreen();
  expect(screen.getByText('Registered nurse')).toBeOnTheScreen();
});

test('disables "Not for me" while offline', async () => {
  const { setOnline } = await renderForYou();

  await setOnline(false);

  expect(screen.getByRole('button', { name: REJECT_LABEL })).toBeDisabled();
});

test('opens the quiz', async () => {
  const { getPathname } = await renderForYou();

  await pressButton(/Interest quiz/);

  expect(getPathname()).toBe('/quiz');
});

test('opens Profile to change a blocking limit', async () => {
  const { getPathname } = await renderForYou({
    'GET /recommendations': () =>
      buildRecommendationList({ items: [], blockingLimits: ['minSalary'] }),
  });

  await pressButton('Change in Profile');

  expect(getPathname()).toBe('/profile');
});
