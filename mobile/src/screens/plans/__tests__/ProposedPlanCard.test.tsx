import { screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../../../dev/fakeApi/responses';
import { pressButton } from '../../../../test/actions';
import {
  buildConversation,
  buildMessage,
  buildPage,
  buildPlan,
  buildPlanDraft,
} from '../../../../test/fixtures';
import { renderApp } from '../../../../test/renderApp';

const draft = buildPlanDraft();
const conversation = buildConversation({ title: 'Nursing' });
const reply = buildMessage({ conversationId: conversation.id, role: 'assistant', plan: draft });
const savedPlan = buildPlan({ sourceMessageId: reply.id });

async function openReply(initialPlans = []) {
  const plans = [...initialPlans];
  const app = await renderApp({
    routes: {
      'GET /conversations': () => buildPage([conversation]),
      'GET /conversations/{id}': () => conversation,
      'GET /conversations/{id}/messages': () => buildPage([reply]),
      'GET /plans': () => buildPage(plans),
      'POST /plans': () => {
        plans.unshift(savedPlan);
        return savedPlan;
      },
    },
  });
  await pressButton(/^Nursing,/);
  return app;
}

async function exceedPlanLimit() {
  const app = await openReply();
  app.api.setRoutes({ 'POST /plans': () => createErrorResponse(409, 'plan_limit_reached') });
  await pressButton('Save plan');
  return app;
}

test('shows the steps without saving them', async () => {
  const { api } = await openReply();

  expect(await screen.findByText(draft.steps[0].text)).toBeOnTheScreen();
  expect(api.getRequests('POST /plans')).toEqual([]);
});

test('saves the plan with its counselor and source message', async () => {
  const { api } = await openReply();

  await pressButton('Save plan');

  expect(api.getRequests('POST /plans')).toMatchObject([
    { body: { ...draft, counselorId: 'general', sourceMessageId: reply.id } },
  ]);
});

test('opens the plan after it is saved', async () => {
  const { getPathname } = await openReply([buildPlan()]);
  await pressButton('Save plan');

  await pressButton('Open plan');

  expect(getPathname()).toBe(`/plan/${savedPlan.id}`);
});

test('offers Open instead of Save for a plan that was saved earlier', async () => {
  await openReply([savedPlan]);

  expect(await screen.findByRole('button', { name: 'Open plan' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save plan' })).toBeNull();
});

test('explains the plan limit', async () => {
  await exceedPlanLimit();

  expect(screen.getByRole('alert')).toHaveTextContent(/You can keep up to 10 plans/);
});

test('opens Profile from the plan limit message', async () => {
  const { getPathname } = await exceedPlanLimit();

  await pressButton('See plans');

  expect(getPathname()).toBe('/profile');
});

test('opens Profile from the plan limit message after leaving the conversation', async () => {
  const { getPathname } = await exceedPlanLimit();
  await pressButton('Back');

  await pressButton('See plans');

  expect(getPathname()).toBe('/profile');
});

test('disables Save offline', async () => {
  const { setOnline } = await openReply();

  await setOnline(false);

  expect(await screen.findByRole('button', { name: 'Save plan' })).toBeDisabled();
});
