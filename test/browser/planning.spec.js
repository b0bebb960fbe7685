import { addDays } from '@dayround/domain';

import { sampleId } from '../../dev/sample/company.js';
import { expect, test } from '../support/browser.js';
import { northOfClinic, physicianFields } from '../support/records.js';

const middleOf = async locator => {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2, right: x + width };
};

const drag = async ({ page }, from, to, holdMs) => {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.waitForTimeout(holdMs);
  await page.mouse.move(to.x, to.y, { steps: 12 });
  await page.mouse.up();
};

test('check 2: a class A physician dragged onto two days blocks the plan', async ({
  openPhone,
  backend,
}) => {
  await backend.as('newrep').create('physician', physicianFields());
  const phone = await openPhone('newrep');
  await phone.tap('Cycle plan');
  await phone.tap('Cycle 13', 'radio');
  await expect(phone.text('No plan for this cycle — start planning')).toBeVisible();
  await phone.checkAccess();

  const physician = phone.button(/Dr Amal Haddad/);
  const monday = week => phone.button(/^Mon/).nth(week);
  const row = await middleOf(physician);
  await drag(phone, { ...row, x: row.right - 20 }, await middleOf(monday(0)), 0);
  await expect(monday(0)).toHaveAccessibleName(/1 visit$/);
  await drag(phone, await middleOf(physician), await middleOf(monday(1)), 800);
  await expect(monday(1)).toHaveAccessibleName(/1 visit$/);

  await phone.tap('Send for approval');
  await expect(phone.page.getByRole('dialog')).toContainText(/Dr Amal Haddad.*1 more visit needed/);
  await phone.checkAccess();
  await phone.tap('Close');
  const stored = () => backend.store.find('cyclePlan', { repId: sampleId('newrep') });
  await expect.poll(stored).toMatchObject([{ status: 'draft' }]);

  await physician.click();
  await phone.checkAccess();
  await monday(2).click();
  await phone.tap('Send for approval');
  await expect.poll(stored).toMatchObject([{ status: 'submitted' }]);
  await phone.checkAccess();

  await phone.tap('Back');
  await phone.tap('Route');
  await expect(phone.text('No stops on this day')).toBeVisible();
  await phone.checkAccess();
});

test('check 10: Optimise reorders four stops online, and leaves them alone offline', async ({
  openPhone,
  backend,
}) => {
  const rep = backend.as('newrep');
  for (const [position, km] of [1, 7, 3, 9].entries()) {
    const { id } = await rep.create(
      'physician',
      physicianFields({ name: `Dr ${km}`, ...northOfClinic(km * 1000) })
    );
    await rep.create('visit', { physicianId: id, plannedDate: backend.today(), position });
  }
  const phone = await openPhone('newrep');
  const expectOrder = (...order) =>
    expect(phone.button(/^\d Dr/)).toContainText(order.map((km, index) => `${index + 1}Dr ${km}`));
  await phone.tap('Route');
  await expect(phone.text('Total · 16.0 km, 44 min')).toBeVisible();

  await phone.setOffline(true);
  await phone.tap('Optimise');
  await expect(phone.text('Optimise needs a connection. The order is unchanged.')).toBeVisible();
  await expectOrder(1, 7, 3, 9);
  await phone.tap(/^Day:/);
  await phone.checkAccess();
  await phone.tap('Close');

  await phone.setOffline(false);
  await phone.tap('Optimise');
  await expect(phone.text('The new order saves 8.0 km, about 22 min.')).toBeVisible();
  await expect(phone.text('Total · 8.0 km, 22 min')).toBeVisible();
  await expectOrder(1, 3, 7, 9);
  await phone.checkAccess();

  await drag(
    phone,
    await middleOf(phone.button('Reorder Dr 7')),
    await middleOf(phone.button('Reorder Dr 1')),
    800
  );
  await expectOrder(7, 1, 3, 9);
  await phone.tap('Back');
  await expect(phone.text('about 14.0 km, 38 min')).toBeVisible();
  await expectOrder(7, 1, 3, 9);
  await expect
    .poll(() => backend.store.find('visit', { repId: sampleId('newrep'), position: 0 }))
    .toMatchObject([{ physicianName: 'Dr 7' }]);

  await phone.tap(/^1 Dr 7/);
  await phone.tap('Move');
  await phone.checkAccess();
  await phone.tap(/^Move to/);
  await expectOrder(1, 3, 9);
});

