import {
  DocumentDirectoryPath,
  copyFile,
  exists,
  mkdir,
  readFile,
  unlink,
} from '@dr.pogodin/react-native-fs';

// Paths are never stored, because iOS moves an app's folder at each update.
const FOLDER = `${DocumentDirectoryPath}/photos`;
const pathOf = id => `${FOLDER}/${id}.jpg`;

/** The user's own photos, where the system does not clear them away. */
export const photoFiles = {
  keep: async (id, pickedUri) => {
    await mkdir(FOLDER, { NSURLIsExcludedFromBackupKey: true });
    await copyFile(pickedUri, pathOf(id));
  },

  uriOf: async id => `file://${pathOf(id)}`,

  /** Resolves to the file's bytes, or to null if it has gone. */
  read: async id => {
    if (!(await exists(pathOf(id)))) return null;
    // The library's 'ascii' gives one character for each byte, whatever its value.
    const text = await readFile(pathOf(id), 'ascii');
    return Uint8Array.from(text, character => character.charCodeAt(0)).buffer;
  },

  // The library rejects for a file that is already gone.
  remove: id => unlink(pathOf(id)).catch(() => {}),
};
