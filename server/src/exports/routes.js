import { XLSX_TYPE, ensure, fields } from '@dayround/domain';

import { filters } from '../figures/filters.js';
import { bytes, media } from '../http/replies.js';
import { inWorker } from '../imports/inWorker.js';
import { figureSheets } from './figureSheets.js';
import { RECORD_SHEETS } from './recordColumns.js';
import { recordSheets } from './recordSheets.js';

const { id, oneOf, shape } = fields;

const options = {
  config: { access: 'overseers' },
  schema: {
    summary: "Export records, or a cycle's figures, as an .xlsx workbook",
    params: shape({ kind: oneOf([...Object.keys(RECORD_SHEETS), 'figures']) }),
    querystring: shape(
      { ...filters, cycleId: { ...id, description: 'Needed for all but physicians' } },
      []
    ),
    response: { 200: media({ [XLSX_TYPE]: bytes }) },
  },
};

export const exportsRoutes = async (app, { services }) => {
  app.get('/exports/:kind', options, async ({ caller, params: { kind }, query }, reply) => {
    ensure(query.cycleId || kind === 'physician', 'badRequest', {
      field: 'cycleId',
      message: 'Cycle is required',
    });
    const sheets = await (kind === 'figures' ? figureSheets : recordSheets)(services, caller, {
      ...query,
      kind,
    });
    const workbook = await inWorker(
      new URL('./writeWorkbook.js', import.meta.url),
      'writeWorkbook',
      sheets
    );
    return reply
      .type(XLSX_TYPE)
      .header('content-disposition', `attachment; filename="${kind}.xlsx"`)
      .send(Buffer.from(workbook));
  });
};
