import { DAY_MS, LIMITS, newId, toIso } from '@dayround/domain';
import times from 'lodash/times.js';
import sharp from 'sharp';

import { COMPANY } from '../../dev/sample/company.js';
import { prunePhotos } from '../../server/src/news/photos.js';
import { STORES, startBackend } from '../support/backend.js';
import { picture } from './photos.js';
import { postFields, strangerTo } from './records.js';

const postWithPhoto = async options => {
  const backend = await startBackend(options);
  const post = await backend.as('rep').create('competitorNews', postFields({ photos: [newId()] }));
  const url = `/news/${post.id}/photos/${post.photos[0]}`;
  const upload = async (client, body = picture().png().toBuffer()) =>
    client.call('PUT', url, { body: await body, headers: { 'content-type': 'image/jpeg' } });
  return { ...backend, backend, post, url, upload };
};

describe.each(Object.entries(STORES))('on the %s store', (_, openStore) => {
  test('a photo is stored once, and served upright, in two sizes, without its metadata', async () => {
    const { as, post, url, upload } = await postWithPhoto({ openStore });
    const original = await picture(3200, 2400)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '40/1 25/1 12/1' } })
      .jpeg()
      .toBuffer();
    expect((await sharp(original).metadata()).exif).toBeDefined();

    expect((await upload(as('rep'), original)).statusCode).toBe(200);
    expect((await upload(as('rep'))).statusCode).toBe(200);

    const read = async size => {
      const { rawPayload } = await as('otherrep').call('GET', url, { query: { size } });
      const { format, width, height, exif } = await sharp(rawPayload).metadata();
      return { format, width, height, exif };
    };
    expect(await read('full')).toEqual({ format: 'jpeg', width: 1200, height: 1600 });
    expect(await read('thumbnail')).toEqual({ format: 'jpeg', width: 360, height: 480 });
    const { records } = await as('otherrep').pull();
    expect(records.competitorNews).toMatchObject([{ uploadedPhotos: post.photos }]);
  });

  test('nobody outside the company reads a post or its photo, even with a post of the same ids', async () => {
    const { backend, app, as, post, url, upload } = await postWithPhoto({ openStore });
    await upload(as('rep'));
    const stranger = await strangerTo(backend);

    expect((await app.inject(url)).statusCode).toBe(401);
    expect((await stranger.call('GET', '/news')).json().records).toEqual([]);
    expect((await upload(stranger)).statusCode).toBe(404);
    await stranger.change('competitorNews', post.id, postFields({ photos: post.photos }));
    expect((await stranger.call('GET', url)).statusCode).toBe(404);
  });

  test.each([
    ['removed by an admin', (as, { id }) => as('admin').remove('competitorNews', id)],
    ['edited to drop it', (as, { id }) => as('rep').change('competitorNews', id, { photos: [] })],
  ])('a photo is neither served nor kept once its post is %s', async (__, drop) => {
    const { app, as, store, post, url, upload } = await postWithPhoto({ openStore });
    await upload(as('rep'));
    expect(await prunePhotos(app.services, COMPANY.id)).toBe(0);

    await drop(as, post);

    expect((await as('rep').call('GET', url)).statusCode).toBe(404);
    await prunePhotos(app.services, COMPANY.id);
    expect(await store.find('photo', {})).toEqual([]);
  });

  test('paging through filtered posts gives each once, though many share an instant', async () => {
    const { as } = await startBackend({ openStore });
    const now = Date.now();
    const fields = times(240, index =>
      postFields({
        category: index % 2 ? 'launch' : 'price',
        text: `Post ${index}`,
        createdAt: toIso(now - Math.ceil(index / 14) * 10 * DAY_MS),
      })
    );
    await as('rep').push(fields.map(values => ({ type: 'competitorNews', fields: values })));

    const pages = [];
    do {
      const query = { category: 'launch', ...(pages.length && { before: pages.at(-1).next }) };
      pages.push((await as('otherrep').call('GET', '/news', { query })).json());
    } while (pages.at(-1).next);

    const texts = posts => posts.map(({ text }) => text).sort();
    expect(pages).toHaveLength(3);
    expect(texts(pages.flatMap(({ records }) => records))).toEqual(
      texts(fields.filter(({ category }) => category === 'launch'))
    );
  });
});

test("only its author can upload a post's photo", async () => {
  const { as, upload } = await postWithPhoto();
  expect((await upload(as('rep2'))).statusCode).toBe(403);
  expect((await upload(as('admin'))).statusCode).toBe(403);
});

test.each([
  ['text', async () => Buffer.from('name,price'), 422],
  ['an empty file', async () => Buffer.alloc(0), 422],
  [
    'SVG',
    async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    422,
  ],
  ['half a JPEG', async () => (await picture(800, 600).jpeg().toBuffer()).subarray(0, 900), 422],
  ['an image of 26 megapixels', () => picture(6500, 4000).jpeg().toBuffer(), 422],
  ['an oversized file', async () => Buffer.alloc(LIMITS.photoBytes + 1), 413],
])('%s is refused as a photo', async (_, bytes, status) => {
  const { as, store, upload } = await postWithPhoto();
  const reply = await upload(as('rep'), bytes());
  expect(reply.statusCode).toBe(status);
  expect(reply.json().error.message).toMatch(/not a JPEG, PNG, WebP or GIF|too large/);
  expect(await store.find('photo', {})).toEqual([]);
});

test('a fourth photo is refused', async () => {
  const { as } = await startBackend();
  await expect(
    as('rep').create('competitorNews', postFields({ photos: times(4, newId) }))
  ).rejects.toThrow('Photos can have at most 3 entries');
});
