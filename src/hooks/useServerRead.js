import { useQuery } from '@tanstack/react-query';

import { useSession } from './useSession';

/** Reads what the phone does not carry. The last answer stays available offline. */
export const useServerRead = (url, params, queryOptions) => {
  const { api } = useSession().workspace;
  return useQuery({
    queryKey: [url, params],
    queryFn: ({ signal }) => api.get(url, params, { signal }),
    ...queryOptions,
  });
};
