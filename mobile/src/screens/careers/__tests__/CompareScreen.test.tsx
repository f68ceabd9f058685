import { screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../../../dev/fakeApi/responses';
import { pressButton } from '../../../../test/actions';
import { createCareerRoutes } from '../../../../test/careerRoutes';
import {
  buildCareerFit,
  buildCareerProfile,
  buildCounselor,
  buildPage,
} from '../../../../test/fixtures';
import { renderApp } from '../../../../test/renderApp';

const nurse = buildCareerProfile({ fit: buildCareerFit(), isEducationMet: true });
const chef = buildCareerProfile({ id: '35-1011.00', title: 'Chef', salaryMedian: 60_000 });
const baker = buildCareerProfile({
  id: '51-3011.00',
  title: 'Baker',
  salaryMedian: 36_000,
  region: 'US-OH',
});
const actor = buildCareerProfile({
  id: '27-2011.00',
  title: 'Actor',
  salaryMedian: 29.05,
  salaryPeriod: 'hour',
});
const profiles = [nurse, chef, baker, actor];

function renderComparison(careers, routes) {
  return renderApp({
    url: `/compare?ids=${careers.map(({ id }) => id).join(',')}`,
    routes: { ...createCareerRoutes(profiles, profiles), ...routes },
  });
}

async function findComparedTitles() {
  const buttons = await screen.findAllByRole('button', { name: /, options$/ });
  return buttons.map(({ props }) => props.accessibilityLabel.replace(', options', ''));
}

describe('figures', () => {
  test('names a shared region once', async () => {
    await renderComparison([nurse, chef]);

    expect(screen.getByText('Median salary, United States')).toBeOnTheScreen();
    expect(screen.getByLabelText('Chef: $60,000')).toBeOnTheScreen();
  });

  test('names the region of each salary when they differ', async () => {
    await renderComparison([chef, baker]);

    expect(screen.getByLabelText('Chef: $60,000, in the US')).toBeOnTheScreen();
    expect(screen.getByLabelText('Baker: $36,000, in Ohio')).toBeOnTheScreen();
  });

  test('distinguishes an hourly salary from a yearly one', async () => {
    await renderComparison([chef, actor]);

    expect(screen.getByLabelText('Chef: $60,000, a year')).toBeOnTheScreen();
    expect(screen.getByLabelText('Actor: $29.05, an hour')).toBeOnTheScreen();
    expect(screen.getByText(/Hourly pay can’t be compared/)).toBeOnTheScreen();
  });

  test('marks only the education that the user has', async () => {
    await renderComparison([nurse, chef]);

    expect(screen.getByLabelText('Registered nurse: Bachelor’s, you have this')).toBeOnTheScreen();
    expect(screen.getByLabelText('Chef: Bachelor’s')).toBeOnTheScreen();
  });

  test('shows a stored fit instead of the offer to check it', async () => {
    await renderComparison([nurse, chef]);

    expect(screen.getByLabelText('Registered nurse: 82 out of 100, Strong')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Check my fit: Registered nurse')).toBeNull();
  });

  test('compares cached careers after an offline start', async () => {
    const { setOnline, restartApp } = await renderComparison([]);
    await setOnline(false);

    await restartApp(`/compare?ids=${nurse.id},${chef.id}`);

    expect(screen.getByLabelText('Chef: +5.6%')).toBeOnTheScreen();
  });

  test('keeps the known salaries when the profiles fail to load', async () => {
    await renderComparison([nurse, chef], {
      'GET /careers/{id}': () => createErrorResponse(500, 'internal_error'),
    });

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Chef: $60,000')).toBeOnTheScreen();
  });
});

describe('selection', () => {
  test('adds a suggestion to a single career', async () => {
    await renderComparison([nurse]);

    await pressButton('Add Chef');

    expect(await findComparedTitles()).toEqual([nurse.title, chef.title]);
  });

  test('adds a third career from the picker', async () => {
    await renderComparison([nurse, chef]);
    await pressButton('Add a career');

    await pressButton(/Baker/);

    expect(await findComparedTitles()).toEqual([nurse.title, chef.title, baker.title]);
  });

  test('offers no fourth career', async () => {
    await renderComparison([nurse, chef, baker]);

    expect(await findComparedTitles()).toHaveLength(3);
    expect(screen.queryByRole('button', { name: 'Add a career' })).toBeNull();
  });

  test('replaces a career in its column', async () => {
    await renderComparison([nurse, chef]);
    await pressButton('Registered nurse, options');
    await pressButton('Replace');

    await pressButton(/Baker/);

    expect(await findComparedTitles()).toEqual([baker.title, chef.title]);
  });

  test('asks for another career after one of two is removed', async () => {
    await renderComparison([nurse, chef]);
    await pressButton('Chef, options');

    await pressButton('Remove');

    expect(await findComparedTitles()).toEqual([nurse.title]);
    expect(screen.getByText('Add one more career')).toBeOnTheScreen();
  });

  test('omits an id that the server does not know', async () => {
    await renderComparison([nurse, { id: '99-9999.00' }, chef]);

    expect(await findComparedTitles()).toEqual([nurse.title, chef.title]);
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });
});

test.each([
  ['Check my fit: Chef', { intent: 'assess_fit', careerIds: [chef.id] }],
  ['Talk it through', { intent: 'compare_careers', careerIds: [nurse.id, chef.id] }],
])('"%s" sends its careers to a new conversation', async (name, expected) => {
  const { api } = await renderComparison([nurse, chef]);

  await pressButton(name);

  expect(api.getRequests('POST /conversations/{id}/messages')[0].body).toMatchObject(expected);
});

test.each([
  ['healthcare', 'healthcare'],
  ['hospitality', 'general'],
])(
  'talks through a healthcare and a %s career with the %s counselor',
  async (counselorId, expectedId) => {
    const careers = [
      { ...nurse, counselorId: 'healthcare' },
      { ...chef, counselorId },
    ];
    const { api } = await renderComparison(careers, {
      ...createCareerRoutes(careers, careers),
      'GET /counselors': () => buildPage([buildCounselor(), buildCounselor({ id: 'healthcare' })]),
    });

    await pressButton('Talk it through');

    expect(api.getRequests('POST /conversations')[0].body).toEqual({ counselorId: expectedId });
  },
);
