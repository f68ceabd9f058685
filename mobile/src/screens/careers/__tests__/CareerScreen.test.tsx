import { screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../../../dev/fakeApi/responses';
import { pressButton, pressControl } from '../../../../test/actions';
import { createCareerRoutes } from '../../../../test/careerRoutes';
import { createDeferred } from '../../../../test/createDeferred';
import {
  buildCareerFit,
  buildCareerProfile,
  buildCareerSummary,
  buildCounselor,
  buildNextRole,
  buildPage,
} from '../../../../test/fixtures';
import { renderApp } from '../../../../test/renderApp';

const midwife = buildCareerSummary({ id: '29-1161.00', title: 'Midwife', salaryMedian: 128_000 });
const teacher = buildCareerSummary({ id: '25-1072.00', title: 'Teacher' });

function renderCareer(fields, routes) {
  const profile = buildCareerProfile(fields);
  return renderApp({
    url: `/career/${profile.id}`,
    routes: { ...createCareerRoutes([profile]), ...routes },
  });
}

describe('content', () => {
  test('shows every section in order', async () => {
    await renderCareer({
      fit: buildCareerFit(),
      nextRoles: [buildNextRole()],
      relatedCareers: [midwife],
    });

    expect(screen.getAllByRole('heading').map(({ props }) => props.children)).toEqual([
      'Registered nurse',
      'Median salary',
      'Your fit',
      'Growth outlook',
      'Responsibilities',
      'A typical day',
      'Qualifications',
      'Skills',
      'Career ladder',
      'Where it can lead',
      'AI exposure',
      'Related careers',
      'Sources',
    ]);
  });

  test('omits the sections without data', async () => {
    await renderCareer({ levels: [], skills: [], aiExposure: null });

    expect(screen.getByText('Sources')).toBeOnTheScreen();
    expect(screen.queryByText(/Your fit|Skills|ladder|can lead|AI exposure|Related/)).toBeNull();
  });

  test('says that AI exposure does not imply job loss', async () => {
    await renderCareer();

    expect(screen.getByText(/ranks careers.*does not imply job loss/)).toBeOnTheScreen();
  });

  test('shows the not-found page for an unknown career', async () => {
    await renderApp({ url: '/career/99-9999.00' });

    expect(screen.getByText('We can’t find that page')).toBeOnTheScreen();
  });

  test('returns from a related career to the first one', async () => {
    const { api, getPathname } = await renderCareer({ relatedCareers: [midwife] });
    api.setRoutes({ 'GET /careers/{id}': () => buildCareerProfile(midwife) });
    await pressButton(/Midwife/);

    await pressButton('Back');

    expect(getPathname()).toBe('/career/29-1141.00');
  });
});

describe('before the profile loads', () => {
  async function openRelatedCareer() {
    const specialist = buildCounselor({ id: 'healthcare', categories: ['healthcare'] });
    const app = await renderCareer(
      { relatedCareers: [midwife] },
      { 'GET /counselors': () => buildPage([buildCounselor(), specialist]) },
    );
    app.api.setRoutes({ 'GET /careers/{id}': () => createDeferred().promise });
    await pressButton(/Midwife/);
    return app;
  }

  test('shows the title and salary that the list had', async () => {
    await openRelatedCareer();

    expect(screen.getByRole('heading', { name: 'Midwife' })).toBeOnTheScreen();
    expect(screen.getByText('$128,000')).toBeOnTheScreen();
  });

  test('asks the specialist of the category', async () => {
    const { api } = await openRelatedCareer();

    await pressButton('Ask an advisor');

    expect(api.getRequests('POST /conversations')[0].body.counselorId).toBe('healthcare');
  });
});

describe('actions', () => {
  test('shows the career as saved before the server responds', async () => {
    await renderCareer({}, { 'PUT /saved-careers/{careerId}': () => createDeferred().promise });

    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Remove from saved' })).toBeOnTheScreen();
  });

  test('rolls back a failed save with an error', async () => {
    await renderCareer(
      {},
      { 'PUT /saved-careers/{careerId}': () => createErrorResponse(500, 'internal_error') },
    );

    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
    expect(screen.getByText(/Something went wrong/)).toBeOnTheScreen();
  });

  test('sends a fit request that names the career', async () => {
    const { api } = await renderCareer();

    await pressButton('Check my fit');

    expect(api.getRequests('POST /conversations/{id}/messages')[0].body).toMatchObject({
      text: 'How well do I fit Registered nurse?',
      intent: 'assess_fit',
      careerIds: ['29-1141.00'],
    });
  });

  test('asks the counselor that the profile names', async () => {
    const { api } = await renderCareer(
      { counselorId: 'trades' },
      { 'GET /counselors': () => buildPage([buildCounselor(), buildCounselor({ id: 'trades' })]) },
    );

    await pressButton('Ask an advisor');

    expect(api.getRequests('POST /conversations')[0].body.counselorId).toBe('trades');
  });

  test.each(['Save', 'Ask an advisor', 'Check my fit'])('disables "%s" offline', async (name) => {
    const { setOnline } = await renderCareer();

    await setOnline(false);

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });
});

describe('fit', () => {
  test('shows a current score without a prompt', async () => {
    await renderCareer({ fit: buildCareerFit() });

    expect(screen.getByLabelText('Fit score 82 out of 100, Strong')).toBeOnTheScreen();
    expect(screen.queryByText(/First guess|Check again/)).toBeNull();
  });

  test('marks a first guess', async () => {
    await renderCareer({ fit: buildCareerFit({ isFirstGuess: true }) });

    expect(screen.getByText('First guess')).toBeOnTheScreen();
  });

  test('checks an outdated score again', async () => {
    const { api } = await renderCareer({ fit: buildCareerFit({ isOutdated: true }) });

    await pressButton('Check again');

    expect(api.getRequests('POST /conversations/{id}/messages')[0].body.intent).toBe('assess_fit');
  });
});

describe('next roles', () => {
  test.each([
    [-17_300, '−$17,300'],
    [0, 'No change'],
    [null, 'Yearly salary'],
  ])('shows the salary difference %s as "%s"', async (salaryDifference, expected) => {
    await renderCareer({ nextRoles: [buildNextRole({ salaryDifference })] });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('compares the career with its only next role', async () => {
    const { getSearchParams } = await renderCareer({ nextRoles: [buildNextRole()] });

    await pressButton('Compare with this career');

    expect(getSearchParams()).toEqual({ ids: '29-1141.00,29-1171.00' });
  });

  test('compares the career with the role selected from three', async () => {
    const { getSearchParams } = await renderCareer({
      nextRoles: [
        buildNextRole(),
        buildNextRole({ career: midwife }),
        buildNextRole({ career: teacher }),
      ],
    });
    await pressButton('Compare with this career');
    await pressControl('checkbox', 'Teacher');

    await pressButton('Compare');

    expect(getSearchParams()).toEqual({ ids: `29-1141.00,${teacher.id}` });
  });
});
