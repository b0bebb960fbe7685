import { id } from './cast.js';
import { NEW, RECORD_TABLE, REMOVE } from './recordTable.js';

const rowsOf = part =>
  Object.entries(RECORD_TABLE).flatMap(([type, rules]) =>
    Object.entries(rules[part]).map(([name, rule]) => ({ type, name, rule }))
  );

export const SIGHTS = rowsOf('seen').map(({ type, name, rule }) => ({ type, name, who: rule }));

export const ACTIONS = rowsOf('actions').map(({ type, name, rule: [who, record, fields] }) => ({
  label: `${type}: ${name}`,
  type,
  who,
  record,
  fields,
}));

export const changeFor = ({ type, record, fields }, extraFields) => ({
  type,
  ...(record !== NEW && { recordId: id(record) }),
  ...(fields === REMOVE ? { remove: true } : { fields: { ...extraFields, ...fields } }),
});
