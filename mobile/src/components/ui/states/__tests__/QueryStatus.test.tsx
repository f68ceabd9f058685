import { screen } from '@testing-library/react-native';
import { ListRow, QueryStatus, ScreenList } from '../..';
import { createErrorResponse } from '../../../../../dev/fakeApi/responses';
import { pressButton } from '../../../../../test/actions';
import { createDeferred } from '../../../../../test/createDeferred';
import { buildPage, buildPlan } from '../../../../../test/fixtures';
import { renderApp } from '../../../../../test/renderApp';
import { usePlans } from '../../../../queries/plans';

const plan = buildPlan();
const SUCCESS_ROUTES = { 'GET /plans': () => buildPage([plan]) };
const ERROR_ROUTES = { 'GET /plans': () => createErrorResponse(500, 'internal_error') };

function PlanList() {
  const plansQuery = usePlans();
  return (
    <ScreenList
      data={plansQuery.data}
      ListHeaderComponent={<QueryStatus query={plansQuery} subject="your plans" />}
      renderItem={({ item }) => <ListRow title={item.title} />}
    />
  );
}

test('shows a skeleton while the first request is pending', async () => {
  await renderApp({
    element: <PlanList />,
    routes: { 'GET /plans': () => createDeferred().promise },
  });

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('replaces the error with content after Retry', async () => {
  const { api } = await renderApp({ element: <PlanList />, routes: ERROR_ROUTES });
  api.setRoutes(SUCCESS_ROUTES);

  await pressButton('Retry');

  expect(screen.getByText(plan.title)).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).toBeNull();
});

test('shows cached content beside a refetch error', async () => {
  const { api, restartApp } = await renderApp({ element: <PlanList />, routes: SUCCESS_ROUTES });
  api.setRoutes(ERROR_ROUTES);

  await restartApp();

  expect(screen.getByText('Couldn’t refresh your plans')).toBeOnTheScreen();
  expect(screen.getByText(plan.title)).toBeOnTheScreen();
});

test('explains missing content while offline', async () => {
  await renderApp({ element: <PlanList />, isOnline: false });

  expect(screen.getByText('Not available offline')).toBeOnTheScreen();
});
