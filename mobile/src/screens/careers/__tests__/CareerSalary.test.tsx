import { screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../../../dev/fakeApi/responses';
import { pressButton, pressControl } from '../../../../test/actions';
import { createCareerRoutes } from '../../../../test/careerRoutes';
import { createDeferred } from '../../../../test/createDeferred';
import { buildCareerProfile } from '../../../../test/fixtures';
import { renderApp } from '../../../../test/renderApp';

const availableRegions = ['US-OH', 'US-TX'];
const ohioProfile = buildCareerProfile({
  availableRegions,
  region: 'US-OH',
  requestedRegion: 'US-OH',
  salaryMedian: 82_510,
});
const texasProfile = buildCareerProfile({
  availableRegions,
  region: 'US-TX',
  requestedRegion: 'US-TX',
  salaryMedian: 91_000,
});

function renderCareer(profile) {
  return renderApp({ url: `/career/${profile.id}`, routes: createCareerRoutes([profile]) });
}

async function selectTexas(getTexasResponse) {
  const { api } = await renderCareer(ohioProfile);
  api.setRoutes({
    'GET /careers/{id}': ({ query }) =>
      query.region === 'US-TX' ? getTexasResponse() : ohioProfile,
  });
  await pressButton('Ohio, change state');
  await pressControl('radio', 'Texas');
}

test('shows the figures of the selected state', async () => {
  await selectTexas(() => texasProfile);

  expect(await screen.findByText('$91,000')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Texas, change state' })).toBeOnTheScreen();
});

test('keeps the figures and the name of their state while another state loads', async () => {
  await selectTexas(() => createDeferred().promise);

  expect(await screen.findByText('Loading salaries for Texas…')).toBeOnTheScreen();
  expect(screen.getByText('$82,510')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Ohio, change state' })).toBeOnTheScreen();
});

test('keeps the figures when another state fails to load', async () => {
  await selectTexas(() => createErrorResponse(500, 'internal_error'));

  expect(await screen.findByText('Couldn’t load salaries for Texas')).toBeOnTheScreen();
  expect(screen.getByText('$82,510')).toBeOnTheScreen();
});

test('names the region without a picker when no state has figures', async () => {
  await renderCareer(buildCareerProfile());

  expect(screen.getByText('United States')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /change state/ })).toBeNull();
});

test('warns about figures that are over 12 months old', async () => {
  await renderCareer(buildCareerProfile({ dataAsOf: '2020-05-15' }));

  expect(screen.getByText('Figures may be outdated')).toBeOnTheScreen();
});

test('does not warn about current figures', async () => {
  await renderCareer(buildCareerProfile({ dataAsOf: new Date().toISOString().slice(0, 10) }));

  expect(screen.getByText(/As of/)).toBeOnTheScreen();
  expect(screen.queryByText('Figures may be outdated')).toBeNull();
});
