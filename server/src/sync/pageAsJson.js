import { Readable } from 'node:stream';

import { DEFINITIONS } from '@dayround/domain';
import chunk from 'lodash/chunk.js';
import groupBy from 'lodash/groupBy.js';
import mapValues from 'lodash/mapValues.js';
import partition from 'lodash/partition.js';
import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';

const BODIES_PER_PIECE = 100;

const bodiesOf = (type, entries, viewer) => {
  const { redact, arrivesInOrder } = DEFINITIONS[type];
  const shown = ({ body }) => (redact ? JSON.stringify(redact(JSON.parse(body), viewer)) : body);
  return arrivesInOrder ? sortBy(entries, 'stamp').map(shown) : entries.map(shown).sort();
};

// Bodies are stored as JSON, so a page is joined together rather than parsed and written again.
function* piecesOf(entries, viewer, rest) {
  const [present, absent] = partition(entries, 'body').map(part => groupBy(part, 'type'));
  yield '{"records":{';
  for (const [typeIndex, type] of Object.keys(present).entries()) {
    yield `${typeIndex ? ',' : ''}"${type}":[`;
    const pieces = chunk(bodiesOf(type, present[type], viewer), BODIES_PER_PIECE);
    for (const [index, bodies] of pieces.entries()) yield `${index ? ',' : ''}${bodies}`;
    yield ']';
  }
  // A record that moved between two of the viewer's audiences left one, but is not removed.
  const removed = mapValues(absent, (ofType, type) => {
    const stillSeen = new Set(present[type]?.map(({ recordId }) => recordId));
    return uniq(ofType.map(({ recordId }) => recordId)).filter(id => !stillSeen.has(id));
  });
  yield `},${JSON.stringify({ removed, ...rest }).slice(1)}`;
}

/** Feed entries as a pull's reply. A long one is a stream, compressed while it is being joined. */
export const pageAsJson = (entries, viewer, rest) => {
  const pieces = piecesOf(entries, viewer, rest);
  return entries.length > BODIES_PER_PIECE
    ? Readable.from(pieces, { objectMode: false })
    : Array.from(pieces).join('');
};
