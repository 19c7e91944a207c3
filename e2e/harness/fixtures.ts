import { test as baseTest, expect } from '@playwright/test';
import { getStorageKey } from '../../dev/preview/PhoneState';
import { Phone } from './Phone';
import { createPhoneStorage } from './phoneStorage';
import type { PhoneSetup } from './phoneStorage';
import { TestServer } from './TestServer';

export interface HarnessOptions {
  fontScale: number;
}

/** `pending` never answers, and `unreachable` fails the connection. */
type ApiStub = 'pending' | 'unreachable' | { status: number; json: unknown };

interface TestFixtures extends HarnessOptions {
  server: TestServer;
  /** Any other console error, console warning or uncaught exception fails the test. */
  allowConsoleMessage(pattern: RegExp): void;
  /** Replaces the server's answer to `route`, such as "POST /alerts", for every phone of the test. */
  stubApi(route: `${'GET' | 'POST'} /${string}`, stub: ApiStub): Promise<void>;
  /** The phones of one test share a radio, with the range graph a–b–c. */
  openPhone(setup?: PhoneSetup & { deviceName?: string }): Promise<Phone>;
}

function getPreviewUrl(): string {
  if (!process.env.PREVIEW_URL) {
    throw new Error('PREVIEW_URL is not set. The global setup in playwright.config.ts sets it.');
  }
  return process.env.PREVIEW_URL;
}

export const test = baseTest.extend<TestFixtures, { workerServer: TestServer }>({
  fontScale: [1, { option: true }],

  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern
  workerServer: [({}, provide) => TestServer.runWithServer(getPreviewUrl(), provide), { scope: 'worker' }],

  async server({ workerServer }, provide) {
    await workerServer.resetData();
    await provide(workerServer);
  },

  allowConsoleMessage: [
    async ({ context }, provide) => {
      // Reanimated announces the Reduce Motion setting of the screenshot projects with a warning.
      const allowedPatterns = [/^\[Reanimated\] Reduced motion setting is enabled/];
      const messages: string[] = [];
      context.on('weberror', (webError) => messages.push(String(webError.error().stack)));
      context.on('console', (message) => {
        if (message.type() === 'error' || message.type() === 'warning') {
          messages.push(`${message.text()} (${message.location().url.split('?')[0]})`);
        }
      });
      await provide((pattern) => allowedPatterns.push(pattern));
      const unexpectedMessages = messages.filter(
        (text) => !allowedPatterns.some((pattern) => pattern.test(text)),
      );
      expect([...new Set(unexpectedMessages)], 'console errors and warnings').toEqual([]);
    },
    { auto: true },
  ],

  async stubApi({ context, server, allowConsoleMessage }, provide) {
    await provide(async (routeName, stub) => {
      // Chromium logs every request that fails.
      allowConsoleMessage(/^Failed to load resource/);
      await context.route(`${server.url}/**`, async (route, request) => {
        if (`${request.method()} ${new URL(request.url()).pathname}` !== routeName) {
          await route.fallback();
        } else if (stub === 'unreachable') {
          await route.abort('connectionrefused');
        } else if (stub !== 'pending') {
          await route.fulfill(stub);
        }
      });
    });
  },

  async openPhone({ context, server, fontScale }, provide) {
    // A file that is saved during the test must not reload the page.
    await context.routeWebSocket(/\/(hot|message)$/, () => {});

    await provide(async ({ deviceName = 'a', ...setup } = {}) => {
      const issuer = setup.isSignedIn ? await server.signIn() : null;
      const storage = await createPhoneStorage({ fontScale, ...setup }, issuer);
      const entries = Object.entries(storage).map(
        ([key, value]) => [getStorageKey(deviceName, key), value] as const,
      );

      const page = await context.newPage();
      await page.addInitScript((initialEntries) => {
        // The script runs again after a reload, which must keep the phone's data.
        if (sessionStorage.getItem('isSeeded') === null) {
          sessionStorage.setItem('isSeeded', 'true');
          initialEntries.forEach(([key, value]) => localStorage.setItem(key, value));
        }
      }, entries);
      const phone = new Phone(page);
      await page.goto(`${getPreviewUrl()}/?device=${deviceName}&apiPort=${server.port}`);
      return phone;
    });
  },
});
