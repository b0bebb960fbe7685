import { newId } from '@dayround/domain';
import without from 'lodash/without';

import { KEPT_PHOTOS, selectKeptPhotos, selectRecord } from '../selectors';
import { LocalActions } from './LocalActions';
import { RecordActions } from './RecordActions';

const changeKeptPhotos = change => (dispatch, getState) =>
  dispatch(LocalActions.keep(KEPT_PHOTOS, change(selectKeptPhotos(getState()))));

/** Queues a post. Its photos are copied first, because a picker's files are temporary. */
const post =
  (fields, photoUris = []) =>
  async (dispatch, _, { photoFiles, clock }) => {
    const photos = photoUris.map(() => newId());
    try {
      for (const [index, id] of photos.entries()) await photoFiles.keep(id, photoUris[index]);
      const postId = dispatch(RecordActions.create('competitorNews', { ...fields, photos }));
      const added = photos.map(id => ({ id, postId, keptAt: clock.now() }));
      if (added.length) dispatch(changeKeptPhotos(kept => [...kept, ...added]));
      return postId;
    } catch (error) {
      await Promise.all(photos.map(id => photoFiles.remove(id)));
      throw error;
    }
  };

/** Takes a photo that can never be uploaded off its post, and keeps the reason for the author. */
const leaveOutPhoto =
  ({ id, postId }, refusal) =>
  (dispatch, getState) => {
    dispatch(
      changeKeptPhotos(kept => kept.map(photo => (photo.id === id ? { ...photo, refusal } : photo)))
    );
    const named = selectRecord(getState(), 'competitorNews', postId)?.photos;
    if (named)
      dispatch(RecordActions.update('competitorNews', postId, { photos: without(named, id) }));
  };

const forgetPhoto =
  ({ id }) =>
  async (dispatch, _, { photoFiles }) => {
    await photoFiles.remove(id);
    dispatch(changeKeptPhotos(kept => kept.filter(photo => photo.id !== id)));
  };

export const NewsActions = { post, leaveOutPhoto, forgetPhoto };
