import maxBy from 'lodash/maxBy.js';

import { cheapestOneTree } from './oneTree.js';

// A link is required or barred by shifting its cost further than any route is long.
const DECISIVE = 1e12;
const TOLL_ROUNDS = 8;
const STEP = 1.5;
const MOMENTUM = 0.4;
// Most routes need a handful. Tight clusters far apart can need thousands, so those are given up.
const MOST_BRANCHES = 120;

const isRequired = cost => cost < -DECISIVE / 2;

const addScaled = (values, others, scale) => values.map((value, at) => value + scale * others[at]);
const sumOfSquares = values => values.reduce((total, value) => total + value * value, 0);

/** Raises the tolls of nodes with too many links until the tree is a loop or reaches `length`. */
const tighten = ({ table, tolls: firstTolls }, length) => {
  let tolls = firstTolls;
  let heading = tolls.map(() => 0);
  let best;
  for (let round = 0; round < TOLL_ROUNDS; round += 1) {
    const tree = cheapestOneTree(table, tolls);
    if (tree.bound > length - 1) return null;
    if (tree.excess.every(count => count === 0)) return { tree, isLoop: true };
    if (!best || tree.bound > best.tree.bound) best = { tree, tolls };

    heading = addScaled(tree.excess, heading, MOMENTUM);
    const step = (STEP * (length - tree.bound)) / Math.max(1, sumOfSquares(heading));
    tolls = addScaled(tolls, heading, step);
  }
  return best;
};

const linkToDecide = ({ links, excess }, table) =>
  maxBy(
    links.filter(([from, to]) => excess[from] > 0 || excess[to] > 0),
    ([from, to]) => table[from][to]
  );

const withLinkDecided = (table, [from, to], isTaken) => {
  const decided = table.map(row => new Float64Array(row));
  const setCost = (node, other, cost) => {
    decided[node][other] = cost;
    decided[other][node] = cost;
  };
  setCost(from, to, isTaken ? table[from][to] - DECISIVE : DECISIVE);
  [from, to]
    .filter(node => decided[node].filter(isRequired).length === 2)
    .forEach(node =>
      decided[node].forEach((cost, other) => isRequired(cost) || setCost(node, other, DECISIVE))
    );
  return decided;
};

const nodesAlong = links => {
  const nodes = [...links[0]];
  while (nodes.length < links.length) {
    const next = links.find(link => link.includes(nodes.at(-1)) && !link.includes(nodes.at(-2)));
    nodes.push(next.find(node => node !== nodes.at(-1)));
  }
  return nodes;
};

/**
 * Branch and bound: proves that no loop is shorter than the `known` one, or finds the shortest.
 * `isProven` is false if it gave up first.
 */
export const proveTour = async (table, known, pause) => {
  let best = known;
  const branches = [{ table, tolls: table.map(() => 0), shift: 0 }];
  for (let count = 0; branches.length && count < MOST_BRANCHES; count += 1) {
    await pause();
    const branch = branches.pop();
    const { tree, tolls, isLoop } = tighten(branch, best.length - branch.shift) ?? {};
    if (isLoop) best = { nodes: nodesAlong(tree.links), length: tree.bound + branch.shift };
    else if (tree) {
      const link = linkToDecide(tree, branch.table);
      branches.push(
        { table: withLinkDecided(branch.table, link, true), tolls, shift: branch.shift + DECISIVE },
        { table: withLinkDecided(branch.table, link, false), tolls, shift: branch.shift }
      );
    }
  }
  return { ...best, isProven: !branches.length };
};
