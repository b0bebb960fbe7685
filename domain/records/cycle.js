import noop from 'lodash/noop.js';

import { daysBetween } from '../dates.js';
import { LIMITS } from '../limits.js';
import { ensureValid } from '../problems.js';
import { copyTargets } from './copyTargets.js';
import { defineSetupRecord } from './defineRecord.js';
import { count, day, id, name, shape } from './fields.js';

const frequency = count(0, LIMITS.visitsPerCycle);

export const cycle = defineSetupRecord({
  fields: {
    name,
    start: day,
    end: day,
    requiredFreq: shape({ A: frequency, B: frequency, C: frequency }),
  },
  commands: { copyTargetsFrom: id },
  required: ['name', 'start', 'end'],
  initial: { requiredFreq: { A: 3, B: 2, C: 1 } },
  errors: ({ start, end }) => ({
    end:
      (end < start && 'The cycle cannot end before it starts') ||
      (daysBetween(start, end) >= LIMITS.cycleDays && 'A cycle can last a year at most'),
  }),
  write: ({ world, merged }) => {
    const clash = world
      .all('cycle')
      .find(
        other => other.id !== merged.id && other.start <= merged.end && merged.start <= other.end
      );
    ensureValid(!clash, 'start', `These dates overlap ${clash?.name}`);
    return merged;
  },
  afterWrite: ({ world, stored, fields }, saved) => {
    if (fields.copyTargetsFrom) copyTargets(world, fields.copyTargetsFrom, saved);
    if (!stored || stored.end === saved.end) return;
    // These age off phones by the cycle's last day, so they are filed again under the new one.
    ['cyclePlan', 'target', 'marketShareEntry'].forEach(type =>
      world.find(type, { cycleId: saved.id }).forEach(record => world.put(type, record))
    );
  },
  remove: noop,
});
