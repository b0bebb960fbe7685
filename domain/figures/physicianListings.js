import sumBy from 'lodash/sumBy.js';

import { isAtFrequency, isCovered, reachOf } from './coverage.js';
import { SETBACKS } from './outcomes.js';
import { startStandings } from './standings.js';
import { fraction } from './tallies.js';

// The figures that are explained physician by physician. See explanation.js for what a listing is.

const rowOf = ({ exclusion, ...standing }) => Object.assign(standing, { physicianId: standing.id });

const coverageOutcome = standing =>
  isCovered(standing) ? 'visited' : (SETBACKS.find(setback => standing[setback]) ?? 'notVisited');

const frequencyOutcome = standing => (isAtFrequency(standing) ? 'atFrequency' : 'belowFrequency');

const listStandings = (outcomeOf, totalOf) => (frame, subject, list) => {
  const { take, finish } = startStandings(frame);
  return {
    take,
    finish: () => {
      const standings = finish().filter(
        standing => !subject.class || standing.class === subject.class
      );
      standings.forEach(standing =>
        list(standing.exclusion ?? outcomeOf(standing), () => rowOf(standing))
      );
      return totalOf(reachOf(standings));
    },
  };
};

export const coverage = listStandings(coverageOutcome, reach => reach.coverage);

export const frequency = listStandings(frequencyOutcome, ({ classes }) =>
  fraction(sumBy(classes, 'attainment.part'), sumBy(classes, 'attainment.whole'))
);

export const share = (frame, { productId }, list) => {
  const standings = startStandings(frame);
  const entries = { share: new Map(), previousShare: new Map() };
  return {
    take: {
      physician: standings.take.physician,
      marketShareEntry: entry => {
        const figure = entry.productId === productId && standings.figureOfEntry(entry);
        if (figure) entries[figure].set(entry.physicianId, fraction(entry.ownRx, entry.categoryRx));
      },
    },
    finish: () => {
      standings.finish().forEach(({ id, name, repId, class: physicianClass, exclusion }) => {
        const current = entries.share.get(id) ?? null;
        const previousShare = entries.previousShare.get(id) ?? null;
        if (exclusion && !current && !previousShare) return;
        list(current ? 'entered' : 'noEntry', () => ({
          id,
          physicianId: id,
          name,
          repId,
          class: physicianClass,
          share: current,
          previousShare,
        }));
      });
      const counted = Array.from(entries.share.values());
      return fraction(sumBy(counted, 'part'), sumBy(counted, 'whole'));
    },
  };
};
