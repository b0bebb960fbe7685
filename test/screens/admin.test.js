import { LIMITS, MINUTE_MS } from '@dayround/domain';
import { createServices } from '@dayround/server';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import times from 'lodash/times';

import { emailOf, sampleId } from '../../dev/sample/company.js';
import { actAs } from '../../dev/sample/foundCompany.js';
import { startBackend } from '../support/backend.js';
import { openApp, tap, type } from '../support/screens.js';

const ana = { name: 'Ana Sousa', email: emailOf('ana'), role: 'manager' };

const openAdminTab = async prepare => {
  const backend = await startBackend();
  await prepare?.(backend);
  const phone = await openApp(backend, 'admin');
  fireEvent.press(await screen.findByText('Admin'));
  return {
    backend,
    setOnline: isOn => act(async () => phone.connection.turn(isOn)),
    sync: () => act(phone.sync),
    expectStored: (recordType, where, expected) =>
      waitFor(async () =>
        expect(await backend.store.find(recordType, where)).toMatchObject(expected)
      ),
  };
};

const see = async words => expect(await screen.findByText(words)).toBeOnTheScreen();

/** Taps a sheet's button, which may share its name with the one that opened the sheet. */
const confirm = name => act(async () => fireEvent.press(screen.getAllByLabelText(name).at(-1)));

const targetKey = (account, product, cycle = 'thisCycle') => ({
  repId: sampleId(account),
  productId: sampleId(product),
  cycleId: sampleId(cycle),
});
const addTarget = (backend, visitTarget, ...key) =>
  backend.as('admin').create('target', { ...targetKey(...key), visitTarget, unitTarget: 500 });

test('an unused product is deleted, and a used one is retired and can be restored', async () => {
  const { expectStored } = await openAdminTab(backend => addTarget(backend, 9, 'rep', 'corvanta'));
  await tap(/^Products/);
  for (const product of [/^Lipexa/, /^Corvanta/]) {
    await tap(product);
    await tap('Delete');
    await confirm('Delete');
  }
  await see('Corvanta is in use, so was retired instead');
  await expectStored('product', { name: ['Lipexa', 'Corvanta'] }, [{ retired: true }]);

  await tap(/^Corvanta/);
  await tap('Restore');
  await expectStored('product', { name: 'Corvanta' }, [{ retired: false }]);
});

test('a cycle is added offline, once its dates no longer overlap another', async () => {
  const { backend, setOnline, expectStored } = await openAdminTab();
  await setOnline(false);
  await tap(/^Cycles/);
  await tap('Add cycle');
  await type('Name', ' Spring ');
  await tap('Increase Class A');
  await tap(/^First day/);
  await type('First day', backend.today());
  await tap('Save');
  await see(/^These dates overlap Cycle/);

  await type('First day', '2099-03-01');
  await tap(/^Last day/);
  await type('Last day', '2099-03-31');
  await tap('Save');
  await see('Spring was added');
  await setOnline(true);
  await expectStored('cycle', { name: 'Spring' }, [
    { start: '2099-03-01', end: '2099-03-31', requiredFreq: { A: 4, B: 2, C: 1 } },
  ]);
});

test("the company's time zone and working days can be changed", async () => {
  const { expectStored } = await openAdminTab();
  await tap(/^Company/);
  await tap(/^Time zone/);
  await type('Search', 'sao paulo');
  await tap('America/Sao Paulo');
  await tap('Friday', 'checkbox');
  await tap('Sunday', 'checkbox');
  await tap('Save');
  await expectStored('company', {}, [
    { timeZone: 'America/Sao_Paulo', workingDays: [1, 2, 3, 4, 7] },
  ]);
});

test('an invitation that was not sent is pointed out, and can be resent', async () => {
  const { backend, sync, expectStored } = await openAdminTab();
  jest.spyOn(backend.app.services.mail, 'send').mockRejectedValueOnce(new Error('Down'));
  await backend.as('admin').create('user', ana);
  await expectStored('user', ana, [{ invitation: 'failed' }]);
  await sync();

  await see('The invitation to Ana Sousa was not sent.');
  await tap('Resend');
  await expectStored('user', ana, [{ invitation: 'sent' }]);
});

