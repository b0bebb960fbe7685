import meanBy from 'lodash/meanBy.js';

import { createRandom } from '../random.js';
import { improveAround } from './threeOpt.js';
import { Tour } from './tour.js';

const KICKS_BETWEEN_PAUSES = 10;
const LONGEST_STRETCH = 30;

/** Puts three stretches in a row in the opposite order, which no 3-opt move can undo. */
const kick = (tour, random) => {
  const { nodes, size } = tour;
  const longest = Math.min(LONGEST_STRETCH, Math.floor((size - 1) / 3));
  let place = Math.floor(random() * size);
  const ends = [];
  for (let cut = 0; cut < 4; cut += 1) {
    ends.push(nodes[place % size], nodes[(place + 1) % size]);
    place += 1 + Math.floor(random() * longest);
  }
  const [before, firstHead, firstTail, secondHead, secondTail, thirdHead, thirdTail] = ends;
  tour.reverse(before, firstHead, thirdTail);
  tour.reverse(before, thirdTail, thirdHead);
  tour.reverse(thirdTail, secondTail, secondHead);
  tour.reverse(secondTail, firstTail, firstHead);
  return ends;
};

/** Iterated local search from the loop `nodes`: the shortest found in so many `tries` of a link. */
export const searchTour = async (table, nodes, tries, pause) => {
  const random = createRandom(tries);
  const tour = new Tour(table, nodes);
  const settledLengths = new Set();
  improveAround(tour, nodes, settledLengths);
  let best = tour.snapshot();
  let current = best;
  // Wandering up to one average link above the best gets the search out of deep hollows.
  const leeway = meanBy(tour.nodes, node => Math.max(0, table[node][tour.beside(node, 1)]));
  for (let count = 0; tour.linksTried < tries; count += 1) {
    if (count % KICKS_BETWEEN_PAUSES === 0) await pause();
    improveAround(tour, kick(tour, random), settledLengths);
    if (tour.length <= best.length + leeway) current = tour.snapshot();
    else tour.restore(current);
    if (current.length < best.length) best = current;
  }
  return best;
};
