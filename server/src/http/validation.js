import { createAjv } from '@dayround/domain';

/** Query strings are text and need coercing. Bodies are never coerced: `lat: null` would become 0. */
export const createValidatorCompiler = () => {
  const forBodies = createAjv();
  const forText = createAjv({ coerceTypes: true });
  return ({ schema, httpPart }) => (httpPart === 'body' ? forBodies : forText).compile(schema);
};
