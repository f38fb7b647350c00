import { findChromium, startApi } from '@ideas/api/testing';
import { test as base, expect } from '@playwright/test';

/** The values that the app keeps of a sign-in, as a browser holds them. */
async function savedSession(user) {
  const stored = (name, value) => ({ name, value: JSON.stringify({ version: 1, value }) });
  return [
    stored('session-token', user.token),
    stored('session-profile', { profile: await user.get('/me'), fetchedAt: Date.now() }),
  ];
}

export const test = base.extend({
  needsChromium: [
    // biome-ignore lint/correctness/noEmptyPattern: Playwright reads dependencies from the pattern
    async ({}, use) => {
      base.skip(!findChromium(), 'Chromium is not installed.');
      await use();
    },
    { auto: true },
  ],

  /** Settings for the server: `test.use({ apiEnv: { … } })`. */
  apiEnv: [{}, { option: true }],

  /** A real server of the test's own, so that it may move the clock. */
  api: async ({ apiEnv }, use) => {
    const api = await startApi({ database: 'embedded', env: apiEnv });
    await use(api);
    await api.stop();
  },

  /**
   * Opens the app in a browser context of its own: signed in as `user`, or signed out without
   * one. The test fails if that context contacts any host but the API, or a page throws.
   */
  device: async ({ api, browser }, use) => {
    const contexts = [];
    const strayRequests = [];
    const pageErrors = [];
    await use(async (user, { path = '/', ...options } = {}) => {
      const localStorage = user ? await savedSession(user) : [];
      const context = await browser.newContext({
        baseURL: api.url,
        storageState: { cookies: [], origins: [{ origin: api.url, localStorage }] },
        ...options,
      });
      contexts.push(context);
      context.on('weberror', (failure) => pageErrors.push(failure.error().stack));
      context.on('request', (request) => {
        const { protocol, origin, href } = new URL(request.url());
        if (protocol.startsWith('http') && origin !== api.url) strayRequests.push(href);
      });
      const page = await context.newPage();
      await page.goto(`/app${path}`);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(strayRequests, 'requests to hosts other than the API').toEqual([]);
    expect(pageErrors, 'errors thrown in the page').toEqual([]);
  },

  /** A new account with its API client, and the app open as that account in `page`. */
  person: async ({ api, device }, use) => {
    await use(async (name, options) => {
      const user = await api.signUp(name);
      const page = await device(user, options);
      return { ...user, page, context: page.context() };
    });
  },
});
