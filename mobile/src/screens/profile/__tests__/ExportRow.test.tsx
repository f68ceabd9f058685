import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { createErrorResponse } from '../../../../dev/fakeApi/responses';
import { pressButton } from '../../../../test/actions';
import { buildAccountExport, buildConversation, buildMessage } from '../../../../test/fixtures';
import { renderApp } from '../../../../test/renderApp';

const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

function renderProfile(response: unknown = buildAccountExport()) {
  return renderApp({ url: '/profile', routes: { 'GET /account/export': () => response } });
}

test('shares the export as text', async () => {
  await renderProfile();

  await pressButton('Export my data');

  expect(share.mock.lastCall[0].message).toContain('Email: sam@example.com');
});

test('offers a long export in parts', async () => {
  const messages = Array.from({ length: 60 }, () => buildMessage({ text: 'a'.repeat(2_000) }));
  await renderProfile(
    buildAccountExport({ conversations: [{ ...buildConversation(), messages }] }),
  );
  await pressButton('Export my data');

  await pressButton('Share part 2');

  expect(share).toHaveBeenCalledTimes(1);
  expect(share.mock.lastCall[0].message).toContain('REPLIES YOU REPORTED');
});

test('shows a failed request', async () => {
  await renderProfile(createErrorResponse(503, 'server_busy'));

  await pressButton('Export my data');

  expect(screen.getByText(/Couldn’t export\. Metier is busy/)).toBeOnTheScreen();
});

test('shows a failure of the share sheet', async () => {
  await renderProfile();
  share.mockRejectedValueOnce(new Error('Failed to open share dialog'));

  await pressButton('Export my data');

  expect(screen.getByText(/Couldn’t export/)).toBeOnTheScreen();
});
