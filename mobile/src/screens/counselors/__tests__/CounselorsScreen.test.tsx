import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../../test/actions';
import { buildCounselor, buildPage } from '../../../../test/fixtures';
import { renderApp } from '../../../../test/renderApp';

const counselors = [
  buildCounselor({
    id: 'healthcare',
    name: 'Flo',
    specialization: 'Healthcare',
    description: 'Licenses and specialties.',
    fieldTags: ['Nursing', 'Therapy'],
  }),
  buildCounselor({ id: 'technology', name: 'Ada', active: false }),
];

function renderCounselors() {
  return renderApp({
    url: '/counselors',
    routes: { 'GET /counselors': () => buildPage(counselors) },
  });
}

test('shows the name, specialization, description and fields of a counselor', async () => {
  await renderCounselors();

  expect(screen.getByRole('button', { name: /^Flo, AI/ })).toHaveTextContent(
    /Flo.+Healthcare.*Licenses and specialties.+Nursing.*Therapy/,
  );
});

test('omits inactive counselors', async () => {
  await renderCounselors();

  expect(screen.getAllByRole('button', { name: /, AI, / })).toHaveLength(1);
});

test('opens a counselor', async () => {
  const { getPathname } = await renderCounselors();

  await pressButton(/^Flo/);

  expect(getPathname()).toBe('/counselor/healthcare');
});

test('lists the counselors after a cold start offline', async () => {
  const { setOnline, restartApp } = await renderCounselors();
  await setOnline(false);

  await restartApp();

  expect(screen.getByRole('button', { name: /^Flo/ })).toBeOnTheScreen();
});
