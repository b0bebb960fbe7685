import { createAjv } from '@dayround/domain';

const forBodies = createAjv();
const forText = createAjv({ coerceTypes: true });

/** Query strings are text and need coercing. Bodies are never coerced: `lat: null` would become 0. */
export const compileValidator = ({ schema, httpPart }) =>
  (httpPart === 'body' ? forBodies : forText).compile(schema);
