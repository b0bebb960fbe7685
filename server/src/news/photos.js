import { derivedId, draftOver, ensure, ensureAuthor } from '@dayround/domain';
import intersection from 'lodash/intersection.js';

import { writeRecords } from '../sync/writeRecords.js';
import { redraw } from './images.js';

const rowIdOf = (postId, photoId) => derivedId('photo', postId, photoId);

const postWith = async (store, companyId, { postId, id }) => {
  const [post] = await store.find('competitorNews', { companyId, id: postId });
  ensure(post?.photos.includes(id), 'notFound');
  return post;
};

// Through the post, so that every phone showing it hears that the photo can now be read.
const announce = (services, companyId, { postId, id }) =>
  writeRecords(services, companyId, ({ settle, now }) =>
    settle(world => {
      const post = world.get('competitorNews', postId);
      ensure(post, 'notFound');
      const draft = draftOver(world);
      const uploadedPhotos = intersection(post.photos, [...post.uploadedPhotos, id]);
      draft.put('competitorNews', { ...post, uploadedPhotos, updatedAt: now });
      return { draft };
    })
  );

/** Stores a photo, `{ postId, id }`, that one of the viewer's own posts names. */
export const addPhoto = async (services, viewer, photo, bytes) => {
  const { store } = services;
  const companyId = viewer.company.id;
  const { postId, id } = photo;
  const post = await postWith(store, companyId, photo);
  ensureAuthor(viewer, post.authorId);
  // Phones keep the thumbnails they have seen, so a photo never changes once it is announced.
  if (post.uploadedPhotos.includes(id)) return;
  await store.save('photo', [
    { companyId, id: rowIdOf(postId, id), postId, ...(await redraw(bytes)) },
  ]);
  await announce(services, companyId, photo);
};

/** The JPEG of a photo, at the `size` 'thumbnail' or 'fullSize', for as long as its post names it. */
export const readPhoto = async ({ store }, viewer, photo, size) => {
  const companyId = viewer.company.id;
  await postWith(store, companyId, photo);
  const id = rowIdOf(photo.postId, photo.id);
  const [row] = await store.find('photo', { companyId, id }, { fields: [size] });
  ensure(row, 'notFound');
  return row[size];
};

/** Deletes a company's photos that no post names any longer, and resolves to how many there were. */
export const prunePhotos = async ({ store }, companyId) => {
  // Photos are read first, so one that arrives meanwhile is not mistaken for unused.
  const stored = await store.find('photo', { companyId }, { fields: ['id'] });
  const posts = await store.find('competitorNews', { companyId }, { fields: ['id', 'photos'] });
  const used = new Set(posts.flatMap(post => post.photos.map(id => rowIdOf(post.id, id))));
  const unused = stored.map(({ id }) => id).filter(id => !used.has(id));
  return store.remove('photo', { companyId, id: unused });
};
