import {
  IMPORT_TYPES,
  MEGABYTE,
  SPREADSHEET_LIMITS,
  ensure,
  ensureFileFits,
  ensureSchema,
  fields,
} from '@dayround/domain';
import multipart from '@fastify/multipart';
import attempt from 'lodash/attempt.js';
import isPlainObject from 'lodash/isPlainObject.js';

import { bytes, media } from '../http/replies.js';
import { importFile } from './importFile.js';
import { readProgress } from './progress.js';
import { importReply, progressReply } from './replies.js';

const { boolean, id, oneOf, optional, shape, shortText, text } = fields;

const optionsSchema = {
  type: 'object',
  properties: {
    preview: { ...boolean, default: false },
    columns: { type: 'object', additionalProperties: optional(text()), default: {} },
    defaults: { type: 'object', default: {} },
    sheet: optional(shortText),
    progressId: { ...id, title: 'Progress id' },
  },
};

const importSchema = {
  summary: 'Preview or import a CSV or .xlsx file',
  params: shape({ type: oneOf(IMPORT_TYPES) }),
  upload: media({
    'multipart/form-data': shape({ file: bytes, options: optionsSchema }, ['file']),
  }),
  response: { 200: importReply },
};

const progressSchema = {
  summary: 'How far a running import has come',
  params: shape({ progressId: id }),
  response: { 200: progressReply },
};

const ensureRequest = (condition, message) => ensure(condition, 'badRequest', { message });

// A misspelt `preview` must not save anything, so whatever is unknown is refused.
const readOptions = sent => {
  const options = isPlainObject(sent) ? sent : attempt(JSON.parse, sent);
  ensureRequest(isPlainObject(options), 'Options must be a JSON object');
  Object.keys(options).forEach(name =>
    ensureRequest(name in optionsSchema.properties, `There is no option called ${name}`)
  );
  ensureSchema(optionsSchema, options);
  return options;
};

const USAGE = 'Send multipart/form-data with a file called file, and JSON called options.';

const readParts = async request => {
  const parts = {};
  for await (const part of request.parts())
    parts[part.fieldname] = part.file ? await part.toBuffer() : part.value;
  return parts;
};

const readUpload = async request => {
  ensureRequest(request.isMultipart(), USAGE);
  const {
    file,
    options = {},
    ...others
  } = await readParts(request).catch(() =>
    ensureRequest(false, `The upload was cut short or malformed. ${USAGE}`)
  );
  ensureRequest(Buffer.isBuffer(file) && !Object.keys(others).length, USAGE);
  ensureFileFits(file.length);
  return { bytes: file, options: readOptions(options) };
};

export const importsRoutes = async (app, { services }) => {
  const config = { access: 'admins' };
  await app.register(multipart, {
    throwFileSizeLimit: false,
    // One byte more than is allowed shows that the file was cut short.
    limits: { fileSize: SPREADSHEET_LIMITS.fileMegabytes * MEGABYTE + 1, parts: 3 },
  });

  app.post('/imports/:type', { config, schema: importSchema }, async request =>
    importFile(services, request.caller, request.params.type, await readUpload(request))
  );

  app.get('/imports/progress/:progressId', { config, schema: progressSchema }, request =>
    readProgress(services, request.caller.viewer.company.id, request.params.progressId)
  );
};
