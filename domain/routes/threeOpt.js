// A move cuts a–b, links b–c, cuts c–d, and either closes with d–a or goes on to link d–e, cut e–f
// and close with f–a. It is given up as soon as it has added more than it has cut.

const SECOND_LINKS_TRIED = 8;

// With d before c, the first two cuts already leave one path, which a third cut may shorten.
const reverseStretches = (tour, a, b, c, way) => {
  const { table } = tour;
  const d = tour.beside(c, -way);
  const fromA = table[a];
  const fromD = table[d];
  const gain = fromA[b] - table[b][c] + fromD[c];
  if (gain > fromA[d]) {
    tour.reverse(a, b, d);
    return [a, b, c, d];
  }
  const nearD = tour.neighbours[d];
  const stepsToD = tour.stepsBetween(b, d, way);
  for (let rank = 0; rank < SECOND_LINKS_TRIED && rank < nearD.length; rank += 1) {
    const e = nearD[rank];
    tour.countTry();
    if (fromD[e] >= gain) break;
    const f = tour.beside(e, tour.stepsBetween(b, e, way) < stepsToD ? way : -way);
    if (gain - fromD[e] + table[e][f] > fromA[f] && e !== a && e !== c) {
      tour.reverse(a, b, d);
      tour.reverse(a, d, f);
      return [a, b, c, d, e, f];
    }
  }
  return null;
};

// With d after c, b to c becomes a loop of its own, which the third cut has to open.
const moveStretch = (tour, a, b, c, way) => {
  const { table } = tour;
  const d = tour.beside(c, way);
  const fromA = table[a];
  const fromD = table[d];
  const gain = fromA[b] - table[b][c] + fromD[c];
  const nearD = tour.neighbours[d];
  for (let rank = 0; rank < SECOND_LINKS_TRIED && rank < nearD.length; rank += 1) {
    const e = nearD[rank];
    tour.countTry();
    if (fromD[e] >= gain) break;
    const f = tour.beside(e, way);
    const isShorter = gain - fromD[e] + table[e][f] > fromA[f];
    if (isShorter && tour.stepsBetween(b, e, way) < tour.stepsBetween(b, c, way)) {
      tour.reverse(a, b, c);
      tour.reverse(a, c, f);
      tour.reverse(c, e, b);
      return [a, b, c, d, e, f];
    }
  }
  return null;
};

const improveLink = (tour, b, way) => {
  const a = tour.beside(b, -way);
  const after = tour.beside(b, way);
  const fromB = tour.table[b];
  const nearB = tour.neighbours[b];
  tour.countTry();
  for (let rank = 0; fromB[nearB[rank]] < fromB[a]; rank += 1) {
    const c = nearB[rank];
    const touched =
      c !== after && (reverseStretches(tour, a, b, c, way) ?? moveStretch(tour, a, b, c, way));
    if (touched) return touched;
  }
  return null;
};

/**
 * Swaps two or three links of `tour` for shorter ones until none is left to swap around `nodes`, or
 * the tour is back at one of the `settledLengths`, to which its own is then added.
 */
export const improveAround = (tour, nodes, settledLengths) => {
  const waiting = nodes.slice();
  for (let turn = 0; turn < waiting.length && !settledLengths.has(tour.length); turn += 1) {
    const touched = improveLink(tour, waiting[turn], 1) ?? improveLink(tour, waiting[turn], -1);
    for (let index = 0; touched && index < touched.length; index += 1)
      if (!waiting.includes(touched[index], turn + 1)) waiting.push(touched[index]);
  }
  settledLengths.add(tour.length);
};
