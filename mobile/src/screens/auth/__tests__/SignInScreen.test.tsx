import { screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../../../dev/fakeApi/responses';
import { pressButton, typeText } from '../../../../test/actions';
import { advanceTime } from '../../../../test/device';
import { renderApp, TEST_PASSWORD } from '../../../../test/renderApp';

async function submitCredentials(email, password) {
  await typeText('Email', email);
  await typeText('Password', password);
  await pressButton('Sign in');
}

test('opens the Chat tab after signing in', async () => {
  const { account } = await renderApp({ isSignedIn: false });

  await submitCredentials(account.email, TEST_PASSWORD);

  expect(await screen.findByLabelText('Chat')).toBeSelected();
});

test('keeps the typed email when the password is wrong', async () => {
  const { account } = await renderApp({ isSignedIn: false });

  await submitCredentials(account.email, 'wrong-password');

  expect(screen.getByRole('alert')).toHaveTextContent('That email and password don’t match.');
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(account.email);
});

test('sends no request while a field is empty', async () => {
  const { api } = await renderApp({ isSignedIn: false });

  await pressButton('Sign in');

  expect(screen.getByText('Enter your email.')).toBeOnTheScreen();
  expect(api.getRequests('POST /auth/signin')).toEqual([]);
});

test('attaches a field error from the server to its field', async () => {
  const fieldErrors = { email: 'Enter a valid email address.' };
  await renderApp({
    isSignedIn: false,
    routes: {
      'POST /auth/signin': () => createErrorResponse(400, 'validation_failed', fieldErrors),
    },
  });

  await submitCredentials('sam', TEST_PASSWORD);

  expect(screen.getByText(fieldErrors.email)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveProp('accessibilityHint', fieldErrors.email);
});

test('allows another attempt after the request times out', async () => {
  const { account } = await renderApp({
    isSignedIn: false,
    routes: { 'POST /auth/signin': () => new Promise(() => {}) },
  });
  await submitCredentials(account.email, TEST_PASSWORD);
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeBusy();

  await advanceTime(15_000);

  expect(screen.getByRole('alert')).toHaveTextContent(/took too long/);
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeEnabled();
});

test('disables sign-in while offline', async () => {
  await renderApp({ isSignedIn: false, isOnline: false });

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
});

test('reveals the password on request', async () => {
  await renderApp({ isSignedIn: false });
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

  await pressButton('Show password');

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});
