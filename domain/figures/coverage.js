import groupBy from 'lodash/groupBy.js';
import mapValues from 'lodash/mapValues.js';
import sumBy from 'lodash/sumBy.js';

import { CLASSES } from '../rules/frequency.js';
import { startStandings } from './standings.js';
import { finishTally, fraction } from './tallies.js';

export const isCovered = ({ valid }) => valid > 0;

export const isAtFrequency = ({ valid, required }) => valid >= required;

const coverageOf = standings => fraction(standings.filter(isCovered).length, standings.length);

/** Coverage and frequency attainment, from the physicians' standings. */
export const reachOf = standings => {
  const active = standings.filter(({ exclusion }) => !exclusion);
  return {
    coverage: coverageOf(active),
    coverageByRep: mapValues(groupBy(active, 'repId'), coverageOf),
    classes: CLASSES.map(name => {
      const ofClass = active.filter(standing => standing.class === name);
      return {
        class: name,
        attainment: fraction(sumBy(ofClass, 'valid'), sumBy(ofClass, 'required')),
        atFrequency: fraction(ofClass.filter(isAtFrequency).length, ofClass.length),
      };
    }),
  };
};

/** Coverage alone, by the id of each representative who has active physicians. */
export const coverageByRep = (frame, records) =>
  reachOf(finishTally(startStandings(frame), records)).coverageByRep;
