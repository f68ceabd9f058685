import { expect, type Locator, type Page } from '@playwright/test';
import { TEST_PASSWORD } from '../../backend/test/ApiClient.ts';
import type { TestUser } from './users.ts';
import { waitUntilStable } from './waitUntilStable.ts';

export type Name = string | RegExp;

/** Finds controls by role and name, and performs the steps that many tests share. */
export class AppPage {
  constructor(readonly page: Page) {}

  getControl(role: Parameters<Page['getByRole']>[0], name: Name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  getButton(name: Name) {
    return this.getControl('button', name);
  }

  getHeading(name: Name) {
    return this.getControl('heading', name);
  }

  /** Ignores the screens that a navigator keeps mounted behind the current one. */
  getText(text: Name) {
    return this.page.getByText(text).and(this.page.locator(':visible:not([aria-hidden=true] *)'));
  }

  getReply() {
    return this.getControl('article', /^(?!You said)/);
  }

  getStreamingReply() {
    return this.page.locator('[aria-busy=true]:visible').filter({ hasText: /\w/ });
  }

  getCareerCards() {
    return this.page
      .getByRole('button')
      .filter({ has: this.page.getByRole('img', { name: /^Fit/ }) });
  }

  pressButton(name: Name) {
    return this.getButton(name).first().click();
  }

  /** Lets each sheet finish opening: using it while it is off screen would scroll it out of position. */
  async pressButtons(...names: Name[]) {
    for (const name of names) {
      await this.pressButton(name);
      await waitUntilStable(this.page);
    }
  }

  /** Long-presses `target` until its sheet opens. */
  async openContextMenu(target: Locator) {
    await target.hover({ position: { x: 24, y: 12 } });
    await this.page.mouse.down();
    await expect(this.page.getByRole('dialog')).toBeVisible();
    await this.page.mouse.up();
    await waitUntilStable(this.page);
  }

  /** Discards any unsaved changes. */
  async closeSheets() {
    while (await this.page.getByRole('dialog').isVisible()) {
      if (await this.getText('Discard your changes?').isVisible())
        await this.pressButton('Discard');
      else await this.pressBackdrop();
      await waitUntilStable(this.page);
    }
  }

  pressBackdrop() {
    return this.getButton('Close').click({ position: { x: 8, y: 8 } });
  }

  async goOffline() {
    await this.page.context().setOffline(true);
    await expect(this.getText("You're offline")).toBeVisible();
  }

  searchCareers(query: string) {
    return this.getControl('searchbox', 'Search careers').fill(query);
  }

  fillField(name: string, text: string) {
    return this.getControl('textbox', name).fill(text);
  }

  openTab(name: 'Chat' | 'Careers' | 'Counselors' | 'Profile') {
    return this.getControl('tab', name).click();
  }

  async submitSignIn(email: string, password = TEST_PASSWORD) {
    await this.fillField('Email', email);
    await this.fillField('Password', password);
    await this.pressButton('Sign in');
  }

  async signIn({ email, password }: { email: string; password?: string }) {
    await this.page.goto('/');
    await this.submitSignIn(email, password);
    await expect(this.getButton('New chat')).toBeVisible();
  }

  /** Makes the app start signed in, with an empty cache. */
  async storeSession({ id, token }: TestUser) {
    await this.page.addInitScript((items) => Object.assign(localStorage, items), {
      previewSessionToken: token,
      'user:currentId': id,
    });
  }

  async signUp(email: string) {
    await this.pressButton('Create an account');
    await expect(this.getHeading('Create your account')).toBeVisible();
    await this.fillField('Email', email);
    await this.fillField('Password', TEST_PASSWORD);
    await this.getControl('checkbox', /13 or older/).click();
    await this.pressButton('Create account');
  }

  async startChat() {
    await this.pressButton('New chat');
    await this.pressButton('Start chat');
    await expect(this.getControl('textbox', 'Message')).toBeVisible();
  }

  async sendMessage(text: string) {
    await this.fillField('Message', text);
    await this.pressButton('Send');
  }

  async openCareer(query: string, title: string) {
    await this.openTab('Careers');
    await this.searchCareers(query);
    await expect(this.getText('Best matches')).toBeVisible();
    await this.pressButton(new RegExp(`^${title}`));
    await expect(this.getHeading(title)).toBeVisible();
  }
}
