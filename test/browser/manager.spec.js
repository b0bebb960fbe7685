import { expect, test } from '../support/browser.js';

test("check 4: a visit from 500 m away is flagged far, and is in the manager's list", async ({
  openPhone,
  backend,
}) => {
  const rep = await openPhone('rep');
  await rep.setGps('500 m from it');
  await rep.tap('Check in');
  await rep.tap('Corvanta', 'checkbox');
  await rep.tap('4', 'radio');
  await rep.field('Note for your manager').fill('Met at the café');
  await rep.letFiveMinutesPass();
  await rep.tap('Submit');
  await expect(rep.button(/Submitted Far$/)).toBeVisible();
  await rep.untilSynced();

  const manager = await openPhone('manager');
  await manager.checkAccess();
  await manager.tap(/^Flagged visits/);
  await expect(manager.text('Checked in 500 m from the pin, accurate to 12 m.')).toBeVisible();
  await expect(manager.text('Lena Fischer: “Met at the café”')).toBeVisible();
  await manager.checkAccess();
  await manager.tap('Accept with a note');
  await manager.field('Note for Lena Fischer').fill('Fine this once');
  await manager.checkAccess();
  await manager.page.getByRole('dialog').getByRole('button', { name: 'Accept' }).click();

  // Next in the queue is the sample company's physician whose clinic has moved.
  await manager.tap('Move the pin here');
  await manager.checkAccess();
  await manager.tap('Move and accept');
  await manager.tap('Accepted', 'radio');
  await manager.checkAccess();
  await manager.tap('Back');

  const [{ id, lat, lng }] = await backend.store.find('physician', { name: 'Dr Jonas Weber' });
  await backend.as('rep').change('physician', id, { lat: lat + 0.01, lng });
  await manager.tap(/^Moved pins/);
  await expect(manager.text('Lena Fischer moved the pin 1.1 km.')).toBeVisible();
  await manager.checkAccess();
  await manager.tap('Back');
  await manager.tap(/^Lena Fischer 1 of/);
  await manager.checkAccess();

  await rep.tap(/Flagged visit · Fine this once Accepted$/);
  await expect(rep.text('Accepted by Marta Ibáñez, so it counts.')).toBeVisible();
});

test('check 7: 30 of 120 is a share of 25%, and 130 of 120 is refused', async ({
  openPhone,
  backend,
}) => {
  const phone = await openPhone('rep');
  await phone.openTab('Physicians');
  await phone.field('Name, clinic or specialty').fill('hana novak');
  await phone.tap(/Dr Hana Novak/);
  await phone.tap('New entry');
  await phone.tap('Corvanta', 'checkbox');
  await phone.field('Own prescriptions').fill('30');
  await phone.field('Category prescriptions').fill('120');
  await phone.tap('Save');

  await phone.tap(/^Corvanta Cycle 12 · 30 of 120 25%$/);
  await phone.field('Own prescriptions').fill('130');
  await phone.tap('Save');
  const message = 'Own prescriptions cannot exceed the category total';
  await expect(phone.text(message)).toBeVisible();
  await phone.checkAccess();

  const [{ id: physicianId }] = await backend.store.find('physician', { name: 'Dr Hana Novak' });
  const [entry] = await backend.store.find('marketShareEntry', { physicianId });
  expect(entry).toMatchObject({ ownRx: 30, categoryRx: 120 });
  expect(
    await backend.as('rep').change('marketShareEntry', entry.id, { ownRx: 130, categoryRx: 120 })
  ).toMatchObject({ status: 422, error: { field: 'ownRx', message } });
});

test('check 8: an order made offline shows Approved, with its time, on both devices', async ({
  openPhone,
}) => {
  const rep = await openPhone('rep');
  await rep.setOffline(true);
  await rep.tap('Orders');
  await rep.tap('New order or request');
  await rep.tap('Pharmacy', 'radio');
  await rep.tap('Add a pharmacy');
  await rep.field('Name').fill('Farmacia del Sol');
  await rep.checkAccess();
  await rep.tap('Add pharmacy');
  await rep.tap('Lipexa', 'checkbox');
  await rep.field('Quantity of Lipexa').fill('1,200');
  await rep.checkAccess();
  await rep.tap('Save');
  await rep.tap(/^Farmacia del Sol.*Lipexa × 1,200 Unsynced Open$/);
  await rep.setOffline(false);
  await rep.untilSynced();

  const manager = await openPhone('manager');
  await manager.tap(/^Orders & requests/);
  await manager.checkAccess();
  await manager.tap(/^Farmacia del Sol/);
  await manager.checkAccess();
  await manager.tap('Approve');

  const approval = /^Approved\w+,? \d+ \w+, \d+:\d\dMarta Ibáñez$/;
  await expect(manager.text(approval)).toBeVisible();
  await expect(rep.text(approval)).toHaveText(await manager.text(approval).textContent());
});
