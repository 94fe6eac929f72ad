import { test as base, expect } from '@playwright/test';
import { serve } from '../../../tools/static-server';
import { catchPrinting } from './sheet';
import { userOf } from './user';

export { expect };

export const WEB_DIR = process.env.WEB_DIR ?? 'dist';

const isLocal = (url, origin) => /^(data|blob|about):/.test(url) || new URL(url).origin === origin;

/** Every test fails on a console error, a page error or a request that leaves the origin. */
export const test = base.extend({
  /** A static server for the build in WEB_DIR, unless APP_URL names an app that is running. */
  server: [
    async ({}, provide) => {
      if (process.env.APP_URL) return provide({ url: process.env.APP_URL });
      const server = await serve(WEB_DIR);
      await provide(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ server }, provide) => provide(server.url),

  user: ({ page }, provide) => provide(userOf(page)),

  /** The service worker is left out unless a test asks for it with `test.use({ installs: true })`. */
  installs: [false, { option: true }],
  serviceWorkers: ({ installs }, provide) => provide(installs ? 'allow' : 'block'),

  /** A test that provokes an error takes it out of this list: `faults.splice(0)`. */
  faults: [
    async ({ context, baseURL }, provide) => {
      const faults = [];
      context.on('console', (message) => {
        if (message.type() === 'error') faults.push(`Console error: ${message.text()}`);
      });
      context.on('weberror', (error) => faults.push(`Page error: ${error.error().stack}`));
      context.on('request', (request) => {
        if (!isLocal(request.url(), baseURL)) faults.push(`Outside request: ${request.url()}`);
      });
      await catchPrinting(context);
      await provide(faults);
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
});
