import { MEGABYTE } from '@dayround/domain';
import { zipSync } from 'fflate';
import iconv from 'iconv-lite';
import range from 'lodash/range.js';
import sortBy from 'lodash/sortBy.js';
import writeExcelFile from 'write-excel-file/universal-single-thread';

import { sampleId } from '../../dev/sample/company.js';
import { startBackend } from '../support/backend.js';
import { importAs } from '../support/spreadsheets.js';

const defaults = { ownerRepId: 'Lena Fischer' };
const PREVIEW = { preview: true, defaults: { ...defaults, class: 'C' } };

const TABLE = [
  ['Name', 'Class', 'Phone', 'Latitude', 'Longitude'],
  ['Dr José Peña', 'A', '0915550101', '40.4168', '-3.7038'],
  ['Dr Zoë Müller', 'B', '0034915550102', '40.5', '-3.75'],
];

const csv = (rows, delimiter = ',') => rows.map(row => row.join(delimiter)).join('\n');
const eachCell = change => TABLE.map(row => row.map(change));
const inOneCell = (header, join) =>
  csv(
    TABLE.map((row, index) => [...row.slice(0, 3), index ? `"${join(row[3], row[4])}"` : header])
  );
const workbook = async sheets => Buffer.from(await writeExcelFile(sheets).toArrayBuffer());
const withCommas = text => text.replaceAll('.', ',');

const SAVED_AS = {
  'a clean file': () => csv(TABLE),
  'semicolons and decimal commas': () => withCommas(csv(TABLE, ';')),
  'tabs in UTF-16': () => iconv.encode(csv(TABLE, '\t'), 'utf16'),
  'UTF-16 with no BOM': () => iconv.encode(csv(TABLE), 'utf16be'),
  'a BOM and CRLF': () => `\ufeff${csv(TABLE).replaceAll('\n', '\r\n')}`,
  'Latin-1': () => iconv.encode(csv(TABLE), 'latin1'),
  'other letter case': () =>
    csv(eachCell((cell, index) => (index ? cell.toLowerCase() : cell))).replace('Name', 'NAME'),
  'stray spaces': () => csv(eachCell(cell => ` ${cell.replace(' ', '\u00a0 ')} `)),
  'spaces before quotes': () =>
    csv(
      eachCell(cell => `"${cell}"`),
      ', '
    ),
  'a title, empty rows and the headings twice': () =>
    csv(
      [
        ['Doctor'],
        ['Madrid, north, 2027'],
        [],
        TABLE[0],
        TABLE[1],
        ['', '', ''],
        TABLE[0],
        TABLE[2],
        [],
      ],
      ';'
    ),
  'longitude first': () => csv(TABLE.map(row => [...row].reverse())),
  'text guarded from Excel': () =>
    csv(TABLE).replace('0915550101', '="$&"').replace('0034', "'0034"),
  '"lat, lng" in one cell': () => inOneCell('Location', (lat, lng) => `${lat}, ${lng}`),
  'one cell with decimal commas': () => inOneCell('GPS', (lat, lng) => withCommas(`${lat},${lng}`)),
  'one cell with longitude first': () => inOneCell('Lng/Lat', (lat, lng) => `${lng} ${lat}`),
  'a WKT point': () => inOneCell('geometry', (lat, lng) => `POINT (${lng} ${lat})`),
  'degrees and minutes': () => csv(TABLE).replace('40.5,-3.75', '40°30′N,3° 45′ 0″ W'),
  "a workbook's second sheet, with zeros that only a format shows": () =>
    workbook([
      { sheet: 'Read me', data: [['Exported in March']] },
      {
        sheet: 'List',
        data: [
          ['Our physicians'],
          TABLE[0],
          ...TABLE.slice(1).map(([name, grade, phone, lat, lng]) => [
            ...[name, grade, { value: Number(phone), format: '0'.repeat(phone.length) }],
            ...[Number(lat), Number(lng)],
          ]),
        ],
      },
    ]),
};

