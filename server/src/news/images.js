import { LIMITS, Problem } from '@dayround/domain';
import AsyncLock from 'async-lock';
import once from 'lodash/once.js';

const THUMBNAIL_SIDE = 480;
// Progressive and interlaced images are decoded whole, so this bounds the memory that one takes.
const MOST_MEGAPIXELS = 25;
const NOT_A_PHOTO = `The file is not a JPEG, PNG, WebP or GIF image of up to ${MOST_MEGAPIXELS} megapixels.`;

const loadSharp = once(async () => {
  const { default: sharp } = await import('sharp');
  // Uploads never reach the decoders that no photo needs, such as the one for SVG.
  sharp.block({ operation: ['VipsForeignLoad'] });
  sharp.unblock({
    operation: ['Jpeg', 'Png', 'Webp', 'Nsgif'].map(format => `VipsForeignLoad${format}Buffer`),
  });
  sharp.cache(false);
  return sharp;
});

const draw = async upload => {
  const sharp = await loadSharp();
  const within = (side, bytes) =>
    sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: MOST_MEGAPIXELS * 1e6 })
      .resize(side, side, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg()
      .toBuffer();
  try {
    const fullSize = await within(LIMITS.photoSide, upload);
    return { fullSize, thumbnail: await within(THUMBNAIL_SIDE, fullSize) };
  } catch {
    throw new Problem('invalid', { message: NOT_A_PHOTO });
  }
};

const turns = new AsyncLock();

/**
 * Draws an upload afresh as two upright JPEGs, which leaves its position and other metadata behind.
 * Uploads take turns, so that they never fill the memory or the threads that other requests need.
 */
export const redraw = upload => turns.acquire('drawing', () => draw(upload));
