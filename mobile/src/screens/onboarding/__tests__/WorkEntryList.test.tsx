import { screen } from '@testing-library/react-native';
import { pressButton, pressControl, typeText } from '../../../../test/actions';
import { advanceTime } from '../../../../test/device';
import { buildCareerSummary, buildPage } from '../../../../test/fixtures';
import { renderApp } from '../../../../test/renderApp';

async function renderWorkStep() {
  const { api } = await renderApp({
    account: { onboardingDone: false },
    routes: {
      'GET /careers': () => buildPage([buildCareerSummary({ title: 'Registered nurse' })]),
    },
  });
  await pressButton('Continue');
  await pressButton('Continue');
  return { getSentEntries: () => api.getRequests('POST /onboarding')[0].body.workEntries };
}

async function addCurrentJob(title: string, years = '') {
  await pressButton('Add a job');
  await typeText('Job title', title);
  await typeText('Years', years);
  await pressControl('checkbox', 'This is my current job');
  await pressButton('Save');
}

test('completes a job title from the catalog', async () => {
  await renderWorkStep();
  await pressButton('Add a job');
  await typeText('Job title', 'nur');
  await advanceTime(500);

  await pressButton('Registered nurse');

  expect(screen.getByLabelText('Job title')).toHaveDisplayValue('Registered nurse');
});

test('accepts a title that is not in the catalog', async () => {
  const { getSentEntries } = await renderWorkStep();
  await addCurrentJob('Carer for my dad', '2,5');

  await pressButton('Finish');

  expect(getSentEntries()).toEqual([{ title: 'Carer for my dad', years: 2.5, isCurrent: true }]);
});

test('keeps only the last marked job current', async () => {
  const { getSentEntries } = await renderWorkStep();
  await addCurrentJob('Cashier');
  await addCurrentJob('Baker');

  await pressButton('Finish');

  expect(getSentEntries()).toEqual([
    { title: 'Cashier', isCurrent: false },
    { title: 'Baker', isCurrent: true },
  ]);
});

test('edits an entry without adding another', async () => {
  const { getSentEntries } = await renderWorkStep();
  await addCurrentJob('Baker', '1');
  await pressButton(/Baker, 1 year/);
  await typeText('Years', '6');
  await pressButton('Save');

  await pressButton('Finish');

  expect(getSentEntries()).toEqual([{ title: 'Baker', years: 6, isCurrent: true }]);
});

test('deletes only the selected entry', async () => {
  const { getSentEntries } = await renderWorkStep();
  await addCurrentJob('Cashier');
  await addCurrentJob('Baker');
  await pressButton(/Cashier/);
  await pressButton('Delete');

  await pressButton('Finish');

  expect(getSentEntries()).toEqual([{ title: 'Baker', isCurrent: true }]);
});

test('keeps the sheet open when the years are not a number', async () => {
  await renderWorkStep();

  await addCurrentJob('Baker', 'many');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a number of years from 0 to 70.');
  expect(screen.getByLabelText('Job title')).toHaveDisplayValue('Baker');
});
