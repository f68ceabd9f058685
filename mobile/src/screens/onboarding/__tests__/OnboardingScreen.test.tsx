import { screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../../../dev/fakeApi/responses';
import { pressButton, pressControl, typeText } from '../../../../test/actions';
import { renderApp } from '../../../../test/renderApp';

async function renderOnboarding(routes?) {
  const app = await renderApp({ account: { onboardingDone: false }, routes });
  return {
    ...app,
    getBodies: () => app.api.getRequests('POST /onboarding').map(({ body }) => body),
  };
}

function createRejectingRoutes(fieldErrors) {
  return { 'POST /onboarding': () => createErrorResponse(400, 'validation_failed', fieldErrors) };
}

async function openLastStep() {
  await pressButton('Continue');
  await pressButton('Continue');
}

test('Skip with nothing entered opens the Chat tab', async () => {
  const { getBodies, getPathname } = await renderOnboarding();

  await pressButton('Skip');

  expect(getBodies()).toEqual([{}]);
  expect(getPathname()).toBe('/');
});

test('Skip saves what was entered', async () => {
  const { getBodies } = await renderOnboarding();
  await pressControl('checkbox', 'Helping people');
  await pressButton('Continue');
  await pressControl('checkbox', 'Curious');

  await pressButton('Skip');

  expect(getBodies()).toEqual([{ interests: ['helping people'], personalityTraits: ['curious'] }]);
});

test('Finish sends the values of every step, with the salary as typed', async () => {
  const { getBodies } = await renderOnboarding();
  await pressControl('checkbox', 'Design');
  await pressButton('Continue');
  await typeText('Or in your own words', 'quiet at first');
  await pressButton('Age');
  await pressControl('radio', '25–34');
  await pressButton('Where you live');
  await pressControl('radio', 'Alaska');
  await pressButton('Education');
  await pressControl('radio', 'No diploma');
  await pressButton('Continue');
  await typeText('Minimum salary', '60k');
  await pressButton('Time for training');
  await pressControl('radio', 'No more training');

  await pressButton('Finish');

  expect(getBodies()).toEqual([
    {
      interests: ['design'],
      personalityText: 'quiet at first',
      ageBand: '25-34',
      region: 'US-AK',
      educationLevel: 'none',
      minSalary: '60k',
      maxTrainingMonths: 0,
    },
  ]);
});

test('saves text that was left in "Add your own"', async () => {
  const { getBodies } = await renderOnboarding();
  await typeText('Add your own', 'pottery');
  await openLastStep();

  await pressButton('Finish');

  expect(getBodies()).toEqual([{ interests: ['pottery'] }]);
});

test('Add turns the typed interest into a selected chip', async () => {
  await renderOnboarding();
  await typeText('Add your own', 'iOS apps');

  await pressButton('Add');

  expect(screen.getByRole('checkbox', { name: 'iOS apps' })).toBeChecked();
  expect(screen.getByLabelText('Add your own')).toHaveDisplayValue('');
});

test('stays on the step while an interest is too long', async () => {
  await renderOnboarding();
  await typeText('Add your own', 'a'.repeat(201));

  await pressButton('Continue');

  expect(screen.getByRole('alert')).toHaveTextContent('Use at most 200 characters. This has 201.');
});

test('disables the other traits once five are selected', async () => {
  await renderOnboarding();
  await pressButton('Continue');

  for (const trait of ['Curious', 'Creative', 'Organized', 'Outgoing', 'Patient']) {
    await pressControl('checkbox', trait);
  }

  expect(screen.getByRole('checkbox', { name: 'Practical' })).toBeDisabled();
  expect(screen.getByRole('checkbox', { name: 'Patient' })).toBeEnabled();
});

test('does not send a value that was picked and then cleared', async () => {
  const { getBodies } = await renderOnboarding();
  await pressButton('Continue');
  await pressButton('Age');
  await pressControl('radio', '55+');
  await pressButton('Clear age');

  await pressButton('Skip');

  expect(getBodies()).toEqual([{}]);
});

test.each([
  ['Back', () => pressButton('Back')],
  ['the hardware back button', (app) => app.pressBackButton()],
])('%s returns to the previous step with its values', async (_, goBack) => {
  const app = await renderOnboarding();
  await pressControl('checkbox', 'Design');
  await pressButton('Continue');

  await goBack(app);

  expect(screen.getByRole('checkbox', { name: 'Design' })).toBeChecked();
});

test('shows a failed save and keeps the values', async () => {
  await renderOnboarding({ 'POST /onboarding': () => createErrorResponse(500, 'internal_error') });
  await pressControl('checkbox', 'Design');

  await pressButton('Skip');

  expect(screen.getByRole('alert')).toHaveTextContent(/went wrong on our side/);
  expect(screen.getByRole('checkbox', { name: 'Design' })).toBeChecked();
});

test.each([
  ['interests.0', 'What do you enjoy?'],
  ['region', 'A little about you'],
  ['workEntries.0.title', 'Your work so far'],
  ['minSalary', 'Your work so far'],
])('shows a server error for %s on its step', async (fieldPath, expectedHeading) => {
  await renderOnboarding(createRejectingRoutes({ [fieldPath]: 'Check this.' }));
  await openLastStep();
  await pressButton('Back');

  await pressButton('Skip');

  expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  expect(screen.getByRole('alert')).toHaveTextContent('Check this.');
});

test('Skip on another step returns to an uncorrected server error', async () => {
  await renderOnboarding(createRejectingRoutes({ minSalary: 'Check this.' }));
  await openLastStep();
  await typeText('Minimum salary', 'sixty');
  await pressButton('Finish');
  await pressButton('Back');

  await pressButton('Skip');

  expect(screen.getByLabelText('Minimum salary')).toHaveDisplayValue('sixty');
});

test('disables only the actions that save while offline', async () => {
  const { setOnline } = await renderOnboarding();

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Skip' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeEnabled();
});
