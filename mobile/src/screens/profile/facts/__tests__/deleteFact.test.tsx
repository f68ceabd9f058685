import { screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../../../../dev/fakeApi/responses';
import { pressButton, pressControl } from '../../../../../test/actions';
import { buildFact, createId } from '../../../../../test/fixtures';
import { createMemoryRoutes } from '../../../../../test/memoryRoutes';
import { renderApp } from '../../../../../test/renderApp';

const sourceMessageId = createId();
const FACTS = [
  buildFact({ text: 'design' }),
  buildFact({ text: 'loves hiking', source: 'chat', sourceMessageId }),
  buildFact({ text: 'loves chess', source: 'chat', sourceMessageId }),
];

function renderProfile(routes = {}) {
  return renderApp({ url: '/profile', routes: { ...createMemoryRoutes(FACTS), ...routes } });
}

async function openConfirmation(name: RegExp) {
  await pressButton(name);
  await pressButton('Delete');
}

test('deletes only the fact by default', async () => {
  await renderProfile();
  await openConfirmation(/loves hiking/);

  await pressButton('Delete');

  expect(screen.queryByText('loves hiking')).toBeNull();
  expect(screen.getByText('loves chess')).toBeOnTheScreen();
});

test('deletes the source message on request', async () => {
  const { api } = await renderProfile();
  await openConfirmation(/loves hiking/);
  await pressControl('checkbox', /Delete that message too/);

  await pressButton('Delete');

  expect(api.getRequests('DELETE /messages/{id}')[0].params).toEqual({ id: sourceMessageId });
});

test('names the other facts of the source message', async () => {
  await renderProfile();

  await openConfirmation(/loves hiking/);

  expect(screen.getByRole('checkbox')).toHaveTextContent(/also forgets “loves chess”\./);
});

test('does not carry the message option over to the next fact', async () => {
  await renderProfile();
  await openConfirmation(/loves hiking/);
  await pressControl('checkbox', /Delete that message too/);
  await pressButton('Cancel');

  await openConfirmation(/loves chess/);

  expect(screen.getByRole('checkbox')).not.toBeChecked();
});

test('has no message option for a fact from onboarding', async () => {
  await renderProfile();

  await openConfirmation(/design/);

  expect(screen.getByText(/Metier will forget “design”/)).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox')).toBeNull();
});

test('shows a failed deletion in the confirmation', async () => {
  await renderProfile({ 'DELETE /memory/{id}': () => createErrorResponse(500, 'internal_error') });
  await openConfirmation(/design/);

  await pressButton('Delete');

  expect(screen.getByRole('alert')).toHaveTextContent(/went wrong on our side/);
});
