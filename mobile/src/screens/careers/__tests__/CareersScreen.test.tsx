import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createErrorResponse } from '../../../../dev/fakeApi/responses';
import { pressButton, pressControl, runAction, typeText } from '../../../../test/actions';
import { createCareerRoutes } from '../../../../test/careerRoutes';
import { createDeferred } from '../../../../test/createDeferred';
import { advanceTime } from '../../../../test/device';
import { buildCareerProfile, buildPage } from '../../../../test/fixtures';
import { renderApp } from '../../../../test/renderApp';

const nurse = buildCareerProfile();
const electrician = buildCareerProfile({ id: '47-2111.00', title: 'Electrician' });

async function renderCareers(url = '/careers') {
  const app = await renderApp({ url, routes: createCareerRoutes([nurse, electrician]) });
  return { ...app, getLastQuery: () => app.api.getRequests('GET /careers').at(-1).query };
}

async function searchCareers(text) {
  await typeText('Search careers', text);
  await advanceTime(200);
  await advanceTime(200);
}

describe('search', () => {
  test('shows a hint instead of searching for one character', async () => {
    const { getLastQuery } = await renderCareers();

    await searchCareers('n');

    expect(screen.getByText('Type at least 2 characters to search.')).toBeOnTheScreen();
    expect(getLastQuery()).toEqual({});
  });

  test('shows only the matches from two characters', async () => {
    await renderCareers();

    await searchCareers('nu');

    expect(screen.getByText(nurse.title)).toBeOnTheScreen();
    expect(screen.queryByText(electrician.title)).toBeNull();
  });

  test('ignores a slow response to an earlier search', async () => {
    const { api } = await renderCareers();
    const slowResponse = createDeferred();
    api.setRoutes({
      'GET /careers': ({ query }) =>
        query.query === 'el' ? slowResponse.promise : buildPage([nurse]),
    });
    await searchCareers('el');
    await searchCareers('nu');

    await runAction(() => slowResponse.resolve(buildPage([electrician])));

    expect(screen.getByText(nurse.title)).toBeOnTheScreen();
    expect(screen.queryByText(electrician.title)).toBeNull();
  });

  test('does not report an earlier empty result while a new search loads', async () => {
    const { api } = await renderCareers('/careers?query=zz');
    api.setRoutes({ 'GET /careers': () => createDeferred().promise });

    await searchCareers('nu');

    expect(screen.queryByText('No careers found')).toBeNull();
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  test('asks a counselor about a query without results', async () => {
    const { api } = await renderCareers();
    await searchCareers('dragons');

    await pressButton('Ask a counselor');

    const [{ body }] = api.getRequests('POST /conversations/{id}/messages');
    expect(body.text).toBe('What careers are related to “dragons”?');
  });

  test('retries a failed search', async () => {
    const { api } = await renderCareers();
    api.setRoutes({ 'GET /careers': () => createErrorResponse(500, 'internal_error') });
    await searchCareers('nu');
    api.setRoutes({ 'GET /careers': () => buildPage([nurse]) });

    await pressButton('Retry');

    expect(screen.getByText(nurse.title)).toBeOnTheScreen();
  });

  test('searches the cached careers while offline', async () => {
    const { setOnline } = await renderCareers();
    await setOnline(false);

    await searchCareers('ELEC');

    expect(screen.getByText(electrician.title)).toBeOnTheScreen();
    expect(screen.queryByText(nurse.title)).toBeNull();
  });

  test('keeps the results of the server when the connection drops', async () => {
    const { api, setOnline } = await renderCareers();
    api.setRoutes({ 'GET /careers': () => buildPage([nurse]) });
    await searchCareers('RN');

    await setOnline(false);

    expect(screen.getByText(nurse.title)).toBeOnTheScreen();
  });

  test('clears the search on the back button', async () => {
    const { pressBackButton } = await renderCareers();
    await searchCareers('nu');

    await pressBackButton();

    expect(screen.getByLabelText('Search careers')).toHaveDisplayValue('');
  });
});

describe('filters', () => {
  test('combines the search text, the category and the choices of the sheet', async () => {
    const { getLastQuery } = await renderCareers('/careers?query=nu');
    await pressControl('radio', 'Healthcare');
    await pressButton('Filters');

    for (const label of ['$60K+', 'Bachelor’s', 'Growing', 'Highest salary']) {
      await pressControl('radio', label);
    }

    expect(getLastQuery()).toEqual({
      query: 'nu',
      category: 'healthcare',
      minSalary: '60000',
      maxEducationLevel: 'bachelor',
      growthOutlook: 'growing',
      sort: 'salary',
    });
  });

  test('counts the active filters on their button', async () => {
    await renderCareers();
    await pressButton('Filters');
    await pressControl('radio', '$60K+');

    await pressButton('Show careers');

    expect(await screen.findByRole('button', { name: 'Filters, 1 active' })).toBeOnTheScreen();
  });

  test('keeps the category on Reset', async () => {
    await renderCareers('/careers?category=healthcare');
    await pressButton('Filters');
    await pressControl('radio', '$60K+');

    await pressButton('Reset');
    await pressButton('Show careers');

    expect(await screen.findByRole('button', { name: 'Filters' })).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Healthcare' })).toBeChecked();
  });

  test('keeps the search text when an empty result clears the filters', async () => {
    const { getLastQuery } = await renderCareers('/careers?query=zz&category=healthcare');

    await pressButton('Clear filters');

    expect(getLastQuery()).toEqual({ query: 'zz' });
  });
});

describe('links', () => {
  test('applies the same link again after the user changes the text', async () => {
    await renderCareers('/careers?query=nurse');
    await searchCareers('elec');
    await runAction(() => router.push('/for-you'));

    await runAction(() => router.dismissTo('/careers?query=nurse'));

    expect(screen.getByLabelText('Search careers')).toHaveDisplayValue('nurse');
  });

  test('ignores an unknown category', async () => {
    await renderCareers('/careers?category=magic');

    expect(screen.getByRole('radio', { name: 'All' })).toBeChecked();
  });
});
