import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';

export const trimValues = values =>
  mapValues(values, value => (typeof value === 'string' ? value.trim() : value));

/** Only what the user changed, so that saving never undoes an edit that synced in meanwhile. */
export const editedValues = (values, initialValues) =>
  trimValues(pickBy(values, (value, field) => !isEqual(value, initialValues[field])));
