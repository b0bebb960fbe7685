import { setImmediate as nextTurn } from 'node:timers/promises';

import range from 'lodash/range.js';

import { startBackend } from '../support/backend.js';
import { northOfClinic } from '../support/records.js';

const stopAt = metres => ({ id: `m${metres}`, ...northOfClinic(metres) });

let backend;
const optimise = body => backend.as('rep').call('POST', '/routes/optimise', { body });

beforeEach(async () => {
  backend = await startBackend();
});

test('stops come back in their shortest order, with the distance and an estimate of the time', async () => {
  const answerTo = async (metres, start) =>
    (await optimise({ stops: metres.map(stopAt), start })).json();
  expect(await answerTo([4000, 0, 9500, 2000], northOfClinic(9900))).toEqual({
    ids: ['m9500', 'm4000', 'm2000', 'm0'],
    distanceM: expect.closeTo(9900),
    durationMin: 27,
  });
  expect(await answerTo([])).toEqual({ ids: [], distanceM: 0, durationMin: 0 });
  expect(await answerTo([500], null)).toEqual({ ids: ['m500'], distanceM: 0, durationMin: 0 });
});

test('bad input is refused with its cause', async () => {
  const stop = stopAt(0);
  for (const [body, message] of [
    [{}, 'Stops is required'],
    [{ stops: [{ ...stop, lat: 91 }] }, 'Latitude must be at most 90'],
    [{ stops: [{ ...stop, lng: null }] }, 'Longitude is required'],
    [{ stops: [stop], start: { lat: '40', lng: 3 } }, 'Latitude must be a number'],
    [{ stops: [stop, stopAt(5), stop] }, 'Two stops have the id "m0"'],
    [{ stops: range(201).map(stopAt) }, 'Stops can have at most 200 entries'],
  ]) {
    const reply = await optimise(body);
    expect([reply.statusCode, reply.json().error.message]).toEqual([400, message]);
  }
});

test('a colleague syncs many times while 200 stops are being optimised', async () => {
  const stops = range(200).map(index => ({
    ...stopAt(index * 50),
    lng: ((index * 37) % 101) / 1e3,
  }));
  const page = await backend.as('rep2').pull();
  await optimise({ stops: [] });

  const answers = [];
  optimise({ stops }).then(reply => answers.push(reply.json()));
  let syncs = 0;
  for (; !answers.length; syncs += 1) await backend.as('rep2').pull(page).then(nextTurn);
  expect(answers[0].ids).toHaveLength(200);
  expect(syncs).toBeGreaterThan(10);
});
