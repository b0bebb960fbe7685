import { createSelector } from '@reduxjs/toolkit';
import orderBy from 'lodash/orderBy';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';

import { compareText, foldText, sortByName } from '../utilities';
import { selectAll } from './records';
import { selectLocal, selectOutbox } from './sync';

const NO_PHOTOS = [];

export const KEPT_PHOTOS = 'keptPhotos';
export const PHOTO_UPLOAD = 'photoUpload';

export const selectNews = createSelector([state => selectAll(state, 'competitorNews')], posts =>
  orderBy(posts, ['createdAt', 'id'], ['desc', 'desc'])
);

/** The posts that this phone removed lately, which pages read from the server may still hold. */
export const selectRemovedPostIds = createSelector(
  [selectOutbox, state => state.database.sent],
  (waiting, sent) =>
    [...waiting, ...Array.from(sent.values(), ({ change }) => change)]
      .filter(({ type, remove }) => type === 'competitorNews' && remove)
      .map(({ recordId }) => recordId)
);

export const selectCompetitorProducts = createSelector(
  [state => selectAll(state, 'product')],
  products => sortByName(products.filter(({ isCompetitor, retired }) => isCompetitor && !retired))
);

/** The competitors that the catalogue or a post names, each under one spelling. */
export const selectCompetitorNames = createSelector(
  [selectCompetitorProducts, selectNews],
  (products, posts) => {
    const names = uniq([...products, ...posts].map(({ competitorName }) => competitorName));
    return uniqBy(names.filter(Boolean), foldText).sort(compareText);
  }
);

/** The photos whose files are on this phone, oldest first: `{ id, postId, keptAt, refusal? }`. */
export const selectKeptPhotos = state => selectLocal(state, KEPT_PHOTOS) ?? NO_PHOTOS;

/** The upload under way, as `{ id, ratio }`. */
export const selectPhotoUpload = state => selectLocal(state, PHOTO_UPLOAD);

export const selectIsPhotoKept = (state, photoId) =>
  selectKeptPhotos(state).some(({ id }) => id === photoId);

/** Why one of the user's photos was left out of their post, if one was. */
export const selectPhotoRefusal = (state, postId) =>
  selectKeptPhotos(state).find(photo => photo.postId === postId && photo.refusal)?.refusal;
