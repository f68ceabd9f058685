import { screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../../../../dev/fakeApi/responses';
import { pressButton, pressControl, typeText } from '../../../../../test/actions';
import { buildFact, buildInterestScores } from '../../../../../test/fixtures';
import { createMemoryRoutes } from '../../../../../test/memoryRoutes';
import { renderApp } from '../../../../../test/renderApp';

async function openFact(fields = {}, routes = {}) {
  const fact = buildFact(fields);
  const app = await renderApp({
    url: '/profile',
    routes: { ...createMemoryRoutes([fact]), ...routes },
  });
  await pressButton(new RegExp(fact.text));
  return {
    ...app,
    getUpdates: () => app.api.getRequests('PATCH /memory/{id}').map(({ body }) => body),
  };
}

test('shows the edited text in the list', async () => {
  await openFact();
  await typeText('What to remember', 'garden design');

  await pressButton('Save');

  expect(screen.getByRole('button', { name: /garden design/ })).toHaveTextContent(/Added by you/);
});

test('closes without a request when nothing changed', async () => {
  const { getUpdates } = await openFact();

  await pressButton('Save');

  expect(getUpdates()).toEqual([]);
  expect(screen.getByRole('heading', { name: 'Profile' })).toBeOnTheScreen();
});

test('keeps the text when the save fails', async () => {
  await openFact({}, { 'PATCH /memory/{id}': () => createErrorResponse(500, 'internal_error') });
  await typeText('What to remember', 'garden design');

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/went wrong on our side/);
  expect(screen.getByLabelText('What to remember')).toHaveDisplayValue('garden design');
});

test('returns to sign-in when the session ends during a save', async () => {
  await openFact({}, { 'PATCH /memory/{id}': () => createErrorResponse(401, 'unauthorized') });
  await typeText('What to remember', 'garden design');

  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('asks before discarding an edit', async () => {
  const { pressBackButton } = await openFact();
  await typeText('What to remember', 'garden design');

  await pressBackButton();

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('sends a salary as typed', async () => {
  const { getUpdates } = await openFact({ attribute: 'minSalary', value: 50_000 });
  await typeText('Minimum salary', '60k');

  await pressButton('Save');

  expect(getUpdates()).toEqual([{ category: 'goals', value: '60k' }]);
});

test('changes a region with the region picker', async () => {
  const { getUpdates } = await openFact({ attribute: 'region', value: 'US-OH' });
  await pressButton(/Ohio/);
  await pressControl('radio', 'Alaska');

  await pressButton('Save');

  expect(getUpdates()).toEqual([{ category: 'demographics', value: 'US-AK' }]);
});

test('selects a training limit that is not a standard option', async () => {
  await openFact({ attribute: 'maxTrainingMonths', value: 18 });

  expect(screen.getByRole('radio', { name: 'Up to 18 months' })).toBeChecked();
});

test('keeps the years when the current job title changes', async () => {
  const { getUpdates } = await openFact({
    attribute: 'currentJobTitle',
    value: 'Baker',
    text: 'Baker, 6 years',
  });
  await typeText('Job title', 'Head baker');

  await pressButton('Save');

  expect(getUpdates()).toEqual([
    { category: 'experience', value: 'Head baker', text: 'Head baker, 6 years' },
  ]);
});

test('leads from the quiz fact to the quiz', async () => {
  const { getPathname } = await openFact({
    attribute: 'interestScores',
    value: buildInterestScores(),
  });

  await pressButton('Open the quiz');

  expect(getPathname()).toBe('/quiz');
});
