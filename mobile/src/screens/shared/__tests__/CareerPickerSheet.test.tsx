import { screen } from '@testing-library/react-native';
import { pressButton, runAction, typeText } from '../../../../test/actions';
import { createDeferred } from '../../../../test/createDeferred';
import { advanceTime } from '../../../../test/device';
import {
  buildCareerSummary,
  buildPage,
  buildRecommendationList,
  buildSavedCareer,
} from '../../../../test/fixtures';
import { renderApp } from '../../../../test/renderApp';
import { CareerPickerSheet } from '../CareerPickerSheet';

const nurse = buildCareerSummary();
const electrician = buildCareerSummary({ id: '47-2111.00', title: 'Electrician' });
const pilot = buildCareerSummary({ id: '53-2011.00', title: 'Airline pilot' });

function renderPicker(props, listCareers = () => buildPage([pilot])) {
  return renderApp({
    account: { currentCareer: nurse },
    routes: {
      'GET /saved-careers': () => buildPage([nurse, electrician].map(buildSavedCareer)),
      'GET /careers': listCareers,
    },
    element: <CareerPickerSheet isOpen title="Which career?" onClose={jest.fn()} {...props} />,
  });
}

async function searchCareers(text) {
  await typeText('Search careers', text);
  await advanceTime(200);
  await advanceTime(200);
}

test('lists the current role once, then the other saved careers', async () => {
  await renderPicker();

  const rows = await screen.findAllByText(/Registered nurse|Electrician/);

  expect(rows.map((row) => row.props.children)).toEqual([nurse.title, electrician.title]);
});

test('lists the recommended careers that are not listed above', async () => {
  const items = [nurse, pilot].map((career) => ({ career, reasons: [] }));
  await renderApp({
    account: { currentCareer: nurse },
    routes: { 'GET /recommendations': () => buildRecommendationList({ items }) },
    element: <CareerPickerSheet isOpen title="Which career?" onClose={jest.fn()} />,
  });
  await screen.findByText('For you');

  const rows = screen.getAllByText(/Registered nurse|Airline pilot/);

  expect(rows.map((row) => row.props.children)).toEqual([nurse.title, pilot.title]);
});

test('omits excluded careers', async () => {
  await renderPicker({ excludedCareerIds: [nurse.id] });

  expect(await screen.findByText(electrician.title)).toBeOnTheScreen();
  expect(screen.queryByText(nurse.title)).toBeNull();
});

test('selects a search result', async () => {
  const onSelect = jest.fn();
  await renderPicker({ onSelect });
  await searchCareers('pi');

  await pressButton(/Airline pilot/);

  expect(onSelect).toHaveBeenCalledWith(pilot);
});

test('does not search for one character', async () => {
  const { api } = await renderPicker();

  await searchCareers(' p ');

  expect(api.getRequests('GET /careers')).toEqual([]);
});

test('ignores a slow response to an earlier search', async () => {
  const slowResponse = createDeferred();
  await renderPicker({}, ({ query }) =>
    query.query === 'el' ? slowResponse.promise : buildPage([pilot]),
  );
  await searchCareers('el');
  await searchCareers('pi');

  await runAction(() => slowResponse.resolve(buildPage([electrician])));

  expect(screen.getByText(pilot.title)).toBeOnTheScreen();
  expect(screen.queryByText(electrician.title)).toBeNull();
});

test('searches cached careers by title while offline', async () => {
  const { setOnline } = await renderPicker();
  await setOnline(false);

  await searchCareers('ELEC');

  expect(screen.getByText(electrician.title)).toBeOnTheScreen();
  expect(screen.queryByText(nurse.title)).toBeNull();
});
