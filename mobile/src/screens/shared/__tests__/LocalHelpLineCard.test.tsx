import { screen } from '@testing-library/react-native';
import { useLocales } from 'expo-localization';
import { Linking } from 'react-native';
import { pressButton, pressControl } from '../../../../test/actions';
import { renderApp } from '../../../../test/renderApp';
import { LocalHelpLineCard } from '../LocalHelpLineCard';

jest.mock('expo-localization');

function renderCard({ accountRegion = null, deviceRegion = 'US' } = {}) {
  jest.mocked(useLocales).mockReturnValue([{ regionCode: deviceRegion }]);
  jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  return renderApp({ element: <LocalHelpLineCard />, account: { region: accountRegion } });
}

describe.each([
  ['US-OH', 'tel:988', 'sms:988', '911'],
  ['CA', 'tel:988', 'sms:988', '911'],
  ['GB', 'tel:116123', 'sms:85258', '999'],
  ['IE', 'tel:116123', 'sms:50808', '112'],
  ['AU', 'tel:131114', 'sms:0477131114', '000'],
  ['NZ', 'tel:1737', 'sms:1737', '111'],
])('in region %s', (accountRegion, callUrl, textUrl, emergencyNumber) => {
  test(`opens ${callUrl} and ${textUrl}`, async () => {
    await renderCard({ accountRegion });

    await pressButton(/^Call /);
    await pressButton(/^Text /);

    expect(jest.mocked(Linking.openURL).mock.calls).toEqual([[callUrl], [textUrl]]);
  });

  test(`shows the emergency number ${emergencyNumber}`, async () => {
    await renderCard({ accountRegion });

    expect(screen.getByText(emergencyNumber)).toBeOnTheScreen();
  });
});

test('uses the region of the device when the account has none', async () => {
  await renderCard({ deviceRegion: 'AU' });

  expect(screen.getByRole('button', { name: 'Call 13 11 14' })).toBeOnTheScreen();
});

test.each([{ accountRegion: 'DE' }, { deviceRegion: null }])(
  'opens the international directory for %j',
  async (regions) => {
    await renderCard(regions);

    await pressButton('Find a help line');

    expect(Linking.openURL).toHaveBeenCalledWith('https://findahelpline.com');
  },
);

test('links to the international directory from a national card', async () => {
  await renderCard();

  await pressControl('link', 'findahelpline.com');

  expect(Linking.openURL).toHaveBeenCalledWith('https://findahelpline.com');
});

test('shows the number to dial when the device cannot call', async () => {
  await renderCard();
  jest.mocked(Linking.openURL).mockRejectedValue(new Error('No handler for tel:988'));

  await pressButton('Call 988');

  expect(screen.getByRole('alert')).toHaveTextContent(/dial 988 from any phone/);
});

test('uses the region of the account after a cold start offline', async () => {
  const { setOnline, restartApp } = await renderCard({ accountRegion: 'GB' });
  await setOnline(false);

  await restartApp();

  expect(screen.getByRole('button', { name: 'Call 116 123' })).toBeEnabled();
});
