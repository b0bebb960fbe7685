import { LIMITS, Problem } from '@dayround/domain';
import once from 'lodash/once.js';

const THUMBNAIL_SIDE = 480;
const MOST_MEGAPIXELS = 64;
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

/** Draws an upload afresh as two upright JPEGs, which leaves its position and other metadata behind. */
export const redraw = async bytes => {
  const sharp = await loadSharp();
  const within = side =>
    sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: MOST_MEGAPIXELS * 1e6 })
      .resize(side, side, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg()
      .toBuffer();
  try {
    const [thumbnail, fullSize] = await Promise.all([THUMBNAIL_SIDE, LIMITS.photoSide].map(within));
    return { thumbnail, fullSize };
  } catch {
    throw new Problem('invalid', { message: NOT_A_PHOTO });
  }
};
