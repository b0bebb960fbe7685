/** The `photoFiles` service for photos that are data URIs, kept in an AsyncStorage. */
export const createPhotoFiles = (storage, bytesOf) => ({
  keep: (id, uri) => storage.setItem(id, uri),
  uriOf: id => storage.getItem(id),
  read: id => storage.getItem(id).then(uri => uri && bytesOf(uri)),
  remove: id => storage.removeItem(id),
});
