import { screen } from '@testing-library/react-native';
import { pressButton, typeText } from '../../../../test/actions';
import { renderApp, TEST_PASSWORD } from '../../../../test/renderApp';

async function fillForm(currentPassword: string) {
  const app = await renderApp({ url: '/account' });
  await pressButton('Change password');
  await typeText('Current password', currentPassword);
  await typeText('New password', 'another-password');
  return app;
}

test('changes the password and returns to Account', async () => {
  const { api, getPathname } = await fillForm(TEST_PASSWORD);

  await pressButton('Save');

  expect(api.getRequests('PUT /account/password')[0].body).toEqual({
    currentPassword: TEST_PASSWORD,
    newPassword: 'another-password',
  });
  expect(getPathname()).toBe('/account');
});

test('keeps the new password when the current one is incorrect', async () => {
  await fillForm('incorrect');

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('That isn’t your current password.');
  expect(screen.getByLabelText('New password')).toHaveDisplayValue('another-password');
});
