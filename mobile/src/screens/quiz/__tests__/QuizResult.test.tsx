import { screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../../../dev/fakeApi/responses';
import { pressButton, pressControl, typeText } from '../../../../test/actions';
import { createDeferred } from '../../../../test/createDeferred';
import {
  buildCareerSummary,
  buildFact,
  buildInterestScores,
  buildRecommendationList,
} from '../../../../test/fixtures';
import { createMemoryRoutes } from '../../../../test/memoryRoutes';
import { rateActivities } from '../../../../test/quiz';
import { renderApp } from '../../../../test/renderApp';

const career = buildCareerSummary({ title: 'Park ranger' });
const scoresFact = buildFact({ attribute: 'interestScores', value: buildInterestScores() });
const FAILING_ROUTES = { 'POST /memory': () => createErrorResponse(500, 'internal_error') };
const EXPECTED_REQUEST = {
  category: 'interests',
  attribute: 'interestScores',
  value: {
    realistic: 60,
    investigative: 50,
    artistic: 50,
    social: 50,
    enterprising: 50,
    conventional: 50,
  },
};

async function renderQuiz({ facts = [], routes = {}, ...options } = {}) {
  const app = await renderApp({
    url: '/quiz',
    routes: {
      ...createMemoryRoutes(facts),
      'GET /recommendations': () => buildRecommendationList({ items: [{ career, reasons: [] }] }),
      ...routes,
    },
    ...options,
  });
  return { ...app, getBodies: () => app.api.getRequests('POST /memory').map(({ body }) => body) };
}

async function completeQuiz() {
  await rateActivities('Love it');
  await rateActivities('Not sure', 29);
}

test('saves the scores as one fact', async () => {
  const { getBodies } = await renderQuiz();

  await completeQuiz();

  expect(getBodies()).toEqual([EXPECTED_REQUEST]);
});

test('opens on the chart of a saved result', async () => {
  await renderQuiz({ facts: [scoresFact] });

  expect(screen.getByRole('heading', { name: 'Creative and Helping' })).toBeOnTheScreen();
  expect(screen.getByRole('img')).toHaveAccessibleName(
    /Hands-on 60, Analytical 45, Creative 90, Helping 70, Leading 25, Organizing 10/,
  );
});

test('opens a matching career', async () => {
  const { getPathname } = await renderQuiz();
  await completeQuiz();

  await pressButton(/Park ranger/);

  expect(getPathname()).toBe(`/career/${career.id}`);
});

test('names the limit to relax when no career matches', async () => {
  const recommendations = buildRecommendationList({ items: [], blockingLimits: ['minSalary'] });

  await renderQuiz({
    facts: [scoresFact],
    routes: { 'GET /recommendations': () => recommendations },
  });

  expect(await screen.findByText(/lower your minimum salary/)).toBeOnTheScreen();
});

test('a retake replaces the result', async () => {
  await renderQuiz({ facts: [scoresFact] });
  await pressButton('Retake');

  await completeQuiz();

  expect(screen.getByRole('heading', { name: 'Hands-on' })).toBeOnTheScreen();
});

test('hides the matches of the previous result until the new ones load', async () => {
  const { api } = await renderQuiz({ facts: [scoresFact] });
  await screen.findByText('Park ranger');
  await pressButton('Retake');
  api.setRoutes({ 'GET /recommendations': () => createDeferred().promise });

  await completeQuiz();

  expect(screen.queryByText('Park ranger')).toBeNull();
});

test('Retry sends the same scores after a failed save', async () => {
  const { api, getBodies } = await renderQuiz({ routes: FAILING_ROUTES });
  await completeQuiz();
  api.setRoutes(createMemoryRoutes());

  await pressButton('Retry');

  expect(getBodies()).toEqual([EXPECTED_REQUEST, EXPECTED_REQUEST]);
  expect(screen.queryByRole('alert')).toBeNull();
});

test('keeps the answers of a failed save across a restart', async () => {
  const { getBodies, restartApp } = await renderQuiz({ routes: FAILING_ROUTES });
  await completeQuiz();

  await restartApp();

  expect(getBodies()).toEqual([EXPECTED_REQUEST, EXPECTED_REQUEST]);
});

test('saves an attempt that was completed offline on reconnect', async () => {
  const { getBodies, setOnline } = await renderQuiz();
  await setOnline(false);
  await completeQuiz();

  await setOnline(true);

  expect(getBodies()).toEqual([EXPECTED_REQUEST]);
});

describe('during onboarding', () => {
  const account = { onboardingDone: false };

  test('lists matches without links to the closed routes', async () => {
    await renderQuiz({ account, facts: [scoresFact] });

    expect(await screen.findByText('Park ranger')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Park ranger|See all/ })).toBeNull();
  });

  test('Done returns to the form with its values', async () => {
    await renderQuiz({ account, url: '/onboarding' });
    await pressControl('checkbox', 'Design');
    await typeText('Add your own', 'pottery');
    await pressButton(/Not sure yet/);
    await completeQuiz();

    await pressButton('Done');

    expect(screen.getByRole('checkbox', { name: 'Design' })).toBeChecked();
    expect(screen.getByLabelText('Add your own')).toHaveDisplayValue('pottery');
  });
});
