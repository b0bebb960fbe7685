import { DEFINITIONS, fields } from '@dayround/domain';

const { boolean, id, listOf, shape } = fields;

const config = { access: 'admins' };

const target = shape({ id, ...DEFINITIONS.target.fields });

const targetsSchema = {
  summary: "Every representative's targets in a cycle",
  querystring: shape({ cycleId: id }),
  response: { 200: shape({ targets: listOf(target) }) },
};

const setupSchema = {
  summary: 'Whether the company has any physicians and any targets yet',
  response: { 200: shape({ hasPhysicians: boolean, hasTargets: boolean }) },
};

/** What the Admin tab needs of the records that an admin's phone may not carry. */
export const adminReadRoutes = async (app, { services: { store } }) => {
  app.get('/targets', { config, schema: targetsSchema }, async ({ caller, query }) => {
    const where = { companyId: caller.viewer.user.companyId, cycleId: query.cycleId };
    return { targets: await store.find('target', where, { fields: target.required }) };
  });

  app.get('/setup', { config, schema: setupSchema }, async ({ caller }) => {
    const { companyId } = caller.viewer.user;
    const hasAny = async type =>
      (await store.find(type, { companyId }, { limit: 1, fields: ['id'] })).length > 0;
    return { hasPhysicians: await hasAny('physician'), hasTargets: await hasAny('target') };
  });
};