test('a plan made offline in one tap is returned, changed and approved', async ({ openPhone }) => {
  const [rep, manager] = await Promise.all([openPhone('rep'), openPhone('manager')]);
  await rep.tap('Cycle plan');
  await rep.tap('Cycle 13', 'radio');
  await rep.setOffline(true);
  await rep.tap('Planning options');
  await rep.tap('Use my location');
  await rep.checkAccess();
  await rep.tap('Close');
  await rep.tap('Plan for me');
  await expect(rep.text('131 visits planned.')).toBeVisible();
  await rep.checkAccess();
  await rep.tap('Send for approval');
  await rep.setOffline(false);
  await rep.untilSynced();

  await manager.tap(/^Cycle plans.*Lena Fischer/);
  await manager.tap('Lena Fischer Cycle 13');
  await expect(manager.text(/131 visits · about [\d.]+\skm/)).toBeVisible();
  await manager.checkAccess();
  const friday = phone => phone.button(/^Fri/).first();
  await friday(manager).click();
  await manager.checkAccess();
  await manager.tap('Close');
  await manager.tap('Return');
  await manager.checkAccess();
  await manager.checkKeyboard('What should change?', 'Return with this note');
  await manager.field('What should change?').fill('Keep the first Friday free.');
  await manager.tap('Return with this note');

  await expect(
    rep.page.getByRole('status').getByText(/returned .* Keep the first Friday free/)
  ).toBeVisible();
  await friday(rep).click();
  await rep.tap('Day off', 'checkbox');
  await rep.checkAccess();
  await rep.tap('Move to the best other days');
  await rep.tap('Close');
  await rep.tap('Send for approval');

  await expect(friday(manager)).toHaveAccessibleName(/^[^·]+· Off$/);
  await manager.tap('Approve');
  await expect(rep.text('Approved · Cycle 13')).toBeVisible();
});

test('an approved plan shows its repair, and stores it only once it is kept', async ({
  openPhone,
  backend,
}) => {
  const { id: physicianId } = await backend
    .as('rep')
    .create('physician', physicianFields({ name: 'Dr Newcomer', class: 'B' }));
  await backend.as('admin').change('cycle', sampleId('nextCycle'), { name: 'The spring campaign' });
  const stored = () => backend.store.find('visit', { physicianId });
  const phone = await openPhone('rep');
  await phone.tap('Cycle plan');
  for (const sheet of ['Cycle: Cycle 12', 'Add a visit']) {
    await phone.tap(sheet);
    await phone.checkAccess();
    await phone.tap('Close');
  }

  await phone.tap('Plan for me');
  await expect(phone.text(/visits would be added/)).toBeVisible();
  await expect(phone.text('Dr Newcomer')).toHaveCount(2);
  await phone.checkAccess();
  await phone.tap('Back');
  await phone.checkAccess();
  await phone.tap('Discard');

  await phone.tap('Cycle plan');
  await phone.tap('Plan for me');
  expect(await stored()).toEqual([]);
  await phone.tap('Keep');
  await expect.poll(stored).toHaveLength(2);
});

test('a plan says when it has left the phone, run out of days or has no cycle', async ({
  openPhone,
  backend,
}) => {
  const admin = backend.as('admin');
  const setDays = (cycle, from, to) =>
    admin.change('cycle', sampleId(cycle), {
      start: addDays(backend.today(), from),
      end: addDays(backend.today(), to),
    });
  const [manager, rep] = await Promise.all([openPhone('manager'), openPhone('rep')]);
  const expectOn = async (phone, words) => {
    await expect(phone.text(words)).toBeVisible();
    await phone.checkAccess();
  };

  await manager.tap(/^Cycle plans/);
  await admin.change('user', sampleId('rep2'), { managerId: sampleId('othermanager') });
  await expectOn(manager, 'This plan is not on your phone');

  await rep.tap('Cycle plan');
  await expect(rep.text('Cycle 13')).toHaveCount(1);
  await setDays('thisCycle', -5, 0);
  await setDays('nextCycle', -200, -190);
  await expect(rep.text('Cycle 13')).toHaveCount(0);
  await rep.tap('Back');
  await rep.tap(/^1 Dr/);
  await rep.tap('Move');
  await expectOn(rep, 'no other working day left');
  await rep.tap('Close');
  await rep.tap('Back');

  await setDays('thisCycle', -5, -1);
  await rep.tap('Cycle plan');
  await expectOn(rep, 'No cycle to plan');
});
