import { MINUTE_MS } from '@dayround/domain';
import fc from 'fast-check';

import * as merging from '../../domain/sync/mergeFields.js';
import { SyncActions } from '../../src/actions';
import * as reducing from '../../src/reducers/DatabaseReducer';
import { afterTest } from '../support/cleanup.js';
import { createActor } from './actor.js';
import { RARE_HISTORIES, histories } from './histories.js';
import { expectPromisesKept } from './promises.js';
import { setStage } from './stage.js';

// Long enough for tokens to expire every few steps, and for a slightly wrong clock not to matter.
const STEP_MS = 4 * MINUTE_MS;

const seed = Number(process.env.SEED ?? 1);

const play = async ({ backend, phones, rewind }, steps) => {
  await rewind();
  const writes = [];
  const { events } = backend.app.services;
  const record = commit => writes.push(...commit.writes);
  const actors = phones.map(phone => createActor(phone, backend));
  events.on('committed', record);

  try {
    for (const [step, { phone, name, choice }] of steps.entries()) {
      backend.clock.advance(STEP_MS);
      await actors[phone].perform(name, { choice, step });
    }
  } finally {
    actors.forEach(actor => actor.mendDisk());
  }
  for (const actor of [...actors, ...actors]) expect(await actor.perform('sync')).toBeNull();
  events.off('committed', record);
  await expectPromisesKept(backend, actors, writes);
};

const simulate = async options => {
  const stage = await setStage();
  await fc.assert(
    fc.asyncProperty(histories, steps => play(stage, steps)),
    { seed, includeErrorInReport: true, ...options }
  );
};

test('five phones lose nothing and agree with the server, whatever goes wrong', () =>
  expect(
    simulate({
      examples: RARE_HISTORIES.map(steps => [steps]),
      numRuns: Number(process.env.HISTORIES ?? 60),
    })
  ).resolves.toBeUndefined());

const sabotage = (module, name, wrap) => {
  const real = module[name];
  const spy = jest.spyOn(module, name).mockImplementation(wrap(real));
  afterTest(() => spy.mockRestore());
};

const afterPush = spoil => real => (tables, action) =>
  SyncActions.pushed.match(action)
    ? spoil(real(tables, action), action.payload)
    : real(tables, action);

test.each([
  [
    'an outbox that a reply empties',
    reducing,
    'DatabaseReducer',
    afterPush(tables => ({ ...tables, outbox: new Map() })),
  ],
  [
    'a cursor that a push moves',
    reducing,
    'DatabaseReducer',
    afterPush((tables, { stamp }) => ({
      ...tables,
      cursor: new Map([['cursor', { ...tables.cursor.get('cursor'), since: stamp }]]),
    })),
  ],
  [
    'a merge that ignores times',
    merging,
    'mergeFields',
    real =>
      (definition, record, ...rest) =>
        real(definition, { ...record, fieldTimes: {} }, ...rest),
  ],
])('the simulation notices %s', async (_, ...fault) => {
  sabotage(...fault);
  await expect(simulate({ numRuns: 500, endOnFailure: true })).rejects.toThrow('Property failed');
});
