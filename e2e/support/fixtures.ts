import { test as base, expect } from '@playwright/test';
import { systemClock } from '../../backend/src/domain/clock.ts';
import { startTestServer, type TestServer } from '../../backend/test/startTestServer.ts';
import { ControllableModelClient } from './ControllableModelClient.ts';
import { AppPage } from './AppPage.ts';
import { startPreviewServer, type PreviewServer } from './previewServer.ts';
import { createEmptyUser, type TestUser } from './users.ts';

interface WorkerFixtures {
  model: ControllableModelClient;
  server: TestServer;
  preview: PreviewServer;
}

interface TestFixtures {
  app: AppPage;
  /** A new account that has skipped onboarding, with an API client for arranging its data. */
  user: TestUser;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  model: [new ControllableModelClient(), { scope: 'worker' }],
  server: [
    async ({ model }, use) => {
      const server = await startTestServer({ modelClient: model, clock: systemClock });
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  preview: [
    async ({ server }, use) => {
      const preview = await startPreviewServer(server.url);
      await use(preview);
      preview.stop();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ preview }, use) => use(preview.url),

  user: async ({ server }, use) => use(await createEmptyUser(server)),

  // Every test also fails on an uncaught error, or on a request to any host but the app's own.
  app: async ({ page, preview, model }, use) => {
    const pageErrors: string[] = [];
    const externalUrls: string[] = [];
    page.on('pageerror', (error) => pageErrors.push(error.message));
    page.on('request', (request) => {
      if (!request.url().startsWith(preview.url)) externalUrls.push(request.url());
    });
    await use(new AppPage(page));
    model.resetState();
    expect({ pageErrors, externalUrls }).toEqual({ pageErrors: [], externalUrls: [] });
  },
});
