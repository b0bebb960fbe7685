import { test as base, expect } from '@playwright/test';
import { preview } from 'vite';

import { panelRoutes } from '../../dev/backend/panelRoutes.js';
import { PASSWORD, emailOf } from '../../dev/sample/company.js';
import { hostConfig } from '../../dev/viteConfig.js';
import { STORES, middayZone, startBackend } from './backend.js';
import { afterTest, cleanUp } from './cleanup.js';
import { withSampleDatabase } from './sampleDatabase.js';
import { INSETS, checkAccess, checkKeyboard } from './screenChecks.js';

export { expect };

// Chromium's own notes of a request that failed offline or was refused, and the panel's faults.
const EXPECTED = /^(Failed to load resource|WebSocket connection to)|Staged fault/;

/** Serves the built app in front of a server, and resolves to its address. */
export const serveHost = async (serverUrl, mode) => {
  const host = await preview({ ...hostConfig({ serverUrl, mode }), logLevel: 'silent' });
  afterTest(host.close);
  return host.resolvedUrls.local[0];
};

export const asPhone = page => {
  const button = name => page.getByRole('button', { name, exact: true });
  const field = label => page.getByRole('textbox', { name: label, exact: true });
  return {
    page,
    button,
    field,
    text: words => page.locator('body').getByText(words).filter({ visible: true }),
    tap: (name, role = 'button') => page.getByRole(role, { name, exact: true }).click(),
    openTab: name => page.getByRole('tab', { name }).click(),
    setOffline: isOffline => page.context().setOffline(isOffline),
    /** One of the GPS_MODES of dev/host/device.js. */
    setGps: mode => page.locator('#panel select').selectOption(mode, { force: true }),
    letFiveMinutesPass: () => page.locator('#panel').getByText('+5 min').dispatchEvent('click'),
    untilSynced: () => expect(button(/^Sync status: Synced/)).toBeVisible({ timeout: 30000 }),
    signIn: async (email, password) => {
      await field('E-mail').fill(email);
      await field('Password').fill(password);
      await button('Sign in').click();
    },
    checkAccess: () => checkAccess(page),
    checkKeyboard: (label, buttonName) =>
      checkKeyboard(page, field(label), button(buttonName).last()),
  };
};

/**
 * `backend` is the real server on PostgreSQL with the sample company. `openPhone('rep')` signs in on
 * a new device, and `openHost(url)` only opens one. A warning in any console fails the test.
 */
export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern
  tidy: [({}, use) => use().then(cleanUp), { auto: true }],

  // eslint-disable-next-line no-empty-pattern
  sample: [({}, use) => withSampleDatabase(use), { scope: 'worker' }],

  backend: async ({ sample: { name, timeZone } }, use) => {
    const openStore = () => STORES.PostgreSQL(name);
    const backend = await startBackend({ openStore, seed: null, timeZone });
    backend.app.register(panelRoutes, { clock: backend.clock, mailbox: backend.mailbox });
    await use({
      ...backend,
      hostUrl: await serveHost(await backend.app.listen({ host: '127.0.0.1', port: 0 })),
    });
  },

  openHost: async ({ browser }, use) => {
    const complaints = [];
    await use(async (url, contextOptions) => {
      const context = await browser.newContext({ timezoneId: middayZone(), ...contextOptions });
      afterTest(() => context.close());
      const page = await context.newPage();
      page.on('pageerror', error => complaints.push(error.stack));
      page.on('console', message => {
        if (['warning', 'error'].includes(message.type()) && !EXPECTED.test(message.text()))
          complaints.push(message.text());
      });
      const devTools = await context.newCDPSession(page);
      await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: INSETS });
      await page.goto(url);
      return asPhone(page);
    });
    expect(complaints).toEqual([]);
  },

  openPhone: ({ backend, openHost }, use) =>
    use(async (account, contextOptions) => {
      const phone = await openHost(backend.hostUrl, contextOptions);
      await phone.signIn(emailOf(account), PASSWORD);
      await phone.untilSynced();
      return phone;
    }),
});