test.each(Object.keys(SAVED_AS))('%s gives the same physicians', async form => {
  const backend = await startBackend();
  const reply = await importAs(backend, 'physician', await SAVED_AS[form](), { defaults });

  expect(reply).toMatchObject({ created: 2, problems: [], warnings: [] });
  expect(
    sortBy(await backend.store.find('physician', { ownerRepId: sampleId('rep') }), 'name')
  ).toMatchObject([
    { name: 'Dr José Peña', class: 'A', phone: '0915550101', lat: 40.4168, lng: -3.7038 },
    { name: 'Dr Zoë Müller', class: 'B', phone: '0034915550102', lat: 40.5, lng: -3.75 },
  ]);
});

test.each([
  [
    'physician',
    'Doctor ID=externalId;Clinic name=clinic;Doctor Name=name;Postal code;Primary_Specialty=specialty;Practice phone (day)=phone;Rep name;Rep e-mail=ownerRepId;Region;City=area;Category',
  ],
  [
    'physician',
    'CÓDIGO=externalId;Nombre=name;Apellidos=lastName;Especialidad=specialty;Nombre del centro=clinic;Teléfono=phone;Delegado=ownerRepId;Código postal;Latitud=lat;Longitud=lng',
  ],
  [
    'physician',
    'N° RPPS=externalId;Nom=name;Prénom=firstName;Spécialité=specialty;Établissement=clinic;Ville=area;Tél.=phone;Classe=class',
  ],
  [
    'physician',
    'Vorname=firstName;Nachname=lastName;Fachrichtung=specialty;Praxis=clinic;Ort=area;Breitengrad=lat;Längengrad=lng;Außendienst=ownerRepId',
  ],
  ['physician', 'name=name;externalId=externalId;ownerRepId=ownerRepId;territoryId=territoryId'],
  ['pharmacy', 'Nome da farmácia=name;Bairro=area;Telefone=phone;Representante=ownerRepId'],
  [
    'user',
    'Manager email=managerId;Employee=name;Work email=email;Job title=role;Region=territoryId',
  ],
  ['product', 'Brand name=name;Therapeutic area=line;Manufacturer=competitorName;Price'],
  [
    'target',
    'Rep=repId;Product name=productId;Period=cycleId;Target calls=visitTarget;Objetivo de unidades=unitTarget',
  ],
])('the columns of a %s list are guessed from %s', async (type, layout) => {
  const columns = layout.split(';').map(pair => pair.split('='));
  const file = csv([columns.map(([header]) => header), columns.map(() => 'text')], ';');
  const reply = await importAs(await startBackend(), type, file, { preview: true });

  expect(reply.columns).toEqual(
    Object.fromEntries(
      columns.filter(([, field]) => field).map(([header, field]) => [field, header])
    )
  );
});

test('an entry is not taken for the headings because of its words', async () => {
  const file = ['Name,Kind,Level', 'St Anne,Dispensary,Village', 'St Luke,Hospital,District'];
  expect(await importAs(await startBackend(), 'physician', file, PREVIEW)).toMatchObject({
    headerLine: 1,
    created: 2,
  });
});

test('each problem is given by its line and column, and the other rows are kept', async () => {
  const reply = await importAs(
    await startBackend(),
    'physician',
    [
      'Spring list',
      'Name,Class,Lat,Lng,Phone,Rep',
      'Dr Fine,a,40.4,-3.7,,',
      '',
      'Dr Two Faults,D,140.4,-3.7,,',
      ',A,40.4,-3.7,,',
      'Dr Half,A,40.4,,,',
      'Dr Rounded,A,40.4,-3.7,3.49156E+11,',
      'Dr Orphan,A,40.4,-3.7,,Nobody Known',
      'Smith, John,A,40.4,-3.7,,',
      'DR FINE,A,40.4,-3.7,,',
      'Total,,,,,',
    ],
    { defaults }
  );

  expect(reply).toMatchObject({ rows: 9, created: 1, skipped: 8 });
  expect(reply.problems.map(({ line, column, message }) => [line, column, message])).toEqual([
    [5, 'Class', '“D” is not A, B or C'],
    [5, 'Lat', expect.stringContaining('“140.4” is not a latitude')],
    [6, 'Name', 'Name is required'],
    [7, 'Lat', 'A pin needs both latitude and longitude'],
    [8, 'Phone', expect.stringContaining('has lost digits in Excel')],
    [9, 'Rep', expect.stringContaining('“Nobody Known” is not the name or e-mail of a user')],
    [10, null, expect.stringContaining('more cells than there are headings')],
    [11, 'Name', 'Repeats line 3'],
    [12, null, 'This looks like a total, not an entry'],
  ]);
});

