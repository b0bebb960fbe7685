import { createSelector } from '@reduxjs/toolkit';
import uniqBy from 'lodash/uniqBy';

import { selectKeptPhotos } from './news';
import { selectOutbox } from './sync';

/** The photos on this phone that the server's copy of their post still lacks. */
export const selectAwaitedPhotos = createSelector(
  [selectKeptPhotos, state => state.database.competitorNews],
  (photos, posts) =>
    photos.filter(({ id, postId, refusal }) => {
      const post = posts.get(postId);
      return !refusal && post?.photos.includes(id) && !post.uploadedPhotos.includes(id);
    })
);

const asChangeToPost = ({ id, postId, keptAt }) => ({
  id,
  type: 'competitorNews',
  recordId: postId,
  at: keptAt,
  isPhoto: true,
});

/**
 * One change for each record that has anything to send, a post's photos included. To the user, a
 * thread is part of its first message.
 */
export const selectUnsynced = createSelector(
  [selectOutbox, selectAwaitedPhotos],
  (changes, photos) =>
    uniqBy([...changes, ...photos.map(asChangeToPost)], 'recordId').filter(
      ({ type }) => type !== 'thread'
    )
);
