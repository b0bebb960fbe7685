import keyBy from 'lodash/keyBy.js';
import range from 'lodash/range.js';

import { sampleId } from '../../dev/sample/company.js';
import { STORES, startBackend } from '../support/backend.js';
import { physicianFields } from '../support/records.js';
import { FOR_THE_REP, importAs } from '../support/spreadsheets.js';

const byName = async (backend, type) => keyBy(await backend.store.find(type, {}), 'name');

test('a preview saves nothing, and the import then reaches the representative', async () => {
  const backend = await startBackend();
  const file = ['Who,Where', 'Dr Ada Obi,"40.4, -3.7"'];
  const options = {
    columns: { name: 'who', location: 'Where' },
    defaults: { class: 'b', specialty: 'Oncology', ownerRepId: 'REP2@dayround.test' },
  };
  const preview = await importAs(backend, 'physician', file, { ...options, preview: true });
  expect(await backend.store.find('physician', {})).toEqual([]);

  expect(await importAs(backend, 'physician', file, options)).toEqual({
    ...preview,
    preview: false,
  });
  expect((await backend.as('rep2').pull()).records.physician).toMatchObject([
    { name: 'Dr Ada Obi', class: 'B', specialty: 'Oncology', lat: 40.4, lng: -3.7 },
  ]);
});

test('a file with ids updates what changed, and writes nothing for the rest', async () => {
  const backend = await startBackend({ openStore: STORES.PostgreSQL });
  const file = [
    'Code,Name,Class,Rep',
    'x-1,Dr Ada Obi,A,"Fischer, Lena"',
    '007,Dr Ben Cho,B,Lena Fischer',
    'x-3,Dr Cy,C,Omar Said',
  ];
  await importAs(backend, 'physician', file);
  const page = await backend.as('manager').pull();

  expect(await importAs(backend, 'physician', file)).toMatchObject({
    created: 0,
    updated: 0,
    unchanged: 3,
  });
  expect((await backend.as('manager').pull(page)).until).toBe(page.until);

  const edited = [file[0], 'X-1,Dr Ada Obi-Lund,A,Omar Said', '7,Dr Ben Cho,C,', file[3]];
  expect(await importAs(backend, 'physician', edited)).toMatchObject({
    created: 0,
    updated: 2,
    unchanged: 1,
  });
  expect(await byName(backend, 'physician')).toMatchObject({
    'Dr Ada Obi-Lund': { ownerRepId: sampleId('rep2'), territoryId: sampleId('north') },
    'Dr Ben Cho': {
      ownerRepId: sampleId('rep'),
      history: [{ field: 'class', from: 'B', to: 'C' }],
    },
  });
});

test("neither a blank cell nor a default undoes the field's edits", async () => {
  const backend = await startBackend();
  const file = ['Name,Lat,Lng', 'Dr Ada Obi,,'];
  await importAs(backend, 'physician', file, FOR_THE_REP);
  const [{ id }] = await backend.store.find('physician', {});
  await backend.as('rep').change('physician', id, { class: 'A', lat: 40.4, lng: -3.7 });

  expect(await importAs(backend, 'physician', file, FOR_THE_REP)).toMatchObject({
    unchanged: 1,
    warnings: [],
  });
  expect(await backend.store.find('physician', {})).toMatchObject([{ class: 'A', lat: 40.4 }]);
});

test('without ids, namesakes are told apart by their details', async () => {
  const backend = await startBackend();
  const { id } = await backend.as('rep').create('physician', physicianFields({ name: 'Dr. Ali' }));
  const run = (...rows) =>
    importAs(backend, 'physician', ['Name,Clinic,Lat,Lng,Rep', ...rows], FOR_THE_REP);

  expect(
    await run('Dr Ali,Hilltop,40.5,-3.6,', 'Dr Ali,Riverside Clinic,40.42,-3.7,')
  ).toMatchObject({ created: 1, updated: 1 });
  expect(await run('Dr Ali,Hilltop,40.55,-3.6,')).toMatchObject({
    created: 0,
    updates: [{ line: 2, fields: ['lat', 'lng'] }],
  });
  expect(await run('Dr Ali,Riverside Clinic,40.6,-3.5,Omar Said')).toMatchObject({
    created: 1,
    warnings: [{ kind: 'namesake' }],
  });
  expect(await backend.store.find('physician', { id })).toMatchObject([
    { clinic: 'Riverside Clinic', lat: 40.42, class: 'A' },
  ]);
});

