import { CLASSES, FIGURES, OUTCOMES, fields } from '@dayround/domain';

import { readExplanation, readFigures } from './read.js';

const { count, day, id, oneOf, shape, shortText } = fields;

const filters = {
  cycleId: id,
  repId: {
    ...id,
    title: 'Representative',
    description: 'A representative, or a manager for their team; left out for all the caller sees',
  },
  productId: id,
};

const figuresSchema = {
  summary: "Read a cycle's figures",
  querystring: shape(filters, ['cycleId']),
};

const explanationSchema = {
  summary: 'List what a figure counted, or left out and why',
  querystring: shape(
    {
      ...filters,
      figure: oneOf(FIGURES),
      class: oneOf(CLASSES),
      line: shortText,
      week: { ...day, description: "The `start` of one of the figures' `weeks`" },
      show: { ...oneOf(['counted', 'leftOut', ...OUTCOMES]), default: 'counted' },
      offset: { ...count(), default: 0, description: 'The previous `nextOffset`' },
      limit: { ...count(1, 1000), default: 200 },
    },
    ['cycleId', 'figure']
  ),
};

export const figuresRoutes = async (app, { services }) => {
  const config = { access: 'signedIn' };
  app.get('/figures', { config, schema: figuresSchema }, ({ caller, query }) =>
    readFigures(services, caller, query)
  );
  app.get('/figures/explanation', { config, schema: explanationSchema }, ({ caller, query }) =>
    readExplanation(services, caller, query)
  );
};
