import { expect, type Page } from '@playwright/test';
import { TEST_PASSWORD } from '../../backend/test/ApiClient.ts';

type Name = string | RegExp;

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
    await this.getControl('searchbox', 'Search careers').fill(query);
    await expect(this.getText('Best matches')).toBeVisible();
    await this.pressButton(new RegExp(`^${title}`));
    await expect(this.getHeading(title)).toBeVisible();
  }
}
