import { OneTree } from './oneTree.js';

const ROUNDS = 18;
const ROUNDS_BETWEEN_PAUSES = 6;
const STEP = 1.5;
const MOMENTUM = 0.3;

const withTolls = (table, tolls) => {
  const whole = table.map((_, node) => Math.round(tolls[node]));
  return table.map((row, from) => row.map((distance, to) => distance + whole[from] + whole[to]));
};

/**
 * Raises the tolls of nodes with too many links, until the cheapest tree is as long as the `known`
 * loop or is a loop itself. That loop is the shortest, and comes back as `provenNodes`. If that
 * takes too long, the table comes back with the best tolls added, as `tolledTable`.
 */
export const proveTour = async (table, known, pause) => {
  const tree = new OneTree(table);
  const { size, tolls, excess } = tree;
  const [heading, bestTolls] = [tolls.slice(), tolls.slice()];
  let leastUnproven = Infinity;
  for (let round = 1; round <= ROUNDS; round += 1) {
    const unproven = known.length - tree.grow();
    if (unproven < 1) return { provenNodes: known.nodes };
    if (!excess.includes(-1)) return { provenNodes: tree.asLoop() };
    if (unproven < leastUnproven) bestTolls.set(tolls);
    leastUnproven = Math.min(leastUnproven, unproven);

    let squares = 0;
    for (let node = 0; node < size; node += 1) {
      heading[node] = excess[node] + MOMENTUM * heading[node];
      squares += heading[node] * heading[node];
    }
    const step = (STEP * unproven) / Math.max(1, squares);
    for (let node = 0; node < size; node += 1) tolls[node] += step * heading[node];
    if (round % ROUNDS_BETWEEN_PAUSES === 0) await pause();
  }
  return { tolledTable: withTolls(table, bestTolls) };
};
