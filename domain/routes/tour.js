import { nearestFirst } from './distanceTable.js';

// A reversal takes about as long as trying this many links.
const REVERSAL_TRIES = 8;

/** A closed loop through the nodes of a distance table, which keeps its `length` as it is rewired. */
export class Tour {
  constructor(table, nodes) {
    this.table = table;
    this.size = table.length;
    this.neighbours = table.map((row, node) => nearestFirst(row).filter(other => other !== node));
    this.linksTried = 0;
    this.nodes = nodes.slice();
    this.places = nodes.slice();
    nodes.forEach((node, place) => this.put(node, place));
    this.length = table.reduce((total, row, node) => total + row[this.beside(node, 1)], 0);
  }

  /** The node next to `node`, where `way` is 1 for forwards and −1 for backwards. */
  beside(node, way) {
    return this.nodes[this.wrap(this.places[node] + way)];
  }

  stepsBetween(from, to, way) {
    // Multiplying by `way` could give −0, which would turn all this into slower floating point.
    const { places } = this;
    return this.wrap(way > 0 ? places[to] - places[from] : places[from] - places[to]);
  }

  /** Turns round the stretch from `first` to `last`, which follows the node `before`. */
  reverse(before, first, last) {
    const { nodes, places, table } = this;
    const way = this.beside(before, 1) === first ? 1 : -1;
    const after = this.beside(last, way);
    this.length +=
      table[before][last] + table[first][after] - table[before][first] - table[last][after];

    this.linksTried += REVERSAL_TRIES;
    let near = places[first];
    let far = places[last];
    for (let steps = this.stepsBetween(first, last, way); steps > 0; steps -= 2) {
      const node = nodes[near];
      this.put(nodes[far], near);
      this.put(node, far);
      near = this.wrap(near + way);
      far = this.wrap(far - way);
    }
  }

  countTry() {
    this.linksTried += 1;
  }

  snapshot() {
    return { nodes: this.nodes.slice(), length: this.length };
  }

  restore({ nodes, length }) {
    for (let place = 0; place < this.size; place += 1) this.put(nodes[place], place);
    this.length = length;
  }

  put(node, place) {
    this.nodes[place] = node;
    this.places[node] = place;
  }

  wrap(place) {
    if (place < 0) return place + this.size;
    return place < this.size ? place : place - this.size;
  }
}
