import maxBy from 'lodash/maxBy.js';
import minBy from 'lodash/minBy.js';

export const isInCycle = (cycle, day) => cycle.start <= day && day <= cycle.end;

export const cycleOn = (cycles, day) => cycles.find(cycle => isInCycle(cycle, day));

/** The latest cycle that ended before `day`. */
export const cycleBefore = (cycles, day) =>
  maxBy(
    cycles.filter(cycle => cycle.end < day),
    'end'
  );

/** The first cycle that starts after `day`. */
export const cycleAfter = (cycles, day) =>
  minBy(
    cycles.filter(cycle => cycle.start > day),
    'start'
  );
