import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { createMigrate, persistReducer, persistStore } from 'redux-persist';

import { SyncActions } from './actions';
import { FORMAT_VERSION, MIGRATIONS, createPagedStorage } from './database';
import { DatabaseReducer, SyncReducer } from './reducers';
import { selectIsSaveFailing } from './selectors';

/**
 * Opens one user's store, or rejects and leaves the disk alone if it cannot be read.
 * `save()` resolves once everything dispatched so far has been written, or has failed to be.
 * `release()` saves for the last time, and must come before the same store is opened again.
 */
export const openStore = async (services, userId) => {
  let store;
  const storage = createPagedStorage(services.openStorage(`user-${userId}`), error => {
    if (Boolean(error) === selectIsSaveFailing(store.getState())) return;
    if (error) services.crashReporter.report(error, 'storage');
    store.dispatch(SyncActions.saveFailing(Boolean(error)));
  });

  // redux-persist would swallow a failed read or migration and carry on with an empty state.
  const stored = await createMigrate(MIGRATIONS)(await storage.getItem(), FORMAT_VERSION);

  const persistConfig = {
    key: 'database',
    version: FORMAT_VERSION,
    storage,
    getStoredState: async () => stored,
    serialize: false,
    timeout: 0,
  };
  store = configureStore({
    reducer: {
      userId: () => userId,
      database: persistReducer(persistConfig, DatabaseReducer),
      sync: SyncReducer,
    },
    middleware: defaults =>
      defaults({
        thunk: { extraArgument: services },
        serializableCheck: false,
        immutableCheck: false,
      }).prepend(createListenerMiddleware().middleware),
  });

  const persistor = await new Promise(resolve => {
    const starting = persistStore(store, null, () => resolve(starting));
  });
  const save = () => persistor.flush().then(storage.save);
  return { store, save, release: () => save().then(persistor.pause) };
};
