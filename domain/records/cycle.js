import noop from 'lodash/noop.js';

import { daysBetween } from '../dates.js';
import { LIMITS } from '../limits.js';
import { ensureValid } from '../problems.js';
import { defineSetupRecord } from './defineRecord.js';
import { count, day, name, shape } from './fields.js';

const frequency = count(0, LIMITS.visitsPerCycle);

export const cycle = defineSetupRecord({
  fields: {
    name,
    start: day,
    end: day,
    requiredFreq: shape({ A: frequency, B: frequency, C: frequency }),
  },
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
  // These records age off phones by the cycle's last day, so they are filed again under the new one.
  afterWrite: ({ world, stored }, { id, end }) => {
    if (!stored || stored.end === end) return;
    ['cyclePlan', 'target', 'marketShareEntry'].forEach(type =>
      world.find(type, { cycleId: id }).forEach(record => world.put(type, record))
    );
  },
  remove: noop,
});
