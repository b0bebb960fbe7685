import sharp from 'sharp';

export const picture = (width = 80, height = 60) =>
  sharp({ create: { width, height, channels: 3, background: 'orange' } });

/** A photo as the stand-in picker gives it. */
export const pickedUri = async (bytes = picture().jpeg().toBuffer()) =>
  `data:image/jpeg;base64,${(await bytes).toString('base64')}`;
