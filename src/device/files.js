import { CachesDirectoryPath, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import { errorCodes, keepLocalCopy, pick, saveDocuments } from '@react-native-documents/picker';
import noop from 'lodash/noop';
import range from 'lodash/range';

// A multiple of 3, so that the pieces join without padding between them.
const ENCODED_AT_ONCE = 3 * 4096;

const toBase64 = bytes =>
  range(0, bytes.length, ENCODED_AT_ONCE)
    .map(start => btoa(String.fromCharCode(...bytes.subarray(start, start + ENCODED_AT_ONCE))))
    .join('');

const unlessCancelled = error => {
  if (error.code !== errorCodes.OPERATION_CANCELED) throw error;
  return [];
};

// The system empties the cache sooner or later, so a failure here loses nothing.
const discard = path => unlink(path).catch(noop);

/** The system's document pickers. */
export const files = {
  /** Resolves to `{ name, size, part, release }`, where `part` goes into a FormData, or to null. */
  pick: async () => {
    // File managers give CSV half a dozen types, so any file is offered and the server judges it.
    const [picked] = await pick().catch(unlessCancelled);
    if (!picked) return null;
    // It is sent more than once, and leave to read a cloud drive's original can lapse.
    const [copy] = await keepLocalCopy({
      files: [{ uri: picked.uri, fileName: 'upload' }],
      destination: 'cachesDirectory',
    });
    if (copy.status !== 'success') throw new Error('The picked file could not be copied');
    return {
      name: picked.name ?? '',
      size: picked.size ?? 0,
      part: { uri: copy.localUri, name: 'upload', type: 'application/octet-stream' },
      release: () => discard(decodeURI(copy.localUri)),
    };
  },

  /** Asks where to keep a Uint8Array, and resolves to whether it was saved. */
  save: async ({ name, type, bytes }) => {
    const path = `${CachesDirectoryPath}/${name}`;
    try {
      await writeFile(path, toBase64(bytes), 'base64');
      const [saved] = await saveDocuments({
        sourceUris: [`file://${encodeURI(CachesDirectoryPath)}/${encodeURIComponent(name)}`],
        fileName: name,
        mimeType: type,
        copy: true,
      }).catch(unlessCancelled);
      if (saved?.error) throw new Error('The file could not be written');
      return Boolean(saved);
    } finally {
      await discard(path);
    }
  },
};
