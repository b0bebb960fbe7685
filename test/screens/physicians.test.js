import { DAY_MS, addDays, newId } from '@dayround/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import range from 'lodash/range';

import { cyclesAround, sampleId } from '../../dev/sample/company.js';
import { LocalActions } from '../../src/actions';
import { CARRIED_TEAM } from '../../src/selectors';
import { startBackend } from '../support/backend.js';
import { physicianFields, submittedVisitFields } from '../support/records.js';
import { openApp, tap, type } from '../support/screens.js';
import { expectStored, expectText, setOnline, tapInSheet } from '../support/screenSteps.js';

const OTHERS = [
  { name: 'Dr Tomás Ruiz', specialty: 'Neurology', class: 'B', clinic: 'St Anne', area: 'Harbour' },
  { name: 'Dr Zoë Müller', specialty: 'cardiology', class: 'B', area: 'Old Town' },
];

const openPhysicians = async (prepare, account = 'rep') => {
  const backend = await startBackend();
  const rep = backend.as('rep');
  const physician = await rep.create('physician', physicianFields());
  for (const fields of OTHERS) await rep.create('physician', physicianFields(fields));
  await prepare?.({ backend, rep, physician });
  const phone = await openApp(backend, account);
  await act(async () => fireEvent.press(screen.getByText('Physicians')));
  return { phone, physician, backend };
};

const listed = () => screen.queryAllByText(/^Dr /).map(({ props }) => props.children);

test('search ignores case, accents and word order, and filters combine', async () => {
  await openPhysicians();
  const search = text => type('Name, clinic or specialty', text);
  await search('  MULLER zoe');
  expect(listed()).toEqual(['Dr Zoë Müller']);
  await search('st ánne');
  expect(listed()).toEqual(['Dr Tomás Ruiz']);
  await search('.*');
  await expectText('Nothing matches');
  await tap('Clear the search');

  await tap('Specialty: Any');
  await tap('Cardiology');
  expect(listed()).toEqual(['Dr Amal Haddad', 'Dr Zoë Müller']);
  await tap('Class: Any');
  await tap('Class B');
  expect(listed()).toEqual(['Dr Zoë Müller']);
  await tap('Area: Any');
  await tap('Harbour');
  expect(listed()).toEqual([]);
});

test('the form shows a namesake first, and keeps what was typed when GPS is denied', async () => {
  const { phone, backend } = await openPhysicians();
  await tap('Add physician');
  await type('Name', 'tomas  RUIZ');
  await expectText('Already in this territory');
  await tap('C', 'radio');

  const { gps } = phone;
  phone.gps = { problem: 'denied' };
  await tap('Use my location');
  await expectText(/^Location access is off/);
  await tap('Add anyway');
  await expectText('Set the location by GPS or on the map');

  phone.gps = gps;
  await tap('Use my location');
  await tap('Add anyway');
  await expectStored(backend, 'physician', [{ name: 'tomas  RUIZ', lat: 40.42 }], { class: 'C' });
});

test('a physician is edited, archived and restored', async () => {
  const { physician, backend } = await openPhysicians();
  await tap('Dr Amal Haddad');
  await tap('Edit');
  await type('Clinic', ' Hill Street Practice ');
  await tap('Save');
  await expectText('Cardiology · Hill Street Practice');

  await tap('Archive');
  await tapInSheet('Archive Dr Amal Haddad?', 'Archive');
  await tap('Back');
  await expectText('2 active');
  await tap('Show 1 archived');
  await expectText('1 archived');
  await tap('Dr Amal Haddad');
  await tap('Restore');
  await expectStored(
    backend,
    'physician',
    [{ clinic: 'Hill Street Practice', archived: false, history: [{ to: true }, { to: false }] }],
    { id: physician.id }
  );
  await tap('Back');
  await expectText('3 active');
});

test('the form of a physician who is handed over meanwhile cannot save them as a new one', async () => {
  const { physician, backend } = await openPhysicians();
  await tap('Dr Amal Haddad');
  await tap('Edit');
  await backend.as('manager').change('physician', physician.id, { ownerRepId: sampleId('rep2') });
  await expectText('This is no longer on your phone');
  expect(screen.queryByLabelText('Save')).toBeNull();
});

test('market share refuses bad counts beside the field, and is edited and deleted', async () => {
  const { backend } = await openPhysicians();
  await tap('Dr Amal Haddad');
  await tap('New entry');
  await type('Own prescriptions', '-3');
  await type('Category prescriptions', '12.5');
  await tap('Save');
  await expectText('Product is required');
  await expectText('Own prescriptions cannot be negative');
  await expectText('Category prescriptions must be a whole number');

  await tap('Lipexa', 'checkbox');
  await type('Own prescriptions', '300');
  await type('Category prescriptions', '1,500');
  await tap('Save');
  await tap('Cycle 12 · 300 of 1,500');
  await type('Own prescriptions', '600');
  await tap('Save');
  await expectStored(backend, 'marketShareEntry', [{ ownRx: 600, categoryRx: 1500 }]);

  await tap('40%');
  await type('Own prescriptions', '0');
  await tap('Delete the entry');
  await tap('Delete');
  await expectText('No market share entered yet.');
  await expectStored(backend, 'marketShareEntry', []);
});

