/**
 * The cheapest tree through all nodes but the last, plus the last node's two cheapest links, when
 * each link also costs the `tolls` at its ends. Every loop is such a shape, so none is shorter than
 * this one (Held and Karp). Its links go from each node to its parent, and `excess` says how many
 * more than two each node has.
 */
export class OneTree {
  constructor(table) {
    this.table = table;
    this.size = table.length;
    this.tolls = new Float64Array(this.size);
    this.parents = table.map(() => 0);
    this.excess = this.parents.slice();
    this.unjoined = this.parents.slice();
    this.costsToJoin = new Float64Array(this.size);
  }

  /** Finds the tree for the present tolls, and returns the length that no loop is below. */
  grow() {
    const { table, size, tolls, parents, excess } = this;
    const last = size - 1;
    const root = this.nearestToLast(last);
    parents[root] = last;
    parents[last] = this.nearestToLast(root);
    this.spanFrom(root);

    let bound = 0;
    for (let node = 0; node < size; node += 1) excess[node] = -1;
    for (let node = 0; node < size; node += 1) {
      const parent = parents[node];
      excess[parent] += 1;
      bound += table[node][parent] + tolls[parent] - tolls[node];
    }
    return bound;
  }

  /** The nodes in order, for a tree without excess. */
  asLoop() {
    const nodes = [0];
    while (nodes.length < this.size) nodes.push(this.parents[nodes.at(-1)]);
    return nodes;
  }

  // Prim's algorithm.
  spanFrom(root) {
    const { table, size, tolls, parents, unjoined, costsToJoin } = this;
    for (let node = 0; node < size; node += 1) {
      unjoined[node] = node;
      costsToJoin[node] = Number.MAX_VALUE;
    }
    for (let count = size - 2, nearest = root; count > 0; count -= 1) {
      const newest = unjoined[nearest];
      unjoined[nearest] = unjoined[count];
      const row = table[newest];
      const toll = tolls[newest];
      let least = Number.MAX_VALUE;
      for (let index = 0; index < count; index += 1) {
        const node = unjoined[index];
        const cost = row[node] + toll + tolls[node];
        if (cost < costsToJoin[node]) {
          costsToJoin[node] = cost;
          parents[node] = newest;
        }
        if (costsToJoin[node] < least) {
          least = costsToJoin[node];
          nearest = index;
        }
      }
    }
  }

  nearestToLast(taken) {
    const { table, size, tolls } = this;
    const row = table[size - 1];
    let nearest = taken === 0 ? 1 : 0;
    for (let node = 1; node < size - 1; node += 1) {
      if (node !== taken && row[node] + tolls[node] < row[nearest] + tolls[nearest]) nearest = node;
    }
    return nearest;
  }
}
