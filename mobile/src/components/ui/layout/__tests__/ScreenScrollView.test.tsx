import { screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { runAction } from '../../../../../test/actions';
import { createDeferred } from '../../../../../test/createDeferred';
import { renderApp } from '../../../../../test/renderApp';
import { ScreenScrollView } from '../ScreenScrollView';

function getRefreshProps() {
  return screen.root.findByType(RefreshControl).props;
}

async function startRefresh(options) {
  const refresh = createDeferred();
  await renderApp({ ...options, element: <ScreenScrollView onRefresh={() => refresh.promise} /> });
  await runAction(getRefreshProps().onRefresh);
  return refresh;
}

test('shows the refresh spinner until onRefresh settles', async () => {
  const refresh = await startRefresh();
  expect(getRefreshProps().refreshing).toBe(true);

  await runAction(refresh.resolve);

  expect(getRefreshProps().refreshing).toBe(false);
});

test('starts no refresh while offline', async () => {
  await startRefresh({ isOnline: false });

  expect(getRefreshProps().refreshing).toBe(false);
});
