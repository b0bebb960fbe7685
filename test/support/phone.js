import assert from 'node:assert';

import memoize from 'lodash/memoize.js';

import { createLink } from '../../dev/backend/link.js';
import { PASSWORD, emailOf } from '../../dev/sample/company.js';
import { createClock } from '../../dev/standIns/clock.js';
import { createMemoryStorage } from '../../dev/standIns/memoryStorage.js';
import { createSwitch } from '../../dev/standIns/switch.js';
import { createSession } from '../../src/authentication';
import { selectAll, selectRecord } from '../../src/selectors';
import { openWorkspace } from '../../src/Workspace';
import { startBackend } from './backend.js';
import { afterTest } from './cleanup.js';
import { eventually } from './eventually.js';
import { createFileServices } from './fileServices.js';
import { createLiveServices } from './liveServices.js';
import { createPickerServices } from './pickerServices.js';
import { CLINIC, physicianFields } from './records.js';

/**
 * The app's real session, store and sync on a stand-in device, linked to a test backend. It syncs
 * only when `sync()` is called, unless `isAutomatic`.
 */
export const createPhone = (backend, { isAutomatic = false, ...overrides } = {}) => {
  const link = createLink(backend.app);
  const connection = createSwitch();
  const foreground = createSwitch();
  const workspace = () => phone.session.getState().workspace;

  const services = {
    appVersion: '1.0.0',
    serverUrl: 'https://localhost',
    httpAdapter: config =>
      connection.isOn() ? link.adapter(config) : Promise.reject(new Error('Offline')),
    clock: createClock(backend.clock),
    crashReporter: { report: (error, area) => phone.reports.push({ error, area }) },
    openStorage: memoize(() => createMemoryStorage()),
    secrets: createMemoryStorage(),
    biometrics: { isAvailable: async () => true, confirm: async () => true },
    network: connection,
    appState: { isActive: foreground.isOn, subscribe: foreground.subscribe },
    location: { read: async () => phone.gps },
    openLink: async url => phone.openedLinks.push(url),
    ...createLiveServices({ backend, connection }),
    ...createFileServices(),
    ...createPickerServices(),
    ...overrides,
  };
  const launch = () =>
    createSession(services, (_, options, jobs) =>
      openWorkspace(services, options, isAutomatic ? jobs : [])
    );

  const phone = {
    services,
    link,
    connection,
    foreground,
    workspace,
    session: launch(),
    gps: { fix: { ...CLINIC, accuracyM: 10, mocked: false } },
    reports: [],
    openedLinks: [],

    dispatch: action => workspace().store.dispatch(action),
    select: (selector, ...args) => selector(workspace().store.getState(), ...args),
    get: (type, id) => phone.select(selectRecord, type, id),
    all: type => phone.select(selectAll, type),
    sync: () => workspace().sync.run(),

    signIn: async account => {
      await phone.session.start();
      await phone.session.signIn({
        serverUrl: services.serverUrl,
        email: emailOf(account),
        password: PASSWORD,
      });
    },
    restart: async () => {
      await workspace()?.close();
      // A sign-in that has just been refused is forgotten last, after any wipe.
      if (phone.session.getState().notice)
        await eventually(() => assert(!phone.session.getState().account.token));
      foreground.forgetListeners();
      phone.session = launch();
      await phone.session.start();
    },
  };
  afterTest(() => workspace()?.close());
  return phone;
};

/** A phone that has signed in as a sample account and synced once. */
export const signedInPhone = async (backend, account, options) => {
  const phone = createPhone(backend, options);
  await phone.signIn(account);
  await phone.sync();
  return phone;
};

/** A backend with one `physician`, and their representative's `phone`. */
export const inTheField = async (serverOptions, phoneOptions) => {
  const backend = await startBackend(serverOptions);
  const physician = await backend.as('rep').create('physician', physicianFields());
  return {
    ...backend,
    backend,
    physician,
    phone: await signedInPhone(backend, 'rep', phoneOptions),
  };
};
