import iconv from 'iconv-lite';

import { decode } from './decode.js';

const listOf = name => `Name;Class\r\nDr ${name};A\r\n`;

test.each([
  'Mª José Muñoz Ibáñez, Nº 3, 2º',
  'João Simões da Conceição, Covilhã',
  'CONCEIÇÃO SIMÕES, PEÑA, HÉLÈNE',
  'Hélène Lefèvre-Lebœuf, Liège, Benoît Brûlé, Ségolène Rivière',
  'Jürgen Weiß, Größe',
  'Niccolò Cantù, Forlì, Llorenç',
  'Søren Kjær, Åsa Määttä, Lilleøy',
])('%s is read from Windows-1252', name => {
  expect(decode(iconv.encode(listOf(name), 'windows-1252'))).toBe(listOf(name));
});

test.each([
  ['Białek', 'windows-1250', 'Bia³ek'],
  ['Kamiński', 'windows-1250', 'Kamiñski'],
  ['Wiśniewski', 'windows-1250', 'Wiœniewski'],
  ['Dębski', 'windows-1250', 'Dêbski'],
  ['Dvořák', 'windows-1250', 'Dvoøák'],
  ['DVOŘÁK', 'windows-1250', 'DVOØÁK'],
  ['Černá', 'windows-1250', 'Èerná'],
  ['Němec', 'iso-8859-2', 'Nìmec'],
  ['Petrović', 'windows-1250', 'Petroviæ'],
  ['Szűcs', 'windows-1250', 'Szûcs'],
  ['Bălan', 'windows-1250', 'Bãlan'],
  ['Yılmaz', 'windows-1254', 'Yýlmaz'],
  ['Иванов', 'windows-1251', 'Èâàíîâ'],
  ['محمد', 'windows-1256', 'ãÍãÏ'],
  ['Müller', 'macintosh', 'MŸller'],
  ['José', 'macintosh', 'JosŽ'],
])('%s in %s is refused, not stored as %s', (name, encoding, misread) => {
  expect(() => decode(iconv.encode(listOf(name), encoding))).toThrow(
    `“${misread}” may be misread. Save it as .xlsx or CSV UTF-8.`
  );
  expect(decode(Buffer.from(listOf(name)))).toBe(listOf(name));
});

test('a rare name does not get a long Western list refused, but a row in UTF-8 does', () => {
  const list = listOf([...Array(40).keys()].map(number => `Muñoz${number}`).join(' '));
  const withRow = row => Buffer.concat([iconv.encode(list, 'windows-1252'), row]);

  expect(decode(withRow(iconv.encode('Aýna', 'windows-1252')))).toBe(`${list}Aýna`);
  expect(() => decode(withRow(Buffer.from('José')))).toThrow('“JosÃ©” may be misread');
});
