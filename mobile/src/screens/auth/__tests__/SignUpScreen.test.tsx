import { screen } from '@testing-library/react-native';
import { pressButton, pressControl, typeText } from '../../../../test/actions';
import { renderApp, TEST_PASSWORD } from '../../../../test/renderApp';

const EMAIL = 'new+jobs@example.com';

async function fillForm(options) {
  const app = await renderApp({ isSignedIn: false, ...options });
  await typeText('Email', EMAIL);
  await pressButton('Create an account');
  await typeText('Password', TEST_PASSWORD);
  return app;
}

async function agreeAndSubmit() {
  await pressControl('checkbox', /13 or older.*AI model service/);
  await pressButton('Create account');
}

test('opens onboarding for a new account', async () => {
  const { getPathname } = await fillForm();

  await agreeAndSubmit();

  expect(getPathname()).toBe('/onboarding');
});

test('sends the email that was typed on Sign-in', async () => {
  const { api } = await fillForm();

  await agreeAndSubmit();

  expect(api.getRequests('POST /auth/signup')[0].body).toEqual({
    email: EMAIL,
    password: TEST_PASSWORD,
  });
});

test('creates no account without the agreement', async () => {
  const { api } = await fillForm();

  await pressButton('Create account');

  expect(screen.getByRole('alert')).toHaveTextContent(/Confirm your age/);
  expect(api.getRequests('POST /auth/signup')).toEqual([]);
});

test('says when the email already has an account', async () => {
  await fillForm({ account: { email: EMAIL } });

  await agreeAndSubmit();

  expect(screen.getByRole('alert')).toHaveTextContent('An account with this email already exists.');
});

test('keeps the form after a visit to Privacy', async () => {
  await fillForm();
  await pressControl('link', /privacy/);
  expect(screen.getByText(/isn’t allowed to train on them/)).toBeOnTheScreen();

  await pressButton('Back');

  expect(screen.getByLabelText('Password')).toHaveDisplayValue(TEST_PASSWORD);
});
