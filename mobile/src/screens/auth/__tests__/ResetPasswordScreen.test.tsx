import { screen } from '@testing-library/react-native';
import { RESET_CODE } from '../../../../dev/fakeApi/accounts';
import { createErrorResponse } from '../../../../dev/fakeApi/responses';
import { pressButton, typeText } from '../../../../test/actions';
import { renderApp } from '../../../../test/renderApp';

const NEW_PASSWORD = 'new-password';

async function requestCode(routes) {
  const app = await renderApp({ isSignedIn: false, routes });
  await pressButton('Forgot password?');
  await typeText('Email', app.account.email);
  await pressButton('Send code');
  return app;
}

async function submitCode(code) {
  await typeText('Code', code);
  await typeText('New password', NEW_PASSWORD);
  await pressButton('Reset password');
}

test('signs in with the emailed code and a new password', async () => {
  const { getPathname } = await requestCode();

  await submitCode(RESET_CODE);

  expect(getPathname()).toBe('/');
});

test('keeps the new password when the code is wrong', async () => {
  await requestCode();

  await submitCode('000000');

  expect(screen.getByRole('alert')).toHaveTextContent('That code is wrong or has expired.');
  expect(screen.getByLabelText('New password')).toHaveDisplayValue(NEW_PASSWORD);
});

test('sends another code on request', async () => {
  const { api } = await requestCode();

  await pressButton('Send a new code');

  expect(api.getRequests('POST /auth/password-reset')).toHaveLength(2);
});

test('returns to the typed email from the code step', async () => {
  const { account, pressBackButton } = await requestCode();

  await pressBackButton();

  expect(screen.getByLabelText('Email')).toHaveDisplayValue(account.email);
});

test('says when password reset is unavailable', async () => {
  await requestCode({
    'POST /auth/password-reset': () => createErrorResponse(503, 'password_reset_unavailable'),
  });

  expect(screen.getByRole('alert')).toHaveTextContent(/Password reset isn’t available/);
});
