import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton, pressControl, runAction } from '../../../../test/actions';
import { createCareerRoutes } from '../../../../test/careerRoutes';
import { buildCareerProfile, buildPage, buildRecommendationList } from '../../../../test/fixtures';
import { renderApp } from '../../../../test/renderApp';

const profiles = ['Actor', 'Baker', 'Chef', 'Dancer', 'Editor'].map((title, index) =>
  buildCareerProfile({ id: `11-000${index}.00`, title }),
);

function renderSavedCareers(count) {
  return renderApp({
    url: '/careers',
    routes: {
      ...createCareerRoutes(profiles, profiles.slice(0, count)),
      'GET /careers': () => buildPage([]),
    },
  });
}

function renderRecommendations(fields) {
  return renderApp({
    url: '/careers',
    routes: {
      ...createCareerRoutes([buildCareerProfile()]),
      'GET /recommendations': () => buildRecommendationList(fields),
    },
  });
}

describe('For you', () => {
  test('opens a career from the card that gives its reason', async () => {
    const { getPathname } = await renderRecommendations();

    await pressButton(/Helping people/);

    expect(getPathname()).toBe('/career/29-1141.00');
  });

  test('saves a career from its card', async () => {
    await renderRecommendations();

    await pressButton('Save: Registered nurse');

    expect(screen.getByLabelText('Remove from saved: Registered nurse')).toBeOnTheScreen();
  });

  test('invites the quiz when the list is not personalized', async () => {
    const { getPathname } = await renderRecommendations({ isPersonalized: false });

    await pressButton(/Take the interest quiz/);

    expect(getPathname()).toBe('/quiz');
  });

  test.each([
    ['minSalary', 'To get suggestions, lower your minimum salary.'],
    ['maxTrainingMonths', 'To get suggestions, allow more time for training.'],
  ])('names %s as the limit to relax', async (limitName, expected) => {
    await renderRecommendations({ items: [], blockingLimits: [limitName] });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});

describe('Saved', () => {
  test('compares three saved careers without a question', async () => {
    const { getSearchParams } = await renderSavedCareers(3);

    await pressButton('Compare');

    expect(getSearchParams()).toEqual({ ids: '11-0000.00,11-0001.00,11-0002.00' });
  });

  test('compares the selected careers when more than three are saved', async () => {
    const { getSearchParams } = await renderSavedCareers(4);
    await pressButton('Compare');
    await pressControl('checkbox', 'Dancer');
    await pressControl('checkbox', 'Baker');

    await pressButton('Compare');

    expect(getSearchParams()).toEqual({ ids: '11-0003.00,11-0001.00' });
  });

  test('disables a fourth selection', async () => {
    await renderSavedCareers(4);
    await pressButton('Compare');

    for (const title of ['Actor', 'Baker', 'Chef']) await pressControl('checkbox', title);

    expect(screen.getByRole('checkbox', { name: 'Dancer' })).toBeDisabled();
  });

  test('shows the end of a long list only on request', async () => {
    await renderSavedCareers(5);
    expect(screen.queryByText('Editor')).toBeNull();

    await pressButton('Show all 5 saved');

    expect(screen.getByText('Editor')).toBeOnTheScreen();
  });
});

test('appends the next page of all careers at the end of the list', async () => {
  const [actor, baker] = profiles;
  await renderApp({
    url: '/careers',
    routes: {
      'GET /careers': ({ query }) =>
        query.cursor ? buildPage([baker]) : buildPage([actor], actor.id),
    },
  });

  await runAction(() => fireEvent(screen.getByText('Actor'), 'endReached'));

  expect(screen.getAllByText(/Actor|Baker/)).toHaveLength(2);
});
