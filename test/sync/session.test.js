import { DAY_MS, MINUTE_MS } from '@dayround/domain';

import { FAULTS } from '../../dev/backend/link.js';
import { PASSWORD, emailOf, sampleId } from '../../dev/sample/company.js';
import { RecordActions } from '../../src/actions';
import { selectOutbox } from '../../src/selectors';
import { startBackend } from '../support/backend.js';
import { afterTest } from '../support/cleanup.js';
import { createPhone, inTheField } from '../support/phone.js';
import { submittedVisitFields } from '../support/records.js';

const withQueuedVisit = async (phoneOptions, serverOptions) => {
  const { backend, physician, phone } = await inTheField(serverOptions, phoneOptions);
  if (phoneOptions?.isAutomatic) phone.connection.turn(false);
  phone.dispatch(RecordActions.create('visit', submittedVisitFields(physician)));
  return {
    ...backend,
    phone,
    phase: () => phone.session.getState().phase,
    visits: () => backend.store.find('visit', {}),
  };
};

const textOnDisk = phone =>
  [...phone.services.openStorage(`user-${sampleId('rep')}`).rows.values()].join();

test('after a 503 on reconnect, the phone tries again by itself well within 30 s', async () => {
  const { phone, visits } = await withQueuedVisit({ isAutomatic: true });
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  afterTest(jest.useRealTimers);
  await phone.sync();
  await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);

  phone.link.next('POST /sync', FAULTS.refuse(503, 'unavailable'));
  phone.connection.turn(true);
  await jest.advanceTimersByTimeAsync(2000);
  expect(phone.link.requests.filter(({ route }) => route === 'POST /sync')).toHaveLength(2);
  await phone.workspace().sync.stop();
  expect(await visits()).toHaveLength(1);
});

test.each(['fail', 'loseReply', 'portal'])(
  'a refresh that meets "%s" leaves the user signed in',
  async fault => {
    const { clock, phone, phase, visits } = await withQueuedVisit();
    clock.advance(20 * MINUTE_MS);
    phone.link.next('POST /auth/refresh', FAULTS[fault]());
    expect(await phone.sync()).toMatchObject({ code: 'unreachable' });
    expect(phase()).toBe('open');

    expect(await phone.sync()).toBeNull();
    expect(await visits()).toHaveLength(1);
  }
);

test('an expired sign-in refreshes once, returns to Sign-in and keeps the data', async () => {
  const { clock, phone, phase } = await withQueuedVisit();
  clock.advance(61 * DAY_MS);
  await phone.sync();
  expect(phase()).toBe('signedOut');
  expect(phone.link.requests.filter(({ route }) => route === 'POST /auth/refresh')).toHaveLength(1);

  await phone.signIn('rep');
  expect([phone.all('physician').length, phone.select(selectOutbox).length]).toEqual([1, 1]);
});

test("the next user neither sees nor sends the last one's work, which waits for its author", async () => {
  const { phone, visits } = await withQueuedVisit();
  await phone.session.signOut();
  await phone.signIn('manager');
  await phone.sync();
  expect([phone.all('visit'), await visits()]).toEqual([[], []]);

  await phone.session.signOut();
  await phone.signIn('rep');
  await phone.sync();
  expect(await visits()).toMatchObject([{ repId: sampleId('rep') }]);
});

test('deactivation wipes the copies and the unlock, and keeps the outbox', async () => {
  const { as, phone, phase, visits } = await withQueuedVisit();
  await as('admin').change('user', sampleId('rep'), { active: false });
  await phone.sync();
  await phone.restart();
  expect(phase()).toBe('signedOut');
  expect(textOnDisk(phone)).not.toContain('Haddad');

  await as('admin').change('user', sampleId('rep'), { active: true });
  await phone.signIn('rep');
  await phone.sync();
  expect(await visits()).toHaveLength(1);
});

test('someone deactivated while signed out has their copies wiped when they try to sign in', async () => {
  const { as, phone, visits } = await withQueuedVisit();
  await phone.session.signOut();
  await phone.signIn('manager');
  await phone.session.signOut();
  await as('admin').change('user', sampleId('rep'), { active: false });
  expect(textOnDisk(phone)).toContain('Haddad');

  await expect(phone.signIn('rep')).rejects.toMatchObject({ code: 'deactivated' });
  expect(textOnDisk(phone)).not.toContain('Haddad');

  await as('admin').change('user', sampleId('rep'), { active: true });
  await phone.signIn('rep');
  await phone.sync();
  expect(await visits()).toHaveLength(1);
});

test('two sign-ins at once make one', async () => {
  const phone = createPhone(await startBackend());
  await Promise.all([phone.signIn('rep'), phone.signIn('rep')]);
  expect(phone.link.requests).toMatchObject([{ route: 'POST /auth/login' }]);
});

test('work that ends after sign-out is kept, but never overwrites that of the next sign-in', async () => {
  const { phone } = await withQueuedVisit();
  const earlier = phone.workspace();
  const addPharmacy = ({ store, save }, name) => {
    store.dispatch(RecordActions.create('pharmacy', { name }));
    return save();
  };
  await phone.session.signOut();
  await addPharmacy(earlier, 'Late');
  await phone.signIn('rep');
  await addPharmacy(phone.workspace(), 'Next');
  await addPharmacy(earlier, 'Too late');

  await phone.restart();
  expect(phone.all('pharmacy')).toMatchObject([{ name: 'Late' }, { name: 'Next' }]);
});

test('an app that is too old is told so, and keeps its outbox', async () => {
  const { phone } = await withQueuedVisit({ appVersion: '1.10.0' }, { minAppVersion: '1.10.0' });
  phone.services.appVersion = '1.9.0';
  await phone.restart();
  expect(await phone.sync()).toEqual({ code: 'updateNeeded', message: 'Update needed' });
  expect(phone.select(selectOutbox)).toHaveLength(1);
});

test('the app locks after five minutes in the background, and not before', async () => {
  const { clock, phone, phase } = await withQueuedVisit();
  const phaseAfter = minutes => {
    phone.foreground.turn(false);
    clock.advance(minutes * MINUTE_MS);
    phone.foreground.turn(true);
    return phase();
  };
  expect([phaseAfter(4), phaseAfter(5)]).toEqual(['open', 'locked']);
});

test('a new installation does not inherit the sign-in left in the Keychain', async () => {
  const { phone, phase } = await withQueuedVisit();
  phone.services.openStorage.cache.clear();
  await phone.restart();
  expect(phase()).toBe('signedOut');
});

test('a release build refuses plain HTTP before sending anything', async () => {
  const phone = createPhone(await startBackend());
  await phone.session.start();
  const signInAt = serverUrl =>
    phone.session.signIn({ serverUrl, email: emailOf('rep'), password: PASSWORD });
  await expect(signInAt('HTTP://localhost')).rejects.toThrow('https://');
  expect(phone.link.requests).toEqual([]);

  await signInAt(' localhost/crm/ ');
  expect(phone.session.getState().account.serverUrl).toBe('https://localhost/crm');
});

test('calls give up after 15 s, and a failure is reported once, without the request', async () => {
  const { phone } = await withQueuedVisit();
  const timeouts = [];
  phone.link.fault = (_, config) => {
    timeouts.push(config.timeout);
    return Promise.reject(Object.assign(new Error('timeout'), { config }));
  };
  await phone.sync();
  await phone.sync();

  expect(timeouts).toEqual([15000, 15000]);
  expect(phone.reports).toMatchObject([{ area: 'sync' }]);
  expect(JSON.stringify(phone.reports)).not.toMatch(/Bearer|checkInLat/);
});
