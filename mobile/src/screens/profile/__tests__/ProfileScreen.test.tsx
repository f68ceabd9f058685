import { fireEvent, screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../../../dev/fakeApi/responses';
import { pressButton, runAction } from '../../../../test/actions';
import { buildFact, buildPage, buildPlan } from '../../../../test/fixtures';
import { createMemoryRoutes } from '../../../../test/memoryRoutes';
import { renderApp } from '../../../../test/renderApp';

const plan = buildPlan();

function renderProfile(facts = [], routes = {}) {
  return renderApp({
    url: '/profile',
    account: { displayName: 'Sam' },
    routes: { ...createMemoryRoutes(facts), 'GET /plans': () => buildPage([plan]), ...routes },
  });
}

function buildInterests(count: number) {
  return Array.from({ length: count }, (_, index) => buildFact({ text: `hobby ${index}` }));
}

test('shows a fact under its category, with its source and date', async () => {
  await renderProfile([
    buildFact({ text: 'design', updatedAt: new Date(2020, 0, 6).toISOString() }),
  ]);

  expect(screen.getByRole('heading', { name: 'Interests' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /design/ })).toHaveTextContent(
    /From onboarding · Jan 6, 2020/,
  );
});

test('marks only the dislikes', async () => {
  await renderProfile([buildFact(), buildFact({ text: 'sales', isDislike: true })]);

  expect(screen.getByRole('button', { name: /Dislike/ })).toHaveTextContent(/sales/);
});

test('collapses a category when memory is large', async () => {
  await renderProfile(buildInterests(200));

  expect(screen.getAllByText(/^hobby/)).toHaveLength(3);
});

test('"Show all" expands a category', async () => {
  await renderProfile(buildInterests(21));

  await pressButton('Show all 21 in Interests');

  expect(screen.getByText('hobby 3')).toBeOnTheScreen();
});

test.each([
  ['Account: Sam, sam@example.com', '/account'],
  [/Become a nurse practitioner/, `/plan/${plan.id}`],
  ['Answer a few questions', '/about-you'],
  [/Questions about you/, '/about-you'],
  [/Interest quiz/, '/quiz'],
  ['Privacy', '/privacy'],
])('%s opens %s', async (name, expectedPathname) => {
  const { getPathname } = await renderProfile();

  await pressButton(name);

  expect(getPathname()).toBe(expectedPathname);
});

test('Retry loads memory after an error', async () => {
  const { api } = await renderProfile([], {
    'GET /memory': () => createErrorResponse(500, 'internal_error'),
  });
  api.setRoutes(createMemoryRoutes([buildFact({ text: 'design' })]));

  await pressButton('Retry');

  expect(screen.getByText('design')).toBeOnTheScreen();
});

test('one Retry reloads every section that failed', async () => {
  const { api } = await renderProfile([], {
    'GET /memory': () => createErrorResponse(500, 'internal_error'),
    'GET /plans': () => createErrorResponse(500, 'internal_error'),
  });
  api.setRoutes({ ...createMemoryRoutes(), 'GET /plans': () => buildPage([]) });
  const [, secondButton] = screen.getAllByRole('button', { name: 'Retry' });

  await runAction(() => fireEvent.press(secondButton));

  expect(screen.queryByText(/Couldn’t load/)).toBeNull();
});

describe('after an offline restart', () => {
  beforeEach(async () => {
    const { setOnline, restartApp } = await renderProfile([buildFact({ text: 'design' })]);
    await setOnline(false);
    await restartApp();
  });

  test('opens a cached fact without allowing a save', async () => {
    await pressButton(/design/);

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test.each([
    'Add to memory',
    'Export my data',
    'Clear all memory',
    'Delete all chats',
    'Delete account',
  ])('disables "%s"', (name) => {
    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  test('opens the help line', async () => {
    await pressButton('Get help now');

    expect(screen.getByRole('heading', { name: 'Get help now' })).toBeOnTheScreen();
  });
});
