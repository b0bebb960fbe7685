import { DAY_MS, MINUTE_MS, newId } from '@dayround/domain';
import { prune } from '@dayround/server';
import map from 'lodash/map.js';
import sharp from 'sharp';

import { FAULTS } from '../../dev/backend/link.js';
import { PASSWORD, emailOf, sampleId } from '../../dev/sample/company.js';
import { STORES, startBackend } from '../support/backend.js';
import { signedInPhone } from '../support/phone.js';
import { physicianFields } from '../support/records.js';
import { addPhysician, until } from './remote.js';

const start = async options => {
  const backend = await startBackend(options);
  return {
    backend,
    add: name => backend.as('rep').create('physician', physicianFields({ name })),
    pruneAfter: ms => {
      backend.clock.advance(ms);
      return prune(backend.app.services);
    },
  };
};

const namesOn = phone => map(phone.all('physician'), 'name').sort();

test('each kind of row goes once it is of no more use, and not before', async () => {
  const { backend, add, pruneAfter } = await start({ openStore: STORES.PostgreSQL });
  const { app, store, as } = backend;
  await add('Dr Kept');
  await as('rep').remove('physician', (await add('Dr Deleted')).id);
  const body = { email: emailOf('rep'), password: 'wrong' };
  for (const url of ['/auth/code', '/auth/login']) await app.inject({ method: 'POST', url, body });
  await until(() => backend.mailbox.length);

  const KINDS = {
    'access token': ['token', { kind: 'access' }],
    code: ['signInCode', {}],
    throttle: ['throttle', {}],
    receipt: ['receipt', {}],
    removal: ['feedEntry', { body: null }],
    'refresh token': ['token', { kind: 'refresh' }],
  };
  const keptAfter = async ms => {
    await pruneAfter(ms);
    const kept = [];
    for (const [kind, query] of Object.entries(KINDS)) {
      if ((await store.find(...query)).length) kept.push(kind);
    }
    return kept;
  };

  expect(await keptAfter(MINUTE_MS)).toEqual(Object.keys(KINDS));
  expect(await keptAfter(120 * DAY_MS)).toEqual(['receipt', 'removal', 'refresh token']);
  expect(await keptAfter(2 * DAY_MS)).toEqual(['refresh token']);
  expect(await keptAfter(60 * DAY_MS)).toEqual([]);

  const [{ stamp }] = await store.find('clock', {});
  expect(map(await store.find('issuedStamp', {}), 'id')).toEqual([stamp]);
  expect((await as('rep').pull()).records.physician).toMatchObject([{ name: 'Dr Kept' }]);
});

test('a photo goes once its post no longer shows it', async () => {
  const { backend, pruneAfter } = await start();
  const rep = backend.as('rep');
  const photos = [newId(), newId()];
  const post = await rep.create('competitorNews', {
    competitorName: 'Orsolo',
    category: 'other',
    text: 'Stand',
    photos,
  });
  const payload = await sharp({ create: { width: 1, height: 1, channels: 3, background: 'red' } })
    .png()
    .toBuffer();
  const headers = { 'content-type': 'image/png' };
  for (const id of photos)
    await rep.call('PUT', `/news/${post.id}/photos/${id}`, { payload, headers });
  await rep.change('competitorNews', post.id, { photos: [photos[0]] });
  expect(await backend.store.find('photo', {})).toHaveLength(2);

  await pruneAfter(0);

  expect(await backend.store.find('photo', {})).toHaveLength(1);
  expect((await rep.call('GET', `/news/${post.id}/photos/${photos[0]}`)).statusCode).toBe(200);
});

test('a phone that returns after its removals were pruned starts over, and keeps its work', async () => {
  const { backend, add, pruneAfter } = await start();
  const deleted = await add('Dr Deleted');
  const phone = await signedInPhone(backend, 'rep');
  addPhysician(phone, 'Dr Unsent');
  await backend.as('rep').remove('physician', deleted.id);
  await pruneAfter(125 * DAY_MS);

  // Its sign-in has expired. Its push then gives it a recent stamp before it has pulled.
  await phone.sync();
  await phone.signIn('rep');
  expect(await phone.sync()).toBeNull();

  expect(namesOn(phone)).toEqual(['Dr Unsent']);
  expect(await backend.store.find('physician', {})).toMatchObject([{ name: 'Dr Unsent' }]);
});

test('a change that is resent after its receipt was pruned undoes no later edit', async () => {
  const { backend, pruneAfter } = await start();
  const phone = await signedInPhone(backend, 'rep');
  const id = addPhysician(phone, 'Dr First');
  phone.link.next('POST /sync', FAULTS.loseReply());
  await phone.sync();
  backend.clock.advance(DAY_MS);
  await backend.as('manager').change('physician', id, { name: 'Dr Renamed' });
  await pruneAfter(125 * DAY_MS);

  await phone.sync();
  await phone.signIn('rep');
  expect(await phone.sync()).toBeNull();

  expect(namesOn(phone)).toEqual(['Dr Renamed']);
});

test('a first sync pages through records that are older than any stamp kept', async () => {
  const { backend, add, pruneAfter } = await start();
  for (const name of ['Dr A', 'Dr B']) await add(name);
  await pruneAfter(125 * DAY_MS);
  await add('Dr C');

  const names = [];
  let page;
  do {
    page = await backend.as('rep').pull(page, { limit: 1, ...(page && { seen: page.until }) });
    expect(page.reset).toBe(false);
    names.push(...map(page.records.physician, 'name'));
  } while (page.more);

  expect(names).toEqual(['Dr A', 'Dr B', 'Dr C']);
});

test('a deactivated phone is still told so after its sign-in has expired', async () => {
  const { backend, pruneAfter } = await start();
  const { refreshToken } = (
    await backend.app.inject({
      method: 'POST',
      url: '/auth/login',
      body: { email: emailOf('rep'), password: PASSWORD },
    })
  ).json();
  await backend.as('admin').change('user', sampleId('rep'), { active: false });
  await pruneAfter(100 * DAY_MS);

  const reply = await backend.app.inject({
    method: 'POST',
    url: '/auth/refresh',
    body: { refreshToken },
  });

  expect(reply.json().error.code).toBe('deactivated');
});
