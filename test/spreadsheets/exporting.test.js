import { wallTimeIn } from '@dayround/domain';
import { strFromU8, unzipSync } from 'fflate';
import zipObject from 'lodash/zipObject.js';
import readExcelFile from 'read-excel-file/node';

import { sampleId } from '../../dev/sample/company.js';
import { STORES, startBackend } from '../support/backend.js';
import { physicianFields, reportOn, submittedVisitFields } from '../support/records.js';
import { importAs } from '../support/spreadsheets.js';

const cycleId = sampleId('thisCycle');
const FORMULA = '=HYPERLINK("https://example.test","Dr Ray")';

const exportAs = (backend, account, kind, query) =>
  backend.as(account).call('GET', `/exports/${kind}`, { query });

/** Each sheet's rows, as objects keyed by heading. */
const sheetsFor = async (...request) =>
  Object.fromEntries(
    (await readExcelFile((await exportAs(...request)).rawPayload)).map(
      ({ sheet, data: [headings, ...rows] }) => [sheet, rows.map(row => zipObject(headings, row))]
    )
  );

const workOneVisit = async (rep, name) => {
  const physician = await rep.create('physician', physicianFields({ name }));
  const lines = [
    { productId: sampleId('corvanta'), qty: 30 },
    { productId: sampleId('lipexa'), qty: 5 },
  ];
  return {
    visit: await rep.create(
      'visit',
      submittedVisitFields(physician, reportOn(sampleId('corvanta'), 5))
    ),
    order: await rep.create('orderRequest', {
      kind: 'order',
      physicianId: physician.id,
      lines,
      note: '@SUM(A1)',
    }),
  };
};

test("a manager's workbooks hold the team's work and nobody else's", async () => {
  const backend = await startBackend({ openStore: STORES.PostgreSQL });
  const { visit, order } = await workOneVisit(backend.as('rep'), 'Dr Ours');
  await workOneVisit(backend.as('otherrep'), 'Dr Theirs');
  await backend.as('rep2').create('physician', physicianFields({ name: 'Dr Unseen' }));
  await backend.as('manager').change('orderRequest', order.id, { status: 'approved' });
  const sheets = (kind, query) => sheetsFor(backend, 'manager', kind, { cycleId, ...query });

  expect((await sheets('physician')).Physicians.map(({ Name }) => Name)).toEqual([
    'Dr Ours',
    'Dr Unseen',
  ]);

  const visits = await sheets('visit');
  expect(visits).toMatchObject({
    Visits: [
      { Physician: 'Dr Ours', Representative: 'Lena Fischer', Outcome: 'Valid', Minutes: 10 },
    ],
    'Products detailed': [{ Product: 'Corvanta', Samples: 2, Rating: 5, 'Visit id': visit.id }],
  });
  expect(visits.Visits[0]['Checked in'] / 1000).toBeCloseTo(
    Date.parse(wallTimeIn(visit.checkInAt, backend.timeZone)) / 1000,
    1
  );

  expect(
    (await sheets('orderRequest', { productId: sampleId('lipexa') }))['Orders and requests']
  ).toMatchObject([
    {
      Physician: 'Dr Ours',
      Product: 'Lipexa',
      Quantity: 5,
      Note: '@SUM(A1)',
      Status: 'Approved',
      'Status set by': 'Marta Ibáñez',
    },
  ]);

  expect(await sheets('figures', { productId: sampleId('corvanta') })).toMatchObject({
    Summary: [
      {
        Cycle: 'Cycle 12',
        'Team as of': new Date(backend.today()),
        'Physicians visited': 1,
        Physicians: 2,
        Coverage: 0.5,
      },
    ],
    Products: [
      { Product: 'Corvanta', Visits: 1, Units: 30, 'Average rating': 5, 'Market share': null },
    ],
  });

  expect((await sheets('visit', { repId: sampleId('rep2') })).Visits).toEqual([]);
  expect((await sheetsFor(backend, 'admin', 'visit', { cycleId })).Visits).toHaveLength(2);
});

test.each(['physician', 'visit', 'orderRequest', 'figures'])(
  'the %s export is refused to representatives, and for another team',
  async kind => {
    const backend = await startBackend();
    expect((await exportAs(backend, 'rep', kind, { cycleId })).statusCode).toBe(403);
    expect(
      (await exportAs(backend, 'othermanager', kind, { cycleId, repId: sampleId('rep') }))
        .statusCode
    ).toBe(403);
  }
);

test('exported physicians hold no formula, and import again unchanged', async () => {
  const backend = await startBackend();
  await backend.as('admin').change('user', sampleId('rep2'), { name: 'Lena Fischer' });
  await backend.as('admin').change('territory', sampleId('north'), { name: 'Central' });
  for (const fields of [
    {
      name: FORMULA,
      phone: '+34 915 550 101',
      clinic: '-1+2',
      lat: 40.123456789012344,
      lng: -1e-7,
    },
    { name: ' Dr  Spaced\n', phone: '0091', externalId: '007', area: 'N/A', archived: true },
    { name: 'د. أمل 👩‍⚕️', clinic: '<b>A & B</b> _x000D_', specialty: '' },
    {},
    {},
  ])
    await backend.as('rep').create('physician', physicianFields(fields));

  const { rawPayload } = await exportAs(backend, 'manager', 'physician');
  expect(strFromU8(unzipSync(rawPayload)['xl/worksheets/sheet1.xml'])).not.toContain('<f>');
  expect((await sheetsFor(backend, 'manager', 'physician')).Physicians).toContainEqual(
    expect.objectContaining({ Name: FORMULA, Phone: '+34 915 550 101', Clinic: '-1+2' })
  );
  expect(await importAs(backend, 'physician', rawPayload)).toMatchObject({
    created: 0,
    updates: [],
    unchanged: 5,
    problems: [],
  });
});
