import { MessageActions, SyncActions } from '../../actions';
import { alertStrings, counted } from '../../localization';
import {
  selectCursor,
  selectIsReady,
  selectMessagePreview,
  selectThreadTitle,
  selectThreads,
} from '../../selectors';
import { listen } from './listen';

/** Keeps one alert for each thread with messages that arrived while the user was not looking. */
export const alertOnMessages = ({ store, services: { alerts } }) => {
  let watchedId = null;

  const afterPull = ({ pages }, before) => {
    const state = store.getState();
    const { since } = selectCursor(before);
    if (!since || !selectIsReady(before) || !selectIsReady(state)) return;
    const changedIds = new Set(
      pages
        .flatMap(({ records: { message = [], threadRead = [] } }) => [...message, ...threadRead])
        .map(({ threadId }) => threadId)
    );
    if (!changedIds.size) return;

    selectThreads(state)
      .filter(({ id }) => changedIds.has(id) && id !== watchedId)
      .forEach(({ id, address, unread }) => {
        const latest = unread.at(-1);
        if (!latest) alerts.dismiss(id);
        // What is older than the last pull is history, such as that of a team just joined.
        else if (latest.receivedAt > since)
          alerts.show({
            id,
            channel: 'messages',
            title: counted(alertStrings.messagesFrom, unread.length, {
              name: selectThreadTitle(state, address),
            }),
            body: selectMessagePreview(state, latest),
            subject: { type: 'thread', params: address },
          });
      });
  };

  const stopListening = listen(store, {
    [SyncActions.pulled]: afterPull,
    [MessageActions.watched]: threadId => {
      watchedId = threadId;
      if (threadId) alerts.dismiss(threadId);
    },
  });
  return () => {
    stopListening();
    // Whoever signs in next must not find this user's alerts.
    alerts.dismissAll();
  };
};
