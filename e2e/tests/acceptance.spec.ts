import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { exhaustDailyLimit } from '../support/exhaustDailyLimit.ts';
import { test } from '../support/fixtures.ts';

const EMPTY_CHAT_TEXT = 'Start your first conversation.';
const FIT_BANDS = { Low: [0, 39], Moderate: [40, 69], Strong: [70, 100] };

test('1. signing up shows onboarding, and skipping it shows the empty Chat tab', async ({
  app,
}) => {
  await app.page.goto('/');

  await app.signUp(`${randomUUID()}@example.com`);
  await expect(app.getHeading('What do you enjoy?')).toBeVisible();
  await app.pressButton('Skip');

  await expect(app.getText(EMPTY_CHAT_TEXT)).toBeVisible();
});

test('2. an onboarding interest shows in Profile with its source', async ({ app }) => {
  await app.page.goto('/');
  await app.signUp(`${randomUUID()}@example.com`);

  await app.getControl('checkbox', 'Design').click();
  await app.pressButton('Continue');
  await app.pressButton('Continue');
  await app.pressButton('Finish');
  await app.openTab('Profile');

  await expect(app.getHeading('Interests')).toBeVisible();
  await expect(app.getButton(/^design/)).toContainText('From onboarding');
});

test('3. a suggestion card has a score and the label of its band', async ({ app, user }) => {
  await app.signIn(user);
  await app.startChat();

  await app.sendMessage('Suggest careers for me');

  const cardText = await app.getCareerCards().first().innerText();
  const [, score, label] = cardText.match(/^(\d+)\s.*?\n(Low|Moderate|Strong)\b/s)!;
  const [minScore, maxScore] = FIT_BANDS[label];
  expect(Number(score)).toBeGreaterThanOrEqual(minScore);
  expect(Number(score)).toBeLessThanOrEqual(maxScore);
});

test('4. a new chat knows what was said in an earlier one', async ({ app, user }) => {
  await app.signIn(user);
  await app.startChat();
  await app.sendMessage("I'm 34 and love hiking");
  await expect(app.getText(/^Remembered: .*hiking/)).toBeInViewport();
  await app.pressButton('Back');

  await app.startChat();
  await app.sendMessage('What do you know about me?');

  await expect(app.getReply()).toContainText('hiking');
});

test('5. a fact deleted in Profile is no longer mentioned', async ({ app, user }) => {
  await user.sendInNewConversation("I'm 34 and love hiking");
  await app.signIn(user);

  await app.openTab('Profile');
  await app.pressButton(/^loves hiking/);
  await app.pressButton('Delete');
  await expect(app.getControl('checkbox', /^Delete that message too/)).toBeVisible();
  await app.getButton('Delete').last().click();
  await app.openTab('Chat');
  await app.startChat();
  await app.sendMessage('What do you know about me?');

  await expect(app.getReply()).toContainText(/25–34.*demo reply/is);
  await expect(app.getReply()).not.toContainText('hiking');
});

test('6. searching "nu" leads to a career with every section and its date', async ({
  app,
  user,
}) => {
  await app.signIn(user);

  await app.openCareer('nu', 'Registered nurse');

  for (const title of [
    'Growth outlook',
    'Responsibilities',
    'A typical day',
    'Qualifications',
    'Skills',
  ]) {
    await expect(app.getHeading(title)).toBeVisible();
  }
  await expect(app.getText('$97,550')).toBeVisible();
  await expect(app.getText(/As of May\s15,\s2026/)).toBeVisible();
});

test('7. "Check my fit" opens a chat that names the career and gives a score', async ({
  app,
  user,
}) => {
  await app.signIn(user);
  await app.openCareer('electrician', 'Electrician');

  await app.pressButton('Check my fit');

  await expect(app.getText('How well do I fit Electrician?')).toBeVisible();
  await expect(app.getCareerCards()).toHaveText(/^\d{1,3}Electrician(Low|Moderate|Strong)/);
});

test('8. a chat with a specialist shows that counselor in its header', async ({ app, user }) => {
  await app.signIn(user);

  await app.openTab('Counselors');
  await app.pressButton(/^Flo, AI/);
  await app.pressButton('Start chat');

  await expect(app.getButton('Flo AI · Healthcare')).toBeVisible();
});

test('9. offline, the composer is disabled and past messages stay', async ({
  app,
  user,
  context,
}) => {
  await user.sendInNewConversation('What do electricians earn?');
  await app.signIn(user);
  await app.pressButton(/^What do electricians earn\?/);
  await expect(app.getReply()).toContainText('$63,190');

  await context.setOffline(true);

  await expect(app.getText("You're offline")).toBeVisible();
  await expect(app.getControl('textbox', 'Message')).not.toBeEditable();
  await expect(app.getReply()).toContainText('$63,190');
});

test('10. a failed reply completes on Retry once the model is back', async ({
  app,
  user,
  model,
}) => {
  await app.signIn(user);
  await app.startChat();
  model.isFailing = true;
  await app.sendMessage('What do electricians earn?');
  await expect(app.getText('General counselor couldn’t reply')).toBeVisible();

  model.isFailing = false;
  await app.pressButton('Retry');

  await expect(app.getReply()).toContainText('$63,190');
  await expect(app.getButton('Retry')).toBeHidden();
});

test('11. the 61st message in 24 hours shows the limit and is not sent', async ({ app, user }) => {
  await exhaustDailyLimit(user);
  await app.signIn(user);
  await app.startChat();

  await app.sendMessage('One more question');

  await expect(app.getText('Daily limit reached, try again tomorrow.')).toBeVisible();
  await expect(app.getControl('textbox', 'Message')).toHaveValue('One more question');
  expect(await user.listItems('/conversations')).toHaveLength(1);
});

test('12. deleting the account signs out, and the same email starts empty', async ({
  app,
  user,
}) => {
  await user.sendInNewConversation('I love hiking');
  await app.signIn(user);

  await app.openTab('Profile');
  await app.pressButton('Delete account');
  await app.fillField('Type DELETE to confirm', 'DELETE');
  await app.pressButton('Delete account');
  await app.signUp(user.email);
  await app.pressButton('Skip');

  await expect(app.getText(EMPTY_CHAT_TEXT)).toBeVisible();
  await app.openTab('Profile');
  await expect(app.getText('Nothing remembered yet')).toBeVisible();
});
