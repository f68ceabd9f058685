import { fireEvent, screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../../../dev/fakeApi/responses';
import { pressButton, runAction, typeText } from '../../../../test/actions';
import { buildMessage, buildPage, buildSavedCareer } from '../../../../test/fixtures';
import { buildTurn, LIST_ROUTE, renderConversation } from '../../../../test/renderConversation';

const createServerError = () => createErrorResponse(500, 'internal_error');

/** Opens a conversation with two pages and scrolls to its top. */
async function scrollToOlderPage(getOlderPage: () => unknown) {
  const firstPage = buildPage(buildTurn(), '7');
  await renderConversation({
    routes: { [LIST_ROUTE]: ({ query }) => (query.cursor === '7' ? getOlderPage() : firstPage) },
  });
  const nativeEvent = {
    contentOffset: { y: 0 },
    contentSize: { height: 2_000 },
    layoutMeasurement: { height: 600 },
  };
  await runAction(() => fireEvent.scroll(screen.getByText('What do nurses do?'), { nativeEvent }));
}

test('opens the counselor from the header', async () => {
  const { getPathname } = await renderConversation();

  await pressButton(/AI · Any career/);

  expect(getPathname()).toBe('/counselor/general');
});

test('sends a starter question from the greeting', async () => {
  const { getSentBodies } = await renderConversation();
  expect(screen.getByText('What’s on your mind?')).toBeOnTheScreen();

  await pressButton('Should I retrain?');

  expect(getSentBodies()).toMatchObject([{ text: 'Should I retrain?' }]);
});

test.each([
  ['Suggest careers for me', 'suggest_careers'],
  ['How do I advance?', 'advise_advancement'],
])('sends the chip "%s" with its intent', async (text, intent) => {
  const { getSentBodies } = await renderConversation();

  await pressButton(text);

  expect(getSentBodies()).toMatchObject([{ text, intent }]);
});

test('asks which career for "How well do I fit…"', async () => {
  const { getSentBodies } = await renderConversation({
    routes: { 'GET /saved-careers': () => buildPage([buildSavedCareer()]) },
  });

  await pressButton('How well do I fit…');
  await pressButton(/Registered nurse/);

  expect(getSentBodies()).toMatchObject([
    {
      text: 'How well do I fit Registered nurse?',
      intent: 'assess_fit',
      careerIds: ['29-1141.00'],
    },
  ]);
});

test('does not send whitespace', async () => {
  await renderConversation();

  await typeText('Message', ' \n ');

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('shows the counter from 1,800 characters', async () => {
  await renderConversation();
  await typeText('Message', 'a'.repeat(1_799));
  expect(screen.queryByText(/2,000/)).toBeNull();

  await typeText('Message', 'a'.repeat(1_800));

  expect(screen.getByText('1,800 / 2,000')).toBeOnTheScreen();
});

test('allows a message of exactly 2,000 characters', async () => {
  await renderConversation();

  await typeText('Message', 'a'.repeat(2_000));

  expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();
});

test('keeps a longer paste and blocks sending it', async () => {
  await renderConversation();

  await typeText('Message', 'a'.repeat(2_001));

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('a'.repeat(2_001));
  expect(screen.getByRole('alert')).toHaveTextContent('Too long to send');
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('loads older messages near the top', async () => {
  await scrollToOlderPage(() => buildPage([buildMessage({ text: 'An older question' })]));

  expect(screen.getByText('An older question')).toBeOnTheScreen();
});

test('retries a page of older messages that failed', async () => {
  const getOlderPage = jest.fn(() => buildPage([buildMessage({ text: 'An older question' })]));
  await scrollToOlderPage(getOlderPage.mockImplementationOnce(createServerError));

  await pressButton('Load earlier messages');

  expect(screen.getByText('An older question')).toBeOnTheScreen();
});

test('retries a first page that failed', async () => {
  const listMessages = jest
    .fn(() => buildPage(buildTurn()))
    .mockImplementationOnce(createServerError);
  await renderConversation({ routes: { [LIST_ROUTE]: listMessages } });

  await pressButton('Retry');

  expect(screen.getByText('They care for patients.')).toBeOnTheScreen();
});

test('shows the not-found screen for a deleted conversation', async () => {
  await renderConversation({
    routes: { [LIST_ROUTE]: () => createErrorResponse(404, 'not_found') },
  });

  expect(screen.getByRole('heading', { name: 'We can’t find that page' })).toBeOnTheScreen();
});
