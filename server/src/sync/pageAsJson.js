import { Readable } from 'node:stream';

import { DEFINITIONS } from '@dayround/domain';
import chunk from 'lodash/chunk.js';
import groupBy from 'lodash/groupBy.js';
import mapValues from 'lodash/mapValues.js';
import partition from 'lodash/partition.js';
import uniq from 'lodash/uniq.js';

const BODIES_PER_PIECE = 100;

const bodyFor = viewer => entry => {
  const { redact } = DEFINITIONS[entry.type];
  return redact ? JSON.stringify(redact(JSON.parse(entry.body), viewer)) : entry.body;
};

// Bodies are stored as JSON, so a page is joined together rather than parsed and written again.
function* piecesOf(entries, viewer, rest) {
  const [present, absent] = partition(entries, 'body').map(part => groupBy(part, 'type'));
  yield '{"records":{';
  for (const [typeIndex, type] of Object.keys(present).entries()) {
    yield `${typeIndex ? ',' : ''}"${type}":[`;
    // Sorted, they compress better.
    const pieces = chunk(present[type].map(bodyFor(viewer)).sort(), BODIES_PER_PIECE);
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
