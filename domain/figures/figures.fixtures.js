import uniqueId from 'lodash/uniqueId.js';

import { createViewer } from '../rules/access.js';
import { worldOf } from '../sync/world.js';
import { finishTally, frameFigures, startExplanation, startFigures } from './index.js';

// The tests expect only what follows from the definitions in docs/figures.md by arithmetic.

const requiredFreq = { A: 3, B: 2, C: 1 };
const CYCLES = [
  { id: 'january', start: '2027-01-04', end: '2027-01-31', requiredFreq },
  { id: 'february', start: '2027-02-01', end: '2027-02-26', requiredFreq },
  { id: 'march', start: '2027-03-01', end: '2027-03-28', requiredFreq },
];
const PRODUCTS = [
  { id: 'corvanta', name: 'Corvanta', line: 'Heart' },
  { id: 'tensoril', name: 'Tensoril', line: 'heart ' },
  { id: 'lipexa', name: 'Lipexa', line: 'Metabolic' },
  { id: 'oldex', name: 'Oldex', line: 'Pain', retired: true },
];
const USERS = [
  { id: 'boss', role: 'manager', managerId: null, territoryId: null },
  { id: 'ana', role: 'rep', managerId: 'boss', territoryId: 'north' },
  { id: 'ben', role: 'rep', managerId: 'boss', territoryId: 'south' },
  { id: 'zed', role: 'rep', managerId: null, territoryId: 'east' },
];
export const AFTER_MARCH = { today: '2027-03-29' };

const byId = records => new Map(records.map(record => [record.id, record]));

const frameOf = ({ workingDays = [1, 2, 3, 4, 5], ...options } = {}) => {
  const world = worldOf({
    company: byId([{ id: 'company', timeZone: 'Asia/Tokyo', workingDays }]),
    user: byId(USERS.map(user => ({ ...user, companyId: 'company' }))),
  });
  return frameFigures({
    viewer: createViewer(world, 'boss'),
    cycles: CYCLES,
    products: PRODUCTS,
    today: '2027-03-10',
    cycleId: 'march',
    ...options,
  });
};

export const figuresOf = (records, options) => finishTally(startFigures(frameOf(options)), records);
export const explain = (records, subject, options) =>
  finishTally(startExplanation(frameOf(options), subject), records);
export const outcomesIn = ({ rows }) => rows.map(({ name, outcome }) => `${name}: ${outcome}`);

export const physician = (name, fields) => ({
  id: name,
  name,
  class: 'A',
  archived: false,
  ownerRepId: 'ana',
  territoryId: 'north',
  createdAt: '2026-06-01T00:00:00.000Z',
  history: [],
  ...fields,
});

export const visit = (
  physicianId,
  { ratings = { corvanta: 4 }, comment = '', ...fields } = {}
) => ({
  id: uniqueId('visit'),
  physicianId,
  physicianName: physicianId,
  repId: 'ana',
  day: '2027-03-02',
  state: 'submitted',
  flag: fields.flagReview ? 'far' : 'none',
  flagReview: null,
  products: Object.keys(ratings).map(productId => ({ productId })),
  feedback: Object.entries(ratings).map(([productId, rating]) => ({ productId, rating, comment })),
  ...fields,
});

export const order = (status, quantities, fields) => ({
  id: uniqueId('order'),
  kind: 'order',
  status,
  repId: 'ana',
  day: '2027-03-02',
  customerName: 'Pharmacy',
  lines: Object.entries(quantities).map(([productId, qty]) => ({ productId, qty })),
  ...fields,
});

export const entry = (physicianId, ownRx, categoryRx, cycleId = 'march') => ({
  physicianId,
  productId: 'corvanta',
  cycleId,
  ownRx,
  categoryRx,
});

export const target = (repId, visitTarget, unitTarget, cycleId = 'march') => ({
  repId,
  productId: 'corvanta',
  cycleId,
  visitTarget,
  unitTarget,
});
