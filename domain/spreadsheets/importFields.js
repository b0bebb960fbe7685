import { PLACEMENT_FIELDS } from '../records/customers.js';

const PERSON_NAME = ['name', 'firstName', 'lastName'];
const CUSTOMER_STATE = ['externalId', 'archived', 'id'];

/**
 * What a column can hold, for each type that can be imported. Besides the record's own fields,
 * `firstName` and `lastName` make up its name, and `location` is both coordinates in one cell.
 */
export const IMPORT_FIELDS = {
  user: [...PERSON_NAME, 'email', 'role', 'territoryId', 'managerId', 'active'],
  product: ['name', 'line', 'isCompetitor', 'competitorName', 'retired'],
  physician: [
    ...PERSON_NAME,
    ...['class', ...PLACEMENT_FIELDS, 'specialty', 'clinic', 'area', 'phone'],
    ...['lat', 'lng', 'location', ...CUSTOMER_STATE],
  ],
  pharmacy: ['name', ...PLACEMENT_FIELDS, 'area', 'phone', ...CUSTOMER_STATE],
  target: ['repId', 'productId', 'cycleId', 'visitTarget', 'unitTarget'],
};

export const IMPORT_TYPES = Object.keys(IMPORT_FIELDS);

const PARTICULAR_TO_A_ROW = [...PERSON_NAME, 'email', 'lat', 'lng', 'location', 'externalId', 'id'];

export const takesDefault = field => !PARTICULAR_TO_A_ROW.includes(field);
