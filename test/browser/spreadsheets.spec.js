import { sampleId } from '../../dev/sample/company.js';
import { expect, test } from '../support/browser.js';

const LIST = [
  'Médicos de Getafe',
  'Nombre;Apellidos;Centro;Contacto;Latitud;Longitud',
  'José;Peña;Clínica Sur;0915550101;40,3057;-3,7329',
  'Inés;Ibáñez;Clínica Sur;0915550102;403057;-3,7329',
  ...['Ana', 'Eva', 'Luz', 'Mar'].map(name => `${name};Soto;Centro ${name};;;`),
].join('\r\n');

const chooseFile = async (phone, file) => {
  const [chooser] = await Promise.all([
    phone.page.waitForEvent('filechooser'),
    phone.tap('Choose a file'),
  ]);
  await chooser.setFiles(file);
};

const csvFile = text => ({
  name: 'getafe.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from(text, 'latin1'),
});

test('an admin imports an untidy list, exports it and imports that unchanged', async ({
  openPhone,
  backend,
}) => {
  const phone = await openPhone('admin');
  const imported = () => backend.store.find('physician', { ownerRepId: sampleId('newrep') });
  const choose = async (field, select, option) => {
    await phone.tap(field);
    await phone.tap(select);
    await expect(phone.button(option)).toBeInViewport();
    await phone.checkAccess();
    await phone.tap(option);
    await phone.tap('Apply');
  };

  await phone.openTab('Admin');
  await phone.tap('Import');
  await chooseFile(phone, csvFile('Nombre;Centro'));
  await expect(phone.text('There are no rows below the headings')).toBeVisible();
  await phone.checkAccess();

  await chooseFile(phone, csvFile(LIST));
  await phone.tap('Preview');
  await expect(phone.text('Still needed: Class, Representative.')).toBeVisible();
  await phone.tap('Back');
  await phone.checkAccess();
  await choose(/^Class .*Needed$/, 'Default: No default', 'B');
  await choose(/^Representative .*Needed$/, 'Default: No default', /^Iris Moreau/);
  await choose('Phone', 'Column: No column', /^Contacto/);
  await phone.tap(/^Phone From “Contacto”/);
  await phone.checkAccess();
  await phone.tap('Back');
  await expect(phone.text('Check the columns')).toBeVisible();
  await phone.tap('Back');
  await phone.tap('Keep editing');

  await phone.tap('Preview');
  await expect(phone.text('Line 4 · Latitud')).toBeVisible();
  await phone.checkAccess();
  await phone.tap('Show all');
  await expect(phone.text('Mar Soto has no pin')).toBeVisible();
  await phone.checkAccess();
  await phone.tap('Close');
  expect(await imported()).toEqual([]);

  // The first try is held half-way, and then cut off.
  const held = [];
  await phone.page.route('**/imports/physician', route => held.push(route), { times: 1 });
  await phone.page.route('**/imports/progress/*', route =>
    route.fulfill({ json: { done: 2, total: 5 } })
  );
  await phone.tap('Import 5 rows');
  await expect(phone.text('2 of 5 rows')).toBeVisible();
  await phone.checkAccess();
  await expect.poll(() => held).toHaveLength(1);
  await held[0].abort();
  await expect(phone.text('Run it again')).toBeVisible();
  await phone.tap('Import 5 rows');
  await expect(phone.text('Import finished')).toBeVisible();
  await phone.checkAccess();
  expect(await imported()).toContainEqual(
    expect.objectContaining({ name: 'José Peña', class: 'B', phone: '0915550101', lat: 40.3057 })
  );

  await phone.tap('Done');
  await phone.tap('Export');
  await phone.tap('Physicians', 'radio');
  await phone.checkAccess();
  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.tap('Save as Excel workbook'),
  ]);
  expect(download.suggestedFilename()).toBe(`Physicians ${backend.today()}.xlsx`);

  await phone.tap('Back');
  await phone.tap('Import');
  await chooseFile(phone, await download.path());
  await phone.tap('Preview');
  await expect(phone.button('Nothing to import')).toBeDisabled();
  await expect(phone.text(/^Problems/)).toHaveCount(0);
});
