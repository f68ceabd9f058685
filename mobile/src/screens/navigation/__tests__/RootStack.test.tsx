import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { pressButton, pressControl } from '../../../../test/actions';
import { renderApp } from '../../../../test/renderApp';
import { Text } from '../../../components/ui';

const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const STATES = {
  'signed out': { isSignedIn: false },
  onboarding: { account: { onboardingDone: false } },
  'signed in': {},
};

test.each([
  ['signed out', '/', '/sign-in'],
  ['signed out', '/career/29-1141.00', '/sign-in'],
  ['signed out', '/quiz', '/sign-in'],
  ['signed out', '/privacy', '/privacy'],
  ['onboarding', '/', '/onboarding'],
  ['onboarding', '/quiz', '/quiz'],
  ['onboarding', '/privacy', '/privacy'],
  ['signed in', '/sign-in', '/'],
  ['signed in', '/onboarding', '/'],
  ['signed in', '/about-you', '/about-you'],
])('while %s, %s opens %s', async (state, url, expectedPathname) => {
  const { getPathname } = await renderApp({ ...STATES[state], url });

  expect(getPathname()).toBe(expectedPathname);
});

test.each([
  ['signed out', '/sign-in'],
  ['onboarding', '/onboarding'],
  ['signed in', '/'],
])('while %s, Back without history opens %s', async (state, expectedPathname) => {
  const { getPathname } = await renderApp({ ...STATES[state], url: '/privacy' });

  await pressButton('Back');

  expect(getPathname()).toBe(expectedPathname);
});

test('leaves onboarding once the account has completed it', async () => {
  const { api, account, restartApp, getPathname } = await renderApp(STATES.onboarding);
  api.setRoutes({ 'GET /account': () => ({ ...account, onboardingDone: true }) });

  await restartApp('/onboarding');

  expect(getPathname()).toBe('/');
});

test('switches tabs', async () => {
  const { getPathname } = await renderApp();

  await pressControl(TAB_ROLE, 'Counselors');

  expect(getPathname()).toBe('/counselors');
  expect(screen.getByRole(TAB_ROLE, { selected: true })).toHaveAccessibleName('Counselors');
});

test('shows the not-found screen for an unknown route', async () => {
  await renderApp({ url: '/unknown' });

  expect(screen.getByRole('heading', { name: 'We can’t find that page' })).toBeOnTheScreen();
});

test('recovers from a render error', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const getContent = jest.fn(() => {
    throw new Error('render failed');
  });
  function Content() {
    return <Text>{getContent()}</Text>;
  }
  await renderApp({ element: <Content /> });
  getContent.mockReturnValue('Recovered');

  await pressButton('Try again');

  expect(await screen.findByText('Recovered')).toBeOnTheScreen();
  consoleError.mockRestore();
});
