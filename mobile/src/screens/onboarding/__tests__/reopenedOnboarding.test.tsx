import { screen } from '@testing-library/react-native';
import { pressButton, pressControl } from '../../../../test/actions';
import { buildFact } from '../../../../test/fixtures';
import { createMemoryRoutes } from '../../../../test/memoryRoutes';
import { renderApp } from '../../../../test/renderApp';

const FACTS = [
  buildFact({ text: 'design' }),
  buildFact({ text: 'loves hiking' }),
  buildFact({
    category: 'demographics',
    text: 'lives in Ohio',
    attribute: 'region',
    value: 'US-OH',
  }),
  buildFact({ category: 'goals', text: 'earn more', attribute: 'minSalary', value: 80_000 }),
];

async function reopenOnboarding() {
  const app = await renderApp({ url: '/profile', routes: createMemoryRoutes(FACTS) });
  await pressButton(/Questions about you/);
  return app;
}

test('lists remembered interests instead of offering to deselect them', async () => {
  await reopenOnboarding();

  expect(screen.getByText('design · loves hiking')).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox', { name: 'Design' })).toBeNull();
});

test('shows a remembered region without a Clear button', async () => {
  await reopenOnboarding();

  await pressButton('Continue');

  expect(screen.getByRole('button', { name: /Where you live/ })).toHaveTextContent(/Ohio/);
  expect(screen.queryByRole('button', { name: 'Clear where you live' })).toBeNull();
});

test('says that an empty salary field keeps the remembered amount', async () => {
  await reopenOnboarding();

  await pressButton('Continue');
  await pressButton('Continue');

  expect(screen.getByText(/It stays at \$80,000 a year/)).toBeOnTheScreen();
});

test('Done sends only the new values and returns to Profile', async () => {
  const { api, getPathname } = await reopenOnboarding();
  await pressControl('checkbox', 'Law');

  await pressButton('Done');

  expect(api.getRequests('POST /onboarding')[0].body).toEqual({ interests: ['law'] });
  expect(getPathname()).toBe('/profile');
});

test('Back leaves at once when nothing was entered', async () => {
  const { getPathname } = await reopenOnboarding();

  await pressButton('Back');

  expect(getPathname()).toBe('/profile');
});

test('the hardware back button offers to save what was entered', async () => {
  const { api, pressBackButton } = await reopenOnboarding();
  await pressControl('checkbox', 'Law');

  await pressBackButton();
  await pressButton('Save');

  expect(api.getRequests('POST /onboarding')[0].body).toEqual({ interests: ['law'] });
});

test('Discard leaves without saving', async () => {
  const { api, getPathname } = await reopenOnboarding();
  await pressControl('checkbox', 'Law');
  await pressButton('Back');

  await pressButton('Discard');

  expect(getPathname()).toBe('/profile');
  expect(api.getRequests('POST /onboarding')).toEqual([]);
});
