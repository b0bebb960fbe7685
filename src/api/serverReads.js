import { DAY_MS, MINUTE_MS } from '@dayround/domain';
import { experimental_createQueryPersister as createQueryPersister } from '@tanstack/query-persist-client-core';
import { QueryClient } from '@tanstack/react-query';

/** One user's cache of what is read from the server on demand. It is kept for use offline. */
export const createServerReads = storage => {
  const { persisterFn, persisterGc } = createQueryPersister({
    maxAge: 90 * DAY_MS,
    storage: {
      getItem: key => storage.getItem(key),
      // It is only a cache: what cannot be kept is read again.
      setItem: (key, value) => storage.setItem(key, value).catch(() => {}),
      removeItem: key => storage.removeItem(key),
      entries: async () =>
        Promise.all(
          (await storage.getAllKeys()).map(async key => [key, await storage.getItem(key)])
        ),
    },
  });
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        persister: persisterFn,
        networkMode: 'always',
        retry: false,
        staleTime: MINUTE_MS,
      },
    },
  });

  return {
    queryClient,
    forgetExpired: persisterGc,
    forget: () => {
      queryClient.clear();
      return storage.clear();
    },
  };
};
