import type { Page } from '@playwright/test';
import type { TestServer } from '../../backend/test/startTestServer.ts';
import type { ApiInterceptor } from '../support/ApiInterceptor.ts';
import type { AppPage, Name } from '../support/AppPage.ts';
import type { ControllableModelClient } from '../support/ControllableModelClient.ts';
import type { TestUser } from '../support/users.ts';

export interface SceneContext {
  app: AppPage;
  page: Page;
  api: ApiInterceptor;
  model: ControllableModelClient;
  user: TestUser;
}

/** One state of one screen or sheet. */
export interface Scene {
  name: string;
  /** Continues from the previous scene of the sequence, after its sheets have been closed. */
  open: (context: SceneContext) => Promise<unknown>;
  /** Visible once the scene is ready. */
  expectedText?: Name;
  /** The scene shows a skeleton or the typing indicator. Other scenes wait until none is left. */
  isLoading?: boolean;
  /** How many screenshots to take while scrolling down. The default is 1. */
  maxPageCount?: number;
}

/** Scenes that run in order, with one account and one browser page. */
export interface SceneSequence {
  name: string;
  /** The default is `createEmptyUser`. */
  createUser?: (server: TestServer) => Promise<TestUser>;
  isSignedOut?: boolean;
  scenes: Scene[];
}

export function openPath(path: string): Scene['open'] {
  return ({ page }) => page.goto(path);
}

export function pressButtons(...names: Name[]): Scene['open'] {
  return ({ app }) => app.pressButtons(...names);
}

export const OFFLINE_SCENE: Scene = { name: 'offline', open: ({ app }) => app.goOffline() };

/** The loading, error and offline states of the screen at `path` when it has no cached data. */
export function createUncachedScenes(path: string, apiPaths: string[]): Scene[] {
  return [
    {
      name: 'loading',
      async open({ api, page }) {
        await api.stallRequests(...apiPaths);
        await page.goto(path);
      },
      isLoading: true,
    },
    {
      name: 'error',
      open: ({ api }) => api.failRequests(...apiPaths),
      expectedText: /^Couldn’t load/,
    },
    {
      name: 'offline',
      async open({ app, page }) {
        await app.goOffline();
        // Returning to the foreground refetches every failed query, which then pauses.
        await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
      },
      expectedText: /you’re back online/,
    },
  ];
}