test('an invitation left queued by a server that stopped can be resent', async () => {
  const { expectStored } = await openAdminTab(async ({ store, clock }) => {
    await actAs(createServices({ store, clock }), 'admin', [{ type: 'user', fields: { ...ana } }]);
    clock.advance(12 * MINUTE_MS);
  });
  await tap('Resend');
  await expectStored('user', ana, [{ invitation: 'sent' }]);
});

test('deactivating shows the last sync first, and the last admin stays one', async () => {
  const { expectStored } = await openAdminTab(backend => backend.as('rep').pull());
  await tap(/^Users/);
  await type('Search', 'central');
  expect(screen.queryByText('Nora Lindqvist')).toBeNull();
  await tap(/^Lena Fischer/);
  await tap('Deactivate');
  await see(/^Last synced .*Their access ends/);
  await confirm('Deactivate');
  await expectStored('user', { id: sampleId('rep') }, [{ active: false }]);

  await tap('Back');
  await type('Search', 'nora');
  await tap(/^Nora Lindqvist/);
  await tap('Manager', 'radio');
  await tap('Save');
  await see('The last admin cannot be removed');
});

test('the form for targets asks for a product when there is none, and then carries on', async () => {
  await openAdminTab(async backend => {
    for (const product of ['corvanta', 'tensoril', 'lipexa'])
      await backend.as('admin').change('product', sampleId(product), { retired: true });
  });
  await tap(/^Targets/);
  await tap('Set targets');
  await see('Targets need a product first');
  await tap('Add product');
  await type('Name', 'Lusavix');
  await tap('Save');
  await see('Visit target');
});

describe('in a company too large for the phone to carry', () => {
  const openTargets = () =>
    openAdminTab(async backend => {
      const admin = backend.as('admin');
      await admin.push(
        times(LIMITS.carriedTerritories, n => ({
          type: 'territory',
          fields: { name: `Zone ${n}` },
        }))
      );
      await addTarget(backend, 11, 'rep', 'corvanta', 'lastCycle');
      await addTarget(backend, 12, 'rep2', 'lipexa', 'lastCycle');
      await addTarget(backend, 13, 'otherrep', 'lipexa', 'lastCycle');
      await addTarget(backend, 21, 'rep', 'corvanta');
      await addTarget(backend, 22, 'rep', 'tensoril');
      await admin.change('user', sampleId('otherrep'), { active: false });
    });
  const listed = () => screen.getAllByText(/ visits · /).map(({ props }) => props.children);

  test('targets edited offline show at once, and land on the records that exist', async () => {
    const { setOnline, expectStored } = await openTargets();
    await tap(/^Targets/);
    await tap(/Tensoril · 22 visits/);
    await setOnline(false);
    await tap('Delete the target');
    await confirm('Delete');

    await tap('Set targets');
    await tap(/^For/);
    await tap(/^Marta Ibáñez’s team/);
    await tap(/^Product/);
    await tap('Corvanta');
    await type('Visit target', '40');
    await tap('Save');
    await see(/^The server cannot be reached/);
    const expected = [0, 500, 0].map(units => `Corvanta · 40 visits · ${units} units`);
    expect(listed()).toEqual(expected);

    await setOnline(true);
    await expectStored(
      'target',
      { cycleId: sampleId('thisCycle') },
      [500, 0, 0].map(unitTarget => ({ visitTarget: 40, unitTarget }))
    );
    expect(listed()).toEqual(expected);
  });

  test('copying offline fills in what is missing, without having seen either cycle', async () => {
    const { setOnline } = await openTargets();
    await setOnline(false);
    await tap(/^Targets/);
    await tap('Copy previous');
    await confirm('Copy');
    await setOnline(true);

    await see('Omar Said');
    expect(listed()).toEqual([
      'Corvanta · 21 visits · 500 units',
      'Tensoril · 22 visits · 500 units',
      'Lipexa · 12 visits · 500 units',
    ]);
  });
});
