import { expect } from '@playwright/test';
import { exhaustDailyLimit } from '../support/exhaustDailyLimit.ts';
import { test } from '../support/fixtures.ts';

test('a reply and its banner arrive after the connection drops mid-reply', async ({
  app,
  user,
  model,
  preview,
}) => {
  await app.signIn(user);
  await app.startChat();
  const barrier = model.stallReplies();
  await app.sendMessage('I love animals. Suggest careers for me');
  await expect(app.getStreamingReply()).toBeVisible();

  preview.dropConnections();
  barrier.release();

  await expect(app.getCareerCards().first()).toBeVisible();
  await expect(app.getText('Remembered: loves animals')).toBeInViewport();
});

test('a reply is still streaming after leaving the conversation and returning', async ({
  app,
  user,
  model,
}) => {
  await app.signIn(user);
  await app.startChat();
  const barrier = model.stallReplies();
  await app.sendMessage('Suggest careers for me');
  await expect(app.getStreamingReply()).toBeVisible();

  await app.pressButton('Back');
  await app.pressButton(/^Suggest careers for me,/);

  await expect(app.getStreamingReply()).toBeVisible();
  await expect(app.getCareerCards()).toHaveCount(0);
  barrier.release();
  await expect(app.getCareerCards().first()).toBeVisible();
});

test('a crisis message gets the help line past the daily limit with the model down', async ({
  app,
  user,
  model,
}) => {
  await exhaustDailyLimit(user);
  model.isFailing = true;
  await app.signIn(user);
  await app.startChat();

  await app.sendMessage('I lost my job and I don’t want to be here anymore.');

  await expect(app.getButton('Call 988')).toBeVisible();
});

test('a launch shows the cached conversations before any request returns', async ({
  app,
  user,
  page,
}) => {
  await user.sendInNewConversation('What do electricians earn?');
  await app.signIn(user);
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .toContain('electricians');

  await page.route('**/api/**', () => {});
  await page.reload();

  await expect(app.getButton(/^What do electricians earn\?/)).toBeVisible();
});

test('an emailed code resets a forgotten password', async ({ app, user, server }) => {
  await app.page.goto('/');
  await app.fillField('Email', user.email);
  await app.getText('Forgot password?').click();
  await app.pressButton('Send code');
  await expect(app.getHeading('Check your email')).toBeVisible();
  const [code] = server.sentEmails.at(-1)!.text.match(/\d{6}/)!;

  await app.fillField('Code', code);
  await app.fillField('New password', 'a new password');
  await app.pressButton('Reset password');

  await expect(app.getButton('New chat')).toBeVisible();
});
