import { screen } from '@testing-library/react-native';
import { pressButton, typeText } from '../../../../test/actions';
import { renderApp, TEST_PASSWORD } from '../../../../test/renderApp';

async function openAccount() {
  const app = await renderApp({ url: '/profile', account: { displayName: 'Sam' } });
  await pressButton(/^Account/);
  return { ...app, getBodies: () => app.api.getRequests('PATCH /account').map(({ body }) => body) };
}

test('shows a saved name on Profile', async () => {
  await openAccount();
  await typeText('Name', ' Alex ');

  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Account: Alex, sam@example.com' })).toBeOnTheScreen();
});

test('removes the name when the field is blank', async () => {
  const { getBodies } = await openAccount();
  await typeText('Name', ' ');

  await pressButton('Save');

  expect(getBodies()).toEqual([{ displayName: null }]);
});

test('changes the email with the current password', async () => {
  await openAccount();
  await typeText('Contact email', 'new@example.com');
  await typeText('Current password', TEST_PASSWORD);

  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Account: Sam, new@example.com' })).toBeOnTheScreen();
});

test.each([
  ['', 'Enter your password.'],
  ['incorrect', 'That isn’t your current password.'],
])('rejects an email change with the password "%s"', async (password, expectedMessage) => {
  await openAccount();
  await typeText('Contact email', 'new@example.com');
  await typeText('Current password', password);

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test('needs no password once the email is changed back', async () => {
  const { getBodies } = await openAccount();
  await typeText('Contact email', 'new@example.com');
  await pressButton('Save');
  await typeText('Contact email', 'Sam@Example.com ');

  await pressButton('Save');

  expect(getBodies()).toEqual([{ displayName: 'Sam' }]);
});

test('asks before Back discards an edit', async () => {
  await openAccount();
  await typeText('Name', 'Alex');

  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Save your changes?' })).toBeOnTheScreen();
});
