import { setImmediate as nextTurn } from 'node:timers/promises';

import { MOST_STOPS, ensure, fields, optimiseRoute } from '@dayround/domain';

import { routeReply } from './replies.js';

const { latitude, listOf, longitude, name, optional, shape } = fields;

const point = {
  lat: { ...latitude, title: 'Latitude' },
  lng: { ...longitude, title: 'Longitude' },
};

const options = {
  config: { access: 'signedIn' },
  schema: {
    summary: 'Put stops in their shortest order',
    body: shape(
      {
        stops: listOf(shape({ id: name, ...point }), MOST_STOPS),
        start: { ...optional(shape(point)), description: 'Without it, both ends are free' },
      },
      ['stops']
    ),
    response: { 200: routeReply },
  },
};

const ensureDistinctIds = stops => {
  const ids = stops.map(({ id }) => id);
  const repeat = ids.findIndex((id, index) => ids.indexOf(id) < index);
  ensure(repeat < 0, 'badRequest', {
    field: `stops.${repeat}.id`,
    message: `Two stops have the id "${ids[repeat]}"`,
  });
};

export const routingRoutes = async app => {
  // All searches share one small piece of work per turn of the event loop, so however many are
  // running, other requests wait no longer.
  let lastTurn = Promise.resolve();
  const pause = () => {
    lastTurn = lastTurn.then(() => nextTurn());
    return lastTurn;
  };

  app.post('/routes/optimise', options, async ({ body }) => {
    ensureDistinctIds(body.stops);
    return optimiseRoute(body, { pause });
  });
};