test('the preview points out pins that are missing, far away or shared', async () => {
  const { warnings, created } = await importAs(
    await startBackend(),
    'physician',
    [
      'Name,Clinic,Lat,Lng',
      'Dr Blank,One,,',
      'Dr Zero,Two,0,0',
      'Dr Swapped,Three,-3.7,40.4',
      'Dr Unsigned,Four,40.4,3.7',
      ...range(4).map(n => `Dr Centre ${n},Clinic ${n},40.4168,-3.7038`),
      ...range(6).map(n => `Dr Colleague ${n},La Paz,40.48,-3.68`),
      ...range(12).map(n => `Dr Spread ${n},Practice ${n},${40.3 + n / 50},-3.6`),
    ],
    PREVIEW
  );

  expect(created).toBe(26);
  expect(warnings.map(({ line, kind }) => `${line} ${kind}`).sort()).toEqual([
    ...['2 noPin', '3 noPin', '4 farPin', '5 farPin'],
    ...['6 sharedPin', '7 sharedPin', '8 sharedPin', '9 sharedPin'],
  ]);
});

test.each([
  ['The file is empty', () => ' \n'],
  ['no rows below the headings', () => 'Name,Class'],
  ['Line 2 has a stray or unclosed quotation mark', () => 'Name,Class\n"Doc" Ali,A\nDr Bo,B'],
  ['format or encoding cannot be read', () => Buffer.from('d0cf11e0a1b11ae10000000000', 'hex')],
  ['The workbook is damaged', async () => (await workbook(TABLE)).subarray(0, 900)],
  ['over 20 MB', () => Buffer.alloc(20 * MEGABYTE + 1, 'a')],
  ['over 100,000 rows', () => `Name\n${'a\n'.repeat(100001)}`],
  [
    'unpacks to over 150 MB',
    () => {
      const archive = Buffer.from(
        zipSync({ 'xl/sharedStrings.xml': Buffer.alloc(200000) }, { level: 0 })
      );
      const unpackedSizeAt = archive.indexOf('PK\x01\x02') + 24;
      archive.writeUInt32LE(151 * MEGABYTE, unpackedSizeAt);
      return archive;
    },
  ],
])('a file is refused with "%s"', async (words, file) => {
  const { error } = await importAs(await startBackend(), 'physician', await file(), PREVIEW);
  expect(error.message).toContain(words);
});

test.each([
  [{ preveiw: true }, 'There is no option called preveiw'],
  [{ preview: 'true' }, 'Preview must be true or false'],
  [{ columns: { name: 'Surname' } }, 'The file has no column “Surname”'],
  [{ defaults: { grade: 'A' } }, 'A physician has no grade'],
  [{ defaults: { class: 'Z' } }, 'The default “Z” is not A, B or C'],
  [{ defaults: { ownerRepId: 'Marta Ibanez' } }, '“Marta Ibanez” is not a representative'],
])('the options %j are refused', async (options, words) => {
  const backend = await startBackend();
  const { error } = await importAs(backend, 'physician', csv(TABLE), { defaults, ...options });
  expect(error.message).toContain(words);
  expect(await backend.store.find('physician', {})).toEqual([]);
});