test("a chain's branches each find their own record, and a new branch replaces none", async () => {
  const backend = await startBackend();
  const run = rows =>
    importAs(backend, 'pharmacy', ['Name,Area,Phone', ...rows], {
      defaults: { territoryId: 'North' },
    });
  await run(range(60).map(n => `Cruz Verde,Area ${n},`));

  expect(
    await run(
      range(60)
        .reverse()
        .map(n => `Cruz Verde,Area ${n},09${n}`)
    )
  ).toMatchObject({ created: 0, updated: 60 });
  expect(await run(['Cruz Verde,Airport,'])).toMatchObject({ created: 1, updated: 0 });
  expect(await backend.store.find('pharmacy', { area: 'Area 45' })).toMatchObject([
    { phone: '0945' },
  ]);
});

test('a second list that also counts from 1 does not overwrite the first', async () => {
  const backend = await startBackend();
  await importAs(backend, 'physician', ['ID,Name,Clinic', '1,Dr Amal Haddad,Hilltop'], FOR_THE_REP);
  const reply = await importAs(
    backend,
    'physician',
    ['ID,Name,Clinic', '1,Dr Jonas Weber,Harbour'],
    FOR_THE_REP
  );

  expect(reply).toMatchObject({
    updated: 0,
    problems: [
      { line: 2, column: 'ID', message: expect.stringContaining('belongs to Dr Amal Haddad') },
    ],
  });
});

test('users bring their territories, and may come before their managers', async () => {
  const backend = await startBackend({ openStore: STORES.PostgreSQL });
  const file = [
    'First name,Last name,E-mail,Role,Territory,Manager',
    'Ana,Reis, Ana@Example.test ,Medical rep,Porto,bo lund',
    'Rui,Paz,rui@example.test,REP,porto,bo@example.test',
    'Bo,Lund,bo@example.test,Manager,,Cy Wu',
    'Cy,Wu,cy@example.test,Gerente,,',
    'No,Mail,nothing,rep,Braga,',
    'Di,Loop,di@example.test,manager,,Ed Loop',
    'Ed,Loop,ed@example.test,manager,,Di Loop',
    'Al,Aide,al@example.test,Admin assistant,,',
  ];
  const preview = await importAs(backend, 'user', file, { preview: true });
  expect(await importAs(backend, 'user', file)).toEqual({ ...preview, preview: false });
  expect(preview).toMatchObject({ created: 4, skipped: 4, newTerritories: ['Porto'] });
  expect(preview.problems.map(({ line, column }) => `${line} ${column}`)).toEqual([
    '6 E-mail',
    '7 Manager',
    '8 Manager',
    '9 Role',
  ]);

  const users = await byName(backend, 'user');
  const territoryId = (await byName(backend, 'territory')).Porto.id;
  expect(users).toMatchObject({
    'Ana Reis': {
      email: 'ana@example.test',
      role: 'rep',
      territoryId,
      managerId: users['Bo Lund'].id,
    },
    'Rui Paz': { territoryId, managerId: users['Bo Lund'].id },
    'Bo Lund': { managerId: users['Cy Wu'].id },
  });
  expect(await importAs(backend, 'user', file)).toMatchObject({
    created: 0,
    unchanged: 4,
    newTerritories: [],
  });
});

test('products, pharmacies and targets are created once and then updated', async () => {
  const backend = await startBackend();
  const products = ['Product,Line,Competitor', 'corvanta,Heart,', 'Zentra,Heart,Orsolo', 'Novex,,'];
  expect(await importAs(backend, 'product', products)).toMatchObject({ created: 2, updated: 1 });
  expect(await importAs(backend, 'product', products)).toMatchObject({ unchanged: 3 });
  expect(await byName(backend, 'product')).toMatchObject({
    Zentra: { isCompetitor: true, competitorName: 'Orsolo' },
    Novex: { isCompetitor: false },
  });

  await importAs(backend, 'pharmacy', ['Pharmacy,Territory', 'Sol,north']);
  await importAs(backend, 'pharmacy', ['Pharmacy,Territory,Tel', 'Sol,North,0911']);
  expect(await backend.store.find('pharmacy', {})).toMatchObject([
    { ownerRepId: sampleId('rep2'), phone: '0911' },
  ]);

  const targets = (...rows) =>
    importAs(backend, 'target', ['Rep;Product;Visits;Units', ...rows], {
      defaults: { cycleId: 'cycle 13' },
    });
  expect(
    await targets('Omar Said;Novex;40,0;1.500', 'Omar Said;Zentra;1;1', 'Iris Moreau;Novex;1,5;1')
  ).toMatchObject({
    created: 1,
    warnings: [{ message: '“1.500” is read as 1500' }],
    problems: [
      { message: "“Zentra” is a competitor's product" },
      { message: '“1,5” is not a whole number' },
    ],
  });
  await targets('rep2@dayround.test;NOVEX;;1 250 000');
  expect(await backend.store.find('target', { cycleId: sampleId('nextCycle') })).toMatchObject([
    { repId: sampleId('rep2'), visitTarget: 40, unitTarget: 1250000 },
  ]);
});
