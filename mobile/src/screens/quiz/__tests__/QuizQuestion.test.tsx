import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../../../../test/actions';
import { advanceTime } from '../../../../test/device';
import { rateActivities } from '../../../../test/quiz';
import { renderApp } from '../../../../test/renderApp';

test('advances after one tap', async () => {
  await renderApp({ url: '/quiz' });

  await rateActivities('Like it');

  expect(screen.getByText('2 of 30')).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { checked: true })).toBeNull();
});

test('counts a double tap as one answer', async () => {
  await renderApp({ url: '/quiz' });

  fireEvent.press(screen.getByRole('radio', { name: 'Like it' }));
  await advanceTime(100);
  await rateActivities('Like it');

  expect(screen.getByText('2 of 30')).toBeOnTheScreen();
});

test.each([
  ['Back', () => pressButton('Back')],
  ['the hardware back button', (app) => app.pressBackButton()],
])('%s shows the previous activity with its rating', async (_, goBack) => {
  const app = await renderApp({ url: '/quiz' });
  await rateActivities('Rather not');

  await goBack(app);

  expect(screen.getByText('1 of 30')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Rather not' })).toBeChecked();
});

test('changing an earlier rating keeps the later ones', async () => {
  await renderApp({ url: '/quiz' });
  await rateActivities('Love it', 2);
  await pressButton('Back');
  await pressButton('Back');

  await rateActivities('No way');

  expect(screen.getByRole('radio', { name: 'Love it' })).toBeChecked();
});

test('resumes after a restart', async () => {
  const { restartApp } = await renderApp({ url: '/quiz' });
  await rateActivities('Like it', 8);

  await restartApp();

  expect(screen.getByText('9 of 30')).toBeOnTheScreen();
});

test('"Finish later" returns to Profile, which shows the progress', async () => {
  await renderApp({ url: '/profile' });
  await pressButton(/Interest quiz/);
  await rateActivities('Like it', 3);

  await pressButton('Finish later');

  expect(screen.getByRole('button', { name: /3 of 30 answered/ })).toBeOnTheScreen();
});
