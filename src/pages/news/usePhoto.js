import { MINUTE_MS } from '@dayround/domain';

import { useSelected, useServerRead, useServices } from '../../hooks';
import { selectIsPhotoKept } from '../../selectors';

const IN_MEMORY_ONLY = { persister: undefined, gcTime: MINUTE_MS };

/**
 * A photo at the `size` 'thumbnail' or 'full', from this phone's files or else from the server once
 * it `isUploaded`. Thumbnails that were seen stay available offline.
 */
export const usePhoto = ({ postId, id, size, isUploaded = true }) => {
  const { photoFiles } = useServices();
  const isKept = useSelected(selectIsPhotoKept, id);
  const fromFile = {
    queryKey: ['photoFile', id],
    queryFn: async () => ({ uri: await photoFiles.uriOf(id) }),
  };
  const { data, isError, refetch } = useServerRead(
    `/news/${postId}/photos/${id}`,
    { size, as: 'dataUri' },
    {
      enabled: isKept || isUploaded,
      staleTime: Infinity,
      ...((isKept || size === 'full') && IN_MEMORY_ONLY),
      ...(isKept && fromFile),
    }
  );

  return { uri: data?.uri, hasFailed: isError, retry: () => refetch() };
};
