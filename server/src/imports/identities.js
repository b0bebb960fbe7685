import intersection from 'lodash/intersection.js';

import { fold } from './reading/text.js';

// Salesforce and Veeva have 15-character ids that differ only in letter case.
const externalKey = id => (/^[a-z\d]{15}$/i.test(id) ? id : id.toLowerCase());

const customer = {
  fields: [
    ...['name', 'externalId', 'specialty', 'clinic', 'area', 'phone'],
    ...['lat', 'lng', 'territoryId'],
  ],
  keyField: 'externalId',
  keyOf: ({ externalId }) => externalId && externalKey(externalId.trim()),
  detailsOf: ({ externalId, specialty, clinic, area, phone, lat, lng }, { territoryId }) => ({
    // Excel drops leading zeros from a file that it saves again.
    externalId: externalId && externalKey(externalId.replace(/^0+/, '')),
    phone: phone?.replace(/\D/g, '').slice(-7),
    specialty: fold(specialty),
    clinic: fold(clinic),
    area: fold(area),
    pin: Number.isFinite(lat) && `${Math.round(lat * 1000)} ${Math.round(lng * 1000)}`,
    territoryId,
  }),
  isRenamedInTheField: true,
};

/**
 * How a row is recognised as a record. Equal keys are one record. Without a key, rows and records
 * of one name are told apart by `detailsOf(cells, cellsWithDefaults)`. `fields` are what both read.
 */
export const IDENTITIES = {
  physician: customer,
  pharmacy: customer,
  user: { fields: ['email'], keyField: 'email', keyOf: ({ email }) => email },
  product: {
    fields: ['name', 'isCompetitor', 'competitorName'],
    keyOf: () => null,
    detailsOf: (_, { isCompetitor, competitorName }) => ({
      maker: isCompetitor === false ? '(own)' : fold(competitorName),
    }),
  },
  target: {
    fields: ['repId', 'productId', 'cycleId'],
    keyField: 'productId',
    keyOf: ({ repId, productId, cycleId }) =>
      repId && productId && cycleId && `${repId} ${productId} ${cycleId}`,
  },
};

const WEIGHTS = Object.entries({
  externalId: 100,
  maker: 2,
  clinic: 2,
  phone: 1,
  pin: 1,
  area: 1.5,
  territoryId: 1,
  specialty: 0.5,
});

/** 1 where two sets of details agree, -1 where they differ, and 0 where either is silent. */
const compare = (first, second, detail) =>
  first[detail] && second[detail] ? (first[detail] === second[detail]) * 2 - 1 : 0;

/** How much speaks for two namesakes being one. Below zero, they are two. */
export const likeness = (first, second) => {
  // Every town has a General Hospital, so the place outweighs the clinic's name.
  const isElsewhere = ['pin', 'territoryId'].every(detail => compare(first, second, detail) < 0);
  return WEIGHTS.reduce(
    (sum, [detail, weight]) => sum + weight * compare(first, second, detail),
    isElsewhere ? -2 : 0
  );
};

/** Whether two that share an id have nothing else in common, as when two lists each count from 1. */
export const areStrangers = (first, second) => {
  if (first.name === second.name || !first.name || !first.details()) return false;
  const votes = ['clinic', 'phone', 'pin'].map(detail =>
    compare(first.details(), second.details(), detail)
  );
  if (votes.includes(1)) return false;
  const words = first.name.split(' ').filter(word => word.length > 2);
  const signs = [
    intersection(words, second.name.split(' ')).length < words.length / 2,
    compare(first.details(), second.details(), 'territoryId') < 0,
    votes.includes(-1),
  ];
  return signs.filter(Boolean).length > 1;
};
