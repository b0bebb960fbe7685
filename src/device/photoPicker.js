import { LIMITS } from '@dayround/domain';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

const LAUNCHERS = { camera: launchCamera, library: launchImageLibrary };
const PROBLEMS = { permission: 'denied', camera_unavailable: 'noCamera' };
const OTHER_PROBLEM = { camera: 'noCamera', library: 'notImage' };

/**
 * Takes up to `most` resized photos from the 'camera' or 'library'. Resolves to `photos`, each
 * `{ uri, bytes }` in a temporary file, and perhaps a `problem`: denied, noCamera or notImage.
 */
export const pickPhotos = async (source, most) => {
  const { assets = [], errorCode } = await LAUNCHERS[source]({
    mediaType: 'photo',
    maxWidth: LIMITS.photoSide,
    maxHeight: LIMITS.photoSide,
    // Below 1, so that even a small HEIC photo is written again, as a JPEG.
    quality: 0.8,
    selectionLimit: most,
  });
  if (errorCode) return { photos: [], problem: PROBLEMS[errorCode] ?? OTHER_PROBLEM[source] };

  // A file that cannot be decoded comes back as it was, without a width.
  const images = assets.filter(({ width }) => width > 0);
  return {
    photos: images.map(({ uri, fileSize }) => ({ uri, bytes: fileSize })),
    problem: images.length < assets.length ? 'notImage' : undefined,
  };
};
