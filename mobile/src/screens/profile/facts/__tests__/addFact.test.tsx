import { screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../../../../dev/fakeApi/responses';
import { pressButton, pressControl, typeText } from '../../../../../test/actions';
import { buildFact } from '../../../../../test/fixtures';
import { createMemoryRoutes } from '../../../../../test/memoryRoutes';
import { renderApp } from '../../../../../test/renderApp';

async function renderProfile(routes = {}) {
  const facts = [buildFact({ attribute: 'ageBand', value: '55+' })];
  const { api } = await renderApp({
    url: '/profile',
    routes: { ...createMemoryRoutes(facts), ...routes },
  });
  return { getBodies: () => api.getRequests('POST /memory').map(({ body }) => body) };
}

test('adds a fact with its category and dislike', async () => {
  const { getBodies } = await renderProfile();
  await pressButton('Add to memory');
  await typeText('What to remember', ' night shifts ');
  await pressControl('radio', 'Goals');
  await pressControl('checkbox', /This is a dislike/);

  await pressButton('Save');

  expect(getBodies()).toEqual([{ category: 'goals', text: 'night shifts', isDislike: true }]);
});

test.each([
  ['blank', '  ', 'Enter something to remember.'],
  ['overlong', 'a'.repeat(201), 'Use at most 200 characters. This has 201.'],
])('rejects %s text', async (_, text, expectedMessage) => {
  await renderProfile();
  await pressButton('Add to memory');
  await typeText('What to remember', text);

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test('says when memory is full', async () => {
  await renderProfile({ 'POST /memory': () => createErrorResponse(409, 'fact_limit_reached') });
  await pressButton('Add to memory');
  await typeText('What to remember', 'chess');

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/Memory is full/);
});

test('says when the server overrides isDislike', async () => {
  await renderProfile({ 'POST /memory': () => buildFact({ isDislike: true }) });
  await pressButton('Add to memory');
  await typeText('What to remember', 'hates sales');

  await pressButton('Save');

  expect(screen.getByText('Saved as a dislike, going by your wording.')).toBeOnTheScreen();
});

test('offers only the typed facts that are missing', async () => {
  await renderProfile();

  expect(screen.getByRole('button', { name: 'Add education' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add age' })).toBeNull();
});

test('adds a training limit of 0 months', async () => {
  const { getBodies } = await renderProfile();
  await pressButton('Add time for training');
  await pressControl('radio', 'No more training');

  await pressButton('Save');

  expect(getBodies()).toEqual([{ category: 'goals', attribute: 'maxTrainingMonths', value: 0 }]);
});

test('requires a value for a typed fact', async () => {
  await renderProfile();
  await pressButton('Add education');

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Pick an answer first.');
});

test('adds a region as soon as it is selected', async () => {
  const { getBodies } = await renderProfile();
  await pressButton('Add where you live');

  await pressControl('radio', 'Alaska');

  expect(getBodies()).toEqual([{ category: 'demographics', attribute: 'region', value: 'US-AK' }]);
});
