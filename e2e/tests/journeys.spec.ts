import { expect } from '@playwright/test';
import { test } from '../support/fixtures.ts';

const QUIZ_ACTIVITY_COUNT = 30;

test('an undecided student goes from the quiz to a saved plan', async ({ app, server }) => {
  await app.page.goto('/');
  await app.submitSignIn((await server.createUser()).email);

  await test.step('takes the quiz during onboarding', async () => {
    await app.pressButton(/^Not sure yet\?/);
    for (let position = 1; position <= QUIZ_ACTIVITY_COUNT; position++) {
      await expect(app.getText(new RegExp(`^${position} of ${QUIZ_ACTIVITY_COUNT}`))).toBeVisible();
      await app.getControl('radio', position % 3 === 0 ? 'Love it' : 'Rather not').click();
    }
    await app.pressButton('Done');
    await app.pressButton('Skip');
  });

  await test.step('saves three careers and compares them', async () => {
    await app.openTab('Careers');
    await app.pressButton('See all');
    for (let savedCount = 1; savedCount <= 3; savedCount++) {
      await app.pressButton(/^Save: /);
      await expect(app.getButton(/^Remove from saved: /)).toHaveCount(savedCount);
    }
    await app.pressButton('Back');
    await app.pressButton('Compare');
    await expect(app.getButton(/^Check my fit: /)).toHaveCount(3);
  });

  await test.step('checks a fit and saves a plan', async () => {
    await app.pressButton(/^Check my fit: /);
    await app.pressButton('Make a plan');
    await app.pressButton('Save plan');
    await app.pressButton('Open plan');
    await expect(app.getText(/^0 of \d done/)).toBeVisible();
  });
});

test('a laid-off retail manager gets suggestions within both limits and rejects one', async ({
  app,
  user,
}) => {
  await app.signIn(user);
  await app.startChat();

  await app.sendMessage(
    'I was laid off after 15 years as a retail manager. No degree. I need at least $60k and can study for a year. What should I do?',
  );
  await expect(app.getCareerCards()).toHaveCount(3);
  const [conversation] = await user.listItems('/conversations');
  const [{ suggestions }] = await user.listItems(`/conversations/${conversation.id}/messages`);
  for (const { career } of suggestions) {
    expect(career.salaryMedian).toBeGreaterThanOrEqual(60_000);
    expect(['none', 'high_school', 'certificate']).toContain(career.educationLevel);
  }

  const rejectedTitle = suggestions[0].title;
  await app.pressButton(`Not for me: ${rejectedTitle}`);
  await expect(app.getText('Won’t suggest again')).toBeVisible();
  await app.pressButton('Back');
  await app.startChat();
  await app.pressButton('Suggest careers for me');

  await expect(app.getCareerCards()).toHaveCount(3);
  await expect(app.getCareerCards().filter({ hasText: rejectedTitle })).toHaveCount(0);
});

test('a nurse goes from asking how to advance to checking in on a plan', async ({ app, user }) => {
  await user.post('/onboarding', {
    educationLevel: 'bachelor',
    workEntries: [{ title: 'Registered nurse', years: 6, isCurrent: true }],
  });
  await app.signIn(user);

  await test.step('asks the healthcare advisor how to advance', async () => {
    await app.openTab('Counselors');
    await app.pressButton(/^Flo, AI/);
    await app.pressButton('Start chat');
    await app.pressButton('How do I advance?');
    await expect(app.getCareerCards().first()).toContainText('Nurse practitioner');
  });

  await test.step('compares two next roles with the current one', async () => {
    await app.pressButton(/^Compare/);
    await expect(app.getButton(/, options$/)).toHaveText([
      'Registered nurse',
      'Nurse practitioner',
      'Health services manager',
    ]);
  });

  await test.step('saves a plan and completes a step', async () => {
    await app.pressButton('Talk it through');
    await app.sendMessage('Make a plan for nurse practitioner');
    await app.pressButton('Save plan');
    await app.pressButton('Open plan');
    await app.page.getByRole('checkbox').first().click();
    await expect(app.getText(/^1 of \d done/)).toBeVisible();
  });

  await test.step('checks in', async () => {
    await app.pressButton('Check in with Flo');
    await expect(app.getReply()).toContainText(/1 of \d/);
  });
});
