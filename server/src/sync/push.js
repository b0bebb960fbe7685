import { Problem, correctDeviceTimes, ensureChangeShape, toIso } from '@dayround/domain';
import chunk from 'lodash/chunk.js';

import { wasRestoredSince } from './cursor.js';
import { readAhead, refusalOf, runChanges } from './runChanges.js';
import { writeRecords } from './writeRecords.js';

// A bug in a rule, or a SQLSTATE class for bad or oversized data: the same would fail again.
const isCausedByData = error =>
  error instanceof TypeError || error instanceof RangeError || /^(2[123]|54)...$/.test(error.code);

/** Applies well-formed changes whose times are trusted. Resolves to `{ results, stamp }`. */
export const applyChanges = (services, user, changes) =>
  writeRecords(services, user.companyId, async ({ settle, now }) => {
    await settle(world => readAhead(world, user.id, changes));
    return settle(world => runChanges({ world, user, changes, now }));
  });

// Halving a batch that failed finds the change at fault, so that it holds up no other.
const applyAroundFaults = async (services, user, changes) => {
  try {
    return await applyChanges(services, user, changes);
  } catch (error) {
    if (!isCausedByData(error)) throw error;
    if (changes.length === 1) {
      services.log.error({ err: error, type: changes[0].type }, 'A change could not be stored');
      return { results: [{ id: changes[0].id, ...refusalOf(new Problem('invalid')) }] };
    }
    const [head, tail] = chunk(changes, Math.ceil(changes.length / 2));
    const first = await applyAroundFaults(services, user, head);
    const second = await applyAroundFaults(services, user, tail);
    return { results: [...first.results, ...second.results], stamp: second.stamp ?? first.stamp };
  }
};

const shapeRefusalOf = change => {
  try {
    ensureChangeShape(change);
    return null;
  } catch (error) {
    return { id: typeof change?.id === 'string' ? change.id : null, ...refusalOf(error) };
  }
};

/** Answers `POST /sync`. */
export const push = async (services, { viewer, clock }, { sentAt, deviceId, seen, changes }) => {
  if (await wasRestoredSince(services, clock, Date.parse(seen)))
    return { results: [], restored: true };

  const refusals = changes.map(shapeRefusalOf);
  const wellFormed = changes
    .filter((_, index) => !refusals[index])
    .map(change => Object.assign(change, { deviceId }));
  if (!wellFormed.length) return { results: refusals };

  const timed = correctDeviceTimes(wellFormed, sentAt, services.clock.now());
  const { results, stamp } = await applyAroundFaults(services, viewer.user, timed);
  return {
    results: refusals.map(refusal => refusal ?? results.shift()),
    stamp: stamp && toIso(stamp),
  };
};
