import { LIMITS, NEWS_CATEGORIES, fields } from '@dayround/domain';

import { pageOf } from '../http/recordSchemas.js';
import { bytes, empty, media, string } from '../http/replies.js';
import { beforeSchema, pageBefore } from '../store/pageBefore.js';
import { addPhoto, readPhoto } from './photos.js';

const { id, name, oneOf, shape } = fields;

const PHOTO_URL = '/news/:postId/photos/:id';
const FIELD_OF_SIZE = { thumbnail: 'thumbnail', full: 'fullSize' };

const config = { access: 'signedIn' };
const photoParams = shape({ postId: id, id });

const listSchema = {
  summary: 'Read news posts, newest first',
  querystring: shape(
    { before: beforeSchema, competitorName: name, category: oneOf(NEWS_CATEGORIES) },
    []
  ),
  response: { 200: pageOf('competitorNews') },
};

const uploadSchema = {
  summary: 'Upload a photo that your post names, as JPEG, PNG, WebP or GIF',
  params: photoParams,
  upload: media({ 'image/*': bytes }),
  response: { 200: empty },
};

const photoSchema = {
  summary: 'Read a photo',
  params: photoParams,
  querystring: shape(
    {
      size: { ...oneOf(Object.keys(FIELD_OF_SIZE)), default: 'full' },
      as: { ...oneOf(['jpeg', 'dataUri']), default: 'jpeg' },
    },
    []
  ),
  response: { 200: media({ 'image/jpeg': bytes, 'application/json': shape({ uri: string }) }) },
};

export const newsRoutes = async (app, { services }) => {
  // What an upload is follows from its bytes, whatever type it claims.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, async (_, body) => body);

  app.get('/news', { config, schema: listSchema }, ({ caller, query: { before, ...filters } }) => {
    const where = { ...filters, companyId: caller.viewer.company.id };
    return pageBefore(services.store, 'competitorNews', where, 'createdAt', before);
  });

  app.put(
    PHOTO_URL,
    { config, schema: uploadSchema, bodyLimit: LIMITS.photoBytes },
    async ({ caller, params, body }) => {
      await addPhoto(services, caller.viewer, params, body);
      return {};
    }
  );

  app.get(PHOTO_URL, { config, schema: photoSchema }, async ({ caller, params, query }, reply) => {
    const jpeg = await readPhoto(services, caller.viewer, params, FIELD_OF_SIZE[query.size]);
    if (query.as === 'dataUri') return { uri: `data:image/jpeg;base64,${jpeg.toString('base64')}` };
    return reply.type('image/jpeg').send(jpeg);
  });
};
