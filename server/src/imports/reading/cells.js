import { DEFINITIONS, IMPORT_FIELDS, normaliseEmail } from '@dayround/domain';

import { MANAGER, REPRESENTATIVE } from './headings.js';
import { WITH_EXPONENT, createLocationReader, readAngle, readCount } from './numbers.js';
import { ensureCell, fold, phrases } from './text.js';

const oneOf = (fault, ...choices) => {
  const values = new Map(
    choices.flatMap(([value, list]) => phrases(list).map(phrase => [phrase, value]))
  );
  return text => {
    const value = values.get(text.toLowerCase()) ?? values.get(fold(text));
    ensureCell(value !== undefined, text, fault);
    return value;
  };
};

const yesOrNo = (alsoYes, alsoNo) =>
  oneOf(
    'is not yes or no',
    [
      true,
      `yes, y, true, 1, x, ✓, si, s, verdadero, oui, vrai, sim, verdadeiro, ja, j, wahr, ${alsoYes}`,
    ],
    [false, `no, n, false, 0, falso, non, faux, nao, nein, falsch, ${alsoNo}`]
  );

const IN_USE = 'active, activo, activa, actif, ativo, ativa, aktiv';
const OUT_OF_USE = 'inactive, inactivo, inactiva, inactif, inativo, inaktiv, archived, retired';

const readCode = text => {
  ensureCell(
    !WITH_EXPONENT.test(text),
    text,
    'has lost digits in Excel. Format the column as text, and save it again'
  );
  return text;
};

/** An e-mail or id, alone or as in "Lena Fischer <lena@example.com>". */
export const readAddress = text => normaliseEmail(text.replace(/^mailto:|^[^<]*<|>$/gi, ''));

const READERS = {
  class: oneOf(
    'is not A, B or C',
    ...['a', 'b', 'c'].map(letter => [
      letter.toUpperCase(),
      ['', 'class', 'clase', 'classe', 'klasse'].map(word => `${word} ${letter}`).join(),
    ])
  ),
  // Whole titles only: an "Account manager" or an "Admin assistant" must not gain the rights.
  role: oneOf(
    'is not rep, manager or admin',
    ['rep', REPRESENTATIVE],
    ['manager', MANAGER],
    ['admin', 'admin, company admin, administrator, administrador, administradora, administrateur']
  ),
  active: yesOrNo(IN_USE, OUT_OF_USE),
  archived: yesOrNo(OUT_OF_USE, IN_USE),
  retired: yesOrNo(OUT_OF_USE, IN_USE),
  isCompetitor: yesOrNo(
    'competitor, competidor, concurrent, concorrente',
    'own, ours, propio, proprio'
  ),
  email: readAddress,
  phone: readCode,
  externalId: readCode,
  id: text => text.toLowerCase(),
  lat: text => readAngle(text, 'lat'),
  lng: text => readAngle(text, 'lng'),
  visitTarget: readCount,
  unitTarget: readCount,
};

/**
 * For each field, a function from its column's `{ header, sample }` to `read(text, warn)`, which
 * returns the value of a filled cell or throws a Problem.
 */
export const createCellReaders = (type, directory) => {
  const readerOf = field => {
    const referred = DEFINITIONS[type].fields[field]?.refersTo;
    if (referred) return () => text => directory.idOf(referred, text, field);
    return field === 'location' ? createLocationReader : () => READERS[field] ?? String;
  };
  return Object.fromEntries(IMPORT_FIELDS[type].map(field => [field, readerOf(field)]));
};
