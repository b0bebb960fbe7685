import { LIMITS } from '@dayround/domain';
import memoize from 'lodash/memoize.js';

import { readAddress } from './cells.js';
import { ensureCell, fold, personKey } from './text.js';

const UUID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;

const UNKNOWN = {
  user: 'is not the name or e-mail of a user. Add or import them first',
  product: 'is not one of the products. Add or import it first',
  cycle: 'is not one of the cycles. Add it first',
  territory: 'is not one of the territories',
};

const isRep = ({ role }) => role === 'rep';

const SUITABLE = {
  repId: { test: isRep, fault: 'is not a representative' },
  ownerRepId: { test: isRep, fault: 'is not a representative' },
  productId: { test: ({ isCompetitor }) => !isCompetitor, fault: "is a competitor's product" },
};

const nameKey = (type, name) => `${type} ${type === 'user' ? personKey(name) : fold(name)}`;

const keyOf = (type, text) => {
  const address = readAddress(text);
  const isAddress = UUID.test(address) || (type === 'user' && address.includes('@'));
  return isAddress ? `${type} ${address}` : nameKey(type, text);
};

/** Finds the set-up records that cells name by id, name or e-mail. An unknown territory is planned. */
export const createDirectory = (setup, ids) => {
  const recordsAt = memoize(() => new Map());
  const plannedTerritories = {};

  const add = (type, record) =>
    [record.id, record.name, record.email]
      .filter(Boolean)
      .forEach(text => recordsAt(keyOf(type, text)).set(record.id, record));
  Object.entries(setup).forEach(([type, records]) => records.forEach(record => add(type, record)));

  const find = (type, text) => [...recordsAt(keyOf(type, text)).values()];

  const planTerritory = name => {
    ensureCell(name.length <= LIMITS.nameLength, name, 'is too long for the name of a territory');
    const id = ids.vacant(ids.derive('territory', fold(name)));
    plannedTerritories[id] = name;
    add('territory', { id, name });
    return id;
  };

  const idOf = (type, text, field) => {
    const named = find(type, text);
    if (!named.length && type === 'territory' && !UUID.test(text)) return planTerritory(text);
    ensureCell(named.length, text, UNKNOWN[type]);
    const suitable = named.filter(SUITABLE[field]?.test ?? Boolean);
    ensureCell(suitable.length, text, SUITABLE[field]?.fault);
    const current = suitable.filter(({ active, retired }) => active !== false && !retired);
    const [record, another] = current.length ? current : suitable;
    const remedy = type === 'user' ? 'Use the e-mail instead' : 'Rename one of them';
    ensureCell(!another, text, `is the name of more than one ${type}. ${remedy}`);
    return record.id;
  };

  return {
    plannedTerritories,
    idOf: memoize(idOf, (_, text, field) => `${field} ${text}`),
    /** Makes someone who is further down a list of users known to the rows above. */
    expectUser: ({ name, email }) => {
      const id = find('user', email)[0]?.id ?? ids.vacant(ids.derive('user', email));
      add('user', { id, name, email });
    },
  };
};
