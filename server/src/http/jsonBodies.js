import { gunzipSync } from 'node:zlib';

import { Problem, ensure } from '@dayround/domain';

// Parsed, 5 MB of `[[[` or `{},{},` would take a hundred times its size.
const JSON_LIMITS = { depth: 16, values: 200000 };

const [QUOTE, BACKSLASH, COMMA, OPEN_LIST, CLOSE_LIST, OPEN_OBJECT, CLOSE_OBJECT] =
  Buffer.from('"\\,[]{}');

const measure = bytes => {
  let depth = 0;
  let deepest = 0;
  let values = 0;
  let isInText = false;
  for (let index = 0; index < bytes.length; index += 1) {
    const byte = bytes[index];
    if (byte === QUOTE) isInText = !isInText;
    else if (isInText) index += Number(byte === BACKSLASH);
    else if (byte === COMMA) values += 1;
    else if (byte === CLOSE_LIST || byte === CLOSE_OBJECT) depth -= 1;
    else if (byte === OPEN_LIST || byte === OPEN_OBJECT) {
      values += 1;
      depth += 1;
      deepest = Math.max(deepest, depth);
    }
  }
  return { deepest, values };
};

const ensureModest = bytes => {
  const { deepest, values } = measure(bytes);
  ensure(deepest <= JSON_LIMITS.depth, 'tooLarge', {
    message: `The body is nested more than ${JSON_LIMITS.depth} deep.`,
  });
  ensure(values <= JSON_LIMITS.values, 'tooLarge', {
    message: `The body holds more than ${JSON_LIMITS.values} values.`,
  });
};

// Unpacking stops at the limit, where a stream would run on after the refusal.
const unpack = (bytes, { headers, routeOptions }) => {
  const encoding = headers['content-encoding']?.toLowerCase() ?? 'identity';
  if (encoding === 'identity') return bytes;
  try {
    return gunzipSync(bytes, { maxOutputLength: routeOptions.bodyLimit });
  } catch ({ code }) {
    ensure(code !== 'ERR_BUFFER_TOO_LARGE', 'tooLarge');
    throw new Problem('badRequest', { message: 'A compressed body must be whole, and in gzip.' });
  }
};

/** Reads JSON bodies, plain or in gzip, refusing those past a limit before they are parsed. */
export const readJsonBodies = app => {
  // Keys such as `__proto__` are dropped: refusing them would let one change hold up a whole push.
  const parse = app.getDefaultJsonParser('remove', 'remove');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('application/json', { parseAs: 'buffer' }, (request, sent, done) => {
    let bytes;
    try {
      bytes = unpack(sent, request);
      ensureModest(bytes);
    } catch (problem) {
      return done(problem);
    }
    return parse(request, bytes.toString(), done);
  });
};
