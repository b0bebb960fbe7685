import { newId, toIso } from '@dayround/domain';
import sharp from 'sharp';

import { PASSWORD, emailOf } from '../../dev/sample/company.js';
import { CLINIC } from '../support/records.js';
import {
  ABOVE,
  COLLEAGUES,
  EVERYONE,
  OWNER,
  PAIR,
  PERSONAL,
  TARGET_SECRET,
  TEAM,
  TERRITORY,
  TERRITORY_SECRET,
  THREAD_SECRET,
  id,
} from './cast.js';

/** Callers who are not signed in, named by what they hold in place of a token. */
export const STRANGERS = [
  'nothing',
  'a made-up token',
  'a refresh token',
  'a revoked token',
  "a deactivated admin's token",
];
export const ANYONE = [...EVERYONE, ...STRANGERS];

const ADMINS = ['admin', 'rivaladmin'];
const OUR_OVERSEERS = [...ABOVE, 'othermanager'];
const OVERSEERS = [...OUR_OVERSEERS, 'rivalmanager', 'rivaladmin'];

const cycleId = id('thisCycle');
const photo = { postId: id('news'), id: id('photo') };
const image = sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } });
const upload = {
  headers: { 'content-type': 'multipart/form-data; boundary=edge' },
  payload:
    '--edge\r\nContent-Disposition: form-data; name="file"; filename="a.csv"\r\n\r\n' +
    'Name,Line\nNovex,Metabolic\r\n--edge--\r\n',
};

/**
 * For each route, requests and whom it `answers`; everyone else is refused. `shows` is some text of
 * `rep`'s, and exactly who finds it in their reply.
 */
export const ROUTE_TABLE = {
  'GET /health': [{ answers: ANYONE }],
  // Sockets sign in by their first message, which test/live/ covers.
  'GET /live': [{ answers: [] }],

  'POST /auth/login': [
    { answers: ANYONE, body: { email: emailOf('rivalrep'), password: PASSWORD } },
  ],
  'POST /auth/refresh': [{ answers: [], body: { refreshToken: 'made up' } }],
  'POST /auth/logout': [{ answers: ANYONE, body: { refreshToken: 'made up' } }],
  'POST /auth/code': [{ answers: ANYONE, body: { email: emailOf('rep2') } }],
  'POST /auth/code/login': [
    { answers: [], body: { email: emailOf('invited'), code: '00000000', password: PASSWORD } },
  ],
  'POST /auth/password': [
    { answers: EVERYONE, body: { currentPassword: PASSWORD, password: PASSWORD } },
  ],

  'GET /sync': [{ answers: EVERYONE, shows: [TERRITORY_SECRET, TERRITORY] }],
  'POST /sync': [{ answers: EVERYONE, body: { sentAt: toIso(Date.now()), changes: [] } }],
  'GET /records/:type/:id': [
    { answers: TERRITORY, params: { type: 'physician', id: id('doctor') } },
    { answers: TERRITORY, params: { type: 'visit', id: id('flaggedVisit') } },
    { answers: TERRITORY, params: { type: 'orderRequest', id: id('openOrder') } },
    { answers: [], params: { type: 'account', id: id('rep') } },
  ],
  'GET /physicians/:id/history': [
    { answers: TERRITORY, params: { id: id('doctor') }, shows: [id('share'), TERRITORY] },
  ],
  'POST /routes/optimise': [{ answers: EVERYONE, body: { stops: [{ id: newId(), ...CLINIC }] } }],

  'GET /figures': [
    { answers: COLLEAGUES, query: { cycleId }, shows: [TARGET_SECRET, PERSONAL] },
    { answers: PERSONAL, query: { cycleId, repId: id('rep') } },
    { answers: ABOVE, query: { cycleId, repId: id('manager') } },
  ],
  'GET /figures/explanation': [
    {
      answers: COLLEAGUES,
      query: { cycleId, figure: 'coverage' },
      shows: [id('doctor'), PERSONAL],
    },
    { answers: PERSONAL, query: { cycleId, figure: 'visits', repId: id('rep') } },
  ],
  'GET /team/last-syncs': [
    { answers: OVERSEERS, query: { team: id('manager') }, shows: [id('rep'), ABOVE] },
  ],
  'GET /team/waiting': [{ answers: OVERSEERS, shows: [id('rep'), ABOVE] }],

  'GET /news': [{ answers: EVERYONE, shows: [id('news'), COLLEAGUES] }],
  'PUT /news/:postId/photos/:id': [
    {
      answers: OWNER,
      params: photo,
      headers: { 'content-type': 'image/jpeg' },
      payload: image.jpeg().toBuffer(),
    },
  ],
  'GET /news/:postId/photos/:id': [{ answers: COLLEAGUES, params: photo }],
  'GET /threads/:id/messages': [
    { answers: PAIR, params: { id: id('pairThread') }, shows: [THREAD_SECRET, PAIR] },
    { answers: TEAM, params: { id: id('teamThread') } },
  ],

  'GET /setup': [{ answers: ADMINS }],
  'GET /targets': [{ answers: ADMINS, query: { cycleId }, shows: [TARGET_SECRET, ['admin']] }],
  'POST /invitations': [{ answers: ADMINS, body: { userIds: [id('invited')] } }],
  'POST /imports/:type': [{ answers: ADMINS, params: { type: 'product' }, ...upload }],
  'GET /imports/progress/:progressId': [{ answers: ADMINS, params: { progressId: newId() } }],
  'GET /exports/:kind': [
    { answers: OVERSEERS, params: { kind: 'physician' }, shows: [TERRITORY_SECRET, ABOVE] },
    ...['visit', 'orderRequest', 'figures'].flatMap(kind => [
      {
        answers: OUR_OVERSEERS,
        params: { kind },
        query: { cycleId },
        shows: [kind === 'figures' ? TARGET_SECRET : TERRITORY_SECRET, ABOVE],
      },
      { answers: ABOVE, params: { kind }, query: { cycleId, repId: id('rep') } },
    ]),
  ],
};

/** One of the table's requests, as `[method, url, options]` for a test client's `call`. */
export const requestFor = async (route, { params, query, headers, body, payload }) => {
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(/:(\w+)/g, (_, name) => encodeURIComponent(params[name]));
  return [method, path, { query, headers, payload: body ?? (await payload) }];
};
