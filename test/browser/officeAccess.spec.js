import { newId } from '@dayround/domain';
import range from 'lodash/range.js';

import { sampleId } from '../../dev/sample/company.js';
import { expect, test } from '../support/browser.js';

// The managers' and admins' screens and sheets that no other browser test checks on its way.

const tourOf = phone => {
  const tapAll = async names => {
    for (const name of names) await phone.button(name).first().click();
  };
  const checkPage = async (taps, landmark) => {
    await tapAll(taps);
    await expect(phone.text(landmark).first()).toBeVisible();
    await phone.checkAccess();
  };
  const checkSheets = async (...openers) => {
    for (const opener of openers) {
      await tapAll([opener]);
      await expect(phone.button('Close')).toBeInViewport();
      await phone.checkAccess();
      await phone.tap('Close');
    }
  };
  return { tapAll, checkPage, checkSheets };
};

test("a manager's other screens and sheets pass the access checks, in the dark", async ({
  openPhone,
  backend,
}) => {
  const [{ id, lat, lng }] = await backend.store.find('physician', { name: 'Dr Jonas Weber' });
  await backend.as('rep').change('physician', id, { lat: lat + 0.01, lng });
  await backend
    .as('newrep')
    .create('cyclePlan', { cycleId: sampleId('nextCycle'), status: 'submitted' });
  const phone = await openPhone('manager', { colorScheme: 'dark' });
  const { tapAll, checkPage, checkSheets } = tourOf(phone);

  await checkSheets(/^Cycle plans/);
  await tapAll([/^Moved pins/]);
  await checkSheets('Undo the move');
  await tapAll(['Back', /^Flagged visits/]);
  await checkSheets('Reject');
  await tapAll(['Back']);

  await phone.openTab('Messages');
  await checkPage([/^My team/], 'Welcome, Iris!');
  await phone.checkKeyboard('Message', 'Send');
  await tapAll(['Back']);

  await phone.openTab('News');
  await checkSheets(/^Competitor/, /^Category/);
  await checkPage(['Post', 'Post'], 'Category is required');
  await checkSheets(/^Competitor/, /^Product/);
  await phone.tap('Price', 'radio');
  await checkPage(['Back'], 'Discard your changes?');
  await tapAll(['Discard']);

  await phone.openTab('Dashboard');
  await checkPage([], 'Coverage by representative');
  await checkSheets(/^Cycle:/, /^Team:/, /^Product:/);
  await phone.setOffline(true);
  await checkPage([/^Cycle:/, /^Cycle 11/], 'These figures need a connection');
});

test("an admin's other screens and sheets pass the access checks", async ({
  openPhone,
  backend,
}) => {
  await backend
    .as('admin')
    .push(range(12).map(() => ({ type: 'territory', fields: { name: newId() } })));
  const phone = await openPhone('admin');
  const { tapAll, checkPage, checkSheets } = tourOf(phone);
  await checkPage([], 'Waiting for a decision ·');
  await checkSheets(/^Team:/);

  await phone.openTab('Admin');
  await checkPage([/^Territories/], 'No representative');
  await checkPage([/No representative/], 'Delete');
  await checkSheets('Delete');
  await checkPage(['Back', 'Back', /^Competitor products/], 'Statevia');
  await checkPage([/^Statevia/], 'Product line');
  await tapAll(['Back', 'Back', /^Users/, 'Add user']);
  await checkSheets(/^Territory/, /^Reports to/);
  await checkPage(['Back', 'Back', /^Cycles/], 'Current');
  await checkPage(['Add cycle'], 'First day');
  await checkSheets(/^First day/);
  await checkPage(['Back', 'Back', /^Company/], 'Working days');
  await checkSheets(/^Time zone/);

  await checkPage(['Back', /^Targets/], 'Pavel Horák');
  await checkSheets(/^Cycle:/, 'Copy previous');
  await checkPage([/^Lena Fischer/], 'Delete the target');
  await checkSheets('Delete the target');
  await checkPage(['Back', 'Set targets'], 'Visit target');
  await phone.checkKeyboard('Unit target', 'Save');
  await checkSheets(/^For:/, /^Product:/);
  await tapAll(['Back', 'Back', 'Export']);
  await checkSheets(/^Cycle:/, /^Representative or team:/, /^Product:/);
});
