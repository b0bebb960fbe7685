import { ensure, fields, hasAgedOut, shownTo } from '@dayround/domain';
import pick from 'lodash/pick.js';

import { RECORD_LISTS, RECORD_SCHEMAS } from '../http/recordSchemas.js';

const { day, oneOf, shape } = fields;

const OPENED_TYPES = ['physician', 'visit', 'orderRequest'];
const HISTORY_TYPES = ['visit', 'orderRequest', 'marketShareEntry'];

const config = { access: 'signedIn' };

const recordSchema = {
  summary: 'Read one physician, visit or order',
  params: shape({ type: oneOf(OPENED_TYPES), id: fields.id }),
  response: { 200: shape({ record: { anyOf: OPENED_TYPES.map(type => RECORD_SCHEMAS[type]) } }) },
};

const historySchema = {
  summary: "Read a physician's visits, orders and market share",
  params: shape({ id: fields.id }),
  querystring: shape(
    { before: { ...day, description: 'Only what a phone that carries from this day has dropped' } },
    []
  ),
  response: { 200: shape(pick(RECORD_LISTS, HISTORY_TYPES)) },
};

/** Reads for what a phone does not carry: older records, and those of other teams. */
export const historyRoutes = async (app, { services: { store } }) => {
  const findShown = async (viewer, type, where) =>
    (await store.find(type, { ...where, companyId: viewer.company.id }))
      .map(record => shownTo(viewer, type, record))
      .filter(Boolean);

  // Someone else's record gets the same answer as a missing one, which tells a stranger nothing.
  const readRecord = async (viewer, type, id) => {
    const [record] = await findShown(viewer, type, { id });
    ensure(record, 'notFound');
    return record;
  };

  app.get('/records/:type/:id', { config, schema: recordSchema }, async ({ caller, params }) => ({
    record: await readRecord(caller.viewer, params.type, params.id),
  }));

  app.get(
    '/physicians/:id/history',
    { config, schema: historySchema },
    async ({ caller: { viewer, setup }, params, query: { before } }) => {
      const physician = await readRecord(viewer, 'physician', params.id);
      const history = {};
      for (const type of HISTORY_TYPES) {
        history[type] = (await findShown(viewer, type, { physicianId: physician.id })).filter(
          record => !before || hasAgedOut(type, record, { cycles: before }, setup)
        );
      }
      return history;
    }
  );
};
