import { CLASSES, FIGURES, OUTCOMES, fields } from '@dayround/domain';

import { filters } from './filters.js';
import { readExplanation, readFigures } from './read.js';
import { explanationReply, figuresReply } from './replies.js';

const { count, day, oneOf, shape, shortText } = fields;

const figuresSchema = {
  summary: "Read a cycle's figures",
  querystring: shape(filters, ['cycleId']),
  response: { 200: figuresReply },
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
  response: { 200: explanationReply },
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