test('a request made inside a visit remembers it, can be edited, and leaves the report be', async () => {
  const { phone, physician, backend } = await openPhysicians();
  await tap('Dr Amal Haddad');
  await tap('Check in now');
  await type('Next steps', 'Bring the study');
  await tap('Add an order or request');
  await tap('Save');
  await expectText('Add at least one product');
  await tap('Request', 'radio');
  await expectText('Choose what you are asking for');
  await tap('Literature', 'radio');
  await tap('Save');

  await tap('Literature');
  await tap('Edit');
  await type('Note', 'Ten copies');
  await tap('Save');
  await expectText('Ten copies');
  await tap('Back');
  expect(await screen.findByLabelText('Next steps')).toHaveDisplayValue('Bring the study');
  const [{ id: visitId }] = phone.all('visit');
  await expectStored(backend, 'orderRequest', [
    { kind: 'request', type: 'literature', note: 'Ten copies', physicianId: physician.id, visitId },
  ]);
});

test('a pharmacy is corrected and deleted from the order form', async () => {
  const { backend } = await openPhysicians(({ rep }) => rep.create('pharmacy', { name: 'Cornr' }));
  await tap('Dr Amal Haddad');
  await tap('New order');
  await tap('Pharmacy', 'radio');
  await tap('Pharmacy: Choose');
  await tap('Cornr');
  await tap('Edit pharmacy');
  await type('Name', 'Corner Pharmacy');
  await tapInSheet('Phone', 'Save');
  await expectStored(backend, 'pharmacy', [{ name: 'Corner Pharmacy' }]);

  await tap('Edit pharmacy');
  await tap('Delete');
  await tapInSheet('Delete Corner Pharmacy?', 'Delete');
  await expectText('Choose');
  await expectStored(backend, 'pharmacy', []);
});

test('a New visit of an ended cycle reads Missed, and cannot be made any more', async () => {
  await openPhysicians(async ({ backend, rep, physician }) => {
    const { end } = cyclesAround(backend.today()).lastCycle;
    for (const plannedDate of [end, addDays(end, 1)])
      await rep.create('visit', { physicianId: physician.id, plannedDate });
  });
  await tap('Dr Amal Haddad');
  await expectText('New');
  await tap('Missed');
  await expectText('Its cycle ended before this visit was made.');
  expect(screen.queryByLabelText('Check in')).toBeNull();
});

test('older history comes from the server, as soon as that can be reached', async () => {
  const { phone } = await openPhysicians(({ rep, physician }) =>
    rep.create(
      'visit',
      submittedVisitFields(physician, { nextSteps: 'Call in spring' }, Date.now() - 200 * DAY_MS)
    )
  );
  await setOnline(phone, false);
  await tap('Dr Amal Haddad');
  await expectText('No visits yet.');
  await tap('Show older history');
  await expectText(/^This history is kept on the server\. The server cannot be reached/);

  await setOnline(phone, true);
  await tap('Corvanta');
  await expectText('Call in spring');
  expect(phone.all('visit')).toEqual([]);
});

test('a physician whom the phone does not carry opens read-only, with their work', async () => {
  const { phone } = await openPhysicians(async ({ backend, rep, physician }) => {
    await rep.create('visit', submittedVisitFields(physician, { checkInMocked: true }));
    await rep.create('orderRequest', {
      kind: 'request',
      type: 'samples',
      physicianId: physician.id,
    });
    await backend
      .as('admin')
      .push(range(12).map(() => ({ type: 'territory', fields: { name: newId() } })));
  }, 'admin');
  const carry = account =>
    act(async () => {
      phone.dispatch(LocalActions.keep(CARRIED_TEAM, sampleId(account)));
      await phone.sync();
    });
  const actions = () => screen.queryAllByLabelText(/^(Edit|Archive|New entry|Approve|Review the)/);
  await carry('manager');
  await tap('Dr Amal Haddad');
  expect(actions()).toHaveLength(3);

  await carry('othermanager');
  expect(phone.all('physician')).toEqual([]);
  await expectText('Visit history');
  expect(actions()).toHaveLength(0);
  await tap('Samples');
  await expectText('History');
  expect(actions()).toHaveLength(0);
  await tap('Back');
  await tap('Lena Fischer · Corvanta');
  await expectText(/^Flagged: mock location/);
  expect(actions()).toHaveLength(0);
});
