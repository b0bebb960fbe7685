/**
 * The cheapest tree through all nodes but the last, plus the last node's two cheapest links, when
 * each link also costs the `tolls` at its ends. Every loop is such a shape, so none is shorter than
 * the `bound` (Held and Karp). `excess` says how many links more than two each node has.
 */
export const cheapestOneTree = (table, tolls) => {
  const last = table.length - 1;
  const tree = { bound: 0, excess: tolls.map(() => -2), links: [] };
  const link = (from, to) => {
    tree.bound += table[from][to];
    tree.excess[from] += 1;
    tree.excess[to] += 1;
    tree.links.push([from, to]);
  };

  const outside = [];
  for (let node = 1; node < last; node += 1) outside.push({ node, from: 0, cost: Infinity });
  for (let newest = 0; outside.length;) {
    const row = table[newest];
    let nearest = 0;
    for (let index = 0; index < outside.length; index += 1) {
      const entry = outside[index];
      const cost = row[entry.node] + tolls[newest] + tolls[entry.node];
      if (cost < entry.cost) {
        entry.cost = cost;
        entry.from = newest;
      }
      if (entry.cost < outside[nearest].cost) nearest = index;
    }
    newest = outside[nearest].node;
    link(outside[nearest].from, newest);
    outside[nearest] = outside[outside.length - 1];
    outside.pop();
  }

  const costs = tolls.map((toll, node) => (node === last ? Infinity : table[last][node] + toll));
  for (let count = 0; count < 2; count += 1) {
    const node = costs.indexOf(Math.min(...costs));
    link(last, node);
    costs[node] = Infinity;
  }

  tree.bound += tolls.reduce((total, toll, node) => total + toll * tree.excess[node], 0);
  return tree;
};
