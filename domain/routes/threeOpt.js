import { nearestFirst } from './distanceTable.js';

const SECOND_LINKS_TRIED = 5;

/**
 * Returns `improve(nodes, knownLength)`, which swaps two or three links of `tour` for shorter ones
 * until none is left to swap around those nodes, or the tour is back at a length already known.
 *
 * A move cuts a–b, links b–c, cuts c–d, and either closes with d–a or goes on to link d–e, cut e–f
 * and close with f–a. It is given up as soon as it has added more than it has cut.
 */
export const createThreeOpt = tour => {
  const { table } = tour;
  const neighbours = table.map((row, node) => nearestFirst(row).filter(other => other !== node));

  // With d before c, the first two cuts already leave one path, which a third cut may shorten.
  const reverseStretches = (a, b, c, gainSoFar, way) => {
    const d = tour.beside(c, -way);
    const gain = gainSoFar + table[c][d];
    if (gain > table[d][a]) {
      tour.reverse(a, b, d);
      return [a, b, c, d];
    }
    for (let rank = 0; rank < SECOND_LINKS_TRIED && rank < tour.size - 1; rank += 1) {
      const e = neighbours[d][rank];
      if (table[d][e] >= gain) break;
      const isReversed = tour.stepsBetween(b, e, way) < tour.stepsBetween(b, d, way);
      const f = tour.beside(e, isReversed ? way : -way);
      if (e !== a && e !== c && gain - table[d][e] + table[e][f] > table[f][a]) {
        tour.reverse(a, b, d);
        tour.reverse(a, d, f);
        return [a, b, c, d, e, f];
      }
    }
    return null;
  };

  // With d after c, b to c becomes a loop of its own, which the third cut has to open.
  const moveStretch = (a, b, c, gainSoFar, way) => {
    const d = tour.beside(c, way);
    const gain = gainSoFar + table[c][d];
    for (let rank = 0; rank < SECOND_LINKS_TRIED && rank < tour.size - 1; rank += 1) {
      const e = neighbours[d][rank];
      if (table[d][e] >= gain) break;
      if (tour.stepsBetween(b, e, way) < tour.stepsBetween(b, c, way)) {
        const f = tour.beside(e, way);
        if (gain - table[d][e] + table[e][f] > table[f][a]) {
          tour.reverse(a, b, c);
          tour.reverse(a, c, f);
          tour.reverse(c, e, b);
          return [a, b, c, d, e, f];
        }
      }
    }
    return null;
  };

  const improveLink = (b, way) => {
    const a = tour.beside(b, -way);
    for (let rank = 0; rank < tour.size - 1; rank += 1) {
      const c = neighbours[b][rank];
      const gain = table[a][b] - table[b][c];
      if (gain <= 0) break;
      const touched =
        c !== tour.beside(b, way) &&
        (reverseStretches(a, b, c, gain, way) ?? moveStretch(a, b, c, gain, way));
      if (touched) return touched;
    }
    return null;
  };

  return (nodes, knownLength) => {
    const waiting = nodes.slice();
    while (waiting.length && tour.length !== knownLength) {
      const node = waiting.shift();
      const touched = improveLink(node, 1) ?? improveLink(node, -1);
      touched?.forEach(other => waiting.includes(other) || waiting.push(other));
    }
  };
};
