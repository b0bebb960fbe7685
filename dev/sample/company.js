import { addDays, derivedId, weekdayOf } from '@dayround/domain';

// An invented company. Ids are derived from names, so they are the same in every database.

export const PASSWORD = 'dayround-dev';

export const sampleId = name => derivedId('sample', name);
export const emailOf = account => `${account}@dayround.test`;

export const COMPANY = { id: sampleId('company'), name: 'Meridale Pharma' };

export const TERRITORIES = {
  central: { name: 'Central', lat: 40.42, lng: -3.7 },
  north: { name: 'North', lat: 40.49, lng: -3.68 },
  south: { name: 'South', lat: 40.35, lng: -3.71 },
  east: { name: 'East', lat: 40.43, lng: -3.58 },
};

export const PEOPLE = {
  admin: { name: 'Nora Lindqvist', role: 'admin' },
  manager: { name: 'Marta Ibáñez', role: 'manager' },
  othermanager: { name: 'Daniel Achebe', role: 'manager' },
  rep: { name: 'Lena Fischer', role: 'rep', manager: 'manager', territory: 'central' },
  rep2: { name: 'Omar Said', role: 'rep', manager: 'manager', territory: 'north' },
  newrep: { name: 'Iris Moreau', role: 'rep', manager: 'manager', territory: 'south' },
  otherrep: { name: 'Pavel Horák', role: 'rep', manager: 'othermanager', territory: 'east' },
};

export const PRODUCTS = {
  corvanta: { name: 'Corvanta', line: 'Cardiovascular' },
  tensoril: { name: 'Tensoril', line: 'Cardiovascular' },
  lipexa: { name: 'Lipexa', line: 'Metabolic' },
  cardiomax: {
    name: 'Cardiomax',
    line: 'Cardiovascular',
    isCompetitor: true,
    competitorName: 'Halden Labs',
  },
  statevia: { name: 'Statevia', line: 'Metabolic', isCompetitor: true, competitorName: 'Orsolo' },
};

/** Three cycles of four weeks, with `today` in the third week of the middle one. */
export const cyclesAround = today => {
  const cycle = (name, weeksFromNow) => {
    const start = addDays(today, 1 - weekdayOf(today) + 7 * weeksFromNow);
    return { name, start, end: addDays(start, 27) };
  };
  return {
    lastCycle: cycle('Cycle 11', -6),
    thisCycle: cycle('Cycle 12', -2),
    nextCycle: cycle('Cycle 13', 2),
  };
};
