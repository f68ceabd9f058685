import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../../test/actions';
import { createDeferred } from '../../../../test/createDeferred';
import {
  buildCareerSummary,
  buildFitBreakdown,
  buildPlanDraft,
  buildSuggestion,
} from '../../../../test/fixtures';
import { buildTurn, renderConversation } from '../../../../test/renderConversation';

const NURSE_ID = buildCareerSummary().id;
const FIT_REPLY = { suggestions: [buildSuggestion({ breakdown: buildFitBreakdown() })] };

function renderReply(replyFields, options = {}) {
  return renderConversation({ messages: buildTurn(replyFields), ...options });
}

test('shows the score, figures and broken limits of a suggestion', async () => {
  const suggestion = buildSuggestion({
    isFirstGuess: true,
    career: buildCareerSummary({ region: 'US-OH' }),
    brokenLimits: [{ name: 'minSalary', description: 'Below your minimum.' }],
  });

  await renderReply({ suggestions: [suggestion] });

  expect(screen.getByLabelText('Fit score 86 out of 100, Strong')).toBeOnTheScreen();
  for (const text of [/First guess/, '$98K median (OH)', 'Growing', 'Bachelor’s', /Below your/]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('opens the career of a suggestion', async () => {
  const { getPathname } = await renderReply({ suggestions: [buildSuggestion()] });

  await pressButton(/You like helping people/);

  expect(getPathname()).toBe(`/career/${NURSE_ID}`);
});

test('opens a search for a suggestion outside the catalog', async () => {
  const suggestion = buildSuggestion({ careerId: null, career: null, title: 'R&D chef' });
  const { getPathname } = await renderReply({ suggestions: [suggestion] });

  await pressButton(/R&D chef/);

  expect(getPathname()).toBe('/careers');
  expect(screen.getByDisplayValue('R&D chef')).toBeOnTheScreen();
});

test('saves a suggested career', async () => {
  const routes = { 'PUT /saved-careers/{careerId}': () => createDeferred().promise };
  await renderReply({ suggestions: [buildSuggestion()] }, { routes });

  await pressButton('Save: Registered nurse');

  expect(screen.getByRole('button', { name: /Remove from saved/ })).toBeOnTheScreen();
});

test('saves a dislike for "Not for me"', async () => {
  const routes = { 'POST /memory': () => createDeferred().promise };
  const { api } = await renderReply({ suggestions: [buildSuggestion()] }, { routes });

  await pressButton(/Not for me/);

  expect(api.getRequests('POST /memory')[0].body).toMatchObject({
    careerId: NURSE_ID,
    isDislike: true,
  });
  expect(screen.getByText('Won’t suggest again')).toBeOnTheScreen();
});

test('compares advancement suggestions with the current role', async () => {
  const { getSearchParams } = await renderReply(
    { intent: 'advise_advancement', suggestions: [buildSuggestion({ careerId: '29-1171.00' })] },
    { account: { currentCareer: buildCareerSummary() } },
  );

  await pressButton('Compare with your job');

  expect(getSearchParams()).toEqual({ ids: `${NURSE_ID},29-1171.00` });
});

test('shows the evidence, main gap and basis of a fit check', async () => {
  await renderReply(FIT_REPLY);

  expect(screen.getByRole('progressbar', { name: 'Interests' })).toHaveAccessibilityValue({
    now: 90,
  });
  expect(screen.getByText('Calm under pressure')).toBeOnTheScreen();
  expect(screen.getByText('A bachelor’s degree')).toBeOnTheScreen();
  expect(screen.getByText('Based on 4 things you told me · O*NET, BLS')).toBeOnTheScreen();
});

test('starts a draft for an unknown fit factor', async () => {
  await renderReply(FIT_REPLY);

  await pressButton(/Experience unknown/);

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('I’ve worked as ');
});

test('asks for a plan from the fit card', async () => {
  const { getSentBodies } = await renderReply(FIT_REPLY);

  await pressButton('Make a plan');

  expect(getSentBodies()).toMatchObject([
    { text: 'Make a plan for Registered nurse', intent: 'create_plan', careerIds: [NURSE_ID] },
  ]);
});

test('shows a proposed plan', async () => {
  await renderReply({ plan: buildPlanDraft() });

  expect(screen.getByText('Shadow an NP for one shift')).toBeOnTheScreen();
});

test('opens the career of a source chip', async () => {
  const source = { careerId: NURSE_ID, title: 'Registered nurse', citation: 'BLS, May 2025' };
  const { getPathname } = await renderReply({ sources: [source] });

  await pressButton('Registered nurse · BLS, May 2025');

  expect(getPathname()).toBe(`/career/${NURSE_ID}`);
});

test('puts the help line between the paragraphs of a crisis reply, without chips', async () => {
  await renderReply({ isCrisis: true, text: 'First.\n\nSecond.' }, { account: { region: 'US' } });

  expect(screen.root).toHaveTextContent(/First\..*Call 988.*Second\./);
  expect(screen.queryByRole('button', { name: 'Suggest careers for me' })).toBeNull();
});
