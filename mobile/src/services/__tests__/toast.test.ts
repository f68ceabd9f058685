import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { pressButton, runAction } from '../../../test/actions';
import { advanceTime } from '../../../test/device';
import { renderApp } from '../../../test/renderApp';
import { showToast } from '../toast';

async function renderToast(action) {
  await renderApp();
  await runAction(() => showToast({ message: 'Saved', action }));
}

test.each([
  ['without an action', 4_000, undefined],
  ['with an action', 8_000, { label: 'Undo', onPress: jest.fn() }],
])('a toast %s lasts %i ms', async (_, durationMs, action) => {
  await renderToast(action);
  await advanceTime(durationMs - 500);
  expect(screen.getByText('Saved')).toBeOnTheScreen();

  await advanceTime(500);

  expect(screen.queryByText('Saved')).toBeNull();
});

test('runs the action when its button is pressed', async () => {
  const onPress = jest.fn();
  await renderToast({ label: 'Undo', onPress });

  await pressButton('Undo');

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('hides when its button is pressed', async () => {
  await renderToast({ label: 'Undo', onPress: jest.fn() });

  await pressButton('Undo');

  expect(screen.queryByText('Saved')).toBeNull();
});

test('announces the message to screen readers', async () => {
  await renderToast();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Saved');
});
