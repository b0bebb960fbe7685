import PropTypes from 'prop-types';

const { arrayOf, func, number, objectOf, shape, string } = PropTypes;

export const notesProp = arrayOf(shape({ line: number, column: string, message: string }));

/** The server's reply to an import. */
export const reportProp = shape({
  headers: arrayOf(string),
  examples: arrayOf(string),
  columns: objectOf(string),
  problems: notesProp,
  warnings: notesProp,
});

/** What `useImport` returns. */
export const jobProp = shape({ report: reportProp, failure: string, goTo: func });
