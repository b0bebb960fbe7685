// Prim's algorithm. The nodes not yet joined are the first `count` entries of three parallel lists.
const spanningLinks = (table, tolls, size) => {
  const [links, nodes, sources, costs] = [[], [], [], []];
  for (let node = 1; node < size; node += 1) {
    nodes.push(node);
    sources.push(0);
    costs.push(Infinity);
  }

  for (let newest = 0, count = size - 1; count > 0; count -= 1) {
    const row = table[newest];
    const toll = tolls[newest];
    let nearest = 0;
    let least = Infinity;
    for (let index = 0; index < count; index += 1) {
      const cost = row[nodes[index]] + toll + tolls[nodes[index]];
      if (cost < costs[index]) {
        costs[index] = cost;
        sources[index] = newest;
      }
      if (costs[index] < least) {
        least = costs[index];
        nearest = index;
      }
    }
    newest = nodes[nearest];
    links.push([sources[nearest], newest]);
    nodes[nearest] = nodes[count - 1];
    sources[nearest] = sources[count - 1];
    costs[nearest] = costs[count - 1];
  }
  return links;
};

const nearestToLast = (table, tolls, taken) => {
  const row = table[table.length - 1];
  let nearest = taken === 0 ? 1 : 0;
  for (let node = 1; node < table.length - 1; node += 1) {
    if (node !== taken && row[node] + tolls[node] < row[nearest] + tolls[nearest]) nearest = node;
  }
  return nearest;
};

/**
 * The cheapest tree through all nodes but the last, plus the last node's two cheapest links, when
 * each link also costs the `tolls` at its ends. Every loop is such a shape, so none is shorter than
 * the `bound` (Held and Karp). `excess` says how many links more than two each node has.
 */
export const cheapestOneTree = (table, tolls) => {
  const last = table.length - 1;
  const links = spanningLinks(table, tolls, last);
  const nearest = nearestToLast(table, tolls, last);
  links.push([last, nearest], [last, nearestToLast(table, tolls, nearest)]);

  const excess = Array(table.length).fill(-2);
  let bound = 0;
  for (let index = 0; index <= last; index += 1) {
    const from = links[index][0];
    const to = links[index][1];
    bound += table[from][to];
    excess[from] += 1;
    excess[to] += 1;
  }
  for (let node = 0; node <= last; node += 1) bound += tolls[node] * excess[node];
  return { links, excess, bound };
};
