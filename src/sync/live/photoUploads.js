import { DAY_MS, MINUTE_MS } from '@dayround/domain';
import floor from 'lodash/floor';
import isEqual from 'lodash/isEqual';
import throttle from 'lodash/throttle';

import { LocalActions, NewsActions, SyncActions } from '../../actions';
import { newsStrings } from '../../localization';
import {
  PHOTO_UPLOAD,
  selectAwaitedPhotos,
  selectKeptPhotos,
  selectPhotoUpload,
  selectRecord,
  selectRefusals,
} from '../../selectors';
import { listen } from './listen';

const UPLOAD_TIMEOUT_MS = 5 * MINUTE_MS;
// A change that has waited this long is short of bandwidth, and gets all of it.
const GIVE_WAY_AFTER_MS = 1500;
// As long as acknowledged changes are kept, for a server that is restored from a backup.
const KEPT_MS = 7 * DAY_MS;
const REFUSES_THE_FILE = ['invalid', 'tooLarge'];

const isStillNeeded = (state, photo, nowMs) => {
  const post = selectRecord(state, 'competitorNews', photo.postId);
  if (!post) return selectRefusals(state).some(({ change }) => change.recordId === photo.postId);
  return (
    post.syncState === 'local' ||
    selectAwaitedPhotos(state).includes(photo) ||
    nowMs - photo.keptAt < KEPT_MS
  );
};

/** After each sync, uploads the photos that the server's posts still lack, one at a time. */
export const uploadPhotos = ({ store, api, services: { photoFiles, clock } }) => {
  let current = null;
  // Uploaded, though the copy of the post does not say so until the next pull.
  const uploaded = new Set();

  const showProgress = upload => {
    if (!isEqual(upload, selectPhotoUpload(store.getState()) ?? null))
      store.dispatch(LocalActions.keep(PHOTO_UPLOAD, upload));
  };

  const upload = async (photo, signal) => {
    const { id, postId } = photo;
    showProgress({ id, ratio: 0 });
    const data = await photoFiles.read(id);
    if (!data) return store.dispatch(NewsActions.leaveOutPhoto(photo, newsStrings.fileLost));
    return api
      .request({
        method: 'put',
        url: `/news/${postId}/photos/${id}`,
        headers: { 'Content-Type': 'application/octet-stream' },
        data,
        signal,
        timeout: UPLOAD_TIMEOUT_MS,
        onUploadProgress: ({ progress = 0 }) =>
          signal.aborted || showProgress({ id, ratio: floor(progress, 1) }),
      })
      .then(
        () => uploaded.add(id),
        error => {
          if (!REFUSES_THE_FILE.includes(error.code)) throw error;
          store.dispatch(NewsActions.leaveOutPhoto(photo, error.message));
        }
      );
  };

  const uploadAll = async () => {
    current = new AbortController();
    const { signal } = current;
    const tried = new Set(uploaded);
    const next = () => selectAwaitedPhotos(store.getState()).find(({ id }) => !tried.has(id));
    for (let photo = next(); photo && !signal.aborted; photo = next()) {
      tried.add(photo.id);
      // It is tried again after the next sync, and holds up no other photo meanwhile.
      await upload(photo, signal).catch(() => {});
    }
    current.abort();
    current = null;
    showProgress(null);
  };

  const tidy = () =>
    selectKeptPhotos(store.getState())
      .filter(photo => !isStillNeeded(store.getState(), photo, clock.now()))
      .forEach(photo => store.dispatch(NewsActions.forgetPhoto(photo)));

  const interrupt = () => current?.abort();
  const giveWay = throttle(interrupt, GIVE_WAY_AFTER_MS, { leading: false });

  showProgress(null);
  const stopListening = listen(store, {
    [SyncActions.started]: () => uploaded.clear(),
    // An upload whose network has gone would hang until its timeout.
    [SyncActions.connectionChanged]: isConnected => isConnected || interrupt(),
    [SyncActions.queued]: ({ isTyping }) => isTyping || giveWay(),
    [SyncActions.pushStarted]: giveWay,
    [SyncActions.pushed]: giveWay.cancel,
    [SyncActions.finished]: failure => {
      if (failure) return;
      tidy();
      if (!current) uploadAll();
    },
  });
  return () => {
    stopListening();
    giveWay.cancel();
    interrupt();
  };
};
